import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordKind, RecordSummary } from '@/lib/records/recordSummary';

/** The plaintext of contacts and events: those in the account, and those that the last scan found. */
export const records = sqliteTable('records', {
  contentHash: text().primaryKey(),
  kind: text().$type<RecordKind>().notNull(),
  summary: text({ mode: 'json' }).$type<RecordSummary>().notNull(),
  searchText: text().notNull(),
  /** Last, so that SQLite reads the other columns without the pages of a photo. */
  json: text().notNull(),
});

export type RecordRow = typeof records.$inferSelect;

/**
 * A phone returns a restored record with fewer fields and a re-encoded photo. While it still reads as
 * `readBackHash`, it stands for the original, so that the next backup stores no poorer copy.
 */
export const restoredRecords = sqliteTable(
  'restoredRecords',
  {
    kind: text().$type<RecordKind>().notNull(),
    localId: text().notNull(),
    readBackHash: text().notNull(),
    originalHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.localId] })],
);

export type RestoredRecord = typeof restoredRecords.$inferSelect;

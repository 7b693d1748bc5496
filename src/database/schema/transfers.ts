import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ITEM_KINDS } from './items';

/** Uploads in parts that are not complete. Content with the same hash resumes one. */
export const pendingUploads = sqliteTable('pendingUploads', {
  contentHash: text().primaryKey(),
  kind: text({ enum: ITEM_KINDS }).notNull(),
  blobId: text().notNull(),
  wrappedKey: text().notNull(),
});

export type PendingUpload = typeof pendingUploads.$inferSelect;

/** The eviction order of the rendition cache. A row can outlive its file. */
export const cachedRenditions = sqliteTable(
  'cachedRenditions',
  {
    fileName: text().primaryKey(),
    sizeBytes: integer().notNull(),
    usedAtMs: integer().notNull(),
  },
  (table) => [index('cachedRenditions_age').on(table.usedAtMs, table.sizeBytes)],
);

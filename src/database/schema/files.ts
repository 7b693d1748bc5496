import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { NodeState, VersionedState } from '@/lib/sync/syncNode';

/** This device's tree of files and folders, with the last-synced state of each. */
export const syncNodes = sqliteTable(
  'syncNodes',
  {
    id: text().primaryKey(),
    kind: text({ enum: ['file', 'folder'] }).notNull(),
    local: text({ mode: 'json' }).$type<NodeState>().notNull(),
    base: text({ mode: 'json' }).$type<VersionedState>(),
    sent: text({ mode: 'json' }).$type<VersionedState>(),
    // The remaining columns are derived from the ones above, for queries.
    parentId: text(),
    nameKey: text().notNull(),
    searchKey: text().notNull(),
    sortKey: text().notNull(),
    sha256: text(),
    sizeBytes: integer().notNull(),
    modifiedAtMs: integer().notNull(),
    deletedAtMs: integer(),
    deletionId: text(),
    isPending: integer({ mode: 'boolean' }).notNull(),
    isConflict: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('syncNodes_names').on(table.parentId, table.deletedAtMs, table.nameKey),
    index('syncNodes_listing').on(
      table.parentId,
      table.deletedAtMs,
      sql`${table.kind} desc`,
      table.sortKey,
      table.id,
    ),
    index('syncNodes_content').on(table.sha256),
    index('syncNodes_folders')
      .on(table.id)
      .where(sql`${table.kind} = 'folder'`),
    index('syncNodes_pending')
      .on(table.id)
      .where(sql`${table.isPending} = 1`),
  ],
);

/** The file contents that this device holds, each encrypted in a file of its own. */
export const storedContents = sqliteTable('storedContents', {
  sha256: text().primaryKey(),
  /** Random. Names the ciphertext file, and is bound into its segments. */
  id: text().notNull(),
  keyBase64: text().notNull(),
  sizeBytes: integer().notNull(),
  /** The server has it too, and the user may clear it from this device. */
  isCached: integer({ mode: 'boolean' }).notNull(),
});

export type StoredContent = typeof storedContents.$inferSelect;

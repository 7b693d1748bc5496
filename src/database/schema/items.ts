import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { ItemMetadata } from '@/lib/items/itemMetadata';

export const ITEM_KINDS = ['contact', 'photo', 'video', 'calendarEvent', 'file'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The decrypted mirror of the change feed. Only the feed reader writes the tables in this file. */
export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    kind: text({ enum: ITEM_KINDS }).notNull(),
    deviceId: text().notNull(),
    version: integer().notNull(),
    revision: integer().notNull(),
    parentFolderId: text(),
    contentHash: text().notNull(),
    blobId: text().notNull(),
    wrappedKey: text().notNull(),
    hasThumbnail: integer({ mode: 'boolean' }).notNull(),
    hasPreview: integer({ mode: 'boolean' }).notNull(),
    /** The stored content is unusable until a device uploads it again. */
    isDamaged: integer({ mode: 'boolean' }).notNull(),
    /** The server's time of this version. */
    updatedAtMs: integer().notNull(),
    /** Null unless the item is in "Recently deleted". */
    deletedAtMs: integer(),
    deletionId: text(),
    name: text().notNull(),
    metadata: text({ mode: 'json' }).$type<ItemMetadata>().notNull(),
    // The remaining columns are derived from the ones above, for queries.
    sizeBytes: integer().notNull(),
    sourceLocalId: text(),
    pairedItemId: text(),
    searchText: text().notNull(),
    wallClockTimeMs: integer().notNull(),
    monthIndex: integer().notNull(),
    isLivePhotoVideo: integer({ mode: 'boolean' }).notNull(),
    /** True for exactly one of the live photo or video items that share a `contentHash`. */
    isTile: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    // The later columns of these indexes let a count or a sum over all items read no table row.
    index('items_content').on(
      table.contentHash,
      table.kind,
      table.deletedAtMs,
      table.isDamaged,
      table.isTile,
      table.hasPreview,
    ),
    index('items_source').on(
      table.kind,
      table.deviceId,
      table.deletedAtMs,
      table.wallClockTimeMs,
      table.isLivePhotoVideo,
      table.sizeBytes,
      table.pairedItemId,
      table.updatedAtMs,
      table.revision,
      table.contentHash,
    ),
    index('items_records')
      .on(table.kind, table.deletedAtMs, table.contentHash, table.deviceId, table.id)
      .where(sql`kind in ('contact', 'calendarEvent')`),
    index('items_deleted')
      .on(table.kind, table.deletedAtMs)
      .where(sql`deletedAtMs is not null`),
    index('items_parent')
      .on(table.parentFolderId)
      .where(sql`parentFolderId is not null`),
    index('items_file_revision')
      .on(table.kind, table.revision)
      .where(sql`kind = 'file'`),
    index('items_tiles')
      .on(table.monthIndex, table.wallClockTimeMs, table.id, table.kind, table.sizeBytes, table.pairedItemId)
      .where(sql`isTile = 1`),
    index('items_device_tiles')
      .on(table.deviceId, table.monthIndex, table.wallClockTimeMs, table.id)
      .where(sql`kind in ('photo', 'video') and deletedAtMs is null and isLivePhotoVideo = 0`),
  ],
);

export type Item = typeof items.$inferSelect;

export const folders = sqliteTable('folders', {
  id: text().primaryKey(),
  parentId: text(),
  version: integer().notNull(),
  revision: integer().notNull(),
  /** The server's time of this version. */
  modifiedAtMs: integer().notNull(),
  deletedAtMs: integer(),
  deletionId: text(),
  name: text().notNull(),
});

export type Folder = typeof folders.$inferSelect;

export const faceClusters = sqliteTable('faceClusters', {
  id: text().primaryKey(),
  version: integer().notNull(),
  revision: integer().notNull(),
  payload: text({ mode: 'json' }).notNull(),
});

/** Items and folders that the server removed for good. */
export const tombstones = sqliteTable('tombstones', {
  id: text().primaryKey(),
  revision: integer().notNull(),
  /** Null for a folder, as is `contentHash`. */
  kind: text({ enum: ITEM_KINDS }),
  contentHash: text(),
});

/** Feed rows that failed authentication or went back in version. The mirror keeps their last good state. */
export const rejectedRows = sqliteTable('rejectedRows', {
  id: text().primaryKey(),
  /** The server's claim. Null for a folder or a face cluster. */
  kind: text({ enum: ITEM_KINDS }),
  errorCode: text().$type<ErrorCode>().notNull(),
});

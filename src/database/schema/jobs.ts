import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { Category } from '@/lib/jobs/categories';
import type { JobItemState, JobRequest, JobState, JobType, SkipReason } from '@/lib/jobs/jobTypes';

import type { ItemKind } from './items';

export const jobs = sqliteTable('jobs', {
  sequence: integer().primaryKey(),
  id: text().notNull().unique(),
  type: text().$type<JobType>().notNull(),
  request: text({ mode: 'json' }).$type<JobRequest>().notNull(),
  state: text().$type<JobState>().notNull(),
  isPlanned: integer({ mode: 'boolean' }).notNull().default(false),
  scannedCategories: text({ mode: 'json' }).$type<Category[]>().notNull().default([]),
  scanErrorCode: text().$type<ErrorCode>(),
  errorCode: text().$type<ErrorCode>(),
  missingBytes: integer(),
  total: integer().notNull().default(0),
  done: integer().notNull().default(0),
  skippedCount: integer().notNull().default(0),
  failedCount: integer().notNull().default(0),
  bytesDone: integer().notNull().default(0),
  estimatedBytesTotal: integer().notNull().default(0),
  estimatedBytesDone: integer().notNull().default(0),
  bytesUploaded: integer().notNull().default(0),
  startedAtMs: integer().notNull(),
  endedAtMs: integer(),
  /** The user has seen the result, so Home no longer shows it. */
  isDismissed: integer({ mode: 'boolean' }).notNull().default(false),
});

export const jobItems = sqliteTable(
  'jobItems',
  {
    sequence: integer().primaryKey(),
    /** Items are processed by this, then by `sequence`. Later additions get a lower value. */
    rank: integer().notNull(),
    jobId: text().notNull(),
    /** A verify job also covers synced files. */
    category: text().$type<ItemKind>().notNull(),
    /** The local id in a backup, and the item id otherwise. */
    itemKey: text().notNull(),
    name: text().notNull(),
    estimatedBytes: integer().notNull(),
    state: text().$type<JobItemState>().notNull().default('pending'),
    errorCode: text().$type<ErrorCode>(),
    skipReason: text().$type<SkipReason>(),
    unsupportedFields: text({ mode: 'json' }).$type<string[]>(),
  },
  (table) => [
    index('job_items_by_state').on(table.jobId, table.state, table.category, table.rank),
    uniqueIndex('job_items_by_key').on(table.jobId, table.itemKey, table.category),
  ],
);

/** What the scans found on this phone. Whether a row is backed up follows from a join with `items`. */
export const localItems = sqliteTable(
  'localItems',
  {
    category: text().$type<Category>().notNull(),
    localId: text().notNull(),
    /** Changes whenever the content may have changed. */
    fingerprint: text().notNull(),
    name: text().notNull(),
    detail: text(),
    searchText: text().notNull(),
    dateMs: integer(),
    modifiedAtMs: integer(),
    sizeBytes: integer(),
    width: integer(),
    height: integer(),
    durationMs: integer(),
    /** False when the last scan did not list it. The row stays, because access can return. */
    isPresent: integer({ mode: 'boolean' }).notNull().default(true),
    /** Null until the content with this fingerprint has been read. */
    contentHash: text(),
    /** The video of a Live Photo. */
    pairedContentHash: text(),
    /** The item that this device last wrote for the row. It outlasts a change of fingerprint. */
    itemId: text(),
    /** Why the last backup attempt failed. */
    errorCode: text().$type<ErrorCode>(),
    isSkipped: integer({ mode: 'boolean' }).notNull().default(false),
    /** It existed when auto-upload was turned on for new photos only. */
    isAutoUploadExcluded: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.localId, table.category] }),
    index('local_items_by_category').on(table.category, table.isPresent, table.dateMs),
    index('local_items_by_content').on(
      table.category,
      table.contentHash,
      table.isPresent,
      table.pairedContentHash,
      table.errorCode,
    ),
    index('local_items_by_paired_content').on(table.pairedContentHash),
  ],
);

export const categoryBackups = sqliteTable('categoryBackups', {
  category: text().$type<Category>().primaryKey(),
  /** The end of the last backup in which no item of the category failed. */
  succeededAtMs: integer().notNull(),
});

/** Blobs that this device has downloaded, decrypted and hashed. */
export const verifiedBlobs = sqliteTable('verifiedBlobs', {
  blobId: text().primaryKey(),
  verifiedAtMs: integer().notNull(),
});

/** A row is written before a native call and removed after it, so one that remains marks a process death. */
export const crashMarkers = sqliteTable(
  'crashMarkers',
  {
    itemKey: text().notNull(),
    stage: text().notNull(),
    attemptCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemKey, table.stage] })],
);

import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ClusterRecord, Face } from '@/lib/faces/faceRecords';

export const faceScans = sqliteTable(
  'faceScans',
  {
    contentHash: text().primaryKey(),
    /** The server row that carries the scan. */
    batchId: text().notNull(),
    modelVersion: integer().notNull(),
    editCount: integer().notNull(),
  },
  (table) => [
    index('faceScans_batch').on(table.batchId),
    index('faceScans_version').on(table.contentHash, table.modelVersion),
  ],
);

export const faces = sqliteTable(
  'faces',
  {
    contentHash: text().notNull(),
    faceIndex: integer().notNull(),
    clusterId: text(),
    /** The fraction of the photo that `box` covers. */
    area: real().notNull(),
    box: text({ mode: 'json' }).$type<Face['box']>().notNull(),
    embedding: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.contentHash, table.faceIndex] }),
    index('faces_cluster').on(table.clusterId, table.contentHash, table.area),
  ],
);

export const clusterRecords = sqliteTable('clusterRecords', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<ClusterRecord>().notNull(),
});

/** Derived from `clusterRecords`. A cluster without a row is a visible, unnamed person with the cluster's id. */
export const clusterPeople = sqliteTable('clusterPeople', {
  clusterId: text().primaryKey(),
  personId: text().notNull(),
  label: text(),
  isHidden: integer({ mode: 'boolean' }).notNull(),
});

/** The clusters that the merge pass has yet to check. */
export const changedClusters = sqliteTable('changedClusters', { id: text().primaryKey() });

/** The sync state of each batch of scans and each cluster record. */
export const faceSyncRows = sqliteTable('faceSyncRows', {
  id: text().primaryKey(),
  /** The server's version that the local tables include. */
  syncedVersion: integer().notNull().default(0),
  /** The local changes that the server lacks. */
  pendingChangeCount: integer().notNull().default(0),
});

/** Photos whose preview could not be read since the app was launched. */
export const unreadablePhotos = sqliteTable('unreadablePhotos', { contentHash: text().primaryKey() });

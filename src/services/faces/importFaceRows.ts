import { chunk, isEqual, keyBy } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import {
  getClusterRecords,
  incrementClusterRevision,
  rebuildClusterPeople,
  writeClusterRecord,
} from '@/database/faces/clusterQueries';
import { listPurgedScans, listScans, removeScans, writeScans } from '@/database/faces/scanQueries';
import {
  faceSyncGeneration,
  findMirroredRow,
  listIdsToImport,
  markAllRowsUnsynced,
  markRowsChanged,
  markRowSynced,
} from '@/database/faces/syncRowQueries';
import { feedGeneration, isFeedComplete } from '@/database/items/feedProperties';
import { throwIfAborted } from '@/lib/errors/appError';
import {
  EMPTY_CLUSTER_RECORD,
  facePayloadSchema,
  isPreferredScan,
  mergeClusterRecords,
  type BatchedScan,
  type ClusterRecord,
} from '@/lib/faces/faceRecords';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';

import { detachRejectedFaces, markBatchesChanged } from './scanWrites';

const ROWS_PER_TRANSACTION = 20;

/** Returns whether a local scan changed. A batch that holds a replaced scan is rewritten without it. */
async function importScans(executor: QueryExecutor, scans: BatchedScan[]): Promise<boolean> {
  const hashes = scans.map(({ contentHash }) => contentHash);
  const localScans = keyBy(await listScans(executor, hashes), ({ contentHash }) => contentHash);
  const acceptedScans: BatchedScan[] = [];
  const replacedScans: BatchedScan[] = [];
  for (const scan of scans) {
    const localScan = localScans[scan.contentHash];
    if (localScan && isPreferredScan(localScan, scan)) {
      replacedScans.push(scan);
    } else if (!isEqual(localScan, scan)) {
      acceptedScans.push(scan);
      if (localScan && localScan.batchId !== scan.batchId) replacedScans.push(localScan);
    }
  }
  await writeScans(executor, acceptedScans);
  await markBatchesChanged(executor, replacedScans);
  return acceptedScans.length > 0;
}

/** Returns whether the local record changed. */
async function importRecord(executor: QueryExecutor, id: string, record: ClusterRecord): Promise<boolean> {
  const localRecord = (await getClusterRecords(executor, [id])).get(id);
  const mergedRecord = mergeClusterRecords(localRecord ?? EMPTY_CLUSTER_RECORD, record);
  if (!isEqual(mergedRecord, record)) await markRowsChanged(executor, [id]);
  if (isEqual(mergedRecord, localRecord)) return false;
  await writeClusterRecord(executor, id, mergedRecord);
  return true;
}

async function importRow(executor: QueryExecutor, id: string): Promise<boolean> {
  const row = await findMirroredRow(executor, id);
  const payload = facePayloadSchema.safeParse(row?.payload).data;
  // A row from a later version of the app stays unsynced, so that this version cannot overwrite it.
  if (!row || !payload) return false;
  await markRowSynced(executor, id, row.version);
  if (payload.type === 'cluster') return importRecord(executor, id, payload.record);
  return importScans(
    executor,
    payload.scans.map((scan) => ({ ...scan, batchId: id })),
  );
}

/** A server that was restored from a backup can lack any row, so all of them are compared and sent again. */
async function followFeedGeneration(executor: QueryExecutor): Promise<void> {
  const generation = await feedGeneration.get(executor);
  if (generation === undefined || generation === (await faceSyncGeneration.get(executor))) return;
  await markAllRowsUnsynced(executor);
  await faceSyncGeneration.set(executor, generation);
}

async function removePurgedScans(executor: QueryExecutor): Promise<void> {
  const scans = await listPurgedScans(executor);
  if (scans.length === 0) return;
  await removeScans(executor, scans);
  await markBatchesChanged(executor, scans);
  await incrementClusterRevision(executor);
}

/** Merges the mirror's face rows into the local tables. Returns false while the mirror is incomplete. */
export async function importFaceRows({
  database,
  changes,
  platform,
  signal,
}: AccountContext): Promise<boolean> {
  if (!(await isFeedComplete.get(database))) return false;
  await database.transaction(followFeedGeneration);
  const yieldIfDue = createTimeSlicer(platform.clock);
  for (const ids of chunk(await listIdsToImport(database), ROWS_PER_TRANSACTION)) {
    throwIfAborted(signal);
    const hasChanged = await database.transaction(async (transaction) => {
      const results: boolean[] = [];
      for (const id of ids) {
        await yieldIfDue();
        results.push(await importRow(transaction, id));
      }
      if (!results.includes(true)) return false;
      await detachRejectedFaces(transaction);
      await rebuildClusterPeople(transaction);
      await incrementClusterRevision(transaction);
      return true;
    });
    if (hasChanged) changes.notify('people');
  }
  await database.transaction(removePurgedScans);
  return true;
}

import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';

import { FACE_MODEL_VERSION } from '@/lib/faces/embedding';
import type { BatchedScan } from '@/lib/faces/faceRecords';
import { getArea } from '@/lib/faces/geometry';

import { isInList, replaceRows } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { faces, faceScans } from '../schema/faces';
import { items, tombstones } from '../schema/items';
import { markClustersChanged } from './clusterQueries';

async function listScansWhere(executor: QueryExecutor, condition: SQL): Promise<BatchedScan[]> {
  const scans = await executor.select().from(faceScans).where(condition);
  const hashes = scans.map(({ contentHash }) => contentHash);
  const faceRows = await executor
    .select()
    .from(faces)
    .where(isInList(faces.contentHash, hashes))
    .orderBy(faces.contentHash, faces.faceIndex);
  const rowsByHash = groupBy(faceRows, ({ contentHash }) => contentHash);
  return scans.map((scan) => ({
    ...scan,
    faces: (rowsByHash[scan.contentHash] ?? []).map((row) => pick(row, ['box', 'embedding', 'clusterId'])),
  }));
}

export function listScans(executor: QueryExecutor, contentHashes: string[]): Promise<BatchedScan[]> {
  return listScansWhere(executor, isInList(faceScans.contentHash, contentHashes));
}

export function listBatchScans(executor: QueryExecutor, batchId: string): Promise<BatchedScan[]> {
  return listScansWhere(executor, eq(faceScans.batchId, batchId));
}

/** Returns the next `limit` scans with faces after `previousHash`, in the order of their hashes. */
export function listScanPage(
  executor: QueryExecutor,
  previousHash: string,
  limit: number,
): Promise<BatchedScan[]> {
  const hashes = executor
    .selectDistinct({ contentHash: faces.contentHash })
    .from(faces)
    .where(gt(faces.contentHash, previousHash))
    .orderBy(faces.contentHash)
    .limit(limit);
  return listScansWhere(executor, sql`${faceScans.contentHash} in ${hashes}`);
}

/** Returns the scans of photos that were deleted for good. A photo in "Recently deleted" keeps its scan. */
export function listPurgedScans(executor: QueryExecutor): Promise<BatchedScan[]> {
  return listScansWhere(
    executor,
    sql`${faceScans.contentHash} in (select contentHash from ${tombstones})
      and not exists (select 1 from ${items} where ${items.contentHash} = ${faceScans.contentHash})`,
  );
}

/** Returns the scans with a face that the user rejected from the cluster that it is still in. */
export function listScansWithRejectedFace(executor: QueryExecutor): Promise<BatchedScan[]> {
  return listScansWhere(
    executor,
    sql`${faceScans.contentHash} in (
      select value from clusterRecords cross join json_each(record, '$.rejectedHashes')
      cross join faces on faces.clusterId = clusterRecords.id and faces.contentHash = value)`,
  );
}

export async function findHashWithUnassignedFace(executor: QueryExecutor): Promise<string | undefined> {
  const row = await executor
    .select({ contentHash: faces.contentHash })
    .from(faces)
    .innerJoin(faceScans, eq(faceScans.contentHash, faces.contentHash))
    .where(and(isNull(faces.clusterId), eq(faceScans.modelVersion, FACE_MODEL_VERSION)))
    .limit(1)
    .get();
  return row?.contentHash;
}

export async function listClusterEmbeddings(
  executor: QueryExecutor,
  clusterId: string,
  limit: number,
): Promise<string[]> {
  const rows = await executor
    .select({ embedding: faces.embedding })
    .from(faces)
    .innerJoin(faceScans, eq(faceScans.contentHash, faces.contentHash))
    .where(and(eq(faces.clusterId, clusterId), eq(faceScans.modelVersion, FACE_MODEL_VERSION)))
    .limit(limit);
  return rows.map(({ embedding }) => embedding);
}

function markFaceClustersChanged(
  executor: QueryExecutor,
  rows: { clusterId: string | null }[],
): Promise<void> {
  return markClustersChanged(
    executor,
    rows.flatMap(({ clusterId }) => clusterId ?? []),
  );
}

export async function removeScans(executor: QueryExecutor, scans: BatchedScan[]): Promise<void> {
  const hashes = scans.map(({ contentHash }) => contentHash);
  const removedFaces = await executor
    .delete(faces)
    .where(isInList(faces.contentHash, hashes))
    .returning({ clusterId: faces.clusterId });
  await markFaceClustersChanged(executor, removedFaces);
  await executor.delete(faceScans).where(isInList(faceScans.contentHash, hashes));
}

/** Replaces any earlier scan of the same photos. */
export async function writeScans(executor: QueryExecutor, scans: BatchedScan[]): Promise<void> {
  const faceRows = scans.flatMap(({ contentHash, faces: scanFaces }) =>
    scanFaces.map((face, faceIndex) => ({ ...face, contentHash, faceIndex, area: getArea(face.box) })),
  );
  await removeScans(executor, scans);
  await replaceRows(executor, faceScans, scans);
  await replaceRows(executor, faces, faceRows);
  await markFaceClustersChanged(executor, faceRows);
}

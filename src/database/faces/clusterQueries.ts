import { desc, eq, sql, type SQL } from 'drizzle-orm';

import type { ClusterRecord } from '@/lib/faces/faceRecords';
import { resolvePeople } from '@/lib/faces/resolvePeople';

import { isInList, replaceRows } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { defineProperty } from '../properties';
import { changedClusters, clusterPeople, clusterRecords } from '../schema/faces';

/** Increments whenever anything but the indexer changes a cluster, so that the indexer reloads its centroids. */
export const clusterRevision = defineProperty<number>('clusterRevision');

export async function incrementClusterRevision(executor: QueryExecutor): Promise<void> {
  await clusterRevision.set(executor, ((await clusterRevision.get(executor)) ?? 0) + 1);
}

/** Without `ids`, returns every record. */
export async function getClusterRecords(
  executor: QueryExecutor,
  ids?: string[],
): Promise<Map<string, ClusterRecord>> {
  const rows = await executor
    .select()
    .from(clusterRecords)
    .where(ids && isInList(clusterRecords.id, ids));
  return new Map(rows.map(({ id, record }) => [id, record]));
}

export async function writeClusterRecord(
  executor: QueryExecutor,
  id: string,
  record: ClusterRecord,
): Promise<void> {
  await replaceRows(executor, clusterRecords, [{ id, record }]);
  await markClustersChanged(executor, [id]);
}

/** Call it in each transaction that writes a record. */
export async function rebuildClusterPeople(executor: QueryExecutor): Promise<void> {
  const rows = resolvePeople(await getClusterRecords(executor));
  await executor.delete(clusterPeople);
  await replaceRows(executor, clusterPeople, rows);
}

/** A query for the clusters of the person that `clusterId` belongs to. */
export function selectPersonClusterIds(clusterId: string): SQL {
  return sql`select ${clusterId} union select clusterId from ${clusterPeople}
    where personId = (select personId from ${clusterPeople} where clusterId = ${clusterId})`;
}

export async function listPersonClusterIds(executor: QueryExecutor, clusterId: string): Promise<string[]> {
  return (await executor.values<[string]>(selectPersonClusterIds(clusterId))).map(([id]) => id);
}

export function markClustersChanged(executor: QueryExecutor, ids: string[]): Promise<void> {
  return replaceRows(
    executor,
    changedClusters,
    ids.map((id) => ({ id })),
  );
}

/** Prefers a cluster with a record, so that its constraints bind the merges that follow. */
export async function findChangedClusterId(executor: QueryExecutor): Promise<string | undefined> {
  const hasRecord = sql`${changedClusters.id} in (select id from ${clusterRecords})`;
  return (await executor.select().from(changedClusters).orderBy(desc(hasRecord)).limit(1).get())?.id;
}

export async function markClusterChecked(executor: QueryExecutor, id: string): Promise<void> {
  await executor.delete(changedClusters).where(eq(changedClusters.id, id));
}

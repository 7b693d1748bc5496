import type { QueryExecutor } from '@/database/database';
import { getClusterRecords, writeClusterRecord } from '@/database/faces/clusterQueries';
import { markRowsChanged } from '@/database/faces/syncRowQueries';
import { EMPTY_CLUSTER_RECORD, mergeClusterRecords, type ClusterRecord } from '@/lib/faces/faceRecords';

/** Merges `changes` into the cluster's record, and queues the record for the server. */
export async function updateClusterRecord(
  executor: QueryExecutor,
  id: string,
  changes: Partial<ClusterRecord>,
): Promise<void> {
  const record = (await getClusterRecords(executor, [id])).get(id) ?? EMPTY_CLUSTER_RECORD;
  await writeClusterRecord(
    executor,
    id,
    mergeClusterRecords(record, { ...EMPTY_CLUSTER_RECORD, ...changes }),
  );
  await markRowsChanged(executor, [id]);
}

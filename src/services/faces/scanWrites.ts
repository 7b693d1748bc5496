import type { QueryExecutor } from '@/database/database';
import { getClusterRecords } from '@/database/faces/clusterQueries';
import { listScansWithRejectedFace, writeScans } from '@/database/faces/scanQueries';
import { markRowsChanged } from '@/database/faces/syncRowQueries';
import type { BatchedScan } from '@/lib/faces/faceRecords';

export function markBatchesChanged(executor: QueryExecutor, scans: BatchedScan[]): Promise<void> {
  return markRowsChanged(
    executor,
    scans.map(({ batchId }) => batchId),
  );
}

/** Takes each rejected face out of its cluster. The indexer then finds it another. */
export async function detachRejectedFaces(executor: QueryExecutor): Promise<void> {
  const scans = await listScansWithRejectedFace(executor);
  if (scans.length === 0) return;
  const records = await getClusterRecords(executor);
  const editedScans = scans.map((scan) => ({
    ...scan,
    editCount: scan.editCount + 1,
    faces: scan.faces.map((face) => {
      const isRejected =
        face.clusterId && records.get(face.clusterId)?.rejectedHashes.includes(scan.contentHash);
      return isRejected ? { ...face, clusterId: null } : face;
    }),
  }));
  await writeScans(executor, editedScans);
  await markBatchesChanged(executor, editedScans);
}

import { getPendingNodes } from '@/database/files/syncNodes';
import { getUploadBytes, isLargeUpload, planFileWrites } from '@/lib/sync/planPush';
import { MAX_BATCH_BYTES } from '@/lib/sync/syncLimits';
import { needsUndelete, type SyncNode } from '@/lib/sync/syncNode';
import { splitIntoBatches } from '@/services/transfer/splitIntoBatches';

import { pushDeletes, pushUndeletes } from './pushDeletions';
import { pushFiles } from './pushFiles';
import { pushFolders } from './pushFolders';
import { claimNodes, type PushRun } from './pushRun';

/** A round leaves work behind only if another device wrote meanwhile, or a delete had to wait for a move. */
const MAX_ROUND_COUNT = 5;

/**
 * Sends every pending change except large uploads. `refreshTree` reads the feed and merges it.
 * A change stays pending until the feed shows it. Returns false if changes remain to be tried.
 */
export async function pushChanges(run: PushRun, refreshTree: () => Promise<void>): Promise<boolean> {
  if (!(await hasWork(run))) return true;
  await refreshTree();
  for (let roundIndex = 0; await hasWork(run); roundIndex += 1) {
    if (roundIndex === MAX_ROUND_COUNT) return false;
    // Deletes come first, because they free names and quota for the writes.
    await pushDeletes(run);
    await pushUndeletes(run);
    await pushFolders(run);
    await pushSmallFiles(run);
    await refreshTree();
  }
  return true;
}

async function hasWork({ context, failures }: PushRun): Promise<boolean> {
  const pendingNodes = await getPendingNodes(context.database);
  return pendingNodes.some((node) => !failures.has(node.id) && (needsUndelete(node) || !isLargeUpload(node)));
}

async function pushSmallFiles(run: PushRun): Promise<void> {
  const planSmallWrites = (nodes: SyncNode[]): SyncNode[] =>
    planFileWrites(nodes).filter((file) => !isLargeUpload(file) && !run.failures.has(file.id));
  const files = planSmallWrites(await getPendingNodes(run.context.database));
  for (const batch of splitIntoBatches(files, MAX_BATCH_BYTES, getUploadBytes)) {
    const ids = batch.map(({ id }) => id);
    const { nodes } = await claimNodes(run, 'write', planSmallWrites, ids);
    await pushFiles(run, nodes);
  }
}

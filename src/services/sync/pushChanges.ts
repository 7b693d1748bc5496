import { getPendingNodes } from '@/database/files/syncNodes';
import { getUploadBytes, isLargeUpload, planFileWrites } from '@/lib/sync/planPush';
import { MAX_BATCH_BYTES } from '@/lib/sync/syncLimits';
import { needsDelete, needsUndelete, type SyncNode } from '@/lib/sync/syncNode';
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
  if ((await findWork(run)).length === 0) return true;
  for (let roundIndex = 0; ; roundIndex += 1) {
    await refreshTree();
    const nodes = await findWork(run);
    if (nodes.length === 0 || roundIndex === MAX_ROUND_COUNT) return nodes.length === 0;
    // Deletes come first, because they free names and quota for the writes.
    if (nodes.some(needsDelete)) await pushDeletes(run);
    if (nodes.some(needsUndelete)) await pushUndeletes(run);
    if (nodes.some(({ kind }) => kind === 'folder')) await pushFolders(run);
    await pushSmallFiles(run, nodes);
  }
}

async function findWork({ context, failures }: PushRun): Promise<SyncNode[]> {
  const pendingNodes = await getPendingNodes(context.database);
  return pendingNodes.filter(
    (node) => !failures.has(node.id) && (needsUndelete(node) || !isLargeUpload(node)),
  );
}

function planSmallWrites(nodes: SyncNode[]): SyncNode[] {
  return planFileWrites(nodes).filter((file) => !isLargeUpload(file));
}

async function pushSmallFiles(run: PushRun, nodes: SyncNode[]): Promise<void> {
  for (const batch of splitIntoBatches(planSmallWrites(nodes), MAX_BATCH_BYTES, getUploadBytes)) {
    const ids = batch.map(({ id }) => id);
    await pushFiles(run, (await claimNodes(run, 'write', planSmallWrites, ids)).nodes);
  }
}

import { chunk } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { QueryExecutor } from '@/database/database';
import { getRemoteChanges, mergePosition, type RemoteChanges } from '@/database/files/remoteNodes';
import { findStoredContent } from '@/database/files/storedContents';
import { countPendingNodes, getAllNodes, getNodes, removeNodes, saveNodes } from '@/database/files/syncNodes';
import { feedGeneration, isFeedComplete } from '@/database/items/feedProperties';
import { ROWS_PER_READ } from '@/database/readInPages';
import { indexById } from '@/lib/sync/folderTree';
import { planMerge, planMergeAfterRestore, planPurge } from '@/lib/sync/planMerge';
import type { SyncNode } from '@/lib/sync/syncNode';
import type { AccountContext } from '@/services/account/accountContext';
import { getDeviceName } from '@/services/files/editTree';

import { moveChildren, repairTree } from './repairTree';

/** Merges what the feed mirror gained into the local tree, in one transaction and without the network. */
export async function mergeRemoteChanges(context: AccountContext): Promise<void> {
  const changeCount = await context.database.transaction(async (transaction) => {
    // Between two pages the mirror can hold a child without its folder, or half of a change.
    const mergedCount = (await isFeedComplete.get(transaction)) ? await mergeMirror(transaction) : 0;
    if (mergedCount === 0 && (await countPendingNodes(transaction)) === 0) return 0;
    const deviceName = await getDeviceName(context, transaction);
    return (
      mergedCount + (await repairTree(transaction, { deviceName, nowMs: context.platform.clock.getTimeMs() }))
    );
  });
  if (changeCount > 0) context.changes.notify('files');
}

/** Returns the number of changed nodes. */
async function mergeMirror(transaction: QueryExecutor): Promise<number> {
  const generation = (await feedGeneration.get(transaction)) ?? 0;
  const position = await mergePosition.get(transaction);
  const isServerRestored = position !== undefined && position.generation !== generation;
  const changes = await getRemoteChanges(transaction, isServerRestored ? 0 : (position?.revision ?? 0));
  if (!isServerRestored && changes.revision === position?.revision) return 0;

  const lostCount = isServerRestored ? await markLostNodes(transaction, changes) : 0;
  const planNode = isServerRestored ? planMergeAfterRestore : planMerge;
  for (const remotes of chunk(changes.nodes, ROWS_PER_READ)) {
    const nodes = indexById(
      await getNodes(
        transaction,
        remotes.map(({ id }) => id),
      ),
    );
    const mergedNodes = remotes.flatMap((remote) => planNode(nodes.get(remote.id), remote, createUuid));
    await saveNodes(transaction, await dropEmptyCopies(transaction, mergedNodes));
  }
  const purgedCount = await applyPurges(transaction, changes.purgedIds);
  await mergePosition.set(transaction, { generation, revision: changes.revision });
  return lostCount + changes.nodes.length + purgedCount;
}

/** Makes the nodes that a restored server does not know new again, so that they are uploaded. */
async function markLostNodes(transaction: QueryExecutor, changes: RemoteChanges): Promise<number> {
  const knownIds = new Set([...changes.nodes.map(({ id }) => id), ...changes.purgedIds]);
  const lostNodes = (await getAllNodes(transaction)).filter(({ id }) => !knownIds.has(id));
  await saveNodes(
    transaction,
    lostNodes.map((node) => ({ ...node, base: null, sent: null })),
  );
  return lostNodes.length;
}

/** Leaves out new files whose content this device never downloaded: it has nothing to preserve. */
async function dropEmptyCopies(transaction: QueryExecutor, nodes: SyncNode[]): Promise<SyncNode[]> {
  const keptNodes: SyncNode[] = [];
  for (const node of nodes) {
    const copiedContent = node.base === null ? node.local.content : null;
    if (!copiedContent || (await findStoredContent(transaction, copiedContent.sha256))) keptNodes.push(node);
  }
  return keptNodes;
}

async function applyPurges(transaction: QueryExecutor, purgedIds: string[]): Promise<number> {
  if (purgedIds.length === 0) return 0;
  const purgedNodes = await getNodes(transaction, purgedIds);
  const remnants = purgedNodes.flatMap((node) => {
    const remnant = planPurge(node, createUuid);
    return remnant ? [{ purgedId: node.id, remnant }] : [];
  });
  await removeNodes(transaction, purgedIds);
  await saveNodes(
    transaction,
    await dropEmptyCopies(
      transaction,
      remnants.map(({ remnant }) => remnant),
    ),
  );
  for (const { purgedId, remnant } of remnants) await moveChildren(transaction, purgedId, remnant.id);
  return purgedNodes.length;
}

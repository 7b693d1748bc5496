import { uniqBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { QueryExecutor } from '@/database/database';
import { getChildren, getFolderMap, getNodes, getUsedNameKeys, saveNodes } from '@/database/files/syncNodes';
import { AppError } from '@/lib/errors/appError';
import { findFreeName, getNameKey } from '@/lib/files/fileNames';
import { indexById, isInSubtree } from '@/lib/sync/folderTree';
import { planAncestorUndeletes } from '@/lib/sync/planTreeRepairs';
import { createLocalNode, isLive, type SyncNode, updateLocalState } from '@/lib/sync/syncNode';
import type { AccountContext } from '@/services/account/accountContext';

import { editTree, requireFreeName, requireNode, requireParent } from './editTree';

/** Returns the id of the new folder. */
export function createFolder(
  context: AccountContext,
  parentId: string | null,
  name: string,
): Promise<string> {
  return editTree(context, async (transaction) => {
    await requireParent(transaction, parentId);
    const freeName = await requireFreeName(transaction, parentId, name);
    const folder = createLocalNode(createUuid(), { parentId, name: freeName, content: null, deletion: null });
    await saveNodes(transaction, [folder]);
    return folder.id;
  });
}

export function renameNode(context: AccountContext, id: string, name: string): Promise<void> {
  return editTree(context, async (transaction) => {
    const node = await requireNode(transaction, id);
    const freeName = await requireFreeName(transaction, node.local.parentId, name, id);
    await saveNodes(transaction, [updateLocalState(node, { name: freeName })]);
  });
}

/** A node whose name is in use in the target folder gets a number. */
export function moveNodes(context: AccountContext, ids: string[], parentId: string | null): Promise<void> {
  return editTree(context, async (transaction) => {
    await requireParent(transaction, parentId);
    if (isInSubtree(await getFolderMap(transaction), parentId, new Set(ids))) {
      throw new AppError('invalid_move', `parentId ${parentId} is inside a moved folder`);
    }
    const movedNodes = (await getNodes(transaction, ids))
      .filter((node) => isLive(node) && node.local.parentId !== parentId)
      .map((node) => updateLocalState(node, { parentId }));
    await saveUnderFreeNames(transaction, movedNodes);
  });
}

export function deleteNodes(context: AccountContext, ids: string[]): Promise<void> {
  return editTree(context, (transaction) => markDeleted(context, transaction, ids));
}

/** Also undeletes what was deleted together with a folder, and the folders above each node. */
export function undeleteNodes(context: AccountContext, ids: string[]): Promise<void> {
  return editTree(context, async (transaction) => {
    const roots = (await getNodes(transaction, ids)).filter((node) => !isLive(node));
    const nodes = await getSubtrees(transaction, roots);
    const parentIds = roots.map(({ local }) => local.parentId);
    const ancestors = planAncestorUndeletes(await getFolderMap(transaction), parentIds);
    const liveNodes = nodes.map((node) => updateLocalState(node, { deletion: null }));
    await saveUnderFreeNames(
      transaction,
      uniqBy([...ancestors, ...liveNodes], ({ id }) => id),
    );
  });
}

export async function markDeleted(
  { platform }: AccountContext,
  transaction: QueryExecutor,
  ids: string[],
): Promise<void> {
  const deletion = { id: createUuid(), deletedAtMs: platform.clock.getTimeMs() };
  const nodes = await getSubtrees(transaction, (await getNodes(transaction, ids)).filter(isLive));
  await saveNodes(
    transaction,
    nodes.map((node) => updateLocalState(node, { deletion })),
  );
}

/** Returns `roots` with the descendants that share their deletion, or that are live like them. */
export async function getSubtrees(executor: QueryExecutor, roots: SyncNode[]): Promise<SyncNode[]> {
  const nodes = indexById(roots);
  let folders = roots.filter(({ kind }) => kind === 'folder');
  while (folders.length > 0) {
    const deletionIds = new Map<string | null, string | undefined>(
      folders.map(({ id, local }) => [id, local.deletion?.id]),
    );
    const children = (
      await getChildren(
        executor,
        folders.map(({ id }) => id),
      )
    ).filter(({ id, local }) => !nodes.has(id) && local.deletion?.id === deletionIds.get(local.parentId));
    for (const child of children) nodes.set(child.id, child);
    folders = children.filter(({ kind }) => kind === 'folder');
  }
  return [...nodes.values()];
}

/** Saves nodes that are not yet live in their folder, numbering each whose name is in use there. */
async function saveUnderFreeNames(transaction: QueryExecutor, nodes: SyncNode[]): Promise<void> {
  const usedKeysByParentId = new Map<string | null, Set<string>>();
  const namedNodes: SyncNode[] = [];
  for (const node of nodes) {
    const { parentId } = node.local;
    const usedNameKeys = usedKeysByParentId.get(parentId) ?? (await getUsedNameKeys(transaction, parentId));
    const name = findFreeName(node.local.name, node.kind, usedNameKeys);
    usedKeysByParentId.set(parentId, usedNameKeys.add(getNameKey(name)));
    namedNodes.push(updateLocalState(node, { name }));
  }
  await saveNodes(transaction, namedNodes);
}

import type { QueryExecutor } from '@/database/database';
import {
  findDeletedFolderIdsWithLiveChildren,
  findNameCollisions,
  getChildren,
  getFolderMap,
  getLiveNodesByNameKey,
  getUsedNameKeys,
  removeNodes,
  saveNodes,
} from '@/database/files/syncNodes';
import { getNameKey } from '@/lib/files/fileNames';
import { type CollisionEnvironment, planNameCollision } from '@/lib/sync/planNameCollision';
import { planAncestorUndeletes, planCycleRepairs } from '@/lib/sync/planTreeRepairs';

import { updateLocalState } from '@/lib/sync/syncNode';

type RepairEnvironment = Omit<CollisionEnvironment, 'usedNameKeys'>;

/**
 * Restores the invariants that merging node by node can break: no cycle, no live node in a deleted
 * folder, and no two live siblings with one name. Returns the number of repairs.
 */
export async function repairTree(
  transaction: QueryExecutor,
  environment: RepairEnvironment,
): Promise<number> {
  const folders = await getFolderMap(transaction);
  const movedFolders = planCycleRepairs(folders);
  await saveNodes(transaction, movedFolders);
  for (const folder of movedFolders) folders.set(folder.id, folder);

  const undeletedFolders = planAncestorUndeletes(
    folders,
    await findDeletedFolderIdsWithLiveChildren(transaction),
  );
  await saveNodes(transaction, undeletedFolders);

  let repairCount = movedFolders.length + undeletedFolders.length;
  // Merging two folders can make their children collide.
  for (;;) {
    const collisionCount = await resolveNameCollisions(transaction, environment);
    if (collisionCount === 0) return repairCount;
    repairCount += collisionCount;
  }
}

export async function moveChildren(
  transaction: QueryExecutor,
  sourceFolderId: string,
  targetFolderId: string,
): Promise<void> {
  const children = await getChildren(transaction, [sourceFolderId]);
  await saveNodes(
    transaction,
    children.map((child) => updateLocalState(child, { parentId: targetFolderId })),
  );
}

async function resolveNameCollisions(
  transaction: QueryExecutor,
  environment: RepairEnvironment,
): Promise<number> {
  const collisions = await findNameCollisions(transaction);
  const usedKeysByParentId = new Map<string | null, Set<string>>();
  for (const { parentId, nameKey } of collisions) {
    const usedNameKeys = usedKeysByParentId.get(parentId) ?? (await getUsedNameKeys(transaction, parentId));
    usedKeysByParentId.set(parentId, usedNameKeys);
    const siblings = await getLiveNodesByNameKey(transaction, parentId, nameKey);
    const { updatedNodes, absorbedNodes } = planNameCollision(siblings, { ...environment, usedNameKeys });
    await saveNodes(transaction, updatedNodes);
    for (const { local } of updatedNodes) usedNameKeys.add(getNameKey(local.name));
    for (const { id, survivorId } of absorbedNodes) {
      await moveChildren(transaction, id, survivorId);
      await removeNodes(transaction, [id]);
    }
  }
  return collisions.length;
}

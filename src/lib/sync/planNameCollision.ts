import { groupBy, orderBy } from 'es-toolkit';

import { getConflictName } from '@/lib/files/conflictNames';
import { getNameKey } from '@/lib/files/fileNames';

import { isLocalOnly, type SyncNode, updateLocalState } from './syncNode';

interface CollisionPlan {
  updatedNodes: SyncNode[];
  /** Nodes that never left this device. The children of a folder move to `survivorId`. */
  absorbedNodes: { id: string; survivorId: string }[];
}

export interface CollisionEnvironment {
  /** Of every live node in the same folder. */
  usedNameKeys: ReadonlySet<string>;
  /** A folder has no author or time of its own, so its conflict name uses these. */
  deviceName: string;
  nowMs: number;
}

/** Resolves live siblings that share one name: equal ones become one, and the older others are renamed. */
export function planNameCollision(
  nodes: readonly SyncNode[],
  environment: CollisionEnvironment,
): CollisionPlan {
  const plan: CollisionPlan = { updatedNodes: [], absorbedNodes: [] };
  const distinctNodes: SyncNode[] = [];

  for (const equalNodes of Object.values(groupBy(nodes, (node) => node.local.content?.sha256 ?? node.kind))) {
    // Ids never change, so two devices cannot each delete the duplicate that the other one keeps.
    const [survivor, ...duplicates] = orderBy(
      equalNodes,
      [(node) => node.base !== null, (node) => node.sent !== null && node.base === null, 'id'],
      ['desc'],
    );
    if (!survivor) continue;
    distinctNodes.push(survivor);
    for (const duplicate of duplicates) {
      if (isLocalOnly(duplicate)) {
        plan.absorbedNodes.push({ id: duplicate.id, survivorId: survivor.id });
      } else if (duplicate.kind === 'folder') {
        distinctNodes.push(duplicate);
      } else {
        const deletion = { id: duplicate.id, deletedAtMs: environment.nowMs };
        plan.updatedNodes.push(updateLocalState(duplicate, { deletion }));
      }
    }
  }

  plan.updatedNodes.push(...renameOlderNodes(distinctNodes, environment));
  return plan;
}

function renameOlderNodes(nodes: readonly SyncNode[], environment: CollisionEnvironment): SyncNode[] {
  const usedNameKeys = new Set(environment.usedNameKeys);
  const newestFirst = orderBy(
    nodes,
    [(node) => node.local.content?.modifiedAtMs ?? Infinity, 'id'],
    ['desc'],
  );
  return newestFirst.slice(1).map((node) => {
    const author = node.local.content ?? {
      modifiedBy: environment.deviceName,
      modifiedAtMs: environment.nowMs,
    };
    const name = getConflictName({ ...author, name: node.local.name, kind: node.kind }, usedNameKeys);
    usedNameKeys.add(getNameKey(name));
    return updateLocalState(node, { name });
  });
}

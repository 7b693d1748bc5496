import { isConflictName } from '@/lib/files/conflictNames';

import {
  createLocalNode,
  type Deletion,
  hasNewContent,
  isLive,
  isSameVersion,
  needsUndelete,
  type NodeState,
  type RemoteNode,
  type SyncNode,
  updateLocalState,
} from './syncNode';

/** The last state that both sides shared. An undefined field is unknown, and counts as changed on both. */
interface CommonAncestor {
  parentId: string | null | undefined;
  name: string | undefined;
  sha256: string | undefined;
  isDeleted: boolean | undefined;
}

/**
 * Merges a changed remote state into a node, field by field. Returns the node and, when both sides
 * edited the content, a new sibling with the local content. Content is never overwritten here:
 * `planNameCollision` then decides which of the two keeps the name.
 */
export function planMerge(
  node: SyncNode | undefined,
  remote: RemoteNode,
  createId: () => string,
): SyncNode[] {
  if (node) return mergeStates(node, remote, findCommonAncestor(node, remote), createId);
  const { version, isDamaged, ...local } = remote.state;
  return [{ id: remote.id, kind: remote.kind, local, base: remote.state, sent: null }];
}

/** Like `planMerge`, when the server went back to a backup and `node.base` may be newer than `remote`. */
export function planMergeAfterRestore(
  node: SyncNode | undefined,
  remote: RemoteNode,
  createId: () => string,
): SyncNode[] {
  if (!node?.base) return planMerge(node, remote, createId);
  const olderState = node.base.version > remote.state.version ? remote.state : node.base;
  const ancestor = { ...olderState, sha256: undefined, isDeleted: undefined };
  return mergeStates({ ...node, sent: null }, remote, ancestor, createId);
}

/**
 * Returns what remains of a node that the server removed for good, under a new id because the
 * old one cannot be written again. A folder remains as an expired deletion, in case it has children.
 */
export function planPurge(node: SyncNode, createId: () => string): SyncNode | null {
  const id = createId();
  if (node.kind === 'folder') return createLocalNode(id, markExpired(node).local);
  const hasUnsentChange = isLive(node) && (hasNewContent(node) || needsUndelete(node));
  return hasUnsentChange ? createLocalNode(id, node.local) : null;
}

export function markExpired(node: SyncNode): SyncNode {
  return updateLocalState(node, { deletion: { id: node.id, deletedAtMs: 0 } });
}

/** Starts from `base`, and takes each field from `sent` if the remote state proves that it arrived. */
function findCommonAncestor({ base, sent }: SyncNode, { state, editIds }: RemoteNode): CommonAncestor {
  const selectState = (hasArrived: (sentState: NodeState) => boolean): NodeState | null =>
    sent && hasArrived(sent) ? sent : base;
  const deletionState = selectState(({ deletion }) => !deletion === !state.deletion) ?? sent;
  return {
    parentId: (selectState(({ parentId }) => parentId === state.parentId) ?? sent)?.parentId,
    name: (selectState(({ name }) => name === state.name) ?? sent)?.name,
    sha256: selectState(({ content }) => content !== null && editIds.includes(content.editId))?.content
      ?.sha256,
    isDeleted: deletionState ? deletionState.deletion !== null : undefined,
  };
}

function mergeStates(
  node: SyncNode,
  { state: remote }: RemoteNode,
  ancestor: CommonAncestor,
  createId: () => string,
): SyncNode[] {
  const { local } = node;
  const localHash = local.content?.sha256;
  const remoteHash = remote.content?.sha256;
  const hasLocalEdit = localHash !== ancestor.sha256 && localHash !== remoteHash;
  const hasConflict = hasLocalEdit && remoteHash !== ancestor.sha256;

  const merged: NodeState = {
    parentId: remote.parentId === ancestor.parentId ? local.parentId : remote.parentId,
    name: remote.name === ancestor.name ? local.name : remote.name,
    content: hasLocalEdit && !hasConflict ? local.content : remote.content,
    deletion: null,
  };
  merged.deletion = mergeDeletion(node, remote, ancestor, !isSameVersion(merged, remote));

  const isSentOutcomeOpen = node.sent !== null && node.sent.version > remote.version;
  const mergedNode = { ...node, local: merged, base: remote, sent: isSentOutcomeOpen ? node.sent : null };
  if (!hasConflict) return [mergedNode];

  // If an earlier conflict renamed the remote version, this edit competes for the original name.
  const name = isConflictName(merged.name, node.kind) ? local.name : merged.name;
  return [mergedNode, createLocalNode(createId(), { ...local, parentId: merged.parentId, name })];
}

/** A delete holds only if the other side has changed nothing that the deleting side has not seen. */
function mergeDeletion(
  { local, sent }: SyncNode,
  remote: NodeState,
  ancestor: CommonAncestor,
  hasLocalChanges: boolean,
): Deletion | null {
  if (remote.deletion && local.deletion) return remote.deletion;
  if (ancestor.isDeleted !== false) return null;
  if (remote.deletion) return hasLocalChanges ? null : remote.deletion;
  const isOwnChange = sent?.deletion === null && isSameVersion(sent, remote);
  return isOwnChange ? local.deletion : null;
}

import type { NodeKind } from '@/lib/files/fileNames';

export interface FileContent {
  sha256: string;
  sizeBytes: number;
  modifiedAtMs: number;
  /** The name of the device that made the edit. */
  modifiedBy: string;
  /** Random for each save, so that a device recognises its own edit in the feed. */
  editId: string;
}

export interface Deletion {
  /** Shared by a folder and the descendants that were deleted with it. */
  id: string;
  deletedAtMs: number;
}

export interface NodeState {
  parentId: string | null;
  name: string;
  /** Null for a folder. */
  content: FileContent | null;
  deletion: Deletion | null;
}

export interface VersionedState extends NodeState {
  version: number;
  /** The server's copy of the content failed verification. */
  isDamaged?: boolean;
}

/** A file or folder as the change feed reports it. */
export interface RemoteNode {
  id: string;
  kind: NodeKind;
  state: VersionedState;
  /** The latest edits that led to `state.content`, newest first. */
  editIds: string[];
}

/** A file or folder of this device's tree. */
export interface SyncNode {
  id: string;
  kind: NodeKind;
  /** What the user sees. */
  local: NodeState;
  /** The last remote state that was merged into `local`. Null while the server lacks the node. */
  base: VersionedState | null;
  /** What the server holds if the last request arrived. Null once the feed has shown the outcome. */
  sent: VersionedState | null;
}

export function createLocalNode(id: string, local: NodeState): SyncNode {
  return { id, kind: local.content ? 'file' : 'folder', local, base: null, sent: null };
}

export function updateLocalState(node: SyncNode, changes: Partial<NodeState>): SyncNode {
  return { ...node, local: { ...node.local, ...changes } };
}

export function isLive(node: SyncNode): boolean {
  return node.local.deletion === null;
}

export function isLocalOnly(node: SyncNode): boolean {
  return node.base === null && node.sent === null;
}

/** Compares everything that a versioned write carries, which excludes the deletion. */
export function isSameVersion(first: NodeState, second: NodeState): boolean {
  return (
    first.parentId === second.parentId &&
    first.name === second.name &&
    first.content?.editId === second.content?.editId
  );
}

export function needsDelete(node: SyncNode): boolean {
  return !isLive(node) && node.base?.deletion === null;
}

export function needsUndelete(node: SyncNode): boolean {
  return isLive(node) && node.base !== null && node.base.deletion !== null;
}

/** The changes of a deleted node stay on this device until the node is undeleted. */
export function needsWrite(node: SyncNode): boolean {
  return (
    isLive(node) && (needsContentUpload(node) || node.base === null || !isSameVersion(node.local, node.base))
  );
}

export function hasNewContent(node: SyncNode): boolean {
  return node.local.content?.sha256 !== node.base?.content?.sha256;
}

export function needsContentUpload(node: SyncNode): boolean {
  return hasNewContent(node) || node.base?.isDamaged === true;
}

export function isPending(node: SyncNode): boolean {
  return needsDelete(node) || needsUndelete(node) || needsWrite(node);
}

import { sortBy } from 'es-toolkit';

import { PART_BYTES } from '@/lib/crypto/contentLayout';

import { type FolderMap, getFolderChain } from './folderTree';
import {
  isLive,
  needsContentUpload,
  needsDelete,
  needsUndelete,
  needsWrite,
  type SyncNode,
  type VersionedState,
} from './syncNode';

export type PushOperation = 'delete' | 'undelete' | 'write';

/** Returns the state that the server has after it applied `operation`. */
export function getSentState({ local, base }: SyncNode, operation: PushOperation): VersionedState {
  if (operation !== 'write' && base) return { ...base, deletion: local.deletion };
  return { ...local, version: (base?.version ?? 0) + 1 };
}

/**
 * Returns the nodes to delete on the server. The server deletes a folder with everything that it
 * holds there, so a folder waits until the nodes that the user moved out of it have been written.
 */
export function planDeletes(pendingNodes: readonly SyncNode[], folders: FolderMap): SyncNode[] {
  const occupiedFolderIds = new Set(
    pendingNodes
      .filter((node) => isLive(node) && node.base?.deletion === null)
      .flatMap((node) => getFolderChain(folders, node.base?.parentId ?? null, 'base'))
      .map(({ id }) => id),
  );
  return pendingNodes.filter((node) => needsDelete(node) && !occupiedFolderIds.has(node.id));
}

/** Returns those of `deletedNodes` that the server does not already delete with their folder. */
export function getDeletionRoots(deletedNodes: readonly SyncNode[]): SyncNode[] {
  const deletedIds = new Set<string | null | undefined>(deletedNodes.map(({ id }) => id));
  return deletedNodes.filter((node) => !deletedIds.has(node.base?.parentId));
}

export function planUndeletes(pendingNodes: readonly SyncNode[]): SyncNode[] {
  return pendingNodes.filter(needsUndelete);
}

/** Parents come first: each folder's parent then exists, and no intermediate tree has a cycle. */
export function planFolderWrites(pendingNodes: readonly SyncNode[], folders: FolderMap): SyncNode[] {
  const changedFolders = pendingNodes.filter((node) => node.kind === 'folder' && needsWrite(node));
  return sortBy(changedFolders, [(folder) => getFolderChain(folders, folder.id).length]);
}

/** Renames come first and new files last, so that a name is free on the server before it is reused. */
export function planFileWrites(pendingNodes: readonly SyncNode[]): SyncNode[] {
  const changedFiles = pendingNodes.filter((node) => node.kind === 'file' && needsWrite(node));
  return sortBy(changedFiles, [(file) => file.base === null, needsContentUpload]);
}

export function getUploadBytes(node: SyncNode): number {
  return needsWrite(node) && needsContentUpload(node) ? (node.local.content?.sizeBytes ?? 0) : 0;
}

/** Uploads of several parts run separately, so that they delay no other change. */
export function isLargeUpload(node: SyncNode): boolean {
  return getUploadBytes(node) > PART_BYTES;
}

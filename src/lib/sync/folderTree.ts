import type { SyncNode } from './syncNode';

export type FolderMap = ReadonlyMap<string, SyncNode>;

export function indexById<Value extends { id: string }>(values: readonly Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

/** Returns the folder `folderId` and its ancestors in the given tree, nearest first. Stops at a cycle. */
export function getFolderChain(
  folders: FolderMap,
  folderId: string | null,
  tree: 'local' | 'base' = 'local',
): SyncNode[] {
  const chain = new Set<SyncNode>();
  let folder = folderId === null ? undefined : folders.get(folderId);
  while (folder && !chain.has(folder)) {
    chain.add(folder);
    const parentId = folder[tree]?.parentId;
    folder = parentId ? folders.get(parentId) : undefined;
  }
  return [...chain];
}

/** Returns whether `folderId` is one of `rootIds`, or inside one of them. */
export function isInSubtree(
  folders: FolderMap,
  folderId: string | null,
  rootIds: ReadonlySet<string>,
): boolean {
  return getFolderChain(folders, folderId).some(({ id }) => rootIds.has(id));
}

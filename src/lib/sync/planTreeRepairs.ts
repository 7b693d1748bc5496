import { uniq } from 'es-toolkit';

import { type FolderMap, getFolderChain } from './folderTree';
import { isLive, type SyncNode, updateLocalState } from './syncNode';

/** Returns the folders whose unsent move must be reverted, because with remote moves it forms a cycle. */
export function planCycleRepairs(folders: FolderMap): SyncNode[] {
  const repairedFolders = new Map(folders);
  const repairs: SyncNode[] = [];
  for (;;) {
    const folder = [...repairedFolders.values()].find((candidate) =>
      isMovedIntoCycle(repairedFolders, candidate),
    );
    if (!folder?.base) return repairs;
    const repairedFolder = updateLocalState(folder, { parentId: folder.base.parentId });
    repairedFolders.set(folder.id, repairedFolder);
    repairs.push(repairedFolder);
  }
}

/** Returns the deleted folders among `folderIds` and their ancestors, undeleted. */
export function planAncestorUndeletes(folders: FolderMap, folderIds: readonly (string | null)[]): SyncNode[] {
  return uniq(folderIds.flatMap((folderId) => getFolderChain(folders, folderId)))
    .filter((folder) => !isLive(folder))
    .map((folder) => updateLocalState(folder, { deletion: null }));
}

function isMovedIntoCycle(folders: FolderMap, folder: SyncNode): boolean {
  const isMoved = folder.base !== null && folder.base.parentId !== folder.local.parentId;
  return isMoved && getFolderChain(folders, folder.local.parentId).includes(folder);
}

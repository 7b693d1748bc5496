import { partition } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import { getFolderMap, getNodes, getPendingNodes } from '@/database/files/syncNodes';
import { AppError } from '@/lib/errors/appError';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { isInSubtree } from '@/lib/sync/folderTree';
import type { AccountContext } from '@/services/account/accountContext';
import type { FileSync } from '@/services/sync/fileSync';

/** A link holds what the server has, so pending changes are sent first: it must match what the user sees. */
export async function prepareShare(
  { database }: AccountContext,
  fileSync: FileSync,
  ids: string[],
): Promise<ShareTarget> {
  if (await hasPendingChanges(database, ids)) await fileSync.syncTree();
  if (await hasPendingChanges(database, ids)) throw new AppError('not_synced', 'ids include pending changes');
  const [folders, files] = partition(await getNodes(database, ids), ({ kind }) => kind === 'folder');
  return { itemIds: files.map(({ id }) => id), folderIds: folders.map(({ id }) => id) };
}

async function hasPendingChanges(executor: QueryExecutor, ids: string[]): Promise<boolean> {
  const rootIds = new Set(ids);
  const folders = await getFolderMap(executor);
  return (await getPendingNodes(executor)).some(
    ({ id, local, base }) =>
      rootIds.has(id) ||
      isInSubtree(folders, local.parentId, rootIds) ||
      isInSubtree(folders, base?.parentId ?? null, rootIds),
  );
}

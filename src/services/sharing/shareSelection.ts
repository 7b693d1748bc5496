import { groupBy } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import type { Folder, Item } from '@/database/schema/items';
import { countLiveItems, getLiveFolders, getLiveItems } from '@/database/sharing/shareQueries';
import { AppError } from '@/lib/errors/appError';
import { MAX_SHARE_ENTRY_COUNT, type ShareMetadata } from '@/lib/sharing/shareFormat';
import type { ShareTarget } from '@/lib/sharing/shareTarget';

export interface ShareSelection {
  metadata: ShareMetadata;
  entries: { item: Item; path: string[] }[];
}

/** Returns the path of every folder at or below `roots`. A root's path is the first one that reaches it. */
function getFolderPaths(folders: Folder[], roots: [id: string, path: string[]][]): Map<string, string[]> {
  const childrenByParentId = groupBy(folders, (folder) => folder.parentId ?? '');
  const paths = new Map(roots);
  // A Map's iterator also visits the entries that are added during the loop.
  for (const [id, path] of paths) {
    for (const child of childrenByParentId[id] ?? []) {
      if (!paths.has(child.id)) paths.set(child.id, [...path, child.name]);
    }
  }
  return paths;
}

function describeSelection(items: Item[], onlyFolder: Folder | undefined): ShareMetadata {
  const coverItemId = items.find((item) => item.hasThumbnail)?.id ?? null;
  if (onlyFolder) return { kind: 'folder', title: onlyFolder.name, coverItemId: null };
  const onlyItem = items.length === 1 ? items[0] : undefined;
  return { kind: onlyItem ? 'file' : 'selection', title: onlyItem?.name ?? null, coverItemId };
}

/** Reads what the server holds for `target`. Changes that are not synced yet are not part of it. */
export async function resolveShareTarget(
  database: QueryExecutor,
  target: ShareTarget,
): Promise<ShareSelection> {
  const folders = target.folderIds.length > 0 ? await getLiveFolders(database) : [];
  const rootIds = new Set(target.folderIds);
  const roots = folders.filter((folder) => rootIds.has(folder.id));
  const onlyFolder = roots.length === 1 && target.itemIds.length === 0 ? roots[0] : undefined;
  const paths = getFolderPaths(
    folders,
    roots.map((root) => [root.id, onlyFolder ? [] : [root.name]]),
  );

  const folderIds = [...paths.keys()];
  if ((await countLiveItems(database, target.itemIds, folderIds)) > MAX_SHARE_ENTRY_COUNT) {
    throw new AppError('too_many_share_entries', `The target holds more than ${MAX_SHARE_ENTRY_COUNT} items`);
  }
  const items = await getLiveItems(database, target.itemIds, folderIds);
  if (items.length === 0) throw new AppError('nothing_to_share', 'The target holds no stored item');
  return {
    metadata: describeSelection(items, onlyFolder),
    entries: items.map((item) => ({
      item,
      path: [...(paths.get(item.parentFolderId ?? '') ?? []), item.name],
    })),
  };
}

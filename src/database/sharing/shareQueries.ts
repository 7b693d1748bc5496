import { and, isNull, or, type SQL } from 'drizzle-orm';

import { isInList } from '@/database/bulkQueries';
import type { QueryExecutor } from '@/database/database';
import { readItems } from '@/database/items/itemQueries';
import { defineProperty } from '@/database/properties';
import { type Folder, folders, type Item, items } from '@/database/schema/items';
import type { Share } from '@/lib/api/generated';

/** The server's last list of active links, still encrypted. */
export const cachedShares = defineProperty<Share[]>('shares');

export function getLiveFolders(executor: QueryExecutor): Promise<Folder[]> {
  return executor.select().from(folders).where(isNull(folders.deletedAtMs));
}

function isLiveSelectedItem(itemIds: string[], folderIds: string[]): SQL | undefined {
  const isInFolder = folderIds.length > 0 ? isInList(items.parentFolderId, folderIds) : undefined;
  return and(isNull(items.deletedAtMs), or(isInList(items.id, itemIds), isInFolder));
}

export function countLiveItems(
  executor: QueryExecutor,
  itemIds: string[],
  folderIds: string[],
): Promise<number> {
  return executor.$count(items, isLiveSelectedItem(itemIds, folderIds));
}

/** Returns the live items that are in `itemIds`, or directly inside one of `folderIds`. */
export function getLiveItems(
  executor: QueryExecutor,
  itemIds: string[],
  folderIds: string[],
): Promise<Item[]> {
  return readItems(executor, isLiveSelectedItem(itemIds, folderIds));
}

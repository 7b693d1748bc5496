import { and, isNull, or } from 'drizzle-orm';

import { isInList } from '@/database/bulkQueries';
import type { QueryExecutor } from '@/database/database';
import { defineProperty } from '@/database/properties';
import { type Folder, folders, type Item, items } from '@/database/schema/items';
import type { Share } from '@/lib/api/generated';

/** The server's last list of active links, still encrypted. */
export const cachedShares = defineProperty<Share[]>('shares');

export function getLiveFolders(executor: QueryExecutor): Promise<Folder[]> {
  return executor.select().from(folders).where(isNull(folders.deletedAtMs));
}

/** Returns up to `limit` live items that are in `itemIds`, or directly inside one of `folderIds`. */
export function getLiveItems(
  executor: QueryExecutor,
  itemIds: string[],
  folderIds: string[],
  limit: number,
): Promise<Item[]> {
  const isSelected = or(
    isInList(items.id, itemIds),
    folderIds.length > 0 ? isInList(items.parentFolderId, folderIds) : undefined,
  );
  return executor
    .select()
    .from(items)
    .where(and(isNull(items.deletedAtMs), isSelected))
    .limit(limit);
}

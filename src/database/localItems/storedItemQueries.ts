import { and, inArray, isNull, or, sql } from 'drizzle-orm';

import type { Category } from '@/lib/jobs/categories';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { isJobItem } from '../jobs/jobItemQueries';
import { items, type Item } from '../schema/items';
import { jobItems } from '../schema/jobs';

/** Returns the items that are not deleted, in no particular order. */
export function listLiveItems(executor: QueryExecutor, itemIds: string[]): Promise<Item[]> {
  return executor
    .select()
    .from(items)
    .where(and(isInList(items.id, itemIds), isNull(items.deletedAtMs)));
}

/** Returns the photo and video items of every device that hold one of `contentHashes`, deleted ones too. */
export function listMediaItemsByContent(executor: QueryExecutor, contentHashes: string[]): Promise<Item[]> {
  // The unary plus keeps SQLite from choosing an index on `kind`.
  return executor
    .select()
    .from(items)
    .where(and(isInList(items.contentHash, contentHashes), inArray(sql`+${items.kind}`, ['photo', 'video'])));
}

/** Returns the items that a restore job has restored or skipped. */
export function listFinishedStoredItems(
  executor: QueryExecutor,
  jobId: string,
  category: Category,
): Promise<Item[]> {
  const itemIds = executor
    .select({ itemKey: jobItems.itemKey })
    .from(jobItems)
    .where(or(isJobItem(jobId, 'done', category), isJobItem(jobId, 'skipped', category)));
  return executor.select().from(items).where(inArray(items.id, itemIds));
}

/**
 * Returns the ids of Live Photo videos by the content hash of the photo that they name. A photo that
 * was stored before an interruption can name a video id that was never written, so both directions count.
 */
export async function getLivePhotoVideoIds(executor: QueryExecutor): Promise<Map<string, string[]>> {
  const rows = await executor.values<[string, string]>(sql`
    select photo.contentHash, json_group_array(video.id)
    from items video cross join items photo on photo.id = video.pairedItemId
    where video.kind = 'video' and video.isLivePhotoVideo group by photo.contentHash`);
  return new Map(rows.map(([contentHash, videoIds]) => [contentHash, JSON.parse(videoIds) as string[]]));
}

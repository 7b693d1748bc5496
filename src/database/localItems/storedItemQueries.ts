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

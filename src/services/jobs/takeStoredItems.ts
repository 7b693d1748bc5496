import { keyBy } from 'es-toolkit';

import type { Database } from '@/database/database';
import { listLiveItems } from '@/database/localItems/storedItemQueries';
import type { Item } from '@/database/schema/items';

import type { JobItemQueue } from './jobItemQueue';

/** Takes the next items of a restore or verify job, and skips those deleted since it was planned. */
export function takeStoredItems(
  database: Database,
  queue: JobItemQueue,
  maxItemCount: number,
): Promise<Item[]> {
  return queue.take(maxItemCount, async (itemIds) => {
    const itemsById = keyBy(await listLiveItems(database, itemIds), (item) => item.id);
    const missingIds = itemIds.filter((id) => !itemsById[id]);
    await queue.finish(missingIds.map((itemKey) => ({ itemKey, state: 'skipped', skipReason: 'missing' })));
    return itemIds.flatMap((id) => itemsById[id] ?? []);
  });
}

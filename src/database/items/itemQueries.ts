import { eq, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../database';
import { readInPages } from '../readInPages';
import { items, type Item } from '../schema/items';

export async function findItem(executor: QueryExecutor, itemId: string): Promise<Item | null> {
  return (await executor.select().from(items).where(eq(items.id, itemId)).get()) ?? null;
}

/** For any number of items. They come in no particular order. */
export function readItems(executor: QueryExecutor, condition: SQL | undefined): Promise<Item[]> {
  return readInPages(executor, items, condition, (reader, where, limit) =>
    reader.select().from(items).where(where).limit(limit),
  );
}

import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../database';
import { items, type Item } from '../schema/items';

export async function findItem(executor: QueryExecutor, itemId: string): Promise<Item | null> {
  return (await executor.select().from(items).where(eq(items.id, itemId)).get()) ?? null;
}

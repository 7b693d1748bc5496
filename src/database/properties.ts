import { eq } from 'drizzle-orm';

import type { QueryExecutor } from './database';
import { properties } from './schema/properties';

interface Property<Value> {
  get(executor: QueryExecutor): Promise<Value | undefined>;
  set(executor: QueryExecutor, value: Value): Promise<void>;
  remove(executor: QueryExecutor): Promise<void>;
}

/** Returns typed access to the JSON value stored under `key`. */
export function defineProperty<Value extends NonNullable<unknown>>(key: string): Property<Value> {
  return {
    async get(executor) {
      const row = await executor.select().from(properties).where(eq(properties.key, key)).get();
      return row?.value as Value | undefined;
    },
    async set(executor, value) {
      await executor
        .insert(properties)
        .values({ key, value })
        .onConflictDoUpdate({ target: properties.key, set: { value } });
    },
    async remove(executor) {
      await executor.delete(properties).where(eq(properties.key, key));
    },
  };
}

import { inspect } from 'node:util';

import { createTestDevice } from '@dev/testing/createTestDevice';
import { sql } from 'drizzle-orm';

import { openDatabase } from './database';
import { defineProperty } from './properties';

const first = defineProperty<number>('first');
const second = defineProperty<number>('second');

test('a rollback does not undo a write made during the transaction', async () => {
  const { database } = (await createTestDevice()).context;
  const transaction = database.transaction(async (executor) => {
    await first.set(executor, 1);
    throw new Error('Rolled back');
  });

  await Promise.allSettled([transaction, second.set(database, 2)]);

  expect([await first.get(database), await second.get(database)]).toEqual([undefined, 2]);
});

test("a failed query's error holds the SQL, and none of its parameters", async () => {
  const { database } = (await createTestDevice()).context;
  const query = sql`insert into absentTable values (${'passport.jpg'})`;

  const results = await Promise.allSettled([
    database.run(query),
    database.all(query),
    database.get(query),
    database.values(query),
    database.transaction((transaction) => transaction.run(query)),
  ]);

  for (const text of results.map((result) => inspect(result))) {
    expect(text).toContain('absentTable');
    expect(text).not.toContain('passport');
  }
});

test('commits are synced again after a write without sync has failed', async () => {
  const { database } = (await createTestDevice()).context;

  await expect(database.writeWithoutSync(() => Promise.reject(new Error('Failed')))).rejects.toThrow();

  // 2 is FULL.
  expect(await database.values(sql`PRAGMA synchronous`)).toEqual([[2]]);
});

test('refuses an index that a later version wrote', async () => {
  const connection = { query: async () => [[999]], close: async () => undefined };

  await expect(openDatabase({ open: async () => connection }, '')).rejects.toMatchObject({
    code: 'unsupported_format',
  });
});

import { createTestDevice } from '@dev/testing/createTestDevice';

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

test('refuses an index that a later version wrote', async () => {
  const connection = { query: async () => [[999]], close: async () => undefined };

  await expect(openDatabase({ open: async () => connection }, '')).rejects.toMatchObject({
    code: 'unsupported_format',
  });
});

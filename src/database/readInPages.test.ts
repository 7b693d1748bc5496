import { createTestDevice } from '@dev/testing/createTestDevice';
import { gte } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { replaceRows } from './bulkQueries';
import { readInPages, ROWS_PER_READ } from './readInPages';
import { tombstones } from './schema/items';

const ROW_COUNT = 3 * ROWS_PER_READ;

async function createDatabase() {
  const { database } = (await createTestDevice()).context;
  const rows = range(ROW_COUNT).map((revision) => ({
    id: `${revision}`,
    revision,
    kind: null,
    contentHash: null,
  }));
  await replaceRows(database, tombstones, rows);
  return database;
}

async function readRevisions(executor, firstRevision, onPage = () => {}) {
  const rows = await readInPages(
    executor,
    tombstones,
    gte(tombstones.revision, firstRevision),
    async (reader, where, limit) => {
      const page = await reader.select().from(tombstones).where(where).limit(limit);
      onPage(page);
      return page;
    },
  );
  return rows.map(({ revision }) => revision).sort((first, second) => first - second);
}

test.each([0, ROWS_PER_READ, ROWS_PER_READ + 1, ROW_COUNT - 1])(
  'returns all of %i matching rows',
  async (rowCount) => {
    const firstRevision = ROW_COUNT - rowCount;

    expect(await readRevisions(await createDatabase(), firstRevision)).toEqual(
      range(firstRevision, ROW_COUNT),
    );
  },
);

test('works inside a transaction', async () => {
  const database = await createDatabase();

  expect(await database.transaction((transaction) => readRevisions(transaction, 0))).toHaveLength(ROW_COUNT);
});

test('a write between two pages waits for the last one', async () => {
  const database = await createDatabase();
  const deletions = [];

  const revisions = await readRevisions(database, 0, (page) => {
    if (page.length === ROWS_PER_READ) deletions.push(database.delete(tombstones).execute());
  });

  await Promise.all(deletions);
  expect([revisions.length, await database.$count(tombstones)]).toEqual([ROW_COUNT, 0]);
});

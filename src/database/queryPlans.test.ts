// The index is never analyzed, so a plan does not depend on the number of rows.

import { createTestDevice } from '@dev/testing/createTestDevice';

import { getScanProgress, listPendingPhotos } from './faces/pendingPhotoQueries';
import { listPeople } from './faces/personQueries';
import { listTrashEntries } from './files/trashEntries';
import { openDatabase } from './database';
import { getRemoteChanges } from './files/remoteNodes';
import {
  countRestorableItems,
  getRequiredBytesOfSelection,
  listSourceTotals,
} from './localItems/restoreQueries';
import { getDefaultTotals, listSelectionRows } from './localItems/selectionQueries';
import { createSelection } from '@/lib/jobs/selection';

const FIRST_PAGE = { offset: 0, limit: 10 };
const ONE_DEVICE = { type: 'restore', sourceDeviceId: 'device' };
const ALL_DEVICES = { type: 'restore', sourceDeviceId: null };

/** Returns the steps of the plans of all queries that `runQueries` sends. */
async function listPlanSteps(runQueries) {
  const { sqlite } = (await createTestDevice({ isSignedIn: false })).platform;
  const connection = await sqlite.open('');
  const query = jest.fn(connection.query);
  const database = await openDatabase({ ...sqlite, open: async () => ({ ...connection, query }) }, '');
  query.mockClear();
  await runQueries(database);
  const plans = await Promise.all(
    query.mock.calls.map(([sql, parameters]) => connection.query(`explain query plan ${sql}`, parameters)),
  );
  return plans.flat().map((row) => row[3]);
}

test.each([
  ['the count of photos', (database) => countRestorableItems(database, 'photo', null)],
  ['the count of contacts', (database) => countRestorableItems(database, 'contact', null)],
  ['the sources of a restore', listSourceTotals],
  ['the totals of one device', (database) => getDefaultTotals(database, ONE_DEVICE, 'photo')],
  ['the totals of all devices', (database) => getDefaultTotals(database, ALL_DEVICES, 'photo')],
  [
    'the space for a restore',
    (database) => getRequiredBytesOfSelection(database, 'device', createSelection()),
  ],
  ['the progress of the face scan', getScanProgress],
])('%s reads no table row of an item', async (_name, runQueries) => {
  const steps = (await listPlanSteps(runQueries)).filter((step) => /^(SCAN|SEARCH) items/.test(step));

  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => !step.includes('COVERING INDEX'))).toEqual([]);
});

test.each([
  ['a restore from one device', (database) => listPhotos(database, ONE_DEVICE)],
  ['a restore from all devices', (database) => listPhotos(database, ALL_DEVICES)],
  ['photos to scan for faces', (database) => listPendingPhotos(database, 10)],
])('a page of %s does not sort every photo', async (_name, runQueries) => {
  expect(await listPlanSteps(runQueries)).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});

function listPhotos(database, scope) {
  return listSelectionRows(database, { scope, category: 'photo', searchTerms: [] }, FIRST_PAGE);
}

test.each([
  ['faces_cluster', listPeople],
  ['items_deleted', (database) => listTrashEntries(database, 'media', FIRST_PAGE)],
  ['items_file_revision', (database) => getRemoteChanges(database, 0)],
])('the index %s serves its query', async (indexName, runQueries) => {
  expect(await listPlanSteps(runQueries)).toContainEqual(expect.stringContaining(indexName));
});

import { createUniqueContent } from '@dev/fakes/fakeAsset';
import { getOverview, selectPhotos } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { createPerson } from '@dev/testing/recordFixtures';

import { listSelectionRows } from '@/database/localItems/selectionQueries';
import { ALL_ITEMS, createSelection, setItemsSelected } from '@/lib/jobs/selection';
import { getCategorySearchTerms } from '@/lib/search/categorySearch';
import { getDefaultSummary, getSelectionSummary } from '@/services/jobs/selectionSummary';

import { measureSizes } from './measureSizes';

const SCOPE = { type: 'backup' } as const;
const FIRST_PAGE = { offset: 0, limit: 10 };

test('a selection applies to its job alone, and the rest counts as not backed up', async () => {
  const device = await createTestDevice({ photoCount: 4 });
  const { localId } = device.phone.mediaLibrary.addAsset();

  await device.runBackup(selectPhotos([localId]));

  expect(await getOverview(device)).toMatchObject({
    status: 'incomplete',
    itemCount: 1,
    notBackedUpCount: 4,
  });
  expect(await device.runBackup()).toMatchObject({ done: 4 });
});

test('lists new and changed photos before those that are backed up', async () => {
  const device = await createTestDevice();
  const [, editedAsset] = device.phone.mediaLibrary.addAssets(2);
  await device.runBackup();
  device.phone.mediaLibrary.updateAsset(editedAsset!.localId, { content: createUniqueContent(10) });
  device.phone.mediaLibrary.addAsset({ createdAtMs: 0 });
  await device.services.jobs.scan(['photo']);

  const rows = await listSelectionRows(
    device.context.database,
    { scope: SCOPE, category: 'photo', searchTerms: [] },
    FIRST_PAGE,
  );

  expect(rows.map((row) => row.status)).toEqual(['changed', 'new', 'backedUp']);
});

test('pages continue from the new photos to those that are backed up, each newest first', async () => {
  const device = await createTestDevice();
  const addPhoto = (day) =>
    device.phone.mediaLibrary.addAsset({ fileName: `${day}.jpg`, createdAtMs: Date.UTC(2020, 0, day) });
  [2, 6, 4].forEach(addPhoto);
  await device.runBackup();
  [1, 5, 3].forEach(addPhoto);
  await device.services.jobs.scan(['photo']);
  const list = { scope: SCOPE, category: 'photo' as const, searchTerms: [] };

  const pages = await Promise.all(
    [0, 2, 4].map((offset) => listSelectionRows(device.context.database, list, { offset, limit: 2 })),
  );

  expect(pages.flat().map((row) => row.name[0])).toEqual(['5', '3', '1', '6', '4', '2']);
});

test('search ignores case and accents, and takes wildcards literally', async () => {
  const device = await createTestDevice({ photoCount: 2 });
  device.phone.mediaLibrary.addAsset({ fileName: 'CAFÉ 100%.jpg' });
  await device.services.jobs.scan(['photo']);
  const list = { scope: SCOPE, category: 'photo' as const, searchTerms: ['cafe', '%'] };

  expect(await listSelectionRows(device.context.database, list, FIRST_PAGE)).toMatchObject([
    { name: 'CAFÉ 100%.jpg' },
  ]);
});

test('search finds a contact by its phone number in another format', async () => {
  const device = await createTestDevice();
  device.phone.contacts.setContact(createPerson('Ben', '+44 20 7946-0000'));
  device.phone.contacts.setContact(createPerson('Ada', '+44 20 7946-0001'));
  await device.services.jobs.scan(['contact']);
  const searchTerms = getCategorySearchTerms('contact', '020 79460000', 'GB');
  const list = { scope: SCOPE, category: 'contact' as const, searchTerms };

  expect(await listSelectionRows(device.context.database, list, FIRST_PAGE)).toMatchObject([{ name: 'Ben' }]);
});

test('sums the sizes of the selected photos', async () => {
  const device = await createTestDevice({ operatingSystem: 'android' });
  const [excludedAsset] = device.phone.mediaLibrary.addAssets(3, { sizeBytes: 1_000 });
  await device.services.jobs.scan(['photo']);
  await measureSizes(device.context, device.context.signal);
  const selection = {
    ...createSelection(),
    photo: setItemsSelected(ALL_ITEMS, [excludedAsset!.localId], false),
  };

  const { database } = device.context;
  const summary = await getSelectionSummary(
    database,
    SCOPE,
    selection,
    await getDefaultSummary(database, SCOPE),
  );

  expect(summary).toMatchObject({ selectedCount: 2, selectedBytes: 2_000, unknownSizeCount: 0 });
});

test('asks for each permission on first use', async () => {
  const device = await createTestDevice({ photoCount: 1, permission: 'undetermined' });

  await device.runBackup(createSelection(['photo', 'video']));

  const { mediaLibrary, contacts } = device.phone;
  expect([mediaLibrary.permission.promptCount, contacts.permission.promptCount]).toEqual([1, 0]);
});

test('a denied category does not stop the others', async () => {
  const device = await createTestDevice({ photoCount: 2 });
  device.phone.contacts.permission.status = 'denied';

  expect(await device.runBackup()).toMatchObject({ state: 'done', done: 2 });
  expect((await getOverview(device)).tiles[2]).toMatchObject({ permission: 'denied', lastBackupAtMs: null });
});

test('fails when every selected category is denied', async () => {
  const device = await createTestDevice({ permission: 'denied' });

  expect(await device.runBackup()).toMatchObject({ state: 'failed', errorCode: 'permission_denied' });
});

test('a category whose scan throws fails the job after the others are stored', async () => {
  const device = await createTestDevice({ photoCount: 2 });
  jest.spyOn(device.phone.calendars, 'listEvents').mockRejectedValue(new Error('provider died'));

  expect(await device.runBackup()).toMatchObject({ state: 'failed', done: 2 });
});

test('warns when no backup has succeeded for 7 days', async () => {
  const device = await createTestDevice({ photoCount: 1 });
  await device.runBackup();

  await device.clock.jump(7 * 24 * 3_600_000);

  expect((await getOverview(device)).status).toBe('overdue');
});

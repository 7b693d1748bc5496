import { createTestDevice } from '@dev/testing/createTestDevice';
import { FileDriver } from '@dev/testing/fileDriver';

import { listEntries } from '@/database/files/fileEntries';
import type { EntryQuery } from '@/lib/files/fileEntry';

import { prepareShare } from './prepareShare';
import { undeleteNodes } from './treeOperations';

async function createOfflineDriver(...paths: string[]) {
  const driver = new FileDriver(await createTestDevice());
  driver.device.phone.network.setConnectionType('none');
  for (const path of paths) await driver.writeFile(path, path);
  return driver;
}

function getEntries({ device }: FileDriver, query: Partial<EntryQuery> = {}) {
  const fullQuery = { folderId: null, searchText: '', sortOrder: 'name', ...query } as const;
  return listEntries(device.context.database, fullQuery, { offset: 0, limit: 100 });
}

test('refuses a name that a sibling has in another case', async () => {
  const driver = await createOfflineDriver('a.txt', 'b.txt');

  await expect(driver.rename('b.txt', ' A.TXT')).rejects.toMatchObject({ code: 'name_taken' });
});

test('refuses to move a folder into its own descendant', async () => {
  const driver = await createOfflineDriver('x/y/f.txt');

  await expect(driver.move('x/', 'x/y/')).rejects.toMatchObject({ code: 'invalid_move' });
});

test('numbers a moved file whose name is in use', async () => {
  const driver = await createOfflineDriver('f.txt', 'x/f.txt');

  await driver.move('f.txt', 'x/');

  expect(await driver.readTree()).toEqual({ 'x/': null, 'x/f (2).txt': 'f.txt', 'x/f.txt': 'x/f.txt' });
});

test('numbers an undeleted file whose name was reused', async () => {
  const driver = await createOfflineDriver('f.txt');
  const id = await driver.delete('f.txt');
  await driver.writeFile('f.txt', 'new');

  await undeleteNodes(driver.device.context, [id]);

  expect(await driver.readTree()).toEqual({ 'f (2).txt': 'f.txt', 'f.txt': 'new' });
});

test('undeletes a folder without the files that were deleted before it', async () => {
  const driver = await createOfflineDriver('x/early.txt', 'x/late.txt');
  await driver.delete('x/early.txt');

  await undeleteNodes(driver.device.context, [await driver.delete('x/')]);

  expect(Object.keys(await driver.readTree())).toEqual(['x/', 'x/late.txt']);
});

test('undeletes the folders above a file, without their other files', async () => {
  const driver = await createOfflineDriver('x/y/f.txt', 'x/other.txt');
  const id = await driver.delete('x/y/f.txt');
  await driver.delete('x/');

  await undeleteNodes(driver.device.context, [id]);

  expect(Object.keys(await driver.readTree())).toEqual(['x/', 'x/y/', 'x/y/f.txt']);
});

test('lists folders first, then names in natural order', async () => {
  const driver = await createOfflineDriver('scan 10.pdf', 'Scan 2.pdf', 'Éclair.txt', 'zoo/f.txt');

  const entries = await getEntries(driver);

  expect(entries.map(({ name }) => name)).toEqual(['zoo', 'Éclair.txt', 'Scan 2.pdf', 'scan 10.pdf']);
});

test('searches for wildcard characters literally', async () => {
  const driver = await createOfflineDriver('x/100%.txt', '1000.txt');

  const entries = await getEntries(driver, { searchText: '0%' });

  expect(entries).toMatchObject([{ name: '100%.txt', parentName: 'x' }]);
});

test('marks a folder as pending while a file deep inside it is', async () => {
  const driver = new FileDriver(await createTestDevice());
  await driver.ensureFolder('x/y/');
  await driver.sync();

  await driver.writeFile('x/y/f.txt', 'text');

  expect(await getEntries(driver)).toMatchObject([{ name: 'x', status: 'pending', childCount: 1 }]);
});

test('sends the pending changes of a folder before it is shared', async () => {
  const driver = new FileDriver(await createTestDevice());
  await driver.writeFile('x/f.txt', 'text');
  const { context, services } = driver.device;

  await driver.device.waitFor(prepareShare(context, services.fileSync, [await driver.getId('x/')]));

  expect(await driver.countPending()).toBe(0);
});

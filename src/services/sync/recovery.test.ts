import { createFilePair, type FileDriver, syncInOrder } from '@dev/testing/fileDriver';

import { getRemoteFiles } from '@/database/files/storedContents';
import { reportDamagedBlobs } from '@/lib/api/generated';
import { undeleteNodes } from '@/services/files/treeOperations';

/** The server applies the next request that matches, and the phone goes offline before the response. */
async function syncWithLostResponse(driver: FileDriver, match: RegExp) {
  const { network } = driver.device.phone;
  const removeInterceptor = network.addInterceptor(async (request, send) => {
    const response = await send();
    if (match.test(request.line)) network.setConnectionType('none');
    return response;
  });
  await expect(driver.sync()).rejects.toMatchObject({ code: 'network_unavailable' });
  removeInterceptor();
  network.setConnectionType('wifi');
}

test('makes no conflict of its own edit after a lost response', async () => {
  const [a] = await createFilePair({ 'f.txt': 'first' });
  await a.writeFile('f.txt', 'second');
  await syncWithLostResponse(a, /items\/batch/);

  await a.writeFile('f.txt', 'third');
  await a.sync();

  expect(await a.readTree()).toEqual({ 'f.txt': 'third' });
});

test('makes no conflict when another device builds on an edit whose response was lost', async () => {
  const [a, b] = await createFilePair({ 'f.txt': 'first' });
  await a.writeFile('f.txt', 'second');
  await syncWithLostResponse(a, /items\/batch/);

  await b.sync();
  await b.writeFile('f.txt', 'third');
  await syncInOrder(b, a);

  expect(await a.readTree()).toEqual({ 'f.txt': 'third' });
});

test('honours the undo of a delete whose response was lost', async () => {
  const [a, b] = await createFilePair({ 'f.txt': 'text' });
  const id = await a.delete('f.txt');
  await syncWithLostResponse(a, /trash\/delete/);

  await undeleteNodes(a.device.context, [id]);
  await syncInOrder(a, b);

  expect(await b.readTree()).toEqual({ 'f.txt': 'text' });
});

test('uploads an offline edit after the process was killed', async () => {
  const [a, b] = await createFilePair();
  await a.writeFile('f.txt', 'text');

  await a.device.restart();
  await syncInOrder(a, b);

  expect(await b.readTree()).toEqual({ 'f.txt': 'text' });
});

test('replaces a damaged server copy from a device that holds the file', async () => {
  const [a] = await createFilePair({ 'f.txt': 'text' });
  const { api, database } = a.device.context;
  const findFile = async () => (await getRemoteFiles(database, [await a.getId('f.txt')]))[0]!;
  const { blobId } = await findFile();
  a.device.server.corruptObject(blobId);
  await reportDamagedBlobs({ client: api, body: { blobIds: [blobId] } });

  await a.sync();

  expect(await findFile()).toMatchObject({ isDamaged: false, blobId: expect.not.stringMatching(blobId) });
});

describe('after the server is restored from an older backup', () => {
  async function restoreAfter(changeFiles: (driver: FileDriver) => Promise<unknown>) {
    const [a, b] = await createFilePair({ 'old.txt': 'old' });
    const snapshot = a.device.server.createSnapshot();
    await changeFiles(a);
    await syncInOrder(a, b);
    a.device.server.restoreSnapshot(snapshot);
    await syncInOrder(a, b, a);
    return [a, b] as const;
  }

  test('devices delete nothing and upload what is missing', async () => {
    const [a, b] = await restoreAfter((driver) => driver.writeFile('docs/new.txt', 'new'));

    expect(await b.readTree()).toEqual({ 'docs/': null, 'docs/new.txt': 'new', 'old.txt': 'old' });
    expect([await a.countPending(), await b.countPending()]).toEqual([0, 0]);
  });

  test('devices keep both versions of a file that was edited since', async () => {
    const [, b] = await restoreAfter(async (driver) => {
      await driver.device.clock.advance(1_000);
      await driver.writeFile('old.txt', 'edited');
    });

    expect(Object.entries(await b.readTree())).toEqual([
      [expect.stringContaining('old (conflict'), 'old'],
      ['old.txt', 'edited'],
    ]);
  });

  test('devices repeat a rename', async () => {
    const [, b] = await restoreAfter((driver) => driver.rename('old.txt', 'renamed.txt'));

    expect(await b.readTree()).toEqual({ 'renamed.txt': 'old' });
  });
});

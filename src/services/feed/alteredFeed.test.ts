import { randomBytes } from 'node:crypto';

import { alterBytes, alterJson } from '@dev/testing/alteredResponses';
import { listStoredItems } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { backUpPortraits, describePeople, getPerson, syncFaces } from '@dev/testing/faceDriver';
import { createFilePair, FileDriver } from '@dev/testing/fileDriver';
import { storeItem } from '@dev/testing/itemUploads';
import type { TestDevice } from '@dev/testing/testDevice';

import { faceClusters } from '@/database/schema/items';
import { type FeedPage, getFeed } from '@/lib/api/generated';
import { renamePerson } from '@/services/faces/editPeople';

function readFeed({ context }: TestDevice): Promise<FeedPage> {
  return getFeed({ client: context.api });
}

/** Has the device read one page that holds `rows`. */
async function serveRows(device: TestDevice, rows: Partial<FeedPage>): Promise<void> {
  const unsubscribe = alterJson<FeedPage>(device, 'getFeed', (page) => ({ ...page, ...rows }));
  await device.services.feed.pull();
  unsubscribe();
}

async function listNames(device: TestDevice): Promise<string[]> {
  return (await listStoredItems(device)).map(({ name }) => name);
}

async function storeFileVersion(
  device: TestDevice,
  name: string,
  previous?: { id: string; version: number },
) {
  const fields = previous && { id: previous.id, baseVersion: previous.version };
  await storeItem(device, randomBytes(16), { kind: 'file', name, ...fields });
  return (await readFeed(device)).items[0]!;
}

test.each([
  'id',
  'kind',
  'deviceId',
  'version',
  'parentFolderId',
  'contentHash',
  'encMetadataCipher',
] as const)('rejects an item that has the %s of another', async (field) => {
  const [first, second] = await createFilePair({ 'docs/a.txt': 'one' });
  await second.writeFile('docs/a.txt', 'two');
  await second.sync();
  await storeItem(first.device, randomBytes(16));
  const [file, photo] = (await readFeed(first.device)).items;
  const device = await first.device.linkDevice();

  await serveRows(device, { items: [{ ...photo!, [field]: file![field] }] });

  expect(await listNames(device)).toEqual([]);
});

test.each(['encNameCipher', 'parentId'] as const)(
  'rejects a folder that has the %s of another',
  async (field) => {
    const [first] = await createFilePair({ 'outer/inner/a.txt': 'one' });
    const { folders } = await readFeed(first.device);
    const [outer, inner] = [folders.find((row) => !row.parentId)!, folders.find((row) => row.parentId)!];
    const third = new FileDriver(await first.device.linkDevice());

    await serveRows(third.device, { items: [], folders: [outer, { ...inner, [field]: outer[field] }] });
    await third.sync();

    expect(await third.readTree()).toEqual({ 'outer/': null });
  },
);

test('rejects an old version that follows a newer one in the same page', async () => {
  const first = await createTestDevice();
  const oldRow = await storeFileVersion(first, 'old.txt');
  const newRow = await storeFileVersion(first, 'new.txt', oldRow);
  const second = await first.linkDevice();

  await serveRows(second, { items: [newRow, oldRow] });

  expect(await listNames(second)).toEqual(['new.txt']);
});

test('rejects an old version that follows a tombstone', async () => {
  const device = await createTestDevice();
  const oldRow = await storeFileVersion(device, 'old.txt');
  const { id, kind, contentHash, revision } = await storeFileVersion(device, 'new.txt', oldRow);

  await serveRows(device, { purgedItems: [{ id, kind, contentHash, revision: revision + 1 }] });
  await serveRows(device, { items: [oldRow] });

  expect(await listNames(device)).toEqual([]);
});

test('rejects the losing write of a conflict in place of the stored one with the same version', async () => {
  const device = await createTestDevice();
  const baseRow = await storeFileVersion(device, 'base.txt');
  const snapshot = device.server.createSnapshot();
  const losingRow = await storeFileVersion(device, 'loser.txt', baseRow);
  device.server.restoreSnapshot(snapshot);
  await storeFileVersion(device, 'winner.txt', baseRow);

  await serveRows(device, { items: [losingRow] });

  expect(await listNames(device)).toEqual(['winner.txt']);
});

test('stores nothing of a truncated page, and reads it again', async () => {
  const first = await createTestDevice();
  await storeItem(first, randomBytes(16), { name: 'a.jpg' });
  const second = await first.linkDevice();
  const unsubscribe = alterBytes(first, 'getFeed', (body) => body.subarray(0, -1));

  await expect(second.services.feed.pull()).rejects.toThrow();
  expect(await listNames(second)).toEqual([]);
  unsubscribe();
  await second.services.feed.pull();
  expect(await listNames(second)).toEqual(['a.jpg']);
});

test('stops reading a feed that repeats one page', async () => {
  const device = await createTestDevice();
  alterJson<FeedPage>(device, 'getFeed', (page) => ({ ...page, hasMore: true }));

  await expect(device.services.feed.pull()).rejects.toMatchObject({ code: 'unexpected_response' });
});

describe('face clusters', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createTestDevice();
    await backUpPortraits(device, ['a0', 'a1']);
    await syncFaces(device);
    await renamePerson(device.context, (await getPerson(device, 'a0')).id, 'Mira');
    await syncFaces(device);
  });

  test('rejects rows whose ciphertext was swapped', async () => {
    const [first, second] = (await readFeed(device)).faceClusters;
    const newDevice = await device.linkDevice();

    await serveRows(newDevice, {
      faceClusters: [
        { ...first!, encClusterCipher: second!.encClusterCipher },
        { ...second!, encClusterCipher: first!.encClusterCipher },
      ],
    });

    expect(await newDevice.context.database.select().from(faceClusters)).toEqual([]);
  });

  test('keeps a new name when the old one is replayed', async () => {
    const oldRows = (await readFeed(device)).faceClusters;
    await renamePerson(device.context, (await getPerson(device, 'a0')).id, 'Mina');
    await syncFaces(device);

    await serveRows(device, { faceClusters: oldRows });
    await syncFaces(device);

    expect(await describePeople(device)).toEqual(['a0 a1 (Mina)']);
  });
});

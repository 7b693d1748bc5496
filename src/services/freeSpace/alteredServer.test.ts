import { alterJson } from '@dev/testing/alteredResponses';
import { listStoredItems } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';
import { pick } from 'es-toolkit';

import { type BlobConfirmation, type FeedPage, getFeed, type Item } from '@/lib/api/generated';

import { freeUpSpace } from './freeUpSpace';

const OLD_DATE_MS = Date.UTC(2020, 0, 1);
const SWAPS: [(keyof Item)[]][] = [[['blobId']], [['wrappedKey']], [['blobId', 'wrappedKey']]];

async function backUpTwoPhotos() {
  const device = await createTestDevice();
  device.phone.mediaLibrary.addAssets(2, { createdAtMs: OLD_DATE_MS });
  await device.runBackup();
  const [first, second] = (await getFeed({ client: device.context.api })).items as [Item, Item];
  return { device, first, second };
}

function serveRow(device: TestDevice, row: Item): void {
  alterJson<FeedPage>(device, 'getFeed', (page) => ({ ...page, items: [row] }));
}

/** Asks to delete every photo, and returns the ids of the items whose photo stayed on the phone. */
async function listKeptItemIds(device: TestDevice): Promise<string[]> {
  const request = { minAgeDays: 30, localIds: [...device.phone.mediaLibrary.assets.keys()] };
  const options = { signal: device.context.signal };
  await device.waitFor(freeUpSpace(device.services, request, options));
  const items = await listStoredItems(device);
  return items
    .filter((item) => device.phone.mediaLibrary.assets.has(item.sourceLocalId!))
    .map(({ id }) => id);
}

test.each(SWAPS)('keeps a verified photo whose item then gets the %j of another', async (fields) => {
  const { device, first, second } = await backUpTwoPhotos();
  await device.runJob({ type: 'verify', depth: 'full' });
  serveRow(device, { ...first, ...pick(second, fields) });

  expect(await listKeptItemIds(device)).toEqual([first.id]);
});

test('keeps a verified photo whose item no longer authenticates', async () => {
  const { device, first, second } = await backUpTwoPhotos();
  await device.runJob({ type: 'verify', depth: 'full' });
  serveRow(device, { ...first, encMetadataCipher: second.encMetadataCipher });

  expect(await listKeptItemIds(device)).toEqual([first.id]);
});

test.each(SWAPS)('the full check fails an item that has the %j of another', async (fields) => {
  const { device, first, second } = await backUpTwoPhotos();
  serveRow(device, { ...first, ...pick(second, fields) });

  expect(await device.runJob({ type: 'verify', depth: 'full' })).toMatchObject({ total: 2, failedCount: 1 });
});

test('keeps a corrupt photo that the server confirms and never marks as damaged', async () => {
  const { device, first } = await backUpTwoPhotos();
  device.server.corruptObject(first.blobId);
  serveRow(device, first);
  alterJson<BlobConfirmation>(device, 'confirmBlobs', () => ({ damagedBlobIds: [], unknownBlobIds: [] }));
  await device.runJob({ type: 'verify', depth: 'full' });

  expect(await listKeptItemIds(device)).toEqual([first.id]);
});

import { randomBytes } from 'node:crypto';

import { createTestDevice } from '@dev/testing/createTestDevice';
import { countRequests, storeItem } from '@dev/testing/itemUploads';

import { cachedRenditions } from '@/database/schema/transfers';

import { MAX_CACHE_BYTES } from './renditionCache';

const THUMBNAIL = new Uint8Array(Buffer.from('thumbnail pixels'));

/** Returns the photos of one device, and a second device with an empty cache. */
async function createLibrary(photoCount) {
  const uploader = await createTestDevice();
  const getRenditions = async () => ({ thumbnail: THUMBNAIL, preview: randomBytes(20) });
  const items = [];
  while (items.length < photoCount) items.push(await storeItem(uploader, randomBytes(16), { getRenditions }));
  return { items, device: await uploader.linkDevice() };
}

async function loadThumbnail(device, item) {
  const jpeg = await device.services.renditions.load(item, 'thumbnail');
  await device.services.renditions.stop();
  return jpeg;
}

test('fetches the thumbnails of one screen in one request', async () => {
  const { device, items } = await createLibrary(20);

  await Promise.all(items.map((item) => device.services.renditions.load(item, 'thumbnail')));

  expect(countRequests(device, 'downloadBlobs')).toBe(1);
});

test('does not fetch a thumbnail that left the screen', async () => {
  const { device, items } = await createLibrary(1);

  await expect(
    device.services.renditions.load(items[0], 'thumbnail', AbortSignal.abort()),
  ).rejects.toMatchObject({ code: 'aborted' });
  expect(countRequests(device, 'downloadBlobs')).toBe(0);
});

test('serves a cached thumbnail offline', async () => {
  const { device, items } = await createLibrary(1);
  await loadThumbnail(device, items[0]);
  device.phone.network.setConnectionType('none');

  expect(await loadThumbnail(device, items[0])).toEqual(THUMBNAIL);
});

test('caches only ciphertext', async () => {
  const { device, items } = await createLibrary(1);

  await loadThumbnail(device, items[0]);

  const [uri] = device.phone.fileSystem
    .listFileUris()
    .filter((candidate) => candidate.includes(items[0].blobId));
  expect(
    Buffer.from(await device.platform.fileSystem.readRange(uri, 0, 1_000)).includes(Buffer.from(THUMBNAIL)),
  ).toBe(false);
});

test('evicts the least recently used thumbnail past the size limit', async () => {
  const { device, items } = await createLibrary(2);
  await loadThumbnail(device, items[0]);
  await device.context.database.update(cachedRenditions).set({ sizeBytes: MAX_CACHE_BYTES, usedAtMs: 0 });

  await loadThumbnail(device, items[1]);

  expect(device.phone.fileSystem.listFileUris().filter((uri) => uri.endsWith('.thumbnail'))).toEqual([
    expect.stringContaining(items[1].blobId),
  ]);
});

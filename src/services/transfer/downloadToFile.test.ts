import { randomBytes } from 'node:crypto';

import { createTestDevice } from '@dev/testing/createTestDevice';
import { countRequests, storeItem } from '@dev/testing/itemUploads';

import { ENCRYPTED_PART_BYTES, PART_BYTES, SEGMENT_BYTES } from '@/lib/crypto/contentLayout';

import { downloadSmallContents } from './downloadSmallContents';
import { downloadToFile } from './downloadToFile';

async function download(device, item) {
  const { fileSystem } = device.platform;
  const uri = `${fileSystem.cacheDirectoryUri}download/target`;
  await device.waitFor(downloadToFile(device.context, item, uri, { signal: device.context.signal }));
  return Buffer.from(await fileSystem.readRange(uri, 0, item.sizeBytes + 1));
}

test.each([0, 1, PART_BYTES, PART_BYTES + 1, 5 * PART_BYTES + 1])(
  'returns the %i bytes that were uploaded',
  async (sizeBytes) => {
    const device = await createTestDevice();
    const bytes = randomBytes(sizeBytes);

    const downloaded = await download(device, await storeItem(device, bytes));

    expect(downloaded.equals(bytes)).toBe(true);
  },
);

test('leaves no plaintext of content whose last part is corrupt', async () => {
  const device = await createTestDevice();
  const item = await storeItem(device, randomBytes(PART_BYTES + 1));
  device.server.corruptObject(item.blobId);

  await expect(download(device, item)).rejects.toMatchObject({ code: 'integrity_failure' });
  expect(
    await device.platform.fileSystem.listDirectory(
      `${device.platform.fileSystem.cacheDirectoryUri}download/`,
    ),
  ).toEqual([]);
});

test('refuses the blob and key of another item', async () => {
  const device = await createTestDevice();
  const item = await storeItem(device, randomBytes(100));
  const { blobId, wrappedKey } = await storeItem(device, randomBytes(100));

  await expect(download(device, { ...item, blobId, wrappedKey })).rejects.toMatchObject({
    code: 'integrity_failure',
  });
});

test('resumes an interrupted download at the next part', async () => {
  const device = await createTestDevice();
  const item = await storeItem(device, randomBytes(PART_BYTES + 1));
  const endFailures = device.server.intercept((request, proceed) => {
    if (request.headers.get('Range')?.startsWith(`bytes=${ENCRYPTED_PART_BYTES}-`))
      throw new TypeError('Network request failed');
    return proceed();
  });
  await expect(download(device, item)).rejects.toMatchObject({ code: 'network_unavailable' });
  endFailures();
  const earlierRequestCount = countRequests(device, 'downloadBlob');

  await download(device, item);

  expect(countRequests(device, 'downloadBlob') - earlierRequestCount).toBe(1);
});

test('resumes a partial file that ends inside a part', async () => {
  const device = await createTestDevice();
  const bytes = randomBytes(PART_BYTES + SEGMENT_BYTES);
  const item = await storeItem(device, bytes);
  const { fileSystem } = device.platform;
  const partialUri = `${fileSystem.cacheDirectoryUri}download/${item.contentHash}.partial`;
  await fileSystem.append(partialUri, bytes.subarray(0, SEGMENT_BYTES));

  const downloaded = await download(device, item);

  expect(downloaded.equals(bytes)).toBe(true);
  expect(countRequests(device, 'downloadBlob')).toBe(1);
});

test('a corrupt content in a batch fails alone', async () => {
  const device = await createTestDevice();
  const items = [await storeItem(device, randomBytes(10)), await storeItem(device, Uint8Array.of(7))];
  device.server.corruptObject(items[0].blobId);

  const results = await downloadSmallContents(device.context, items, { signal: device.context.signal });

  expect(results).toEqual([expect.objectContaining({ code: 'integrity_failure' }), [Uint8Array.of(7)]]);
});

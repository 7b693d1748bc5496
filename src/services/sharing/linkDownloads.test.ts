import { randomBytes } from 'node:crypto';

import { computeSha256 } from '@dev/node/sha256';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { countRequests } from '@dev/testing/itemUploads';
import { requireOpenedLink, shareFiles, visitLink } from '@dev/testing/linkVisits';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { concatBytes } from '@/lib/bytes/concatBytes';
import { PART_BYTES, SEGMENT_BYTES } from '@/lib/crypto/contentLayout';

import { readSharedFile, readSharedRange } from './linkDownloads';
import { exportSharedFile, saveSharedMedia } from './saveSharedFiles';

async function openSharedFiles(entries: Parameters<typeof shareFiles>[1]) {
  const device = await createTestDevice();
  const { url } = await shareFiles(device.services, entries);
  const { access, files } = requireOpenedLink(await visitLink(device.platform, url));
  const { signal } = device.context;
  const transfer = { platform: device.platform, access, signal, onProgress: () => {} };
  return { device, access, files, file: files[0]!, signal, transfer };
}

test('reads any range', async () => {
  const content = randomBytes(2 * SEGMENT_BYTES + 10);
  const { access, file, signal } = await openSharedFiles({ 'a.bin': content });
  const offsets = fc.nat(content.length - 1);

  await fc.assert(
    fc.asyncProperty(offsets, offsets, async (first, second) => {
      const [offset, end] = [Math.min(first, second), Math.max(first, second) + 1];

      const bytes = concatBytes(await readSharedRange(access, file, offset, end - offset, signal));

      expect(content.subarray(offset, end).equals(bytes)).toBe(true);
    }),
    {
      seed: 1,
      numRuns: 20,
      examples: [
        [SEGMENT_BYTES - 1, SEGMENT_BYTES],
        [0, content.length - 1],
      ],
    },
  );
});

test.each(['', 'content'])('detects a flipped bit in the file %j', async (content) => {
  const { device, access, file, signal } = await openSharedFiles({ 'a.txt': content });

  device.server.corruptObject(file.blobId);

  await expect(readSharedFile(access, file, signal)).rejects.toMatchObject({ code: 'integrity_failure' });
});

test('retries a response that ends early', async () => {
  const { device, access, file, signal } = await openSharedFiles({ 'a.txt': 'content' });
  device.phone.network.injectFault('truncatedBody', { count: 1 });

  expect(await device.waitFor(readSharedFile(access, file, signal))).toHaveLength('content'.length);
});

test('exports a file whose name points at a parent directory inside the cache', async () => {
  const { device, file, transfer } = await openSharedFiles({ '../x': 'content' });

  await exportSharedFile(transfer, file);

  expect(device.phone.systemUi.sharedFiles).toMatchObject([{ name: '.._x' }]);
});

test('saves small photos from one request and a video from one request per part', async () => {
  const contents = {
    'a.jpg': Buffer.from('first'),
    'b.jpg': Buffer.from('second'),
    'c.mp4': randomBytes(PART_BYTES + SEGMENT_BYTES + 1),
  };
  const { device, files, transfer } = await openSharedFiles(contents);

  await saveSharedMedia(transfer, sortBy(files, ['name']), new Set());

  const assets = await device.phone.mediaLibrary.readAllAssets();
  expect(assets.map(({ bytes }) => computeSha256(bytes))).toEqual(Object.values(contents).map(computeSha256));
  expect([countRequests(device, 'downloadLinkBlobs'), countRequests(device, 'downloadLinkBlob')]).toEqual([
    1, 2,
  ]);
});

test('saves each photo once across a failure and a retry, and leaves no plaintext', async () => {
  const { device, files, transfer } = await openSharedFiles({ 'a.jpg': 'first', 'b.jpg': 'second' });
  const savedIds = new Set<string>();
  device.server.corruptObject(files[1]!.blobId);
  await expect(saveSharedMedia(transfer, files, savedIds)).rejects.toMatchObject({
    code: 'integrity_failure',
  });
  // Flipping the bit again repairs the object.
  device.server.corruptObject(files[1]!.blobId);

  await saveSharedMedia(transfer, files, savedIds);

  expect(await device.phone.mediaLibrary.listAssets({ offset: 0, limit: 10 })).toHaveLength(2);
  expect(
    device.phone.fileSystem
      .listFileUris()
      .filter((uri) => uri.startsWith(device.platform.fileSystem.cacheDirectoryUri)),
  ).toEqual([]);
});

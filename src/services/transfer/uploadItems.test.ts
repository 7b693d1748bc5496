import { randomBytes } from 'node:crypto';

import { createTestDevice } from '@dev/testing/createTestDevice';
import { countRequests, createItemUpload, runUploads, storeItem } from '@dev/testing/itemUploads';

import { PART_BYTES } from '@/lib/crypto/contentLayout';

import { cancelPendingUploads } from './uploadInParts';

const RENDITIONS = { thumbnail: randomBytes(10), preview: randomBytes(20) };

function failLastPart(device) {
  return device.server.intercept((request, proceed) => {
    if (request.url.pathname.endsWith('/parts/2')) throw new TypeError('Network request failed');
    return proceed();
  });
}

test('writes many small items in one request', async () => {
  const device = await createTestDevice();
  const uploads = await Promise.all([1, 2, 3].map(() => createItemUpload(device, randomBytes(100))));

  await runUploads(device, uploads);

  expect(countRequests(device, 'writeItems')).toBe(1);
});

test('sends content that occurs twice in one call only once', async () => {
  const device = await createTestDevice();
  const bytes = randomBytes(100);
  const uploads = [
    await createItemUpload(device, bytes, { kind: 'file' }),
    await createItemUpload(device, bytes, { kind: 'file' }),
  ];

  const results = await runUploads(device, uploads);

  expect(results).toMatchObject([{ bytesUploaded: 129 }, { status: 'stored', bytesUploaded: 0 }]);
});

test('fails only the item whose bytes changed after they were hashed', async () => {
  const device = await createTestDevice();
  const bytes = randomBytes(100);
  const uploads = [await createItemUpload(device, bytes), await createItemUpload(device, randomBytes(100))];
  bytes[0] ^= 1;

  const results = await runUploads(device, uploads);

  expect(results).toMatchObject([{ error: { code: 'source_changed' } }, { status: 'stored' }]);
});

test('never sends a part that changed after it was hashed', async () => {
  const device = await createTestDevice();
  const bytes = randomBytes(PART_BYTES + 1);
  const upload = await createItemUpload(device, bytes);
  bytes[0] ^= 1;

  await runUploads(device, [upload]);

  expect(device.server.requests.filter(({ url }) => url.pathname.endsWith('/parts/0'))).toEqual([]);
});

test('resumes an interrupted upload with the parts that the server lacks', async () => {
  const device = await createTestDevice();
  const upload = await createItemUpload(device, randomBytes(2 * PART_BYTES + 1));
  const endFailures = failLastPart(device);
  await runUploads(device, [upload]);
  endFailures();

  const results = await runUploads(device, [upload]);

  expect(results).toMatchObject([{ status: 'stored', bytesUploaded: 30 }]);
});

test('retries a failed part after 2, 4 and 8 seconds', async () => {
  const device = await createTestDevice();
  const upload = await createItemUpload(device, randomBytes(PART_BYTES + 1));
  const attemptTimesMs: number[] = [];
  device.server.intercept((request, proceed) => {
    if (!request.url.pathname.endsWith('/parts/1')) return proceed();
    attemptTimesMs.push(device.clock.getTimeMs());
    throw new TypeError('Network request failed');
  });

  await runUploads(device, [upload]);

  expect(attemptTimesMs.map((timeMs) => timeMs - attemptTimesMs[0])).toEqual([0, 2_000, 6_000, 14_000]);
});

test('cancelling an unfinished upload frees its quota', async () => {
  const device = await createTestDevice({ quotaBytes: 3 * PART_BYTES });
  const endFailures = failLastPart(device);
  await runUploads(device, [await createItemUpload(device, randomBytes(2 * PART_BYTES + 1))]);
  endFailures();

  await cancelPendingUploads(device.context, ['photo']);

  expect(await runUploads(device, [await createItemUpload(device, randomBytes(PART_BYTES))])).toMatchObject([
    { status: 'stored' },
  ]);
});

test('uploads content that the server removed after the dedup check', async () => {
  const device = await createTestDevice();
  const upload = await createItemUpload(device, randomBytes(100));
  device.server.intercept((request, proceed) =>
    request.operation === 'checkItems' && countRequests(device, 'checkItems') === 1
      ? Response.json({ known: [upload.content.contentHash], deleted: [] })
      : proceed(),
  );

  expect(await runUploads(device, [upload])).toMatchObject([{ status: 'stored', bytesUploaded: 129 }]);
});

test('stores a photo whose renditions cannot be made', async () => {
  const device = await createTestDevice();

  const item = await storeItem(device, randomBytes(100), {
    getRenditions: () => Promise.reject(new Error('Undecodable')),
  });

  expect(item.hasThumbnail).toBe(false);
});

test('adds the renditions that another device could not make', async () => {
  const first = await createTestDevice();
  const bytes = randomBytes(100);
  await storeItem(first, bytes);

  const item = await storeItem(await first.linkDevice(), bytes, { getRenditions: async () => RENDITIONS });

  expect(item).toMatchObject({ hasThumbnail: true, hasPreview: true });
});

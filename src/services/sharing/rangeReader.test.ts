import { randomBytes } from 'node:crypto';

import { alterBytes } from '@dev/testing/alteredResponses';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { countRequests } from '@dev/testing/itemUploads';
import { requireOpenedLink, shareFiles, visitLink } from '@dev/testing/linkVisits';
import { range, sortBy } from 'es-toolkit';

import { encodeBatchFrame } from '@/lib/api/batchFraming';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { PART_BYTES } from '@/lib/crypto/contentLayout';

import { createRangeReader, splitIntoParts } from './rangeReader';

/** Returns a reader for files with `contents`, in their order. */
async function openReader(contents) {
  const device = await createTestDevice();
  const { url } = await shareFiles(device.services, Object.fromEntries(contents.entries()));
  const { access, files } = requireOpenedLink(await visitLink(device.platform, url));
  const sortedFiles = sortBy(files, [({ name }) => Number(name)]);
  const readNextRange = createRangeReader(access, sortedFiles.flatMap(splitIntoParts), device.context.signal);
  const readBuffer = async () => Buffer.from(concatBytes(await device.waitFor(readNextRange())));
  return { device, files: sortedFiles, readBuffer };
}

test('reads 501 small files in two requests', async () => {
  const contents = range(501).map((index) => `File ${index}`);
  const { device, readBuffer } = await openReader(contents);

  for (const content of contents) expect(String(await readBuffer())).toBe(content);

  expect(countRequests(device, 'downloadLinkBlobs') + countRequests(device, 'downloadLinkBlob')).toBe(2);
});

test('keeps the order of empty, equal and large files', async () => {
  const largeContent = randomBytes(PART_BYTES + 1);
  const { readBuffer } = await openReader(['', 'equal', 'equal', largeContent, 'last', '']);

  const buffers = [];
  while (buffers.length < 7) buffers.push(await readBuffer());

  expect(buffers.toSpliced(3, 2).map(String)).toEqual(['', 'equal', 'equal', 'last', '']);
  expect(Buffer.concat(buffers.slice(3, 5)).equals(largeContent)).toBe(true);
});

test('runs four requests ahead, and no more', async () => {
  const { device, readBuffer } = await openReader(range(6).map(() => randomBytes(600_000)));

  await readBuffer();

  expect(countRequests(device, 'downloadLinkBlob')).toBe(4);
});

test('a damaged file does not fail the earlier files of its batch', async () => {
  const { device, files, readBuffer } = await openReader(['first', 'second']);
  device.server.corruptObject(files[1].blobId);

  expect(String(await readBuffer())).toBe('first');
  await expect(readBuffer()).rejects.toMatchObject({ code: 'integrity_failure' });
});

test('does not take an empty payload for an empty file', async () => {
  const { device, readBuffer } = await openReader(['first', 'second']);
  const entries = range(2).map(() => ({ size: 0, error: null }));
  alterBytes(device, 'downloadLinkBlobs', () => encodeBatchFrame({ entries }, []));

  await expect(readBuffer()).rejects.toMatchObject({ code: 'integrity_failure' });
});

test('retries a batch that ends early', async () => {
  const { device, readBuffer } = await openReader(['first', 'second']);
  device.phone.network.injectFault('truncatedBody', { count: 1 });

  expect(String(await readBuffer())).toBe('first');
});

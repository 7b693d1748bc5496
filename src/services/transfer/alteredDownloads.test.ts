import { randomBytes } from 'node:crypto';

import { alterBytes } from '@dev/testing/alteredResponses';
import { listTemporaryFiles } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { storeItem } from '@dev/testing/itemUploads';
import { requireOpenedLink, shareFiles, visitLink } from '@dev/testing/linkVisits';
import type { TestDevice } from '@dev/testing/testDevice';

import { cachedRenditions } from '@/database/schema/transfers';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { getCiphertextSize, PART_BYTES, SEGMENT_BYTES } from '@/lib/crypto/contentLayout';
import { readSharedFile } from '@/services/sharing/linkDownloads';

import { downloadSmallContents } from './downloadSmallContents';

const SEGMENT_LENGTH = getCiphertextSize(SEGMENT_BYTES);

function getObjects({ server }: TestDevice, blobId: string) {
  return [...server.getState().accounts.values()][0]!.blobs.get(blobId)!.objects;
}

function reorderSegments(ciphertext: Uint8Array, indexes: number[]): Uint8Array {
  return concatBytes(
    indexes.map((index) => ciphertext.subarray(index * SEGMENT_LENGTH).subarray(0, SEGMENT_LENGTH)),
  );
}

describe('a restore', () => {
  async function expectNothingRestored(device: TestDevice): Promise<void> {
    expect(await device.runRestore()).toMatchObject({ done: 0 });
    expect(device.phone.mediaLibrary.assets.size).toBe(0);
    expect(listTemporaryFiles(device)).toEqual([]);
  }

  test.each([
    ['swapped segments', [1, 0, 2]],
    ['a repeated segment', [0, 0, 2]],
    ['a missing last segment', [0, 1]],
  ])('saves nothing of content with %s', async (_, indexes) => {
    const device = await createTestDevice();
    await storeItem(device, randomBytes(3 * SEGMENT_BYTES));
    alterBytes(device, 'downloadBlob', (body) => reorderSegments(body, indexes));

    await expectNothingRestored(device);
  });

  test('saves nothing when every part is answered with the first', async () => {
    const device = await createTestDevice();
    await storeItem(device, randomBytes(2 * PART_BYTES), { kind: 'video' });
    let firstPart: Uint8Array | undefined;
    alterBytes(device, 'downloadBlob', (body) => (firstPart ??= body));

    await expectNothingRestored(device);
  });

  test("saves nothing when a photo's preview is served as its content", async () => {
    const device = await createTestDevice();
    const getRenditions = async () => ({ thumbnail: randomBytes(10), preview: randomBytes(100) });
    const { blobId } = await storeItem(device, randomBytes(100), { getRenditions });
    alterBytes(device, 'downloadBlob', () => getObjects(device, blobId).preview!);

    await expectNothingRestored(device);
  });
});

describe('a batch', () => {
  async function storePhotoPair() {
    const uploader = await createTestDevice();
    const getRenditions = async () => ({ thumbnail: randomBytes(20), preview: randomBytes(20) });
    const first = await storeItem(uploader, randomBytes(100), { getRenditions });
    const second = await storeItem(uploader, randomBytes(100), { getRenditions });
    const device = await uploader.linkDevice();
    const download = () =>
      device.waitFor(
        downloadSmallContents(device.context, [first, second], { signal: device.context.signal }),
      );
    return { device, first, second, download };
  }

  test('yields no content from swapped payloads', async () => {
    const { device, first, second, download } = await storePhotoPair();
    const [left, right] = [getObjects(device, first.blobId), getObjects(device, second.blobId)];
    [left.content, right.content] = [right.content, left.content];

    expect(await download()).toMatchObject([{ code: 'integrity_failure' }, { code: 'integrity_failure' }]);
  });

  test('is requested again after a truncated frame', async () => {
    const { device, download } = await storePhotoPair();
    const unsubscribe = alterBytes(device, 'downloadBlobs', (body) => {
      unsubscribe();
      return body.subarray(0, -1);
    });

    expect(await download()).toEqual([[expect.any(Uint8Array)], [expect.any(Uint8Array)]]);
  });

  test('is refused when it replays the frame of another request', async () => {
    const { device, first, download } = await storePhotoPair();
    let firstFrame: Uint8Array | undefined;
    alterBytes(device, 'downloadBlobs', (body) => (firstFrame ??= body));
    await downloadSmallContents(device.context, [first], { signal: device.context.signal });

    await expect(download()).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  test.each([
    ["another photo's thumbnail", 'second', 'thumbnail'],
    ["the photo's own preview", 'first', 'preview'],
  ] as const)('neither shows nor caches %s as a thumbnail', async (_, owner, variant) => {
    const { device, ...photos } = await storePhotoPair();
    const { renditions } = device.services;
    getObjects(device, photos.first.blobId).thumbnail = getObjects(device, photos[owner].blobId)[variant];

    await expect(renditions.load(photos.first, 'thumbnail')).rejects.toMatchObject({
      code: 'integrity_failure',
    });
    await renditions.stop();
    expect(await device.context.database.select().from(cachedRenditions)).toEqual([]);
  });
});

test("a link does not yield one file's content for another", async () => {
  const device = await createTestDevice();
  const { url } = await shareFiles(device.services, { 'a.txt': 'first', 'b.txt': 'other' });
  const { access, files } = requireOpenedLink(await visitLink(device.platform, url));
  alterBytes(device, 'downloadLinkBlob', () => getObjects(device, files[1]!.blobId).content!);

  await expect(readSharedFile(access, files[0]!, device.context.signal)).rejects.toMatchObject({
    code: 'integrity_failure',
  });
});

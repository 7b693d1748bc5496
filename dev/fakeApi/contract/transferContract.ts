import { randomBytes, randomUUID } from 'node:crypto';

import { decodeBatchFrame } from '@/lib/api/batchFraming';
import * as api from '@/lib/api/generated';
import { zDownloadManifest } from '@/lib/api/generated/zod.gen';
import { ENCRYPTED_PART_BYTES } from '@/lib/crypto/contentLayout';

import {
  type ContractDevice,
  type ContractServer,
  createAccountDevice,
  createBlobWrite,
  createItemWrite,
  createOpaqueValue,
  getChecksumHeader,
  storeItem,
} from './contractDevice';

export function defineTransferContract(getServer: () => ContractServer): void {
  let device: ContractDevice;

  beforeEach(async () => {
    device = await createAccountDevice(getServer());
  });

  async function startUpload(encSize: number) {
    const item = createItemWrite();
    const body = {
      blobId: randomUUID(),
      kind: item.kind,
      contentHash: item.contentHash,
      wrappedKey: createOpaqueValue(),
      encSize,
    };
    const { uploadId } = await api.createUpload({ client: device.client, body });
    return { item, id: uploadId };
  }

  function sendPart(id: string, index: number, body: Uint8Array, headers = getChecksumHeader(body)) {
    return api.uploadPart({ client: device.client, path: { id, index }, body, headers });
  }

  async function getUsedBytes(): Promise<number> {
    return (await api.getAccount({ client: device.client })).usedBytes;
  }

  test('serves a range across parts that arrived out of order', async () => {
    const { client } = device;
    const content = randomBytes(ENCRYPTED_PART_BYTES + 50);
    const { item, id } = await startUpload(content.length);
    await sendPart(id, 1, content.subarray(ENCRYPTED_PART_BYTES));
    await sendPart(id, 0, content.subarray(0, ENCRYPTED_PART_BYTES));
    await api.completeUpload({ client, path: { id }, body: { item } });

    const headers = { Range: `bytes=${content.length - 60}-${content.length - 1}` };
    const bytes = await api.downloadBlob({
      client,
      path: { id, variant: 'content' },
      headers,
      parseAs: 'arrayBuffer',
    });

    expect(content.subarray(-60).equals(new Uint8Array(bytes))).toBe(true);
  });

  test('lists the stored parts of an upload, and does not complete it early', async () => {
    const { client } = device;
    const { item, id } = await startUpload(ENCRYPTED_PART_BYTES + 50);
    await sendPart(id, 1, randomBytes(50));

    expect(await api.getUpload({ client, path: { id } })).toMatchObject({
      partCount: 2,
      storedPartIndexes: [1],
    });
    await expect(api.completeUpload({ client, path: { id }, body: { item } })).rejects.toMatchObject({
      code: 'upload_incomplete',
    });
  });

  test('rejects a part with a wrong checksum or size', async () => {
    const { id } = await startUpload(50);

    await expect(sendPart(id, 0, randomBytes(50), getChecksumHeader(randomBytes(50)))).rejects.toMatchObject({
      code: 'checksum_mismatch',
    });
    await expect(sendPart(id, 0, randomBytes(49))).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('names the bytes that an upload lacks', async () => {
    await getServer().setQuota(device.email, 60);

    await expect(startUpload(100)).rejects.toMatchObject({ code: 'quota_exceeded', missingBytes: 40 });
  });

  test('releases the quota of a cancelled upload', async () => {
    const { id } = await startUpload(100);
    expect(await getUsedBytes()).toBe(100);

    await api.cancelUpload({ client: device.client, path: { id } });

    expect(await getUsedBytes()).toBe(0);
  });

  test('releases the quota of an expired upload', async () => {
    await startUpload(100);

    await getServer().advanceClock(8);

    expect(await getUsedBytes()).toBe(0);
  });

  test('downloads renditions in a batch, with an error for a missing one', async () => {
    const thumbnail = new Uint8Array(randomBytes(40));
    const { entry, payloads } = createBlobWrite({ kind: 'photo' });
    const { blobId } = await storeItem(device, {
      entry: { ...entry, thumbnailSize: thumbnail.length },
      payloads: [...payloads, thumbnail],
    });
    const entries: api.DownloadEntry[] = [
      { blobId, variant: 'preview' },
      { blobId, variant: 'thumbnail' },
    ];

    const frame = await api.downloadBlobs({
      client: device.client,
      body: { entries },
      parseAs: 'arrayBuffer',
    });

    expect(
      decodeBatchFrame(new Uint8Array(frame), zDownloadManifest, (manifest) =>
        manifest.entries.map(({ size }) => size),
      ),
    ).toEqual({
      manifest: {
        entries: [
          { size: 0, error: 'not_found' },
          { size: 40, error: null },
        ],
      },
      payloads: [new Uint8Array(), thumbnail],
    });
  });

  test('announces a rendition that is added later, without a new version', async () => {
    const { client } = device;
    const { blobId } = await storeItem(device, createBlobWrite({ kind: 'photo' }));
    const { cursor } = await api.getFeed({ client });
    const body = randomBytes(40);

    await api.uploadRendition({
      client,
      path: { id: blobId, variant: 'preview' },
      body,
      headers: getChecksumHeader(body),
    });

    expect((await api.getFeed({ client, query: { since: cursor } })).items).toMatchObject([
      { hasPreview: true, hasThumbnail: false, version: 1 },
    ]);
  });

  test('confirms stored blobs, and names unknown ones', async () => {
    const { blobId } = await storeItem(device);
    const unknownId = randomUUID();

    const confirmation = await api.confirmBlobs({
      client: device.client,
      body: { blobIds: [blobId, unknownId] },
    });

    expect(confirmation).toEqual({ damagedBlobIds: [], unknownBlobIds: [unknownId] });
  });

  describe('a full account with a damaged blob', () => {
    let item: api.Item;

    beforeEach(async () => {
      item = await storeItem(device);
      await getServer().setQuota(device.email, item.encSize);
      await api.reportDamagedBlobs({ client: device.client, body: { blobIds: [item.blobId] } });
    });

    test('replaces it inline, and counts only the replacement', async () => {
      await storeItem(device, createBlobWrite({ contentHash: item.contentHash }));

      expect(await api.getAccount({ client: device.client })).toMatchObject({ usedBytes: item.encSize });
    });

    test('starts an upload in parts of that content, and of no other', async () => {
      const createUpload = (contentHash: string): Promise<api.Upload> => {
        const { kind, wrappedKey, encSize } = item;
        const body = { blobId: randomUUID(), kind, contentHash, wrappedKey, encSize };
        return api.createUpload({ client: device.client, body });
      };

      await expect(createUpload(createItemWrite().contentHash)).rejects.toMatchObject({
        code: 'quota_exceeded',
      });
      await expect(createUpload(item.contentHash)).resolves.toMatchObject({ storedPartIndexes: [] });
    });
  });
}

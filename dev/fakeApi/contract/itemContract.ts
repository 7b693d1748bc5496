import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';

import {
  type ContractDevice,
  type ContractServer,
  createAccountDevice,
  createBlobWrite,
  createOpaqueValue,
  createReferenceWrite,
  linkDevice,
  sendWrites,
  storeItem,
  writeFolder,
} from './contractDevice';

export function defineItemContract(getServer: () => ContractServer): void {
  let device: ContractDevice;

  beforeEach(async () => {
    device = await createAccountDevice(getServer());
  });

  test('accepts a replayed write without a change', async () => {
    const write = createBlobWrite();

    expect(await storeItem(device, write)).toEqual(await storeItem(device, write));
  });

  test('stores equal content once', async () => {
    const first = await storeItem(device);

    const second = await storeItem(device, createBlobWrite({ contentHash: first.contentHash }));

    expect(second.blobId).toBe(first.blobId);
    expect((await api.getAccount({ client: device.client })).usedBytes).toBe(first.encSize);
  });

  test('fails each entry of a batch alone', async () => {
    const { id, contentHash } = await storeItem(device);

    const results = await sendWrites(
      device,
      createReferenceWrite({}),
      createReferenceWrite({ id, contentHash, baseVersion: 2 }),
      createReferenceWrite({ contentHash, baseVersion: 1 }),
      createReferenceWrite({ contentHash, parentFolderId: randomUUID() }),
      createReferenceWrite({ id, contentHash, baseVersion: 1, kind: 'contact' }),
      createReferenceWrite({ id, contentHash, baseVersion: 1 }),
    );

    expect(results).toEqual([
      'blob_missing',
      'version_conflict',
      'not_found',
      'not_found',
      'invalid_request',
      expect.objectContaining({ id, version: 2 }),
    ]);
  });

  test('keeps one photo per device and content', async () => {
    const photo = await storeItem(device, createBlobWrite({ kind: 'photo' }));
    const reference = createReferenceWrite({ kind: 'photo', contentHash: photo.contentHash });

    expect((await storeItem(device, reference)).id).toBe(photo.id);
    expect((await storeItem(await linkDevice(getServer(), device), reference)).id).toBe(
      reference.entry.item.id,
    );
  });

  test('lets another device update a file, but not a contact', async () => {
    const items = [await storeItem(device), await storeItem(device, createBlobWrite({ kind: 'contact' }))];
    const otherDevice = await linkDevice(getServer(), device);

    const results = await sendWrites(
      otherDevice,
      ...items.map(({ id, kind }) => createBlobWrite({ id, kind, baseVersion: 1 })),
    );

    expect(results).toEqual([expect.objectContaining({ deviceId: otherDevice.id }), 'invalid_request']);
  });

  test('applies the quota to new content, and not to references', async () => {
    const { contentHash, encSize } = await storeItem(device);
    await getServer().setQuota(device.email, encSize);

    const results = await sendWrites(device, createBlobWrite(), createReferenceWrite({ contentHash }));

    expect(results).toEqual(['quota_exceeded', expect.objectContaining({ contentHash })]);
  });

  test('replaces a damaged blob in every item', async () => {
    const { client } = device;
    const { blobId, contentHash } = await storeItem(device);
    await api.reportDamagedBlobs({ client, body: { blobIds: [blobId] } });
    expect((await api.checkItems({ client, body: { contentHashes: [contentHash] } })).known).toEqual([]);

    const repaired = await storeItem(device, createBlobWrite({ contentHash }));

    const { items } = await api.getFeed({ client });
    expect(items.map((item) => [item.blobId, item.damaged])).toEqual([
      [repaired.blobId, false],
      [repaired.blobId, false],
    ]);
  });

  test('pages the feed in revision order', async () => {
    const { client } = device;
    const first = await storeItem(device);
    const folder = await writeFolder(device);
    const last = await storeItem(device);

    const firstPage = await api.getFeed({ client, query: { limit: 2 } });
    const lastPage = await api.getFeed({ client, query: { since: firstPage.cursor } });

    expect(firstPage).toMatchObject({
      items: [{ id: first.id }],
      folders: [{ id: folder.id }],
      hasMore: true,
    });
    expect(lastPage).toMatchObject({
      items: [{ id: last.id }],
      folders: [],
      hasMore: false,
      revision: last.revision,
    });
  });

  test('rejects a cursor from another history', async () => {
    const otherDevice = await createAccountDevice(getServer());
    await Promise.all([storeItem(device), storeItem(otherDevice)]);
    const { cursor } = await api.getFeed({ client: otherDevice.client });

    await expect(api.getFeed({ client: device.client, query: { since: cursor } })).rejects.toMatchObject({
      code: 'cursor_unknown',
    });
  });

  test('rejects a folder move that makes a cycle', async () => {
    const parent = await writeFolder(device);
    const child = await writeFolder(device, { parentId: parent.id });

    expect((await writeFolder(device, { id: parent.id, baseVersion: 1, parentId: child.id })).errorCode).toBe(
      'folder_cycle',
    );
  });

  test('detects a stale face cluster version', async () => {
    const id = randomUUID();
    const entries = [0, 1, 1].map((baseVersion) => ({
      id,
      baseVersion,
      encClusterCipher: createOpaqueValue(),
    }));

    const codes = [];
    for (const entry of entries) {
      const { results } = await api.writeFaceClusters({ client: device.client, body: { entries: [entry] } });
      codes.push(results[0]?.error?.code);
    }

    expect(codes).toEqual([undefined, undefined, 'version_conflict']);
  });
}

import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';
import { decodeBlobBatch } from '@/services/transfer/fetchBlobBatch';

import {
  type ContractDevice,
  type ContractServer,
  createAccountDevice,
  createBlobWrite,
  createOpaqueValue,
  createPublicClient,
  storeItem,
} from './contractDevice';

const LINK_UNAVAILABLE = { code: 'link_unavailable' };

export function defineShareContract(getServer: () => ContractServer): void {
  let device: ContractDevice;
  let item: api.Item;

  beforeEach(async () => {
    device = await createAccountDevice(getServer());
    item = await storeItem(device);
  });

  async function createLink(items: api.Item[], options: Partial<api.CreateShareRequest> = {}) {
    const accessKey = createOpaqueValue();
    const { id, token } = await api.createShare({
      client: device.client,
      body: {
        id: randomUUID(),
        expiresInDays: null,
        maxViews: null,
        hasPassword: false,
        accessKey,
        wrappedLinkKey: createOpaqueValue(),
        encMetadataCipher: createOpaqueValue(),
        entries: items.map(({ id: itemId, blobId }) => ({
          itemId,
          blobId,
          encEntryCipher: createOpaqueValue(),
        })),
        ...options,
      },
    });
    const client = createPublicClient(getServer());
    return {
      id,
      openView: (body: Partial<api.OpenLinkRequest> = {}) =>
        api.openLink({ client, path: { token }, body: { viewId: randomUUID(), accessKey, ...body } }),
      async downloadBatch(grant: string, blobIds: string[]) {
        const body = { entries: blobIds.map((blobId) => ({ blobId, variant: 'content' as const })) };
        const frame = await api.downloadLinkBlobs({
          client,
          auth: grant,
          path: { token },
          body,
          parseAs: 'arrayBuffer',
        });
        return decodeBlobBatch(frame as Uint8Array, blobIds.length);
      },
      downloadBlob: (grant: string, blobId: string) =>
        api.downloadLinkBlob({
          client,
          auth: grant,
          path: { token, id: blobId, variant: 'content' },
          parseAs: 'arrayBuffer',
        }),
    };
  }

  test('lets one of two simultaneous opens use the only view', async () => {
    const link = await createLink([item], { maxViews: 1 });

    const results = await Promise.allSettled([link.openView(), link.openView()]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('counts neither a replayed view nor a wrong key', async () => {
    const link = await createLink([item], { maxViews: 1 });
    const viewId = randomUUID();

    await expect(link.openView({ accessKey: createOpaqueValue() })).rejects.toMatchObject({
      code: 'invalid_access_key',
    });
    await link.openView({ viewId });
    await link.openView({ viewId });

    expect((await api.listShares({ client: device.client })).shares).toMatchObject([{ views: 1 }]);
  });

  test('lets a grant fetch nothing outside its link', async () => {
    const otherItem = await storeItem(device);
    const [link, otherLink] = [await createLink([item]), await createLink([otherItem])];

    const { grant } = await link.openView();

    await expect(link.downloadBlob(grant, otherItem.blobId)).rejects.toMatchObject({ code: 'not_found' });
    await expect(otherLink.downloadBlob(grant, otherItem.blobId)).rejects.toMatchObject({
      code: 'invalid_grant',
    });
    await expect(api.getFeed({ client: device.client, auth: grant })).rejects.toMatchObject({
      code: 'invalid_access_token',
    });
  });

  test('serves a batch only if the link holds all of its blobs', async () => {
    const otherItem = await storeItem(device);
    const link = await createLink([item]);
    const { grant } = await link.openView();

    expect(await link.downloadBatch(grant, [item.blobId])).toEqual([
      await link.downloadBlob(grant, item.blobId),
    ]);
    await expect(link.downloadBatch(grant, [item.blobId, otherItem.blobId])).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('ends a grant at revocation', async () => {
    const link = await createLink([item]);
    const { grant } = await link.openView();

    await api.revokeShare({ client: device.client, path: { id: link.id } });

    await expect(link.downloadBlob(grant, item.blobId)).rejects.toMatchObject(LINK_UNAVAILABLE);
  });

  test('ends a link at its expiry', async () => {
    const link = await createLink([item], { expiresInDays: 1 });

    await getServer().advanceClock(2);

    await expect(link.openView()).rejects.toMatchObject(LINK_UNAVAILABLE);
    expect((await api.listShares({ client: device.client })).shares).toEqual([]);
  });

  test('does not serve a deleted item', async () => {
    const deletedItem = await storeItem(device);
    const link = await createLink([item, deletedItem]);

    await api.deleteItem({ client: device.client, path: { id: deletedItem.id } });

    const { grant, entries } = await link.openView();
    expect(entries).toMatchObject([{ itemId: item.id }]);
    await expect(link.downloadBlob(grant, deletedItem.blobId)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('keeps serving the pinned blob after an edit', async () => {
    const link = await createLink([item]);
    await storeItem(device, createBlobWrite({ id: item.id, baseVersion: 1 }));
    await getServer().advanceClock(31);

    const { grant } = await link.openView();

    expect((await link.downloadBlob(grant, item.blobId)).byteLength).toBe(item.encSize);
  });
}

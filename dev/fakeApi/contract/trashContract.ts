import * as api from '@/lib/api/generated';

import {
  type ContractDevice,
  type ContractServer,
  createAccountDevice,
  createBlobWrite,
  createReferenceWrite,
  linkDevice,
  PASSWORD,
  sendWrites,
  storeItem,
  writeFolder,
} from './contractDevice';

export function defineTrashContract(getServer: () => ContractServer): void {
  let device: ContractDevice;

  beforeEach(async () => {
    device = await createAccountDevice(getServer());
  });

  async function getLiveIds(): Promise<string[]> {
    const { items, folders } = await api.getFeed({ client: device.client });
    return [...folders, ...items].filter((row) => !row.deleted).map((row) => row.id);
  }

  async function createFolderWithFile() {
    const folder = await writeFolder(device);
    return { folder, file: await storeItem(device, createBlobWrite({ parentFolderId: folder.id })) };
  }

  test('deletes every photo with the same content, and no file', async () => {
    const { client } = device;
    const { id, contentHash } = await storeItem(device, createBlobWrite({ kind: 'photo' }));
    await storeItem(
      await linkDevice(getServer(), device),
      createReferenceWrite({ kind: 'photo', contentHash }),
    );
    const file = await storeItem(device, createReferenceWrite({ contentHash }));

    await api.deleteItem({ client, path: { id } });

    expect(await getLiveIds()).toEqual([file.id]);
    expect(await api.checkItems({ client, body: { contentHashes: [contentHash] } })).toEqual({
      known: [contentHash],
      deleted: [contentHash],
    });
  });

  test('undeletes a folder with only what was deleted together with it', async () => {
    const { client } = device;
    const { folder, file } = await createFolderWithFile();
    const earlierFile = await storeItem(device, createBlobWrite({ parentFolderId: folder.id }));
    await api.deleteItem({ client, path: { id: earlierFile.id } });
    await api.deleteTargets({ client, body: { itemIds: [], folderIds: [folder.id] } });

    await api.undeleteTargets({ client, body: { itemIds: [], folderIds: [folder.id] } });

    expect(await getLiveIds()).toEqual([folder.id, file.id]);
  });

  test("undeletes a file's ancestors", async () => {
    const { client } = device;
    const { folder, file } = await createFolderWithFile();
    await api.deleteTargets({ client, body: { itemIds: [], folderIds: [folder.id] } });

    await api.undeleteTargets({ client, body: { itemIds: [file.id], folderIds: [] } });

    expect(await getLiveIds()).toEqual([folder.id, file.id]);
  });

  test('rejects writes to a deleted row or parent', async () => {
    const { folder, file } = await createFolderWithFile();
    await api.deleteTargets({ client: device.client, body: { itemIds: [], folderIds: [folder.id] } });

    const results = await sendWrites(
      device,
      createBlobWrite({ id: file.id, baseVersion: 1 }),
      createBlobWrite({ parentFolderId: folder.id }),
    );

    expect(results).toEqual(['target_deleted', 'target_deleted']);
  });

  test('keeps a folder whose contents changed after the known revision', async () => {
    const { folder, file } = await createFolderWithFile();
    const body = { itemIds: [], folderIds: [folder.id], knownRevision: file.revision - 1 };

    expect(await api.deleteTargets({ client: device.client, body })).toEqual({
      failures: [{ id: folder.id, code: 'version_conflict' }],
    });
  });

  test('purges only deleted targets, and frees their storage', async () => {
    const { client } = device;
    const [deleted, live] = [await storeItem(device), await storeItem(device)];
    await api.deleteItem({ client, path: { id: deleted.id } });

    const { failures } = await api.purgeTargets({
      client,
      body: { itemIds: [deleted.id, live.id], folderIds: [], password: PASSWORD },
    });

    expect(failures).toEqual([{ id: live.id, code: 'version_conflict' }]);
    expect((await api.getAccount({ client })).usedBytes).toBe(live.encSize);
  });

  test('shrinks a deleted photo to a tombstone after 30 days', async () => {
    const { client } = device;
    const { id, contentHash } = await storeItem(device, createBlobWrite({ kind: 'photo' }));
    await api.deleteItem({ client, path: { id } });

    await getServer().advanceClock(31);

    expect(await api.getFeed({ client })).toMatchObject({ items: [], purgedItems: [{ id, contentHash }] });
    expect(await api.checkItems({ client, body: { contentHashes: [contentHash] } })).toEqual({
      known: [],
      deleted: [contentHash],
    });
  });

  test('keeps a superseded blob for 30 days', async () => {
    const { client } = device;
    const previous = await storeItem(device);
    const current = await storeItem(device, createBlobWrite({ id: previous.id, baseVersion: 1 }));

    await getServer().advanceClock(29);
    expect((await api.getAccount({ client })).usedBytes).toBe(previous.encSize + current.encSize);
    await getServer().advanceClock(2);
    expect((await api.getAccount({ client })).usedBytes).toBe(current.encSize);
  });
}

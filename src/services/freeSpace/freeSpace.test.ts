import { createUniqueContent } from '@dev/fakes/fakeAsset';
import type { NewAsset } from '@dev/fakes/fakeMediaLibrary';
import { listStoredItems } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';

import { localItems } from '@/database/schema/jobs';
import { deleteTargets } from '@/lib/api/generated';

import { listFreeSpaceCandidates } from './freeSpaceCandidates';
import { freeUpSpace } from './freeUpSpace';

const MIN_AGE_DAYS = 30;
const OLD_DATE_MS = Date.UTC(2020, 0, 1);

async function backUpOldPhoto(fields: NewAsset = {}, depth: 'quick' | 'full' = 'full') {
  const device = await createTestDevice();
  const library = device.phone.mediaLibrary;
  const asset = library.addAsset({ createdAtMs: OLD_DATE_MS, sizeBytes: 1_000, ...fields });
  await device.runBackup();
  await device.runJob({ type: 'verify', depth });
  return { device, library, asset };
}

function listCandidates({ context }: TestDevice) {
  return listFreeSpaceCandidates(context, MIN_AGE_DAYS, context.signal);
}

function deleteAll(device: TestDevice) {
  const request = { minAgeDays: MIN_AGE_DAYS, localIds: [...device.phone.mediaLibrary.assets.keys()] };
  return device.waitFor(freeUpSpace(device.services, request, { signal: device.context.signal }));
}

describe('the offer', () => {
  test('holds an old photo that passed the full check, with its Live Photo video', async () => {
    const { device, asset } = await backUpOldPhoto({ livePhotoVideo: createUniqueContent(500) });

    expect(await listCandidates(device)).toMatchObject({
      assets: [{ localId: asset.localId }],
      totalBytes: 1_500,
    });
  });

  test('leaves out a recent photo', async () => {
    const { device } = await backUpOldPhoto({ createdAtMs: Date.UTC(2026, 5, 1) });

    expect((await listCandidates(device)).assets).toEqual([]);
  });

  test('leaves out a photo that passed only the quick check', async () => {
    const { device } = await backUpOldPhoto({}, 'quick');

    expect(await listCandidates(device)).toMatchObject({ assets: [], unverifiedCount: 1 });
  });

  test('leaves out an edited photo whose original the backup lacks', async () => {
    const { device } = await backUpOldPhoto({ hasUnreadableParts: true });

    expect(await listCandidates(device)).toMatchObject({ assets: [], partialCount: 1 });
  });
});

describe('deleting', () => {
  test('removes the photo from the phone, from which a restore brings it back', async () => {
    const { device, library } = await backUpOldPhoto();
    const originals = await library.readAllAssets();

    expect(await deleteAll(device)).toEqual({
      deletedCount: 1,
      freedBytes: 1_000,
      keptCount: 0,
      isDeclined: false,
    });
    expect(library.assets.size).toBe(0);
    await device.runRestore();
    expect(await library.readAllAssets()).toEqual(originals);
  });

  test('reports a declined prompt', async () => {
    const { device, library } = await backUpOldPhoto();
    library.isDeletionConfirmed = false;

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 0, isDeclined: true });
  });

  test('asks for at most 2,000 assets per prompt, and stops at a declined one', async () => {
    const content = createUniqueContent(10);
    const { device, library } = await backUpOldPhoto({ content });
    library.addAssets(2_001, { content, createdAtMs: OLD_DATE_MS });
    await device.services.jobs.scan(['photo']);
    // The copies have the verified content, so the index can be told their hash without a backup.
    const [item] = await listStoredItems(device);
    await device.context.database.update(localItems).set({ contentHash: item?.contentHash });
    jest.spyOn(library, 'deleteAssets').mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 2_000, keptCount: 0, isDeclined: true });
  });

  test('keeps a photo whose bytes changed without a new date, and the next backup stores it', async () => {
    const { device, library, asset } = await backUpOldPhoto();
    library.updateAsset(asset.localId, {
      content: createUniqueContent(1_000),
      modifiedAtMs: asset.modifiedAtMs,
    });

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 0, keptCount: 1 });
    expect(await device.runBackup()).toMatchObject({ done: 1 });
  });

  test('keeps a photo that another device deleted from the account during the comparison', async () => {
    const { device, library } = await backUpOldPhoto();
    const { api: client } = (await device.linkDevice()).context;
    const body = { itemIds: (await listStoredItems(device)).map((item) => item.id), folderIds: [] };
    library.onOpen = async () => void (await deleteTargets({ client, body }));

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 0, keptCount: 1 });
  });

  test('keeps a photo whose object the server lost after the full check', async () => {
    const { device } = await backUpOldPhoto();
    device.server.removeObject((await listStoredItems(device))[0]!.blobId);

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 0, keptCount: 1 });
  });

  test('keeps a photo that was never backed up, even when it is requested', async () => {
    const { device, library } = await backUpOldPhoto();
    library.addAsset({ createdAtMs: OLD_DATE_MS });

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 1, keptCount: 1 });
  });

  test('deletes nothing while the server is unreachable', async () => {
    const { device, library } = await backUpOldPhoto();
    device.phone.network.setConnectionType('none');

    await expect(deleteAll(device)).rejects.toMatchObject({ code: 'network_unavailable' });
    expect(library.assets.size).toBe(1);
  });
});

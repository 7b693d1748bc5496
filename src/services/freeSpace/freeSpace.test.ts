import { createUniqueContent } from '@dev/fakes/fakeAsset';
import type { NewAsset } from '@dev/fakes/fakeMediaLibrary';
import { CONTENT_DOWNLOAD, listStoredItems } from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';

import { localItems } from '@/database/schema/jobs';
import { deleteTargets } from '@/lib/api/generated';

import { listFreeSpaceCandidates } from './freeSpaceCandidates';
import { freeUpSpace, MAX_VERIFICATION_AGE_MS } from './freeUpSpace';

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

function deleteAll(device: TestDevice, options: Partial<Parameters<typeof freeUpSpace>[2]> = {}) {
  const request = { minAgeDays: MIN_AGE_DAYS, localIds: [...device.phone.mediaLibrary.assets.keys()] };
  return device.waitFor(freeUpSpace(device.services, request, { signal: device.context.signal, ...options }));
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

describe('a full check that is no longer recent', () => {
  /** Large enough to be downloaded outside a batch. */
  const SIZE_BYTES = 100_000;

  async function verifyAndWait(fields: NewAsset = {}) {
    const setup = await backUpOldPhoto({ sizeBytes: SIZE_BYTES, ...fields });
    await setup.device.clock.jump(MAX_VERIFICATION_AGE_MS + 1);
    return setup;
  }

  async function corruptStoredCopy(device: TestDevice, kind = 'photo') {
    const items = await listStoredItems(device);
    device.server.corruptObject(items.find((item) => item.kind === kind)!.blobId);
  }

  test('is repeated before the photo is deleted', async () => {
    const { device } = await verifyAndWait();
    const onProgress = jest.fn();

    expect(await deleteAll(device, { onProgress })).toMatchObject({ deletedCount: 1 });
    expect(onProgress).toHaveBeenLastCalledWith({ checkedCount: 1, downloadedBytes: SIZE_BYTES });
  });

  test.each([1_000, SIZE_BYTES])(
    'keeps a photo of %i bytes whose stored copy is now corrupt',
    async (sizeBytes) => {
      const { device, library } = await verifyAndWait({ sizeBytes });
      await corruptStoredCopy(device);

      expect(await deleteAll(device)).toMatchObject({ deletedCount: 0, keptCount: 1 });
      expect(library.assets.size).toBe(1);
    },
  );

  test('keeps a Live Photo whose stored video is now corrupt', async () => {
    const { device } = await verifyAndWait({ livePhotoVideo: createUniqueContent(500) });
    await corruptStoredCopy(device, 'video');

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 0, keptCount: 1 });
  });

  test('lets the next backup replace the corrupt copy', async () => {
    const { device } = await verifyAndWait();
    await corruptStoredCopy(device);
    await deleteAll(device);

    await device.runBackup();

    expect(await device.runJob({ type: 'verify', depth: 'full' })).toMatchObject({ done: 1, failedCount: 0 });
  });

  test('is not trusted after the clock was set back', async () => {
    const { device } = await backUpOldPhoto();
    await corruptStoredCopy(device);
    device.clock.setTimeMs(device.clock.getTimeMs() - 60_000);

    expect(await deleteAll(device)).toMatchObject({ deletedCount: 0, keptCount: 1 });
  });

  test('is repeated on cellular data only after a confirmation', async () => {
    const { device } = await verifyAndWait();
    device.phone.network.setConnectionType('cellular');

    await expect(deleteAll(device)).rejects.toMatchObject({ code: 'wifi_required' });
    await device.services.jobs.confirmCellular();
    expect(await deleteAll(device)).toMatchObject({ deletedCount: 1 });
  });

  test('can be canceled during a download, and nothing is deleted', async () => {
    const { device, library } = await verifyAndWait();
    const controller = new AbortController();
    device.phone.network.injectFault('hang', { match: CONTENT_DOWNLOAD });
    device.clock.startTimer(1_000, () => controller.abort());

    await expect(deleteAll(device, { signal: controller.signal })).rejects.toMatchObject({ code: 'aborted' });
    expect(library.assets.size).toBe(1);
  });

  test('keeps the screen on while it is repeated', async () => {
    const { device } = await verifyAndWait();
    const states = new Set<boolean>();

    await deleteAll(device, { onProgress: () => states.add(device.phone.power.isKeptAwake) });

    expect([...states, device.phone.power.isKeptAwake]).toEqual([true, false]);
  });
});

test('downloads nothing right after a full check', async () => {
  const { device } = await backUpOldPhoto();
  const onProgress = jest.fn();

  await deleteAll(device, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ checkedCount: 1, downloadedBytes: 0 });
});

import { createUniqueContent } from '@dev/fakes/fakeAsset';
import type { NewAsset } from '@dev/fakes/fakeMediaLibrary';
import {
  CONTENT_DOWNLOAD,
  getOverview,
  interruptRequest,
  listStoredItems,
  listTemporaryFiles,
  selectPhotos,
  waitForJobState,
} from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDeviceOptions } from '@dev/testing/testDevice';

import { createSelection } from '@/lib/jobs/selection';

import { checkRestoreSpace, getRestoreOffer } from './restoreSources';

const RESTORE_ALL = { type: 'restore', sourceDeviceId: null, selection: createSelection() } as const;
const FIVE_PHOTOS: NewAsset[] = [{}, {}, {}, {}, {}];

async function createPhones(assets: NewAsset[], options: TestDeviceOptions = {}) {
  const oldPhone = await createTestDevice();
  for (const asset of assets) oldPhone.phone.mediaLibrary.addAsset(asset);
  await oldPhone.runBackup();
  const newPhone = await oldPhone.linkDevice(options);
  await newPhone.services.feed.pull();
  return { oldPhone, newPhone, library: newPhone.phone.mediaLibrary };
}

test('restores the same bytes under the same names', async () => {
  const { oldPhone, newPhone, library } = await createPhones([
    { fileName: 'Café #1 (50%).jpg' },
    { content: new Uint8Array() },
    { kind: 'video' },
  ]);

  const job = await newPhone.runRestore();

  expect(job).toMatchObject({ state: 'done', total: 3, done: 3 });
  expect(await library.readAllAssets()).toEqual(await oldPhone.phone.mediaLibrary.readAllAssets());
  expect(listTemporaryFiles(newPhone)).toEqual([]);
});

test('a name with path separators stays inside the temporary directory', async () => {
  const { newPhone, library } = await createPhones([{ fileName: '../../documents/a.jpg' }]);

  await newPhone.runRestore();

  expect(await library.readAllAssets()).toMatchObject([{ fileName: '.._.._documents_a.jpg' }]);
});

test('downloads small photos with one request', async () => {
  const { newPhone } = await createPhones(FIVE_PHOTOS);

  await newPhone.runRestore();

  expect(newPhone.phone.network.countRequests(CONTENT_DOWNLOAD)).toBe(1);
});

test('restores only the selected items', async () => {
  const { newPhone, library } = await createPhones(FIVE_PHOTOS);
  const [item] = await listStoredItems(newPhone);

  await newPhone.runRestore(selectPhotos([item!.id]));

  expect(await library.readAllAssets()).toMatchObject([{ fileName: item?.name }]);
});

test('restores only from the chosen device', async () => {
  const { oldPhone, newPhone } = await createPhones(FIVE_PHOTOS);
  await (await oldPhone.linkDevice({ photoCount: 2 })).runBackup();

  expect(await newPhone.runRestore(createSelection(), oldPhone.context.deviceId)).toMatchObject({ done: 5 });
});

test('a second restore adds nothing, and a backup after it uploads nothing', async () => {
  const { newPhone, library } = await createPhones(FIVE_PHOTOS);
  await newPhone.runRestore();

  expect(await newPhone.runRestore()).toMatchObject({ done: 0, skippedCount: 5 });
  expect(await newPhone.runBackup()).toMatchObject({ bytesUploaded: 0 });
  expect([library.assets.size, library.openedLocalIds.length]).toEqual([5, 0]);
});

test('a phone that was restored and then backed up is a complete source for the next', async () => {
  const { newPhone } = await createPhones([{}, { livePhotoVideo: createUniqueContent(500) }]);
  await newPhone.runRestore();
  await newPhone.runBackup();
  const nextPhone = await newPhone.linkDevice();

  await nextPhone.runRestore(createSelection(), newPhone.context.deviceId);

  expect(nextPhone.phone.mediaLibrary.assets.size).toBe(3);
  expect((await getOverview(nextPhone)).itemCount).toBe(2);
});

describe.each(['ios', 'android'] as const)('on %s', (operatingSystem) => {
  test('a kill between saving a photo and recording it causes no duplicate', async () => {
    const { newPhone, library } = await createPhones(FIVE_PHOTOS, { operatingSystem, isStarted: true });
    const saveAsset = library.saveAsset.bind(library);
    jest.spyOn(library, 'saveAsset').mockImplementationOnce((fileUri, kind) => {
      newPhone.kill();
      return saveAsset(fileUri, kind);
    });
    await newPhone.services.jobs.enqueue(RESTORE_ALL);
    await newPhone.clock.waitUntilIdle();

    await newPhone.restart();

    expect(await waitForJobState(newPhone, 'done')).toMatchObject({ done: 4, skippedCount: 1 });
    expect(library.assets.size).toBe(5);
  });

  test('skips a photo that the phone has and never backed up, without reading unrelated ones', async () => {
    const sharedPhoto = { content: createUniqueContent(777), createdAtMs: Date.UTC(2020, 0, 1) };
    const { newPhone, library } = await createPhones([sharedPhoto], { operatingSystem });
    library.addAssets(5, { fileName: 'other.jpg' });
    const { localId } = library.addAsset({ ...sharedPhoto, fileName: 'renamed.jpg' });

    expect(await newPhone.runRestore()).toMatchObject({ done: 0, skippedCount: 1 });
    expect(library.openedLocalIds).toEqual([localId]);
  });

  test('restores a photo whose name and size another photo on the phone has', async () => {
    const { newPhone, library } = await createPhones([{}], { operatingSystem });
    library.addAsset();

    expect(await newPhone.runRestore()).toMatchObject({ done: 1 });
  });
});

test('restores a photo again that was removed from the phone', async () => {
  const { oldPhone } = await createPhones([{}]);
  const { mediaLibrary } = oldPhone.phone;
  mediaLibrary.removeAsset([...mediaLibrary.assets.keys()][0]!);

  expect(await oldPhone.runRestore()).toMatchObject({ done: 1 });
});

test('restores a Live Photo as two library items', async () => {
  const { newPhone, library } = await createPhones([{ livePhotoVideo: createUniqueContent(500) }]);

  expect(await newPhone.runRestore()).toMatchObject({ total: 1, done: 1 });
  expect([...library.assets.values()].map((asset) => asset.kind)).toEqual(['photo', 'video']);
});

test('restores the video of a Live Photo whose backup stopped between its two halves', async () => {
  const oldPhone = await createTestDevice({ quotaBytes: 10_000, isStarted: true });
  oldPhone.phone.mediaLibrary.addAsset({ livePhotoVideo: createUniqueContent(20_000) });
  await oldPhone.runBackup();
  oldPhone.server.setQuota(1_000_000);
  await waitForJobState(oldPhone, 'done');
  const newPhone = await oldPhone.linkDevice();

  await newPhone.runRestore();

  expect(newPhone.phone.mediaLibrary.assets.size).toBe(2);
});

test('restores a video once that two Live Photos share', async () => {
  const livePhotoVideo = createUniqueContent(500);
  const { newPhone, library } = await createPhones([{ livePhotoVideo }, { livePhotoVideo }]);

  await newPhone.runRestore();

  expect(library.assets.size).toBe(3);
});

test('adds no video beside a Live Photo that the phone has', async () => {
  const livePhoto = { content: createUniqueContent(100), livePhotoVideo: createUniqueContent(500) };
  const { newPhone, library } = await createPhones([livePhoto]);
  library.addAsset(livePhoto);

  await newPhone.runRestore();

  expect(library.assets.size).toBe(1);
});

test('saves nothing of a corrupt item, and restores the others', async () => {
  const { newPhone, library } = await createPhones(FIVE_PHOTOS);
  newPhone.server.corruptObject((await listStoredItems(newPhone))[0]!.blobId);

  expect(await newPhone.runRestore()).toMatchObject({ state: 'done', done: 4, failedCount: 1 });
  expect(library.assets.size).toBe(4);
});

test('retries a download that ends early with a success status', async () => {
  const { newPhone } = await createPhones([{}]);
  newPhone.phone.network.injectFault('truncatedBody', { match: CONTENT_DOWNLOAD });

  expect(await newPhone.runRestore()).toMatchObject({ state: 'done', done: 1 });
});

test('a cancelled restore leaves no partial download', async () => {
  const { newPhone } = await createPhones([{ kind: 'video', sizeBytes: 50_000_000 }]);
  const jobId = await newPhone.services.jobs.enqueue(RESTORE_ALL);
  const cancelJob = () => newPhone.services.jobs.control(jobId, 'cancel');

  await newPhone.waitFor(interruptRequest(newPhone, { match: CONTENT_DOWNLOAD, skipCount: 5 }, cancelJob));
  await newPhone.waitFor(newPhone.services.jobs.waitUntilIdle());

  expect(listTemporaryFiles(newPhone)).toEqual([]);
});

test('fails the items of a category whose permission is denied', async () => {
  const { newPhone } = await createPhones(FIVE_PHOTOS, { permission: 'denied' });

  expect(await newPhone.runRestore()).toMatchObject({ done: 0, failedCount: 5 });
});

describe('a restore larger than the free space', () => {
  test('is reported before it starts', async () => {
    const { newPhone } = await createPhones(FIVE_PHOTOS);
    newPhone.phone.fileSystem.capacityBytes = 5_000;

    expect(await checkRestoreSpace(newPhone.context, null, createSelection())).toEqual({
      requiredBytes: 12_000,
      freeBytes: 5_000,
      hasEnoughSpace: false,
    });
  });

  test('pauses before its first download', async () => {
    const { newPhone } = await createPhones(FIVE_PHOTOS);
    newPhone.phone.fileSystem.capacityBytes = 5_000;

    expect(await newPhone.runRestore()).toMatchObject({
      state: 'paused',
      errorCode: 'device_storage_full',
      missingBytes: 7_000,
    });
    expect(newPhone.phone.network.countRequests(CONTENT_DOWNLOAD)).toBe(0);
  });
});

describe('the restore offer', () => {
  test('names the old phone on a new device', async () => {
    const { oldPhone, newPhone } = await createPhones(FIVE_PHOTOS);

    expect(await getRestoreOffer(newPhone.context)).toMatchObject({
      deviceId: oldPhone.context.deviceId,
      itemCount: 5,
    });
  });

  test('ends after a restore', async () => {
    const { newPhone } = await createPhones(FIVE_PHOTOS);

    await newPhone.runRestore();

    expect(await getRestoreOffer(newPhone.context)).toBeNull();
  });

  test('is not made to a phone with a library of its own', async () => {
    const { newPhone } = await createPhones(FIVE_PHOTOS, { photoCount: 50, isStarted: true });

    expect(await getRestoreOffer(newPhone.context)).toBeNull();
  });
});

import { countUnreadablePhotos, getScanProgress } from '@/database/faces/pendingPhotoQueries';
import { createSelection } from '@/lib/jobs/selection';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { backUpPortraits, describePeople, getPhoto, indexFaces } from '@dev/testing/faceDriver';
import { listPortraitNames } from '@dev/testing/portraits';
import type { TestDevice } from '@dev/testing/testDevice';

async function createDevice(names: string[]): Promise<TestDevice> {
  const device = await createTestDevice();
  await backUpPortraits(device, names);
  return device;
}

async function getPendingCount({ context }: TestDevice): Promise<number> {
  return (await getScanProgress(context.database)).pendingCount;
}

/** Calls `callback` before each photo is decoded, and returns the spy. */
function spyOnDecoder(
  device: TestDevice,
  callback: (callCount: number) => void = () => undefined,
): jest.SpyInstance {
  const { decode } = device.phone.imageDecoder;
  const spy = jest.spyOn(device.phone.imageDecoder, 'decode');
  return spy.mockImplementation((jpeg) => {
    callback(spy.mock.calls.length);
    return decode(jpeg);
  });
}

afterEach(() => jest.restoreAllMocks());

test('groups five photos of each of four people', async () => {
  const identities = ['a', 'b', 'c', 'd'];
  const device = await createDevice(listPortraitNames(identities));

  await indexFaces(device);

  expect(await describePeople(device)).toEqual(
    identities.map((identity) => listPortraitNames([identity]).join(' ')),
  );
});

test('scans only the photos that are new', async () => {
  const device = await createDevice(['a0']);
  await indexFaces(device);
  await backUpPortraits(device, ['a1']);
  const decoder = spyOnDecoder(device);

  await indexFaces(device);

  expect(decoder).toHaveBeenCalledTimes(1);
  expect(await describePeople(device)).toEqual(['a0 a1']);
});

test('does nothing on battery', async () => {
  const device = await createDevice(['a0']);

  await device.services.faceIndexer.indexAll();

  expect(await getPendingCount(device)).toBe(1);
});

test('runs on battery while the user waits for it', async () => {
  const device = await createDevice(['a0']);

  device.services.faceIndexer.allowOnBattery();
  await device.services.faceIndexer.indexAll();

  expect(await getPendingCount(device)).toBe(0);
});

test('stops when the charger is unplugged, and resumes after a restart', async () => {
  const device = await createDevice(['a0', 'a1', 'a2']);
  const decoder = spyOnDecoder(
    device,
    (callCount) => callCount === 1 && device.phone.power.setCharging(false),
  );
  await indexFaces(device);
  expect(await getPendingCount(device)).toBe(2);

  await device.restart();
  await indexFaces(device);

  expect(decoder).toHaveBeenCalledTimes(3);
  expect(await describePeople(device)).toEqual(['a0 a1 a2']);
});

test('waits while a backup runs', async () => {
  const device = await createDevice(['a0']);
  device.phone.mediaLibrary.addAsset({ fault: 'hang' });
  await device.services.jobs.enqueue({ type: 'backup', selection: createSelection() });
  await device.clock.waitUntilIdle();

  await indexFaces(device);

  expect(device.services.faceIndexer.state.getState().isWaitingForJob).toBe(true);
  expect(await getPendingCount(device)).toBe(1);
});

test('downloads no preview on cellular data while the setting is Wi-Fi only', async () => {
  const device = await createDevice(['a0']);
  device.phone.network.setConnectionType('cellular');

  await expect(indexFaces(device)).rejects.toMatchObject({ code: 'wifi_required' });

  expect(await getPendingCount(device)).toBe(1);
});

test('skips a photo whose preview is damaged', async () => {
  const device = await createDevice(['a0', 'a1', 'a2']);
  device.server.corruptObject((await getPhoto(device, 'a1')).blobId, 'preview');

  await indexFaces(device);

  expect(await describePeople(device)).toEqual(['a0 a2']);
  expect(await countUnreadablePhotos(device.context.database)).toBe(1);
});

test('skips a preview that is not an image', async () => {
  const device = await createTestDevice({ photoCount: 1 });
  await device.runBackup();

  await indexFaces(device);

  expect(await countUnreadablePhotos(device.context.database)).toBe(1);
});

test('leaves a photo pending when a model fails', async () => {
  const device = await createDevice(['a0']);
  jest.spyOn(device.phone.faceModels, 'runDetector').mockRejectedValue(new Error('out of memory'));

  await expect(indexFaces(device)).rejects.toThrow('out of memory');

  expect(await getPendingCount(device)).toBe(1);
});

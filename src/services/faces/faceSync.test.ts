import { faces } from '@/database/schema/faces';
import { faceClusters } from '@/database/schema/items';
import { deleteMedia, undeleteMedia } from '@/services/trash/mediaTrash';
import { purgeTrash } from '@/services/trash/purgeTrash';
import { createTestDevice } from '@dev/testing/createTestDevice';
import {
  backUpPortraits,
  describePeople,
  getPerson,
  getPhoto,
  indexFaces,
  syncFaces,
} from '@dev/testing/faceDriver';
import type { TestDevice } from '@dev/testing/testDevice';

import { rejectPhotos, renamePerson, setPersonHidden } from './editPeople';

async function createSyncedDevice(names: string[]): Promise<TestDevice> {
  const device = await createTestDevice();
  await backUpPortraits(device, names);
  await syncFaces(device);
  return device;
}

async function renamePersonOfPhoto(device: TestDevice, photoName: string, label: string): Promise<void> {
  await renamePerson(device.context, (await getPerson(device, photoName)).id, label);
}

function countWrites({ server }: TestDevice): number {
  return server.requests.filter(({ operation }) => operation === 'writeFaceClusters').length;
}

afterEach(() => jest.restoreAllMocks());

test('a new phone shows people and names without indexing again', async () => {
  const first = await createSyncedDevice(['a0', 'a1', 'b0']);
  await renamePersonOfPhoto(first, 'a0', 'Mira');
  await first.services.faceSync.syncAll();
  const second = await first.linkDevice();
  const decoder = jest.spyOn(second.phone.imageDecoder, 'decode');

  await indexFaces(second);

  expect(await describePeople(second)).toEqual(['a0 a1 (Mira)', 'b0']);
  expect(decoder).not.toHaveBeenCalled();
});

describe('two devices that index at once', () => {
  let devices: [TestDevice, TestDevice];

  beforeEach(async () => {
    const first = await createTestDevice();
    await backUpPortraits(first, ['a0', 'a1', 'b0']);
    devices = [first, await first.linkDevice()];
    await Promise.all(devices.map(indexFaces));
  });

  async function expectPeople(lines: string[]): Promise<void> {
    await syncFaces(...devices);
    for (const device of devices) expect(await describePeople(device)).toEqual(lines);
  }

  test('end with one cluster per person, also when one of them saw more photos', async () => {
    await backUpPortraits(devices[1], ['a2', 'b1']);
    await indexFaces(devices[1]);

    await expectPeople(['a0 a1 a2', 'b0 b1']);
  });

  test('keep the name that each gave before they synced', async () => {
    await renamePersonOfPhoto(devices[0], 'a0', 'Mira');
    await renamePersonOfPhoto(devices[1], 'b0', 'Jonas');

    await expectPeople(['a0 a1 (Mira)', 'b0 (Jonas)']);
  });

  test.each([0, 1] as const)(
    'keep the correction that device %i made before they synced',
    async (deviceIndex) => {
      const device = devices[deviceIndex];
      await rejectPhotos(device.context, (await getPerson(device, 'a1')).id, [
        (await getPhoto(device, 'a1')).id,
      ]);

      await expectPeople(['a0', 'a1', 'b0']);
    },
  );

  test('stop writing once they agree', async () => {
    await syncFaces(...devices);
    const writeCount = countWrites(devices[0]);

    await syncFaces(...devices);

    expect(countWrites(devices[0])).toBe(writeCount);
  });
});

test('a rename on one device and a hide on another both apply', async () => {
  const first = await createSyncedDevice(['a0']);
  const second = await first.linkDevice();
  await syncFaces(second);
  await renamePersonOfPhoto(first, 'a0', 'Mira');
  await setPersonHidden(second.context, (await getPerson(second, 'a0')).id, true);

  await first.services.faceSync.syncAll();
  await second.services.faceSync.syncAll();
  await syncFaces(first);

  expect(await getPerson(first, 'a0')).toMatchObject({ label: 'Mira', isHidden: true });
});

test('a rename wins over an earlier one from a device whose clock is ahead', async () => {
  const first = await createSyncedDevice(['a0']);
  const second = await first.linkDevice();
  first.clock.setTimeMs(Date.UTC(2040, 0));
  await renamePersonOfPhoto(first, 'a0', 'Mira');
  await syncFaces(first, second);

  await renamePersonOfPhoto(second, 'a0', 'Ada');
  await syncFaces(first, second);

  expect(await describePeople(first)).toEqual(['a0 (Ada)']);
});

test('a deleted photo leaves its person, and returns when it is recovered', async () => {
  const device = await createSyncedDevice(['a0', 'a1']);
  const { context, feed } = device.services;
  const { id } = await getPhoto(device, 'a1');

  await deleteMedia(context, feed, [id]);
  expect(await getPerson(device, 'a0')).toMatchObject({ photoCount: 1 });

  await undeleteMedia(context, feed, [id]);
  expect(await describePeople(device)).toEqual(['a0 a1']);
});

test('a photo deleted for good takes its face off the phone and the server', async () => {
  const device = await createSyncedDevice(['a0', 'a1']);
  const { context, feed, fileSync } = device.services;
  const { id, contentHash } = await getPhoto(device, 'a1');
  await deleteMedia(context, feed, [id]);

  await purgeTrash(context, fileSync, [id], device.login.password);
  await syncFaces(device);

  expect(await context.database.$count(faces)).toBe(1);
  expect(JSON.stringify(await context.database.select().from(faceClusters))).not.toContain(contentHash);
});

test('sends everything again to a server that was restored from an older backup', async () => {
  const first = await createTestDevice();
  await backUpPortraits(first, ['a0']);
  const second = await first.linkDevice();
  const snapshot = first.server.createSnapshot();
  await syncFaces(first);
  await renamePersonOfPhoto(first, 'a0', 'Mira');
  await syncFaces(first);

  first.server.restoreSnapshot(snapshot);
  await syncFaces(first, second);

  expect(await describePeople(second)).toEqual(['a0 (Mira)']);
});

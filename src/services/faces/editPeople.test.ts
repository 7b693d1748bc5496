import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { faces, faceScans } from '@/database/schema/faces';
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

import { mergePeople, rejectPhotos, renamePerson, setPersonHidden, undoMerge } from './editPeople';

async function createIndexedDevice(names: string[]): Promise<TestDevice> {
  const device = await createTestDevice();
  await backUpPortraits(device, names);
  await indexFaces(device);
  return device;
}

async function rejectPhoto(device: TestDevice, name: string): Promise<void> {
  await rejectPhotos(device.context, (await getPerson(device, name)).id, [(await getPhoto(device, name)).id]);
}

/** Indexes every photo again, as after a model update. */
async function indexAgain(device: TestDevice): Promise<void> {
  await device.context.database.update(faceScans).set({ modelVersion: 0 });
  await device.restart();
  await indexFaces(device);
}

async function getPersonIds(device: TestDevice, first: string, second: string): Promise<[string, string]> {
  return [(await getPerson(device, first)).id, (await getPerson(device, second)).id];
}

test('a name is stored trimmed and in one Unicode form, and a blank one removes it', async () => {
  const device = await createIndexedDevice(['a0']);
  const { id } = await getPerson(device, 'a0');

  await renamePerson(device.context, id, '  Zoe\u0308   Berg ');
  expect(await describePeople(device)).toEqual(['a0 (Zoë Berg)']);

  await renamePerson(device.context, id, ' ');
  expect(await describePeople(device)).toEqual(['a0']);
});

test('a hidden person stays hidden when a new photo joins', async () => {
  const device = await createIndexedDevice(['a0']);
  await setPersonHidden(device.context, (await getPerson(device, 'a0')).id, true);

  await backUpPortraits(device, ['a1']);
  await indexFaces(device);

  expect(await getPerson(device, 'a1')).toMatchObject({ isHidden: true, photoCount: 2 });
});

test('a merge takes the name of its target, and an undo restores both names', async () => {
  const device = await createIndexedDevice(['a0', 'b0']);
  const [sourceId, targetId] = await getPersonIds(device, 'a0', 'b0');
  await renamePerson(device.context, targetId, 'Ada');
  await renamePerson(device.context, sourceId, 'Mira');

  await mergePeople(device.context, sourceId, targetId);
  expect(await describePeople(device)).toEqual(['a0 b0 (Ada)']);

  await undoMerge(device.context, sourceId, targetId);
  expect(await describePeople(device)).toEqual(['a0 (Mira)', 'b0 (Ada)']);
});

test('"Not this person" survives re-indexing, and reaches another device', async () => {
  const device = await createIndexedDevice(['a0', 'a1', 'a2']);
  await renamePerson(device.context, (await getPerson(device, 'a0')).id, 'Mira');
  const otherDevice = await device.linkDevice();
  await syncFaces(device, otherDevice);

  await rejectPhoto(device, 'a2');
  await indexAgain(device);
  await syncFaces(device, otherDevice);

  expect(await describePeople(device)).toEqual(['a0 a1 (Mira)', 'a2']);
  expect(await describePeople(otherDevice)).toEqual(['a0 a1 (Mira)', 'a2']);
});

test('"Not this person" holds when the photos are scanned from nothing', async () => {
  const device = await createIndexedDevice(['a0', 'a1', 'a2']);
  await renamePerson(device.context, (await getPerson(device, 'a0')).id, 'Mira');
  await rejectPhoto(device, 'a2');

  for (const table of [faces, faceScans]) await device.context.database.delete(table);
  await device.restart();
  await indexFaces(device);

  expect((await getPerson(device, 'a2')).label).toBeNull();
});

test('a merge brings back a photo that was rejected by mistake', async () => {
  const device = await createIndexedDevice(['a0', 'a1']);
  await rejectPhoto(device, 'a1');
  await indexFaces(device);

  await mergePeople(device.context, ...(await getPersonIds(device, 'a1', 'a0')));
  await syncFaces(device);

  expect(await describePeople(device)).toEqual(['a0 a1']);
});

test('an undone merge of two clusters of one face survives re-indexing, and reaches another device', async () => {
  const device = await createIndexedDevice(['a0', 'a1']);
  const otherDevice = await device.linkDevice();
  // Without the undo, the merge pass would join these two.
  const { contentHash } = await getPhoto(device, 'a1');
  await device.context.database
    .update(faces)
    .set({ clusterId: randomUUID() })
    .where(eq(faces.contentHash, contentHash));
  const ids = await getPersonIds(device, 'a0', 'a1');
  await mergePeople(device.context, ...ids);
  await undoMerge(device.context, ...ids);

  await indexAgain(device);
  await syncFaces(device, otherDevice);

  expect(await describePeople(device)).toEqual(['a0', 'a1']);
  expect(await describePeople(otherDevice)).toEqual(['a0', 'a1']);
});

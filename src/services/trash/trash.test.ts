import { createUniqueContent } from '@dev/fakes/fakeAsset';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { createFilePair, syncInOrder } from '@dev/testing/fileDriver';
import type { TestDevice } from '@dev/testing/testDevice';
import { isNull } from 'drizzle-orm';

import { listTrashEntries, type TrashCategory } from '@/database/files/trashEntries';
import { items } from '@/database/schema/items';
import { TRASH_RETENTION_MS } from '@/lib/sync/syncLimits';

import { deleteMedia, undeleteMedia } from './mediaTrash';
import { purgeTrash } from './purgeTrash';

async function getTrashNames({ context }: TestDevice, category: TrashCategory) {
  const entries = await listTrashEntries(context.database, category, { offset: 0, limit: 100 });
  return entries.map(({ name }) => name);
}

function getLiveItems({ context }: TestDevice) {
  return context.database.select().from(items).where(isNull(items.deletedAtMs));
}

function purgeEntry(device: TestDevice, id: string, password = device.login.password) {
  return device.waitFor(purgeTrash(device.context, device.services.fileSync, [id], password));
}

describe('files', () => {
  test('lists a deleted folder without its contents on every device', async () => {
    const [a, b] = await createFilePair({ 'docs/2026/f.txt': 'text' });

    await a.delete('docs/');
    await syncInOrder(a, b);

    expect(await getTrashNames(b.device, 'files')).toEqual(['docs']);
  });

  test('deletes a folder for good, with the copies on every device', async () => {
    const [a, b] = await createFilePair({ 'docs/2026/f.txt': 'text' });

    await purgeEntry(a.device, await a.delete('docs/'));
    await b.sync();

    expect(await getTrashNames(b.device, 'files')).toEqual([]);
    expect([a, b].flatMap(({ device }) => device.phone.fileSystem.listFileUris())).toEqual([]);
  });

  test.each(['uploaded.txt', 'local.txt'])('keeps %s when the password is wrong', async (name) => {
    const [a] = await createFilePair({ 'uploaded.txt': 'text' });
    await a.writeFile('local.txt', 'draft');

    await expect(purgeEntry(a.device, await a.delete(name), 'wrong password')).rejects.toMatchObject({
      code: 'wrong_password',
    });

    expect(await getTrashNames(a.device, 'files')).toEqual([name]);
  });

  test('drops uploaded and never uploaded files after 30 days', async () => {
    const [a] = await createFilePair({ 'uploaded.txt': 'text' });
    await a.writeFile('local.txt', 'draft');
    await a.delete('uploaded.txt');
    await a.delete('local.txt');
    await a.sync();

    await a.device.clock.jump(TRASH_RETENTION_MS + 1);
    a.device.server.runMaintenance();
    await a.sync();

    expect([await getTrashNames(a.device, 'files'), a.device.phone.fileSystem.listFileUris()]).toEqual([
      [],
      [],
    ]);
  });
});

describe('photos', () => {
  /** Two phones back up one Live Photo, and the first deletes its tile. */
  async function deleteLivePhoto() {
    const asset = {
      fileName: 'IMG_1.HEIC',
      content: createUniqueContent(100),
      livePhotoVideo: createUniqueContent(200),
    };
    const device = await createTestDevice();
    for (const owner of [await device.linkDevice(), device]) {
      owner.phone.mediaLibrary.addAsset(asset);
      await owner.runBackup();
    }
    const { id } = (await getLiveItems(device)).find(({ isTile }) => isTile)!;
    await deleteMedia(device.context, device.services.feed, [id]);
    return { device, id };
  }

  test('deletes every reference of a tile, and lists it once', async () => {
    const { device } = await deleteLivePhoto();

    expect([await getLiveItems(device), await getTrashNames(device, 'media')]).toEqual([[], ['IMG_1.HEIC']]);
  });

  test('undeletes the stills and their videos', async () => {
    const { device, id } = await deleteLivePhoto();

    await undeleteMedia(device.context, device.services.feed, [id]);

    expect(await getLiveItems(device)).toHaveLength(4);
  });

  test('deletes the stills and their videos for good', async () => {
    const { device, id } = await deleteLivePhoto();

    await purgeEntry(device, id);

    expect(await device.context.database.select().from(items)).toEqual([]);
  });

  test('keeps a video that an edited still also uses', async () => {
    const device = await createTestDevice();
    const livePhotoVideo = createUniqueContent(200);
    device.phone.mediaLibrary.addAsset({ livePhotoVideo });
    device.phone.mediaLibrary.addAsset({ livePhotoVideo });
    await device.runBackup();
    const { id } = (await getLiveItems(device)).find(({ isTile }) => isTile)!;

    await deleteMedia(device.context, device.services.feed, [id]);

    expect((await getLiveItems(device)).map(({ kind }) => kind).sort()).toEqual(['photo', 'video']);
  });
});

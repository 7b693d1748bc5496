import { createTestDevice } from '@dev/testing/createTestDevice';
import { requireOpenedLink, shareFiles, shareTarget, visitLink } from '@dev/testing/linkVisits';
import { createTree, storeTree } from '@dev/testing/storedFiles';
import type { TestDevice } from '@dev/testing/testDevice';

import { deleteItem } from '@/lib/api/generated';

import { getCachedShareLinks, refreshShareLinks, revokeShareLink } from './shareLinks';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function getSharedPaths(url: string): Promise<string[]> {
  const { files } = requireOpenedLink(await visitLink(device.platform, url));
  return files.map((file) => [...file.folderPath, file.name].join('/')).sort();
}

test("shares a folder's contents, with paths relative to it", async () => {
  await storeTree(device.context, createTree({ 'outside.txt': 'x' }));

  const link = await shareFiles(device.services, {
    Trip: createTree({ 'a.txt': 'a', Maps: createTree({ 'b.txt': 'b' }) }),
  });

  expect(link.metadata).toMatchObject({ kind: 'folder', title: 'Trip' });
  expect(await getSharedPaths(link.url)).toEqual(['Maps/b.txt', 'a.txt']);
});

test("keeps a folder's name in the paths of a selection", async () => {
  const link = await shareFiles(device.services, { 'a.txt': 'a', Trip: createTree({ 'b.txt': 'a' }) });

  expect(await getSharedPaths(link.url)).toEqual(['Trip/b.txt', 'a.txt']);
});

test('leaves out a file that is added to the folder later', async () => {
  const link = await shareFiles(device.services, { Trip: createTree({ 'a.txt': 'a' }) });

  await storeTree(device.context, createTree({ 'later.txt': 'b' }), link.target.folderIds[0]);

  expect(await getSharedPaths(link.url)).toEqual(['a.txt']);
});

test('leaves out a file that is deleted later', async () => {
  const link = await shareFiles(device.services, { 'a.txt': 'a', 'b.txt': 'b' });

  await deleteItem({ client: device.context.api, path: { id: link.target.itemIds[0]! } });

  expect(await getSharedPaths(link.url)).toEqual(['b.txt']);
});

test('refuses a folder without files', async () => {
  await expect(shareFiles(device.services, { Empty: createTree({}) })).rejects.toMatchObject({
    code: 'nothing_to_share',
  });
});

test('lists the same URL and title on another device, without the password', async () => {
  const { url } = await shareFiles(device.services, { 'a.txt': 'a' }, { password: 'secret' });
  const otherDevice = await device.linkDevice();

  await refreshShareLinks(otherDevice.context);

  expect(await getCachedShareLinks(otherDevice.context)).toMatchObject([
    { url, hasPassword: true, metadata: { title: 'a.txt' } },
  ]);
});

test('lists a link that fails decryption, so that it can be revoked', async () => {
  const { id } = await shareFiles(device.services, { 'a.txt': 'a' });
  const share = device.server.getState().accounts.get(device.context.accountId)!.shares.get(id)!;
  share.wrappedLinkKey = share.encMetadataCipher;

  await refreshShareLinks(device.context);

  const [link] = (await getCachedShareLinks(device.context))!;
  expect([link?.id, link?.url]).toEqual([id, undefined]);
});

test('revokes one link, and keeps another to the same file', async () => {
  const revoked = await shareFiles(device.services, { 'a.txt': 'a' });
  const activeLink = await shareTarget(device.services, revoked.target);

  await revokeShareLink(device.context, revoked.id);

  expect(await getCachedShareLinks(device.context)).toMatchObject([{ id: activeLink.id }]);
  expect((await visitLink(device.platform, revoked.url)).state.getState()).toMatchObject({
    problem: 'unavailable',
  });
});

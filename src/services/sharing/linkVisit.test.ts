import { createTestDevice } from '@dev/testing/createTestDevice';
import { requireOpenedLink, shareFiles, visitLink } from '@dev/testing/linkVisits';
import type { TestDevice } from '@dev/testing/testDevice';

import { decodeBase64, encodeBase64, encodeHex } from '@/lib/bytes/encoding';

import { readSharedFile } from './linkDownloads';
import { createMemoryVisitStorage } from './visitStorage';

const FILES = { 'report.txt': 'first', 'notes.txt': 'second' };
const HOUR_MS = 3_600_000;

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function getShareRow(shareId: string) {
  return device.server.getState().accounts.get(device.context.accountId)!.shares.get(shareId)!;
}

async function getVisitState(url: string, storage = createMemoryVisitStorage()) {
  return (await visitLink(device.platform, url, storage)).state.getState();
}

test('opens a link without limit or password at once', async () => {
  const { url } = await shareFiles(device.services, FILES);

  expect(await getVisitState(url)).toMatchObject({ status: 'open' });
});

test('uses no view of a limited link before the prompt is submitted', async () => {
  const { id, url } = await shareFiles(device.services, FILES, { maxViews: 1 });

  expect(await getVisitState(url)).toMatchObject({ status: 'prompt' });
  expect(getShareRow(id).grants.size).toBe(0);
});

test('continues a visit after a reload, while others find the link exhausted', async () => {
  const { url } = await shareFiles(device.services, FILES, { maxViews: 1, password: 'secret' });
  const storage = createMemoryVisitStorage();
  await (await visitLink(device.platform, url, storage)).submitPrompt('secret');

  expect(await getVisitState(url, storage)).toMatchObject({ status: 'open' });
  expect(await getVisitState(url)).toMatchObject({ problem: 'unavailable' });
});

test('keeps the only view when its response is lost', async () => {
  const { url } = await shareFiles(device.services, FILES, { maxViews: 1 });
  const visit = await visitLink(device.platform, url);
  device.phone.network.injectFault('lostResponse', { count: 1 });
  await visit.submitPrompt(null);
  expect(visit.state.getState()).toMatchObject({ status: 'prompt', error: { code: 'network_unavailable' } });

  await visit.submitPrompt(null);

  expect(visit.state.getState().status).toBe('open');
});

test('starts a new view once the stored grant has lapsed', async () => {
  const { url } = await shareFiles(device.services, FILES);
  const storage = createMemoryVisitStorage();
  await visitLink(device.platform, url, storage);

  await device.clock.jump(13 * HOUR_MS);

  expect(await getVisitState(url, storage)).toMatchObject({ status: 'open' });
});

test('asks again after a wrong password, and accepts the right one in another Unicode form', async () => {
  const { url } = await shareFiles(device.services, FILES, { password: 'Zo\u00eb\u2019s' });
  const visit = await visitLink(device.platform, url);

  await visit.submitPrompt('wrong');
  expect(visit.state.getState()).toMatchObject({ status: 'prompt', error: { code: 'invalid_access_key' } });
  await visit.submitPrompt("Zoe\u0308's ");

  expect(visit.state.getState().status).toBe('open');
});

test.each([
  ['no fragment', ''],
  ['another key', `#${'A'.repeat(43)}`],
])('explains a link with %s, and uses no view', async (_description, fragment) => {
  const { id, url } = await shareFiles(device.services, FILES);

  expect(await getVisitState(url.replace(/#.*/, fragment))).toMatchObject({ problem: 'missingKey' });
  expect(getShareRow(id).grants.size).toBe(0);
});

test('leaves out an entry that the server moved to another blob', async () => {
  const { id, url } = await shareFiles(device.services, FILES);
  const [first, second] = getShareRow(id).entries;
  first!.encEntryCipher = second!.encEntryCipher;

  expect(await getVisitState(url)).toMatchObject({
    link: { damagedEntryCount: 1, files: [{ blobId: second!.blobId }] },
  });
});

test('lists each file once with its own id, although the server repeats entries and item ids', async () => {
  const { id, url } = await shareFiles(device.services, FILES);
  const { entries } = getShareRow(id);
  entries[1]!.itemId = entries[0]!.itemId;
  entries.push(entries[0]!);

  const { files } = requireOpenedLink(await visitLink(device.platform, url));

  expect([files.length, new Set(files.map((file) => file.id)).size]).toEqual([2, 2]);
});

test('reports altered metadata as damage', async () => {
  const { id, url } = await shareFiles(device.services, FILES);
  getShareRow(id).encMetadataCipher = getShareRow(id).entries[0]!.encEntryCipher;

  expect(await getVisitState(url)).toMatchObject({ problem: 'damaged' });
});

test('sends neither the link key, the password nor a name', async () => {
  let traffic = '';
  device.server.intercept(({ url, headers, body }, proceed) => {
    traffic += url.href + JSON.stringify([...headers]) + Buffer.from(body).toString('latin1');
    return proceed();
  });
  const { url } = await shareFiles(device.services, FILES, { password: 'open sesame' });
  const visit = await visitLink(device.platform, url);
  await visit.submitPrompt('open sesame');
  const { access, files } = requireOpenedLink(visit);
  await readSharedFile(access, files[0]!, device.context.signal);

  const fragment = url.split('#')[1]!;
  const linkKey = decodeBase64(fragment);
  for (const secret of [fragment, encodeBase64(linkKey), encodeHex(linkKey), 'open sesame', 'report.txt']) {
    expect(traffic).not.toContain(secret);
  }
});

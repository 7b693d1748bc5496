import { randomBytes } from 'node:crypto';

import { alterJson } from '@dev/testing/alteredResponses';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { createItemUpload, runUploads, storeItem } from '@dev/testing/itemUploads';
import { range } from 'es-toolkit';

import { items, rejectedRows } from '@/database/schema/items';

async function listNames(device) {
  await device.services.feed.pull();
  return (await device.context.database.select().from(items).orderBy(items.name)).map(({ name }) => name);
}

function alterFeedItems(device, alterItems) {
  alterJson(device, 'getFeed', (page) => ({ ...page, items: alterItems(page.items) }));
}

test('reads a feed of several pages', async () => {
  const device = await createTestDevice();
  await runUploads(
    device,
    await Promise.all(range(1_100).map(() => createItemUpload(device, randomBytes(16)))),
  );

  expect(await listNames(device)).toHaveLength(1_100);
});

test('rejects a row with the name of another, and keeps the rest', async () => {
  const first = await createTestDevice();
  const forgedItem = await storeItem(first, randomBytes(16), { name: 'a.jpg' });
  await storeItem(first, randomBytes(16), { name: 'b.jpg' });
  alterFeedItems(first, ([a, b]) => (a ? [{ ...a, encNameCipher: b.encNameCipher }, b] : []));
  const second = await first.linkDevice();

  expect(await listNames(second)).toEqual(['b.jpg']);
  expect(await second.context.database.select().from(rejectedRows)).toEqual([
    { id: forgedItem.id, kind: forgedItem.kind, errorCode: 'integrity_failure' },
  ]);
});

test('rejects a version lower than one that it has seen', async () => {
  const device = await createTestDevice();
  const servedRows = [];
  alterFeedItems(device, (rows) => {
    servedRows.push(...rows);
    return rows.length > 0 ? rows : servedRows.slice(0, 1);
  });
  const { id } = await storeItem(device, randomBytes(16), { kind: 'file', name: 'old.txt' });
  await storeItem(device, randomBytes(16), { id, kind: 'file', baseVersion: 1, name: 'new.txt' });

  expect(await listNames(device)).toEqual(['new.txt']);
});

test('mirrors a server that was restored from an older backup', async () => {
  const device = await createTestDevice();
  await storeItem(device, randomBytes(16), { name: 'before.jpg' });
  const snapshot = device.server.createSnapshot();
  await storeItem(device, randomBytes(16), { name: 'after.jpg' });

  device.server.restoreSnapshot(snapshot);

  expect(await listNames(device)).toEqual(['before.jpg']);
});

test('keeps metadata fields that it does not know', async () => {
  const device = await createTestDevice();

  const item = await storeItem(device, randomBytes(16), { metadata: { lens: '35mm' } });

  expect(item.metadata.lens).toBe('35mm');
});

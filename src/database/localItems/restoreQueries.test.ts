import { createTestDevice } from '@dev/testing/createTestDevice';
import { storeItem } from '@dev/testing/itemUploads';

import { encodeUtf8 } from '@/lib/bytes/encoding';

import { countRestorableItems } from './restoreQueries';

async function storeContacts(device, contents) {
  for (const content of contents) await storeItem(device, encodeUtf8(content), { kind: 'contact' });
}

test('offers a record as often as the device that has most copies of it', async () => {
  const first = await createTestDevice();
  const second = await first.linkDevice();
  await storeContacts(first, ['Ada', 'Ada', 'Bo']);
  await storeContacts(second, ['Ada', 'Bo', 'Bo', 'Bo', 'Cy']);

  const counts = await Promise.all(
    [null, first.context.deviceId].map((id) => countRestorableItems(second.context.database, 'contact', id)),
  );

  expect(counts).toEqual([2 + 3 + 1, 3]);
});

import { decodeUtf8 } from '@/lib/bytes/encoding';
import { parseIcalendar } from '@/lib/calendars/icalendar/parseIcalendar';
import { parseVcards } from '@/lib/contacts/vcard/parseVcard';
import { getReadableContents } from '@/lib/records/localRecord';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { createPerson, IOS_CONTACT, WEEKLY_SERIES } from '@dev/testing/recordFixtures';
import type { TestDevice } from '@dev/testing/testDevice';

import { openRecord, searchRecords } from './browseRecords';
import { contactType } from './contactType';
import { exportRecords } from './exportRecords';

const BEN = createPerson('Ben', '+44 20 7946 0000', { company: '100% Cotton' });

/** Returns a second device that has had time to download the first one's backup, and is now offline. */
async function createOfflineDevice(): Promise<TestDevice> {
  const source = await createTestDevice();
  for (const contact of [IOS_CONTACT, BEN]) source.phone.contacts.setContact(contact);
  source.phone.calendars.setEvent(WEEKLY_SERIES);
  await source.runBackup();
  const device = await source.linkDevice({ isStarted: true });
  await device.clock.waitUntilIdle();
  device.phone.network.setConnectionType('none');
  return device;
}

function readSharedText(device: TestDevice): string {
  return decodeUtf8(device.phone.systemUi.sharedFiles[0]!.bytes);
}

test('a linked device opens a contact offline', async () => {
  const { context } = await createOfflineDevice();
  const [row] = await searchRecords(context, 'contact', 'ben');

  expect((await openRecord(context, contactType, row!.itemId))?.content).toEqual(BEN);
});

test.each([
  ['ZOE  chemist', 'Dr. Zoë'],
  ['(202) 555-01', 'Dr. Zoë'],
  ['011 44 20 7946 0000', 'Ben'],
  ['zoe@example', 'Dr. Zoë'],
  ['%', 'Ben'],
])('the search for %s finds one contact', async (searchText, expectedName) => {
  const { context } = await createOfflineDevice();

  expect(await searchRecords(context, 'contact', searchText)).toMatchObject([
    { name: expect.stringContaining(expectedName) },
  ]);
});

test('exports all contacts offline as one vCard file', async () => {
  const device = await createOfflineDevice();

  await exportRecords(device.context, 'contact');

  expect(getReadableContents(parseVcards(readSharedText(device)))).toEqual([BEN, IOS_CONTACT]);
});

test('exports all events offline as one iCalendar file', async () => {
  const device = await createOfflineDevice();

  await exportRecords(device.context, 'calendarEvent');

  expect(getReadableContents(parseIcalendar(readSharedText(device), ''))).toEqual([WEEKLY_SERIES]);
});

test('removes the exported plaintext after the share', async () => {
  const device = await createOfflineDevice();

  await exportRecords(device.context, 'contact');
  await device.clock.jump(5 * 60_000);

  expect(device.phone.fileSystem.listFileUris()).toEqual([]);
});

import { randomBytes } from 'node:crypto';

import { createTestDevice } from '@dev/testing/createTestDevice';
import { storeItem } from '@dev/testing/itemUploads';

import { formatMonth, formatTime } from '@/lib/format';
import { getMonthDate, toWallClockDate } from '@/lib/items/wallClock';

import { listMonths, listTilesAround } from './tileQueries';

const ALL = { type: 'all' } as const;

function storePhoto(device, takenAt, fields = {}) {
  return storeItem(device, randomBytes(16), { metadata: { takenAtMs: Date.parse(takenAt), ...fields } });
}

async function describeMonths(device, scope = ALL) {
  const months = await listMonths(device.context.database, scope);
  return months.map(({ monthIndex, tileCount }) => `${formatMonth(getMonthDate(monthIndex))}: ${tileCount}`);
}

test('lists months newest first', async () => {
  const device = await createTestDevice();
  for (const takenAt of ['1969-07-20', '2026-03-02', '2026-03-30']) await storePhoto(device, takenAt);

  expect(await describeMonths(device)).toEqual(['March 2026: 2', 'July 1969: 1']);
});

test('lists a photo under the date and time of the zone where it was taken', async () => {
  const device = await createTestDevice();

  const item = await storePhoto(device, '2026-01-31T21:38:00-08:00', { utcOffsetMinutes: -480 });

  expect(await describeMonths(device)).toEqual(['January 2026: 1']);
  expect(formatTime(toWallClockDate(item.wallClockTimeMs))).toBe('21:38');
});

test('shows content that two devices hold once, under its earliest date', async () => {
  const first = await createTestDevice();
  const second = await first.linkDevice();
  const bytes = randomBytes(16);
  await storeItem(first, bytes, { metadata: { takenAtMs: Date.parse('2020-05-05') } });
  await storeItem(second, bytes, { metadata: { takenAtMs: Date.parse('2026-05-05') } });

  expect(await describeMonths(second)).toEqual(['May 2020: 1']);
});

test('leaves out the video of a Live Photo', async () => {
  const device = await createTestDevice();
  const still = await storePhoto(device, '2026-05-05');
  await storeItem(device, randomBytes(16), { kind: 'video', metadata: { pairedItemId: still.id } });

  expect(await describeMonths(device)).toEqual(['May 2026: 1']);
});

test('filters by device', async () => {
  const first = await createTestDevice();
  const second = await first.linkDevice();
  await storePhoto(first, '2026-01-05');
  await storePhoto(second, '2026-02-05');

  expect(await describeMonths(second, { type: 'device', deviceId: first.context.deviceId })).toEqual([
    'January 2026: 1',
  ]);
});

test('finds the neighbors of a tile across months', async () => {
  const device = await createTestDevice();
  const photos = [];
  for (const month of ['05', '04', '03', '02', '01'])
    photos.push(await storePhoto(device, `2026-${month}-05`));

  expect(await listTilesAround(device.context.database, ALL, photos[2], 1)).toEqual(photos.slice(1, 4));
});

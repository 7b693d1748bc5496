import { range } from 'es-toolkit';

import { listDeviceItems } from '@/database/records/recordItems';
import type { Item } from '@/database/schema/items';
import type { CalendarEvent } from '@/lib/calendars/calendarEvent';
import { createSelection } from '@/lib/jobs/selection';
import { createPendingPromise } from '@dev/fakes/pendingPromise';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { createEvent, HORIZON_MS, WEEKLY_SERIES, WEEKLY_SERIES_STARTS } from '@dev/testing/recordFixtures';
import type { TestDevice } from '@dev/testing/testDevice';

type OperatingSystem = 'ios' | 'android';

const PLATFORM_PAIRS: [OperatingSystem, OperatingSystem][] = [
  ['ios', 'ios'],
  ['ios', 'android'],
  ['android', 'ios'],
  ['android', 'android'],
];

const TEN_EQUAL_EVENTS = range(10).map(() => createEvent());

async function backUpEvents(
  events: CalendarEvent[],
  operatingSystem?: OperatingSystem,
  timeZone = 'UTC',
): Promise<TestDevice> {
  const device = await createTestDevice({ operatingSystem });
  device.phone.deviceInfo.timeZone = timeZone;
  events.forEach((event, index) => device.phone.calendars.setEvent(event, String(index)));
  await device.runBackup();
  return device;
}

async function restoreToNewPhone(
  source: TestDevice,
  operatingSystem?: OperatingSystem,
  timeZone = 'UTC',
): Promise<TestDevice> {
  const device = await source.linkDevice({ operatingSystem });
  device.phone.deviceInfo.timeZone = timeZone;
  await device.runRestore();
  return device;
}

function listShown(device: TestDevice): CalendarEvent[] {
  return device.phone.calendars.getOccurrences(HORIZON_MS);
}

function listStarts(device: TestDevice): string[] {
  return listShown(device).map(({ start }) => start);
}

function listItems({ context }: TestDevice): Promise<Item[]> {
  return listDeviceItems(context.database, 'calendarEvent', context.deviceId);
}

describe.each(PLATFORM_PAIRS)('from %s to %s', (sourceSystem, targetSystem) => {
  test('an all-day event from UTC+13 has the same date at UTC-8, and is one day long', async () => {
    const source = await backUpEvents(
      [createEvent({ start: '2026-01-10', end: '2026-01-11' })],
      sourceSystem,
      'Pacific/Auckland',
    );

    const device = await restoreToNewPhone(source, targetSystem, 'America/Los_Angeles');

    expect(listShown(device)).toMatchObject([{ start: '2026-01-10', end: '2026-01-11' }]);
  });

  test('a weekly series keeps its deleted and moved occurrences across a clock change, however often it is restored', async () => {
    const device = await restoreToNewPhone(
      await backUpEvents([WEEKLY_SERIES], sourceSystem, 'Asia/Tokyo'),
      targetSystem,
      'America/Chicago',
    );

    expect(await device.runRestore()).toMatchObject({ done: 0, failedCount: 0 });
    expect(listStarts(device)).toEqual(WEEKLY_SERIES_STARTS);
    expect(listShown(device).slice(1, 3)).toMatchObject([
      { title: 'Review', alarms: [{ offsetMinutes: -10 }] },
      { title: 'Late review', end: '2026-04-01T12:30:00Z', alarms: [] },
    ]);
  });

  test.each([
    [
      'weekdays',
      createEvent({ recurrence: { rule: { frequency: 'weekly', interval: 2, weekdays: ['TU', 'FR'] } } }),
    ],
    [
      'a numbered weekday',
      createEvent({ recurrence: { rule: { frequency: 'monthly', weekdays: ['2TU'] } } }),
    ],
    [
      'a deleted first occurrence',
      createEvent({
        recurrence: { rule: { frequency: 'monthly' }, excludedStarts: ['2026-03-10T08:00:00Z'] },
      }),
    ],
    [
      'whole days',
      createEvent({ start: '2001-05-09', end: '2001-05-10', recurrence: { rule: { frequency: 'yearly' } } }),
    ],
  ])('an endless series with %s keeps its occurrences, however often it is restored', async (_, event) => {
    const source = await backUpEvents([event], sourceSystem);
    const device = await restoreToNewPhone(source, targetSystem);

    await device.runRestore();

    expect(listStarts(device)).toEqual(listStarts(source));
  });

  test('a backup after a restore uploads nothing, and a third phone gets each occurrence once', async () => {
    const device = await restoreToNewPhone(
      await backUpEvents([WEEKLY_SERIES, ...TEN_EQUAL_EVENTS], sourceSystem),
      targetSystem,
    );

    expect(await device.runBackup()).toMatchObject({ state: 'done', bytesUploaded: 0 });
    expect(listStarts(await restoreToNewPhone(device))).toEqual(listStarts(device));
  });
});

describe('backup', () => {
  test.each(['ios', 'android'] as const)(
    'stores one event a year from 2005 to 2035 once each on %s',
    async (operatingSystem) => {
      const events = range(2005, 2036).map((year) =>
        createEvent({ start: `${year}-12-20`, end: `${year + 1}-01-10` }),
      );

      expect(await listItems(await backUpEvents(events, operatingSystem))).toHaveLength(31);
    },
  );

  test('stores a moved event as a new version of the same item', async () => {
    const device = await backUpEvents([createEvent()]);

    device.phone.calendars.setEvent(createEvent({ start: '2026-03-10T08:30:00Z' }), '0');
    await device.runBackup();

    expect(await listItems(device)).toMatchObject([{ version: 2 }]);
  });

  test('keeps an event whose local id now belongs to another', async () => {
    const device = await backUpEvents([createEvent()]);

    device.phone.calendars.setEvent(createEvent({ title: 'Dentist', start: '2026-03-10T08:30:00Z' }), '0');
    await device.runBackup();

    expect(await listItems(device)).toHaveLength(2);
  });

  test('stores the other calendars when one cannot be listed, and reports that one', async () => {
    const device = await createTestDevice({ operatingSystem: 'android' });
    device.phone.calendars.setEvent(createEvent({ calendar: { title: 'Home' } }));
    device.phone.calendars.setEvent(createEvent());
    device.phone.calendars.api.unreadableCalendarIds.add('Home');

    expect(await device.runBackup()).toMatchObject({ failedCount: 1 });
    expect(await listItems(device)).toHaveLength(1);
  });

  test('sends nothing after the phone has moved to another time zone', async () => {
    const device = await backUpEvents([
      createEvent(),
      createEvent({ start: '2026-01-10', end: '2026-01-11' }),
      WEEKLY_SERIES,
    ]);

    device.phone.deviceInfo.timeZone = 'Asia/Tokyo';

    expect(await device.runBackup()).toMatchObject({ total: 0 });
  });
});

describe('restore', () => {
  test('writes a series with exceptions as one series on iOS', async () => {
    const device = await restoreToNewPhone(await backUpEvents([WEEKLY_SERIES]));

    expect([...device.phone.calendars.events.values()]).toEqual([WEEKLY_SERIES]);
  });

  test('writes a rule with weekdays as one series on iOS', async () => {
    const event = createEvent({ recurrence: { rule: { frequency: 'weekly', weekdays: ['SU', 'TU'] } } });

    const device = await restoreToNewPhone(await backUpEvents([event]));

    expect([...device.phone.calendars.events.values()]).toEqual([event]);
  });

  test.each([
    ['a count', createEvent({ recurrence: { rule: { frequency: 'weekly', count: 5 } } })],
    [
      'a last date',
      createEvent({ recurrence: { rule: { frequency: 'daily', until: '2026-04-01T07:00:00Z' } } }),
    ],
    [
      'whole days',
      createEvent({ start: '2001-05-09', end: '2001-05-10', recurrence: { rule: { frequency: 'yearly' } } }),
    ],
  ])('writes a series with %s so that it outlasts a change of time zone on Android', async (_, event) => {
    const source = await backUpEvents([event]);
    const device = await restoreToNewPhone(source, 'android');

    device.phone.calendars.api.rebuildOccurrences();

    expect(listStarts(device)).toEqual(listStarts(source));
  });

  test('keeps a link with escaped characters on iOS', async () => {
    const url = 'https://example.com/Caf%C3%A9%20menu?discount=5%25';

    expect(listShown(await restoreToNewPhone(await backUpEvents([createEvent({ url })])))).toMatchObject([
      { url },
    ]);
  });

  test('keeps an event private on Android', async () => {
    const source = await backUpEvents([createEvent({ isPrivate: true })], 'android');

    expect(listShown(await restoreToNewPhone(source, 'android'))).toMatchObject([{ isPrivate: true }]);
  });

  test('adds nothing while a calendar cannot be listed', async () => {
    const device = await backUpEvents([createEvent()], 'android');
    device.phone.calendars.api.unreadableCalendarIds.add('Work');

    await device.runRestore();

    expect(listShown(device)).toHaveLength(1);
  });

  test('writes single events where the phone hides the occurrences of a series', async () => {
    const device = await (await backUpEvents([WEEKLY_SERIES])).linkDevice({ operatingSystem: 'android' });
    device.phone.calendars.api.hidesSeries = true;

    await device.runRestore();
    await device.runRestore();

    expect(listStarts(device)).toEqual(WEEKLY_SERIES_STARTS);
  });

  test('restores ten events with one title and start, and then none', async () => {
    const device = await (await backUpEvents(TEN_EQUAL_EVENTS)).linkDevice();

    expect(await device.runRestore()).toMatchObject({ done: 10, skippedCount: 0 });
    expect(await device.runRestore()).toMatchObject({ done: 0, skippedCount: 10 });
  });

  test('restores all ten when the process is killed after the fourth', async () => {
    const device = await (await backUpEvents(TEN_EQUAL_EVENTS)).linkDevice();
    const { api, events } = device.phone.calendars;
    api.onCreate = () => (events.size === 4 ? createPendingPromise() : device.clock.jump(1_000));
    await device.waitFor(
      device.services.jobs.enqueue({ type: 'restore', sourceDeviceId: null, selection: createSelection() }),
    );
    await device.clock.advanceUntil(() => events.size === 4);

    api.onCreate = () => undefined;
    await device.restart();
    await device.runRestore();

    expect(events.size).toBe(10);
  });

  test('restores the one of two events with one title and start that the phone lacks', async () => {
    const locations = ['Room 1', 'Room 2', 'Room 3'];
    const device = await backUpEvents(locations.map((location) => createEvent({ location })));
    device.phone.calendars.events.delete('1');

    await device.runRestore();

    expect(
      listShown(device)
        .map(({ location }) => location)
        .sort(),
    ).toEqual(locations);
  });

  test('restores an event once that an iPhone and an Android phone have both backed up', async () => {
    const iphone = await backUpEvents([createEvent(), WEEKLY_SERIES]);
    const android = await iphone.linkDevice({ operatingSystem: 'android' });
    for (const event of [createEvent(), WEEKLY_SERIES]) android.phone.calendars.setEvent(event);
    await android.runBackup();

    expect(listStarts(await restoreToNewPhone(iphone))).toEqual(listStarts(iphone));
  });

  test('does not skip an event for its namesake in another calendar', async () => {
    const device = await (await backUpEvents([createEvent()])).linkDevice();
    device.phone.calendars.setEvent(createEvent({ calendar: { title: 'Home' } }));

    expect(await device.runRestore()).toMatchObject({ done: 1 });
  });

  test('uses an existing calendar, once, where the phone refuses a new one', async () => {
    const device = await (await backUpEvents([createEvent()])).linkDevice();
    device.phone.calendars.api.refusesNewCalendars = true;

    await device.runRestore();
    await device.runRestore();

    expect(listShown(device)).toMatchObject([{ calendar: { title: 'Calendar' } }]);
  });

  test.each(['ios', 'android'] as const)(
    'invites no attendee on %s, and keeps their names in the notes',
    async (operatingSystem) => {
      const meeting = createEvent({
        notes: 'Agenda',
        attendees: [{ name: 'Ada Byron', email: 'ada@example.com' }, { name: 'Ben' }],
      });

      const device = await restoreToNewPhone(await backUpEvents([meeting], operatingSystem), operatingSystem);

      expect(listShown(device)).toMatchObject([
        { attendees: [], notes: 'Agenda\n\nAttendees: Ada Byron (ada@example.com), Ben' },
      ]);
    },
  );
});

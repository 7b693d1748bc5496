import { createEvent } from '@dev/testing/recordFixtures';

import { assembleSeries, assembleSingleEvent } from './assembleEvent';
import type { CalendarEvent } from './calendarEvent';
import type { NativeOccurrence, PhoneSettings } from './nativeCalendarApi';
import { toNativeEvent } from './toNativeEvent';

const IOS: PhoneSettings = { operatingSystem: 'ios', timeZone: 'Pacific/Auckland' };
const ANDROID: PhoneSettings = { operatingSystem: 'android', timeZone: 'America/Los_Angeles' };
const RANGE = { startMs: Date.UTC(2026, 0), endMs: Date.UTC(2027, 0) };

function createOccurrence(startDate: string, fields: Partial<NativeOccurrence> = {}): NativeOccurrence {
  return {
    id: '1',
    calendarId: '1',
    allDay: false,
    startDate,
    endDate: startDate,
    timeZone: 'UTC',
    getAttendees: async () => [],
    ...fields,
  };
}

function readSingle(template: NativeOccurrence, phone: PhoneSettings): CalendarEvent {
  return assembleSingleEvent({ calendar: { title: 'Work' }, template, attendees: [] }, phone);
}

function readSeries(
  startDates: string[],
  fields: Partial<NativeOccurrence>,
  phone: PhoneSettings,
): Promise<CalendarEvent> {
  const occurrences = startDates.map((startDate) => createOccurrence(startDate, fields));
  const template = occurrences[0]!;
  const source = {
    calendar: { title: 'Work' },
    template,
    attendees: [],
    occurrences,
    seriesStartDate: template.startDate,
  };
  return assembleSeries(source, RANGE, phone, async () => {});
}

describe('reading', () => {
  test('an all-day event on iOS runs from local midnight to the last second of the day', () => {
    const occurrence = createOccurrence('2026-01-09T11:00:00.000Z', {
      endDate: '2026-01-10T10:59:59.000Z',
      allDay: true,
      timeZone: null,
    });

    expect(readSingle(occurrence, IOS)).toMatchObject({ start: '2026-01-10', end: '2026-01-11' });
  });

  test('an all-day event on Android runs from UTC midnight to the next', () => {
    const occurrence = createOccurrence('2026-01-10T00:00:00.000Z', {
      endDate: '2026-01-11T00:00:00.000Z',
      allDay: true,
    });

    expect(readSingle(occurrence, ANDROID)).toMatchObject({ start: '2026-01-10', end: '2026-01-11' });
  });

  test.each(['EST', 'GMT+1', 'MEZ'])('the iOS abbreviation %s is not stored as a zone', (timeZone) => {
    expect(
      readSingle(createOccurrence('2026-01-10T09:00:00.000Z', { timeZone }), IOS).timeZone,
    ).toBeUndefined();
  });

  test('the zone of an iOS series follows from its clock change', async () => {
    const startDates = ['2026-03-03T14:00:00.000Z', '2026-03-10T13:00:00.000Z'];

    const event = await readSeries(
      startDates,
      { timeZone: 'EST', recurrenceRule: { frequency: 'weekly', occurrence: 2 } },
      IOS,
    );

    expect(event).toMatchObject({
      timeZone: 'America/New_York',
      recurrence: { excludedStarts: [], additionalStarts: [] },
    });
  });

  test.each([
    ['weekly', ['2026-03-02', '2026-03-04', '2026-03-09', '2026-03-11'], { weekdays: ['MO', 'WE'] }],
    ['monthly', ['2026-01-13', '2026-02-10', '2026-03-10', '2026-04-14'], { weekdays: ['2TU'] }],
    ['monthly', ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30'], { monthDays: [-1] }],
  ])(
    'the days that Android drops from a %s rule follow from its occurrences',
    async (frequency, dates, expectedDays) => {
      const startDates = dates.map((date) => `${date}T09:00:00.000Z`);

      const event = await readSeries(startDates, { recurrenceRule: { frequency, occurrence: 4 } }, ANDROID);

      expect(event.recurrence).toMatchObject({
        rule: expectedDays,
        excludedStarts: [],
        additionalStarts: [],
      });
    },
  );

  test('iOS numbers read weekdays from Sunday', async () => {
    const recurrenceRule = { frequency: 'weekly', daysOfTheWeek: [{ dayOfTheWeek: 1, weekNumber: 0 }] };

    const event = await readSeries(['2026-12-27T09:00:00.000Z'], { recurrenceRule }, IOS);

    expect(event.recurrence?.rule?.weekdays).toEqual(['SU']);
  });

  test.each(['canceled', 'cancelled'])('the status %s means canceled', (status) => {
    expect(readSingle(createOccurrence('2026-01-10T09:00:00.000Z', { status }), IOS).status).toBe('canceled');
  });

  test('a series whose rule is unreadable keeps its dates', async () => {
    const event = await readSeries(
      ['2026-03-02T09:00:00.000Z', '2026-03-02T15:00:00.000Z'],
      { recurrenceRule: null },
      ANDROID,
    );

    expect(event.recurrence?.additionalStarts).toEqual(['2026-03-02T15:00:00Z']);
  });
});

describe('writing', () => {
  const allDayEvent = createEvent({ start: '2026-01-10', end: '2026-01-11' });

  test('an all-day event on iOS ends within its day, and has no zone', () => {
    expect(toNativeEvent(allDayEvent, IOS)).toMatchObject({
      startDate: '2026-01-09T11:00:00.000Z',
      endDate: '2026-01-10T10:59:59.000Z',
      timeZone: undefined,
    });
  });

  test('an all-day event on Android is in UTC', () => {
    expect(toNativeEvent(allDayEvent, ANDROID)).toMatchObject({
      startDate: '2026-01-10T00:00:00.000Z',
      endDate: '2026-01-11T00:00:00.000Z',
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    });
  });

  test('a zone that the phone does not know becomes its own', () => {
    expect(toNativeEvent(createEvent({ timeZone: 'Mars/Olympus' }), IOS).timeZone).toBe('Pacific/Auckland');
  });

  test('iOS numbers written weekdays from Monday', () => {
    const event = createEvent({ recurrence: { rule: { frequency: 'monthly', weekdays: ['SU', '-1FR'] } } });

    expect(toNativeEvent(event, IOS).recurrenceRule?.daysOfTheWeek).toEqual([
      { dayOfTheWeek: 7, weekNumber: 0 },
      { dayOfTheWeek: 5, weekNumber: -1 },
    ]);
  });

  test('an alarm at a fixed time becomes an offset on Android', () => {
    const event = createEvent({ alarms: [{ time: '2026-03-10T07:30:00Z' }] });

    expect(toNativeEvent(event, ANDROID).alarms).toEqual([{ relativeOffset: -30, method: 'alert' }]);
  });
});

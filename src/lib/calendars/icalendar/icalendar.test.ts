import ICAL from 'ical.js';

import { getReadableContents } from '@/lib/records/localRecord';
import { createEvent, HORIZON_MS, WEEKLY_SERIES } from '@dev/testing/recordFixtures';

import type { CalendarEvent } from '../calendarEvent';
import { listOccurrences } from '../occurrences';
import { formatIcalendar } from './formatIcalendar';
import { parseIcalendar } from './parseIcalendar';

const NOW_MS = Date.UTC(2026, 5, 15);

function formatEvents(...events: CalendarEvent[]): string {
  const entries = events.map((event, index) => ({ uid: `uid-${index}`, event }));
  return [...formatIcalendar(entries, NOW_MS)].join('');
}

function parseEvents(text: string): CalendarEvent[] {
  return getReadableContents(parseIcalendar(text, 'File'));
}

function createFile(...components: string[][]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components.flat(), 'END:VCALENDAR'].join('\r\n');
}

function createVevent(...lines: string[]): string[] {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'];
}

function listStarts(text: string): string[] {
  return parseEvents(text).flatMap((event) => listOccurrences(event, HORIZON_MS).map(({ start }) => start));
}

describe('formatIcalendar', () => {
  test.each([
    ['a series with exceptions', WEEKLY_SERIES],
    [
      'an all-day series',
      createEvent({
        start: '2026-03-10',
        end: '2026-03-11',
        recurrence: { rule: { frequency: 'yearly', until: '2030-03-10' } },
      }),
    ],
    ['a private event', createEvent({ isPrivate: true })],
    ['a floating time', createEvent({ start: '2026-03-10T08:00:00', end: '2026-03-10T09:00:00' })],
    [
      'a rule with days',
      createEvent({
        recurrence: {
          rule: {
            frequency: 'monthly',
            interval: 2,
            weekdays: ['2TU'],
            weekStart: 'SU',
            until: '2027-01-01T00:00:00Z',
          },
        },
      }),
    ],
    [
      'every detail',
      createEvent({
        calendar: { title: 'Work, etc; 仕事', color: '#2F8F83' },
        location: 'Room 1, floor 2',
        notes: 'a\\b;\nEND:VEVENT',
        url: 'https://example.com/a,b',
        availability: 'unavailable',
        status: 'tentative',
        alarms: [{ offsetMinutes: -1_530 }, { offsetMinutes: 0 }, { time: '2026-03-09T08:00:00Z' }],
        organizer: { name: 'Byron, Ada', email: 'ada@example.com' },
        attendees: [{ name: 'Ben "B" Okafor' }],
      }),
    ],
  ])('writes %s so that it reads back unchanged', (_, event) => {
    expect(JSON.stringify(parseEvents(formatEvents(event)))).toBe(JSON.stringify([event]));
  });

  test('keeps the calendar of each event in a file with several', () => {
    const text = formatEvents(createEvent(), createEvent({ calendar: { title: 'Home' } }));

    expect(parseEvents(text).map(({ calendar }) => calendar.title)).toEqual(['Work', 'Home']);
  });

  test('defines each zone, so that a reader without a zone database gets the same instants', () => {
    const events = [
      createEvent(),
      createEvent({ start: '2026-07-01T07:00:00Z', end: '2026-07-01T08:00:00Z' }),
    ];
    const components = ICAL.Component.fromString(formatEvents(...events)).getAllSubcomponents('vevent');

    const startTimesMs = components.map(
      (component) => new ICAL.Event(component).startDate.toUnixTime() * 1_000,
    );

    expect(startTimesMs).toEqual(events.map(({ start }) => Date.parse(start)));
  });

  test('keeps an instant in the hour that repeats in autumn', () => {
    const event = createEvent({ start: '2026-10-25T01:30:00Z', end: '2026-10-25T02:00:00Z' });

    expect(parseEvents(formatEvents(event))).toMatchObject([{ start: event.start, end: event.end }]);
  });
});

describe('parseIcalendar', () => {
  test('finds the IANA zone for a zone that Outlook defines', () => {
    const createObservance = (name: string, month: number, from: string, to: string): string[] => [
      `BEGIN:${name}`,
      'DTSTART:16010101T020000',
      `TZOFFSETFROM:${from}`,
      `TZOFFSETTO:${to}`,
      `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
      `END:${name}`,
    ];
    const text = createFile(
      ['BEGIN:VTIMEZONE', 'TZID:W. Europe Standard Time'],
      createObservance('STANDARD', 10, '+0200', '+0100'),
      createObservance('DAYLIGHT', 3, '+0100', '+0200'),
      ['END:VTIMEZONE'],
      createVevent('DTSTART;TZID="W. Europe Standard Time":20260324T090000', 'RRULE:FREQ=WEEKLY;COUNT=2'),
    );

    expect(listStarts(text)).toEqual(['2026-03-24T08:00:00Z', '2026-03-31T07:00:00Z']);
  });

  test('applies exclusions and an end that are written in other forms than the start', () => {
    const text = createFile(
      createVevent(
        'DTSTART;TZID=Asia/Tokyo:20260301T003000',
        'RRULE:FREQ=DAILY;UNTIL=20260305',
        'EXDATE:20260301T153000Z',
        'EXDATE;VALUE=DATE:20260303,20260304',
      ),
    );

    expect(listStarts(text)).toEqual(['2026-02-28T15:30:00Z', '2026-03-04T15:30:00Z']);
  });

  test('treats a canceled occurrence as deleted', () => {
    const text = createFile(
      createVevent('UID:a', 'RECURRENCE-ID:20260302T090000Z', 'DTSTART:20260302T090000Z', 'STATUS:CANCELLED'),
      createVevent('UID:a', 'DTSTART:20260301T090000Z', 'RRULE:FREQ=DAILY;COUNT=2'),
    );

    expect(listStarts(text)).toEqual(['2026-03-01T09:00:00Z']);
  });

  test('makes a date without an end one day long', () => {
    expect(parseEvents(createFile(createVevent('DTSTART:20260301')))).toMatchObject([
      { start: '2026-03-01', end: '2026-03-02' },
    ]);
  });

  test('keeps an event whose RDATE is only a time of day', () => {
    const text = createFile(createVevent('DTSTART:20260301T090000Z', 'RDATE;VALUE=TIME:110000Z'));

    expect(listStarts(text)).toEqual(['2026-03-01T09:00:00Z']);
  });

  test('counts an alarm at the end from the start', () => {
    const alarm = ['BEGIN:VALARM', 'ACTION:DISPLAY', 'TRIGGER;RELATED=END:-PT5M', 'END:VALARM'];
    const text = createFile(createVevent('DTSTART:20260301T090000Z', 'DURATION:PT1H', ...alarm));

    expect(parseEvents(text)[0]?.alarms).toEqual([{ offsetMinutes: 55 }]);
  });

  test('keeps the alarms of a file whose lines end in spaces', () => {
    expect(parseEvents(formatEvents(WEEKLY_SERIES).replaceAll('\r\n', ' \r\n'))).toEqual([WEEKLY_SERIES]);
  });

  test('reads a file with a byte order mark and LF line ends', () => {
    expect(parseEvents(`\uFEFF${formatEvents(WEEKLY_SERIES).replaceAll('\r\n', '\n')}`)).toEqual([
      WEEKLY_SERIES,
    ]);
  });

  test.each([
    ['no start', []],
    ['an impossible date', ['DTSTART:20260231T090000Z']],
    ['an end before its start', ['DTSTART:20260302T090000Z', 'DTEND:20260301T090000Z']],
    ['an undefined zone', ['DTSTART;TZID=Nowhere:20260301T090000']],
    ['a rule that matches no date', ['DTSTART:20260301T090000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']],
    ['a line that is no property', ['no colon here']],
  ])('reports an event with %s by name, and reads the next one', (_, lines) => {
    const text = createFile(
      createVevent('SUMMARY:Bad', ...lines),
      createVevent('SUMMARY:Good', 'DTSTART:20260301'),
    );

    expect(parseIcalendar(text, 'File')).toMatchObject([
      { name: 'Bad', error: { code: 'malformed_record' } },
      { content: { title: 'Good' } },
    ]);
  });
});

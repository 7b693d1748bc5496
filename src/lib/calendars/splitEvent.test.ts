import fc from 'fast-check';

import { createEvent, WEEKLY_SERIES } from '@dev/testing/recordFixtures';

import type { CalendarEvent, RecurrenceRule } from './calendarEvent';
import { addToEventTime } from './eventTime';
import { listOccurrences, listRuleStarts } from './occurrences';
import { splitEvent } from './splitEvent';
import { DAY_MS } from './timeZones';

const END_MS = Date.UTC(2029, 0);

function listStarts(events: CalendarEvent[]): string[] {
  return events.flatMap((event) => listOccurrences(event, END_MS).map(({ start }) => start)).sort();
}

const seriesArbitrary = fc
  .record({
    start: fc.constantFrom(
      '2026-01-31T22:30:00Z',
      '2026-03-29T00:30:00Z',
      '2024-02-29',
      '2026-03-10T09:00:00',
    ),
    days: fc.constantFrom<Omit<RecurrenceRule, 'interval'>>(
      { frequency: 'daily' },
      { frequency: 'weekly' },
      { frequency: 'weekly', weekdays: ['MO', 'TH', 'SU'] },
      { frequency: 'monthly' },
      { frequency: 'monthly', weekdays: ['-1FR'] },
      { frequency: 'yearly' },
    ),
    interval: fc.integer({ min: 1, max: 3 }),
    end: fc.constantFrom('count', 'until', 'none'),
    excludedIndexes: fc.subarray([0, 1, 4, 9]),
    hasAdditionalStart: fc.boolean(),
  })
  .map(({ start, days, interval, end, excludedIndexes, hasAdditionalStart }) => {
    const until = end === 'until' ? addToEventTime(start, 400 * DAY_MS) : undefined;
    const rule = { ...days, interval, until, count: end === 'count' ? 12 : undefined };
    const event = createEvent({ start, end: addToEventTime(start, DAY_MS), recurrence: { rule } });
    const excludedStarts = listRuleStarts(event, END_MS).filter((_, index) =>
      excludedIndexes.includes(index),
    );
    const additionalStarts = hasAdditionalStart ? [addToEventTime(start, 41 * DAY_MS)] : [];
    return createEvent({ ...event, recurrence: { rule, excludedStarts, additionalStarts } });
  });

test.each(['exceptions', 'basic'] as const)(
  'keeps the occurrences of any series with %s support',
  (support) => {
    const isBeforeEnd = (start: string): boolean => start < '2029';
    fc.assert(
      fc.property(seriesArbitrary, (event) => {
        expect(listStarts(splitEvent(event, support, END_MS)).filter(isBeforeEnd)).toEqual(
          listStarts([event]),
        );
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);

test('keeps the occurrences after the last exception as a series with basic support', () => {
  expect(splitEvent(WEEKLY_SERIES, 'basic', END_MS).at(-1)).toMatchObject({
    start: '2026-04-07T07:00:00Z',
    recurrence: { rule: { frequency: 'weekly', count: 4 } },
  });
});

test('writes an endless rule with two weekdays as two endless series with basic support', () => {
  const event = createEvent({ recurrence: { rule: { frequency: 'weekly', weekdays: ['TU', 'TH'] } } });

  expect(splitEvent(event, 'basic', END_MS).map(({ recurrence }) => recurrence?.rule)).toEqual([
    { frequency: 'weekly', interval: 1 },
    { frequency: 'weekly', interval: 1 },
  ]);
});

test('repeats 29 February in leap years only', () => {
  const event = createEvent({
    start: '2024-02-29',
    end: '2024-03-01',
    recurrence: { rule: { frequency: 'yearly' } },
  });

  expect(listStarts([event])).toEqual(['2024-02-29', '2028-02-29']);
});

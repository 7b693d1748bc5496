import { createCalendarEvent } from './calendarEvent';
import { selectMissingEvents } from './eventMatching';

test('can yield at each occurrence of a long series', async () => {
  const series = createCalendarEvent({
    calendar: { title: 'Work' },
    start: '2026-01-01',
    end: '2026-01-02',
    recurrence: { rule: { frequency: 'daily', interval: 1, count: 300 } },
  });
  const scope = { timeZone: 'UTC', endMs: Date.UTC(2027, 0) };
  const yieldIfDue = jest.fn(async () => {});

  const missing = await selectMissingEvents(
    [{ event: series, deviceIds: ['a'] }],
    [series],
    scope,
    yieldIfDue,
  );

  expect(missing.size).toBe(0);
  expect(yieldIfDue.mock.calls.length).toBeGreaterThanOrEqual(300);
});

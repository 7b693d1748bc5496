import { inferTimeZone } from './inferTimeZone';
import { getOffsetMs, MINUTE_MS, resolveTimeZone } from './timeZones';

const SUMMER_MS = Date.UTC(2026, 6);

// Hermes accepts only the zones in the system's list.
beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (/^(Etc|US)\/|Kolkata|Kyiv/.test(options?.timeZone ?? '')) throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locale, options);
  });
});

test.each([
  ['Asia/Kolkata', 330],
  ['Europe/Kyiv', 180],
  ['US/Pacific', -420],
  ['Etc/GMT-9', 540],
  ['Etc/GMT+5', -300],
  ['Etc/UTC', 0],
])('knows the offset of %s on a phone that lacks the name', (timeZone, offsetMinutes) => {
  expect(getOffsetMs(timeZone, SUMMER_MS)).toBe(offsetMinutes * MINUTE_MS);
});

test('resolves a renamed zone to the name that the phone has', () => {
  expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
});

test('infers a fixed zone for a series from Tokyo on a phone in Berlin', () => {
  expect(inferTimeZone(['2026-01-05T00:00:00Z', '2026-07-06T00:00:00Z'], 'GMT+9', 'Europe/Berlin')).toBe(
    'Etc/GMT-9',
  );
});

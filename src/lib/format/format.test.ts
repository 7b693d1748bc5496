import {
  formatApproximateDuration,
  formatBytes,
  formatDuration,
  formatPercent,
  formatRelativeTime,
  formatTime,
  setClockFormat,
} from '.';

afterEach(() => setClockFormat(true));

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [340_200, '340 KB'],
  [999_999, '1 MB'],
  [31_440_000_000, '31.4 GB'],
  [100_000_000_000, '100 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0.29, '29%'],
  [0.9999, '99%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});

test.each([
  [15_200, '0:15'],
  [59_700, '1:00'],
  [3_723_000, '1:02:03'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [20_000, 'under a minute'],
  [250_000, '4 min'],
  [3_590_000, '1 h'],
  [7_500_000, '2 h 5 min'],
])('formats an estimate of %d ms as %s', (durationMs, expected) => {
  expect(formatApproximateDuration(durationMs)).toBe(expected);
});

test.each([
  ['2027-01-10T11:59:30', 'Just now'],
  ['2027-01-10T09:38:00', 'Today, 09:38'],
  ['2027-01-09T21:04:00', 'Yesterday, 21:04'],
  ['2027-01-02T08:00:00', '2 Jan'],
  ['2026-12-24T08:00:00', '24 Dec 2026'],
])('formats the local time %s relative to noon on 2027-01-10 as %s', (localTime, expected) => {
  expect(formatRelativeTime(Date.parse(localTime), Date.parse('2027-01-10T12:00:00'))).toBe(expected);
});

test.each([
  ['2027-01-10T00:05:00', '12:05\u00A0AM'],
  ['2027-01-10T21:04:00', '9:04\u00A0PM'],
])('formats the local time %s on a 12-hour clock as %s', (localTime, expected) => {
  setClockFormat(false);

  expect(formatTime(Date.parse(localTime))).toBe(expected);
});

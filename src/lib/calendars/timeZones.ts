import { memoize } from 'es-toolkit';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Shorter than the time between two clock changes in any zone. */
const OFFSET_CACHE_INTERVAL_MS = 14 * DAY_MS;

/** One zone for each widely used combination of offset and clock-change dates. */
export const COMMON_TIME_ZONES = [
  'UTC',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'America/Anchorage',
  'America/Halifax',
  'America/Santiago',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Athens',
  'Africa/Cairo',
  'Asia/Jerusalem',
  'Australia/Adelaide',
  'Australia/Sydney',
  'Pacific/Auckland',
];

/** A phone can know a renamed zone under only one of its two names. */
const RENAMED_TIME_ZONES = [
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/New_York', 'US/Eastern'],
  ['America/Chicago', 'US/Central'],
  ['America/Denver', 'US/Mountain'],
  ['America/Los_Angeles', 'US/Pacific'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['UTC', 'Etc/UTC'],
];

/** The zones of whole hours without clock changes, whose sign is inverted. Hermes on iOS can reject them. */
const FIXED_TIME_ZONE_PATTERN = /^Etc\/GMT([+-]\d\d?)?$/;

// Intl calls cross into native code on Hermes, and a long series needs thousands of offsets.
const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    }),
);

function isKnownToIntl(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/**
 * Returns the name under which this phone knows the IANA zone `name`, if it does.
 * Rejects abbreviations such as `EST`, which Intl accepts as zones without clock changes.
 */
export const resolveTimeZone = memoize((name: string): string | undefined => {
  if (name !== 'UTC' && !name.includes('/')) return undefined;
  if (FIXED_TIME_ZONE_PATTERN.test(name)) return name;
  return [name, ...(RENAMED_TIME_ZONES.find((names) => names.includes(name)) ?? [])].find(isKnownToIntl);
});

export function isIanaTimeZone(name: string): boolean {
  return resolveTimeZone(name) !== undefined;
}

function computeOffsetMs(timeZone: string, epochMs: number): number {
  const fixedZone = FIXED_TIME_ZONE_PATTERN.exec(timeZone);
  if (fixedZone) return (0 - Number(fixedZone[1] ?? 0)) * 60 * MINUTE_MS;
  const fields =
    getFormatter(resolveTimeZone(timeZone) ?? timeZone)
      .format(epochMs)
      .match(/\d+/g)
      ?.map(Number) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0, second = 0] = fields;
  // Some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(epochMs / 1_000) * 1_000;
}

const getIntervalOffsetReader = memoize((timeZone: string) =>
  memoize((intervalIndex: number) => computeOffsetMs(timeZone, intervalIndex * OFFSET_CACHE_INTERVAL_MS)),
);

export function getOffsetMs(timeZone: string, epochMs: number): number {
  const getIntervalOffsetMs = getIntervalOffsetReader(timeZone);
  const intervalIndex = Math.floor(epochMs / OFFSET_CACHE_INTERVAL_MS);
  const offsetMs = getIntervalOffsetMs(intervalIndex);
  return offsetMs === getIntervalOffsetMs(intervalIndex + 1) ? offsetMs : computeOffsetMs(timeZone, epochMs);
}

/** Returns the time whose UTC fields equal what a clock in `timeZone` shows at `epochMs`. */
export function toWallClockMs(epochMs: number, timeZone: string): number {
  return epochMs + getOffsetMs(timeZone, epochMs);
}

/** As in RFC 5545, a repeated time means its first instance, and a skipped one uses the offset before the gap. */
export function fromWallClockMs(wallClockMs: number, timeZone: string): number {
  const earlierMs = wallClockMs - getOffsetMs(timeZone, wallClockMs - DAY_MS);
  const laterMs = wallClockMs - getOffsetMs(timeZone, wallClockMs + DAY_MS);
  if (toWallClockMs(earlierMs, timeZone) === wallClockMs) return earlierMs;
  return toWallClockMs(laterMs, timeZone) === wallClockMs ? laterMs : earlierMs;
}

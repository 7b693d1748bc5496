import { memoize, range } from 'es-toolkit';
import ICAL from 'ical.js';

import { AppError } from '@/lib/errors/appError';

import { formatEventTime, getTimeForm, parseEventTime, type EventTime } from '../eventTime';
import { COMMON_TIME_ZONES, fromWallClockMs, isIanaTimeZone } from '../timeZones';

export interface ZonedTime {
  time: EventTime;
  timeZone?: string;
}

/** Converts a jCal date or date-time, with the TZID of its property. */
export type TimeReader = (value: string, zoneId: string | undefined) => ZonedTime;

/** Also finds the zone in an id with a vendor's prefix, such as `/mozilla.org/20050126_1/Europe/Berlin`. */
function findIanaTimeZone(zoneId: string): string | undefined {
  const segments = zoneId.split('/');
  return segments.map((_, index) => segments.slice(index).join('/')).find(isIanaTimeZone);
}

function toDefinedEpochMs(wallClockMs: number, definition: ICAL.Timezone): number {
  const time = ICAL.Time.fromDateTimeString(formatEventTime(wallClockMs, 'floating'));
  return wallClockMs - definition.utcOffset(time) * 1_000;
}

/** Returns an IANA zone that agrees with `definition` in every week of `year`. */
function findEquivalentTimeZone(definition: ICAL.Timezone, year: number): string | undefined {
  const sampleTimesMs = range(52).map((weekIndex) => Date.UTC(year, 0, 1 + weekIndex * 7, 12));
  return COMMON_TIME_ZONES.find((timeZone) =>
    sampleTimesMs.every(
      (timeMs) => fromWallClockMs(timeMs, timeZone) === toDefinedEpochMs(timeMs, definition),
    ),
  );
}

/**
 * An IANA id wins over the file's VTIMEZONE, which is often out of date. `zoneBlocks` define the other
 * ids, such as Outlook's.
 */
export function createTimeReader(zoneBlocks: string[]): TimeReader {
  const getDefinedZone = memoize((zoneId: string) => {
    const component = zoneBlocks
      .map((block) => ICAL.Component.fromString(block))
      .find((candidate) => candidate.getFirstPropertyValue('tzid') === zoneId);
    if (!component)
      throw new AppError('malformed_record', 'A TZID is neither an IANA zone nor defined in the file');
    const definition = new ICAL.Timezone(component);
    return { definition, getTimeZone: memoize((year: number) => findEquivalentTimeZone(definition, year)) };
  });

  return (value, zoneId) => {
    // ical.js types a date that lacks VALUE=DATE as a date-time with empty fields.
    const time = value.replace(/T::$/, '');
    const wallClockMs = parseEventTime(time);
    const form = getTimeForm(time);
    if (Number.isNaN(wallClockMs) || formatEventTime(wallClockMs, form) !== time) {
      throw new AppError('malformed_record', 'A date is not a valid YYYYMMDD or YYYYMMDDTHHMMSS');
    }
    if (form === 'instant') return { time, timeZone: 'UTC' };
    if (form === 'date' || zoneId === undefined) return { time };

    const timeZone = findIanaTimeZone(zoneId.trim());
    if (timeZone)
      return { time: formatEventTime(fromWallClockMs(wallClockMs, timeZone), 'instant'), timeZone };
    const { definition, getTimeZone } = getDefinedZone(zoneId);
    return {
      time: formatEventTime(toDefinedEpochMs(wallClockMs, definition), 'instant'),
      timeZone: getTimeZone(new Date(wallClockMs).getUTCFullYear()),
    };
  };
}

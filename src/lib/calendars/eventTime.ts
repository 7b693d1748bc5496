import { DAY_MS, fromWallClockMs } from './timeZones';

/**
 * One of three forms: a date (`2027-03-04`), a floating time that is the same on every clock
 * (`2027-03-04T09:00:00`), or an instant (`2027-03-04T08:00:00Z`). Times of one form sort as text.
 */
export type EventTime = string;
export type TimeForm = 'date' | 'floating' | 'instant';

/** The end is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

const BACKUP_YEARS_BACK = 40;
const BACKUP_YEARS_AHEAD = 10;

export function getTimeForm(time: EventTime): TimeForm {
  if (!time.includes('T')) return 'date';
  return time.endsWith('Z') ? 'instant' : 'floating';
}

/** Reads every form as UTC, which suits arithmetic and comparison within one form. */
export function parseEventTime(time: EventTime): number {
  return Date.parse(getTimeForm(time) === 'floating' ? `${time}Z` : time);
}

/** The inverse of `parseEventTime`. */
export function formatEventTime(timeMs: number, form: TimeForm): EventTime {
  const isoText = new Date(timeMs).toISOString();
  if (form === 'date') return isoText.slice(0, 10);
  return isoText.slice(0, 19) + (form === 'instant' ? 'Z' : '');
}

export function addToEventTime(time: EventTime, durationMs: number): EventTime {
  return formatEventTime(parseEventTime(time) + durationMs, getTimeForm(time));
}

/** Returns the instant of `time` for someone in `timeZone`. */
export function toEpochMs(time: EventTime, timeZone: string): number {
  const timeMs = parseEventTime(time);
  return getTimeForm(time) === 'instant' ? timeMs : fromWallClockMs(timeMs, timeZone);
}

/** Whole years, so that an unchanged series reads the same on every day of a year. */
export function getBackupRange(nowMs: number): TimeRange {
  const year = new Date(nowMs).getUTCFullYear();
  return {
    startMs: Date.UTC(year - BACKUP_YEARS_BACK, 0),
    endMs: Date.UTC(year + BACKUP_YEARS_AHEAD + 1, 0),
  };
}

/** Returns the range that includes `time` in every time zone. */
export function getRangeAround(time: EventTime): TimeRange {
  return { startMs: parseEventTime(time) - DAY_MS, endMs: parseEventTime(time) + DAY_MS };
}

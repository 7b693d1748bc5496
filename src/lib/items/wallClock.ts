import { UTCDate } from '@date-fns/utc';
import { clamp } from 'es-toolkit';

import type { ItemMetadata } from './itemMetadata';

// A wall-clock time is the time whose UTC fields equal what a clock showed where an item was taken.
// It puts a photo under its own date in every time zone.

const MIN_TIME_MS = Date.UTC(1800, 0);
const MAX_TIME_MS = Date.UTC(9999, 0);

export function getWallClockTimeMs(metadata: ItemMetadata): number {
  const timeMs = (metadata.takenAtMs ?? metadata.modifiedAtMs) + (metadata.utcOffsetMinutes ?? 0) * 60_000;
  return clamp(Math.round(timeMs), MIN_TIME_MS, MAX_TIME_MS);
}

/** Returns a date that formats as the wall-clock time. */
export function toWallClockDate(wallClockTimeMs: number): Date {
  return new UTCDate(wallClockTimeMs);
}

/** Returns the number of months since January of the year 0. */
export function getMonthIndex(wallClockTimeMs: number): number {
  const date = new Date(wallClockTimeMs);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function getMonthDate(monthIndex: number): Date {
  return new UTCDate(Math.floor(monthIndex / 12), monthIndex % 12);
}

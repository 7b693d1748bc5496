import { fromWallClockMs, getOffsetMs, MINUTE_MS } from '@/lib/calendars/timeZones';

import type { ExifDate } from './exifDate';

const OFFSET_STEP_MINUTES = 15;
const MAX_OFFSET_MINUTES = 14 * 60;

interface CaptureTime {
  takenAtMs: number;
  utcOffsetMinutes: number;
}

/** The library's date is an instant, so a difference from the camera's clock in whole steps is the offset. */
function inferOffsetMinutes(wallClockMs: number, libraryTimeMs: number): number | null {
  const differenceMinutes = (wallClockMs - libraryTimeMs) / MINUTE_MS;
  const offsetMinutes = Math.round(differenceMinutes / OFFSET_STEP_MINUTES) * OFFSET_STEP_MINUTES;
  const isPlausible =
    Math.abs(differenceMinutes - offsetMinutes) < 1 && Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES;
  return isPlausible ? offsetMinutes : null;
}

/** The camera's own clock reading wins. Where nothing tells the offset, the phone's `timeZone` supplies it. */
export function getCaptureTime(
  exifDate: ExifDate | null,
  libraryTimeMs: number,
  timeZone: string,
): CaptureTime {
  if (!exifDate)
    return { takenAtMs: libraryTimeMs, utcOffsetMinutes: getOffsetMs(timeZone, libraryTimeMs) / MINUTE_MS };
  const { wallClockMs } = exifDate;
  const utcOffsetMinutes =
    exifDate.utcOffsetMinutes ??
    inferOffsetMinutes(wallClockMs, libraryTimeMs) ??
    (wallClockMs - fromWallClockMs(wallClockMs, timeZone)) / MINUTE_MS;
  return { takenAtMs: wallClockMs - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from '@/locales';

const JUST_NOW_MS = 60_000;

let timePattern = 'HH:mm';

/** Applies the phone's setting to every time that is formatted afterwards. */
export function setClockFormat(is24HourClock: boolean): void {
  timePattern = is24HourClock ? 'HH:mm' : 'h:mm\u00A0a';
}

/** "21:38", or "9:38 PM" on a 12-hour clock. */
export function formatTime(time: number | Date): string {
  return format(time, timePattern);
}

/** "2 Jan", or "2 Jan 2025" outside the year of `nowMs`. */
export function formatShortDate(time: number | Date, nowMs: number): string {
  return format(time, isSameYear(time, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** "Sat, 9 Jan", with the year outside the year of `nowMs`. */
export function formatMediumDate(time: number | Date, nowMs: number): string {
  return `${format(time, 'EEE')}, ${formatShortDate(time, nowMs)}`;
}

/** "Saturday, 9 January", with the year outside the year of `nowMs`. */
export function formatLongDate(time: number | Date, nowMs: number): string {
  return format(time, isSameYear(time, nowMs) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy');
}

/** "January 2027" */
export function formatMonth(time: number | Date): string {
  return format(time, 'MMMM yyyy');
}

/** "Jan 2027" */
export function formatShortMonth(time: number | Date): string {
  return format(time, 'MMM yyyy');
}

/** "Just now", "Today, 09:38", "Yesterday, 21:04", and a short date for any other day. */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  if (Math.abs(nowMs - timeMs) < JUST_NOW_MS) return i18n.t('common.time.justNow');
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) return i18n.t('common.time.today', { time: formatTime(timeMs) });
  if (dayCount === 1) return i18n.t('common.time.yesterday', { time: formatTime(timeMs) });
  return formatShortDate(timeMs, nowMs);
}

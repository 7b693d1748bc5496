import { isUndefined, omitBy } from 'es-toolkit';
import ICAL from 'ical.js';

import { AppError } from '@/lib/errors/appError';

import type { RecurrenceRule } from './calendarEvent';
import { formatEventTime, getTimeForm, parseEventTime, type EventTime } from './eventTime';
import { fromWallClockMs, toWallClockMs } from './timeZones';

/** A daily series of more than 130 years. */
const MAX_OCCURRENCE_COUNT = 50_000;

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;

export interface SeriesStart {
  start: EventTime;
  timeZone?: string;
}

/** Returns the date whose UTC fields are the wall clock time of the start. */
export function getWallClockStart({ start, timeZone = 'UTC' }: SeriesStart): Date {
  const timeMs = parseEventTime(start);
  return new Date(getTimeForm(start) === 'instant' ? toWallClockMs(timeMs, timeZone) : timeMs);
}

/** Returns the rule, without its end, as the value of a jCal `rrule` property. */
export function toJcalRule(rule: RecurrenceRule): Record<string, unknown> {
  const parts = {
    freq: rule.frequency.toUpperCase(),
    interval: rule.interval > 1 ? rule.interval : undefined,
    byday: rule.weekdays,
    bymonthday: rule.monthDays,
    bymonth: rule.months,
    byyearday: rule.yearDays,
    bysetpos: rule.setPositions,
    wkst: rule.weekStart,
  };
  return omitBy(parts, isUndefined);
}

/** ical.js never returns from a daily or weekly rule whose filters match no date, which these could be. */
export function assertRuleTerminates({
  frequency,
  interval,
  weekdays,
  monthDays,
  months,
  yearDays,
}: RecurrenceRule): void {
  if (frequency === 'monthly' || frequency === 'yearly') return;
  const hasUnreachableWeekdays =
    weekdays?.some((weekday) => weekday.length > 2) ||
    (weekdays && frequency === 'daily' && interval % 7 === 0);
  const hasUnreachableMonths = months && (interval > 4 || months.some((month) => month < 1 || month > 12));
  if (monthDays || yearDays || hasUnreachableWeekdays || hasUnreachableMonths) {
    throw new AppError('malformed_record', `Unsupported filter in a rule with frequency ${frequency}`);
  }
}

function createIterator(rule: RecurrenceRule, wallClockStart: Date): ICAL.RecurIterator {
  assertRuleTerminates(rule);
  // Without its month and day, ical.js moves a yearly 29 February to 1 March instead of leaving it out.
  const isPlainYearly = rule.frequency === 'yearly' && !rule.weekdays && !rule.monthDays && !rule.yearDays;
  const explicitRule = isPlainYearly
    ? {
        ...rule,
        months: rule.months ?? [wallClockStart.getUTCMonth() + 1],
        monthDays: [wallClockStart.getUTCDate()],
      }
    : rule;
  const start = ICAL.Time.fromDateTimeString(formatEventTime(wallClockStart.getTime(), 'floating'));
  return ICAL.Recur.fromData(toJcalRule(explicitRule)).iterator(start);
}

/** Yields the start of the series, and then each start that `rule` produces before `endMs`. */
export function* iterateRule(series: SeriesStart, rule: RecurrenceRule, endMs: number): Generator<EventTime> {
  const form = getTimeForm(series.start);
  const wallClockStart = getWallClockStart(series);
  const lastMs = Math.min(endMs - 1, rule.until ? parseEventTime(rule.until) : Infinity);
  const iterator = createIterator(rule, wallClockStart);
  yield series.start;

  let startCount = 1;
  while (startCount < (rule.count ?? Infinity)) {
    const next: ICAL.Time | null = iterator.next();
    if (!next) break;
    const wallClockMs = Date.UTC(next.year, next.month - 1, next.day, next.hour, next.minute, next.second);
    if (wallClockMs <= wallClockStart.getTime()) continue;
    const timeMs = form === 'instant' ? fromWallClockMs(wallClockMs, series.timeZone ?? 'UTC') : wallClockMs;
    if (timeMs > lastMs) break;
    startCount += 1;
    if (startCount > MAX_OCCURRENCE_COUNT) {
      throw new AppError('malformed_record', `The series has more than ${MAX_OCCURRENCE_COUNT} occurrences`);
    }
    yield formatEventTime(timeMs, form);
  }
}

import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import type { Alarm, Recurrence, RecurrenceRule } from '@/lib/calendars/calendarEvent';
import { addToEventTime, getTimeForm, parseEventTime, type EventTime } from '@/lib/calendars/eventTime';
import { WEEKDAYS } from '@/lib/calendars/expandRule';
import { DAY_MS } from '@/lib/calendars/timeZones';
import { formatLongDate, formatShortDate, formatTime, joinDetails } from '@/lib/format';
import { i18n } from '@/locales';

const { t } = i18n;

interface TimeSpan {
  start: EventTime;
  end: EventTime;
}

/** Dates and floating times are read in the phone's zone, so they show as they were written. */
export function toLocalTimeMs(time: EventTime): number {
  return parseISO(time).getTime();
}

/** "All day", "4 days" or "09:00 – 10:30", with the end's date when it is on another day. */
export function describeTimes({ start, end }: TimeSpan, nowMs: number): string {
  if (getTimeForm(start) === 'date') {
    const dayCount = (parseEventTime(end) - parseEventTime(start)) / DAY_MS;
    return dayCount > 1 ? t('records.event.dayCount', { count: dayCount }) : t('records.event.allDay');
  }
  const [startMs, endMs] = [toLocalTimeMs(start), toLocalTimeMs(end)];
  if (startMs === endMs) return formatTime(startMs);
  const endDate = isSameDay(startMs, endMs - 1) ? '' : `${formatShortDate(endMs, nowMs)}, `;
  return t('records.event.range', { start: formatTime(startMs), end: endDate + formatTime(endMs) });
}

export function describeDates({ start, end }: TimeSpan, nowMs: number): string {
  const firstDate = formatLongDate(toLocalTimeMs(start), nowMs);
  const lastDay = getTimeForm(start) === 'date' ? addToEventTime(end, -DAY_MS) : start;
  if (lastDay <= start) return firstDate;
  return t('records.event.range', { start: firstDate, end: formatLongDate(toLocalTimeMs(lastDay), nowMs) });
}

function describeWeekday(weekday: string): string {
  // 1 January 2023 was a Sunday.
  const name = format(new Date(2023, 0, 1 + WEEKDAYS.findIndex((code) => weekday.endsWith(code))), 'EEEE');
  const weekNumber = Number(weekday.slice(0, -2));
  if (weekNumber === -1) return t('records.event.lastWeekday', { weekday: name });
  return weekNumber > 0
    ? t('records.event.numberedWeekday', { count: weekNumber, ordinal: true, weekday: name })
    : name;
}

function describeRule({ frequency, interval, weekdays, setPositions }: RecurrenceRule): string {
  const rule = t(`records.event.every.${frequency}`, { count: interval });
  if (!weekdays || setPositions) return rule;
  return t('records.event.onDays', { rule, days: weekdays.map(describeWeekday).join(', ') });
}

export function describeRecurrence(recurrence: Recurrence, nowMs: number): { value: string; label: string } {
  const { rule, excludedStarts, overrides, additionalStarts } = recurrence;
  return {
    value: rule ? describeRule(rule) : t('records.event.frequencies.irregular'),
    label:
      joinDetails(
        rule?.count !== undefined && t('records.event.times', { count: rule.count }),
        rule?.until && t('records.event.until', { date: formatShortDate(toLocalTimeMs(rule.until), nowMs) }),
        excludedStarts.length > 0 && t('records.event.skippedCount', { count: excludedStarts.length }),
        overrides.length > 0 && t('records.event.changedCount', { count: overrides.length }),
        additionalStarts.length > 0 && t('records.event.addedCount', { count: additionalStarts.length }),
      ) || t('records.event.repeats'),
  };
}

export function describeAlarm(alarm: Alarm, nowMs: number): string {
  if ('time' in alarm) {
    const timeMs = toLocalTimeMs(alarm.time);
    return `${formatShortDate(timeMs, nowMs)}, ${formatTime(timeMs)}`;
  }
  if (alarm.offsetMinutes === 0) return t('records.event.alertAtStart');
  const minutes = Math.abs(alarm.offsetMinutes);
  const duration = formatDuration({
    days: Math.floor(minutes / 1_440),
    hours: Math.floor(minutes / 60) % 24,
    minutes: minutes % 60,
  });
  return t(alarm.offsetMinutes < 0 ? 'records.event.alertBefore' : 'records.event.alertAfter', { duration });
}

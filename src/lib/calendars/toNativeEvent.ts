import type { UnsupportedField } from '@/lib/records/createdRecord';
import { i18n } from '@/locales';

import { describePeople, type CalendarEvent, type RecurrenceRule } from './calendarEvent';
import { addToEventTime, getTimeForm, toEpochMs, type EventTime } from './eventTime';
import { WEEKDAYS } from './expandRule';
import { getNativeTimeZone } from './fromNativeEvent';
import type { NativeAlarm, NativeEvent, NativeRule, PhoneSettings } from './nativeCalendarApi';
import { DAY_MS, MINUTE_MS, resolveTimeZone } from './timeZones';

export function toNativeTime(time: EventTime, phone: PhoneSettings): string {
  return new Date(toEpochMs(time, getNativeTimeZone(getTimeForm(time), phone))).toISOString();
}

/** The last second before `date`, which is where iOS ends an all-day event. */
function toInclusiveEnd(date: EventTime, phone: PhoneSettings): string {
  return new Date(Date.parse(toNativeTime(date, phone)) - 1_000).toISOString();
}

function toNativeUntil(until: EventTime, phone: PhoneSettings): string {
  return getTimeForm(until) === 'date'
    ? toInclusiveEnd(addToEventTime(until, DAY_MS), phone)
    : toNativeTime(until, phone);
}

function toNativeWeekday(weekday: string): { dayOfTheWeek: number; weekNumber: number } {
  const daysAfterSunday = WEEKDAYS.findIndex((name) => weekday.endsWith(name));
  // Monday is written as 1, and Sunday as 7.
  return { dayOfTheWeek: daysAfterSunday || 7, weekNumber: Number(weekday.slice(0, -2)) };
}

function toNativeRule(rule: RecurrenceRule, phone: PhoneSettings): NativeRule {
  return {
    frequency: rule.frequency,
    interval: rule.interval,
    occurrence: rule.count,
    endDate: rule.until && toNativeUntil(rule.until, phone),
    daysOfTheWeek: rule.weekdays?.map(toNativeWeekday),
    daysOfTheMonth: rule.monthDays,
    monthsOfTheYear: rule.months,
    daysOfTheYear: rule.yearDays,
    setPositions: rule.setPositions,
  };
}

function toNativeAlarms(event: CalendarEvent, phone: PhoneSettings): NativeAlarm[] {
  if (phone.operatingSystem === 'ios') {
    return event.alarms.map((alarm) =>
      'time' in alarm
        ? { absoluteDate: toNativeTime(alarm.time, phone) }
        : { relativeOffset: alarm.offsetMinutes },
    );
  }
  const startMs = toEpochMs(event.start, phone.timeZone);
  return event.alarms.map((alarm) => ({
    relativeOffset:
      'time' in alarm
        ? Math.round((toEpochMs(alarm.time, phone.timeZone) - startMs) / MINUTE_MS)
        : alarm.offsetMinutes,
    // Android shows a notification only for this method.
    method: 'alert',
  }));
}

/** Participants are written as text, because a calendar account sends an invitation to each attendee. */
function getNotes(event: CalendarEvent, phone: PhoneSettings): string | undefined {
  const participants = describePeople(event).join(', ');
  const paragraphs = [
    event.notes,
    phone.operatingSystem === 'android' && event.url,
    participants && i18n.t('records.event.attendeesNote', { names: participants }),
  ];
  return paragraphs.filter(Boolean).join('\n\n') || undefined;
}

/** Both platforms throw on a zone that they do not know. An all-day event on iOS has none. */
function getTimeZone(event: CalendarEvent, phone: PhoneSettings): string | undefined {
  if (getTimeForm(event.start) === 'date') return phone.operatingSystem === 'android' ? 'UTC' : undefined;
  return resolveTimeZone(event.timeZone ?? '') ?? phone.timeZone;
}

export function toNativeEvent(event: CalendarEvent, phone: PhoneSettings): NativeEvent {
  const isIos = phone.operatingSystem === 'ios';
  const allDay = getTimeForm(event.start) === 'date';
  const rule = event.recurrence?.rule;
  const timeZone = getTimeZone(event, phone);
  return {
    title: event.title ?? '',
    startDate: toNativeTime(event.start, phone),
    endDate: allDay && isIos ? toInclusiveEnd(event.end, phone) : toNativeTime(event.end, phone),
    allDay,
    timeZone,
    endTimeZone: isIos ? undefined : timeZone,
    location: event.location,
    notes: getNotes(event, phone),
    url: isIos ? event.url : undefined,
    accessLevel: !isIos && event.isPrivate ? 'private' : undefined,
    availability: !isIos && event.availability === 'unavailable' ? 'busy' : event.availability,
    alarms: toNativeAlarms(event, phone),
    recurrenceRule: rule && toNativeRule(rule, phone),
  };
}

export function listUnsupportedEventFields(event: CalendarEvent, phone: PhoneSettings): UnsupportedField[] {
  const fields: UnsupportedField[] = [];
  if (event.url && phone.operatingSystem === 'android') fields.push('url');
  if (event.isPrivate && phone.operatingSystem === 'ios') fields.push('isPrivate');
  if (event.status !== 'confirmed') fields.push('status');
  if (describePeople(event).length > 0) fields.push('attendees');
  return fields;
}

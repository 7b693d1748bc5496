import type { Alarm, EventDetails, Person, RecurrenceRule } from './calendarEvent';
import { addToEventTime, formatEventTime, type EventTime, type TimeForm } from './eventTime';
import { WEEKDAYS } from './expandRule';
import type { NativeAlarm, NativeEvent, NativePerson, NativeRule, PhoneSettings } from './nativeCalendarApi';
import { DAY_MS, toWallClockMs } from './timeZones';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
const AVAILABILITIES = ['free', 'tentative', 'unavailable'] as const;
/** iOS spells `cancelled`, against the library's typings. */
const STATUSES = new Map<unknown, EventDetails['status']>([
  ['tentative', 'tentative'],
  ['canceled', 'canceled'],
  ['cancelled', 'canceled'],
]);

export function getNativeTimeForm(event: NativeEvent, phone: PhoneSettings): TimeForm {
  if (event.allDay) return 'date';
  return phone.operatingSystem === 'ios' && !event.timeZone ? 'floating' : 'instant';
}

/** The zone in which the phone writes dates and floating times: UTC for an Android all-day event, else its own. */
export function getNativeTimeZone(form: TimeForm, phone: PhoneSettings): string {
  return form === 'date' && phone.operatingSystem === 'android' ? 'UTC' : phone.timeZone;
}

export function fromNativeTime(isoText: string, form: TimeForm, phone: PhoneSettings): EventTime {
  const epochMs = Date.parse(isoText);
  return formatEventTime(
    form === 'instant' ? epochMs : toWallClockMs(epochMs, getNativeTimeZone(form, phone)),
    form,
  );
}

function getEnd(event: NativeEvent, form: TimeForm, phone: PhoneSettings): EventTime {
  const startMs = Date.parse(event.startDate);
  // An all-day event ends at the next midnight on Android, and a second before it on iOS.
  const endMs = Math.max(startMs, Date.parse(event.endDate) - (form === 'date' ? 1_000 : 0));
  const end = fromNativeTime(new Date(endMs).toISOString(), form, phone);
  return form === 'date' ? addToEventTime(end, DAY_MS) : end;
}

function fromNativeAlarm({ absoluteDate, relativeOffset }: NativeAlarm): Alarm {
  if (absoluteDate) return { time: formatEventTime(Date.parse(absoluteDate), 'instant') };
  return { offsetMinutes: Math.round(relativeOffset ?? 0) };
}

export function fromNativeDetails(occurrence: NativeEvent, phone: PhoneSettings): EventDetails {
  const form = getNativeTimeForm(occurrence, phone);
  return {
    title: occurrence.title ?? undefined,
    start: fromNativeTime(occurrence.startDate, form, phone),
    end: getEnd(occurrence, form, phone),
    location: occurrence.location ?? undefined,
    notes: occurrence.notes ?? undefined,
    url: occurrence.url ? encodeURI(occurrence.url) : undefined,
    availability: AVAILABILITIES.find((value) => value === occurrence.availability) ?? 'busy',
    status: STATUSES.get(occurrence.status) ?? 'confirmed',
    alarms: (occurrence.alarms ?? []).filter((alarm) => !alarm.structuredLocation).map(fromNativeAlarm),
  };
}

export function fromNativePerson({ name, email, url }: NativePerson): Person {
  return { name: name ?? undefined, email: email ?? url?.match(/^mailto:(.+)/i)?.[1] };
}

function omitEmptyList<Value>(values: Value[] | null | undefined): Value[] | undefined {
  return values?.length ? values : undefined;
}

export function fromNativeRule(
  rule: NativeRule,
  form: TimeForm,
  phone: PhoneSettings,
): RecurrenceRule | undefined {
  const frequency = FREQUENCIES.find((value) => value === rule.frequency);
  if (!frequency) return undefined;
  return {
    frequency,
    interval: rule.interval || 1,
    count: rule.occurrence || undefined,
    until: rule.endDate ? fromNativeTime(rule.endDate, form, phone) : undefined,
    weekdays: omitEmptyList(rule.daysOfTheWeek)?.map(
      ({ dayOfTheWeek, weekNumber }) => `${weekNumber || ''}${WEEKDAYS[dayOfTheWeek - 1]}`,
    ),
    monthDays: omitEmptyList(rule.daysOfTheMonth),
    months: omitEmptyList(rule.monthsOfTheYear),
    yearDays: omitEmptyList(rule.daysOfTheYear),
    setPositions: omitEmptyList(rule.setPositions),
  };
}

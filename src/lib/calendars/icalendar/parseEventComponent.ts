import ICAL from 'ical.js';

import { AppError } from '@/lib/errors/appError';

import type { Alarm, EventDetails, Person, RecurrenceRule } from '../calendarEvent';
import {
  addToEventTime,
  formatEventTime,
  getTimeForm,
  parseEventTime,
  toEpochMs,
  type EventTime,
} from '../eventTime';
import { getWallClockStart } from '../expandRule';
import { DAY_MS, MINUTE_MS } from '../timeZones';
import type { TimeReader, ZonedTime } from './timeReader';

/** The value of a jCal `rrule` property. */
type JcalRule = Partial<Record<string, string | number | (string | number)[]>>;

const STATUSES = new Map<string, EventDetails['status']>([
  ['TENTATIVE', 'tentative'],
  ['CANCELLED', 'canceled'],
]);

/** Returns the jCal values, before ical.js turns them into objects with its own zone handling. */
function listRawValues(property: ICAL.Property | null): unknown[] {
  return (property?.toJSON() as unknown[] | undefined)?.slice(3) ?? [];
}

export function getText(component: ICAL.Component, name: string): string | undefined {
  const [value] = listRawValues(component.getFirstProperty(name));
  return typeof value === 'string' ? value : undefined;
}

/** A period counts as its start. */
export function listTimes(component: ICAL.Component, name: string, readTime: TimeReader): ZonedTime[] {
  return component
    .getAllProperties(name)
    .flatMap((property) =>
      (listRawValues(property) as (string | string[])[]).map((value) =>
        readTime([value].flat()[0] ?? '', property.getFirstParameter('tzid')),
      ),
    );
}

export function getStart(component: ICAL.Component, readTime: TimeReader): ZonedTime {
  const [start] = listTimes(component, 'dtstart', readTime);
  if (!start) throw new AppError('malformed_record', 'The VEVENT has no DTSTART');
  return start;
}

/** Converts `time` to the form of `start`, because exporters mix dates, floating times and instants in one event. */
export function alignTime({ time, timeZone }: ZonedTime, start: ZonedTime): EventTime {
  const form = getTimeForm(start.time);
  if (getTimeForm(time) === form) return time;
  const wallClockMs = getWallClockStart({ start: time, timeZone }).getTime();
  const startWallClockMs = getWallClockStart({ start: start.time, timeZone: start.timeZone }).getTime();
  const timeOfDayMs = getTimeForm(time) === 'date' ? ((startWallClockMs % DAY_MS) + DAY_MS) % DAY_MS : 0;
  const alignedTime = formatEventTime(wallClockMs + timeOfDayMs, form === 'date' ? 'date' : 'floating');
  return form === 'instant'
    ? formatEventTime(toEpochMs(alignedTime, start.timeZone ?? 'UTC'), form)
    : alignedTime;
}

function parseDurationMs(text: string): number {
  return ICAL.Duration.fromString(text).toSeconds() * 1_000;
}

function getEnd(component: ICAL.Component, start: ZonedTime, readTime: TimeReader): EventTime {
  const [statedEnd] = listTimes(component, 'dtend', readTime);
  const end = statedEnd
    ? alignTime(statedEnd, start)
    : addToEventTime(start.time, parseDurationMs(getText(component, 'duration') ?? 'PT0S'));
  return getTimeForm(start.time) === 'date' && end === start.time ? addToEventTime(end, DAY_MS) : end;
}

function parseAlarm(alarm: ICAL.Component, durationMs: number, readTime: TimeReader): Alarm[] {
  const trigger = alarm.getFirstProperty('trigger');
  // Apple writes a placeholder with the action NONE where the user removed the default alarm.
  if (!trigger || getText(alarm, 'action') === 'NONE') return [];
  if (trigger.type !== 'duration') return listTimes(alarm, 'trigger', readTime).map(({ time }) => ({ time }));
  const originMs = trigger.getFirstParameter('related')?.toUpperCase() === 'END' ? durationMs : 0;
  return [
    { offsetMinutes: Math.round((originMs + parseDurationMs(getText(alarm, 'trigger') ?? '')) / MINUTE_MS) },
  ];
}

export function parseDetails(component: ICAL.Component, readTime: TimeReader): EventDetails {
  const start = getStart(component, readTime);
  const end = getEnd(component, start, readTime);
  const durationMs = parseEventTime(end) - parseEventTime(start.time);
  const busyStatus = getText(component, 'x-microsoft-cdo-busystatus');
  const isFree = getText(component, 'transp')?.toUpperCase() === 'TRANSPARENT';
  return {
    title: getText(component, 'summary'),
    start: start.time,
    end,
    location: getText(component, 'location'),
    notes: getText(component, 'description'),
    url: getText(component, 'url'),
    availability: isFree
      ? 'free'
      : busyStatus === 'TENTATIVE'
        ? 'tentative'
        : busyStatus === 'OOF'
          ? 'unavailable'
          : 'busy',
    status: STATUSES.get(getText(component, 'status')?.toUpperCase() ?? '') ?? 'confirmed',
    alarms: component
      .getAllSubcomponents('valarm')
      .flatMap((alarm) => parseAlarm(alarm, durationMs, readTime)),
  };
}

export function parsePeople(component: ICAL.Component, name: string): Person[] {
  return component.getAllProperties(name).map((property) => ({
    name: property.getFirstParameter('cn'),
    email: /^mailto:(.+)/i.exec(String(property.getFirstValue()))?.[1],
  }));
}

export function parseRule(
  component: ICAL.Component,
  start: ZonedTime,
  readTime: TimeReader,
): RecurrenceRule | undefined {
  const rule = listRawValues(component.getFirstProperty('rrule'))[0] as JcalRule | undefined;
  if (!rule) return undefined;
  const unsupportedPart = ['byweekno', 'byhour', 'byminute', 'bysecond'].find(
    (part) => rule[part] !== undefined,
  );
  if (unsupportedPart)
    throw new AppError('malformed_record', `Phones cannot hold the RRULE part ${unsupportedPart}`);
  const getNumbers = (part: string): number[] | undefined =>
    rule[part] === undefined ? undefined : [rule[part]].flat().map(Number);
  const weekStart = typeof rule.wkst === 'number' ? ICAL.Recur.numericDayToIcalDay(rule.wkst) : rule.wkst;
  // `createCalendarEvent` validates the values that these casts assume.
  return {
    frequency: String(rule.freq).toLowerCase() as RecurrenceRule['frequency'],
    interval: Number(rule.interval ?? 1),
    count: getNumbers('count')?.[0],
    until: rule.until === undefined ? undefined : alignTime(readTime(String(rule.until), undefined), start),
    weekdays:
      rule.byday === undefined ? undefined : [rule.byday].flat().map((day) => String(day).replace('+', '')),
    monthDays: getNumbers('bymonthday'),
    months: getNumbers('bymonth'),
    yearDays: getNumbers('byyearday'),
    setPositions: getNumbers('bysetpos'),
    weekStart: weekStart === 'MO' ? undefined : (weekStart as RecurrenceRule['weekStart']),
  };
}

import { groupBy, uniqBy } from 'es-toolkit';
import ICAL from 'ical.js';

import type { Alarm, CalendarEvent, EventDetails, Person } from '../calendarEvent';
import { formatEventTime, getBackupRange, getTimeForm, parseEventTime, type EventTime } from '../eventTime';
import { toJcalRule } from '../expandRule';
import { DAY_MS, fromWallClockMs, isIanaTimeZone, toWallClockMs } from '../timeZones';
import { createTimeZoneComponent, type JcalComponent, type JcalProperty } from './timeZoneComponent';

export interface IdentifiedEvent {
  uid: string;
  event: CalendarEvent;
}

const LAST_LINE = 'END:VCALENDAR\r\n';
const STATUS_VALUES = { confirmed: undefined, tentative: 'TENTATIVE', canceled: 'CANCELLED' };
const BUSY_STATUS_VALUES = { busy: undefined, free: undefined, tentative: 'TENTATIVE', unavailable: 'OOF' };

function getNamedTimeZone({ timeZone }: CalendarEvent): string | undefined {
  return timeZone && timeZone !== 'UTC' && isIanaTimeZone(timeZone) ? timeZone : undefined;
}

function toSingleLine(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

/** ical.js escapes only the properties that it knows. */
function createText(name: string, text: string): JcalProperty {
  return name.startsWith('x-')
    ? [name, {}, 'unknown', toSingleLine(text).replace(/[\\,;]/g, '\\$&')]
    : [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function createTexts(texts: Record<string, string | undefined>): JcalProperty[] {
  return Object.entries(texts).flatMap(([name, text]) => (text ? [createText(name, text)] : []));
}

function createTime(name: string, time: EventTime, timeZone?: string): JcalProperty {
  const form = getTimeForm(time);
  if (form !== 'instant' || !timeZone) return [name, {}, form === 'date' ? 'date' : 'date-time', time];
  const wallClockMs = toWallClockMs(parseEventTime(time), timeZone);
  // The second instance of the hour that repeats in autumn has no local spelling.
  if (fromWallClockMs(wallClockMs, timeZone) !== parseEventTime(time)) return createTime(name, time);
  return [name, { tzid: timeZone }, 'date-time', formatEventTime(wallClockMs, 'floating')];
}

function createAlarm(alarm: Alarm): JcalComponent {
  const trigger: JcalProperty =
    'time' in alarm
      ? createTime('trigger', alarm.time)
      : ['trigger', {}, 'duration', ICAL.Duration.fromSeconds(alarm.offsetMinutes * 60).toString()];
  return ['valarm', [...createTexts({ action: 'DISPLAY', description: 'Reminder' }), trigger], []];
}

/** SCHEDULE-AGENT=NONE tells a calendar server to send no invitation (RFC 6638). */
function createPerson(name: string, person: Person): JcalProperty {
  const parameters = { ...(person.name && { cn: toSingleLine(person.name) }), 'schedule-agent': 'NONE' };
  return [
    name,
    parameters,
    'cal-address',
    person.email ? `mailto:${toSingleLine(person.email)}` : 'invalid:nomail',
  ];
}

function createEventComponent(
  details: EventDetails,
  timeZone: string | undefined,
  properties: JcalProperty[],
): JcalComponent {
  const detailProperties: JcalProperty[] = [
    createTime('dtstart', details.start, timeZone),
    createTime('dtend', details.end, timeZone),
    ...createTexts({
      summary: details.title,
      location: details.location,
      description: details.notes,
      status: STATUS_VALUES[details.status],
      transp: details.availability === 'free' ? 'TRANSPARENT' : undefined,
      'x-microsoft-cdo-busystatus': BUSY_STATUS_VALUES[details.availability],
    }),
  ];
  if (details.url) detailProperties.push(['url', {}, 'uri', toSingleLine(details.url)]);
  return ['vevent', [...properties, ...detailProperties], details.alarms.map(createAlarm)];
}

function createEventComponents({ uid, event }: IdentifiedEvent, nowMs: number): JcalComponent[] {
  const timeZone = getNamedTimeZone(event);
  const { rule, additionalStarts = [], excludedStarts = [], overrides = [] } = event.recurrence ?? {};
  const sharedProperties = [
    ...createTexts({ uid, 'x-copal-calendar': event.calendar.title, class: event.isPrivate && 'PRIVATE' }),
    createTime('dtstamp', formatEventTime(nowMs, 'instant')),
    ...(event.organizer ? [createPerson('organizer', event.organizer)] : []),
    ...event.attendees.map((attendee) => createPerson('attendee', attendee)),
  ];
  const seriesProperties = [
    ...additionalStarts.map((start) => createTime('rdate', start, timeZone)),
    ...excludedStarts.map((start) => createTime('exdate', start, timeZone)),
  ];
  if (rule) {
    const end = rule.count ? { count: rule.count } : rule.until && { until: rule.until };
    seriesProperties.unshift(['rrule', {}, 'recur', { ...toJcalRule(rule), ...end }]);
  }
  return [
    createEventComponent(event, timeZone, [...sharedProperties, ...seriesProperties]),
    ...overrides.map((override) =>
      createEventComponent(override, timeZone, [
        ...sharedProperties,
        createTime('recurrence-id', override.originalStart, timeZone),
      ]),
    ),
  ];
}

function* iterateTimeZoneComponents(events: CalendarEvent[], nowMs: number): Generator<JcalComponent> {
  const eventsByZone = groupBy(events.filter(getNamedTimeZone), (event) => event.timeZone ?? '');
  for (const [timeZone, zoneEvents] of Object.entries(eventsByZone)) {
    let [startMs, endMs] = [Infinity, -Infinity];
    for (const { start, end, recurrence } of zoneEvents) {
      startMs = Math.min(startMs, parseEventTime(start.slice(0, 10)) - 366 * DAY_MS);
      endMs = Math.max(endMs, parseEventTime(end), recurrence ? getBackupRange(nowMs).endMs : -Infinity);
    }
    yield createTimeZoneComponent(timeZone, { startMs, endMs });
  }
}

/** Yields one VCALENDAR, which is all that most calendar apps read of a file, one component at a time. */
export function* formatIcalendar(entries: IdentifiedEvent[], nowMs: number): Generator<string> {
  const events = entries.map(({ event }) => event);
  const calendars = uniqBy(
    events.map(({ calendar }) => calendar),
    ({ title }) => title,
  );
  const onlyCalendar = calendars.length === 1 ? calendars[0] : undefined;
  const properties = createTexts({
    version: '2.0',
    prodid: '-//Copal//Copal//EN',
    'x-wr-calname': onlyCalendar?.title,
    'x-apple-calendar-color': onlyCalendar?.color,
  });
  yield ICAL.stringify(['vcalendar', properties, []]).slice(0, -LAST_LINE.length);
  for (const component of iterateTimeZoneComponents(events, nowMs)) yield ICAL.stringify(component);
  for (const entry of entries) {
    for (const component of createEventComponents(entry, nowMs)) yield ICAL.stringify(component);
  }
  yield LAST_LINE;
}

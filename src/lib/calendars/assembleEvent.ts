import { partition } from 'es-toolkit';

import { mapInSlices, type TimeSlicer } from '@/lib/time/timers';

import { createCalendarEvent, type Calendar, type CalendarEvent } from './calendarEvent';
import { addToEventTime, parseEventTime, type TimeRange } from './eventTime';
import {
  fromNativeDetails,
  fromNativePerson,
  fromNativeRule,
  fromNativeTime,
  getNativeTimeForm,
} from './fromNativeEvent';
import { inferRecurrence, isInRange } from './inferRecurrence';
import { inferTimeZone } from './inferTimeZone';
import type { NativeOccurrence, NativePerson, PhoneSettings } from './nativeCalendarApi';
import { isIanaTimeZone } from './timeZones';

interface NativeEventSource {
  calendar: Calendar;
  /** An occurrence that was not edited, if there is one. */
  template: NativeOccurrence;
  attendees: NativePerson[];
}

export function assembleSingleEvent(
  { calendar, template, attendees }: NativeEventSource,
  phone: PhoneSettings,
): CalendarEvent {
  const { timeZone, organizer, accessLevel } = template;
  const hasTimeZone =
    getNativeTimeForm(template, phone) === 'instant' && timeZone && isIanaTimeZone(timeZone);
  return createCalendarEvent({
    calendar,
    ...fromNativeDetails(template, phone),
    timeZone: hasTimeZone ? timeZone : undefined,
    isPrivate: accessLevel === 'private' || accessLevel === 'confidential' || undefined,
    // Android names the calendar's owner as the organizer of every event.
    organizer: organizer && attendees.length > 0 ? fromNativePerson(organizer) : undefined,
    attendees: attendees.map(fromNativePerson),
  });
}

/** Builds one event from the `occurrences` that the phone listed for a series within `range`. */
export async function assembleSeries(
  source: NativeEventSource & { occurrences: NativeOccurrence[]; seriesStartDate: string },
  range: TimeRange,
  phone: PhoneSettings,
  yieldIfDue: TimeSlicer,
): Promise<CalendarEvent> {
  const event = assembleSingleEvent(source, phone);
  const form = getNativeTimeForm(source.template, phone);
  const [detached, regular] = partition(source.occurrences, ({ isDetached }) => isDetached === true);
  const regularStarts = await mapInSlices(regular, yieldIfDue, ({ startDate }) =>
    fromNativeTime(startDate, form, phone),
  );
  const overrides = detached.map((occurrence) => ({
    originalStart: fromNativeTime(occurrence.originalStartDate ?? occurrence.startDate, form, phone),
    ...fromNativeDetails(occurrence, phone),
  }));

  const start = fromNativeTime(source.seriesStartDate, form, phone);
  const timeZone =
    form === 'instant'
      ? (event.timeZone ?? inferTimeZone(regularStarts, source.template.timeZone ?? '', phone.timeZone))
      : undefined;
  const nativeRule = source.template.recurrenceRule;
  const rule = nativeRule ? fromNativeRule(nativeRule, form, phone) : undefined;
  const observedStarts = [...regularStarts, ...overrides.map(({ originalStart }) => originalStart)].filter(
    (time) => isInRange(time, range),
  );
  return createCalendarEvent({
    ...event,
    start,
    end: addToEventTime(start, parseEventTime(event.end) - parseEventTime(event.start)),
    timeZone,
    recurrence: {
      ...(await inferRecurrence({ start, timeZone }, rule, observedStarts, range, yieldIfDue)),
      overrides,
    },
  });
}

import { groupBy, keyBy } from 'es-toolkit';

import { throwIfAborted, toAppError } from '@/lib/errors/appError';
import type { LocalRecord } from '@/lib/records/localRecord';

import { assembleSeries, assembleSingleEvent } from './assembleEvent';
import type { Calendar, CalendarEvent } from './calendarEvent';
import type { TimeRange } from './eventTime';
import type { NativeCalendarApi, NativeOccurrence, PhoneSettings } from './nativeCalendarApi';
import { DAY_MS } from './timeZones';

const QUERY_SPAN_MS = 365 * DAY_MS;

async function listAllOccurrences(
  api: NativeCalendarApi,
  calendarIds: string[],
  range: TimeRange,
  signal: AbortSignal,
): Promise<NativeOccurrence[]> {
  // An occurrence that spans the boundary between two queries is in both results.
  const occurrencesByKey = new Map<string, NativeOccurrence>();
  // The margin covers dates and floating times, which `range` bounds in UTC and the phone in its own zone.
  const endMs = range.endMs + DAY_MS;
  for (let startMs = range.startMs - DAY_MS; startMs < endMs; startMs += QUERY_SPAN_MS) {
    throwIfAborted(signal);
    const span = { startMs, endMs: Math.min(endMs, startMs + QUERY_SPAN_MS) };
    for (const occurrence of await api.listOccurrences(calendarIds, span)) {
      occurrencesByKey.set(
        `${occurrence.id} ${occurrence.originalStartDate ?? occurrence.startDate}`,
        occurrence,
      );
    }
  }
  return [...occurrencesByKey.values()];
}

/** Groups the occurrences by event. Edited occurrences that are all that remains of a series are one event each. */
function groupOccurrences(occurrences: NativeOccurrence[]): Record<string, NativeOccurrence[]> {
  const idsWithRegularOccurrence = new Set(
    occurrences.filter(({ isDetached }) => !isDetached).map(({ id }) => id),
  );
  return groupBy(occurrences, ({ id, originalStartDate }) =>
    idsWithRegularOccurrence.has(id) ? id : `${id} ${originalStartDate}`,
  );
}

/** Reads the events of the phone's writable calendars, each series as one event. */
export async function readPhoneEvents(
  api: NativeCalendarApi,
  phone: PhoneSettings,
  range: TimeRange,
  signal: AbortSignal,
): Promise<LocalRecord<CalendarEvent>[]> {
  const calendarsById = keyBy(await api.listCalendars(), ({ id }) => id);
  const calendarIds = Object.keys(calendarsById);
  // An empty list would select every calendar.
  if (calendarIds.length === 0) return [];

  async function readEvent(
    calendar: Calendar,
    template: NativeOccurrence,
    occurrences: NativeOccurrence[],
  ): Promise<CalendarEvent> {
    const source = { calendar, template, attendees: await template.getAttendees() };
    const isSeries = !template.isDetached && (occurrences.length > 1 || template.recurrenceRule);
    if (!isSeries) return assembleSingleEvent(source, phone);
    const seriesStartDate = await api.getSeriesStartDate(template.id);
    return assembleSeries({ ...source, occurrences, seriesStartDate }, range, phone);
  }

  const records: LocalRecord<CalendarEvent>[] = [];
  const groups = groupOccurrences(await listAllOccurrences(api, calendarIds, range, signal));
  for (const [localId, occurrences] of Object.entries(groups)) {
    throwIfAborted(signal);
    const template = occurrences.find(({ isDetached }) => !isDetached) ?? occurrences[0];
    const calendar = template && calendarsById[template.calendarId];
    if (!template || !calendar) continue;
    try {
      const content = await readEvent(
        { title: calendar.title, color: calendar.color?.toUpperCase() },
        template,
        occurrences,
      );
      records.push({ localId, content });
    } catch (error) {
      records.push({ localId, name: template.title ?? '', error: toAppError(error, 'malformed_record') });
    }
  }
  return records;
}

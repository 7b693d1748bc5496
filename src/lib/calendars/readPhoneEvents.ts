import { AppError, throwIfAborted, toAppError } from '@/lib/errors/appError';
import type { LocalRecord } from '@/lib/records/localRecord';
import type { TimeSlicer } from '@/lib/time/timers';

import { assembleSeries, assembleSingleEvent } from './assembleEvent';
import type { Calendar, CalendarEvent } from './calendarEvent';
import type { TimeRange } from './eventTime';
import type { NativeCalendar, NativeCalendarApi, NativeOccurrence, PhoneSettings } from './nativeCalendarApi';
import { DAY_MS } from './timeZones';

const QUERY_SPAN_MS = 365 * DAY_MS;

async function listAllOccurrences(
  api: NativeCalendarApi,
  calendarId: string,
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
    for (const occurrence of await api.listOccurrences(calendarId, span)) {
      occurrencesByKey.set(
        `${occurrence.id} ${occurrence.originalStartDate ?? occurrence.startDate}`,
        occurrence,
      );
    }
  }
  return [...occurrencesByKey.values()];
}

/** Groups the occurrences by event. Edited occurrences that are all that remains of a series are one event each. */
async function groupOccurrences(
  occurrences: NativeOccurrence[],
  yieldIfDue: TimeSlicer,
): Promise<Map<string, NativeOccurrence[]>> {
  const idsWithRegularOccurrence = new Set<string>();
  for (const { id, isDetached } of occurrences) {
    await yieldIfDue();
    if (!isDetached) idsWithRegularOccurrence.add(id);
  }
  const groups = new Map<string, NativeOccurrence[]>();
  for (const occurrence of occurrences) {
    await yieldIfDue();
    const { id, originalStartDate } = occurrence;
    const localId = idsWithRegularOccurrence.has(id) ? id : `${id} ${originalStartDate}`;
    const group = groups.get(localId) ?? [];
    group.push(occurrence);
    groups.set(localId, group);
  }
  return groups;
}

/** Reads the events of the phone's writable calendars, each series as one event. */
export async function readPhoneEvents(
  api: NativeCalendarApi,
  phone: PhoneSettings,
  range: TimeRange,
  signal: AbortSignal,
  yieldIfDue: TimeSlicer,
): Promise<LocalRecord<CalendarEvent>[]> {
  async function readEvent(
    calendar: Calendar,
    template: NativeOccurrence,
    occurrences: NativeOccurrence[],
  ): Promise<CalendarEvent> {
    const source = { calendar, template, attendees: await template.getAttendees() };
    const isSeries = !template.isDetached && (occurrences.length > 1 || template.recurrenceRule);
    if (!isSeries) return assembleSingleEvent(source, phone);
    const seriesStartDate = await api.getSeriesStartDate(template.id);
    return assembleSeries({ ...source, occurrences, seriesStartDate }, range, phone, yieldIfDue);
  }

  async function readCalendar({ id, title, color }: NativeCalendar): Promise<LocalRecord<CalendarEvent>[]> {
    const records: LocalRecord<CalendarEvent>[] = [];
    const groups = await groupOccurrences(await listAllOccurrences(api, id, range, signal), yieldIfDue);
    for (const [localId, occurrences] of groups) {
      await yieldIfDue();
      throwIfAborted(signal);
      const template = occurrences.find(({ isDetached }) => !isDetached) ?? occurrences[0];
      if (!template) continue;
      try {
        const content = await readEvent({ title, color: color?.toUpperCase() }, template, occurrences);
        records.push({ localId, content });
      } catch (error) {
        records.push({ localId, name: template.title ?? '', error: toAppError(error, 'malformed_record') });
      }
    }
    return records;
  }

  const recordLists: LocalRecord<CalendarEvent>[][] = [];
  for (const calendar of await api.listCalendars()) {
    try {
      recordLists.push(await readCalendar(calendar));
    } catch (cause) {
      throwIfAborted(signal);
      // On Android, one rule that the library cannot parse fails every query that includes its calendar.
      const error = new AppError('source_unreadable', `Cannot list calendarId=${calendar.id}`, { cause });
      recordLists.push([{ localId: `calendar ${calendar.id}`, name: calendar.title, error }]);
    }
  }
  return recordLists.flat();
}

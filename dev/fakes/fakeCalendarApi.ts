import { pick } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { createCalendarEvent, type Calendar, type CalendarEvent } from '@/lib/calendars/calendarEvent';
import type { TimeRange } from '@/lib/calendars/eventTime';
import {
  fromNativeDetails,
  fromNativeRule,
  fromNativeTime,
  getNativeTimeForm,
} from '@/lib/calendars/fromNativeEvent';
import { getStandardOffsetMs } from '@/lib/calendars/inferTimeZone';
import type {
  CreatedNativeEvent,
  NativeCalendar,
  NativeCalendarApi,
  NativeEvent,
  NativeOccurrence,
  PhoneSettings,
} from '@/lib/calendars/nativeCalendarApi';
import { applyOverride, listOccurrences } from '@/lib/calendars/occurrences';
import { DAY_MS, MINUTE_MS } from '@/lib/calendars/timeZones';
import { toNativeEvent, toNativeTime } from '@/lib/calendars/toNativeEvent';
import { AppError } from '@/lib/errors/appError';
import type { DeviceInfo } from '@/platform/deviceInfo';

import type { FakePermission } from './fakePermission';

const IOS_MAX_RANGE_MS = 4 * 365 * DAY_MS;
const HORIZON_MS = Date.UTC(2060, 0);

/** How iOS reads a zone for which the phone's language has no abbreviation. */
function formatAbbreviation(timeZone: string): string {
  const offsetMinutes = getStandardOffsetMs(timeZone, 2026) / MINUTE_MS;
  const [hours, minutes] = [Math.floor(Math.abs(offsetMinutes) / 60), Math.abs(offsetMinutes) % 60];
  return `GMT${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** A phone's calendar database, which holds whole events and shows them as lossily as expo-calendar does. */
export class FakeCalendarApi implements NativeCalendarApi {
  /** As a Google account does on iOS. */
  refusesNewCalendars = false;
  /** As Android can: a series with an end shows only its first occurrence. */
  hidesFiniteSeries = false;
  /** Runs before each `createEvent`: the point at which a test fails the write or interrupts the job. */
  onCreate: (event: NativeEvent) => void | Promise<void> = () => undefined;
  private readonly occurrenceCache = new WeakMap<
    CalendarEvent,
    { timeZone: string; occurrences: NativeOccurrence[] }
  >();
  /** A calendar's id is its title. */
  private readonly createdCalendars = new Map<string, Calendar>();

  constructor(
    private readonly deviceInfo: DeviceInfo,
    private readonly permission: FakePermission,
    private readonly events: Map<string, CalendarEvent>,
  ) {}

  private get phone(): PhoneSettings {
    return { operatingSystem: this.deviceInfo.operatingSystem, timeZone: this.deviceInfo.getTimeZone() };
  }

  async listCalendars(): Promise<NativeCalendar[]> {
    if (!this.permission.isAllowed)
      throw new AppError('permission_denied', 'The calendar permission is missing');
    return [...this.getCalendars().values()].map((calendar) => ({ id: calendar.title, ...calendar }));
  }

  async createCalendar(calendar: Calendar): Promise<NativeCalendar> {
    if (this.refusesNewCalendars) throw new Error('That account does not allow calendars to be added');
    this.createdCalendars.set(calendar.title, calendar);
    return { id: calendar.title, ...calendar };
  }

  async listOccurrences(calendarIds: string[], range: TimeRange): Promise<NativeOccurrence[]> {
    const endMs =
      this.phone.operatingSystem === 'ios'
        ? Math.min(range.endMs, range.startMs + IOS_MAX_RANGE_MS)
        : range.endMs;
    const [startDate, endDate] = [new Date(range.startMs).toISOString(), new Date(endMs).toISOString()];
    return [...this.events]
      .filter(([, event]) => calendarIds.includes(event.calendar.title))
      .flatMap(([id, event]) => this.getOccurrences(id, event))
      .filter((occurrence) => occurrence.endDate >= startDate && occurrence.startDate <= endDate);
  }

  async getSeriesStartDate(eventId: string): Promise<string> {
    return toNativeTime(this.getEvent(eventId).start, this.phone);
  }

  async createEvent(calendarId: string, native: NativeEvent): Promise<CreatedNativeEvent> {
    await this.onCreate(native);
    const nativeRule = this.reduceRule(native).recurrenceRule;
    const isFinite = Boolean(nativeRule?.occurrence ?? nativeRule?.endDate);
    if (this.phone.operatingSystem === 'android' && native.allDay && nativeRule && !isFinite) {
      throw new Error('The provider rejects the duration of an endless all-day series');
    }
    const form = getNativeTimeForm(native, this.phone);
    const isSeries = nativeRule && !(isFinite && this.hidesFiniteSeries);
    const id = createUuid();
    const event = createCalendarEvent({
      calendar: this.getCalendars().get(calendarId) ?? { title: calendarId },
      ...fromNativeDetails(native, this.phone),
      timeZone: form === 'instant' ? native.timeZone : undefined,
      recurrence: isSeries ? { rule: fromNativeRule(nativeRule, form, this.phone) } : undefined,
    });
    this.events.set(id, event);
    return { id, remove: async () => void this.events.delete(id) };
  }

  async replaceOccurrence(
    { id, startDate }: { id: string; startDate: string },
    replacement: NativeEvent | null,
  ): Promise<void> {
    const event = this.getEvent(id);
    const occurrence = this.getOccurrences(id, event).find(
      (candidate) => candidate.originalStartDate === startDate,
    );
    if (!occurrence || !event.recurrence) throw new Error('The series has no occurrence at startDate');
    const originalStart = fromNativeTime(startDate, getNativeTimeForm(occurrence, this.phone), this.phone);
    const { excludedStarts, overrides } = event.recurrence;
    const change = replacement
      ? { overrides: [...overrides, { originalStart, ...fromNativeDetails(replacement, this.phone) }] }
      : { excludedStarts: [...excludedStarts, originalStart] };
    this.events.set(id, createCalendarEvent({ ...event, recurrence: { ...event.recurrence, ...change } }));
  }

  private getCalendars(): Map<string, Calendar> {
    const calendars = new Map<string, Calendar>([
      ['Calendar', { title: 'Calendar' }],
      ...this.createdCalendars,
    ]);
    for (const { calendar } of this.events.values()) calendars.set(calendar.title, calendar);
    return calendars;
  }

  private getEvent(id: string): CalendarEvent {
    const event = this.events.get(id);
    if (!event) throw new Error(`No event has the id ${id}`);
    return event;
  }

  private reduceRule(native: NativeEvent): NativeEvent {
    if (this.phone.operatingSystem === 'ios' || !native.recurrenceRule) return native;
    return {
      ...native,
      recurrenceRule: pick(native.recurrenceRule, ['frequency', 'interval', 'occurrence', 'endDate']),
    };
  }

  private toNativeOccurrence(id: string, event: CalendarEvent): NativeOccurrence {
    const native = this.reduceRule(toNativeEvent(event, this.phone));
    const isIos = this.phone.operatingSystem === 'ios';
    const abbreviation = event.start.endsWith('Z') ? formatAbbreviation(native.timeZone ?? 'UTC') : null;
    return {
      ...native,
      id,
      calendarId: event.calendar.title,
      notes: event.notes,
      status: event.status,
      timeZone: isIos ? abbreviation : native.timeZone,
      originalStartDate: isIos ? native.startDate : undefined,
      organizer: event.organizer,
      getAttendees: async () =>
        event.attendees.map(({ name, email }) =>
          isIos ? { name, url: email && `mailto:${email}` } : { name, email },
        ),
    };
  }

  private getOccurrences(id: string, event: CalendarEvent): NativeOccurrence[] {
    const cached = this.occurrenceCache.get(event);
    if (cached?.timeZone === this.phone.timeZone) return cached.occurrences;

    const { recurrence } = event;
    const overrides = recurrence?.overrides ?? [];
    const excludedStarts = [
      ...(recurrence?.excludedStarts ?? []),
      ...overrides.map(({ originalStart }) => originalStart),
    ];
    const regularEvent = {
      ...event,
      recurrence: recurrence && { ...recurrence, excludedStarts, overrides: [] },
    };
    const occurrences = [
      ...listOccurrences(regularEvent, HORIZON_MS).map((occurrence) =>
        this.toNativeOccurrence(id, { ...occurrence, recurrence }),
      ),
      ...overrides.map((override) => {
        const occurrence = this.toNativeOccurrence(
          `${id} ${override.originalStart}`,
          applyOverride(event, override),
        );
        if (this.phone.operatingSystem === 'android') return occurrence;
        return {
          ...occurrence,
          id,
          isDetached: true,
          originalStartDate: toNativeTime(override.originalStart, this.phone),
        };
      }),
    ];
    this.occurrenceCache.set(event, { timeZone: this.phone.timeZone, occurrences });
    return occurrences;
  }
}

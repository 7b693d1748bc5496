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
  NativeRule,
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
  /** As a calendar that drops rules does: a series shows only its first occurrence. */
  hidesSeries = false;
  /** As on Android, for a calendar with a rule that the library cannot parse. */
  readonly unreadableCalendarIds = new Set<string>();
  /** Runs before each `createEvent`: the point at which a test fails the write or interrupts the job. */
  onCreate: (event: NativeEvent) => void | Promise<void> = () => undefined;
  private readonly occurrenceCache = new WeakMap<
    CalendarEvent,
    { timeZone: string; occurrences: NativeOccurrence[] }
  >();
  /** The series that were created with an end, whose last date Android stores wrongly. */
  private readonly idsWithWrongLastDate = new Set<string>();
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

  async listOccurrences(calendarId: string, range: TimeRange): Promise<NativeOccurrence[]> {
    if (this.unreadableCalendarIds.has(calendarId)) throw new Error('Index: 1, Size: 1');
    const endMs =
      this.phone.operatingSystem === 'ios'
        ? Math.min(range.endMs, range.startMs + IOS_MAX_RANGE_MS)
        : range.endMs;
    const [startDate, endDate] = [new Date(range.startMs).toISOString(), new Date(endMs).toISOString()];
    return [...this.events]
      .filter(([, event]) => event.calendar.title === calendarId)
      .flatMap(([id, event]) => this.getOccurrences(id, event))
      .filter((occurrence) => occurrence.endDate >= startDate && occurrence.startDate <= endDate);
  }

  async getSeriesStartDate(eventId: string): Promise<string> {
    return toNativeTime(this.getEvent(eventId).start, this.phone);
  }

  async createEvent(calendarId: string, native: NativeEvent): Promise<CreatedNativeEvent> {
    await this.onCreate(native);
    const id = createUuid();
    const rule = native.recurrenceRule;
    if (this.phone.operatingSystem === 'android' && rule) {
      if (rule.occurrence ?? rule.endDate) this.idsWithWrongLastDate.add(id);
      else if (native.allDay)
        throw new Error('The provider rejects the duration of an endless all-day series');
    }
    this.storeEvent(calendarId, id, native);
    return {
      id,
      setRule: async (recurrenceRule) => this.storeEvent(calendarId, id, { ...native, recurrenceRule }),
      remove: async () => void this.events.delete(id),
    };
  }

  /** As Android does after a change of time zone: no series is followed beyond its stored last date. */
  rebuildOccurrences(): void {
    for (const [id, event] of this.events) {
      if (this.idsWithWrongLastDate.has(id)) this.events.set(id, { ...event, recurrence: undefined });
    }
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
      ? {
          overrides: [
            ...overrides,
            { originalStart, ...fromNativeDetails(this.readBack(replacement), this.phone) },
          ],
        }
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

  private storeEvent(calendarId: string, id: string, written: NativeEvent): void {
    const native = this.readBack(written);
    const form = getNativeTimeForm(native, this.phone);
    const rule = this.hidesSeries ? undefined : native.recurrenceRule;
    const event = createCalendarEvent({
      calendar: this.getCalendars().get(calendarId) ?? { title: calendarId },
      ...fromNativeDetails(native, this.phone),
      timeZone: form === 'instant' ? native.timeZone : undefined,
      isPrivate: native.accessLevel === 'private' || undefined,
      recurrence: rule ? { rule: fromNativeRule(rule, form, this.phone) } : undefined,
    });
    this.events.set(id, event);
  }

  /** Returns an event that was written as `written` in the way that the library reads it. */
  private readBack(written: NativeEvent): NativeEvent {
    const { url, recurrenceRule } = written;
    return {
      ...written,
      // iOS 16 drops a URL with a space or a letter outside ASCII.
      url: url && /^[!-~]+$/.test(url) ? decodeURIComponent(url) : null,
      recurrenceRule: recurrenceRule && this.readBackRule(recurrenceRule),
    };
  }

  private readBackRule(rule: NativeRule): NativeRule {
    if (this.phone.operatingSystem === 'android') {
      return pick(rule, ['frequency', 'interval', 'occurrence', 'endDate']);
    }
    const daysOfTheWeek = rule.daysOfTheWeek?.map((day) => ({
      ...day,
      dayOfTheWeek: (day.dayOfTheWeek % 7) + 1,
    }));
    return { ...rule, daysOfTheWeek };
  }

  private toNativeOccurrence(id: string, event: CalendarEvent): NativeOccurrence {
    const native = this.readBack(toNativeEvent(event, this.phone));
    const isIos = this.phone.operatingSystem === 'ios';
    const abbreviation = event.start.endsWith('Z') ? formatAbbreviation(native.timeZone ?? 'UTC') : null;
    return {
      ...native,
      id,
      calendarId: event.calendar.title,
      notes: event.notes,
      status: isIos && event.status === 'canceled' ? 'cancelled' : event.status,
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

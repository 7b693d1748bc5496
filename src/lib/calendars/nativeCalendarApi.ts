import type { Calendar } from './calendarEvent';
import type { TimeRange } from './eventTime';

// The shapes of expo-calendar, as its native code returns them: dates are ISO strings, and absent values are null.

export interface NativeRule {
  frequency?: string | null;
  interval?: number | null;
  occurrence?: number | null;
  endDate?: string | null;
  /**
   * iOS only, like the fields below. Day 1 is Sunday when read, and Monday when written, whatever the
   * library's typings say. A `weekNumber` of 0 means every week.
   */
  daysOfTheWeek?: { dayOfTheWeek: number; weekNumber?: number | null }[] | null;
  daysOfTheMonth?: number[] | null;
  monthsOfTheYear?: number[] | null;
  daysOfTheYear?: number[] | null;
  setPositions?: number[] | null;
}

export interface NativeAlarm {
  relativeOffset?: number | null;
  absoluteDate?: string | null;
  method?: string | null;
  structuredLocation?: object | null;
}

export interface NativePerson {
  name?: string | null;
  /** Android only. */
  email?: string | null;
  /** iOS only: a `mailto:` URL. */
  url?: string | null;
}

export interface NativeEvent {
  title?: string | null;
  startDate: string;
  endDate: string;
  allDay: boolean;
  /** iOS reads a localized abbreviation, or null for a floating time. */
  timeZone?: string | null;
  /** Android only. Without it, the event ends in the phone's zone. */
  endTimeZone?: string | null;
  location?: string | null;
  notes?: string | null;
  /** iOS only. It is read with its percent-escapes decoded, and written only if it is a valid URL. */
  url?: string | null;
  /** Android only. */
  accessLevel?: string | null;
  availability?: string | null;
  /** Neither platform writes it. */
  status?: string | null;
  alarms?: NativeAlarm[] | null;
  recurrenceRule?: NativeRule | null;
}

/** The occurrences of a series share its `id`. On Android, an edited occurrence is an event with its own id. */
export interface NativeOccurrence extends NativeEvent {
  id: string;
  calendarId: string;
  isDetached?: boolean;
  originalStartDate?: string | null;
  organizer?: NativePerson | null;
  getAttendees(): Promise<NativePerson[]>;
}

export interface NativeCalendar {
  id: string;
  title: string;
  color?: string | null;
}

export interface CreatedNativeEvent {
  id: string;
  /** Android only. */
  setRule(rule: NativeRule): Promise<void>;
  remove(): Promise<void>;
}

/** The calls into the phone's calendar database. */
export interface NativeCalendarApi {
  /** The visible calendars that allow modifications, with primary ones first. */
  listCalendars(): Promise<NativeCalendar[]>;
  createCalendar(calendar: Calendar): Promise<NativeCalendar>;
  /** iOS silently returns only the first four years of a longer range. */
  listOccurrences(calendarId: string, range: TimeRange): Promise<NativeOccurrence[]>;
  getSeriesStartDate(eventId: string): Promise<string>;
  createEvent(calendarId: string, event: NativeEvent): Promise<CreatedNativeEvent>;
  /** iOS only. Replaces the occurrence that starts at `startDate`, or deletes it when `replacement` is null. */
  replaceOccurrence(
    occurrence: { calendarId: string; id: string; startDate: string },
    replacement: NativeEvent | null,
  ): Promise<void>;
}

export interface PhoneSettings {
  operatingSystem: 'ios' | 'android';
  timeZone: string;
}

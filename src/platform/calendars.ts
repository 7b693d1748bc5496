import type { Calendar, CalendarEvent } from '@/lib/calendars/calendarEvent';
import type { TimeRange } from '@/lib/calendars/eventTime';
import type { RecurrenceSupport } from '@/lib/calendars/splitEvent';
import type { LocalRecord } from '@/lib/records/localRecord';
import type { CreatedRecord } from '@/lib/records/createdRecord';

import type { PermissionGuarded } from './permissions';

export interface CalendarStore extends PermissionGuarded {
  recurrenceSupport: RecurrenceSupport;
  /**
   * Lists at least the events within `range`, a series as one record. Leaves out read-only calendars.
   * A calendar that cannot be listed is one record with the error `source_unreadable`.
   */
  listEvents(range: TimeRange, signal: AbortSignal): Promise<LocalRecord<CalendarEvent>[]>;
  /**
   * Finds or creates the calendar with this title. Returns the title of the calendar that takes its
   * events, which differs when the phone refuses to create one.
   */
  prepareCalendar(calendar: Calendar): Promise<string>;
  /**
   * Adds an event from `splitEvent` to its prepared calendar, and invites nobody. Rejects with
   * `unsupported_format`, and adds nothing, when the phone does not show a series as it was written.
   */
  createEvent(event: CalendarEvent): Promise<CreatedRecord>;
}

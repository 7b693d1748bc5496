import { sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import {
  createCalendarEvent,
  type CalendarEvent,
  type CalendarEventInput,
} from '@/lib/calendars/calendarEvent';
import { listOccurrences } from '@/lib/calendars/occurrences';
import { createPhoneCalendars } from '@/lib/calendars/phoneCalendars';
import type { CalendarStore } from '@/platform/calendars';
import type { Clock } from '@/platform/clock';
import type { DeviceInfo } from '@/platform/deviceInfo';
import type { PermissionStatus } from '@/platform/permissions';

import { FakeCalendarApi } from './fakeCalendarApi';
import type { FakePermission } from './fakePermission';

/** The production calendar store on a fake calendar database. */
export class FakeCalendarStore implements CalendarStore {
  readonly permission: FakePermission;
  readonly api: FakeCalendarApi;
  readonly recurrenceSupport: CalendarStore['recurrenceSupport'];
  readonly listEvents: CalendarStore['listEvents'];
  readonly prepareCalendar: CalendarStore['prepareCalendar'];
  readonly createEvent: CalendarStore['createEvent'];

  constructor(
    phone: { clock: Clock; deviceInfo: DeviceInfo; permission: FakePermission },
    readonly events = new Map<string, CalendarEvent>(),
  ) {
    this.permission = phone.permission;
    this.api = new FakeCalendarApi(phone.deviceInfo, phone.permission, events);
    const store = createPhoneCalendars(this.api, phone);
    this.recurrenceSupport = store.recurrenceSupport;
    this.listEvents = store.listEvents;
    this.prepareCalendar = store.prepareCalendar;
    this.createEvent = store.createEvent;
  }

  /** Adds an event as the user or a calendar account does, or replaces the one with `localId`. */
  setEvent(input: CalendarEventInput, localId = createUuid()): string {
    this.events.set(localId, createCalendarEvent(input));
    return localId;
  }

  /** Returns what the phone's own calendar app shows before `endMs`. */
  getOccurrences(endMs: number): CalendarEvent[] {
    const occurrences = [...this.events.values()].flatMap((event) => listOccurrences(event, endMs));
    return sortBy(occurrences, ['start', 'title']);
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission.request();
  }
}

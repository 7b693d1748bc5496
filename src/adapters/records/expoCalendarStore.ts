import { isNil, omitBy, sortBy } from 'es-toolkit';
import * as Calendar from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';

import type { NativeCalendarApi, NativeEvent, NativeOccurrence } from '@/lib/calendars/nativeCalendarApi';
import { createPhoneCalendars } from '@/lib/calendars/phoneCalendars';
import { DAY_MS } from '@/lib/calendars/timeZones';
import { AppError } from '@/lib/errors/appError';
import type { CalendarStore } from '@/platform/calendars';

import { expoDeviceInfo } from '../expoDeviceInfo';
import { nativeClock } from '../nativeClock';
import { toPermissionStatus } from '../permissionStatus';

const isIos = expoDeviceInfo.operatingSystem === 'ios';
const ANDROID_ACCOUNT_NAME = 'Copal';

/** An event is a native object whose properties are getters, so each is read once. */
function copyOccurrence(event: Calendar.ExpoCalendarEvent): NativeOccurrence {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title,
    startDate: event.startDate as string,
    endDate: event.endDate as string,
    allDay: event.allDay,
    timeZone: event.timeZone,
    location: event.location,
    notes: event.notes,
    url: event.url,
    availability: event.availability,
    status: event.status,
    alarms: event.alarms,
    recurrenceRule: event.recurrenceRule as NativeOccurrence['recurrenceRule'],
    isDetached: event.isDetached,
    originalStartDate: event.originalStartDate as string | undefined,
    organizer: isIos ? event.organizer : { email: event.organizerEmail },
    getAttendees: async () =>
      (await event.getAttendees()).map(({ name, email, url }) => ({ name, email, url })),
  };
}

/** The library's enums have the same string values as `NativeEvent`. */
function toEventDetails(event: NativeEvent): Partial<Calendar.ModifiableEventProperties> {
  const recurrenceRule = event.recurrenceRule && omitBy(event.recurrenceRule, isNil);
  return omitBy({ ...event, recurrenceRule }, isNil) as Partial<Calendar.ModifiableEventProperties>;
}

const calendarApi: NativeCalendarApi = {
  async listCalendars() {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    // Android lists no events of a hidden calendar.
    const usable = calendars.filter(
      ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
    );
    return sortBy(usable, [({ isPrimary }) => (isPrimary ? 0 : 1)]).map(({ id, title, color }) => ({
      id,
      title,
      color,
    }));
  },

  async createCalendar({ title, color }) {
    const androidDetails = {
      source: { isLocalAccount: true, name: ANDROID_ACCOUNT_NAME, type: 'LOCAL' },
      name: title,
      ownerAccount: ANDROID_ACCOUNT_NAME,
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    };
    const { id } = await Calendar.createCalendar({
      title,
      color: color ?? '#F5B800',
      ...(isIos ? { entityType: Calendar.EntityTypes.EVENT } : androidDetails),
    });
    return { id, title, color };
  },

  // Unlike the method of a calendar, the top-level function includes alarms on Android.
  listOccurrences: async (calendarIds, { startMs, endMs }) =>
    (await Calendar.listEvents(calendarIds, new Date(startMs), new Date(endMs))).map(copyOccurrence),

  // `ExpoCalendarEvent.get` expects another kind of identifier on iOS than the one that events have.
  getSeriesStartDate: async (eventId) => (await getEventAsync(eventId)).startDate as string,

  async createEvent(calendarId, event) {
    const calendar = await Calendar.ExpoCalendar.get(calendarId);
    const created = await calendar.createEvent(toEventDetails(event));
    // On iOS, only an occurrence that covers future events deletes a whole series.
    return { id: created.id, remove: () => created.getOccurrenceSync({ futureEvents: true }).delete() };
  },

  // `getOccurrenceSync` with a date returns any event that starts then, so the occurrence is looked up by id.
  async replaceOccurrence({ calendarId, id, startDate }, replacement) {
    const calendar = await Calendar.ExpoCalendar.get(calendarId);
    const startMs = Date.parse(startDate);
    const events = await calendar.listEvents(new Date(startMs - DAY_MS), new Date(startMs + DAY_MS));
    const occurrence = events.find(
      (event) => event.id === id && Date.parse(event.originalStartDate as string) === startMs,
    );
    if (!occurrence) throw new AppError('save_failed', 'The series has no occurrence at startDate');
    if (!replacement) return occurrence.delete();
    // An absent field would keep the value of the series.
    return occurrence.update({ location: '', notes: '', url: '', ...toEventDetails(replacement) });
  },
};

export const expoCalendarStore: CalendarStore = {
  getPermission: async () => toPermissionStatus(await Calendar.getCalendarPermissions()),
  requestPermission: async () => toPermissionStatus(await Calendar.requestCalendarPermissions()),
  ...createPhoneCalendars(calendarApi, { deviceInfo: expoDeviceInfo, clock: nativeClock }),
};

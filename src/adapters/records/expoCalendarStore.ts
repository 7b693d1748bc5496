import { isNil, omitBy, sortBy } from 'es-toolkit';
import * as Calendar from 'expo-calendar';
import { getCalendarsAsync, getEventAsync } from 'expo-calendar/legacy';

import type {
  NativeCalendarApi,
  NativeEvent,
  NativeOccurrence,
  NativeRule,
} from '@/lib/calendars/nativeCalendarApi';
import { createPhoneCalendars } from '@/lib/calendars/phoneCalendars';
import { DAY_MS } from '@/lib/calendars/timeZones';
import { AppError } from '@/lib/errors/appError';
import type { CalendarStore } from '@/platform/calendars';

import { expoDeviceInfo } from '../expoDeviceInfo';
import { nativeClock } from '../nativeClock';
import { toPermissionStatus } from '../permissionStatus';
import { toAsciiDigits } from './asciiDigits';

const isIos = expoDeviceInfo.operatingSystem === 'ios';
const ANDROID_ACCOUNT_NAME = 'Copal';

/** An event is a native object whose properties are getters, so each is read once. */
function copyOccurrence(event: Calendar.ExpoCalendarEvent): NativeOccurrence {
  const rule = event.recurrenceRule as NativeRule | null;
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title,
    startDate: toAsciiDigits(event.startDate as string),
    endDate: toAsciiDigits(event.endDate as string),
    allDay: event.allDay,
    timeZone: event.timeZone,
    location: event.location,
    notes: event.notes,
    url: event.url,
    accessLevel: event.accessLevel,
    availability: event.availability,
    status: event.status,
    alarms: event.alarms,
    recurrenceRule: rule && { ...rule, endDate: rule.endDate && toAsciiDigits(rule.endDate) },
    isDetached: event.isDetached,
    originalStartDate: event.originalStartDate as string | undefined,
    organizer: isIos ? event.organizer : { email: event.organizerEmail },
    getAttendees: async () =>
      (await event.getAttendees()).map(({ name, email, url }) => ({ name, email, url })),
  };
}

/** The library's enums have the same string values as `NativeEvent`. */
function toEventDetails(event: Partial<NativeEvent>): Partial<Calendar.ModifiableEventProperties> {
  const recurrenceRule = event.recurrenceRule && omitBy(event.recurrenceRule, isNil);
  return omitBy({ ...event, recurrenceRule }, isNil) as Partial<Calendar.ModifiableEventProperties>;
}

const calendarApi: NativeCalendarApi = {
  async listCalendars() {
    // On iOS, the first legacy call after the permission is granted resets the shared store, which voids
    // every event that was listed before. It must not be the call in `getSeriesStartDate`.
    if (isIos) await getCalendarsAsync(Calendar.EntityTypes.EVENT);
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    // Android lists no events of a hidden calendar.
    const usable = calendars.filter(
      ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
    );
    return sortBy(usable, [({ isPrimary }) => (isPrimary ? 0 : 1)]).map(({ id, title, name, color }) => ({
      id,
      // Android requires neither.
      title: title ?? name ?? '',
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
  listOccurrences: async (calendarId, { startMs, endMs }) =>
    (await Calendar.listEvents([calendarId], new Date(startMs), new Date(endMs))).map(copyOccurrence),

  // `ExpoCalendarEvent.get` expects another kind of identifier on iOS than the one that events have.
  getSeriesStartDate: async (eventId) => toAsciiDigits((await getEventAsync(eventId)).startDate as string),

  async createEvent(calendarId, event) {
    const calendar = await Calendar.ExpoCalendar.get(calendarId);
    const created = await calendar.createEvent(toEventDetails(event));
    return {
      id: created.id,
      setRule: (recurrenceRule) => created.update(toEventDetails({ recurrenceRule })),
      // On iOS, only an occurrence that covers future events deletes a whole series.
      remove: () => created.getOccurrenceSync({ futureEvents: true }).delete(),
    };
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

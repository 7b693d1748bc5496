import { AppError } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { CalendarStore } from '@/platform/calendars';
import type { Clock } from '@/platform/clock';
import type { DeviceInfo } from '@/platform/deviceInfo';
import type { PermissionGuarded } from '@/platform/permissions';

import type { Calendar, CalendarEvent, Recurrence } from './calendarEvent';
import { getBackupRange, getRangeAround } from './eventTime';
import type {
  CreatedNativeEvent,
  NativeCalendar,
  NativeCalendarApi,
  NativeEvent,
  PhoneSettings,
} from './nativeCalendarApi';
import { applyOverride, listExceptionStarts, listRuleStarts } from './occurrences';
import { readPhoneEvents } from './readPhoneEvents';
import { listUnsupportedEventFields, toNativeEvent, toNativeTime } from './toNativeEvent';

interface PhoneEnvironment {
  deviceInfo: Pick<DeviceInfo, 'operatingSystem' | 'getTimeZone'>;
  clock: Clock;
}

async function removeOnFailure(
  series: CreatedNativeEvent,
  completeSeries: () => Promise<void>,
): Promise<void> {
  try {
    await completeSeries();
  } catch (cause) {
    await series.remove();
    throw new AppError('unsupported_format', 'The phone did not keep the series as written', { cause });
  }
}

/** Builds the calendar store of an iPhone or an Android phone on the calls that its library offers. */
export function createPhoneCalendars(
  api: NativeCalendarApi,
  { deviceInfo, clock }: PhoneEnvironment,
): Omit<CalendarStore, keyof PermissionGuarded> {
  const preparedIdsByTitle = new Map<string, string>();

  function getPhone(): PhoneSettings {
    return { operatingSystem: deviceInfo.operatingSystem, timeZone: deviceInfo.getTimeZone() };
  }

  async function findOrCreateCalendar(calendar: Calendar): Promise<NativeCalendar> {
    const calendars = await api.listCalendars();
    const existing = calendars.find(({ title }) => title.trim() === calendar.title);
    if (existing) return existing;
    try {
      return await api.createCalendar(calendar);
    } catch (error) {
      // Some accounts, such as Google on iOS, allow new events but no new calendars.
      if (!calendars[0]) throw error;
      return calendars[0];
    }
  }

  /**
   * Android takes the first occurrence of a series that is created with an end for its last. It hides the others
   * once it rebuilds its list, as after a change of time zone. So the series gets its end in a second step.
   */
  async function createNativeEvent(calendarId: string, event: NativeEvent): Promise<CreatedNativeEvent> {
    const rule = event.recurrenceRule;
    if (deviceInfo.operatingSystem === 'ios' || !(rule?.occurrence || rule?.endDate)) {
      return api.createEvent(calendarId, event);
    }
    const endlessRule = { frequency: rule.frequency, interval: rule.interval };
    const created = await api.createEvent(calendarId, { ...event, recurrenceRule: endlessRule });
    await removeOnFailure(created, () => created.setRule(rule));
    return created;
  }

  /** The phone can follow a rule in another way: iOS, for one, picks its own first day of the week. */
  async function assertSeriesIsShown(
    calendarId: string,
    id: string,
    event: CalendarEvent,
    recurrence: Recurrence,
  ): Promise<void> {
    const exceptionStarts = listExceptionStarts(recurrence);
    const starts = listRuleStarts(event, getBackupRange(clock.getTimeMs()).endMs);
    const lastStarts = starts
      .filter((start) => !exceptionStarts.includes(start))
      .slice(-(recurrence.rule?.weekdays?.length ?? 1));
    for (const start of lastStarts) {
      const startMs = Date.parse(toNativeTime(start, getPhone()));
      const occurrences = await api.listOccurrences(calendarId, getRangeAround(start));
      if (
        !occurrences.some(
          (occurrence) => occurrence.id === id && Date.parse(occurrence.startDate) === startMs,
        )
      ) {
        throw new AppError(
          'unsupported_format',
          'The phone does not show the last occurrences of the series',
        );
      }
    }
  }

  async function writeExceptions(
    calendarId: string,
    id: string,
    event: CalendarEvent,
    recurrence: Recurrence,
  ): Promise<void> {
    const phone = getPhone();
    for (const start of recurrence.excludedStarts) {
      await api.replaceOccurrence({ calendarId, id, startDate: toNativeTime(start, phone) }, null);
    }
    for (const override of recurrence.overrides) {
      const startDate = toNativeTime(override.originalStart, phone);
      await api.replaceOccurrence(
        { calendarId, id, startDate },
        toNativeEvent(applyOverride(event, override), phone),
      );
    }
  }

  return {
    recurrenceSupport: deviceInfo.operatingSystem === 'ios' ? 'exceptions' : 'basic',

    listEvents: (range, signal) => readPhoneEvents(api, getPhone(), range, signal, createTimeSlicer(clock)),

    async prepareCalendar(calendar) {
      const { id, title } = await findOrCreateCalendar(calendar);
      preparedIdsByTitle.set(title.trim(), id);
      return title.trim();
    },

    async createEvent(event) {
      const calendarId = preparedIdsByTitle.get(event.calendar.title);
      if (calendarId === undefined)
        throw new AppError('save_failed', 'prepareCalendar was not called for the event');
      const created = await createNativeEvent(calendarId, toNativeEvent(event, getPhone()));
      const { recurrence } = event;
      if (recurrence) {
        await removeOnFailure(created, async () => {
          await assertSeriesIsShown(calendarId, created.id, event, recurrence);
          await writeExceptions(calendarId, created.id, event, recurrence);
        });
      }
      return { localId: created.id, unsupportedFields: listUnsupportedEventFields(event, getPhone()) };
    },
  };
}

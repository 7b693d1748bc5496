import type { CalendarEventInput } from '@/lib/calendars/calendarEvent';
import { formatEventTime, type EventTime } from '@/lib/calendars/eventTime';
import { DAY_MS, fromWallClockMs, MINUTE_MS } from '@/lib/calendars/timeZones';

import type { FakeCalendarStore } from '../fakes/fakeCalendarStore';

const PERSONAL = { title: 'Personal', color: '#2F8F83' };
const WORK = { title: 'Work', color: '#5B6BC9' };
const FAMILY = { title: 'Family', color: '#D9622B' };

/** Invented events around `nowMs`, at their usual hours in `timeZone`. */
export function addSampleEvents(store: FakeCalendarStore, nowMs: number, timeZone: string): void {
  const getDate = (dayOffset: number): EventTime => formatEventTime(nowMs + dayOffset * DAY_MS, 'date');
  const getTime = (dayOffset: number, hour: number): EventTime =>
    formatEventTime(
      fromWallClockMs(Date.parse(getDate(dayOffset)) + hour * 60 * MINUTE_MS, timeZone),
      'instant',
    );
  const createTimes = (dayOffset: number, startHour: number, endHour: number) => ({
    start: getTime(dayOffset, startHour),
    end: getTime(dayOffset, endHour),
    timeZone,
  });
  const createDates = (dayOffset: number, dayCount = 1) => ({
    start: getDate(dayOffset),
    end: getDate(dayOffset + dayCount),
  });

  const events: CalendarEventInput[] = [
    {
      calendar: WORK,
      title: 'Design review',
      ...createTimes(2, 14, 15),
      location: 'Northlight Studio, room 2',
      notes: 'Bring the revised floor plans and the lighting samples.',
      alarms: [{ offsetMinutes: -15 }, { offsetMinutes: -1_440 }],
      attendees: [
        { name: 'Amara Bennett', email: 'a.bennett@northlight.example' },
        { name: 'Felix Brandt', email: 'felix@example.com' },
      ],
    },
    {
      calendar: WORK,
      title: 'Team check-in',
      ...createTimes(-70, 9.5, 10),
      alarms: [{ offsetMinutes: -5 }],
      recurrence: {
        rule: { frequency: 'weekly', count: 26 },
        excludedStarts: [getTime(-49, 9.5)],
        overrides: [
          { originalStart: getTime(-21, 9.5), title: 'Team check-in', ...createTimes(-20, 11, 11.5) },
        ],
      },
    },
    {
      calendar: PERSONAL,
      title: 'Pottery class',
      ...createTimes(-33, 18.5, 20),
      location: 'Kiln Street Workshop',
      recurrence: { rule: { frequency: 'weekly', interval: 2, count: 10 } },
    },
    {
      calendar: FAMILY,
      title: 'Wedding anniversary',
      ...createDates(-300),
      recurrence: { rule: { frequency: 'yearly' } },
    },
    {
      calendar: PERSONAL,
      title: 'Dentist',
      ...createTimes(9, 8.5, 9.25),
      location: 'Dr. Voss, 12 Mill Road',
      alarms: [{ offsetMinutes: -60 }],
    },
    { calendar: FAMILY, title: 'Cabin by the lake', ...createDates(24, 4), location: 'Lakeside Cabins' },
    { calendar: PERSONAL, title: 'Dinner with Sofia', ...createTimes(5, 19.5, 22), location: 'Osteria Nove' },
    { calendar: WORK, title: 'Client presentation', ...createTimes(38, 10, 12), location: 'Harbor & Pine' },
    { calendar: FAMILY, title: 'School concert', ...createTimes(-6, 17, 18.5) },
    { calendar: PERSONAL, title: 'Car service', ...createTimes(-15, 8, 9) },
    { calendar: WORK, title: 'Site visit', ...createTimes(-27, 13, 16), location: '48 Alder Lane' },
    { calendar: PERSONAL, title: 'Hiking trip', ...createDates(-95, 3) },
    { calendar: FAMILY, title: 'Moving day', ...createDates(-410) },
  ];
  for (const event of events) store.setEvent(event);
}

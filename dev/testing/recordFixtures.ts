import {
  createCalendarEvent,
  type CalendarEvent,
  type CalendarEventInput,
} from '@/lib/calendars/calendarEvent';
import { createContact, type Contact, type ContactInput } from '@/lib/contacts/contact';

export const HORIZON_MS = Date.UTC(2037, 0);

export function createPerson(givenName: string, phone?: string, fields: ContactInput = {}): Contact {
  return createContact({ givenName, phones: phone ? [{ label: 'mobile', value: phone }] : [], ...fields });
}

/** Has every field that an iPhone gives to an app. */
export const IOS_CONTACT = createContact({
  prefix: 'Dr.',
  givenName: 'Zoë',
  middleName: 'Q',
  familyName: 'O’Neil; Smith, née 田中',
  suffix: 'PhD',
  maidenName: 'Tanaka',
  nickname: 'Zo',
  phoneticGivenName: 'zo-ee',
  phoneticMiddleName: 'cue',
  phoneticFamilyName: 'oh-neel',
  company: 'Back\\slash, Inc.',
  phoneticCompanyName: 'bak-slash',
  department: 'R&D',
  jobTitle: 'Chemist',
  birthday: { month: 2, day: 29 },
  nonGregorianBirthday: { calendar: 'hebrew', year: 5744, month: 13, day: 4 },
  phones: [
    { label: 'mobile', value: '+1 202 555 0143' },
    { label: 'faxWork', value: '202 555 0144,,12#' },
    { label: 'Boat: deck; aft', value: '0145' },
  ],
  emails: [{ label: 'work', value: 'zoe@example.com' }],
  urls: [{ label: 'homepage', value: 'https://example.com/a,b;c?d=1' }],
  relations: [{ label: 'sister', value: 'Mia' }],
  addresses: [
    {
      label: 'Cabin',
      street: '1 Lake Road\nUnit 2',
      city: 'Bend',
      region: 'OR',
      postcode: '97701',
      country: 'USA',
    },
  ],
  dates: [{ label: 'anniversary', year: 2010, month: 6, day: 5 }],
  instantMessages: [{ label: 'work', service: 'Signal', username: 'zoe.01' }],
  socialProfiles: [{ service: 'Mastodon', username: 'zoe', userId: '7', url: 'https://social.example/@zoe' }],
  photo: `/9j/${'QUJD'.repeat(100)}`,
});

export function createEvent(fields: Partial<CalendarEventInput> = {}): CalendarEvent {
  return createCalendarEvent({
    calendar: { title: 'Work' },
    title: 'Review',
    start: '2026-03-10T08:00:00Z',
    end: '2026-03-10T09:00:00Z',
    timeZone: fields.start?.endsWith('Z') === false ? undefined : 'Europe/Berlin',
    ...fields,
  });
}

/** Tuesdays at 09:00 in Berlin, whose clocks change on 29 March. One is deleted, and one is moved. */
export const WEEKLY_SERIES = createEvent({
  alarms: [{ offsetMinutes: -10 }],
  recurrence: {
    rule: { frequency: 'weekly', count: 8 },
    excludedStarts: ['2026-03-17T08:00:00Z'],
    overrides: [
      {
        originalStart: '2026-03-31T07:00:00Z',
        title: 'Late review',
        start: '2026-04-01T12:00:00Z',
        end: '2026-04-01T12:30:00Z',
      },
    ],
  },
});

export const WEEKLY_SERIES_STARTS = [
  '2026-03-10T08:00:00Z',
  '2026-03-24T08:00:00Z',
  '2026-04-01T12:00:00Z',
  '2026-04-07T07:00:00Z',
  '2026-04-14T07:00:00Z',
  '2026-04-21T07:00:00Z',
  '2026-04-28T07:00:00Z',
];

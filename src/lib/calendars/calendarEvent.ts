import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { canonicalizeRecord, formatVersionSchema, optionalTextSchema } from '@/lib/records/recordFormat';

import { getTimeForm, parseEventTime } from './eventTime';

const timeSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\dZ?)?$/)
  .refine((time) => !Number.isNaN(parseEventTime(time)));

const timesSchema = z
  .array(timeSchema)
  .transform((times) => uniq(times).sort())
  .default([]);

/** Minutes from the start, negative before it, or a fixed instant. */
const alarmSchema = z.union([z.object({ offsetMinutes: z.int() }), z.object({ time: timeSchema })]);

const personSchema = z.object({ name: optionalTextSchema, email: optionalTextSchema });

const numbersSchema = z.array(z.int()).min(1).optional();

/** The parts of an RFC 5545 RRULE that a phone can hold. */
const ruleSchema = z.object({
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int().min(1).default(1),
  count: z.int().min(1).optional(),
  /** Inclusive, and of the same form as the start. */
  until: timeSchema.optional(),
  weekdays: z
    .array(z.string().regex(/^(-?[1-9]\d?)?(SU|MO|TU|WE|TH|FR|SA)$/))
    .min(1)
    .optional(),
  monthDays: numbersSchema,
  months: numbersSchema,
  yearDays: numbersSchema,
  setPositions: numbersSchema,
  weekStart: z.enum(['SU', 'TU', 'WE', 'TH', 'FR', 'SA']).optional(),
});

// The order of the fields is part of the stored format: changing it changes every hash.
const detailsSchema = z.object({
  title: optionalTextSchema,
  start: timeSchema,
  /** Exclusive, also for all-day events. */
  end: timeSchema,
  location: optionalTextSchema,
  notes: optionalTextSchema,
  url: optionalTextSchema,
  availability: z.enum(['busy', 'free', 'tentative', 'unavailable']).default('busy'),
  status: z.enum(['confirmed', 'tentative', 'canceled']).default('confirmed'),
  alarms: z
    .array(alarmSchema)
    .transform((alarms) => sortBy(alarms, [(alarm) => JSON.stringify(alarm)]))
    .default([]),
});

const recurrenceSchema = z.object({
  rule: ruleSchema.optional(),
  /** Occurrences that the rule does not produce. */
  additionalStarts: timesSchema,
  excludedStarts: timesSchema,
  /** Occurrences that were moved or edited. */
  overrides: z
    .array(z.object({ originalStart: timeSchema, ...detailsSchema.shape }))
    .transform((overrides) => sortBy(overrides, ['originalStart']))
    .default([]),
});

const calendarEventSchema = z
  .object({
    formatVersion: formatVersionSchema,
    calendar: z.object({ title: z.string().trim(), color: optionalTextSchema }),
    ...detailsSchema.shape,
    /** The IANA zone in which an event that starts at an instant repeats and is shown. */
    timeZone: optionalTextSchema,
    /** Hides the details from the people with whom the calendar is shared. */
    isPrivate: z.literal(true).optional(),
    organizer: personSchema.optional(),
    attendees: z.array(personSchema).default([]),
    recurrence: recurrenceSchema.optional(),
    /** Numbers the further copies of an otherwise identical event, so that each has its own hash. */
    copyIndex: z.int().min(1).optional(),
  })
  .refine(({ start, end }) => getTimeForm(start) === getTimeForm(end) && start <= end, { path: ['end'] });

export type CalendarEvent = z.output<typeof calendarEventSchema>;
export type CalendarEventInput = z.input<typeof calendarEventSchema>;
export type Calendar = CalendarEvent['calendar'];
export type EventDetails = z.output<typeof detailsSchema>;
export type Alarm = z.output<typeof alarmSchema>;
export type Person = z.output<typeof personSchema>;
export type Recurrence = z.output<typeof recurrenceSchema>;
export type RecurrenceRule = z.output<typeof ruleSchema>;

export function createCalendarEvent(input: CalendarEventInput): CalendarEvent {
  return canonicalizeRecord(calendarEventSchema, input);
}

export function decodeCalendarEvent(json: string): CalendarEvent {
  return canonicalizeRecord(calendarEventSchema, JSON.parse(json));
}

/** Returns the organizer and the attendees, each once. */
export function listPeople({ organizer, attendees }: CalendarEvent): Person[] {
  // The organizer is usually an attendee too, and has a name only there.
  const people = organizer ? [...attendees, organizer] : attendees;
  return uniqBy(people, ({ name, email }) => email?.toLowerCase() ?? name).map(({ name, email }) => ({
    name: name === email ? undefined : name,
    email,
  }));
}

export function describePeople(event: CalendarEvent): string[] {
  return listPeople(event).flatMap(({ name, email }) =>
    name && email ? `${name} (${email})` : (name ?? email ?? []),
  );
}

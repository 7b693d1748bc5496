import { omit, sortBy, union } from 'es-toolkit';

import type { CalendarEvent, Recurrence } from './calendarEvent';
import { addToEventTime, getTimeForm, parseEventTime, type EventTime } from './eventTime';
import { expandRule } from './expandRule';

/** Returns the occurrence of `event` at `start` as an event of its own. */
export function createOccurrence(event: CalendarEvent, start: EventTime): CalendarEvent {
  const durationMs = parseEventTime(event.end) - parseEventTime(event.start);
  return { ...event, start, end: addToEventTime(start, durationMs), recurrence: undefined };
}

export function applyOverride(
  event: CalendarEvent,
  override: Recurrence['overrides'][number],
): CalendarEvent {
  return {
    ...omit(event, ['title', 'location', 'notes', 'url', 'recurrence']),
    ...omit(override, ['originalStart']),
    timeZone: getTimeForm(override.start) === 'instant' ? event.timeZone : undefined,
  };
}

/** Returns the starts of the rule's occurrences before `endMs`, including the excluded and overridden ones. */
export function listRuleStarts(event: CalendarEvent, endMs: number): EventTime[] {
  const rule = event.recurrence?.rule;
  return rule ? expandRule(event, rule, endMs) : [event.start];
}

/** Returns the original starts of the occurrences that were deleted, moved or edited. */
export function listExceptionStarts(recurrence: Recurrence): EventTime[] {
  return [...recurrence.excludedStarts, ...recurrence.overrides.map(({ originalStart }) => originalStart)];
}

/** Returns what a calendar shows of `event`, in order, with its rule followed until `endMs`. */
export function listOccurrences(event: CalendarEvent, endMs: number): CalendarEvent[] {
  const { recurrence } = event;
  if (!recurrence) return [event];
  const exceptionStarts = new Set(listExceptionStarts(recurrence));
  const regularOccurrences = union(listRuleStarts(event, endMs), recurrence.additionalStarts)
    .filter((start) => !exceptionStarts.has(start))
    .map((start) => createOccurrence(event, start));
  const editedOccurrences = recurrence.overrides.map((override) => applyOverride(event, override));
  return sortBy([...regularOccurrences, ...editedOccurrences], ['start']);
}

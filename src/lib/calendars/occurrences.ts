import { omit, sortBy } from 'es-toolkit';

import type { CalendarEvent, Recurrence } from './calendarEvent';
import { addToEventTime, getTimeForm, parseEventTime, type EventTime } from './eventTime';
import { iterateRule } from './expandRule';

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

function iterateRuleStarts(event: CalendarEvent, endMs: number): Iterable<EventTime> {
  const rule = event.recurrence?.rule;
  return rule ? iterateRule(event, rule, endMs) : [event.start];
}

/** Returns the starts of the rule's occurrences before `endMs`, including the excluded and overridden ones. */
export function listRuleStarts(event: CalendarEvent, endMs: number): EventTime[] {
  return [...iterateRuleStarts(event, endMs)];
}

/** Returns the original starts of the occurrences that were deleted, moved or edited. */
export function listExceptionStarts(recurrence: Recurrence): EventTime[] {
  return [...recurrence.excludedStarts, ...recurrence.overrides.map(({ originalStart }) => originalStart)];
}

/** Yields what a calendar shows of `event`, in no particular order, with its rule followed until `endMs`. */
export function* iterateOccurrences(event: CalendarEvent, endMs: number): Generator<CalendarEvent> {
  const { recurrence } = event;
  if (!recurrence) {
    yield event;
    return;
  }
  const usedStarts = new Set(listExceptionStarts(recurrence));
  for (const starts of [iterateRuleStarts(event, endMs), recurrence.additionalStarts]) {
    for (const start of starts) {
      if (!usedStarts.has(start)) yield createOccurrence(event, start);
      usedStarts.add(start);
    }
  }
  for (const override of recurrence.overrides) yield applyOverride(event, override);
}

/** Like `iterateOccurrences`, in the order of their starts. */
export function listOccurrences(event: CalendarEvent, endMs: number): CalendarEvent[] {
  return sortBy([...iterateOccurrences(event, endMs)], ['start']);
}

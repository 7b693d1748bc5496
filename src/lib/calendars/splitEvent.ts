import { groupBy, isEqual, partition } from 'es-toolkit';

import type { CalendarEvent, Recurrence, RecurrenceRule } from './calendarEvent';
import { getTimeForm, parseEventTime, type EventTime } from './eventTime';
import { getWallClockStart, iterateRule } from './expandRule';
import {
  applyOverride,
  createOccurrence,
  listExceptionStarts,
  listOccurrences,
  listRuleStarts,
} from './occurrences';

/**
 * What a calendar store can write of a series. `complete`: everything. `exceptions` (iOS): a rule with
 * deleted and edited occurrences. `basic` (Android): a frequency, an interval and an end, and no all-day series.
 */
export type RecurrenceSupport = 'complete' | 'exceptions' | 'basic';

function createSeries(event: CalendarEvent, start: EventTime, rule: RecurrenceRule): CalendarEvent {
  const recurrence = { rule, additionalStarts: [], excludedStarts: [], overrides: [] };
  return { ...createOccurrence(event, start), recurrence };
}

function splitOffAdditionalStarts(
  event: CalendarEvent,
  recurrence: Recurrence,
  endMs: number,
): CalendarEvent[] {
  const exceptionStarts = listExceptionStarts(recurrence);
  const lastMs = [...exceptionStarts, ...recurrence.additionalStarts].reduce(
    (timeMs, start) => Math.max(timeMs, parseEventTime(start) + 1),
    endMs,
  );
  const ruleStarts = new Set(listRuleStarts(event, lastMs));
  const [overrides, strayOverrides] = partition(recurrence.overrides, ({ originalStart }) =>
    ruleStarts.has(originalStart),
  );
  const excludedStarts = recurrence.excludedStarts.filter((start) => ruleStarts.has(start));
  return [
    { ...event, recurrence: { rule: recurrence.rule, additionalStarts: [], excludedStarts, overrides } },
    ...recurrence.additionalStarts
      .filter((start) => !ruleStarts.has(start) && !exceptionStarts.includes(start))
      .map((start) => createOccurrence(event, start)),
    ...strayOverrides.map((override) => applyOverride(event, override)),
  ];
}

/** Returns a series with a basic rule that produces exactly `starts`, if there is one. */
function fitBasicSeries(
  event: CalendarEvent,
  rule: RecurrenceRule,
  starts: EventTime[],
  endMs: number,
): CalendarEvent | undefined {
  const [start] = starts;
  if (start === undefined) return undefined;
  if (starts.length === 1 && rule.count) return createOccurrence(event, start);
  const end = rule.count ? { count: starts.length } : { until: rule.until };
  const basicRule = { frequency: rule.frequency, interval: rule.interval, ...end };
  const series = createSeries(event, start, basicRule);
  return isEqual([...iterateRule(series, basicRule, endMs)], starts) ? series : undefined;
}

/** A rule with several weekdays is one basic series for each weekday. */
function fitBasicSeriesList(
  event: CalendarEvent,
  rule: RecurrenceRule,
  starts: EventTime[],
  endMs: number,
): CalendarEvent[] {
  const groups =
    rule.frequency === 'weekly'
      ? Object.values(
          groupBy(starts, (start) => getWallClockStart({ start, timeZone: event.timeZone }).getUTCDay()),
        )
      : [starts];
  return groups.flatMap(
    (group) =>
      fitBasicSeries(event, rule, group, endMs) ?? group.map((start) => createOccurrence(event, start)),
  );
}

/** The occurrences up to the last exception become single events, and the rest stay a series. */
function splitAtLastException(
  event: CalendarEvent,
  recurrence: Recurrence,
  rule: RecurrenceRule,
  endMs: number,
): CalendarEvent[] {
  const lastExceptionStart = listExceptionStarts(recurrence).sort().at(-1) ?? '';
  const tailStarts = listRuleStarts(event, endMs).filter((start) => start > lastExceptionStart);
  const head = {
    ...event,
    recurrence: { ...recurrence, excludedStarts: [...recurrence.excludedStarts, ...tailStarts] },
  };
  return [...listOccurrences(head, endMs), ...fitBasicSeriesList(event, rule, tailStarts, endMs)];
}

/** Returns events that the store can write, and that together have the occurrences of `event` before `endMs`. */
export function splitEvent(event: CalendarEvent, support: RecurrenceSupport, endMs: number): CalendarEvent[] {
  const { recurrence } = event;
  if (!recurrence || support === 'complete') return [event];
  if (!recurrence.rule) return listOccurrences(event, endMs);
  if (support === 'exceptions') return splitOffAdditionalStarts(event, recurrence, endMs);
  const ruleEndMs = recurrence.rule.count ? Infinity : endMs;
  // Android rejects an endless all-day series, and later hides the occurrences of one with an end.
  if (getTimeForm(event.start) === 'date') return listOccurrences(event, ruleEndMs);
  return splitAtLastException(event, recurrence, recurrence.rule, ruleEndMs);
}

/** True when `parts` from `splitEvent` no longer repeat as one series, or end although `event` does not. */
export function isRecurrenceReduced(event: CalendarEvent, parts: CalendarEvent[]): boolean {
  const isEndless = (rule?: RecurrenceRule): boolean => rule !== undefined && !rule.count && !rule.until;
  return parts.length > 1 || isEndless(event.recurrence?.rule) !== isEndless(parts[0]?.recurrence?.rule);
}

import { difference, identity, uniq } from 'es-toolkit';

import { mapInSlices, type TimeSlicer } from '@/lib/time/timers';

import type { Recurrence, RecurrenceRule } from './calendarEvent';
import { parseEventTime, type EventTime, type TimeRange } from './eventTime';
import { getWallClockStart, iterateRule, WEEKDAYS, type SeriesStart } from './expandRule';

type RuleFit = Omit<Recurrence, 'overrides'>;

export function isInRange(time: EventTime, range: TimeRange): boolean {
  const timeMs = parseEventTime(time);
  return timeMs >= range.startMs && timeMs < range.endMs;
}

/** Android reports a rule without its days. Returns the usual rules that it could have been. */
function listCandidateRules(
  series: SeriesStart,
  rule: RecurrenceRule,
  observedStarts: EventTime[],
): RecurrenceRule[] {
  const dates = observedStarts.map((start) => getWallClockStart({ start, timeZone: series.timeZone }));
  const firstDate = getWallClockStart(series);
  const weekday = WEEKDAYS[firstDate.getUTCDay()];
  const numberedWeekdays = [`${Math.ceil(firstDate.getUTCDate() / 7)}${weekday}`, `-1${weekday}`];
  const weekdays = WEEKDAYS.filter((_, dayIndex) => dates.some((date) => date.getUTCDay() === dayIndex));
  switch (rule.frequency) {
    case 'daily':
      return rule.interval === 1 ? [{ ...rule, frequency: 'weekly', weekdays }] : [];
    case 'weekly':
      return [
        { ...rule, weekdays },
        { ...rule, weekdays, weekStart: 'SU' },
      ];
    case 'monthly':
      return [
        ...numberedWeekdays.map((day) => ({ ...rule, weekdays: [day] })),
        { ...rule, monthDays: [-1] },
        {
          ...rule,
          monthDays: uniq(dates.map((date) => date.getUTCDate())).sort((first, second) => first - second),
        },
      ];
    case 'yearly':
      return numberedWeekdays.map((day) => ({
        ...rule,
        months: [firstDate.getUTCMonth() + 1],
        weekdays: [day],
      }));
  }
}

async function fitRule(
  series: SeriesStart,
  rule: RecurrenceRule | undefined,
  observedStarts: EventTime[],
  range: TimeRange,
  yieldIfDue: TimeSlicer,
): Promise<RuleFit> {
  const ruleStarts = rule
    ? await mapInSlices(iterateRule(series, rule, range.endMs), yieldIfDue, identity)
    : [series.start];
  const expectedStarts = ruleStarts.filter((start) => isInRange(start, range));
  return {
    rule,
    additionalStarts: difference(observedStarts, expectedStarts),
    excludedStarts: difference(expectedStarts, observedStarts),
  };
}

function countMismatches({ additionalStarts, excludedStarts }: RuleFit): number {
  return additionalStarts.length + excludedStarts.length;
}

/**
 * Phones list occurrences, and neither deleted ones nor the whole rule. Returns the rule that comes
 * closest to `observedStarts`, and the differences with which it gives exactly those within `range`.
 */
export async function inferRecurrence(
  series: SeriesStart,
  reportedRule: RecurrenceRule | undefined,
  observedStarts: EventTime[],
  range: TimeRange,
  yieldIfDue: TimeSlicer,
): Promise<RuleFit> {
  const reportedFit = await fitRule(series, reportedRule, observedStarts, range, yieldIfDue);
  // Deleted occurrences alone do not make a rule wrong, unless they are the days that a daily rule leaves out.
  const isRuleDoubtful =
    reportedFit.additionalStarts.length > 0 ||
    (reportedRule?.frequency === 'daily' && reportedFit.excludedStarts.length > 7);
  if (!reportedRule || reportedRule.weekdays || reportedRule.monthDays || !isRuleDoubtful) return reportedFit;
  let bestFit = reportedFit;
  for (const rule of listCandidateRules(series, reportedRule, observedStarts)) {
    const fit = await fitRule(series, rule, observedStarts, range, yieldIfDue);
    if (countMismatches(fit) < countMismatches(bestFit)) bestFit = fit;
  }
  return bestFit;
}

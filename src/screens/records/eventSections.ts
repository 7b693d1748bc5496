import { groupBy, sortBy } from 'es-toolkit';

import type { RecordListRow } from '@/database/records/recordItems';
import { formatMonth } from '@/lib/format';
import { i18n } from '@/locales';

import { toLocalTimeMs } from './describeEvent';

export const PERIODS = ['upcoming', 'past', 'repeating'] as const;
export type Period = (typeof PERIODS)[number];

export interface EventRow extends RecordListRow {
  startMs: number;
  period: Period;
}

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'irregular'] as const;

/** Returns the rows by start. An event that is in progress counts as upcoming. */
export function toEventRows(rows: RecordListRow[], nowMs: number): EventRow[] {
  const eventRows = rows.map((row): EventRow => {
    const { start, end, frequency } = row.summary ?? {};
    const startMs = start ? toLocalTimeMs(start) : row.timeMs;
    const isPast = startMs < nowMs && (end ? toLocalTimeMs(end) : startMs) <= nowMs;
    return { ...row, startMs, period: frequency ? 'repeating' : isPast ? 'past' : 'upcoming' };
  });
  return sortBy(eventRows, ['startMs']);
}

/** Series are grouped by how often they repeat, and other events by month, the nearest first. */
export function createEventSections(
  rows: EventRow[],
  period: Period,
): { title: string; items: EventRow[] }[] {
  const periodRows = rows.filter((row) => row.period === period);
  if (period === 'repeating') {
    return FREQUENCIES.map((frequency) => ({
      title: i18n.t(`records.event.frequencies.${frequency}`),
      items: periodRows.filter(({ summary }) => summary?.frequency === frequency),
    }));
  }
  const orderedRows = period === 'past' ? periodRows.reverse() : periodRows;
  // The key is text, because an object orders integer keys by value.
  const rowsByMonth = groupBy(
    orderedRows,
    ({ startMs }) => `${new Date(startMs).getFullYear()}-${new Date(startMs).getMonth()}`,
  );
  return Object.values(rowsByMonth).map((items) => ({ title: formatMonth(items[0]?.startMs ?? 0), items }));
}

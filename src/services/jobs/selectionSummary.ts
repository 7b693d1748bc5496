import { sumBy } from 'es-toolkit';

import type { Database } from '@/database/database';
import { getDefaultTotals, sumRowsById } from '@/database/localItems/selectionQueries';
import type { Category } from '@/lib/jobs/categories';
import type { Selection, SelectionScope } from '@/lib/jobs/selection';
import type { SelectionSummary, SelectionTotals } from '@/lib/jobs/selectionTypes';

const NOTHING_SELECTED = { selectedCount: 0, selectedBytes: 0, unknownSizeCount: 0 };

async function summarize(
  getTotals: (category: Category) => Promise<SelectionTotals>,
): Promise<SelectionSummary> {
  const categories = {
    photo: await getTotals('photo'),
    video: await getTotals('video'),
    contact: await getTotals('contact'),
    calendarEvent: await getTotals('calendarEvent'),
  };
  const totals = Object.values(categories);
  return {
    categories,
    selectedCount: sumBy(totals, (total) => total.selectedCount),
    selectedBytes: sumBy(totals, (total) => total.selectedBytes),
    unknownSizeCount: sumBy(totals, (total) => total.unknownSizeCount),
  };
}

export function getDefaultSummary(database: Database, scope: SelectionScope): Promise<SelectionSummary> {
  return summarize((category) => getDefaultTotals(database, scope, category));
}

/** Adjusts `defaultSummary` by the rows that the user has added or taken out. */
export function getSelectionSummary(
  database: Database,
  scope: SelectionScope,
  selection: Selection,
  defaultSummary: SelectionSummary,
): Promise<SelectionSummary> {
  return summarize(async (category) => {
    const { includesDefault, includedIds, excludedIds } = selection[category];
    const totals = { ...defaultSummary.categories[category], ...(!includesDefault && NOTHING_SELECTED) };
    for (const [ids, isSelected] of [
      [includedIds, true],
      [excludedIds, false],
    ] as const) {
      for (const group of await sumRowsById(database, scope, category, ids)) {
        const change = Number(isSelected) - Number(includesDefault && group.isSelectedByDefault);
        totals.selectedCount += change * group.rowCount;
        totals.selectedBytes += change * group.sizeBytes;
        totals.unknownSizeCount += change * group.unknownSizeCount;
      }
    }
    return totals;
  });
}

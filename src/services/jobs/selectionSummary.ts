import { sumBy } from 'es-toolkit';

import type { Database } from '@/database/database';
import { getSelectionTotals } from '@/database/localItems/selectionQueries';
import type { Category } from '@/lib/jobs/categories';
import type { Selection, SelectionScope } from '@/lib/jobs/selection';
import type { SelectionSummary, SelectionTotals } from '@/lib/jobs/viewTypes';

export async function getSelectionSummary(
  database: Database,
  scope: SelectionScope,
  selection: Selection,
): Promise<SelectionSummary> {
  const getTotals = (category: Category): Promise<SelectionTotals> =>
    getSelectionTotals(database, scope, category, selection[category]);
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

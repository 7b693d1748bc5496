import { sql, type SQL } from 'drizzle-orm';

import type { Category } from '@/lib/jobs/categories';
import type { CategorySelection, SelectionScope } from '@/lib/jobs/selection';
import type { LocalItemStatus, SelectionRow, SelectionTotals } from '@/lib/jobs/viewTypes';

import type { QueryExecutor } from '../database';
import type { Page } from '../jobs/jobSummaryQueries';
import { isSelected, LOCAL_ITEM_STATUS, NEEDS_BACKUP } from './localItemStatus';
import { selectRestorableItems } from './restoreQueries';

export interface SelectionList {
  scope: SelectionScope;
  category: Category;
  /** In the form that `getSearchKey` returns. A row must contain each. */
  searchTerms: string[];
}

type RowValues = [
  string,
  string,
  string | null,
  number | null,
  number | null,
  number | null,
  LocalItemStatus | null,
  number,
];

/** Selects id, name, detail, dateMs, sizeBytes, durationMs, status, isDefault, searchText and sortMs. */
function selectRows(scope: SelectionScope, category: Category): SQL {
  if (scope.type === 'backup') {
    return sql`select localId as id, name, detail, dateMs, sizeBytes, durationMs,
        ${LOCAL_ITEM_STATUS} as status, ${NEEDS_BACKUP} as isDefault, searchText, dateMs as sortMs
      from localItems where category = ${category} and isPresent`;
  }
  return sql`select id, name, null as detail, metadata ->> 'takenAtMs' as dateMs, sizeBytes,
      metadata ->> 'durationMs' as durationMs, null as status, true as isDefault, searchText, sortMs
    from (${selectRestorableItems(category, scope.sourceDeviceId)})`;
}

function selectMatchingRows({ scope, category, searchTerms }: SelectionList): SQL {
  const conditions = searchTerms.map((term) => sql` and instr(searchText, ${term})`);
  return sql`(${selectRows(scope, category)}) where true ${sql.join(conditions)}`;
}

/** Rows that are selected by default come first, then the newest, then by name. */
export async function listSelectionRows(
  executor: QueryExecutor,
  list: SelectionList,
  page: Page,
): Promise<SelectionRow[]> {
  const rows = await executor.values<RowValues>(sql`
    select id, name, detail, dateMs, sizeBytes, durationMs, status, isDefault from ${selectMatchingRows(list)}
    order by isDefault desc, sortMs desc, searchText, id limit ${page.limit} offset ${page.offset}`);
  return rows.map(([id, name, detail, dateMs, sizeBytes, durationMs, status, isDefault]) => ({
    id,
    name,
    detail,
    dateMs,
    sizeBytes,
    durationMs,
    status,
    isSelectedByDefault: isDefault === 1,
  }));
}

export async function listMatchingIds(executor: QueryExecutor, list: SelectionList): Promise<string[]> {
  const rows = await executor.values<[string]>(sql`select id from ${selectMatchingRows(list)}`);
  return rows.map(([id]) => id);
}

export async function getSelectionTotals(
  executor: QueryExecutor,
  scope: SelectionScope,
  category: Category,
  selection: CategorySelection,
): Promise<SelectionTotals> {
  // Materialized, so that each row's status is computed once and not once per total.
  const [row] = await executor.values<[string]>(sql`
    with listed as materialized (
      select isDefault, status, sizeBytes, ${isSelected(selection, sql`id`, sql`isDefault`)} as isSelected
      from (${selectRows(scope, category)}))
    select json_object(
      'itemCount', count(*),
      'defaultCount', count(*) filter (where isDefault),
      'changedCount', count(*) filter (where status = 'changed'),
      'selectedCount', count(*) filter (where isSelected),
      'selectedBytes', coalesce(sum(sizeBytes) filter (where isSelected), 0),
      'unknownSizeCount', count(*) filter (where isSelected and sizeBytes is null))
    from listed`);
  return JSON.parse(row?.[0] ?? '') as SelectionTotals;
}

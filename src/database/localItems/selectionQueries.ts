import { sql, type SQL } from 'drizzle-orm';

import type { Category } from '@/lib/jobs/categories';
import type { SelectionScope } from '@/lib/jobs/selection';
import type { LocalItemStatus, SelectionRow, SelectionTotals } from '@/lib/jobs/selectionTypes';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import type { Page } from '../jobs/jobSummaryQueries';
import { LOCAL_ITEM_STATUS } from './localItemStatus';
import { selectRestorableItems } from './restoreQueries';

export interface SelectionList {
  scope: SelectionScope;
  category: Category;
  /** In the form that `getSearchKey` returns. A row must contain each. */
  searchTerms: string[];
}

interface RowGroupTotals {
  isSelectedByDefault: boolean;
  rowCount: number;
  sizeBytes: number;
  unknownSizeCount: number;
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

const IS_DEFAULT = sql`(coalesce(status, 'new') in ('new', 'changed'))`;

/** Selects id, name, detail, dateMs, sizeBytes, durationMs, status, searchText and sortMs. */
function selectRows(scope: SelectionScope, category: Category): SQL {
  if (scope.type === 'backup') {
    return sql`select localId as id, name, detail, dateMs, sizeBytes, durationMs,
        ${LOCAL_ITEM_STATUS} as status, searchText, dateMs as sortMs
      from localItems where category = ${category} and isPresent`;
  }
  return sql`select id, name, null as detail, metadata ->> 'takenAtMs' as dateMs, sizeBytes,
      metadata ->> 'durationMs' as durationMs, null as status, searchText, sortMs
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
  // In a restore every row is selected by default. Without that term, an index gives the order.
  const defaultFirst = list.scope.type === 'backup' ? sql`isDefault desc,` : sql``;
  const rows = await executor.values<RowValues>(sql`
    select id, name, detail, dateMs, sizeBytes, durationMs, status, ${IS_DEFAULT} as isDefault from ${selectMatchingRows(list)}
    order by ${defaultFirst} sortMs desc, searchText, id limit ${page.limit} offset ${page.offset}`);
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

/** Returns the totals of the default selection. It visits every row, which takes a while in a large library. */
export async function getDefaultTotals(
  executor: QueryExecutor,
  scope: SelectionScope,
  category: Category,
): Promise<SelectionTotals> {
  // Materialized, so that each row's status is computed once and not once per total.
  const [row] = await executor.values<[number, number, number, number, number]>(sql`
    with listed as materialized (select status, sizeBytes from (${selectRows(scope, category)}))
    select count(*), count(*) filter (where ${IS_DEFAULT}), count(*) filter (where status = 'changed'),
      total(sizeBytes) filter (where ${IS_DEFAULT}), count(*) filter (where ${IS_DEFAULT} and sizeBytes is null)
    from listed`);
  const [itemCount = 0, defaultCount = 0, changedCount = 0, selectedBytes = 0, unknownSizeCount = 0] =
    row ?? [];
  return {
    itemCount,
    defaultCount,
    changedCount,
    selectedCount: defaultCount,
    selectedBytes,
    unknownSizeCount,
  };
}

/** The totals of the rows that `ids` names, in one group per value of `isSelectedByDefault`. */
export async function sumRowsById(
  executor: QueryExecutor,
  scope: SelectionScope,
  category: Category,
  ids: string[],
): Promise<RowGroupTotals[]> {
  if (ids.length === 0) return [];
  const rows = await executor.values<[number, number, number, number]>(sql`
    select ${IS_DEFAULT} as isDefault, count(*), total(sizeBytes), count(*) filter (where sizeBytes is null)
    from (${selectRows(scope, category)}) where ${isInList(sql`id`, ids)} group by isDefault`);
  return rows.map(([isDefault, rowCount, sizeBytes, unknownSizeCount]) => ({
    isSelectedByDefault: isDefault === 1,
    rowCount,
    sizeBytes,
    unknownSizeCount,
  }));
}

import { not, sql, type SQL } from 'drizzle-orm';

import { isMediaCategory, type Category } from '@/lib/jobs/categories';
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
const NEWEST_FIRST = sql`sortMs desc, searchText, id`;

/** `content` suits a query that needs the status of every row: it reads no table row of a backed-up item. */
type LocalIndex = 'category' | 'content';

/** Selects id, name, detail, dateMs, sizeBytes, durationMs, status, searchText and sortMs. */
function selectRows(scope: SelectionScope, category: Category, index?: LocalIndex): SQL {
  if (scope.type === 'backup') {
    return sql`select localId as id, name, detail, dateMs, sizeBytes, durationMs,
        ${LOCAL_ITEM_STATUS} as status, searchText, dateMs as sortMs
      from localItems ${sql.raw(index ? `indexed by local_items_by_${index}` : '')}
      where category = ${category} and isPresent = 1`;
  }
  return sql`select id, name, null as detail, metadata ->> 'takenAtMs' as dateMs, sizeBytes,
      metadata ->> 'durationMs' as durationMs, null as status, searchText, monthIndex, sortMs
    from (${selectRestorableItems(category, scope.sourceDeviceId)})`;
}

function selectMatchingRows({ scope, category, searchTerms }: SelectionList): SQL {
  const conditions = searchTerms.map((term) => sql` and instr(searchText, ${term})`);
  return sql`(${selectRows(scope, category, 'category')}) where true ${sql.join(conditions)}`;
}

/** Selects the first `rowCount` rows of a backup's default selection, and as many of the other rows. */
function selectLeadingRows({ scope, category }: SelectionList, rowCount: number): SQL {
  const selectGroup = (index: LocalIndex, condition: SQL): SQL => sql`select * from (
    select * from (${selectRows(scope, category, index)}) where ${condition} order by ${NEWEST_FIRST} limit ${rowCount})`;
  return sql`(${selectGroup('content', IS_DEFAULT)} union all ${selectGroup('category', not(IS_DEFAULT))})`;
}

/** In a restore every row is selected by default, so an index can give the order. */
function getOrder({ scope, category }: SelectionList): SQL {
  if (scope.type === 'backup') return sql`isDefault desc, ${NEWEST_FIRST}`;
  const listsTiles = scope.sourceDeviceId === null && isMediaCategory(category);
  return listsTiles ? sql`monthIndex desc, ${NEWEST_FIRST}` : NEWEST_FIRST;
}

/** Rows that are selected by default come first, then the newest, then by name. */
export async function listSelectionRows(
  executor: QueryExecutor,
  list: SelectionList,
  page: Page,
): Promise<SelectionRow[]> {
  const source =
    list.scope.type === 'backup' && list.searchTerms.length === 0
      ? selectLeadingRows(list, page.offset + page.limit)
      : selectMatchingRows(list);
  const rows = await executor.values<RowValues>(sql`
    select id, name, detail, dateMs, sizeBytes, durationMs, status, ${IS_DEFAULT} as isDefault from ${source}
    order by ${getOrder(list)} limit ${page.limit} offset ${page.offset}`);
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
  const rows = selectRows(scope, category, 'content');
  const countAllRows = scope.type === 'backup' ? sql`(select count(*) from (${rows}))` : sql`count(*)`;
  const [row] = await executor.values<[number, number, number, number, number]>(sql`
    select ${countAllRows}, count(*), count(*) filter (where status = 'changed'),
      total(sizeBytes), count(*) - count(sizeBytes)
    from (${rows}) where ${IS_DEFAULT}`);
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

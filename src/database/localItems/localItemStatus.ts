import { inArray, sql, type SQL } from 'drizzle-orm';

import { CATEGORIES } from '@/lib/jobs/categories';
import type { CategorySelection } from '@/lib/jobs/selection';
import type { LocalItemStatus } from '@/lib/jobs/selectionTypes';

import { isInList } from '../bulkQueries';

// Column names are written out because Drizzle omits table names in a select list, which would
// bind the columns of these correlated subqueries to the wrong table.

/** A synced file with equal content is no backup: the user can edit or delete it. */
function hasItem(hashColumn: string, condition: string): string {
  return `exists (select 1 from items stored
    where stored.contentHash = localItems.${hashColumn} and stored.kind <> 'file' and ${condition})`;
}

const IS_LIVE = 'stored.deletedAtMs is null';
const IS_USABLE = `${IS_LIVE} and not stored.isDamaged`;

function hasAllContent(condition: string): string {
  return `(${hasItem('contentHash', condition)}
    and (localItems.pairedContentHash is null or ${hasItem('pairedContentHash', condition)}))`;
}

/** The feed shows all of the row's content, and no check has found it damaged. */
export const IS_BACKED_UP = sql.raw(hasAllContent(IS_USABLE));

/** The stored copy of all of the row's content has passed the full check. */
export const IS_VERIFIED = sql.raw(
  hasAllContent(`${IS_USABLE} and stored.blobId in (select blobId from verifiedBlobs)`),
);

const IS_DELETED =
  sql.raw(`(localItems.category in ('photo', 'video') and not ${hasItem('contentHash', IS_LIVE)}
  and (${hasItem('contentHash', 'stored.deletedAtMs is not null')}
    or localItems.contentHash in (select contentHash from tombstones where kind in ('photo', 'video'))))`);

export const LOCAL_ITEM_STATUS = sql<LocalItemStatus>`(case
  when ${IS_BACKED_UP} then 'backedUp'
  when ${IS_DELETED} then 'deleted'
  when localItems.isSkipped then 'skipped'
  when localItems.itemId is not null and localItems.contentHash is null then 'changed'
  else 'new' end)`;

export const NEEDS_BACKUP = sql<number>`(${LOCAL_ITEM_STATUS} in ('new', 'changed'))`;

export function isSelected(selection: CategorySelection, id: SQL, isSelectedByDefault: SQL): SQL {
  const isIncluded = isInList(id, selection.includedIds);
  if (!selection.includesDefault) return isIncluded;
  // Without `id` in the condition, an index can cover the query.
  if (selection.includedIds.length + selection.excludedIds.length === 0) return isSelectedByDefault;
  return sql`(${isIncluded} or (${isSelectedByDefault} and not ${isInList(id, selection.excludedIds)}))`;
}

/** Always true. It lets a lookup by content hash use `local_items_by_content`, which starts with the category. */
export const HAS_ANY_CATEGORY = inArray(sql`localItems.category`, CATEGORIES);

/** For a query on `items`: the phone is known to hold the row's content. */
export const IS_ON_PHONE = sql`(
  exists (select 1 from localItems indexed by local_items_by_content
    where ${HAS_ANY_CATEGORY} and localItems.contentHash = items.contentHash and isPresent)
  or exists (select 1 from localItems where localItems.pairedContentHash = items.contentHash and isPresent))`;

import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { isMediaCategory, MEDIA_CATEGORIES, type Category } from '@/lib/jobs/categories';
import type { CategorySelection, Selection } from '@/lib/jobs/selection';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { addJobItems } from '../jobs/jobItemQueries';
import { localItems } from '../schema/jobs';
import { HAS_ANY_CATEGORY, isSelected } from './localItemStatus';
import type { LocalItem } from './scanQueries';

const SIZE_WITH_LIVE_PHOTO_VIDEO = sql.raw(`sizeBytes + iif(pairedItemId is null, 0,
  coalesce((select paired.sizeBytes from items paired where paired.id = items.pairedItemId), 0))`);

/** Keeps the copies of each content on the device that has most of them. */
function getRecordsSource(isLive: SQL): SQL {
  const records = sql`items indexed by items_records`;
  const condition = sql`kind in ('contact', 'calendarEvent') and ${isLive}`;
  const copyCounts = sql`select contentHash, deviceId, count(*) as copyCount from ${records}
    where ${condition} group by contentHash, deviceId`;
  // With one `max`, SQLite takes the other columns from the row that has the maximum.
  const holders = sql`select contentHash, deviceId, max(copyCount) from (${copyCounts}) group by contentHash`;
  return sql`(${holders}) cross join ${records} using (contentHash, deviceId) where ${condition}`;
}

/** Returns the FROM and WHERE clauses of `selectRestorableItems`. */
function getRestorableSource(category: Category, sourceDeviceId: string | null): SQL {
  const isLive = sql`kind = ${category} and deletedAtMs is null`;
  if (sourceDeviceId !== null)
    return sql`items where ${isLive} and deviceId = ${sourceDeviceId} and not isLivePhotoVideo`;
  if (!isMediaCategory(category)) return getRecordsSource(isLive);
  // A tile is live and no Live Photo's video.
  return sql`items indexed by items_tiles where isTile = 1 and kind = ${category}`;
}

/**
 * Selects id, name, searchText, monthIndex, sortMs, sizeBytes, contentHash and metadata of what a restore offers.
 * Content that several devices hold appears as often as on the device that has most copies of it.
 */
export function selectRestorableItems(category: Category, sourceDeviceId: string | null): SQL {
  const sortMs = category === 'contact' ? sql`null` : sql`wallClockTimeMs`;
  return sql`select id, name, searchText, monthIndex, ${sortMs} as sortMs, ${SIZE_WITH_LIVE_PHOTO_VIDEO} as sizeBytes,
      contentHash, metadata
    from ${getRestorableSource(category, sourceDeviceId)}`;
}

export async function countRestorableItems(
  executor: QueryExecutor,
  category: Category,
  sourceDeviceId: string | null,
): Promise<number> {
  const [row] = await executor.values<[number]>(
    sql`select count(*) from (${selectRestorableItems(category, sourceDeviceId)})`,
  );
  return row?.[0] ?? 0;
}

function selectChosenItems(
  category: Category,
  sourceDeviceId: string | null,
  selection: CategorySelection,
): SQL {
  return sql`select ${category} as category, id as itemKey, name, sizeBytes, contentHash
    from (${selectRestorableItems(category, sourceDeviceId)})
    where ${isSelected(selection, sql`id`, sql`true`)}`;
}

export function addSelectedStoredItems(
  transaction: QueryExecutor,
  jobId: string,
  source: { category: Category; deviceId: string | null },
  selection: CategorySelection,
): Promise<void> {
  const chosenItems = selectChosenItems(source.category, source.deviceId, selection);
  return addJobItems(transaction, jobId, sql`${chosenItems} order by sortMs desc, searchText`);
}

/** `query` selects category, sizeBytes and contentHash. The largest item counts twice, for its temporary copy. */
async function getRequiredBytes(executor: QueryExecutor, query: SQL): Promise<number> {
  const [row] = await executor.values<[number]>(sql`
    select coalesce(sum(sizeBytes) + max(sizeBytes), 0) from (${query}) required
    where not exists (select 1 from localItems indexed by local_items_by_content
      where localItems.category = required.category and localItems.contentHash = required.contentHash and isPresent)`);
  return row?.[0] ?? 0;
}

export function getRequiredBytesOfSelection(
  executor: QueryExecutor,
  sourceDeviceId: string | null,
  selection: Selection,
): Promise<number> {
  const queries = MEDIA_CATEGORIES.map((category) =>
    selectChosenItems(category, sourceDeviceId, selection[category]),
  );
  return getRequiredBytes(executor, sql.join(queries, sql` union all `));
}

export function getRequiredBytesOfJob(executor: QueryExecutor, jobId: string): Promise<number> {
  return getRequiredBytes(
    executor,
    sql`select category, ${SIZE_WITH_LIVE_PHOTO_VIDEO} as sizeBytes, contentHash
      from jobItems cross join items on items.id = jobItems.itemKey
      where jobId = ${jobId} and state = 'pending' and category in ('photo', 'video')`,
  );
}

interface SourceTotals {
  deviceId: string;
  itemCount: number;
  lastBackupAtMs: number | null;
}

/** The device that wrote most recently comes first. */
export async function listSourceTotals(executor: QueryExecutor): Promise<SourceTotals[]> {
  // The inner grouping follows the order of the index, so that only a few rows are sorted.
  const rows = await executor.values<[string, number, number | null]>(sql`
    select deviceId, sum(itemCount), max(updatedAtMs) from (
      select deviceId, count(*) as itemCount, max(updatedAtMs) as updatedAtMs, max(revision) as revision
      from items indexed by items_source
      where kind <> 'file' and deletedAtMs is null and not isLivePhotoVideo group by kind, deviceId)
    group by deviceId order by max(revision) desc`);
  return rows.map(([deviceId, itemCount, lastBackupAtMs]) => ({ deviceId, itemCount, lastBackupAtMs }));
}

/** Returns those of `contentHashes` that the phone is known to hold, as an asset or as a Live Photo's video. */
export async function findContentOnPhone(
  executor: QueryExecutor,
  contentHashes: string[],
): Promise<Set<string>> {
  const rows = await executor.values<[string]>(sql`
    select contentHash from localItems indexed by local_items_by_content
    where ${HAS_ANY_CATEGORY} and ${isInList(localItems.contentHash, contentHashes)} and isPresent
    union all select pairedContentHash from localItems
    where ${isInList(localItems.pairedContentHash, contentHashes)} and isPresent`);
  return new Set(rows.map(([contentHash]) => contentHash));
}

export function listUnreadLocalItems(executor: QueryExecutor, category: Category): Promise<LocalItem[]> {
  return executor
    .select()
    .from(localItems)
    .where(
      and(eq(localItems.category, category), eq(localItems.isPresent, true), isNull(localItems.contentHash)),
    );
}

import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';

import { isMediaCategory, MEDIA_CATEGORIES, type Category } from '@/lib/jobs/categories';
import type { CategorySelection, Selection } from '@/lib/jobs/selection';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { addJobItems } from '../jobs/jobItemQueries';
import { localItems } from '../schema/jobs';
import { isSelected } from './localItemStatus';
import type { LocalItem } from './scanQueries';

/** `instr` spares the other items the parsing of their metadata. */
const SIZE_WITH_LIVE_PHOTO_VIDEO = sql.raw(`sizeBytes + iif(instr(metadata, '"pairedItemId"'), coalesce(
  (select paired.sizeBytes from items paired where paired.id = items.metadata ->> 'pairedItemId'), 0), 0)`);

/**
 * Selects id, name, searchText, sortMs, sizeBytes, contentHash and metadata of what a restore offers.
 * Content that several devices hold appears as often as on the device that has most copies of it.
 */
export function selectRestorableItems(category: Category, sourceDeviceId: string | null): SQL {
  const isFromSource = sourceDeviceId === null ? sql`true` : sql`deviceId = ${sourceDeviceId}`;
  const condition = sql`kind = ${category} and deletedAtMs is null and ${isFromSource}`;
  if (isMediaCategory(category)) {
    // A tile is live and no Live Photo's video. The plus sign leads SQLite to the index of tiles, which covers a count.
    const isShown =
      sourceDeviceId === null
        ? sql`isTile = 1 and +kind = ${category}`
        : sql`${condition} and not isLivePhotoVideo`;
    return sql`select id, name, searchText, wallClockTimeMs as sortMs, ${SIZE_WITH_LIVE_PHOTO_VIDEO} as sizeBytes,
        contentHash, metadata
      from items where ${isShown}`;
  }
  const sortMs = category === 'contact' ? sql`null` : sql`wallClockTimeMs`;
  const copies = sql`select id, contentHash,
      row_number() over (partition by contentHash, deviceId order by id) as copyNumber
    from items indexed by items_records where kind in ('contact', 'calendarEvent') and ${condition}`;
  return sql`select id, name, searchText, ${sortMs} as sortMs, sizeBytes, contentHash, metadata
    from (select min(id) as id from (${copies}) group by contentHash, copyNumber) left join items using (id)`;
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

/** `query` selects sizeBytes and contentHash. The largest item counts twice, for its temporary copy. */
async function getRequiredBytes(executor: QueryExecutor, query: SQL): Promise<number> {
  const [row] = await executor.values<[number]>(sql`
    select coalesce(sum(sizeBytes) + max(sizeBytes), 0) from (${query}) required
    where not exists (select 1 from localItems
      where localItems.contentHash = required.contentHash and isPresent)`);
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
    sql`select ${SIZE_WITH_LIVE_PHOTO_VIDEO} as sizeBytes, contentHash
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
  const rows = await executor.values<[string, number, number | null]>(sql`
    select deviceId, count(*), max(updatedAtMs) from items
    where kind <> 'file' and deletedAtMs is null and not isLivePhotoVideo
    group by deviceId order by max(revision) desc`);
  return rows.map(([deviceId, itemCount, lastBackupAtMs]) => ({ deviceId, itemCount, lastBackupAtMs }));
}

/** Returns those of `contentHashes` that the phone is known to hold, as an asset or as a Live Photo's video. */
export async function findContentOnPhone(
  executor: QueryExecutor,
  contentHashes: string[],
): Promise<Set<string | null>> {
  const { contentHash, pairedContentHash } = localItems;
  const rows = await executor
    .select({ contentHash, pairedContentHash })
    .from(localItems)
    .where(
      and(
        eq(localItems.isPresent, true),
        or(isInList(contentHash, contentHashes), isInList(pairedContentHash, contentHashes)),
      ),
    );
  return new Set(rows.flatMap((row) => [row.contentHash, row.pairedContentHash]));
}

export function listUnreadLocalItems(executor: QueryExecutor, category: Category): Promise<LocalItem[]> {
  return executor
    .select()
    .from(localItems)
    .where(
      and(eq(localItems.category, category), eq(localItems.isPresent, true), isNull(localItems.contentHash)),
    );
}

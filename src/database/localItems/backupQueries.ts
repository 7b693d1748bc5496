import { and, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';

import type { Category } from '@/lib/jobs/categories';
import type { CategorySelection } from '@/lib/jobs/selection';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { addJobItems, isJobItem, updateJobItems } from '../jobs/jobItemQueries';
import { categoryBackups, jobItems, localItems } from '../schema/jobs';
import { IS_BACKED_UP, isSelected, NEEDS_BACKUP } from './localItemStatus';
import type { LocalItem } from './scanQueries';

const IS_MEDIA = sql`localItems.category in ('photo', 'video')`;

const IS_AUTO_UPLOAD_CANDIDATE = sql`${IS_MEDIA} and isPresent and not isAutoUploadExcluded and ${NEEDS_BACKUP}`;

const IS_IN_UNFINISHED_BACKUP = sql`exists (select 1 from jobs cross join jobItems
  where jobs.endedAtMs is null and jobs.type in ('backup', 'autoUpload') and jobItems.jobId = jobs.id
    and jobItems.itemKey = localItems.localId and jobItems.category = localItems.category)`;

/** Items that failed before go last, so that they hold up no other. */
function selectForBackup(condition: SQL): SQL {
  return sql`select category, localId as itemKey, name, sizeBytes from ${localItems} where ${condition}
    order by errorCode is not null, dateMs desc, name`;
}

export function addSelectedLocalItems(
  transaction: QueryExecutor,
  jobId: string,
  category: Category,
  selection: CategorySelection,
): Promise<void> {
  const isSelectedRow = isSelected(selection, sql`localId`, NEEDS_BACKUP);
  return addJobItems(
    transaction,
    jobId,
    selectForBackup(sql`category = ${category} and isPresent and ${isSelectedRow}`),
  );
}

export function addAutoUploadItems(transaction: QueryExecutor, jobId: string): Promise<void> {
  const condition = sql`${IS_AUTO_UPLOAD_CANDIDATE} and not ${IS_IN_UNFINISHED_BACKUP}`;
  return addJobItems(transaction, jobId, selectForBackup(condition));
}

/** `unqueuedCount` leaves out failed items, which would otherwise start a job at every check. */
export async function countAutoUploadCandidates(
  executor: QueryExecutor,
): Promise<{ totalCount: number; unqueuedCount: number }> {
  const [row] = await executor.values<[number, number]>(sql`
    select count(*), count(*) filter (where errorCode is null and not ${IS_IN_UNFINISHED_BACKUP})
    from localItems indexed by local_items_by_content where ${IS_AUTO_UPLOAD_CANDIDATE}`);
  return { totalCount: row?.[0] ?? 0, unqueuedCount: row?.[1] ?? 0 };
}

export async function setExistingMediaExcluded(executor: QueryExecutor, isExcluded: boolean): Promise<void> {
  // An asset that is already backed up stays covered, so that its later edits are uploaded.
  const isAutoUploadExcluded = isExcluded ? not(IS_BACKED_UP) : false;
  await executor.update(localItems).set({ isAutoUploadExcluded }).where(IS_MEDIA);
}

export function listLocalItems(
  executor: QueryExecutor,
  category: Category,
  localIds: string[],
): Promise<(LocalItem & { isBackedUp: boolean })[]> {
  return executor
    .select({ ...getTableColumns(localItems), isBackedUp: sql`${IS_BACKED_UP}`.mapWith(Boolean) })
    .from(localItems)
    .where(and(sql`+${localItems.category} = ${category}`, isInList(localItems.localId, localIds)));
}

/** Marks the sent items that the feed shows as done, and fails the others. Call it after a complete pull. */
export async function confirmSentItems(transaction: QueryExecutor, jobId: string): Promise<void> {
  // A null hash means that the item was edited after it was read. It is then listed as changed.
  const isAbsentFromFeed = sql`exists (select 1 from ${localItems}
    where localItems.localId = jobItems.itemKey and localItems.category = jobItems.category
      and localItems.contentHash is not null and ${NEEDS_BACKUP})`;
  const isSent = isJobItem(jobId, 'sent');
  await transaction.run(sql`
    update ${localItems} set errorCode = 'not_confirmed'
    where (localId, category) in (select itemKey, category from ${jobItems} where ${isSent})
      and contentHash is not null and ${NEEDS_BACKUP}`);
  await transaction
    .update(jobItems)
    .set({ state: 'failed', errorCode: 'not_confirmed' })
    .where(and(isSent, isAbsentFromFeed));
  await updateJobItems(transaction, jobId, isSent, { state: 'done' });
}

export async function recordCategorySuccess(
  executor: QueryExecutor,
  category: Category,
  succeededAtMs: number,
): Promise<void> {
  await executor
    .insert(categoryBackups)
    .values({ category, succeededAtMs })
    .onConflictDoUpdate({ target: categoryBackups.category, set: { succeededAtMs } });
}

/** Returns media on this phone that the account holds only under other devices, as after a restore. */
export function listUnreferencedMedia(
  executor: QueryExecutor,
  deviceId: string,
): Promise<{ localId: string; contentHash: string }[]> {
  const hasOwnItem = sql`exists (select 1 from items own where own.contentHash = localItems.contentHash
    and own.kind <> 'file' and +own.deviceId = ${deviceId})`;
  return executor
    .select({ localId: localItems.localId, contentHash: sql<string>`localItems.contentHash` })
    .from(localItems)
    .where(
      and(
        IS_MEDIA,
        eq(localItems.isPresent, true),
        sql`localItems.itemId is null`,
        not(hasOwnItem),
        IS_BACKED_UP,
      ),
    );
}

/** An item of unknown size counts as the average of its category on this phone. */
export async function estimatePendingBytes(executor: QueryExecutor, jobId: string): Promise<number> {
  const [row] = await executor.values<[number]>(sql`
    with averages as materialized (select category, avg(sizeBytes) as sizeBytes from localItems group by category)
    select round(total(coalesce(localItems.sizeBytes, averages.sizeBytes))) from jobItems
    cross join localItems on localItems.localId = jobItems.itemKey and localItems.category = jobItems.category
    cross join averages on averages.category = jobItems.category
    where ${isJobItem(jobId, 'pending')}`);
  return row?.[0] ?? 0;
}

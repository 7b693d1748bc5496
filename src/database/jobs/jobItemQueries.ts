import { and, count, eq, not, sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { JobItemState, SkipReason } from '@/lib/jobs/jobTypes';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import type { ItemKind } from '../schema/items';
import { jobItems, jobs } from '../schema/jobs';

export type JobItem = typeof jobItems.$inferSelect;

export interface JobItemOutcome {
  itemKey: string;
  state: Exclude<JobItemState, 'pending'>;
  errorCode?: ErrorCode;
  skipReason?: SkipReason;
  unsupportedFields?: string[];
  sizeBytes?: number;
  bytesUploaded?: number;
}

/** Every item takes some time whatever its size, and the phone reports no size for some. */
const ESTIMATED_BYTES = sql.raw(
  `10000 + coalesce(sizeBytes, case category when 'video' then 50000000 when 'photo' then 3000000 else 0 end)`,
);

/**
 * Adds the rows of `query`, in its order and ahead of the job's earlier items. `query` selects the
 * columns category, itemKey, name and sizeBytes. Items that the job already has are left as they are.
 */
export async function addJobItems(transaction: QueryExecutor, jobId: string, query: SQL): Promise<void> {
  await transaction.run(sql`
    insert or ignore into ${jobItems} (jobId, rank, category, itemKey, name, estimatedBytes)
    select ${jobId}, (select -total from ${jobs} where id = ${jobId}), category, itemKey, name, ${ESTIMATED_BYTES}
    from (${query})`);
  await transaction.run(sql`
    update ${jobs} set (total, estimatedBytesTotal) =
      (select count(*), coalesce(sum(estimatedBytes), 0) from ${jobItems} where jobId = ${jobId})
    where id = ${jobId}`);
}

export function isJobItem(jobId: string, state: JobItemState, category?: ItemKind): SQL {
  const isInCategory = category ? eq(jobItems.category, category) : sql`true`;
  return sql`${jobItems.jobId} = ${jobId} and ${jobItems.state} = ${state} and ${isInCategory}`;
}

export function listPendingJobItems(
  executor: QueryExecutor,
  jobId: string,
  category: ItemKind,
  page: { excludedKeys: string[]; limit: number },
): Promise<JobItem[]> {
  return executor
    .select()
    .from(jobItems)
    .where(and(isJobItem(jobId, 'pending', category), not(isInList(jobItems.itemKey, page.excludedKeys))))
    .orderBy(jobItems.rank, jobItems.sequence)
    .limit(page.limit);
}

export async function hasJobItems(
  executor: QueryExecutor,
  jobId: string,
  state: JobItemState,
  category?: ItemKind,
): Promise<boolean> {
  const row = await executor
    .select({ sequence: jobItems.sequence })
    .from(jobItems)
    .where(isJobItem(jobId, state, category))
    .limit(1)
    .get();
  return row !== undefined;
}

/** Stores the outcomes of pending items, and adds them to the job's counts. */
export async function recordJobItemOutcomes(
  transaction: QueryExecutor,
  jobId: string,
  outcomes: (JobItemOutcome & Pick<JobItem, 'sequence' | 'estimatedBytes'>)[],
): Promise<void> {
  await transaction.run(sql`
    update ${jobItems} set state = value ->> 'state', errorCode = value ->> 'errorCode',
      skipReason = value ->> 'skipReason', unsupportedFields = value -> 'unsupportedFields'
    from json_each(${JSON.stringify(outcomes)}) where sequence = value ->> 'sequence'`);
  const skippedCount = outcomes.filter(({ state }) => state === 'skipped').length;
  const failedCount = outcomes.filter(({ state }) => state === 'failed').length;
  await transaction
    .update(jobs)
    .set({
      done: sql`${jobs.done} + ${outcomes.length - skippedCount - failedCount}`,
      skippedCount: sql`${jobs.skippedCount} + ${skippedCount}`,
      failedCount: sql`${jobs.failedCount} + ${failedCount}`,
      bytesDone: sql`${jobs.bytesDone} + ${sumBy(outcomes, (outcome) => outcome.sizeBytes ?? 0)}`,
      bytesUploaded: sql`${jobs.bytesUploaded} + ${sumBy(outcomes, (outcome) => outcome.bytesUploaded ?? 0)}`,
      estimatedBytesDone: sql`${jobs.estimatedBytesDone} + ${sumBy(outcomes, (outcome) => outcome.estimatedBytes)}`,
    })
    .where(eq(jobs.id, jobId));
}

/** Moves the job's items that match `condition` to another state, and counts the job's items again. */
export async function updateJobItems(
  transaction: QueryExecutor,
  jobId: string,
  condition: SQL,
  changes: Pick<JobItemOutcome, 'state' | 'errorCode'>,
): Promise<void> {
  await transaction.update(jobItems).set(changes).where(condition);
  const [counts] = await transaction
    .select({
      ...JOB_ITEM_COUNTS,
      estimatedBytesDone: sql<number>`total(${jobItems.estimatedBytes}) filter (where ${jobItems.state} <> 'pending')`,
    })
    .from(jobItems)
    .where(eq(jobItems.jobId, jobId));
  if (counts) await transaction.update(jobs).set(counts).where(eq(jobs.id, jobId));
}

export const JOB_ITEM_COUNTS = {
  total: count(),
  done: sql<number>`count(*) filter (where ${jobItems.state} in ('sent', 'done'))`,
  skippedCount: sql<number>`count(*) filter (where ${jobItems.state} = 'skipped')`,
  failedCount: sql<number>`count(*) filter (where ${jobItems.state} = 'failed')`,
};

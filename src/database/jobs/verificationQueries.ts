import { and, between, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Job } from '@/lib/jobs/jobTypes';

import { isInList, replaceRows } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { IS_ON_PHONE } from '../localItems/localItemStatus';
import { jobs, verifiedBlobs } from '../schema/jobs';
import { addJobItems } from './jobItemQueries';

/** Adds one item for each distinct blob, newest first. A blob id is the server's word, so it alone merges no items. */
export function addVerificationItems(transaction: QueryExecutor, jobId: string): Promise<void> {
  return addJobItems(
    transaction,
    jobId,
    sql`select kind as category, min(id) as itemKey, name, sizeBytes from items
      where deletedAtMs is null group by blobId, contentHash, wrappedKey order by wallClockTimeMs desc`,
  );
}

export function addVerifiedBlobs(executor: QueryExecutor, blobIds: string[], nowMs: number): Promise<void> {
  return replaceRows(
    executor,
    verifiedBlobs,
    blobIds.map((blobId) => ({ blobId, verifiedAtMs: nowMs })),
  );
}

export async function removeVerifiedBlobs(executor: QueryExecutor, blobIds: string[]): Promise<void> {
  if (blobIds.length > 0) await executor.delete(verifiedBlobs).where(isInList(verifiedBlobs.blobId, blobIds));
}

/** Returns those of `blobIds` that were last verified within `period`. */
export async function findVerifiedBlobIds(
  executor: QueryExecutor,
  blobIds: string[],
  period: { startMs: number; endMs: number },
): Promise<Set<string>> {
  const isInPeriod = between(verifiedBlobs.verifiedAtMs, period.startMs, period.endMs);
  const rows = await executor
    .select()
    .from(verifiedBlobs)
    .where(and(isInList(verifiedBlobs.blobId, blobIds), isInPeriod));
  return new Set(rows.map((row) => row.blobId));
}

export async function findLastVerifyJob(executor: QueryExecutor): Promise<Job | undefined> {
  return executor
    .select()
    .from(jobs)
    .where(and(eq(jobs.type, 'verify'), inArray(jobs.state, ['done', 'failed'])))
    .orderBy(desc(jobs.sequence))
    .get();
}

export async function countDamagedBlobs(
  executor: QueryExecutor,
): Promise<{ damagedCount: number; repairableCount: number }> {
  const [row] = await executor.values<[number, number]>(sql`
    select count(distinct blobId), count(distinct blobId) filter (where ${IS_ON_PHONE})
    from items where isDamaged and deletedAtMs is null`);
  return { damagedCount: row?.[0] ?? 0, repairableCount: row?.[1] ?? 0 };
}

import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Job } from '@/lib/jobs/jobTypes';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { IS_ON_PHONE } from '../localItems/localItemStatus';
import { rejectedRows } from '../schema/items';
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

export async function setBlobsVerified(
  executor: QueryExecutor,
  blobIds: string[],
  isVerified: boolean,
): Promise<void> {
  if (blobIds.length === 0) return;
  if (isVerified) {
    await executor.run(
      sql`insert or ignore into ${verifiedBlobs} select value from json_each(${JSON.stringify(blobIds)})`,
    );
  } else {
    await executor.delete(verifiedBlobs).where(isInList(verifiedBlobs.blobId, blobIds));
  }
}

export async function findVerifiedBlobIds(executor: QueryExecutor, blobIds: string[]): Promise<Set<string>> {
  const rows = await executor.select().from(verifiedBlobs).where(isInList(verifiedBlobs.blobId, blobIds));
  return new Set(rows.map((row) => row.blobId));
}

export async function hasRejectedFeedRows(executor: QueryExecutor): Promise<boolean> {
  return (await executor.$count(rejectedRows)) > 0;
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

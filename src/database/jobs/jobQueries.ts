import { and, desc, eq, inArray, isNotNull, lte, ne, or, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/lib/errors/appError';
import { getNextState, isFinishedState, UNFINISHED_STATES, type JobEvent } from '@/lib/jobs/jobStateMachine';
import type { Job, JobRequest } from '@/lib/jobs/jobTypes';

import type { QueryExecutor } from '../database';
import { jobItems, jobs } from '../schema/jobs';

const HISTORY_LENGTH = 50;

export type StopReason = Partial<Pick<Job, 'errorCode' | 'missingBytes'>>;

export async function insertJob(
  executor: QueryExecutor,
  request: JobRequest,
  nowMs: number,
): Promise<string> {
  const id = createUuid();
  await executor
    .insert(jobs)
    .values({ id, type: request.type, request, state: 'queued', startedAtMs: nowMs });
  return id;
}

export async function getJob(executor: QueryExecutor, jobId: string): Promise<Job> {
  const job = await executor.select().from(jobs).where(eq(jobs.id, jobId)).get();
  if (!job) throw new AppError('unknown', `No job has the id ${jobId}`);
  return job;
}

/** Manual jobs first, then oldest first. */
export function listUnfinishedJobs(executor: QueryExecutor): Promise<Job[]> {
  return executor
    .select()
    .from(jobs)
    .where(inArray(jobs.state, UNFINISHED_STATES))
    .orderBy(sql`${jobs.type} = 'autoUpload'`, jobs.sequence);
}

export function listRecentJobs(executor: QueryExecutor): Promise<Job[]> {
  return executor.select().from(jobs).orderBy(desc(jobs.sequence)).limit(HISTORY_LENGTH);
}

/** Applies `event` if the job's state accepts it, and returns whether it did. Call it in a transaction. */
export async function applyJobEvent(
  transaction: QueryExecutor,
  jobId: string,
  event: JobEvent,
  nowMs: number,
  reason: StopReason = {},
): Promise<boolean> {
  const state = getNextState((await getJob(transaction, jobId)).state, event);
  if (state === null) return false;
  const endedAtMs = isFinishedState(state) ? nowMs : null;
  await transaction
    .update(jobs)
    .set({ state, endedAtMs, errorCode: null, missingBytes: null, ...reason })
    .where(eq(jobs.id, jobId));
  return true;
}

export async function markJobPlanned(
  executor: QueryExecutor,
  jobId: string,
  scan: Pick<Job, 'scannedCategories' | 'scanErrorCode'>,
): Promise<void> {
  await executor
    .update(jobs)
    .set({ ...scan, isPlanned: true })
    .where(eq(jobs.id, jobId));
}

/** Returns the newest ended job if the user should see its result and has not dismissed it. */
export async function findUnseenJobResult(executor: QueryExecutor): Promise<Job | null> {
  const job = await executor
    .select()
    .from(jobs)
    .where(and(isNotNull(jobs.endedAtMs), or(ne(jobs.type, 'autoUpload'), eq(jobs.state, 'failed'))))
    .orderBy(desc(jobs.sequence))
    .get();
  if (!job || job.isDismissed || job.state === 'cancelled') return null;
  return job.state === 'failed' || job.type === 'restore' || job.type === 'verify' ? job : null;
}

export async function dismissJob(executor: QueryExecutor, jobId: string): Promise<void> {
  await executor.update(jobs).set({ isDismissed: true }).where(eq(jobs.id, jobId));
}

/** Keeps the last verification however old it is, because Settings shows its result. */
export async function removeOldJobs(transaction: QueryExecutor): Promise<void> {
  const isOld = and(
    isNotNull(jobs.endedAtMs),
    lte(jobs.sequence, sql`(select max(sequence) from ${jobs}) - ${HISTORY_LENGTH}`),
    sql`${jobs.sequence} is not (select max(sequence) from ${jobs} where type = 'verify' and state in ('done', 'failed'))`,
  );
  await transaction
    .delete(jobItems)
    .where(inArray(jobItems.jobId, transaction.select({ id: jobs.id }).from(jobs).where(isOld)));
  await transaction.delete(jobs).where(isOld);
}

import { eq, sql } from 'drizzle-orm';

import type { JobItemResult, JobSummary } from '@/lib/jobs/summaryTypes';

import type { QueryExecutor } from '../database';
import { IS_ON_PHONE } from '../localItems/localItemStatus';
import { jobItems } from '../schema/jobs';
import { isJobItem, JOB_ITEM_COUNTS } from './jobItemQueries';
import { getJob } from './jobQueries';

export interface Page {
  offset: number;
  limit: number;
}

export async function getJobSummary(executor: QueryExecutor, jobId: string): Promise<JobSummary> {
  const categories = await executor
    .select({ category: jobItems.category, ...JOB_ITEM_COUNTS })
    .from(jobItems)
    .where(eq(jobItems.jobId, jobId))
    .groupBy(jobItems.category)
    .orderBy(sql`min(${jobItems.sequence})`);
  const fieldRows = await executor.values<[string, number]>(sql`
    select value, count(*) from ${jobItems}, json_each(${jobItems.unsupportedFields})
    where ${jobItems.jobId} = ${jobId} group by value order by 2 desc`);
  const unsupportedFields = fieldRows.map(([field, itemCount]) => ({ field, itemCount }));
  return { job: await getJob(executor, jobId), categories, unsupportedFields };
}

export function listJobItemResults(
  executor: QueryExecutor,
  jobId: string,
  state: 'failed' | 'skipped',
  page: Page,
): Promise<JobItemResult[]> {
  const { category, itemKey: id, name, errorCode, skipReason } = jobItems;
  const isRepairable =
    sql`exists (select 1 from items where items.id = jobItems.itemKey and ${IS_ON_PHONE})`.mapWith(Boolean);
  return executor
    .select({ category, id, name, errorCode, skipReason, isRepairable })
    .from(jobItems)
    .where(isJobItem(jobId, state))
    .orderBy(jobItems.sequence)
    .limit(page.limit)
    .offset(page.offset);
}

import { sql } from 'drizzle-orm';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { addJobItems, updateJobItems } from '../jobs/jobItemQueries';
import { rejectedRows } from '../schema/items';

/** Rejected rows that a restore may lack. The replay of a purged item is no loss. */
const IS_REJECTED_BACKUP_ITEM = sql`kind <> 'file' and id not in (select id from tombstones)`;

/** A job can also hold the last good state of the same item, under its plain id. */
const JOB_ITEM_KEY = sql`'rejected:' || id`;

export async function hasRejectedRows(executor: QueryExecutor): Promise<boolean> {
  return (await executor.$count(rejectedRows)) > 0;
}

export async function findRejectedIds(executor: QueryExecutor, ids: string[]): Promise<Set<string>> {
  const rows = await executor.select().from(rejectedRows).where(isInList(rejectedRows.id, ids));
  return new Set(rows.map((row) => row.id));
}

export async function countRejectedItems(executor: QueryExecutor): Promise<number> {
  return executor.$count(rejectedRows, IS_REJECTED_BACKUP_ITEM);
}

/** Adds each rejected backup item to the job, as failed and without a name. */
export async function addRejectedItems(transaction: QueryExecutor, jobId: string): Promise<void> {
  const rows = await transaction
    .selectDistinct({ errorCode: rejectedRows.errorCode })
    .from(rejectedRows)
    .where(IS_REJECTED_BACKUP_ITEM);
  for (const { errorCode } of rows) {
    const query = sql`select kind as category, ${JOB_ITEM_KEY} as itemKey, '' as name, 0 as sizeBytes
      from ${rejectedRows} where ${IS_REJECTED_BACKUP_ITEM} and errorCode = ${errorCode}`;
    await addJobItems(transaction, jobId, query);
    const isAddedItem = sql`jobId = ${jobId} and itemKey in (select itemKey from (${query}))`;
    await updateJobItems(transaction, jobId, isAddedItem, { state: 'failed', errorCode });
  }
}

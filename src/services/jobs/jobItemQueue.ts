import { Mutex } from 'async-mutex';

import type { QueryExecutor } from '@/database/database';
import {
  hasJobItems,
  isJobItem,
  listPendingJobItems,
  recordJobItemOutcomes,
  updateJobItems,
  type JobItem,
  type JobItemOutcome,
} from '@/database/jobs/jobItemQueries';
import { getJob } from '@/database/jobs/jobQueries';
import type { ItemKind } from '@/database/schema/items';
import { getErrorCode, throwIfAborted } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { isInterruption } from '@/services/transfer/transferOptions';

import type { JobExecution } from './jobExecution';

/** The pending items of one category of a job. Several workers can share it. */
export interface JobItemQueue {
  /**
   * Takes items and passes their keys to `load`, which returns those that need work and finishes
   * the others. Returns an empty list only when no item is left.
   */
  take<Input>(maxItemCount: number, load: (itemKeys: string[]) => Promise<Input[]>): Promise<Input[]>;
  /** `write` runs in the same transaction. */
  finish(outcomes: JobItemOutcome[], write?: (transaction: QueryExecutor) => Promise<void>): Promise<void>;
}

/** Runs `process` if the category has pending items. A fault other than an interruption fails those that remain. */
export async function processCategory(
  execution: JobExecution,
  category: ItemKind,
  process: (queue: JobItemQueue) => Promise<void>,
): Promise<void> {
  const { context, job, signal, progress } = execution;
  const { database } = context;
  if (!(await hasJobItems(database, job.id, 'pending', category))) return;
  const takenItems = new Map<string, JobItem>();
  const mutex = new Mutex();

  async function takeKeys(limit: number): Promise<string[]> {
    const excludedKeys = [...takenItems.keys()];
    const items = await listPendingJobItems(database, job.id, category, { excludedKeys, limit });
    for (const item of items) takenItems.set(item.itemKey, item);
    progress.startItems(items);
    return items.map((item) => item.itemKey);
  }

  const queue: JobItemQueue = {
    async take(maxItemCount, load) {
      for (;;) {
        throwIfAborted(signal);
        const itemKeys = await mutex.runExclusive(() => takeKeys(maxItemCount));
        if (itemKeys.length === 0) return [];
        const inputs = await load(itemKeys);
        if (inputs.length > 0) return inputs;
      }
    },
    async finish(outcomes, write) {
      if (outcomes.length === 0) return;
      const rows = outcomes.flatMap((outcome) => {
        const item = takenItems.get(outcome.itemKey);
        return item ? [{ ...outcome, sequence: item.sequence, estimatedBytes: item.estimatedBytes }] : [];
      });
      const updatedJob = await database.transaction(async (transaction) => {
        await write?.(transaction);
        await recordJobItemOutcomes(transaction, job.id, rows);
        return getJob(transaction, job.id);
      });
      const getKeys = (list: JobItemOutcome[]): string[] => list.map((outcome) => outcome.itemKey);
      for (const key of getKeys(rows)) takenItems.delete(key);
      const doneRows = rows.filter(({ state }) => state === 'sent' || state === 'done');
      progress.finishItems(updatedJob, getKeys(rows), getKeys(doneRows));
    },
  };

  async function failTakenItems(errorCode: ErrorCode): Promise<void> {
    await queue.finish([...takenItems.keys()].map((itemKey) => ({ itemKey, state: 'failed', errorCode })));
  }

  try {
    await process(queue);
    throwIfAborted(signal);
    await failTakenItems('unknown');
  } catch (error) {
    if (signal.aborted || isInterruption(error)) throw error;
    const errorCode = getErrorCode(error);
    if (errorCode === 'unknown') context.platform.reportError(error);
    await failTakenItems(errorCode);
    await database.transaction((transaction) =>
      updateJobItems(transaction, job.id, isJobItem(job.id, 'pending', category), {
        state: 'failed',
        errorCode,
      }),
    );
  }
}

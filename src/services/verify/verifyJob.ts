import { hasRejectedRows } from '@/database/items/rejectedRowQueries';
import type { JobItemOutcome } from '@/database/jobs/jobItemQueries';
import { getJob, markJobPlanned } from '@/database/jobs/jobQueries';
import { addVerificationItems } from '@/database/jobs/verificationQueries';
import type { Item } from '@/database/schema/items';
import { CATEGORIES, TRANSFER_ORDER } from '@/lib/jobs/categories';
import type { VerifyDepth } from '@/lib/jobs/jobTypes';
import { pullFeed, type JobExecution } from '@/services/jobs/jobExecution';
import { processCategory, type JobItemQueue } from '@/services/jobs/jobItemQueue';
import { runWorkers } from '@/services/jobs/runWorkers';
import { scanLibrary } from '@/services/jobs/scanLibrary';
import { takeStoredItems } from '@/services/jobs/takeStoredItems';

import { checkItems, MAX_BLOBS_PER_REQUEST, recordCheck, type Faults } from './blobChecks';

/** A full check saves its progress after each batch, so batches of large items are short. */
const FULL_CHECK_BATCH_SIZES = { contact: 500, calendarEvent: 500, photo: 8, video: 1, file: 4 };
const WORKER_COUNT = 2;

export async function planVerification(execution: JobExecution): Promise<void> {
  const { context, job } = execution;
  const scan = await scanLibrary(execution, CATEGORIES);
  await context.database.transaction(async (transaction) => {
    await addVerificationItems(transaction, job.id);
    // An entry that failed decryption has no name to list, but must not pass unnoticed.
    const scanErrorCode = (await hasRejectedRows(transaction)) ? 'integrity_failure' : scan.scanErrorCode;
    await markJobPlanned(transaction, job.id, { ...scan, scanErrorCode });
  });
}

function toOutcome(item: Item, faults: Faults): JobItemOutcome {
  const errorCode = faults.get(item.id);
  return errorCode
    ? { itemKey: item.id, state: 'failed', errorCode }
    : { itemKey: item.id, state: 'done', sizeBytes: item.sizeBytes };
}

async function checkBatch(
  execution: JobExecution,
  queue: JobItemQueue,
  items: Item[],
  depth: VerifyDepth,
): Promise<void> {
  const { context, progress } = execution;
  const options = { ...execution.transferOptions, onProgress: progress.addTransferredBytes };
  const faults = await checkItems(context, items, depth, options);
  const nowMs = context.platform.clock.getTimeMs();
  await queue.finish(
    items.map((item) => toOutcome(item, faults)),
    (transaction) => recordCheck(transaction, { items, faults, depth, nowMs }),
  );
}

export async function transferVerification(execution: JobExecution, depth: VerifyDepth): Promise<void> {
  const { context, job } = execution;
  for (const kind of [...TRANSFER_ORDER, 'file'] as const) {
    const batchSize = depth === 'full' ? FULL_CHECK_BATCH_SIZES[kind] : MAX_BLOBS_PER_REQUEST;
    await processCategory(execution, kind, (queue) =>
      runWorkers(WORKER_COUNT, async () => {
        const items = await takeStoredItems(context.database, queue, batchSize);
        if (items.length > 0) await checkBatch(execution, queue, items, depth);
        return items.length > 0;
      }),
    );
  }
  // The feed marks the damaged items, which makes the next backup upload them again.
  if ((await getJob(context.database, job.id)).failedCount > 0) await pullFeed(execution);
}

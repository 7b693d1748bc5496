import type { Database } from '@/database/database';
import { addRejectedItems } from '@/database/items/rejectedRowQueries';
import { removeCrashMarkersOfJob } from '@/database/jobs/crashMarkerQueries';
import type { JobItemOutcome } from '@/database/jobs/jobItemQueries';
import { markJobPlanned } from '@/database/jobs/jobQueries';
import {
  addSelectedStoredItems,
  countRestorableItems,
  getRequiredBytesOfJob,
} from '@/database/localItems/restoreQueries';
import { listFinishedStoredItems } from '@/database/localItems/storedItemQueries';
import { AppError } from '@/lib/errors/appError';
import { isMediaCategory, TRANSFER_ORDER, type Category } from '@/lib/jobs/categories';
import type { JobRequest } from '@/lib/jobs/jobTypes';
import { getSelectedCategories } from '@/lib/jobs/selection';
import { assertFreeSpace } from '@/services/deviceResources/assertFreeSpace';
import { assertAccess } from '@/services/jobs/categoryAccess';
import type { RestoreOutcome, RestoreRun } from '@/services/jobs/categoryHandler';
import type { JobExecution } from '@/services/jobs/jobExecution';
import { processCategory, type JobItemQueue } from '@/services/jobs/jobItemQueue';
import { scanLibrary } from '@/services/jobs/scanLibrary';
import { takeStoredItems } from '@/services/jobs/takeStoredItems';

type RestoreRequest = Extract<JobRequest, { type: 'restore' }>;

/** Returns the selected categories of which the source has items. */
export async function listCategoriesToRestore(
  database: Database,
  request: RestoreRequest,
): Promise<Category[]> {
  const categories: Category[] = [];
  for (const category of getSelectedCategories(request.selection)) {
    if ((await countRestorableItems(database, category, request.sourceDeviceId)) > 0)
      categories.push(category);
  }
  return categories;
}

export function planRestore({ context, job }: JobExecution, request: RestoreRequest): Promise<void> {
  return context.database.transaction(async (transaction) => {
    for (const category of getSelectedCategories(request.selection)) {
      const source = { category, deviceId: request.sourceDeviceId };
      await addSelectedStoredItems(transaction, job.id, source, request.selection[category]);
    }
    // A rejected row's kind and device are unauthenticated, so only a choice of single items rules it out.
    if (Object.values(request.selection).some(({ includesDefault }) => includesDefault))
      await addRejectedItems(transaction, job.id);
    // A new restore is the user's retry of an item that crashed the app.
    await removeCrashMarkersOfJob(transaction, job.id);
    await markJobPlanned(transaction, job.id, { scannedCategories: [], scanErrorCode: null });
  });
}

function createRestoreRun(execution: JobExecution, category: Category, queue: JobItemQueue): RestoreRun {
  const { context, job, signal, transferOptions, progress } = execution;
  const takenSizes = new Map<string, number>();

  function toJobItemOutcome(outcome: RestoreOutcome): JobItemOutcome {
    const itemKey = outcome.itemId;
    const sizeBytes = takenSizes.get(itemKey);
    takenSizes.delete(itemKey);
    if (outcome.result === 'skipped') return { itemKey, state: 'skipped', skipReason: outcome.reason };
    if (outcome.result === 'failed') return { itemKey, state: 'failed', errorCode: outcome.errorCode };
    return { itemKey, state: 'done', sizeBytes, unsupportedFields: outcome.unsupportedFields };
  }

  return {
    jobId: job.id,
    signal,
    transferOptions,
    addTransferredBytes: progress.addTransferredBytes,
    listFinishedItems: () => listFinishedStoredItems(context.database, job.id, category),
    report: (outcomes) => queue.finish(outcomes.map(toJobItemOutcome)),
    async takeBatch(maxItemCount) {
      const items = await takeStoredItems(context.database, queue, maxItemCount);
      for (const item of items) takenSizes.set(item.id, item.sizeBytes);
      return items;
    },
  };
}

export async function transferRestore(execution: JobExecution): Promise<void> {
  const { context, job, handlers } = execution;
  await assertFreeSpace(context.platform, await getRequiredBytesOfJob(context.database, job.id));
  for (const category of TRANSFER_ORDER) {
    await processCategory(execution, category, async (queue) => {
      await assertAccess(context.platform, category);
      if (isMediaCategory(category)) await scanMedia(execution);
      await handlers[category].restore(createRestoreRun(execution, category, queue));
    });
  }
}

/** Both kinds, because a Live Photo is restored as a photo and a video. */
async function scanMedia(execution: JobExecution): Promise<void> {
  const { scanErrorCode } = await scanLibrary(execution, ['photo', 'video']);
  if (scanErrorCode) throw new AppError(scanErrorCode, 'Duplicates cannot be ruled out without a scan');
}

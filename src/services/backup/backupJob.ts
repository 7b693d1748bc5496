import { removeCrashMarkersOfKeys } from '@/database/jobs/crashMarkerQueries';
import { hasJobItems } from '@/database/jobs/jobItemQueries';
import { markJobPlanned } from '@/database/jobs/jobQueries';
import { addSelectedLocalItems, confirmSentItems } from '@/database/localItems/backupQueries';
import { AppError } from '@/lib/errors/appError';
import { isMediaCategory, TRANSFER_ORDER } from '@/lib/jobs/categories';
import { getSelectedCategories, type Selection } from '@/lib/jobs/selection';
import { assertAccess } from '@/services/jobs/categoryAccess';
import { pullFeed, type JobExecution } from '@/services/jobs/jobExecution';
import { processCategory } from '@/services/jobs/jobItemQueue';
import { scanLibrary } from '@/services/jobs/scanLibrary';

import { createBackupRun } from './backupRun';
import { addDeviceReferences } from './deviceReferences';

export async function planBackup(execution: JobExecution, selection: Selection): Promise<void> {
  const { context, job } = execution;
  const scan = await scanLibrary(execution, getSelectedCategories(selection));
  if (scan.scannedCategories.length === 0) {
    throw new AppError(scan.scanErrorCode ?? 'permission_denied', 'No selected category could be scanned');
  }
  if (scan.scannedCategories.some(isMediaCategory)) await addDeviceReferences(execution);
  await context.database.transaction(async (transaction) => {
    for (const category of scan.scannedCategories) {
      await addSelectedLocalItems(transaction, job.id, category, selection[category]);
      // Selecting an item by hand is how the user retries one that crashed the app.
      await removeCrashMarkersOfKeys(transaction, selection[category].includedIds);
    }
    await markJobPlanned(transaction, job.id, scan);
  });
}

export async function transferBackup(execution: JobExecution): Promise<void> {
  const { context, handlers, job } = execution;
  for (const category of TRANSFER_ORDER) {
    await processCategory(execution, category, async (queue) => {
      await assertAccess(context.platform, category);
      await handlers[category].backUp(createBackupRun(execution, category, queue));
    });
  }
  if (!(await hasJobItems(context.database, job.id, 'sent'))) return;
  await pullFeed(execution);
  await context.database.transaction((transaction) => confirmSentItems(transaction, job.id));
}

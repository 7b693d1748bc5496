import { hasJobItems } from '@/database/jobs/jobItemQueries';
import { applyJobEvent, getJob, removeOldJobs } from '@/database/jobs/jobQueries';
import { recordCategorySuccess } from '@/database/localItems/backupQueries';
import { throwIfAborted } from '@/lib/errors/appError';
import { isBackupJob } from '@/lib/jobs/jobPolicy';
import { planBackup, transferBackup } from '@/services/backup/backupJob';
import { planRestore, transferRestore } from '@/services/restore/restoreJob';
import { planVerification, transferVerification } from '@/services/verify/verifyJob';

import { pullFeed, type JobExecution } from './jobExecution';

/** Lists the job's items in the index. An auto-upload job is created with its items. */
async function planJob(execution: JobExecution): Promise<void> {
  const { request } = execution.job;
  if (request.type === 'backup') await planBackup(execution, request.selection);
  if (request.type === 'restore') await planRestore(execution, request);
  if (request.type === 'verify') await planVerification(execution);
}

function transferItems(execution: JobExecution): Promise<void> {
  const { request } = execution.job;
  if (request.type === 'restore') return transferRestore(execution);
  if (request.type === 'verify') return transferVerification(execution, request.depth);
  return transferBackup(execution);
}

/** Returns false if the job has pending items, which auto-upload can add at any time. */
function endJobIfComplete({ context, job: { id } }: JobExecution): Promise<boolean> {
  return context.database.transaction(async (transaction) => {
    if (await hasJobItems(transaction, id, 'pending')) return false;
    const job = await getJob(transaction, id);
    const nowMs = context.platform.clock.getTimeMs();
    const event = job.scanErrorCode === null ? 'complete' : 'fail';
    const hasEnded = await applyJobEvent(transaction, id, event, nowMs, { errorCode: job.scanErrorCode });
    for (const category of hasEnded && isBackupJob(job.type) ? job.scannedCategories : []) {
      if (await hasJobItems(transaction, id, 'failed', category)) continue;
      await recordCategorySuccess(transaction, category, nowMs);
    }
    await removeOldJobs(transaction);
    return true;
  });
}

/** Runs the job to its end, or rejects with what stopped it. */
export async function executeJob(execution: JobExecution): Promise<void> {
  const { context, job, signal, progress } = execution;
  // What an earlier run or another device stored must be in the index, or it would be sent again.
  await pullFeed(execution);
  if (!job.isPlanned) {
    await planJob(execution);
    progress.setJob(await getJob(context.database, job.id));
  }
  do {
    await transferItems(execution);
    throwIfAborted(signal);
  } while (!(await endJobIfComplete(execution)));
}

import { listUnfinishedJobs } from '@/database/jobs/jobQueries';
import { CATEGORIES } from '@/lib/jobs/categories';
import { isBackupJob } from '@/lib/jobs/jobPolicy';
import type { Job } from '@/lib/jobs/jobTypes';
import type { AccountContext } from '@/services/account/accountContext';
import { refreshUsage } from '@/services/devices/accountUsage';
import { removeRestoreDirectory } from '@/services/restore/restoreDirectory';
import { isInterruption } from '@/services/transfer/transferOptions';
import { cancelPendingUploads } from '@/services/transfer/uploadInParts';

/** Releases what a job that has ended still holds: partial downloads, and the quota of partial uploads. */
export async function cleanUpJob(context: AccountContext, job: Job): Promise<void> {
  if (job.type === 'restore') await removeRestoreDirectory(context.platform.fileSystem, job.id);
  if (!isBackupJob(job.type)) return;
  const hasOtherBackup = (await listUnfinishedJobs(context.database)).some(({ type }) => isBackupJob(type));
  try {
    if (job.state === 'cancelled' && !hasOtherBackup) await cancelPendingUploads(context, [...CATEGORIES]);
    if (job.state === 'cancelled' || job.bytesUploaded > 0) await refreshUsage(context);
  } catch (error) {
    // The server lets an abandoned upload expire.
    if (!isInterruption(error)) throw error;
  }
}

import { Mutex } from 'async-mutex';

import type { QueryExecutor } from '@/database/database';
import { insertJob, listUnfinishedJobs, markJobPlanned } from '@/database/jobs/jobQueries';
import {
  addAutoUploadItems,
  countAutoUploadCandidates,
  recordCategorySuccess,
  setExistingMediaExcluded,
} from '@/database/localItems/backupQueries';
import { getLastBackupTimes } from '@/database/localItems/overviewQueries';
import { AppError } from '@/lib/errors/appError';
import { MEDIA_CATEGORIES } from '@/lib/jobs/categories';
import type { AccountContext } from '@/services/account/accountContext';
import { assertAccess, requestFirstAccess } from '@/services/jobs/categoryAccess';
import type { JobRunner } from '@/services/jobs/jobRunner';

import { watchLibrary } from './libraryWatcher';

export type AutoUploadChange = { isEnabled: false } | { isEnabled: true; includesExisting: boolean };

export interface AutoUploadService {
  /** Turning it on rejects with `permission_denied` without access to the library. */
  setEnabled(change: AutoUploadChange): Promise<void>;
  /** Scans photos and videos and, while auto-upload is on, queues those that are new. */
  checkLibrary(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createAutoUploadService(
  context: AccountContext,
  { jobs }: { jobs: JobRunner },
): AutoUploadService {
  const { database, platform, settings, changes } = context;
  const mutex = new Mutex();

  /** A check that finds everything stored is a successful backup, also for the 7-day warning. */
  async function recordNothingNew(transaction: QueryExecutor): Promise<void> {
    const lastBackupTimes = await getLastBackupTimes(transaction);
    for (const category of MEDIA_CATEGORIES.filter((candidate) => lastBackupTimes.has(candidate))) {
      await recordCategorySuccess(transaction, category, platform.clock.getTimeMs());
    }
  }

  async function queueCandidates(transaction: QueryExecutor): Promise<void> {
    const { totalCount, unqueuedCount } = await countAutoUploadCandidates(transaction);
    if (totalCount === 0) await recordNothingNew(transaction);
    if (unqueuedCount === 0) return;
    const unfinishedJob = (await listUnfinishedJobs(transaction)).find((job) => job.type === 'autoUpload');
    const jobId =
      unfinishedJob?.id ?? (await insertJob(transaction, { type: 'autoUpload' }, platform.clock.getTimeMs()));
    await addAutoUploadItems(transaction, jobId);
    await markJobPlanned(transaction, jobId, {
      scannedCategories: [...MEDIA_CATEGORIES],
      scanErrorCode: null,
    });
  }

  async function scanMedia(): Promise<boolean> {
    return (await jobs.scan(MEDIA_CATEGORIES)).scannedCategories.length === MEDIA_CATEGORIES.length;
  }

  function checkLibrary(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!(await scanMedia()) || !settings.getState().autoUpload) return;
      await database.transaction(queueCandidates);
      await jobs.schedule();
    });
  }

  async function enable(includesExisting: boolean): Promise<void> {
    await requestFirstAccess(context, MEDIA_CATEGORIES);
    await assertAccess(platform, 'photo');
    if (!(await scanMedia()))
      throw new AppError('source_unreadable', 'The media library could not be listed');
    await setExistingMediaExcluded(database, !includesExisting);
    await settings.update({ autoUpload: true });
    await database.transaction(queueCandidates);
    await jobs.schedule();
  }

  async function disable(): Promise<void> {
    await settings.update({ autoUpload: false });
    for (const job of await listUnfinishedJobs(database)) {
      if (job.type === 'autoUpload') await jobs.control(job.id, 'cancel');
    }
  }

  return {
    checkLibrary,
    setEnabled: (change) =>
      mutex.runExclusive(() => (change.isEnabled ? enable(change.includesExisting) : disable())),
    start() {
      // The task also resumes jobs and syncs files, so it runs whether or not auto-upload is on.
      platform.backgroundScheduler.setEnabled(true).catch(platform.reportError);
      watchLibrary(context, async () => {
        // A restore changes the library all the time, and no upload could start before it ends.
        if (jobs.state.getState().currentJob?.type === 'restore') await jobs.waitUntilIdle();
        await checkLibrary();
        // Permissions can have changed in the system settings, and the 7-day warning depends on the date.
        changes.notify('localItems');
      });
    },
    stop: () => mutex.waitForUnlock(),
  };
}

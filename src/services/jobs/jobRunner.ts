import { isEqual } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import { applyJobEvent, dismissJob, getJob, insertJob, listUnfinishedJobs } from '@/database/jobs/jobQueries';
import type { Category } from '@/lib/jobs/categories';
import { getNetworkBlocker, isManualJob, type NetworkBlocker } from '@/lib/jobs/jobPolicy';
import { isFinishedState } from '@/lib/jobs/jobStateMachine';
import type { Job, JobRequest, JobType } from '@/lib/jobs/jobTypes';
import { getSelectedCategories } from '@/lib/jobs/selection';
import type { AccountContext } from '@/services/account/accountContext';
import type { FeedReader } from '@/services/feed/feedReader';
import { listCategoriesToRestore } from '@/services/restore/restoreJob';

import { requestFirstAccess } from './categoryAccess';
import { createCategoryHandlers } from './categoryHandlers';
import { cleanUpJob } from './cleanUpJob';
import { createJobScheduler } from './jobScheduler';
import { createJobStore, type JobsState } from './jobStore';
import { watchJobConditions } from './jobWatchers';
import { scanLibrary, type ScanResult } from './scanLibrary';
import { hasFreeQuotaIncreased } from './storageQuota';

export type ManualJobRequest = Exclude<JobRequest, { type: 'autoUpload' }>;

export type JobAction = 'pause' | 'resume' | 'cancel' | 'dismiss';

export interface JobRunner {
  state: Pick<StoreApi<JobsState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Asks for missing permissions, and returns the job's id. An equal unfinished request is resumed instead. */
  enqueue(request: ManualJobRequest): Promise<string>;
  control(jobId: string, action: JobAction): Promise<void>;
  /** Updates the index of what the phone holds, without a job. */
  scan(categories: readonly Category[]): Promise<ScanResult>;
  needsCellularConfirmation(): Promise<boolean>;
  /** Allows manual jobs on cellular data until the app is closed. */
  confirmCellular(): Promise<void>;
  /** Starts whatever job can run. Call it after writing to the `jobs` table. */
  schedule(): Promise<void>;
  /** Gives every waiting job another attempt, and resumes one paused by the quota if free quota has increased. */
  retryWaitingJobs(): Promise<void>;
  /** Stops the running job at its last checkpoint, and starts none before the next `retryWaitingJobs`. */
  suspend(): Promise<void>;
  /** Resolves when no job runs: each has ended, is paused or waits. */
  waitUntilIdle(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createJobRunner(context: AccountContext, { feed }: { feed: FeedReader }): JobRunner {
  const { database, platform, settings, changes } = context;
  const handlers = createCategoryHandlers(context);
  const store = createJobStore(context);
  const scheduler = createJobScheduler({ context, feed, handlers, store, getBlocker, onRunEnd });
  let isCellularConfirmed = false;

  async function getBlocker(type: JobType): Promise<NetworkBlocker | null> {
    const connectionType = await platform.network.getConnectionType();
    return getNetworkBlocker(type, {
      connectionType,
      isCellularConfirmed,
      autoUploadNetwork: settings.getState().network,
    });
  }

  async function onRunEnd(job: Job): Promise<void> {
    changes.notify('localItems');
    if (!isFinishedState(job.state)) return;
    if (isManualJob(job.type) && job.state !== 'cancelled' && platform.appLifecycle.getState() === 'active') {
      platform.systemUi.playHaptic(job.state === 'done' && job.failedCount === 0 ? 'success' : 'error');
    }
    await cleanUpJob(context, job);
  }

  async function enqueue(request: ManualJobRequest): Promise<string> {
    if (request.type === 'backup')
      await requestFirstAccess(context, getSelectedCategories(request.selection));
    if (request.type === 'restore')
      await requestFirstAccess(context, await listCategoriesToRestore(database, request));
    const jobId = await database.transaction(async (transaction) => {
      const nowMs = platform.clock.getTimeMs();
      const equalJob = (await listUnfinishedJobs(transaction)).find((job) => isEqual(job.request, request));
      if (!equalJob) return insertJob(transaction, request, nowMs);
      await applyJobEvent(transaction, equalJob.id, 'resume', nowMs);
      return equalJob.id;
    });
    await scheduler.retryNow();
    return jobId;
  }

  async function control(jobId: string, action: JobAction): Promise<void> {
    const wasRunning = (await getJob(database, jobId)).state === 'running';
    if (action === 'dismiss') await dismissJob(database, jobId);
    else await store.applyEvent(jobId, action);
    await (action === 'resume' ? scheduler.retryNow() : scheduler.schedule());
    if (action === 'cancel' && !wasRunning) await cleanUpJob(context, await getJob(database, jobId));
  }

  async function resumeIfQuotaFreed(): Promise<void> {
    const pausedJobs = store.state
      .getState()
      .unfinishedJobs.filter((job) => job.errorCode === 'quota_exceeded');
    if (pausedJobs.length === 0 || !(await hasFreeQuotaIncreased(context))) return;
    for (const job of pausedJobs) await control(job.id, 'resume');
  }

  async function retryWaitingJobs(): Promise<void> {
    await scheduler.retryNow();
    await scheduler.setSuspended(false);
    await resumeIfQuotaFreed();
  }

  return {
    state: store.state,
    enqueue,
    control,
    retryWaitingJobs,
    schedule: scheduler.schedule,
    waitUntilIdle: scheduler.waitUntilIdle,
    stop: scheduler.waitUntilIdle,
    suspend: () => scheduler.setSuspended(true),
    scan: (categories) => scanLibrary({ context, handlers, signal: context.signal }, categories),
    needsCellularConfirmation: async () => (await getBlocker('backup')) === 'wifi_required',
    confirmCellular() {
      isCellularConfirmed = true;
      return scheduler.retryNow();
    },
    start: () =>
      watchJobConditions(context, store.state, {
        retryWaitingJobs,
        retryNow: scheduler.retryNow,
        resumeIfQuotaFreed,
      }),
  };
}

import { Mutex } from 'async-mutex';

import { getJob } from '@/database/jobs/jobQueries';
import { AppError, toAppError } from '@/lib/errors/appError';
import { getStartableJobs, type NetworkBlocker } from '@/lib/jobs/jobPolicy';
import type { Job, JobType } from '@/lib/jobs/jobTypes';
import { isInterruption } from '@/services/transfer/transferOptions';

import { executeJob } from './executeJob';
import type { JobExecution } from './jobExecution';
import { createJobRetries } from './jobRetries';
import type { JobStore } from './jobStore';
import { getMissingBytes } from './storageQuota';

interface SchedulerDependencies extends Pick<JobExecution, 'context' | 'feed' | 'handlers'> {
  store: JobStore;
  getBlocker(type: JobType): Promise<NetworkBlocker | null>;
  /** Called after each run, with the job as the run left it. */
  onRunEnd(job: Job): Promise<void>;
}

/** Runs one job at a time. */
interface JobScheduler {
  /** Decides again which job should run. Call it after anything that can change the answer. */
  schedule(): Promise<void>;
  /** Ends the waits that follow a failed run, except one that the server asked for. */
  retryNow(): Promise<void>;
  /** While suspended, no job runs. */
  setSuspended(isSuspended: boolean): Promise<void>;
  /** Resolves when no job runs and none is about to start. */
  waitUntilIdle(): Promise<void>;
}

export function createJobScheduler(dependencies: SchedulerDependencies): JobScheduler {
  const { context, store, getBlocker } = dependencies;
  const { platform } = context;
  const mutex = new Mutex();
  const retries = createJobRetries(platform.clock, () => void schedule().catch(platform.reportError));
  let activeRun: { jobId: string; controller: AbortController; ended: Promise<void> } | null = null;
  let isSuspended = false;

  context.signal.addEventListener('abort', () => {
    retries.stop();
    activeRun?.controller.abort();
  });

  /** Also moves each job that lacks its network to `waitingNetwork`. */
  async function findJobToRun(): Promise<Job | null> {
    let jobToRun: Job | null = null;
    for (const job of getStartableJobs(await store.reload())) {
      const errorCode = await getBlocker(job.type);
      if (errorCode === null) jobToRun ??= retries.isWaiting(job.id) ? null : job;
      else if (job.errorCode !== errorCode) await store.applyEvent(job.id, 'waitForNetwork', { errorCode });
    }
    return isSuspended ? null : jobToRun;
  }

  function schedule(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (context.signal.aborted) return;
      const job = await findJobToRun();
      if (activeRun) {
        if (job?.id !== activeRun.jobId) activeRun.controller.abort();
        return;
      }
      if (!job || !(await store.applyEvent(job.id, 'start')) || context.signal.aborted) return;
      const controller = new AbortController();
      const ended = runJob(job.id, controller.signal)
        .finally(() => (activeRun = null))
        .then(schedule)
        .catch(platform.reportError);
      activeRun = { jobId: job.id, controller, ended };
    });
  }

  async function runJob(jobId: string, signal: AbortSignal): Promise<void> {
    const job = await getJob(context.database, jobId);
    async function beforeRequest(): Promise<void> {
      const blocker = await getBlocker(job.type);
      if (blocker) throw new AppError(blocker, `The network does not permit a job of type=${job.type}`);
    }
    const progress = store.trackProgress(job);
    try {
      await executeJob({
        ...dependencies,
        job,
        signal,
        progress,
        transferOptions: { signal, beforeRequest },
      });
    } catch (error) {
      if (signal.aborted) await store.applyEvent(jobId, 'interrupt');
      else await stopJob(job, toAppError(error));
    } finally {
      progress.stop();
    }
    await store.reload();
    await dependencies.onRunEnd(await getJob(context.database, jobId));
  }

  async function stopJob(job: Job, error: AppError): Promise<void> {
    const errorCode = error.code;
    if (errorCode === 'quota_exceeded' || errorCode === 'device_storage_full') {
      const missingBytes = await getMissingBytes(context, job.id, error);
      await store.applyEvent(job.id, 'pause', { errorCode, missingBytes });
    } else if (isInterruption(error)) {
      const { estimatedBytesDone } = await getJob(context.database, job.id);
      const hasProgressed = estimatedBytesDone > job.estimatedBytesDone;
      retries.startWait(job.id, { hasProgressed, retryAfterMs: error.retryAfterMs });
      await store.applyEvent(job.id, 'waitForNetwork', { errorCode });
    } else {
      if (errorCode === 'unknown') platform.reportError(error);
      await store.applyEvent(job.id, 'fail', { errorCode });
    }
  }

  return {
    schedule,
    retryNow() {
      retries.endWaits();
      return schedule();
    },
    setSuspended(value) {
      isSuspended = value;
      return schedule();
    },
    async waitUntilIdle() {
      do {
        await activeRun?.ended;
        await mutex.waitForUnlock();
      } while (activeRun !== null || mutex.isLocked());
    },
  };
}

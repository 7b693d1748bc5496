import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyJobEvent, listUnfinishedJobs, type StopReason } from '@/database/jobs/jobQueries';
import { getJobProgress, type CurrentJob } from '@/lib/jobs/jobProgress';
import type { JobEvent } from '@/lib/jobs/jobStateMachine';
import type { Job } from '@/lib/jobs/jobTypes';
import type { AccountContext } from '@/services/account/accountContext';

import { createProgressTracker, type ProgressTracker } from './progressTracker';

export interface JobsState {
  /** Manual jobs first, then oldest first. Counts are those of the last change of state. */
  unfinishedJobs: Job[];
  /** The running job, or else the first unfinished one. */
  currentJob: CurrentJob | null;
}

/** Keeps the observable state equal to the `jobs` table and the running job's progress. */
export interface JobStore {
  state: StoreApi<JobsState>;
  /** Call after each write to the table. */
  reload(): Promise<Job[]>;
  /** Returns whether the job's state accepted `event`. */
  applyEvent(jobId: string, event: JobEvent, reason?: StopReason): Promise<boolean>;
  trackProgress(job: Job): ProgressTracker;
}

export function createJobStore({ database, platform, changes }: AccountContext): JobStore {
  const state = createStore<JobsState>(() => ({ unfinishedJobs: [], currentJob: null }));
  let unfinishedJobs: Job[] = [];
  let tracked: { jobId: string; tracker: ProgressTracker } | null = null;

  function getCurrentJob(): CurrentJob | null {
    if (tracked) return tracked.tracker.getCurrentJob();
    const job = unfinishedJobs[0];
    return job ? { ...job, progress: getJobProgress(job) } : null;
  }

  function publishState(): void {
    state.setState({ unfinishedJobs, currentJob: getCurrentJob() });
  }

  async function reload(): Promise<Job[]> {
    unfinishedJobs = await listUnfinishedJobs(database);
    const runningJob = unfinishedJobs.find((job) => job.id === tracked?.jobId && job.state === 'running');
    if (runningJob) tracked?.tracker.setJob(runningJob);
    else tracked = null;
    publishState();
    changes.notify('jobs');
    return unfinishedJobs;
  }

  return {
    state,
    reload,
    async applyEvent(jobId, event, reason) {
      const isAccepted = await database.transaction((transaction) =>
        applyJobEvent(transaction, jobId, event, platform.clock.getTimeMs(), reason),
      );
      await reload();
      return isAccepted;
    },
    trackProgress(job) {
      tracked = { jobId: job.id, tracker: createProgressTracker(platform.clock, job, publishState) };
      return tracked.tracker;
    },
  };
}

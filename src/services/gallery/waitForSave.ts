import { getJob } from '@/database/jobs/jobQueries';
import type { Job } from '@/lib/jobs/jobTypes';
import type { AccountContext } from '@/services/account/accountContext';
import type { JobRunner } from '@/services/jobs/jobRunner';

/** Resolves when the job ends, pauses or waits. A clean result is dismissed, so that Home does not repeat it. */
export async function waitForSave(
  { database }: AccountContext,
  jobs: JobRunner,
  jobId: string,
): Promise<Job> {
  await new Promise<void>((resolve) => {
    const unsubscribe = jobs.state.subscribe(resolveIfStopped);
    function resolveIfStopped(): void {
      const state = jobs.state.getState().unfinishedJobs.find(({ id }) => id === jobId)?.state;
      if (state === 'queued' || state === 'running') return;
      unsubscribe();
      resolve();
    }
    resolveIfStopped();
  });
  const job = await getJob(database, jobId);
  if (job.state === 'done' && job.failedCount === 0) await jobs.control(jobId, 'dismiss');
  return job;
}

import { getJob } from '@/database/jobs/jobQueries';
import type { Job } from '@/lib/jobs/jobTypes';
import type { AccountServices } from '@/services/account/accountServices';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';

/** Returns the job once it has ended, paused or begun to wait for the network. */
export async function runJob({ jobs, context }: AccountServices, request: ManualJobRequest): Promise<Job> {
  const jobId = await jobs.enqueue(request);
  await jobs.waitUntilIdle();
  return getJob(context.database, jobId);
}

import type { Category } from '@/lib/jobs/categories';
import type { Job } from '@/lib/jobs/jobTypes';
import { raceAbort } from '@/lib/time/timeouts';
import type { AccountContext } from '@/services/account/accountContext';
import type { FeedReader } from '@/services/feed/feedReader';
import { runWithRetry } from '@/services/transfer/retry';
import type { TransferOptions } from '@/services/transfer/transferOptions';

import type { CategoryHandler } from './categoryHandler';
import type { ProgressTracker } from './progressTracker';

/** One run of a job, from a start to the next stop. */
export interface JobExecution {
  context: AccountContext;
  feed: FeedReader;
  handlers: Record<Category, CategoryHandler>;
  /** As it was when the run started. */
  job: Job;
  signal: AbortSignal;
  transferOptions: TransferOptions;
  progress: ProgressTracker;
}

/** Other callers share the pull, so an abort stops only this job's wait for it. */
export function pullFeed({ context, feed, signal, transferOptions }: JobExecution): Promise<void> {
  return runWithRetry(context, transferOptions, () => raceAbort(feed.pull(), signal));
}

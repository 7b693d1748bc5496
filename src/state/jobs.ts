import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findUnseenJobResult, listRecentJobs } from '@/database/jobs/jobQueries';
import { getJobSummary, listJobItemResults } from '@/database/jobs/jobSummaryQueries';
import type { CurrentJob } from '@/lib/jobs/jobProgress';
import type { Job } from '@/lib/jobs/jobTypes';
import type { JobItemResult, JobSummary } from '@/lib/jobs/summaryTypes';
import type { JobAction, ManualJobRequest } from '@/services/jobs/jobRunner';

import { usePagedQuery } from './pagedQuery';
import { useAccountServices } from './services';

const SUMMARY_REFRESH_MS = 2_000;

interface CellularConfirmation {
  isRequired(): Promise<boolean>;
  /** Holds until the app is closed, and releases a manual job that waits for Wi-Fi. */
  confirm(): void;
}

/** The running job, or else the next unfinished one. */
export function useCurrentJob(): CurrentJob | null {
  return useStore(useAccountServices().jobs.state, (state) => state.currentJob);
}

/** Asks for missing permissions, and resolves to the job's id. */
export function useStartJob(): UseMutationResult<string, Error, ManualJobRequest> {
  const { jobs } = useAccountServices();
  return useMutation({ mutationFn: (request) => jobs.enqueue(request) });
}

export function useJobControl(): UseMutationResult<void, Error, { jobId: string; action: JobAction }> {
  const { jobs } = useAccountServices();
  return useMutation({ mutationFn: ({ jobId, action }) => jobs.control(jobId, action) });
}

export function useCellularConfirmation(): CellularConfirmation {
  const { context, jobs } = useAccountServices();
  return {
    isRequired: jobs.needsCellularConfirmation,
    confirm: () => void jobs.confirmCellular().catch(context.platform.reportError),
  };
}

export function useJobHistory(): UseQueryResult<Job[]> {
  const { database } = useAccountServices().context;
  return useQuery({ queryKey: ['jobs', 'history'], queryFn: () => listRecentJobs(database) });
}

/** An ended restore or verification, or a failed job, until it is dismissed or another job ends. */
export function useUnseenJobResult(): UseQueryResult<Job | null> {
  const { database } = useAccountServices().context;
  return useQuery({ queryKey: ['jobs', 'unseenResult'], queryFn: () => findUnseenJobResult(database) });
}

export function useJobSummary(jobId: string): UseQueryResult<JobSummary> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['jobs', 'summary', jobId],
    queryFn: () => getJobSummary(database, jobId),
    // A running job notifies only of a change of state.
    refetchInterval: (query) => (query.state.data?.job.state === 'running' ? SUMMARY_REFRESH_MS : false),
  });
}

export function useJobItemResults(
  jobId: string,
  state: 'failed' | 'skipped',
): UseInfiniteQueryResult<JobItemResult[]> {
  const { database } = useAccountServices().context;
  return usePagedQuery({
    queryKey: ['jobs', 'itemResults', jobId, state],
    topics: [],
    listRows: (page) => listJobItemResults(database, jobId, state, page),
  });
}

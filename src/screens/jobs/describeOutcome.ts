import type { IconName, Tone } from '@/components';
import { joinDetails } from '@/lib/format';
import type { Job, JobCounts, JobType } from '@/lib/jobs/jobTypes';
import { i18n } from '@/locales';

const { t } = i18n;

const OUTCOME_STYLES = {
  done: { icon: 'checkmark', tone: 'success' },
  doneWithFailures: { icon: 'alert', tone: 'danger' },
  failed: { icon: 'alert', tone: 'danger' },
  cancelled: { icon: 'close', tone: 'neutral' },
} as const;

function getOutcome({ state, failedCount }: Job): keyof typeof OUTCOME_STYLES {
  if (state === 'failed' || state === 'cancelled') return state;
  return failedCount > 0 ? 'doneWithFailures' : 'done';
}

export function hasJobEnded({ state }: Job): boolean {
  return state === 'done' || state === 'failed' || state === 'cancelled';
}

/** "58 restored · 2 skipped" */
export function describeJobCounts(
  type: JobType,
  { total, done, skippedCount, failedCount }: JobCounts,
): string {
  const remainingCount = total - done - skippedCount - failedCount;
  if (total === 0) return t('jobs.counts.none');
  return joinDetails(
    t(`jobs.counts.${type}`, { count: done }),
    skippedCount > 0 && t('jobs.counts.skipped', { count: skippedCount }),
    failedCount > 0 && t('jobs.counts.failed', { count: failedCount }),
    remainingCount > 0 && t('jobs.counts.remaining', { count: remainingCount }),
  );
}

/** For a job that has ended. */
export function describeOutcome(job: Job): { title: string; detail: string; icon: IconName; tone: Tone } {
  const outcome = getOutcome(job);
  return {
    ...OUTCOME_STYLES[outcome],
    title: t(`jobs.outcome.${outcome}`, { type: t(`jobs.types.${job.type}`) }),
    // Until a job is planned, a total of 0 does not mean that there was nothing to do.
    detail: job.isPlanned ? describeJobCounts(job.type, job) : '',
  };
}

import type { IconName } from '@/components';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import { formatApproximateDuration, formatBytes, joinDetails } from '@/lib/format';
import type { CurrentJob } from '@/lib/jobs/jobProgress';
import { i18n } from '@/locales';
import type { ColorName } from '@/theme';

const { t } = i18n;

export interface StatusDescription {
  title: string;
  detail: string;
  /** Null rotates the ring. */
  fraction: number | null;
  ringColor: ColorName;
  /** Shown inside the ring, instead of the percentage. */
  icon?: IconName;
  iconColor?: ColorName;
}

export type JobAction = 'pause' | 'resume' | 'allowCellular' | 'manageStorage';

interface JobDescription extends StatusDescription {
  /** The action beside Cancel. */
  action: JobAction;
}

function describeCounts(job: CurrentJob): string | null {
  if (!job.isPlanned) return null;
  return t('jobs.progress', { done: job.progress.finishedCount, total: job.total });
}

function describePausedJob(job: CurrentJob): JobDescription {
  const { fraction } = job.progress;
  const size = job.missingBytes ? formatBytes(job.missingBytes) : null;
  const blockedRing = { fraction: 1, ringColor: 'danger', icon: 'alert', iconColor: 'danger' } as const;
  if (job.errorCode === 'quota_exceeded') {
    const detail = size ? t('jobs.storageFullDetail', { size }) : t('jobs.storageFullUnknownDetail');
    return { ...blockedRing, title: t('jobs.storageFull'), detail, action: 'manageStorage' };
  }
  if (job.errorCode === 'device_storage_full' && size) {
    return {
      ...blockedRing,
      title: t('jobs.phoneFull'),
      detail: t('jobs.phoneFullDetail', { size }),
      action: 'resume',
    };
  }
  const title = t('jobs.paused', { type: t(`jobs.types.${job.type}`) });
  if (job.errorCode)
    return { ...blockedRing, title, detail: getErrorCodeMessage(job.errorCode), action: 'resume' };
  return {
    title,
    detail: describeCounts(job) ?? '',
    fraction,
    ringColor: 'textSecondary',
    icon: 'pause',
    action: 'resume',
  };
}

function describeWaitingJob(job: CurrentJob): JobDescription {
  const waiting = {
    detail: joinDetails(describeCounts(job), t('jobs.resumesByItself')),
    fraction: job.progress.fraction,
    ringColor: 'textSecondary',
  } as const;
  if (job.errorCode === 'wifi_required') {
    // Auto-upload follows the network setting, which a confirmation does not override.
    const action = job.type === 'autoUpload' ? 'pause' : 'allowCellular';
    return { ...waiting, title: t('jobs.waitingForWifi'), icon: 'wifi', action };
  }
  const isNetworkMissing = job.errorCode === null || job.errorCode === 'network_unavailable';
  const title = t(isNetworkMissing ? 'jobs.waitingForNetwork' : 'jobs.waitingForServer');
  return { ...waiting, title, icon: 'cloud-offline-outline', action: 'pause' };
}

export function describeJob(job: CurrentJob): JobDescription {
  if (job.state === 'paused') return describePausedJob(job);
  if (job.state === 'waitingNetwork') return describeWaitingJob(job);
  if (!job.isPlanned) {
    const title = t(`jobs.scanning.${job.type}`);
    return {
      title,
      detail: t('jobs.scanningDetail'),
      fraction: null,
      ringColor: 'accent',
      icon: 'search',
      action: 'pause',
    };
  }
  const { category, fraction, remainingMs } = job.progress;
  return {
    title: t(`jobs.running.${job.type}`, { subject: t(`jobs.subjects.${category ?? 'any'}`) }),
    detail: joinDetails(
      describeCounts(job),
      remainingMs !== null && t('jobs.timeLeft', { duration: formatApproximateDuration(remainingMs) }),
    ),
    fraction,
    ringColor: 'accent',
    action: 'pause',
  };
}

import type { Job } from './jobTypes';

export type AutoUploadStatus =
  | 'off'
  | 'accessNeeded'
  | 'uploading'
  | 'paused'
  | 'waitingForWifi'
  | 'waitingForNetwork'
  | 'storageFull'
  | 'onWifi'
  | 'onAnyNetwork';

export interface AutoUploadConditions {
  isEnabled: boolean;
  network: 'wifi' | 'any';
  hasAccess: boolean;
  unfinishedJobs: Pick<Job, 'type' | 'state' | 'errorCode'>[];
}

export function getAutoUploadStatus(conditions: AutoUploadConditions): AutoUploadStatus {
  if (!conditions.isEnabled) return 'off';
  if (!conditions.hasAccess) return 'accessNeeded';
  const job = conditions.unfinishedJobs.find(({ type }) => type === 'autoUpload');
  const pausedJob = conditions.unfinishedJobs.find(
    ({ type, state }) => state === 'paused' && (type === 'autoUpload' || type === 'backup'),
  );
  if (pausedJob) return pausedJob.errorCode === 'quota_exceeded' ? 'storageFull' : 'paused';
  if (job?.state === 'waitingNetwork') {
    return job.errorCode === 'wifi_required' ? 'waitingForWifi' : 'waitingForNetwork';
  }
  if (job) return 'uploading';
  return conditions.network === 'wifi' ? 'onWifi' : 'onAnyNetwork';
}

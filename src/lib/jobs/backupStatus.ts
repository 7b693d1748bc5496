import type { Job } from './jobTypes';
import type { AutoUploadStatus, BackupOverview, BackupStatus } from './viewTypes';

const OVERDUE_AFTER_MS = 7 * 24 * 60 * 60_000;

export function getBackupStatus(
  overview: Omit<BackupOverview, 'status' | 'tiles'>,
  nowMs: number,
): BackupStatus {
  if (overview.attentionCount > 0) return 'needsAttention';
  if (overview.itemCount === 0) return 'empty';
  if (overview.lastBackupAtMs === null) return 'neverBackedUp';
  if (nowMs - overview.lastBackupAtMs >= OVERDUE_AFTER_MS) return 'overdue';
  return overview.notBackedUpCount > 0 ? 'incomplete' : 'backedUp';
}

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

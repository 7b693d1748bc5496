import { getBackoffDelayMs, type BackoffPolicy } from '@/lib/time/backoff';
import type { ConnectionType } from '@/platform/network';

import type { Job, JobType } from './jobTypes';

interface NetworkConditions {
  connectionType: ConnectionType;
  autoUploadNetwork: 'wifi' | 'any';
  /** The user has allowed manual jobs on cellular data in this session. */
  isCellularConfirmed: boolean;
}

export type NetworkBlocker = 'network_unavailable' | 'wifi_required';

const RESUME_BACKOFF: BackoffPolicy = { firstDelayMs: 15_000, maxDelayMs: 5 * 60_000 };

export function isManualJob(type: JobType): boolean {
  return type !== 'autoUpload';
}

export function isBackupJob(type: JobType): boolean {
  return type === 'backup' || type === 'autoUpload';
}

/** Returns why a job of `type` may not use the network now, or null if it may. */
export function getNetworkBlocker(type: JobType, conditions: NetworkConditions): NetworkBlocker | null {
  if (conditions.connectionType === 'none') return 'network_unavailable';
  if (conditions.connectionType === 'wifi') return null;
  const allowsCellular = isManualJob(type)
    ? conditions.isCellularConfirmed
    : conditions.autoUploadNetwork === 'any';
  return allowsCellular ? null : 'wifi_required';
}

/** Returns the jobs that may start, best first. `unfinishedJobs` has manual jobs first. */
export function getStartableJobs<Row extends Pick<Job, 'type' | 'state'>>(unfinishedJobs: Row[]): Row[] {
  // Auto-upload would otherwise go on sending the photos of a backup that the user has paused.
  const hasPausedBackup = unfinishedJobs.some((job) => job.type === 'backup' && job.state === 'paused');
  return unfinishedJobs.filter(
    (job) => job.state !== 'paused' && (isManualJob(job.type) || !hasPausedBackup),
  );
}

/** Returns how long a job waits after `failureCount` runs in a row ended in a network or server error. */
export function getResumeDelayMs(failureCount: number, retryAfterMs = 0): number {
  return getBackoffDelayMs(RESUME_BACKOFF, failureCount, retryAfterMs);
}

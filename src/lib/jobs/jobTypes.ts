import type { ErrorCode } from '@/lib/errors/errorCodes';

import type { Category } from './categories';
import type { Selection } from './selection';

export type JobState = 'queued' | 'running' | 'paused' | 'waitingNetwork' | 'done' | 'failed' | 'cancelled';

export type JobRequest =
  | { type: 'backup'; selection: Selection }
  | { type: 'autoUpload' }
  /** A null `sourceDeviceId` means all devices. */
  | { type: 'restore'; sourceDeviceId: string | null; selection: Selection }
  | { type: 'verify'; depth: VerifyDepth };

export type JobType = JobRequest['type'];

export type VerifyDepth = 'quick' | 'full';

/** `sent` means that the server accepted the item, and the feed has not shown it yet. */
export type JobItemState = 'pending' | 'sent' | 'done' | 'skipped' | 'failed';

export type SkipReason =
  /** Restore: the phone already has it. */
  | 'duplicate'
  /** It left the phone (backup) or the account (restore, verify) after the job was planned. */
  | 'missing'
  /** Backup: the user deleted this content from the account, and did not select it explicitly. */
  | 'deleted';

export interface JobCounts {
  total: number;
  done: number;
  skippedCount: number;
  failedCount: number;
}

export interface Job extends JobCounts {
  id: string;
  type: JobType;
  request: JobRequest;
  state: JobState;
  /** False until the scan has listed the job's items, so `total` is still unknown. */
  isPlanned: boolean;
  /** The categories that the phone permitted and listed. */
  scannedCategories: Category[];
  /** Why a category could not be listed. The job finishes the others, then fails with this code. */
  scanErrorCode: ErrorCode | null;
  /** Why the job is paused, waiting or failed. Null when the user paused it. */
  errorCode: ErrorCode | null;
  /** With `quota_exceeded` and `device_storage_full`: how much more space the job needs. */
  missingBytes: number | null;
  /** Plaintext bytes of the items that are done. */
  bytesDone: number;
  /** For progress only: the phone does not report every size in advance. */
  estimatedBytesTotal: number;
  estimatedBytesDone: number;
  /** Content bytes sent to the server. A reference to stored content adds none. */
  bytesUploaded: number;
  startedAtMs: number;
  endedAtMs: number | null;
}

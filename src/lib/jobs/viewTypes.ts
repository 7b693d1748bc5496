import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { PermissionStatus } from '@/platform/permissions';

import type { Category } from './categories';
import type { Job, JobCounts, SkipReason, VerifyDepth } from './jobTypes';
import type { SelectableItem } from './selection';

/** A photo or video of the running job: from the phone's library, or from the account. */
export type JobThumbnail = { key: string; isDone: boolean } & (
  { source: 'library'; localId: string } | { source: 'account'; itemId: string }
);

export interface JobProgress {
  /** Null while the job scans. */
  category: Category | null;
  /** From 0 to 1. */
  fraction: number;
  /** Done, skipped and failed items. */
  finishedCount: number;
  /** Includes the items in transit. */
  bytesDone: number;
  /** Null until the transfer rate is known. */
  remainingMs: number | null;
  /** At most seven, finished ones first. */
  thumbnails: JobThumbnail[];
}

export interface CurrentJob extends Job {
  progress: JobProgress;
}

export interface CategoryTile {
  category: Category;
  /** In the account, counting equal content once across devices. */
  itemCount: number;
  lastBackupAtMs: number | null;
  permission: PermissionStatus;
  /** On this phone, as of the last scan. Leaves out items that the user skipped or deleted. */
  notBackedUpCount: number;
  /** On this phone, as of the last scan. With `limited` permission, the items that the app can see. */
  localItemCount: number;
}

/** What Home's card shows while there is no current job. */
export type BackupStatus =
  /** The account holds nothing, and nothing has failed. */
  | 'empty'
  /** The account holds items from other devices, and this one has never finished a backup. */
  | 'neverBackedUp'
  | 'needsAttention'
  /** No backup has succeeded for 7 days. */
  | 'overdue'
  /** `notBackedUpCount` items are new or were left out of a selection. */
  | 'incomplete'
  | 'backedUp';

export interface BackupOverview {
  status: BackupStatus;
  tiles: CategoryTile[];
  itemCount: number;
  notBackedUpCount: number;
  attentionCount: number;
  lastBackupAtMs: number | null;
}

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

/** `deleted`: the user deleted it from the account. `skipped`: the user skipped it after a failure. */
export type LocalItemStatus = 'new' | 'changed' | 'backedUp' | 'deleted' | 'skipped';

/** `id` is the phone's local id in a backup list, and the item id in a restore list. */
export interface SelectionRow extends SelectableItem {
  name: string;
  /** A phone number, an e-mail address or a calendar's title. */
  detail: string | null;
  dateMs: number | null;
  sizeBytes: number | null;
  durationMs: number | null;
  /** Null in a restore list. */
  status: LocalItemStatus | null;
}

export interface SelectionTotals {
  /** Every row of the list. */
  itemCount: number;
  /** The rows that are selected by default. */
  defaultCount: number;
  /** The part of `defaultCount` that was edited since its backup. */
  changedCount: number;
  selectedCount: number;
  selectedBytes: number;
  /** Selected rows whose size the phone does not report, which `selectedBytes` leaves out. */
  unknownSizeCount: number;
}

export interface SelectionSummary {
  categories: Record<Category, SelectionTotals>;
  selectedCount: number;
  selectedBytes: number;
  unknownSizeCount: number;
}

export interface RestoreSource {
  deviceId: string;
  /** Null until the device list has been loaded once. */
  name: string | null;
  isThisDevice: boolean;
  isUnlinked: boolean;
  itemCount: number;
  lastBackupAtMs: number | null;
}

export interface RestoreSpaceCheck {
  /** Leaves out content that the phone is known to have. */
  requiredBytes: number;
  freeBytes: number;
  hasEnoughSpace: boolean;
}

export interface JobItemResult {
  /** Only a verify job covers files. */
  category: Category | 'file';
  /** The local id in a backup, and the item id otherwise. */
  id: string;
  name: string;
  errorCode: ErrorCode | null;
  skipReason: SkipReason | null;
  /** Verify: this phone has the content, so the next backup replaces a damaged copy. */
  isRepairable: boolean;
}

export interface JobSummary {
  job: Job;
  /** Only the categories that the job had items of. */
  categories: (JobCounts & { category: Category | 'file' })[];
  /** Fields that the phone cannot hold, with the number of restored records that had each. */
  unsupportedFields: { field: string; itemCount: number }[];
}

/** An item on this phone whose last backup attempt failed. */
export interface AttentionItem {
  category: Category;
  localId: string;
  name: string;
  errorCode: ErrorCode;
}

/** The counts describe the present, so a backup that repairs an item lowers them. */
export interface LastVerification {
  job: Job;
  depth: VerifyDepth;
  notBackedUpCount: number;
  damagedCount: number;
  /** The part of `damagedCount` that this phone can upload again. */
  repairableCount: number;
}

export interface FreeSpaceAsset {
  localId: string;
  kind: MediaKind;
  fileName: string;
  sizeBytes: number;
  durationMs: number | null;
}

export interface FreeSpaceCandidates {
  /** Oldest first. */
  assets: FreeSpaceAsset[];
  totalBytes: number;
  /** Old enough and backed up, but their stored copy has not passed a full check. */
  unverifiedCount: number;
  /** Left out because the library keeps more than the backup holds, such as the original under an edit. */
  partialCount: number;
}

export interface FreeSpaceResult {
  deletedCount: number;
  freedBytes: number;
  /** Requested assets that failed the last comparison, and stay on the phone. */
  keptCount: number;
  /** The user declined a system prompt. Assets of earlier prompts are in `deletedCount`. */
  isDeclined: boolean;
}

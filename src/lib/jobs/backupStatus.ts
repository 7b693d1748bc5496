import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { PermissionStatus } from '@/platform/permissions';

import type { Category } from './categories';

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

/** An item on this phone whose last backup attempt failed. */
export interface AttentionItem {
  category: Category;
  localId: string;
  name: string;
  errorCode: ErrorCode;
}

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

import type { IconName } from '@/components';

import type { ErrorCode } from '@/lib/errors/errorCodes';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import type { FileEntry } from '@/lib/files/fileEntry';
import { formatBytes, formatPercent, formatRelativeTime, joinDetails } from '@/lib/format';
import { i18n } from '@/locales';
import type { Transfer } from '@/services/sync/syncState';
import type { ColorName } from '@/theme';

const STATUS_MARKS = {
  synced: { icon: 'checkmark-circle-outline', color: 'success' },
  pending: { icon: 'sync', color: 'accentText' },
  conflict: { icon: 'alert-circle', color: 'danger' },
  failed: { icon: 'warning', color: 'danger' },
} as const;

interface EntryActivity {
  transfer: Transfer | undefined;
  failureCode: ErrorCode | undefined;
  nowMs: number;
}

interface EntryDescription {
  subtitle: string;
  isProblem: boolean;
  mark: { icon: IconName; color: ColorName; label: string };
}

export function describeTransfer({ direction, fraction }: Transfer): string {
  return i18n.t(`files.status.${direction}`, { percent: formatPercent(fraction) });
}

/** Returns the size and date of a file, or the item count of a folder. */
export function describeContents(entry: FileEntry, nowMs: number): string {
  return entry.kind === 'folder'
    ? i18n.t('common.itemCount', { count: entry.childCount })
    : joinDetails(formatBytes(entry.sizeBytes), formatRelativeTime(entry.modifiedAtMs, nowMs));
}

export function describeEntry(entry: FileEntry, activity: EntryActivity): EntryDescription {
  const { transfer, failureCode } = activity;
  const hasFailed = failureCode !== undefined && failureCode !== 'wifi_required' && !transfer;
  const status = hasFailed ? 'failed' : entry.status;
  return {
    subtitle: getSubtitle(entry, activity),
    isProblem: hasFailed || (status === 'conflict' && !transfer),
    mark: { ...STATUS_MARKS[status], label: i18n.t(`files.status.${status}`) },
  };
}

function getSubtitle(entry: FileEntry, { transfer, failureCode, nowMs }: EntryActivity): string {
  if (transfer) return describeTransfer(transfer);
  if (failureCode) return getErrorCodeMessage(failureCode);
  if (entry.isConflictCopy) return i18n.t('files.status.chooseVersion');
  const contents = describeContents(entry, nowMs);
  if (entry.status === 'conflict') return joinDetails(contents, i18n.t('files.status.containsConflict'));
  if (entry.kind === 'folder') return contents;
  if (entry.isPending) return joinDetails(formatBytes(entry.sizeBytes), i18n.t('files.status.waiting'));
  return entry.isStored
    ? contents
    : joinDetails(formatBytes(entry.sizeBytes), i18n.t('files.status.notDownloaded'));
}

import { differenceInDays } from 'date-fns/differenceInDays';

import { formatRelativeTime, joinDetails } from '@/lib/format';
import type { BackupOverview, CategoryTile } from '@/lib/jobs/backupStatus';
import { i18n } from '@/locales';
import type { StatusDescription } from '@/screens/jobs/describeJob';
import type { ColorName } from '@/theme';

const { t } = i18n;

const EMPTY_RING = { fraction: 0, ringColor: 'accent', icon: 'cloud-outline' } as const;

export function describeOverview(overview: BackupOverview, nowMs: number): StatusDescription {
  const { itemCount, notBackedUpCount, attentionCount, lastBackupAtMs } = overview;
  const lastBackupTime = lastBackupAtMs === null ? null : formatRelativeTime(lastBackupAtMs, nowMs);
  const lastBackup = lastBackupTime && t('home.status.lastBackup', { time: lastBackupTime });
  switch (overview.status) {
    case 'empty':
      return { ...EMPTY_RING, title: t('home.status.empty'), detail: t('home.status.emptyDetail') };
    case 'neverBackedUp':
      return {
        ...EMPTY_RING,
        title: t('home.status.neverBackedUp'),
        detail: t('home.status.neverBackedUpDetail', { count: itemCount }),
      };
    case 'needsAttention':
      return {
        title: t('home.status.needsAttention', { count: attentionCount }),
        detail: t('home.status.needsAttentionDetail', { count: attentionCount }),
        fraction: 1,
        ringColor: 'danger',
        icon: 'alert',
        iconColor: 'danger',
      };
    case 'overdue':
      return {
        title: t('home.status.overdue', { count: differenceInDays(nowMs, lastBackupAtMs ?? nowMs) }),
        detail: lastBackup ?? '',
        fraction: 1,
        ringColor: 'accent',
        icon: 'time-outline',
        iconColor: 'accentText',
      };
    case 'incomplete':
      return {
        title: t('home.status.incomplete', { count: notBackedUpCount }),
        detail: lastBackup ?? t('home.status.incompleteDetail'),
        // The cap keeps the gap visible when a few items of many thousands are missing.
        fraction: Math.min(itemCount / (itemCount + notBackedUpCount), 0.92),
        ringColor: 'accent',
        icon: 'arrow-up',
        iconColor: 'accentText',
      };
    case 'backedUp':
      return {
        title: t('home.status.backedUp'),
        detail: joinDetails(lastBackupTime, t('common.itemCount', { count: itemCount })),
        fraction: 1,
        ringColor: 'success',
        icon: 'checkmark',
        iconColor: 'success',
      };
  }
}

export function describeTile(
  tile: CategoryTile,
  isBackingUp: boolean,
  nowMs: number,
): { text: string; color: ColorName } {
  const color = 'textSecondary';
  if (tile.permission === 'denied') return { text: t('home.tile.accessNeeded'), color: 'danger' };
  if (isBackingUp) return { text: t('home.tile.backingUp'), color };
  if (tile.permission === 'limited') return { text: t('home.tile.limited'), color: 'accentText' };
  if (tile.lastBackupAtMs === null && tile.itemCount === 0) return { text: t('home.tile.never'), color };
  if (tile.notBackedUpCount > 0) {
    return { text: t('home.tile.notBackedUp', { count: tile.notBackedUpCount }), color: 'accentText' };
  }
  if (tile.lastBackupAtMs !== null) return { text: formatRelativeTime(tile.lastBackupAtMs, nowMs), color };
  return { text: t(tile.localItemCount > 0 ? 'home.tile.upToDate' : 'home.tile.fromOtherDevices'), color };
}

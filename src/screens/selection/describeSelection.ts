import type { CheckState } from '@/components';
import { formatBytes, joinDetails } from '@/lib/format';
import type { SelectionTotals } from '@/lib/jobs/viewTypes';
import { i18n } from '@/locales';

const { t } = i18n;

export function getCheckState({ selectedCount, defaultCount }: SelectionTotals): CheckState {
  if (selectedCount === 0) return false;
  return selectedCount >= defaultCount ? true : 'mixed';
}

export function describeSelectedSize(
  totals: Pick<SelectionTotals, 'selectedBytes' | 'unknownSizeCount'>,
): string | null {
  // A sum that leaves out items would understate the size by any amount.
  return totals.selectedBytes > 0 && totals.unknownSizeCount === 0 ? formatBytes(totals.selectedBytes) : null;
}

function describeBackupCounts({
  itemCount,
  defaultCount,
  changedCount,
  selectedCount,
}: SelectionTotals): string {
  if (itemCount === 0) return t('selection.summary.noneOnPhone');
  if (selectedCount > defaultCount) return t('selection.selectedCount', { count: selectedCount });
  if (defaultCount === 0) return t('selection.summary.nothingNew');
  if (selectedCount < defaultCount) {
    return t('selection.summary.partOfNew', { selected: selectedCount, total: defaultCount });
  }
  const newCount = defaultCount - changedCount;
  return joinDetails(
    newCount > 0 && t('selection.summary.new', { count: newCount }),
    changedCount > 0 && t('selection.summary.changed', { count: changedCount }),
  );
}

function describeRestoreCounts({ itemCount, selectedCount }: SelectionTotals): string {
  if (itemCount === 0) return t('selection.summary.noneInBackup');
  if (selectedCount === itemCount) return t('selection.summary.all', { count: itemCount });
  return t('selection.summary.part', { selected: selectedCount, total: itemCount });
}

export function describeTotals(jobType: 'backup' | 'restore', totals: SelectionTotals): string {
  const counts = jobType === 'backup' ? describeBackupCounts(totals) : describeRestoreCounts(totals);
  return joinDetails(counts, describeSelectedSize(totals));
}

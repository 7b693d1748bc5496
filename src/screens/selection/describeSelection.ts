import type { CheckState } from '@/components';
import { formatBytes, joinDetails } from '@/lib/format';
import type { SelectionTotals } from '@/lib/jobs/selectionTypes';
import { i18n } from '@/locales';

const { t } = i18n;

/** Above this, the sum of the known sizes would mislead even as a lower bound. iOS reports no sizes of media. */
const MAX_UNKNOWN_SIZE_FRACTION = 0.1;

export function getCheckState({ selectedCount, defaultCount }: SelectionTotals): CheckState {
  if (selectedCount === 0) return false;
  return selectedCount >= defaultCount ? true : 'mixed';
}

export function describeSelectedSize({
  selectedCount,
  selectedBytes,
  unknownSizeCount,
}: Pick<SelectionTotals, 'selectedCount' | 'selectedBytes' | 'unknownSizeCount'>): string | null {
  if (selectedBytes === 0 || unknownSizeCount > selectedCount * MAX_UNKNOWN_SIZE_FRACTION) return null;
  const size = formatBytes(selectedBytes);
  return unknownSizeCount === 0 ? size : t('selection.summary.minimumSize', { size });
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, TextButton } from '@/components';

import type { MultiSelect } from './useMultiSelect';

interface SelectionHeaderProps {
  selection: MultiSelect;
  isAllSelected: boolean;
  onSelectAll: () => void;
}

export function SelectionHeader({
  selection,
  isAllSelected,
  onSelectAll,
}: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const count = selection.selectedIds?.size ?? 0;
  return (
    <BackHeader
      title={count === 0 ? t('files.selectTitle') : t('files.selectedCount', { count })}
      onBack={selection.endSelection}
      backIcon="close"
      backLabel={t('common.cancel')}
    >
      <TextButton
        isInHeader
        label={t(isAllSelected ? 'common.deselectAll' : 'common.selectAll')}
        onPress={isAllSelected ? () => selection.setSelectedIds([]) : onSelectAll}
      />
    </BackHeader>
  );
}

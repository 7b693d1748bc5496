import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components';
import { formatBytes, joinDetails } from '@/lib/format';
import type { Category } from '@/lib/jobs/categories';
import type { SelectionRow } from '@/lib/jobs/selectionTypes';
import { SelectableTile } from '@/screens/shared/SelectableTile';
import { palette, radii } from '@/theme';

import { setDraftItems } from './selectionDraft';

const STATUS_ICONS = {
  backedUp: 'cloud-done',
  deleted: 'trash',
  skipped: 'alert-circle',
  changed: 'pencil',
} as const;

export interface SelectableRowProps {
  category: Category;
  row: SelectionRow;
  isSelected: boolean;
}

export const MediaTile = memo(function MediaTile({
  category,
  row,
  isSelected,
}: SelectableRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, status, sizeBytes, durationMs } = row;
  return (
    <SelectableTile
      source={status === null ? 'account' : 'library'}
      id={id}
      label={joinDetails(
        name,
        sizeBytes !== null && formatBytes(sizeBytes),
        status && t(`selection.status.${status}`),
      )}
      durationMs={durationMs}
      isSelected={isSelected}
      onPress={() => setDraftItems(category, [id], !isSelected)}
    >
      {status !== null && status !== 'new' && (
        <View style={styles.status}>
          <Icon name={STATUS_ICONS[status]} size={12} fixedColor={palette.white} />
        </View>
      )}
    </SelectableTile>
  );
});

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    top: 7,
    left: 5,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: palette.mediaScrim,
  },
});

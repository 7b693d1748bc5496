import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, RowSurface, Text, TextButton, type RowPosition } from '@/components';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import type { AttentionItem } from '@/lib/jobs/backupStatus';
import { CATEGORY_ICONS } from '@/screens/shared/categoryIcons';
import { spacing } from '@/theme';

interface AttentionRowProps {
  item: AttentionItem;
  position: RowPosition;
  onResolve: (action: 'retry' | 'skip') => void;
}

export function AttentionRow({ item, position, onResolve }: AttentionRowProps): ReactElement {
  const { t } = useTranslation();
  const name = item.name || t('selection.unnamed');
  return (
    <RowSurface position={position}>
      <View style={styles.row}>
        <IconTile icon={CATEGORY_ICONS[item.category]} tone="danger" />
        <View style={styles.texts}>
          <Text numberOfLines={2}>{name}</Text>
          <Text variant="caption" color="textSecondary">
            {getErrorCodeMessage(item.errorCode)}
          </Text>
          <View style={styles.actions}>
            <TextButton
              label={t('activity.retry')}
              accessibilityLabel={t('activity.retryItem', { name })}
              onPress={() => onResolve('retry')}
            />
            <TextButton
              label={t('activity.skip')}
              accessibilityLabel={t('activity.skipItem', { name })}
              onPress={() => onResolve('skip')}
            />
          </View>
        </View>
      </View>
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.lg, marginTop: -spacing.xs, marginLeft: -3 },
});

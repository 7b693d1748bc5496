import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components';
import { radii, spacing } from '@/theme';

export function HomeSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <Skeleton style={styles.card} />
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton style={styles.tile} />
          <Skeleton style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  card: { height: 202, borderRadius: radii.group },
  tile: { flex: 1, height: 116, borderRadius: radii.group },
});

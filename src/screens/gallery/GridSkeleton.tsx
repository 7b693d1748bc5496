import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components';
import { spacing } from '@/theme';

import { TILE_GAP } from './TileRow';

export function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
      <Skeleton style={styles.title} />
      {range(5).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {range(4).map((columnIndex) => (
            <Skeleton key={columnIndex} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: TILE_GAP, overflow: 'hidden' },
  title: { width: 150, height: 22, marginHorizontal: spacing.lg, marginTop: 19, marginBottom: 9 },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { flex: 1, aspectRatio: 1, borderRadius: 0 },
});

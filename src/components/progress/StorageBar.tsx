import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { palette, radii, spacing } from '@/theme';

import { Text } from '../text/Text';
import { createStyles } from '../theme/createStyles';

const CATEGORIES = ['photos', 'videos', 'files', 'other'] as const;

type StorageCategory = (typeof CATEGORIES)[number];

export const STORAGE_COLORS: Record<StorageCategory, string> = {
  photos: palette.amber,
  videos: palette.orange,
  files: palette.teal,
  other: palette.indigo,
};

interface StorageBarProps {
  bytesByCategory: Record<StorageCategory, number>;
  quotaBytes: number;
  hasLegend?: boolean;
}

/** Hidden from screen readers: the caller states the figures in text. */
export function StorageBar({ bytesByCategory, quotaBytes, hasLegend }: StorageBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const usedCategories = CATEGORIES.filter((category) => bytesByCategory[category] > 0);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        {usedCategories.map((category) => (
          <View
            key={category}
            style={[
              styles.segment,
              {
                width: `${(bytesByCategory[category] / Math.max(quotaBytes, 1)) * 100}%`,
                backgroundColor: STORAGE_COLORS[category],
              },
            ]}
          />
        ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {CATEGORIES.map((category) => (
            <View key={category} style={styles.legendEntry}>
              <View style={[styles.dot, { backgroundColor: STORAGE_COLORS[category] }]} />
              <Text variant="caption" color="textSecondary">
                {t(`common.storage.${category}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: 10 },
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { minWidth: 3, flexShrink: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
}));

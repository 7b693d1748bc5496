import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/theme';

import { Group } from '../lists/Group';
import { RowSurface } from '../lists/RowSurface';
import { useTheme } from '../theme/ThemeProvider';

/** A pulsing block. `style` gives its size and shape. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.block, { backgroundColor: colors.surfaceMuted }, style, pulseStyle]} />
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Group>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowSurface key={index}>
            <Skeleton style={styles.tile} />
            <View style={styles.lines}>
              <Skeleton style={{ width: index % 2 === 0 ? '62%' : '46%', height: 14 }} />
              <Skeleton style={styles.subtitle} />
            </View>
          </RowSurface>
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.thumbnail },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    marginVertical: 9,
    marginLeft: spacing.lg,
    borderRadius: radii.iconTile,
  },
  lines: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  subtitle: { width: '32%', height: 10 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/theme';

import { createStyles } from '../theme/createStyles';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming<`${number}%`>(`${fraction * 100}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme';

import { useTheme } from '../theme/ThemeProvider';

const STROKE_WIDTH = 6;
const INDETERMINATE_FRACTION = 0.25;

interface ProgressRingProps {
  /** From 0 to 1, or null for a rotating arc while the total is unknown. */
  fraction: number | null;
  color?: ColorName;
  size?: number;
  /** Shown at the center. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  color = 'accent',
  size = 68,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const isIndeterminate = fraction === null;
  const rotationDegrees = useSharedValue(0);
  useEffect(() => {
    const turn = withTiming(360, { duration: 1100, easing: Easing.linear });
    rotationDegrees.set(isIndeterminate ? withRepeat(turn, -1) : 0);
  }, [isIndeterminate, rotationDegrees]);
  // An SVG circle starts at three o'clock.
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get() - 90}deg` }],
  }));

  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * (fraction ?? INDETERMINATE_FRACTION);
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${arcLength} ${circumference}`}
            />
          )}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });

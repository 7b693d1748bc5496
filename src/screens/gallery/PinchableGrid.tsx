import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COLUMN_COUNTS, type ColumnCount } from '@/lib/gallery/tileScope';

const MIN_SCALE_CHANGE = 1.2;

interface PinchableGridProps {
  columnCount: ColumnCount;
  onChange: (columnCount: ColumnCount) => void;
  /** A scrolling list. */
  children: ReactNode;
}

/** Follows a pinch, and ends it at the next larger or smaller tile size. */
export function PinchableGrid({ columnCount, onChange, children }: PinchableGridProps): ReactElement {
  const scale = useSharedValue(1);

  function stepColumnCount(step: number): void {
    onChange(COLUMN_COUNTS[COLUMN_COUNTS.indexOf(columnCount) + step] ?? columnCount);
  }

  const pinch = Gesture.Pinch()
    .onUpdate((event) => scale.set(clamp(event.scale, 0.8, 1.4)))
    .onEnd((event) => {
      if (event.scale >= MIN_SCALE_CHANGE) scheduleOnRN(stepColumnCount, -1);
      if (event.scale <= 1 / MIN_SCALE_CHANGE) scheduleOnRN(stepColumnCount, 1);
    })
    .onFinalize(() => scale.set(withTiming(1, { duration: 160 })));
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <Animated.View style={[styles.fill, scaleStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

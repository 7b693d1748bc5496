import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, Icon, Text } from '@/components';
import { formatShortMonth } from '@/lib/format';
import { getSectionAtOffset, type GridLayout } from '@/lib/gallery/gridLayout';
import { getMonthDate } from '@/lib/items/wallClock';
import { radii, shadows, sizes, spacing } from '@/theme';

const HIDE_DELAY_MS = 1_500;
const HIDDEN_TRANSLATION = 180;

interface DateScrubberProps {
  layout: GridLayout;
  scrollOffset: SharedValue<number>;
  maxOffset: number;
  /** The height that is clear of the tab bar. */
  trackHeight: number;
  onScrub: (offset: number) => void;
}

/** A handle that slides in while the grid scrolls, and that drags through the months. */
export function DateScrubber({
  layout,
  scrollOffset,
  maxOffset,
  trackHeight,
  onScrub,
}: DateScrubberProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sectionOffset, setSectionOffset] = useState(0);
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue<number | null>(null);
  const travel = trackHeight - sizes.touchTarget;
  const section = getSectionAtOffset(layout, sectionOffset);

  function updateSection(offset: number): void {
    setSectionOffset(getSectionAtOffset(layout, offset).offset);
  }

  function showBriefly(): void {
    'worklet';
    // Reduced motion would otherwise skip the delay, and the handle could never be reached.
    visibility.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, { duration: 120 }),
        withDelay(HIDE_DELAY_MS, withTiming(0), ReduceMotion.Never),
      ),
    );
  }

  useAnimatedReaction(
    () => scrollOffset.get(),
    (offset, previousOffset) => {
      if (previousOffset === null || offset === previousOffset) return;
      scheduleOnRN(updateSection, offset);
      if (dragOffset.get() === null) showBriefly();
    },
  );

  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      dragOffset.set(scrollOffset.get());
      visibility.set(1);
    })
    .onChange(({ changeY }) => {
      const offset = clamp((dragOffset.get() ?? 0) + (changeY / travel) * maxOffset, 0, maxOffset);
      dragOffset.set(offset);
      scheduleOnRN(onScrub, offset);
    })
    .onFinalize(() => {
      dragOffset.set(null);
      showBriefly();
    });

  const handleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (1 - visibility.get()) * HIDDEN_TRANSLATION },
      { translateY: clamp((dragOffset.get() ?? scrollOffset.get()) / maxOffset, 0, 1) * travel },
    ],
  }));

  function stepMonth({ nativeEvent }: AccessibilityActionEvent): void {
    const target =
      layout.sections[layout.sections.indexOf(section) + (nativeEvent.actionName === 'increment' ? -1 : 1)];
    if (target) onScrub(target.offset);
  }

  const label = formatShortMonth(getMonthDate(section.monthIndex));
  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="slider"
        aria-label={t('gallery.scrubber')}
        aria-valuenow={section.monthIndex}
        aria-valuemin={layout.sections.at(-1)?.monthIndex}
        aria-valuemax={layout.sections[0]?.monthIndex}
        aria-valuetext={label}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepMonth}
        style={[styles.handle, handleStyle]}
      >
        <Text variant="subhead" weight="semibold" isTabular selectable={false} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Icon name="chevron-expand" size={16} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));

import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, spacing } from '@/theme';

import { useFloatingBarOffset } from '../layout/clearance';
import { useHardwareBack } from '../layout/useHardwareBack';
import { createStyles } from '../theme/createStyles';

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

interface SheetPanelProps {
  isOpen: boolean;
  label: string;
  onClose: () => void;
  onExited: () => void;
  children: ReactNode;
}

export function SheetPanel({ isOpen, label, onClose, onExited, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = useFloatingBarOffset();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const isOverflowing = contentHeight > viewportHeight + 1;

  useHardwareBack(isOpen, onClose);
  useEffect(() => {
    openFraction.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onExited);
      }),
    );
  }, [isOpen, onExited, openFraction]);

  function createDragGesture(): ReturnType<typeof Gesture.Pan> {
    return Gesture.Pan()
      .activeOffsetY(10)
      .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
      .onEnd((event) => {
        dragOffset.set(withTiming(0, TIMING));
        if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY)
          scheduleOnRN(onClose);
      });
  }

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - openFraction.get()) * 105}%` }],
  }));
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, styles.root, !isOpen && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View style={[styles.shrinkable, slideStyle]}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.panel, dragStyle]}
          >
            <GestureDetector gesture={createDragGesture()}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <GestureDetector gesture={createDragGesture().enabled(!isOverflowing)} touchAction="pan-y">
              <View collapsable={false} style={styles.shrinkable}>
                <ScrollView
                  scrollEnabled={isOverflowing}
                  keyboardShouldPersistTaps="handled"
                  onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
                  onContentSizeChange={(_width, height) => setContentHeight(height)}
                  contentContainerStyle={[
                    styles.content,
                    { paddingBottom: Math.max(bottomOffset, spacing.lg) },
                  ]}
                >
                  {children}
                </ScrollView>
              </View>
            </GestureDetector>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  root: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    margin: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
  },
  handleArea: { height: 28, alignItems: 'center', paddingTop: spacing.sm },
  handle: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.divider },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame, Size } from '@/lib/gallery/zoomGeometry';

const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface ViewerTransition {
  /** How far the user has dragged the viewer down. */
  dismissDistance: SharedValue<number>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  pictureStyle: AnimatedStyle<ViewStyle>;
  close: () => void;
}

/** Grows the picture from `tileFrame` and shrinks it back there. Without a frame, it fades. */
export function useViewerTransition(
  viewport: Frame,
  picture: Size,
  tileFrame: Frame | null,
): ViewerTransition {
  const navigation = useNavigation();
  const progress = useSharedValue(0);
  const dismissDistance = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TRANSITION)), [progress]);

  const origin = tileFrame
    ? {
        x: tileFrame.x + tileFrame.width / 2 - (viewport.x + viewport.width / 2),
        y: tileFrame.y + tileFrame.height / 2 - (viewport.y + viewport.height / 2),
        scale: tileFrame.width / Math.min(picture.width, picture.height),
        fadeEnd: 0.2,
      }
    : { x: 0, y: 0, scale: 0.8, fadeEnd: 1 };

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: progress.get() * Math.max(0, 1 - (2 * dismissDistance.get()) / viewport.height),
  }));
  const pictureStyle = useAnimatedStyle(() => {
    const dragScale = 1 - dismissDistance.get() / viewport.height / 2;
    return {
      opacity: Math.min(1, progress.get() / origin.fadeEnd),
      transform: [
        { translateX: interpolate(progress.get(), [0, 1], [origin.x, 0]) },
        { translateY: interpolate(progress.get(), [0, 1], [origin.y, dismissDistance.get()]) },
        { scale: interpolate(progress.get(), [0, 1], [origin.scale, dragScale]) },
      ],
    };
  });

  function leaveScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function close(): void {
    progress.set(
      withTiming(0, TRANSITION, (isFinished) => {
        if (isFinished) scheduleOnRN(leaveScreen);
      }),
    );
  }

  return { dismissDistance, backdropStyle, pictureStyle, close };
}

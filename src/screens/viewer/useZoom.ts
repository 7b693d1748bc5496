import { useState } from 'react';
import { Gesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampTranslation, getFocusedTranslation, type Size } from '@/lib/gallery/zoomGeometry';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const ZOOMED_SCALE = 1.05;

export interface Zoom {
  scale: SharedValue<number>;
  translationX: SharedValue<number>;
  translationY: SharedValue<number>;
  isZoomed: boolean;
  pinch: PinchGesture;
  doubleTap: TapGesture;
  /** Worklets, for the pan that the viewer shares between zooming and paging. */
  panBy: (changeX: number, changeY: number) => void;
  fling: (velocityX: number, velocityY: number) => void;
  reset: () => void;
}

/** Pinch and double-tap zoom of a picture that measures `picture` at scale 1. */
export function useZoom(viewport: Size, picture: Size, isEnabled: boolean): Zoom {
  const scale = useSharedValue(1);
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => scale.get() > ZOOMED_SCALE,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  const clampX = (x: number, atScale: number): number => {
    'worklet';
    return clampTranslation(x, picture.width * atScale, viewport.width);
  };
  const clampY = (y: number, atScale: number): number => {
    'worklet';
    return clampTranslation(y, picture.height * atScale, viewport.height);
  };
  const getZoomTarget = (targetScale: number, focusX: number, focusY: number): { x: number; y: number } => {
    'worklet';
    const scaleChange = targetScale / scale.get();
    return {
      x: clampX(
        getFocusedTranslation(translationX.get(), focusX - viewport.width / 2, scaleChange),
        targetScale,
      ),
      y: clampY(
        getFocusedTranslation(translationY.get(), focusY - viewport.height / 2, scaleChange),
        targetScale,
      ),
    };
  };
  const animateZoom = (targetScale: number, focusX: number, focusY: number): void => {
    'worklet';
    const { x, y } = getZoomTarget(targetScale, focusX, focusY);
    translationX.set(withTiming(x));
    translationY.set(withTiming(y));
    scale.set(withTiming(targetScale));
  };

  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(scale.get() * scaleChange, 0.7, MAX_SCALE);
      const { x, y } = getZoomTarget(targetScale, focalX, focalY);
      translationX.set(x);
      translationY.set(y);
      scale.set(targetScale);
    })
    .onEnd(() => {
      if (scale.get() <= ZOOMED_SCALE) animateZoom(1, 0, 0);
    });

  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(30)
    .onEnd(({ x, y }) => animateZoom(scale.get() > ZOOMED_SCALE ? 1 : DOUBLE_TAP_SCALE, x, y));

  const panBy = (changeX: number, changeY: number): void => {
    'worklet';
    translationX.set(clampX(translationX.get() + changeX, scale.get()));
    translationY.set(clampY(translationY.get() + changeY, scale.get()));
  };
  const fling = (velocityX: number, velocityY: number): void => {
    'worklet';
    const limitX = clampX(Infinity, scale.get());
    const limitY = clampY(Infinity, scale.get());
    translationX.set(withDecay({ velocity: velocityX, clamp: [-limitX, limitX] }));
    translationY.set(withDecay({ velocity: velocityY, clamp: [-limitY, limitY] }));
  };

  function reset(): void {
    scale.set(1);
    translationX.set(0);
    translationY.set(0);
  }

  return { scale, translationX, translationY, isZoomed, pinch, doubleTap, panBy, fling, reset };
}

import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Zoom } from './useZoom';

const DISMISS_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.2;
const EDGE_RESISTANCE = 0.3;
const SETTLE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

interface ViewerPanOptions {
  zoom: Zoom;
  /** The current page's offset, in pages from the one that opened the viewer. */
  pageOffset: number;
  pageWidth: number;
  hasPrevious: boolean;
  hasNext: boolean;
  dismissDistance: SharedValue<number>;
  onStep: (step: number) => void;
  onDismiss: () => void;
}

/** One pan moves a zoomed picture, turns the page or drags the viewer down, as its start decides. */
export function useViewerPan(options: ViewerPanOptions): { pan: PanGesture; scrollX: SharedValue<number> } {
  const { pageOffset, pageWidth, hasPrevious, hasNext, dismissDistance, onStep, onDismiss } = options;
  const { scale, panBy, fling } = options.zoom;
  const scrollX = useSharedValue(0);
  const mode = useSharedValue<'zoom' | 'page' | 'dismiss' | null>(null);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
      if (mode.get() === null) {
        if (scale.get() !== 1 || numberOfPointers > 1) mode.set('zoom');
        else if (translationX !== 0 || translationY !== 0)
          mode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'dismiss');
      }
      if (mode.get() === 'zoom') panBy(changeX, changeY);
      if (mode.get() === 'dismiss') dismissDistance.set(Math.max(0, translationY));
      if (mode.get() === 'page') {
        const hasPage = translationX > 0 ? hasPrevious : hasNext;
        scrollX.set(scrollX.get() - changeX * (hasPage ? 1 : EDGE_RESISTANCE));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (mode.get() === 'zoom' && scale.get() > 1) fling(velocityX, velocityY);
      if (mode.get() === 'dismiss') {
        if (translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
        else dismissDistance.set(withTiming(0, SETTLE_ANIMATION));
      }
      if (mode.get() === 'page') {
        const distance = translationX + velocityX * PROJECTION_SECONDS;
        let step = 0;
        if (distance > pageWidth / 3 && hasPrevious) step = -1;
        if (distance < -pageWidth / 3 && hasNext) step = 1;
        scrollX.set(withTiming((pageOffset + step) * pageWidth, SETTLE_ANIMATION));
        if (step !== 0) scheduleOnRN(onStep, step);
      }
    })
    .onFinalize(() => mode.set(null));

  return { pan, scrollX };
}

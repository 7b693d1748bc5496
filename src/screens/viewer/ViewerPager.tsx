import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFloatingBarClearance } from '@/components';
import type { Item } from '@/database/schema/items';
import type { Size } from '@/lib/gallery/zoomGeometry';

import { FILMSTRIP_HEIGHT } from './Filmstrip';
import { PhotoPage } from './PhotoPage';
import type { ViewerPosition } from './useViewerPosition';
import { useViewerPan } from './useViewerPan';
import type { ViewerTransition } from './useViewerTransition';
import type { Zoom } from './useZoom';
import { VideoPage } from './VideoPage';

const PAGE_GAP = 20;
const HEADER_HEIGHT = 64;

interface ViewerPagerProps {
  position: ViewerPosition;
  viewport: Size;
  zoom: Zoom;
  transition: ViewerTransition;
  onTap: () => void;
}

interface PageSlotProps {
  /** The value of `scrollX` at which the page fills the viewport. */
  offsetX: number;
  scrollX: SharedValue<number>;
  children: ReactNode;
}

/** Each page moves by itself: Android sends no touch to a native view, such as a player, outside its parent's bounds. */
function PageSlot({ offsetX, scrollX, children }: PageSlotProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX - scrollX.get() }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>{children}</Animated.View>;
}

/** Mounts the current page and its two neighbors, which thereby load their previews in advance. */
export function ViewerPager({ position, viewport, zoom, transition, onTap }: ViewerPagerProps): ReactElement {
  const { current, previous, next, pageOffset } = position;
  const pageWidth = viewport.width + PAGE_GAP;
  const playerInsets = {
    top: useSafeAreaInsets().top + HEADER_HEIGHT,
    bottom: useFloatingBarClearance() + FILMSTRIP_HEIGHT,
  };
  const { pan, scrollX } = useViewerPan({
    zoom,
    pageOffset,
    pageWidth,
    hasPrevious: previous !== undefined,
    hasNext: next !== undefined,
    dismissDistance: transition.dismissDistance,
    onStep: position.step,
    onDismiss: transition.close,
  });
  const tap = Gesture.Tap()
    .enabled(current.kind === 'photo')
    .maxDistance(10)
    .runOnJS(true)
    .onEnd(onTap);
  const gesture = Gesture.Race(Gesture.Simultaneous(pan, zoom.pinch), Gesture.Exclusive(zoom.doubleTap, tap));

  function renderPage(item: Item | undefined, step: number): ReactElement | null {
    if (!item) return null;
    const isCurrent = step === 0;
    return (
      <PageSlot key={item.id} offsetX={(pageOffset + step) * pageWidth} scrollX={scrollX}>
        <Animated.View
          testID={isCurrent ? 'viewer-page' : undefined}
          aria-hidden={!isCurrent}
          style={[styles.page, isCurrent && transition.pictureStyle]}
        >
          {item.kind === 'video' ? (
            <VideoPage item={item} isCurrent={isCurrent} playerInsets={playerInsets} />
          ) : (
            <PhotoPage item={item} isCurrent={isCurrent} zoom={zoom} />
          )}
        </Animated.View>
      </PageSlot>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        {[renderPage(previous, -1), renderPage(current, 0), renderPage(next, 1)]}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

import type { StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { OverlayHost, ThemeProvider, useHardwareBack } from '@/components';
import type { Item } from '@/database/schema/items';
import type { TileScope } from '@/lib/gallery/tileScope';
import { getContainedSize, type Frame } from '@/lib/gallery/zoomGeometry';
import { palette } from '@/theme';

import { useViewerPosition } from './useViewerPosition';
import { useViewerTransition } from './useViewerTransition';
import { useZoom } from './useZoom';
import { ViewerControls } from './ViewerControls';
import { ViewerPager } from './ViewerPager';

type ViewerScreenProps = StaticScreenProps<{ scope: TileScope; item: Item; originFrame: Frame }>;

export function ViewerScreen({ route }: ViewerScreenProps): ReactElement {
  const { scope, item, originFrame } = route.params;
  const viewport = useSafeAreaFrame();
  const position = useViewerPosition(scope, item);
  const { current, isEmpty } = position;
  const { width, height } = current.metadata;
  const picture = getContainedSize(
    width && height ? width / height : viewport.width / viewport.height,
    viewport,
  );
  const zoom = useZoom(viewport, picture, current.kind === 'photo');
  const transition = useViewerTransition(viewport, picture, current.id === item.id ? originFrame : null);
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const hasControls = current.kind === 'video' || (!areControlsHidden && !zoom.isZoomed);

  useHardwareBack(true, transition.close);
  const resetZoom = useEffectEvent(zoom.reset);
  const close = useEffectEvent(transition.close);
  useEffect(() => resetZoom(), [current.id]);
  useEffect(() => {
    if (isEmpty) close();
  }, [isEmpty]);

  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      <OverlayHost>
        <View aria-modal role="dialog" aria-label={current.name} style={styles.screen}>
          <Animated.View style={[styles.backdrop, transition.backdropStyle]} />
          <ViewerPager
            position={position}
            viewport={viewport}
            zoom={zoom}
            transition={transition}
            onTap={() => setAreControlsHidden((isHidden) => !isHidden)}
          />
          {hasControls && (
            <Animated.View
              pointerEvents="box-none"
              style={[StyleSheet.absoluteFill, transition.backdropStyle]}
            >
              <ViewerControls
                scope={scope}
                position={position}
                width={viewport.width}
                onClose={transition.close}
              />
            </Animated.View>
          )}
        </View>
      </OverlayHost>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.black },
});

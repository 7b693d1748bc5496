import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getContainedSize, type Size } from '@/lib/gallery/zoomGeometry';
import { useZoom } from '@/screens/viewer/useZoom';
import { useZoomableImageStyle } from '@/screens/viewer/useZoomableImageStyle';

interface ZoomableImageProps {
  uri: string;
  name: string;
  onError: () => void;
}

export function ZoomableImage({ uri, name, onError }: ZoomableImageProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const zoom = useZoom(viewport, getContainedSize(aspectRatio, viewport), true);
  const { scale, translationX, translationY, panBy, fling } = zoom;
  const imageStyle = useZoomableImageStyle();
  const pan = Gesture.Pan()
    .enabled(zoom.isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => fling(velocityX, velocityY));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translationX.get() },
      { translateY: translationY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.pinch, zoom.doubleTap, pan)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {/* Decrypted pictures must not reach the image library's disk cache. */}
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={name}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onError}
            style={imageStyle}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

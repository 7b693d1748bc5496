import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Item } from '@/database/schema/items';
import { useOriginal } from '@/state/originals';
import { useRendition } from '@/state/renditions';

import { DownloadStatus, UnsupportedFormatStatus } from './PageStatus';
import { PictureLayer, RenditionLayers } from './PictureLayers';
import type { Zoom } from './useZoom';

interface PhotoPageProps {
  item: Item;
  isCurrent: boolean;
  zoom: Zoom;
}

/** Shows the thumbnail, then the preview, and the original when zoomed or when there is no preview. */
export function PhotoPage({ item, isCurrent, zoom }: PhotoPageProps): ReactElement {
  const { scale, translationX, translationY, isZoomed } = zoom;
  const original = useOriginal(item);
  const thumbnail = useRendition(item, 'thumbnail');
  const preview = useRendition(item, 'preview');
  const [isUndecodable, setIsUndecodable] = useState(false);
  const isBlank = preview.isError && thumbnail.uri === undefined;

  const { status, download } = original;
  const needsOriginal = isCurrent && (isZoomed || preview.isError);
  useEffect(() => {
    if (needsOriginal && status === 'idle') download();
  }, [needsOriginal, status, download]);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? translationX.get() : 0 },
      { translateY: isCurrent ? translationY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <RenditionLayers item={item} />
        {isCurrent && !isUndecodable && (
          <PictureLayer uri={original.uri} onError={() => setIsUndecodable(true)} />
        )}
      </Animated.View>
      {isBlank &&
        (isUndecodable ? (
          <UnsupportedFormatStatus />
        ) : (
          <DownloadStatus original={original} sizeBytes={item.sizeBytes} />
        ))}
    </>
  );
}

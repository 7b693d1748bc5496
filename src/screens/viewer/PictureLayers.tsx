import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { Item } from '@/database/schema/items';
import { useRendition } from '@/state/renditions';

import { useZoomableImageStyle } from './useZoomableImageStyle';

interface LayerProps {
  uri: string | undefined;
  onError?: () => void;
}

/** Decrypted pictures must not reach the image library's disk cache. */
export function PictureLayer({ uri, onError }: LayerProps): ReactElement | null {
  const style = useZoomableImageStyle();
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      draggable={false}
      accessibilityLabel=""
      onError={onError}
      style={style}
    />
  );
}

/** The thumbnail, and the preview above it once that has loaded. */
export function RenditionLayers({ item }: { item: Item }): ReactElement {
  const thumbnail = useRendition(item, 'thumbnail');
  const preview = useRendition(item, 'preview');
  return (
    <>
      <PictureLayer uri={thumbnail.uri} />
      <PictureLayer uri={preview.uri} />
    </>
  );
}

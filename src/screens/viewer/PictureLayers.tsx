import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/database/schema/items';
import { useRendition } from '@/state/renditions';

interface LayerProps {
  uri: string | undefined;
  onError?: () => void;
}

/** Decrypted pictures must not reach the image library's disk cache. */
export function PictureLayer({ uri, onError }: LayerProps): ReactElement | null {
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      draggable={false}
      alt=""
      onError={onError}
      style={StyleSheet.absoluteFill}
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

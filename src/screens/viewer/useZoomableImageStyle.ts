import { useWindowDimensions, type ImageStyle } from 'react-native';

import { getDecodeScale } from '@/lib/gallery/zoomGeometry';

/**
 * Fills the parent with an image view that is laid out larger, and scaled back. The library decodes a picture to the
 * size of its view, so this keeps detail for zooming, and still bounds the bitmap of a 50-megapixel photo.
 */
export function useZoomableImageStyle(): ImageStyle {
  const { width, height, scale } = useWindowDimensions();
  const decodeScale = getDecodeScale({ width: width * scale, height: height * scale });
  const length = `${decodeScale * 100}%` as const;
  const offset = `${(1 - decodeScale) * 50}%` as const;
  return {
    position: 'absolute',
    top: offset,
    left: offset,
    width: length,
    height: length,
    transform: [{ scale: 1 / decodeScale }],
  };
}

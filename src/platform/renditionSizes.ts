import { PREVIEW_LONG_SIDE_PX, THUMBNAIL_SHORT_SIDE_PX } from './renditionRenderer';

export const RENDITION_JPEG_QUALITY = 0.75;

export interface ImageSize {
  width: number;
  height: number;
}

function scaleDown({ width, height }: ImageSize, scale: number): ImageSize {
  const factor = Math.min(scale, 1);
  return { width: Math.max(Math.round(width * factor), 1), height: Math.max(Math.round(height * factor), 1) };
}

/** `source` is the upright size. */
export function getPreviewSize(source: ImageSize): ImageSize {
  return scaleDown(source, PREVIEW_LONG_SIDE_PX / Math.max(source.width, source.height));
}

/** Never larger than the preview, which bounds the thumbnail of a panorama. */
export function getThumbnailSize(source: ImageSize): ImageSize {
  const preview = getPreviewSize(source);
  return scaleDown(preview, THUMBNAIL_SHORT_SIDE_PX / Math.min(preview.width, preview.height));
}

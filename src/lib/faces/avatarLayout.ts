import { clamp } from 'es-toolkit';

import type { ImageRegion } from '@/platform/imageDecoder';

/** The share of the avatar's width that the detector's box takes. The rest shows hair and neck. */
const FACE_FRACTION = 0.54;
/** The box starts at the eyebrows, so the head's center is above its own. */
const HEAD_CENTER_FRACTION = 0.38;

/** Returns the whole photo's frame within a square avatar of `side`, given the face's `box` in fractions. */
export function getAvatarPhotoFrame(box: ImageRegion, side: number): ImageRegion {
  // The box is square in pixels, so its fractions give the photo's aspect ratio.
  const faceSide = side * Math.max(FACE_FRACTION, box.width, box.height);
  const width = faceSide / box.width;
  const height = faceSide / box.height;
  return {
    left: clamp(side / 2 - (box.left + box.width / 2) * width, side - width, 0),
    top: clamp(side / 2 - (box.top + box.height * HEAD_CENTER_FRACTION) * height, side - height, 0),
    width,
    height,
  };
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  x: number;
  y: number;
}

/** Returns the size at which a picture of `aspectRatio` (width over height) fits inside `viewport`. */
export function getContainedSize(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Android cannot draw a bitmap above 100 MiB, which is 26 million pixels. */
const MAX_BITMAP_PIXEL_COUNT = 24_000_000;

/** Returns the largest factor by which a decoded picture may exceed the screen, whose size is in pixels. */
export function getDecodeScale(screen: Size): number {
  return Math.sqrt(MAX_BITMAP_PIXEL_COUNT / (screen.width * screen.height));
}

/** Limits a translation along one axis, so that no gap opens between the picture and the viewport's edge. */
export function clampTranslation(translation: number, scaledLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (scaledLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, translation));
}

/** Returns the translation that keeps the point at `focus`, measured from the center, fixed while scaling. */
export function getFocusedTranslation(translation: number, focus: number, scaleChange: number): number {
  'worklet';
  return focus + (translation - focus) * scaleChange;
}

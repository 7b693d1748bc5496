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

import { meanBy, sumBy, zip } from 'es-toolkit';

import type { ImageRegion } from '@/platform/imageDecoder';
import type { ImageSize } from '@/platform/renditionSizes';

export interface Point {
  x: number;
  y: number;
}

/** Maps (x, y) to (a x - b y + offset.x, b x + a y + offset.y): a rotation, a uniform scale and a shift. */
interface SimilarityTransform {
  a: number;
  b: number;
  offset: Point;
}

export function transformPoint({ a, b, offset }: SimilarityTransform, { x, y }: Point): Point {
  return { x: a * x - b * y + offset.x, y: b * x + a * y + offset.y };
}

function getMeanPoint(points: readonly Point[]): Point {
  return { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
}

/** Returns the least-squares transform from `sources` to `targets`. */
export function fitSimilarityTransform(
  sources: readonly Point[],
  targets: readonly Point[],
): SimilarityTransform {
  const sourceMean = getMeanPoint(sources);
  const targetMean = getMeanPoint(targets);
  const centeredSources = sources.map(({ x, y }) => ({ x: x - sourceMean.x, y: y - sourceMean.y }));
  const pairs = zip(centeredSources, targets);
  const variance = sumBy(centeredSources, ({ x, y }) => x * x + y * y);
  const a = sumBy(pairs, ([source, target]) => source.x * target.x + source.y * target.y) / variance;
  const b = sumBy(pairs, ([source, target]) => source.x * target.y - source.y * target.x) / variance;
  const mappedMean = transformPoint({ a, b, offset: { x: 0, y: 0 } }, sourceMean);
  return { a, b, offset: { x: targetMean.x - mappedMean.x, y: targetMean.y - mappedMean.y } };
}

export function getArea({ width, height }: ImageSize): number {
  return width * height;
}

/** The result has no area when the regions are disjoint. */
export function intersectRegions(first: ImageRegion, second: ImageRegion): ImageRegion {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.left + first.width, second.left + second.width);
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  return { left, top, width: Math.max(right - left, 0), height: Math.max(bottom - top, 0) };
}

const SAME_FACE_MIN_IOU = 0.3;

/** Returns whether two boxes overlap enough to show one face. */
export function isSameFace(first: ImageRegion, second: ImageRegion): boolean {
  const sharedArea = getArea(intersectRegions(first, second));
  return sharedArea / (getArea(first) + getArea(second) - sharedArea) > SAME_FACE_MIN_IOU;
}

/** Returns the smallest region of whole pixels that contains `points`. */
export function getBoundingRegion(points: readonly Point[]): ImageRegion {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const left = Math.floor(Math.min(...xs));
  const top = Math.floor(Math.min(...ys));
  return { left, top, width: Math.ceil(Math.max(...xs)) - left, height: Math.ceil(Math.max(...ys)) - top };
}

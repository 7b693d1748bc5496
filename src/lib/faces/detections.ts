import { maxBy, partition, sumBy } from 'es-toolkit';

import { DETECTOR_INPUT_SIDE_PX } from '@/platform/faceModels';
import type { ImageRegion } from '@/platform/imageDecoder';
import type { ImageSize } from '@/platform/renditionSizes';

import { isSameFace, type Point } from './geometry';

const ANCHOR_STRIDE_PX = 4;
const ANCHORS_PER_ROW = DETECTOR_INPUT_SIDE_PX / ANCHOR_STRIDE_PX;
const REGRESSORS_PER_ANCHOR = 16;
const KEYPOINT_OFFSETS = [4, 6, 8, 10];
const MIN_SCORE = 0.6;
const MIN_LOGIT = Math.log(MIN_SCORE / (1 - MIN_SCORE));
const TILE_FRACTION = 0.55;
const CONFIRMATION_WINDOW_SCALE = 2.6;
/** In an image up to this size, the whole-image window already finds every face that is large enough. */
const MAX_UNTILED_SIDE_PX = 480;

/** A square that the detector looks at. It can reach beyond the image. */
export interface DetectionWindow {
  left: number;
  top: number;
  side: number;
}

/** In image pixels. */
export interface Detection {
  score: number;
  box: ImageRegion;
  /** The eyes, the nose and the mouth. */
  keypoints: Point[];
}

export function isTiled({ width, height }: ImageSize): boolean {
  return Math.max(width, height) > MAX_UNTILED_SIDE_PX;
}

/** Returns the window that shows `box` centered, at the size at which the detector is most reliable. */
export function getConfirmationWindow({ left, top, width, height }: ImageRegion): DetectionWindow {
  const side = Math.round(width * CONFIRMATION_WINDOW_SCALE);
  return { left: Math.round(left + (width - side) / 2), top: Math.round(top + (height - side) / 2), side };
}

/** The whole image, a zoomed-out view for close-ups, and overlapping corner tiles for small faces. */
export function listDetectionWindows({ width, height }: ImageSize): DetectionWindow[] {
  const longSide = Math.max(width, height);
  const centeredWindows = [longSide, 2 * longSide].map((side) => ({
    left: Math.round((width - side) / 2),
    top: Math.round((height - side) / 2),
    side,
  }));
  if (!isTiled({ width, height })) return centeredWindows;

  const side = Math.round(longSide * TILE_FRACTION);
  const listOffsets = (length: number): number[] => (length > side ? [0, length - side] : [0]);
  const tiles = listOffsets(height).flatMap((top) => listOffsets(width).map((left) => ({ left, top, side })));
  return [...centeredWindows, ...tiles];
}

export function decodeDetections(
  { regressors, logits }: { regressors: Float32Array; logits: Float32Array },
  window: DetectionWindow,
): Detection[] {
  const scale = window.side / DETECTOR_INPUT_SIDE_PX;
  const detections: Detection[] = [];
  logits.forEach((logit, anchorIndex) => {
    if (logit <= MIN_LOGIT) return;
    const getValue = (offset: number): number => regressors[anchorIndex * REGRESSORS_PER_ANCHOR + offset]!;
    const anchorX = ((anchorIndex % ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE_PX;
    const anchorY = (Math.floor(anchorIndex / ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE_PX;
    const getPoint = (offset: number): Point => ({
      x: window.left + (anchorX + getValue(offset)) * scale,
      y: window.top + (anchorY + getValue(offset + 1)) * scale,
    });
    const center = getPoint(0);
    const width = getValue(2) * scale;
    const height = getValue(3) * scale;
    detections.push({
      score: 1 / (1 + Math.exp(-logit)),
      box: { left: center.x - width / 2, top: center.y - height / 2, width, height },
      keypoints: KEYPOINT_OFFSETS.map(getPoint),
    });
  });
  return detections;
}

function averageDetections(best: Detection, group: Detection[]): Detection {
  const totalScore = sumBy(group, ({ score }) => score);
  const getMean = (getValue: (detection: Detection) => number): number =>
    sumBy(group, (detection) => detection.score * getValue(detection)) / totalScore;
  return {
    score: best.score,
    box: {
      left: getMean(({ box }) => box.left),
      top: getMean(({ box }) => box.top),
      width: getMean(({ box }) => box.width),
      height: getMean(({ box }) => box.height),
    },
    keypoints: best.keypoints.map((_, index) => ({
      x: getMean(({ keypoints }) => keypoints[index]!.x),
      y: getMean(({ keypoints }) => keypoints[index]!.y),
    })),
  };
}

/** Replaces the detections of each face with their mean, weighted by score. The best face comes first. */
export function mergeDetections(detections: Detection[]): Detection[] {
  const best = maxBy(detections, ({ score }) => score);
  if (!best) return [];
  const [group, others] = partition(detections, (other) => other === best || isSameFace(best.box, other.box));
  return [averageDetections(best, group), ...mergeDetections(others)];
}

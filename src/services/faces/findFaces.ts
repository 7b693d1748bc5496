import { round } from 'es-toolkit';

import {
  decodeDetections,
  getConfirmationWindow,
  isTiled,
  listDetectionWindows,
  mergeDetections,
  type Detection,
  type DetectionWindow,
} from '@/lib/faces/detections';
import { addVector, EMBEDDING_LENGTH, encodeEmbedding } from '@/lib/faces/embedding';
import { getArea, intersectRegions, isSameFace } from '@/lib/faces/geometry';
import { createDetectorInput, createEmbedderInputs } from '@/lib/faces/modelInputs';
import { createTimeSlicer } from '@/lib/time/timers';
import type { DecodedImage, ImageRegion } from '@/platform/imageDecoder';
import type { Platform } from '@/platform/platform';

/** A smaller face has too few pixels to tell who it is. */
const MIN_FACE_WIDTH_PX = 48;
/** A face that the photo's edge cuts off resembles other such faces more than its owner. */
const MIN_VISIBLE_FRACTION = 0.9;
/** A close-up, which covers this much of the photo, may be cut off. */
const CLOSE_UP_FRACTION = 0.25;
const MIN_CERTAIN_SCORE = 0.85;

export interface FoundFace {
  /** In fractions of the image's width and height. */
  box: ImageRegion;
  embedding: string;
}

function isRecognizable({ width, height }: DecodedImage, { box }: Detection): boolean {
  const visibleArea = getArea(intersectRegions(box, { left: 0, top: 0, width, height }));
  const minVisibleArea = Math.min(MIN_VISIBLE_FRACTION * getArea(box), CLOSE_UP_FRACTION * width * height);
  return box.width >= MIN_FACE_WIDTH_PX && visibleArea > minVisibleArea;
}

function toFractions(image: DecodedImage, { left, top, width, height }: ImageRegion): ImageRegion {
  return {
    left: round(left / image.width, 4),
    top: round(top / image.height, 4),
    width: round(width / image.width, 4),
    height: round(height / image.height, 4),
  };
}

export async function findFaces(
  { clock, faceModels }: Pick<Platform, 'clock' | 'faceModels'>,
  image: DecodedImage,
): Promise<FoundFace[]> {
  const yieldIfDue = createTimeSlicer(clock);

  async function detectFaces(window: DetectionWindow): Promise<Detection[]> {
    const output = await faceModels.runDetector(await createDetectorInput(image, window, yieldIfDue));
    return decodeDetections(output, window);
  }

  /** Tiles multiply the false detections, as in rocks and fur. Those rarely survive a closer look. */
  async function isConfirmed({ score, box }: Detection): Promise<boolean> {
    if (!isTiled(image) || score >= MIN_CERTAIN_SCORE) return true;
    return (await detectFaces(getConfirmationWindow(box))).some((other) => isSameFace(box, other.box));
  }

  const detections: Detection[] = [];
  for (const window of listDetectionWindows(image)) detections.push(...(await detectFaces(window)));

  const faces: FoundFace[] = [];
  for (const detection of mergeDetections(detections)) {
    if (!isRecognizable(image, detection) || !(await isConfirmed(detection))) continue;
    const sum = new Float32Array(EMBEDDING_LENGTH);
    for (const input of await createEmbedderInputs(image, detection.keypoints, yieldIfDue)) {
      addVector(sum, await faceModels.runEmbedder(input));
    }
    faces.push({ box: toFractions(image, detection.box), embedding: encodeEmbedding(sum) });
  }
  return faces;
}

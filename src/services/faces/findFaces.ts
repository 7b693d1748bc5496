import { round } from 'es-toolkit';

import {
  decodeDetections,
  listDetectionWindows,
  mergeDetections,
  type Detection,
} from '@/lib/faces/detections';
import { addVector, EMBEDDING_LENGTH, encodeEmbedding } from '@/lib/faces/embedding';
import { getArea, intersectRegions } from '@/lib/faces/geometry';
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
  const detections: Detection[] = [];
  for (const window of listDetectionWindows(image)) {
    const output = await faceModels.runDetector(await createDetectorInput(image, window, yieldIfDue));
    detections.push(...decodeDetections(output, window));
  }

  const faces: FoundFace[] = [];
  for (const detection of mergeDetections(detections)) {
    if (!isRecognizable(image, detection)) continue;
    const sum = new Float32Array(EMBEDDING_LENGTH);
    for (const input of await createEmbedderInputs(image, detection.keypoints, yieldIfDue)) {
      addVector(sum, await faceModels.runEmbedder(input));
    }
    faces.push({ box: toFractions(image, detection.box), embedding: encodeEmbedding(sum) });
  }
  return faces;
}

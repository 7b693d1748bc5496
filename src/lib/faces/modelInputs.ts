import { DETECTOR_INPUT_SIDE_PX, EMBEDDER_INPUT_SIDE_PX } from '@/platform/faceModels';
import type { DecodedImage, ImageRegion, Pixels } from '@/platform/imageDecoder';
import type { ImageSize } from '@/platform/renditionSizes';

import type { DetectionWindow } from './detections';
import {
  fitSimilarityTransform,
  getBoundingRegion,
  intersectRegions,
  transformPoint,
  type Point,
} from './geometry';

// The decoder crops and resizes. The loops here touch only a model's input, and yield between its rows.

const CHANNEL_COUNT = 3;
const BYTES_PER_PIXEL = 4;
/** Where the embedder expects the eyes, the nose and the mouth. */
const ALIGNED_KEYPOINTS: Point[] = [
  { x: 47.2, y: 46.3 },
  { x: 102.1, y: 47.2 },
  { x: 74.5, y: 81 },
  { x: 74.1, y: 108 },
];

function clipToImage({ width, height }: ImageSize, region: ImageRegion): ImageRegion {
  return intersectRegions(region, { left: 0, top: 0, width, height });
}

function scaleSize({ width, height }: ImageSize, scale: number): ImageSize {
  return { width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1) };
}

/** The part of `window` outside the image is black. */
export async function createDetectorInput(
  image: DecodedImage,
  window: DetectionWindow,
  yieldIfDue: () => Promise<void>,
): Promise<Float32Array<ArrayBuffer>> {
  const side = DETECTOR_INPUT_SIDE_PX;
  const scale = side / window.side;
  const region = clipToImage(image, { ...window, width: window.side, height: window.side });
  const pixels = await image.readPixels(region, scaleSize(region, scale));
  const left = Math.min(Math.round((region.left - window.left) * scale), side - pixels.width);
  const top = Math.min(Math.round((region.top - window.top) * scale), side - pixels.height);
  const input = new Float32Array(side * side * CHANNEL_COUNT).fill(-1);
  for (let y = 0; y < pixels.height; y += 1) {
    await yieldIfDue();
    copyNormalizedRow(pixels, y, input.subarray(((top + y) * side + left) * CHANNEL_COUNT));
  }
  return input;
}

function copyNormalizedRow({ bytes, width, channelOffsets }: Pixels, y: number, output: Float32Array): void {
  const [red, green, blue] = channelOffsets;
  for (let x = 0; x < width; x += 1) {
    const offset = (y * width + x) * BYTES_PER_PIXEL;
    output[x * CHANNEL_COUNT] = bytes[offset + red]! / 127.5 - 1;
    output[x * CHANNEL_COUNT + 1] = bytes[offset + green]! / 127.5 - 1;
    output[x * CHANNEL_COUNT + 2] = bytes[offset + blue]! / 127.5 - 1;
  }
}

/** Fills `output` with bilinear samples from `start` on, `step` apart. Samples outside `pixels` stay black. */
function sampleRow(pixels: Pixels, start: Point, step: Point, output: Float32Array): void {
  const { bytes, width, height, channelOffsets } = pixels;
  const rowBytes = width * BYTES_PER_PIXEL;
  for (let index = 0; index < EMBEDDER_INPUT_SIDE_PX; index += 1) {
    const x = start.x + index * step.x;
    const y = start.y + index * step.y;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
    const column = Math.floor(x);
    const row = Math.floor(y);
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
      const upper = row * rowBytes + column * BYTES_PER_PIXEL + channelOffsets[channel]!;
      const lower = upper + rowBytes;
      const upperValue = bytes[upper]! + (bytes[upper + BYTES_PER_PIXEL]! - bytes[upper]!) * (x - column);
      const lowerValue = bytes[lower]! + (bytes[lower + BYTES_PER_PIXEL]! - bytes[lower]!) * (x - column);
      output[index * CHANNEL_COUNT + channel] = upperValue + (lowerValue - upperValue) * (y - row);
    }
  }
}

function mirrorRow(row: Float32Array, output: Float32Array): void {
  const lastOffset = (EMBEDDER_INPUT_SIDE_PX - 1) * CHANNEL_COUNT;
  for (let offset = 0; offset <= lastOffset; offset += CHANNEL_COUNT) {
    output[offset] = row[lastOffset - offset]!;
    output[offset + 1] = row[lastOffset - offset + 1]!;
    output[offset + 2] = row[lastOffset - offset + 2]!;
  }
}

/** Returns the face, turned and scaled so that `keypoints` lie where the embedder expects them, and its mirror image. */
export async function createEmbedderInputs(
  image: DecodedImage,
  keypoints: Point[],
  yieldIfDue: () => Promise<void>,
): Promise<Float32Array<ArrayBuffer>[]> {
  const side = EMBEDDER_INPUT_SIDE_PX;
  const toImage = fitSimilarityTransform(ALIGNED_KEYPOINTS, keypoints);
  const edges = [-2, side + 2];
  const corners = edges.flatMap((x) => edges.map((y) => transformPoint(toImage, { x, y })));
  const region = clipToImage(image, getBoundingRegion(corners));
  // A large face is reduced first, because bilinear sampling alone would alias.
  const reduction = Math.min(1 / Math.hypot(toImage.a, toImage.b), 1);
  const pixels = await image.readPixels(region, scaleSize(region, reduction));
  const scale = { x: pixels.width / region.width, y: pixels.height / region.height };
  const step = { x: toImage.a * scale.x, y: toImage.b * scale.y };

  const input = new Float32Array(side * side * CHANNEL_COUNT);
  const mirroredInput = new Float32Array(input.length);
  for (let y = 0; y < side; y += 1) {
    await yieldIfDue();
    const point = transformPoint(toImage, { x: 0, y });
    const start = { x: (point.x - region.left) * scale.x, y: (point.y - region.top) * scale.y };
    const rowOffset = y * side * CHANNEL_COUNT;
    sampleRow(pixels, start, step, input.subarray(rowOffset));
    mirrorRow(input.subarray(rowOffset), mirroredInput.subarray(rowOffset));
  }
  return [input, mirroredInput];
}

import type { MediaAsset } from '@/platform/mediaLibrary';

import { type ByteSource, createChunkSource, createPatternSource } from './byteSource';

/** Bytes, a file to fetch on first use, or a generated pattern of any size. */
export type FakeContent =
  Uint8Array | { url: string; sizeBytes: number } | { patternSeed: number; sizeBytes: number };

/** `disappear` removes the asset when it is opened. */
export type AssetFault = 'throw' | 'hang' | 'disappear';

/** Plain data, so that the preview can store it in IndexedDB. */
export interface FakeAsset extends MediaAsset {
  content: FakeContent;
  livePhotoVideo: FakeContent | null;
  /** The still that an image view shows for a video. */
  posterUrl: string | null;
  isInCloud: boolean;
  hasUnreadableParts: boolean;
  /** Visible while the permission is `limited`. */
  isSelected: boolean;
  fault: AssetFault | null;
}

export function toMediaAsset(asset: FakeAsset): MediaAsset {
  const { localId, kind, fileName, createdAtMs, modifiedAtMs, width, height, durationMs } = asset;
  return { localId, kind, fileName, createdAtMs, modifiedAtMs, width, height, durationMs };
}

export function getContentSize(content: FakeContent): number {
  return 'sizeBytes' in content ? content.sizeBytes : content.length;
}

export async function openContent(content: FakeContent): Promise<ByteSource> {
  if ('patternSeed' in content) return createPatternSource(content.patternSeed, content.sizeBytes);
  if (!('url' in content)) return createChunkSource([content]);
  const response = await fetch(content.url);
  if (!response.ok) throw new Error(`url=${content.url} returned status=${response.status}`);
  return createChunkSource([new Uint8Array(await response.arrayBuffer())]);
}

let patternCount = 0;

/** Returns content that differs from the result of every other call in this process. */
export function createUniqueContent(sizeBytes: number): FakeContent {
  patternCount += 1;
  return { patternSeed: patternCount, sizeBytes };
}

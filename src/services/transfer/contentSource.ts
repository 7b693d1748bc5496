import type { SegmentHandler } from '@/lib/crypto/content';
import { getSegmentCount, getSegmentRange } from '@/lib/crypto/contentLayout';
import type { Clock } from '@/platform/clock';
import type { FileSystem } from '@/platform/fileSystem';

/** Plaintext that can be read in ranges, any number of times. */
export interface ContentSource {
  sizeBytes: number;
  /** `offset` is a multiple of the segment size. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function createBytesSource(bytes: Uint8Array): ContentSource {
  return {
    sizeBytes: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export function createFileSource(fileSystem: FileSystem, uri: string, sizeBytes: number): ContentSource {
  return { sizeBytes, read: (offset, length) => fileSystem.readRange(uri, offset, length) };
}

/** Passes `segmentCount` segments, or as many as remain, to `onSegment`, and yields between them. */
export async function readSegments(
  clock: Clock,
  source: ContentSource,
  onSegment: SegmentHandler,
  firstSegmentIndex = 0,
  segmentCount = Infinity,
): Promise<void> {
  const endIndex = Math.min(firstSegmentIndex + segmentCount, getSegmentCount(source.sizeBytes));
  for (let index = firstSegmentIndex; index < endIndex; index += 1) {
    if (index > firstSegmentIndex) await clock.yieldToEventLoop();
    const { plaintextOffset, plaintextLength } = getSegmentRange(source.sizeBytes, index, 1);
    await onSegment({ index, plaintext: await source.read(plaintextOffset, plaintextLength) });
  }
}

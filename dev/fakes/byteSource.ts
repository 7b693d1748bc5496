import { sumBy } from 'es-toolkit';

import { concatBytes } from '@/lib/bytes/concatBytes';

export interface ByteSource {
  getSize(): number;
  /** Returns a copy, which is shorter than `length` only at the end. */
  readRange(offset: number, length: number): Uint8Array<ArrayBuffer>;
}

export function createChunkSource(chunks: readonly Uint8Array[]): ByteSource {
  return {
    getSize: () => sumBy(chunks, (chunk) => chunk.length),
    readRange(offset, length) {
      const slices: Uint8Array[] = [];
      let chunkOffset = 0;
      for (const chunk of chunks) {
        const start = Math.max(offset - chunkOffset, 0);
        const end = offset + length - chunkOffset;
        if (end > 0 && start < chunk.length) slices.push(chunk.subarray(start, end));
        chunkOffset += chunk.length;
      }
      return concatBytes(slices);
    },
  };
}

const PATTERN_BLOCK_BYTES = 4_096;

/** Content of any size that occupies no memory. It differs for each `seed`, and from block to block. */
export function createPatternSource(seed: number, sizeBytes: number): ByteSource {
  return {
    getSize: () => sizeBytes,
    readRange(offset, length) {
      const end = Math.min(offset + length, sizeBytes);
      if (end <= offset) return new Uint8Array(0);
      const firstBlockIndex = Math.floor(offset / PATTERN_BLOCK_BYTES);
      const blockCount = Math.ceil(end / PATTERN_BLOCK_BYTES) - firstBlockIndex;
      const blocks = new Uint8Array(blockCount * PATTERN_BLOCK_BYTES).fill(seed);
      const view = new DataView(blocks.buffer);
      for (let index = 0; index < blockCount; index += 1) {
        view.setUint32(index * PATTERN_BLOCK_BYTES, seed, true);
        view.setUint32(index * PATTERN_BLOCK_BYTES + 4, firstBlockIndex + index, true);
      }
      const start = offset % PATTERN_BLOCK_BYTES;
      return blocks.slice(start, start + end - offset);
    },
  };
}

export function readAllBytes(source: ByteSource): Uint8Array<ArrayBuffer> {
  return source.readRange(0, source.getSize());
}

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

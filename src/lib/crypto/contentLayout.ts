import { AppError } from '@/lib/errors/appError';

import { MESSAGE_OVERHEAD_BYTES } from './message';

export const SEGMENT_BYTES = 1024 * 1024;
export const SEGMENTS_PER_PART = 8;
export const PART_BYTES = SEGMENTS_PER_PART * SEGMENT_BYTES;
export const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + MESSAGE_OVERHEAD_BYTES;
export const ENCRYPTED_PART_BYTES = SEGMENTS_PER_PART * ENCRYPTED_SEGMENT_BYTES;

export interface PartRange {
  plaintextOffset: number;
  plaintextLength: number;
  ciphertextOffset: number;
  ciphertextLength: number;
}

/** Empty content is one empty segment, so that it has a tag too. */
export function getSegmentCount(plaintextSize: number): number {
  return Math.max(1, Math.ceil(plaintextSize / SEGMENT_BYTES));
}

export function getPartCount(plaintextSize: number): number {
  return Math.ceil(getSegmentCount(plaintextSize) / SEGMENTS_PER_PART);
}

export function getCiphertextSize(plaintextSize: number): number {
  return plaintextSize + getSegmentCount(plaintextSize) * MESSAGE_OVERHEAD_BYTES;
}

/** Throws `integrity_failure` when no plaintext encrypts to `ciphertextSize`. */
export function getPlaintextSize(ciphertextSize: number): number {
  const segmentCount = Math.ceil(ciphertextSize / ENCRYPTED_SEGMENT_BYTES);
  const plaintextSize = ciphertextSize - segmentCount * MESSAGE_OVERHEAD_BYTES;
  if (plaintextSize < 0 || getCiphertextSize(plaintextSize) !== ciphertextSize) {
    throw new AppError('integrity_failure', `${ciphertextSize} is not a valid ciphertext size`);
  }
  return plaintextSize;
}

/** Returns the range of up to `segmentCount` segments. It is shorter at the end of the content. */
export function getSegmentRange(
  plaintextSize: number,
  firstSegmentIndex: number,
  segmentCount: number,
): PartRange {
  if (
    !Number.isInteger(firstSegmentIndex) ||
    firstSegmentIndex < 0 ||
    firstSegmentIndex >= getSegmentCount(plaintextSize)
  ) {
    throw new RangeError(`Segment ${firstSegmentIndex} is outside content of ${plaintextSize} bytes`);
  }
  const plaintextOffset = firstSegmentIndex * SEGMENT_BYTES;
  const plaintextLength = Math.min(segmentCount * SEGMENT_BYTES, plaintextSize - plaintextOffset);
  return {
    plaintextOffset,
    plaintextLength,
    ciphertextOffset: firstSegmentIndex * ENCRYPTED_SEGMENT_BYTES,
    ciphertextLength: getCiphertextSize(plaintextLength),
  };
}

/** `partIndex` starts at 0. */
export function getPartRange(plaintextSize: number, partIndex: number): PartRange {
  return getSegmentRange(plaintextSize, partIndex * SEGMENTS_PER_PART, SEGMENTS_PER_PART);
}

/** Returns the value of the Range header that requests the ciphertext of `range`. */
export function formatRangeHeader({ ciphertextOffset, ciphertextLength }: PartRange): string {
  return `bytes=${ciphertextOffset}-${ciphertextOffset + ciphertextLength - 1}`;
}

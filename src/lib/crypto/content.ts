import { AppError } from '@/lib/errors/appError';
import type { Cipher, Sha256Hasher } from '@/platform/cipher';
import type { Clock } from '@/platform/clock';

import {
  ENCRYPTED_SEGMENT_BYTES,
  getCiphertextSize,
  getSegmentCount,
  getSegmentRange,
  SEGMENT_BYTES,
} from './contentLayout';
import { decryptMessage, encryptMessageInto, type MessageContext } from './message';

/** `Platform` satisfies this. Ciphers run on the JavaScript thread, so work yields between segments. */
export interface CryptoRuntime {
  cipher: Cipher;
  clock: Pick<Clock, 'yieldToEventLoop'>;
}

export interface BlobKey {
  blobId: string;
  itemKey: Uint8Array;
}

interface BlobContent extends BlobKey {
  plaintextSize: number;
}

export interface Segment {
  index: number;
  plaintext: Uint8Array;
}

export type SegmentHandler = (segment: Segment) => Promise<void>;

function getSegmentContext(blob: BlobContent, segmentIndex: number): MessageContext {
  const isLast = segmentIndex === getSegmentCount(blob.plaintextSize) - 1;
  return { key: blob.itemKey, purpose: 'content', boundFields: [blob.blobId, segmentIndex, isLast] };
}

function getChunk(bytes: Uint8Array, chunkBytes: number, chunkIndex: number): Uint8Array {
  return bytes.subarray(chunkIndex * chunkBytes, (chunkIndex + 1) * chunkBytes);
}

/**
 * Writes the ciphertext to the start of `output`, and returns that range of it. Throws `source_changed`
 * unless `plaintext` has the segment's length.
 */
export async function encryptSegment(
  cipher: Cipher,
  blob: BlobContent,
  { index, plaintext }: Segment,
  output: Uint8Array = new Uint8Array(getCiphertextSize(plaintext.length)),
): Promise<Uint8Array> {
  const { plaintextLength, ciphertextLength } = getSegmentRange(blob.plaintextSize, index, 1);
  if (plaintext.length !== plaintextLength) {
    throw new AppError(
      'source_changed',
      `Segment ${index} has ${plaintext.length} bytes, expected ${plaintextLength}`,
    );
  }
  const ciphertext = output.subarray(0, ciphertextLength);
  await encryptMessageInto(cipher, getSegmentContext(blob, index), plaintext, ciphertext);
  return ciphertext;
}

/** Verifies the tags only. The caller checks that `ciphertext` has the length that it requested. */
export async function decryptEachSegment(
  { cipher, clock }: CryptoRuntime,
  blob: BlobContent,
  firstSegmentIndex: number,
  ciphertext: Uint8Array,
  onSegment: SegmentHandler,
): Promise<void> {
  for (let chunkIndex = 0; chunkIndex * ENCRYPTED_SEGMENT_BYTES < ciphertext.length; chunkIndex++) {
    if (chunkIndex > 0) await clock.yieldToEventLoop();
    const index = firstSegmentIndex + chunkIndex;
    const message = getChunk(ciphertext, ENCRYPTED_SEGMENT_BYTES, chunkIndex);
    await onSegment({
      index,
      plaintext: await decryptMessage(cipher, getSegmentContext(blob, index), message),
    });
  }
}

/** Like `decryptEachSegment`, but returns the plaintext of the segments. */
export async function decryptSegments(
  runtime: CryptoRuntime,
  blob: BlobContent,
  firstSegmentIndex: number,
  ciphertext: Uint8Array,
): Promise<Uint8Array[]> {
  const segments: Uint8Array[] = [];
  await decryptEachSegment(runtime, blob, firstSegmentIndex, ciphertext, async ({ plaintext }) => {
    segments.push(plaintext);
  });
  return segments;
}

/** Feeds `bytes` to `hasher` one segment at a time. */
export async function updateHashInSegments(
  { clock }: Pick<CryptoRuntime, 'clock'>,
  hasher: Sha256Hasher,
  bytes: Uint8Array,
): Promise<void> {
  for (let index = 0; index < getSegmentCount(bytes.length); index++) {
    if (index > 0) await clock.yieldToEventLoop();
    hasher.update(getChunk(bytes, SEGMENT_BYTES, index));
  }
}

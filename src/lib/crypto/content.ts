import { concatBytes } from '@/lib/bytes/concatBytes';
import { AppError } from '@/lib/errors/appError';
import type { Cipher, Sha256Hasher } from '@/platform/cipher';
import type { Clock } from '@/platform/clock';

import {
  ENCRYPTED_SEGMENT_BYTES,
  getCiphertextSize,
  getPartRange,
  getPlaintextSize,
  getSegmentCount,
  SEGMENT_BYTES,
  SEGMENTS_PER_PART,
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

function getSegmentContext(blob: BlobContent, segmentIndex: number): MessageContext {
  const isLast = segmentIndex === getSegmentCount(blob.plaintextSize) - 1;
  return { key: blob.itemKey, purpose: 'content', boundFields: [blob.blobId, segmentIndex, isLast] };
}

function getChunk(bytes: Uint8Array, chunkBytes: number, chunkIndex: number): Uint8Array {
  return bytes.subarray(chunkIndex * chunkBytes, (chunkIndex + 1) * chunkBytes);
}

async function encryptSegments(
  { cipher, clock }: CryptoRuntime,
  blob: BlobContent,
  firstSegmentIndex: number,
  plaintext: Uint8Array,
): Promise<Uint8Array<ArrayBuffer>> {
  const ciphertext = new Uint8Array(getCiphertextSize(plaintext.length));
  for (let index = 0; index < getSegmentCount(plaintext.length); index++) {
    if (index > 0) await clock.yieldToEventLoop();
    await encryptMessageInto(
      cipher,
      getSegmentContext(blob, firstSegmentIndex + index),
      getChunk(plaintext, SEGMENT_BYTES, index),
      getChunk(ciphertext, ENCRYPTED_SEGMENT_BYTES, index),
    );
  }
  return ciphertext;
}

/** Verifies the tags only. The caller checks that `ciphertext` has the length that it requested. */
export async function decryptSegments(
  { cipher, clock }: CryptoRuntime,
  blob: BlobContent,
  firstSegmentIndex: number,
  ciphertext: Uint8Array,
): Promise<Uint8Array[]> {
  const segments: Uint8Array[] = [];
  for (let index = 0; index * ENCRYPTED_SEGMENT_BYTES < ciphertext.length; index++) {
    if (index > 0) await clock.yieldToEventLoop();
    const context = getSegmentContext(blob, firstSegmentIndex + index);
    segments.push(
      await decryptMessage(cipher, context, getChunk(ciphertext, ENCRYPTED_SEGMENT_BYTES, index)),
    );
  }
  return segments;
}

/** Throws `source_changed` unless `plaintext` has the length that `getPartRange` gives. */
export async function encryptPart(
  runtime: CryptoRuntime,
  blob: BlobContent,
  partIndex: number,
  plaintext: Uint8Array,
): Promise<Uint8Array<ArrayBuffer>> {
  const { plaintextLength } = getPartRange(blob.plaintextSize, partIndex);
  if (plaintext.length !== plaintextLength) {
    throw new AppError(
      'source_changed',
      `Part ${partIndex} has ${plaintext.length} bytes, expected ${plaintextLength}`,
    );
  }
  return encryptSegments(runtime, blob, partIndex * SEGMENTS_PER_PART, plaintext);
}

/** Returns the part's plaintext segments in order, once the length and every tag match. */
export async function decryptPart(
  runtime: CryptoRuntime,
  blob: BlobContent,
  partIndex: number,
  ciphertext: Uint8Array,
): Promise<Uint8Array[]> {
  const { ciphertextLength } = getPartRange(blob.plaintextSize, partIndex);
  if (ciphertext.length !== ciphertextLength) {
    throw new AppError(
      'integrity_failure',
      `Part ${partIndex} has ${ciphertext.length} bytes, expected ${ciphertextLength}`,
    );
  }
  return decryptSegments(runtime, blob, partIndex * SEGMENTS_PER_PART, ciphertext);
}

/** For content that fits in memory. The result equals the concatenation of its parts. */
export function encryptContent(
  runtime: CryptoRuntime,
  { blobId, itemKey }: BlobKey,
  plaintext: Uint8Array,
): Promise<Uint8Array<ArrayBuffer>> {
  return encryptSegments(runtime, { blobId, itemKey, plaintextSize: plaintext.length }, 0, plaintext);
}

export async function decryptContent(
  runtime: CryptoRuntime,
  { blobId, itemKey }: BlobKey,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  const blob = { blobId, itemKey, plaintextSize: getPlaintextSize(ciphertext.length) };
  return concatBytes(await decryptSegments(runtime, blob, 0, ciphertext));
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

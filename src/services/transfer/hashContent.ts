import { encodeHex } from '@/lib/bytes/encoding';
import { computeContentHash } from '@/lib/crypto/accountKeys';
import { updateHashInSegments } from '@/lib/crypto/content';
import { getPartCount, getPartRange, SEGMENT_BYTES, SEGMENTS_PER_PART } from '@/lib/crypto/contentLayout';
import { AppError, throwIfAborted, toAppError } from '@/lib/errors/appError';
import type { Sha256Hasher } from '@/platform/cipher';
import type { AccountContext } from '@/services/account/accountContext';

import type { ContentSource } from './contentSource';

export interface HashedContent {
  /** In hexadecimal. */
  sha256: string;
  contentHash: string;
  sizeBytes: number;
  /** Rejects with `source_changed` unless the part still has the bytes that were hashed. */
  readPart(partIndex: number): Promise<Uint8Array>;
}

async function readExactly(source: ContentSource, offset: number, length: number): Promise<Uint8Array> {
  const bytes = await source.read(offset, length).catch((error: unknown) => {
    throw toAppError(error, 'source_unreadable');
  });
  if (bytes.length !== length) {
    throw new AppError(
      'source_changed',
      `Read ${bytes.length} bytes at offset ${offset}, expected ${length}`,
    );
  }
  return bytes;
}

/**
 * Hashes `source` without keeping its bytes. It keeps the hasher's state at each part boundary instead,
 * with which any part can be verified on its own before it is encrypted.
 */
export async function hashContent(
  { platform, keys }: AccountContext,
  source: ContentSource,
  signal?: AbortSignal,
): Promise<HashedContent> {
  const { sizeBytes } = source;
  const hasher = platform.cipher.createSha256Hasher();
  const partStates: Sha256Hasher[] = [hasher.clone()];
  for (let segmentIndex = 0; segmentIndex * SEGMENT_BYTES < sizeBytes; segmentIndex += 1) {
    if (segmentIndex > 0) await platform.clock.yieldToEventLoop();
    throwIfAborted(signal);
    if (segmentIndex > 0 && segmentIndex % SEGMENTS_PER_PART === 0) partStates.push(hasher.clone());
    const offset = segmentIndex * SEGMENT_BYTES;
    hasher.update(await readExactly(source, offset, Math.min(SEGMENT_BYTES, sizeBytes - offset)));
  }
  const digest = hasher.digest();
  const sha256 = encodeHex(digest);

  async function readPart(partIndex: number): Promise<Uint8Array> {
    const { plaintextOffset, plaintextLength } = getPartRange(sizeBytes, partIndex);
    const bytes = await readExactly(source, plaintextOffset, plaintextLength);
    const partHasher = partStates[partIndex]!.clone();
    await updateHashInSegments(platform, partHasher, bytes);
    const nextState = partStates[partIndex + 1];
    if (encodeHex(partHasher.digest()) !== (nextState ? encodeHex(nextState.clone().digest()) : sha256)) {
      throw new AppError(
        'source_changed',
        `Part ${partIndex} of ${getPartCount(sizeBytes)} changed after it was hashed`,
      );
    }
    return bytes;
  }

  return {
    sha256,
    contentHash: await computeContentHash(platform.cipher, keys, digest),
    sizeBytes,
    readPart,
  };
}

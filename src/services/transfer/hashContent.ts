import { encodeHex } from '@/lib/bytes/encoding';
import { computeContentHash } from '@/lib/crypto/accountKeys';
import { updateHashInSegments, type SegmentHandler } from '@/lib/crypto/content';
import { getPartCount, SEGMENTS_PER_PART } from '@/lib/crypto/contentLayout';
import { AppError, throwIfAborted, toAppError } from '@/lib/errors/appError';
import type { Sha256Hasher } from '@/platform/cipher';
import type { AccountContext } from '@/services/account/accountContext';

import { createBytesSource, readSegments, type ContentSource } from './contentSource';

interface ContentDigest {
  /** In hexadecimal. */
  sha256: string;
  contentHash: string;
  sizeBytes: number;
}

export interface HashedContent extends ContentDigest {
  /**
   * Passes the part's segments to `onSegment`. Rejects with `source_changed` unless they are the bytes
   * that were hashed, so the caller must send none before it resolves.
   */
  readPart(partIndex: number, onSegment: SegmentHandler): Promise<void>;
}

function createExactSource(source: ContentSource): ContentSource {
  return {
    sizeBytes: source.sizeBytes,
    async read(offset, length) {
      const bytes = await source.read(offset, length).catch((error: unknown) => {
        throw toAppError(error, 'source_unreadable');
      });
      if (bytes.length === length) return bytes;
      throw new AppError(
        'source_changed',
        `Read ${bytes.length} bytes at offset ${offset}, expected ${length}`,
      );
    },
  };
}

async function finishDigest(
  { platform, keys }: AccountContext,
  hasher: Sha256Hasher,
  sizeBytes: number,
): Promise<ContentDigest> {
  const digest = hasher.digest();
  const contentHash = await computeContentHash(platform.cipher, keys, digest);
  return { sha256: encodeHex(digest), contentHash, sizeBytes };
}

/** `bytes` are kept and must not change, so reading a part needs no verification. */
export async function hashBytes(context: AccountContext, bytes: Uint8Array): Promise<HashedContent> {
  const { cipher, clock } = context.platform;
  const hasher = cipher.createSha256Hasher();
  await updateHashInSegments({ clock }, hasher, bytes);
  return {
    ...(await finishDigest(context, hasher, bytes.length)),
    readPart: (partIndex, onSegment) =>
      readSegments(
        clock,
        createBytesSource(bytes),
        onSegment,
        partIndex * SEGMENTS_PER_PART,
        SEGMENTS_PER_PART,
      ),
  };
}

/**
 * Hashes `source` without keeping its bytes. It keeps the hasher's state at each part boundary instead,
 * with which any part can be verified on its own while it is encrypted.
 */
export async function hashContent(
  context: AccountContext,
  source: ContentSource,
  signal?: AbortSignal,
): Promise<HashedContent> {
  const { cipher, clock } = context.platform;
  const exactSource = createExactSource(source);
  const hasher = cipher.createSha256Hasher();
  const partStates: Sha256Hasher[] = [];
  await readSegments(clock, exactSource, async ({ index, plaintext }) => {
    throwIfAborted(signal);
    if (index % SEGMENTS_PER_PART === 0) partStates.push(hasher.clone());
    hasher.update(plaintext);
  });
  const digest = await finishDigest(context, hasher, source.sizeBytes);

  async function readPart(partIndex: number, onSegment: SegmentHandler): Promise<void> {
    const partHasher = partStates[partIndex]!.clone();
    const hashAndForward: SegmentHandler = (segment) => {
      partHasher.update(segment.plaintext);
      return onSegment(segment);
    };
    await readSegments(clock, exactSource, hashAndForward, partIndex * SEGMENTS_PER_PART, SEGMENTS_PER_PART);
    const nextState = partStates[partIndex + 1];
    const expectedSha256 = nextState ? encodeHex(nextState.clone().digest()) : digest.sha256;
    if (encodeHex(partHasher.digest()) === expectedSha256) return;
    throw new AppError(
      'source_changed',
      `Part ${partIndex} of ${getPartCount(source.sizeBytes)} changed after it was hashed`,
    );
  }

  return { ...digest, readPart };
}

import { range } from 'es-toolkit';

import { downloadBlob } from '@/lib/api/generated';
import { encodeHex } from '@/lib/bytes/encoding';
import { decryptEachSegment, type SegmentHandler } from '@/lib/crypto/content';
import {
  formatRangeHeader,
  getSegmentCount,
  getSegmentRange,
  SEGMENTS_PER_PART,
  type PartRange,
} from '@/lib/crypto/contentLayout';
import { AppError } from '@/lib/errors/appError';
import type { Sha256Hasher } from '@/platform/cipher';
import type { AccountContext } from '@/services/account/accountContext';

import { unwrapBlobKey, type StoredBlob } from './blobKeys';
import { runInSlots, type RequestSlot } from './requestSlots';
import { runWithRetry } from './retry';
import type { TransferOptions } from './transferOptions';
import type { StoredContent } from './uploadTypes';

/** An `Item` satisfies this. */
export type DownloadableItem = StoredBlob & StoredContent & { id: string };

/** The segments before `segmentIndex` are already stored, and `hasher` has read them. */
export interface ResumePoint {
  segmentIndex: number;
  hasher: Sha256Hasher;
}

export function assertSha256(item: DownloadableItem, sha256: string): void {
  if (sha256 !== item.metadata.sha256) {
    throw new AppError(
      'integrity_failure',
      `The content of item ${item.id} has another SHA-256 than its metadata`,
    );
  }
}

async function fetchPart(
  context: AccountContext,
  blobId: string,
  part: PartRange,
  slot: RequestSlot,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const ciphertext = (await downloadBlob({
    client: context.api,
    path: { id: blobId, variant: 'content' },
    headers: { Range: formatRangeHeader(part) },
    parseAs: 'arrayBuffer',
    meta: { responseBuffer: slot.getBuffer(part.ciphertextLength) },
    signal,
  })) as Uint8Array;
  // Android reports a body that ends early as a success.
  if (ciphertext.length !== part.ciphertextLength) {
    throw new AppError(
      'response_truncated',
      `Got ${ciphertext.length} bytes of blob ${blobId}, expected ${part.ciphertextLength}`,
    );
  }
  return ciphertext;
}

/**
 * Passes each segment to `onSegment` in order. Resolves only when every tag, the length and the SHA-256
 * match, so the caller must not use what it received before then.
 */
export async function downloadContent(
  context: AccountContext,
  item: DownloadableItem,
  onSegment: SegmentHandler,
  options: TransferOptions,
  resumePoint: ResumePoint = { segmentIndex: 0, hasher: context.platform.cipher.createSha256Hasher() },
): Promise<void> {
  const { segmentIndex, hasher } = resumePoint;
  const blob = { ...(await unwrapBlobKey(context, item)), plaintextSize: item.sizeBytes };
  const firstSegmentIndexes = range(segmentIndex, getSegmentCount(item.sizeBytes), SEGMENTS_PER_PART);
  await runInSlots(context, 'download', firstSegmentIndexes, async (firstSegmentIndex, slot) => {
    const part = getSegmentRange(item.sizeBytes, firstSegmentIndex, SEGMENTS_PER_PART);
    const ciphertext = await runWithRetry(context, options, () =>
      fetchPart(context, item.blobId, part, slot, options.signal),
    );
    await slot.previousTask;
    await decryptEachSegment(context.platform, blob, firstSegmentIndex, ciphertext, (segment) => {
      hasher.update(segment.plaintext);
      return onSegment(segment);
    });
    options.onProgress?.(item.id, part.plaintextLength);
  });
  assertSha256(item, encodeHex(hasher.digest()));
}

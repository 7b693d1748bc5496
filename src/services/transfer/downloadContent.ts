import { range } from 'es-toolkit';

import { downloadBlob } from '@/lib/api/generated';
import { encodeHex } from '@/lib/bytes/encoding';
import { decryptPart } from '@/lib/crypto/content';
import { formatRangeHeader, getPartCount, getPartRange, type PartRange } from '@/lib/crypto/contentLayout';
import { AppError } from '@/lib/errors/appError';
import type { Sha256Hasher } from '@/platform/cipher';
import type { AccountContext } from '@/services/account/accountContext';

import { unwrapBlobKey, type StoredBlob } from './blobKeys';
import { runInSlots } from './requestSlots';
import { runWithRetry } from './retry';
import type { TransferOptions } from './transferOptions';
import type { StoredContent } from './uploadTypes';

/** An `Item` satisfies this. */
export type DownloadableItem = StoredBlob & StoredContent & { id: string };

interface DownloadedPart {
  /** The plaintext, in order. */
  segments: Uint8Array[];
  ciphertext: Uint8Array;
}

/** The parts before `partIndex` are already stored, and `hasher` has read them. */
export interface ResumePoint {
  partIndex: number;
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
  signal: AbortSignal,
): Promise<Uint8Array> {
  const body = await downloadBlob({
    client: context.api,
    path: { id: blobId, variant: 'content' },
    headers: { Range: formatRangeHeader(part) },
    parseAs: 'arrayBuffer',
    signal,
  });
  const ciphertext = new Uint8Array(body as ArrayBuffer);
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
 * Passes each part to `onPart` in order. Resolves only when every tag, the length and the SHA-256 match,
 * so the caller must not use what it received before then.
 */
export async function downloadContent(
  context: AccountContext,
  item: DownloadableItem,
  onPart: (part: DownloadedPart) => Promise<void>,
  options: TransferOptions,
  resumePoint: ResumePoint = { partIndex: 0, hasher: context.platform.cipher.createSha256Hasher() },
): Promise<void> {
  const { platform } = context;
  const blob = { ...(await unwrapBlobKey(context, item)), plaintextSize: item.sizeBytes };
  const partIndexes = range(resumePoint.partIndex, getPartCount(item.sizeBytes));
  await runInSlots(context, 'download', partIndexes, async (partIndex, previousPart) => {
    const part = getPartRange(item.sizeBytes, partIndex);
    const ciphertext = await runWithRetry(context, options, () =>
      fetchPart(context, item.blobId, part, options.signal),
    );
    await previousPart;
    const segments = await decryptPart(platform, blob, partIndex, ciphertext);
    for (const segment of segments) {
      await platform.clock.yieldToEventLoop();
      resumePoint.hasher.update(segment);
    }
    await onPart({ segments, ciphertext });
    options.onProgress?.(item.id, part.plaintextLength);
  });
  assertSha256(item, encodeHex(resumePoint.hasher.digest()));
}

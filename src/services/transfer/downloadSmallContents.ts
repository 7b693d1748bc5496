import { sumBy } from 'es-toolkit';

import { encodeHex } from '@/lib/bytes/encoding';
import { decryptEachSegment } from '@/lib/crypto/content';
import { getCiphertextSize, getPlaintextSize, PART_BYTES } from '@/lib/crypto/contentLayout';
import { AppError, toAppError } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';

import { unwrapBlobKey } from './blobKeys';
import { assertSha256, type DownloadableItem } from './downloadContent';
import { fetchBlobBatch } from './fetchBlobBatch';
import { runInSlots } from './requestSlots';
import { runWithRetry } from './retry';
import { splitIntoBatches } from './splitIntoBatches';
import type { TransferOptions } from './transferOptions';

const MANIFEST_BYTES_PER_ENTRY = 64;

function estimateResponseBytes(item: DownloadableItem): number {
  return getCiphertextSize(item.sizeBytes) + MANIFEST_BYTES_PER_ENTRY;
}

async function decryptAndVerify(
  context: AccountContext,
  item: DownloadableItem,
  ciphertext: Uint8Array,
): Promise<Uint8Array[]> {
  const { platform } = context;
  const blob = {
    ...(await unwrapBlobKey(context, item)),
    plaintextSize: getPlaintextSize(ciphertext.length),
  };
  const hasher = platform.cipher.createSha256Hasher();
  const segments: Uint8Array[] = [];
  await decryptEachSegment(platform, blob, 0, ciphertext, async ({ plaintext }) => {
    hasher.update(plaintext);
    segments.push(plaintext);
  });
  assertSha256(item, encodeHex(hasher.digest()));
  return segments;
}

/**
 * Returns the verified plaintext segments or the error of each item, in order. Each item is at most one part,
 * and all results stay in memory. Rejects when a request fails.
 */
export async function downloadSmallContents(
  context: AccountContext,
  items: readonly DownloadableItem[],
  options: TransferOptions,
): Promise<(Uint8Array[] | AppError)[]> {
  const results: (Uint8Array[] | AppError)[] = [];
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  const batches = splitIntoBatches(items, PART_BYTES, (item) => item.sizeBytes);
  await runInSlots(context, 'download', batches, async (batch, slot) => {
    const entries = batch.map(({ blobId }) => ({ blobId, variant: 'content' as const }));
    const responseBuffer = slot.getBuffer(sumBy(batch, estimateResponseBytes));
    const payloads = await runWithRetry(context, options, () =>
      fetchBlobBatch(context, entries, options.signal, responseBuffer),
    );
    await slot.previousTask;
    for (const [index, item] of batch.entries()) {
      await yieldIfDue();
      const payload = payloads[index]!;
      results.push(
        payload instanceof AppError
          ? payload
          : await decryptAndVerify(context, item, payload).catch(toAppError),
      );
      options.onProgress?.(item.id, item.sizeBytes);
    }
  });
  return results;
}

import { decodeBatchFrame } from '@/lib/api/batchFraming';
import { downloadBlobs, type DownloadEntry } from '@/lib/api/generated';
import { zDownloadManifest } from '@/lib/api/generated/zod.gen';
import { AppError } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';

/** Fetches the ciphertext of many small contents or renditions in one request. Each can fail alone. */
export async function fetchBlobBatch(
  context: AccountContext,
  entries: DownloadEntry[],
  signal: AbortSignal,
  responseBuffer?: Uint8Array,
): Promise<(Uint8Array | AppError)[]> {
  const body = await downloadBlobs({
    client: context.api,
    body: { entries },
    parseAs: 'arrayBuffer',
    meta: { responseBuffer },
    signal,
  });
  return decodeBlobBatch(body as Uint8Array, entries.length);
}

/** Returns the payload or the error of each entry. */
export function decodeBlobBatch(frame: Uint8Array, entryCount: number): (Uint8Array | AppError)[] {
  const { manifest, payloads } = decodeBatchFrame(frame, zDownloadManifest, (parsed) =>
    parsed.entries.map(({ size }) => size),
  );
  if (payloads.length !== entryCount) {
    throw new AppError('unexpected_response', `Got ${payloads.length} payloads for ${entryCount} entries`);
  }
  return payloads.map((payload, index) => {
    const errorCode = manifest.entries[index]?.error;
    return errorCode
      ? new AppError(errorCode, `The server did not return entry ${index} of the batch`)
      : payload;
  });
}

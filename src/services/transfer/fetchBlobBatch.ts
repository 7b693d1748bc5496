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
  const { manifest, payloads } = decodeBatchFrame(body as Uint8Array, zDownloadManifest, (parsed) =>
    parsed.entries.map(({ size }) => size),
  );
  if (payloads.length !== entries.length) {
    throw new AppError(
      'unexpected_response',
      `Got ${payloads.length} payloads for ${entries.length} entries`,
    );
  }
  return payloads.map((payload, index) => {
    const errorCode = manifest.entries[index]?.error;
    return errorCode
      ? new AppError(errorCode, `The server did not return entry ${index} of the batch`)
      : payload;
  });
}

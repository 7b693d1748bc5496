import { sumBy } from 'es-toolkit';

import { encodeBatchFrame } from '@/lib/api/batchFraming';
import { writeItems, type WriteResult } from '@/lib/api/generated';
import { zWriteResults } from '@/lib/api/generated/zod.gen';
import { createSlicedValidator } from '@/lib/api/slicedValidator';
import type { BufferProvider } from '@/lib/bytes/concatBytes';
import { AppError } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';
import { storeRenditions } from '@/services/renditions/renditionCache';

import { createChecksumHeader } from './checksum';
import type { PreparedEntry } from './prepareEntries';
import { runWithRetry } from './retry';
import { splitIntoBatches } from './splitIntoBatches';
import { isInterruption, type TransferOptions } from './transferOptions';
import { removePendingUploads } from './uploadInParts';
import { addRenditions } from './uploadRenditions';
import type { ItemUpload, UploadResult } from './uploadTypes';

/** The server accepts 16 MiB. The rest is reserved for the manifest's fixed fields. */
const MAX_FRAME_BYTES = 15 * 1024 * 1024;

export type UploadResults = Map<ItemUpload, UploadResult>;

function getPayloadBytes({ payloads }: PreparedEntry): number {
  return sumBy(payloads, (payload) => payload.length);
}

function getEntryBytes(prepared: PreparedEntry): number {
  const { encNameCipher, encMetadataCipher } = prepared.entry.item;
  return getPayloadBytes(prepared) + encNameCipher.length + encMetadataCipher.length;
}

function toUploadResult(prepared: PreparedEntry, { item, error }: WriteResult): UploadResult {
  if (error) {
    const missingBytes = error.missingBytes ?? undefined;
    return { status: 'failed', error: new AppError(error.code, error.message, { missingBytes }) };
  }
  if (item?.contentHash !== prepared.entry.item.contentHash) {
    throw new AppError(
      'unexpected_response',
      `The result for item ${prepared.upload.id} names other content`,
    );
  }
  const bytesUploaded = prepared.partBytesUploaded + getPayloadBytes(prepared);
  return { status: 'stored', itemId: item.id, version: item.version, revision: item.revision, bytesUploaded };
}

async function sendFrame(
  context: AccountContext,
  batch: PreparedEntry[],
  options: TransferOptions,
  getBuffer?: BufferProvider,
): Promise<WriteResult[]> {
  const manifest = { entries: batch.map(({ entry }) => entry) };
  const body = encodeBatchFrame(
    manifest,
    batch.flatMap(({ payloads }) => payloads),
    getBuffer,
  );
  const headers = await createChecksumHeader(context.platform, body);
  const responseValidator = createSlicedValidator(context.platform.clock, zWriteResults, 'results');
  const { results } = await runWithRetry(context, options, () =>
    writeItems({ client: context.api, headers, body, responseValidator, signal: options.signal }),
  );
  if (results.length !== batch.length) {
    throw new AppError('unexpected_response', `Got ${results.length} results for ${batch.length} entries`);
  }
  return results;
}

/** Caches the thumbnails that were just uploaded, and adds those that referenced content lacks. */
async function updateRenditions(
  context: AccountContext,
  batch: PreparedEntry[],
  writeResults: WriteResult[],
  options: TransferOptions,
): Promise<void> {
  const uploadedThumbnails = [];
  for (const [index, { upload, entry, thumbnail }] of batch.entries()) {
    const item = writeResults[index]?.item;
    const sentBlobId = entry.blob?.id ?? entry.uploadId;
    if (item && thumbnail && item.blobId === sentBlobId) {
      uploadedThumbnails.push({ blobId: item.blobId, variant: 'thumbnail' as const, ciphertext: thumbnail });
    } else if (item && !sentBlobId && !item.hasThumbnail && upload.getRenditions) {
      await addRenditions(context, item, upload, options);
    }
  }
  await storeRenditions(context, uploadedThumbnails);
}

/** Writes `entries` in order and records each outcome in `results`. Rejects on an interruption. */
export async function writeEntries(
  context: AccountContext,
  entries: PreparedEntry[],
  options: TransferOptions,
  results: UploadResults,
  getBuffer?: BufferProvider,
): Promise<void> {
  for (const batch of splitIntoBatches(entries, MAX_FRAME_BYTES, getEntryBytes)) {
    const writeResults = await sendFrame(context, batch, options, getBuffer);
    const completedHashes: string[] = [];
    let interruption: AppError | undefined;
    for (const [index, prepared] of batch.entries()) {
      const { upload, entry } = prepared;
      const result = toUploadResult(prepared, writeResults[index]!);
      results.set(upload, result);
      if (result.status === 'failed') {
        if (isInterruption(result.error)) interruption = result.error;
      } else if (entry.uploadId) completedHashes.push(entry.item.contentHash);
      else options.onProgress?.(upload.id, upload.content.sizeBytes);
    }
    if (completedHashes.length > 0) await removePendingUploads(context, completedHashes);
    await updateRenditions(context, batch, writeResults, options).catch((error: unknown) => {
      if (!isInterruption(error)) context.platform.reportError(error);
    });
    if (interruption) throw interruption;
  }
}

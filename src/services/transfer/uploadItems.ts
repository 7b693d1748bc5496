import { Mutex } from 'async-mutex';
import { partition, uniq } from 'es-toolkit';

import { checkItems } from '@/lib/api/generated';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { AppError, throwIfAborted, toAppError } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';

import type { HashedContent } from './hashContent';
import {
  prepareContentInParts,
  prepareInlineContent,
  prepareReference,
  type PreparedEntry,
} from './prepareEntries';
import { runInSlots, type RequestSlot } from './requestSlots';
import { runWithRetry } from './retry';
import { splitIntoBatches } from './splitIntoBatches';
import { isInterruption, type TransferOptions } from './transferOptions';
import { isReadable, type ItemUpload, type UploadResult } from './uploadTypes';
import { writeEntries, type UploadResults } from './writeEntries';

const ESTIMATED_RENDITIONS_BYTES = 512 * 1024;

interface PlannedWrite {
  upload: ItemUpload;
  /** Null when the item references stored content. */
  newContent: HashedContent | null;
}

interface UploadPlan {
  writes: PlannedWrite[];
  /** Uploads whose new content another upload of this round brings. */
  duplicates: ItemUpload[];
}

/** Asks which content the account has, and records the uploads that are skipped as deleted. */
async function planUploads(
  context: AccountContext,
  uploads: ItemUpload[],
  options: TransferOptions,
  results: UploadResults,
): Promise<UploadPlan> {
  const contentHashes = uniq(
    uploads.filter(({ content }) => isReadable(content)).map(({ content }) => content.contentHash),
  );
  const check =
    contentHashes.length === 0
      ? { known: [], deleted: [] }
      : await runWithRetry(context, options, () =>
          checkItems({ client: context.api, body: { contentHashes }, signal: options.signal }),
        );
  const knownHashes = new Set(check.known);
  const deletedHashes = new Set(check.deleted);
  const plannedHashes = new Set<string>();
  const plan: UploadPlan = { writes: [], duplicates: [] };
  for (const upload of uploads) {
    const { content } = upload;
    if (upload.skipIfDeleted && deletedHashes.has(content.contentHash)) {
      results.set(upload, { status: 'deleted' });
    } else if (!isReadable(content) || knownHashes.has(content.contentHash)) {
      plan.writes.push({ upload, newContent: null });
    } else if (plannedHashes.has(content.contentHash)) {
      plan.duplicates.push(upload);
    } else {
      plannedHashes.add(content.contentHash);
      plan.writes.push({ upload, newContent: content });
    }
  }
  return plan;
}

function estimateBytes({ upload, newContent }: PlannedWrite): number {
  return newContent ? newContent.sizeBytes + (upload.getRenditions ? ESTIMATED_RENDITIONS_BYTES : 0) : 0;
}

function needsParts({ newContent }: PlannedWrite): boolean {
  return newContent !== null && newContent.sizeBytes > PART_BYTES;
}

function prepareWrite(
  context: AccountContext,
  write: PlannedWrite,
  options: TransferOptions,
): Promise<PreparedEntry> {
  const { upload, newContent } = write;
  if (!newContent) return prepareReference(context, upload);
  return needsParts(write)
    ? prepareContentInParts(context, upload, newContent, options)
    : prepareInlineContent(context, upload, newContent);
}

/** Rethrows an interruption. Any other error fails just the uploads that it concerns. */
function recordFailure(results: UploadResults, writes: { upload: ItemUpload }[], error: unknown): void {
  if (isInterruption(error)) throw error;
  for (const { upload } of writes) {
    if (!results.has(upload)) results.set(upload, { status: 'failed', error: toAppError(error) });
  }
}

async function prepareBatch(
  context: AccountContext,
  batch: PlannedWrite[],
  options: TransferOptions,
  results: UploadResults,
): Promise<PreparedEntry[]> {
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  const entries: PreparedEntry[] = [];
  for (const write of batch) {
    await yieldIfDue();
    throwIfAborted(options.signal);
    try {
      entries.push(await prepareWrite(context, write, options));
    } catch (error) {
      recordFailure(results, [write], error);
    }
  }
  return entries;
}

async function sendUploads(
  context: AccountContext,
  uploads: ItemUpload[],
  options: TransferOptions,
  results: UploadResults,
): Promise<void> {
  if (uploads.length === 0) return;
  const { writes, duplicates } = await planUploads(context, uploads, options, results);
  const [largeWrites, smallWrites] = partition(writes, needsParts);
  // Batches are encrypted one after another, so that the first is on the network while the next is prepared.
  const preparationMutex = new Mutex();

  async function sendBatch(batch: PlannedWrite[], slot?: RequestSlot): Promise<void> {
    const entries = await preparationMutex.runExclusive(() => prepareBatch(context, batch, options, results));
    await writeEntries(context, entries, options, results, slot?.getBuffer).catch((error: unknown) =>
      recordFailure(results, entries, error),
    );
  }

  await runInSlots(context, 'upload', splitIntoBatches(smallWrites, PART_BYTES, estimateBytes), sendBatch);
  // These take no slot themselves, because their parts do.
  for (const write of largeWrites) await sendBatch([write]);
  await sendUploads(context, duplicates, options, results);
}

/** Returns whether the server removed the content between the dedup check and the reference to it. */
function hasLostContent(upload: ItemUpload, result: UploadResult | undefined): boolean {
  return isReadable(upload.content) && result?.status === 'failed' && result.error.code === 'blob_missing';
}

/**
 * Stores up to 5,000 items, sending only the content that the account lacks. Returns one result per
 * upload, in order, and never rejects: an interruption becomes the error of every unfinished upload.
 */
export async function uploadItems(
  context: AccountContext,
  uploads: ItemUpload[],
  options: TransferOptions,
): Promise<UploadResult[]> {
  const results: UploadResults = new Map();
  let interruption = new AppError('unknown', 'The upload has no result');
  try {
    await sendUploads(context, uploads, options, results);
    const lostUploads = uploads.filter((upload) => hasLostContent(upload, results.get(upload)));
    for (const upload of lostUploads) results.delete(upload);
    await sendUploads(context, lostUploads, options, results);
  } catch (error) {
    interruption = toAppError(error);
  }
  return uploads.map((upload) => results.get(upload) ?? { status: 'failed', error: interruption });
}

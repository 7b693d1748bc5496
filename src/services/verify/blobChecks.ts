import { partition } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import { addVerifiedBlobs, removeVerifiedBlobs } from '@/database/jobs/verificationQueries';
import type { Item } from '@/database/schema/items';
import { confirmBlobs, reportDamagedBlobs } from '@/lib/api/generated';
import { AppError, getErrorCode } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { VerifyDepth } from '@/lib/jobs/jobTypes';
import type { AccountContext } from '@/services/account/accountContext';
import { downloadContent } from '@/services/transfer/downloadContent';
import { downloadSmallContents } from '@/services/transfer/downloadSmallContents';
import { runWithRetry } from '@/services/transfer/retry';
import { isInterruption, type TransferOptions } from '@/services/transfer/transferOptions';

export const MAX_BLOBS_PER_REQUEST = 500;

/** Content up to this size is downloaded in batches, which stay in memory. */
const MAX_BATCHED_BYTES = 64 * 1024;

/** The fault of each faulty item, by item id. */
export type Faults = Map<string, ErrorCode>;

/** Has the server check that each item's objects exist with their sizes. */
async function confirmStoredItems(
  context: AccountContext,
  items: Item[],
  options: TransferOptions,
): Promise<Faults> {
  const body = { blobIds: items.map((item) => item.blobId) };
  const { damagedBlobIds, unknownBlobIds } = await runWithRetry(context, options, () =>
    confirmBlobs({ client: context.api, body, signal: options.signal }),
  );
  const faults: Faults = new Map();
  for (const { id, blobId } of items) {
    if (damagedBlobIds.includes(blobId)) faults.set(id, 'blob_damaged');
    if (unknownBlobIds.includes(blobId)) faults.set(id, 'blob_missing');
  }
  return faults;
}

/** Downloads, decrypts and hashes each item, keeping no plaintext, and tells the server which blobs are corrupt. */
async function checkContents(
  context: AccountContext,
  items: Item[],
  options: TransferOptions,
): Promise<Faults> {
  const faults: Faults = new Map();
  const [smallItems, largeItems] = partition(items, (item) => item.sizeBytes <= MAX_BATCHED_BYTES);
  const results = await downloadSmallContents(context, smallItems, options);
  for (const [index, item] of smallItems.entries()) {
    const result = results[index];
    if (result instanceof AppError) faults.set(item.id, result.code);
  }
  const downloads = await Promise.allSettled(
    largeItems.map((item) => downloadContent(context, item, () => Promise.resolve(), options)),
  );
  for (const [index, item] of largeItems.entries()) {
    const download = downloads[index];
    if (download?.status !== 'rejected') continue;
    if (isInterruption(download.reason)) throw download.reason;
    faults.set(item.id, getErrorCode(download.reason));
  }

  const blobIds = items.filter((item) => isCorruption(faults.get(item.id))).map((item) => item.blobId);
  if (blobIds.length > 0) {
    await runWithRetry(context, options, () =>
      reportDamagedBlobs({ client: context.api, body: { blobIds }, signal: options.signal }),
    );
  }
  return faults;
}

/** Takes at most `MAX_BLOBS_PER_REQUEST` items. Rejects when the transfer is interrupted. */
export async function checkItems(
  context: AccountContext,
  items: Item[],
  depth: VerifyDepth,
  options: TransferOptions,
): Promise<Faults> {
  const faults = await confirmStoredItems(context, items, options);
  if (depth === 'quick') return faults;
  const confirmedItems = items.filter((item) => !faults.has(item.id));
  return new Map([...faults, ...(await checkContents(context, confirmedItems, options))]);
}

/** Any check can revoke a blob's verification, and only a full one grants it. */
export async function recordCheck(
  executor: QueryExecutor,
  check: { items: Item[]; faults: Faults; depth: VerifyDepth; nowMs: number },
): Promise<void> {
  const [faultyItems, intactItems] = partition(check.items, (item) => check.faults.has(item.id));
  const getBlobIds = (items: Item[]): string[] => items.map((item) => item.blobId);
  await removeVerifiedBlobs(executor, getBlobIds(faultyItems));
  if (check.depth === 'full') await addVerifiedBlobs(executor, getBlobIds(intactItems), check.nowMs);
}

/** A changed version byte reads as an unknown format, in a blob whose item this version could decrypt. */
function isCorruption(errorCode: ErrorCode | undefined): boolean {
  return (
    errorCode === 'integrity_failure' || errorCode === 'unsupported_format' || errorCode === 'blob_damaged'
  );
}

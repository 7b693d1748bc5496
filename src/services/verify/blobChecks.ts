import { partition } from 'es-toolkit';

import type { Item } from '@/database/schema/items';
import { confirmBlobs, reportDamagedBlobs } from '@/lib/api/generated';
import { AppError, getErrorCode } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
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
export async function confirmStoredItems(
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
export async function checkContents(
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

/** A changed version byte reads as an unknown format, in a blob whose item this version could decrypt. */
function isCorruption(errorCode: ErrorCode | undefined): boolean {
  return (
    errorCode === 'integrity_failure' || errorCode === 'unsupported_format' || errorCode === 'blob_damaged'
  );
}

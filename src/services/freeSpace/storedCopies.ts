import { chunk, compact, uniqBy } from 'es-toolkit';

import { findRejectedIds } from '@/database/items/rejectedRowQueries';
import { findVerifiedBlobIds } from '@/database/jobs/verificationQueries';
import type { LocalItem } from '@/database/localItems/scanQueries';
import { listMediaItemsByContent } from '@/database/localItems/storedItemQueries';
import type { Item } from '@/database/schema/items';
import type { VerifyDepth } from '@/lib/jobs/jobTypes';
import type { AccountContext } from '@/services/account/accountContext';
import { unwrapBlobKey } from '@/services/transfer/blobKeys';
import type { TransferOptions } from '@/services/transfer/transferOptions';
import { checkItems, MAX_BLOBS_PER_REQUEST, recordCheck } from '@/services/verify/blobChecks';

export interface StoredCopyOptions extends TransferOptions {
  /** A verification before this time proves nothing, because the stored bytes may have changed since. */
  verifiedSinceMs: number;
}

function getContentHashes(row: LocalItem): string[] {
  return compact([row.contentHash, row.pairedContentHash]);
}

/** Returns one item per blob, of those that a new device could read from the feed and decrypt. */
async function listRestorableItems(context: AccountContext, rows: LocalItem[]): Promise<Item[]> {
  const items = await listMediaItemsByContent(context.database, rows.flatMap(getContentHashes));
  const rejectedIds = await findRejectedIds(
    context.database,
    items.map((item) => item.id),
  );
  const liveItems = items.filter(
    (item) => item.deletedAtMs === null && !item.isDamaged && !rejectedIds.has(item.id),
  );
  // The feed authenticates neither `blobId` nor `wrappedKey`. Unwrapping the key ties both to the content.
  const keys = await Promise.allSettled(liveItems.map((item) => unwrapBlobKey(context, item)));
  return uniqBy(
    liveItems.filter((_, index) => keys[index]?.status === 'fulfilled'),
    (item) => item.blobId,
  );
}

/** A verification time in the future means that the clock was changed, so its age is unknown. */
function findRecentlyVerifiedBlobIds(
  { database, platform }: AccountContext,
  items: Item[],
  { verifiedSinceMs }: StoredCopyOptions,
): Promise<Set<string>> {
  const blobIds = items.map((item) => item.blobId);
  return findVerifiedBlobIds(database, blobIds, {
    startMs: verifiedSinceMs,
    endMs: platform.clock.getTimeMs(),
  });
}

/** Returns the items that passed. */
async function runCheck(
  context: AccountContext,
  allItems: Item[],
  depth: VerifyDepth,
  options: TransferOptions,
): Promise<Item[]> {
  const intactItems: Item[] = [];
  for (const items of chunk(allItems, MAX_BLOBS_PER_REQUEST)) {
    const faults = await checkItems(context, items, depth, options);
    await recordCheck(context.database, { items, faults, depth, nowMs: context.platform.clock.getTimeMs() });
    intactItems.push(...items.filter((item) => !faults.has(item.id)));
  }
  return intactItems;
}

/** Downloads, decrypts and hashes the stored copies of `rows` that were not verified recently. */
export async function verifyStoredCopies(
  context: AccountContext,
  rows: LocalItem[],
  options: StoredCopyOptions,
): Promise<void> {
  const items = await listRestorableItems(context, rows);
  const verifiedIds = await findRecentlyVerifiedBlobIds(context, items, options);
  const unverifiedItems = items.filter((item) => !verifiedIds.has(item.blobId));
  await runCheck(context, unverifiedItems, 'full', options);
}

/** Returns the rows whose stored copies were all verified recently, and which the server confirms now. */
export async function filterSafelyStored(
  context: AccountContext,
  rows: LocalItem[],
  options: StoredCopyOptions,
): Promise<LocalItem[]> {
  const items = await listRestorableItems(context, rows);
  const verifiedIds = await findRecentlyVerifiedBlobIds(context, items, options);
  const verifiedItems = items.filter((item) => verifiedIds.has(item.blobId));
  const confirmedItems = await runCheck(context, verifiedItems, 'quick', { signal: options.signal });
  const confirmedHashes = new Set(confirmedItems.map((item) => item.contentHash));
  return rows.filter((row) => getContentHashes(row).every((hash) => confirmedHashes.has(hash)));
}

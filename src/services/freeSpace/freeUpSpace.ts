import { chunk, compact, sumBy, uniqBy } from 'es-toolkit';

import { findVerifiedBlobIds } from '@/database/jobs/verificationQueries';
import { listVerifiedMedia } from '@/database/localItems/freeSpaceQueries';
import { recordReadResults, type LocalItem } from '@/database/localItems/scanQueries';
import { listMediaItemsByContent } from '@/database/localItems/storedItemQueries';
import type { Item } from '@/database/schema/items';
import { AppError, throwIfAborted } from '@/lib/errors/appError';
import { MEDIA_CATEGORIES, toMediaKind } from '@/lib/jobs/categories';
import type { FreeSpaceResult } from '@/lib/jobs/freeSpaceTypes';
import type { AccountContext } from '@/services/account/accountContext';
import type { AccountServices } from '@/services/account/accountServices';
import { toMediaAsset } from '@/services/backup/mediaScanner';
import { readAsset } from '@/services/backup/readAsset';
import { unwrapBlobKey } from '@/services/transfer/blobKeys';
import { confirmStoredItems, MAX_BLOBS_PER_REQUEST } from '@/services/verify/blobChecks';

import { getCutoffMs, isStoredInPart } from './freeSpaceCandidates';

/** Android rejects a delete request for more. */
const MAX_ASSETS_PER_PROMPT = 2_000;

export interface FreeSpaceRequest {
  minAgeDays: number;
  /** The assets that the user has seen and chosen. */
  localIds: string[];
}

interface FreeSpaceOptions {
  signal: AbortSignal;
  onProgress?(checkedCount: number): void;
}

function getContentHashes(row: LocalItem): string[] {
  return compact([row.contentHash, row.pairedContentHash]);
}

async function hasSameBytes(context: AccountContext, row: LocalItem, signal: AbortSignal): Promise<boolean> {
  const kind = toMediaKind(row.category);
  const [result] = await Promise.allSettled([readAsset(context, toMediaAsset(kind, row), { signal })]);
  if (result.status === 'rejected') return false;
  const { main, livePhotoVideo, details, release } = result.value;
  await release();
  const { contentHash } = main.content;
  const pairedContentHash = livePhotoVideo?.content.contentHash ?? null;
  if (contentHash === row.contentHash && pairedContentHash === row.pairedContentHash)
    return !isStoredInPart(row, details);
  // The bytes changed without a new fingerprint. With their hash in the index, the next backup uploads them.
  const { localId, fingerprint } = row;
  await recordReadResults(context.database, kind, [{ localId, fingerprint, contentHash, pairedContentHash }]);
  return false;
}

/** The feed authenticates neither `blobId` nor `wrappedKey`. Unwrapping the key ties both to the content. */
async function listRestorableItems(context: AccountContext, contentHashes: string[]): Promise<Item[]> {
  const items = await listMediaItemsByContent(context.database, contentHashes);
  const verifiedIds = await findVerifiedBlobIds(
    context.database,
    items.map((item) => item.blobId),
  );
  const candidates = items.filter((item) => item.deletedAtMs === null && verifiedIds.has(item.blobId));
  const keys = await Promise.allSettled(candidates.map((item) => unwrapBlobKey(context, item)));
  return candidates.filter((_, index) => keys[index]?.status === 'fulfilled');
}

/** Keeps the rows whose objects the server confirms now, because the full check may be old. */
async function keepConfirmed(
  context: AccountContext,
  rows: LocalItem[],
  signal: AbortSignal,
): Promise<LocalItem[]> {
  const items = await listRestorableItems(context, rows.flatMap(getContentHashes));
  const confirmedHashes = new Set<string>();
  for (const batch of chunk(
    uniqBy(items, (item) => item.blobId),
    MAX_BLOBS_PER_REQUEST,
  )) {
    const faults = await confirmStoredItems(context, batch, { signal });
    for (const item of batch) if (!faults.has(item.id)) confirmedHashes.add(item.contentHash);
  }
  return rows.filter((row) => getContentHashes(row).every((hash) => confirmedHashes.has(hash)));
}

/** Deletes, through the system's prompt, the requested assets that are provably stored. Needs the server. */
export async function freeUpSpace(
  { context, feed, jobs }: Pick<AccountServices, 'context' | 'feed' | 'jobs'>,
  request: FreeSpaceRequest,
  { signal, onProgress }: FreeSpaceOptions,
): Promise<FreeSpaceResult> {
  const { database, platform, changes } = context;
  const cutoffMs = getCutoffMs(platform.clock, request.minAgeDays);

  async function listEligibleRows(localIds: Set<string>): Promise<LocalItem[]> {
    await feed.pull();
    const { scannedCategories, scanErrorCode } = await jobs.scan(MEDIA_CATEGORIES);
    if (scannedCategories.length < MEDIA_CATEGORIES.length) {
      throw new AppError(scanErrorCode ?? 'permission_denied', 'The media library could not be listed');
    }
    return (await listVerifiedMedia(database, cutoffMs)).filter((row) => localIds.has(row.localId));
  }

  const matchingIds: string[] = [];
  for (const [index, row] of (await listEligibleRows(new Set(request.localIds))).entries()) {
    if (await hasSameBytes(context, row, signal)) matchingIds.push(row.localId);
    throwIfAborted(signal);
    onProgress?.(index + 1);
  }

  const deletedRows: LocalItem[] = [];
  let keptCount = request.localIds.length - matchingIds.length;
  let isDeclined = false;
  for (const localIds of chunk(matchingIds, MAX_ASSETS_PER_PROMPT)) {
    // During the hashing or an earlier prompt, an asset may have been edited here or deleted on another device.
    const rows = await keepConfirmed(context, await listEligibleRows(new Set(localIds)), signal);
    throwIfAborted(signal);
    keptCount += localIds.length - rows.length;
    isDeclined =
      rows.length > 0 && !(await platform.mediaLibrary.deleteAssets(rows.map((row) => row.localId)));
    if (isDeclined) break;
    deletedRows.push(...rows);
  }
  await jobs.scan(MEDIA_CATEGORIES);
  changes.notify('localItems');
  return {
    deletedCount: deletedRows.length,
    freedBytes: sumBy(deletedRows, (row) => row.sizeBytes ?? 0),
    keptCount,
    isDeclined,
  };
}

import { chunk, sumBy } from 'es-toolkit';

import { listVerifiedMedia } from '@/database/localItems/freeSpaceQueries';
import type { LocalItem } from '@/database/localItems/scanQueries';
import { AppError, throwIfAborted } from '@/lib/errors/appError';
import { MEDIA_CATEGORIES } from '@/lib/jobs/categories';
import type { FreeSpaceProgress, FreeSpaceResult } from '@/lib/jobs/freeSpaceTypes';
import type { AccountServices } from '@/services/account/accountServices';
import { setKeepAwake } from '@/services/deviceResources/keepAwake';

import { getCutoffMs } from './freeSpaceCandidates';
import { hasSameBytes } from './hasSameBytes';
import { filterSafelyStored, verifyStoredCopies, type StoredCopyOptions } from './storedCopies';

/** A stored copy that this device verified longer ago is downloaded again. */
export const MAX_VERIFICATION_AGE_MS = 60 * 60_000;
/** Results are saved after each batch, so a canceled run repeats at most this many downloads. */
const ASSETS_PER_BATCH = 8;
/** Android rejects a delete request for more. */
const MAX_ASSETS_PER_PROMPT = 2_000;

type Services = Pick<AccountServices, 'context' | 'feed' | 'jobs'>;

export interface FreeSpaceRequest {
  minAgeDays: number;
  /** The assets that the user has seen and chosen. */
  localIds: string[];
}

interface FreeSpaceOptions {
  signal: AbortSignal;
  onProgress?(progress: FreeSpaceProgress): void;
}

async function listEligibleRows(
  { context, feed, jobs }: Services,
  { minAgeDays, localIds }: FreeSpaceRequest,
): Promise<LocalItem[]> {
  await feed.pull();
  const { scannedCategories, scanErrorCode } = await jobs.scan(MEDIA_CATEGORIES);
  if (scannedCategories.length < MEDIA_CATEGORIES.length) {
    throw new AppError(scanErrorCode ?? 'permission_denied', 'The media library could not be listed');
  }
  const rows = await listVerifiedMedia(context.database, getCutoffMs(context.platform.clock, minAgeDays));
  const requestedIds = new Set(localIds);
  return rows.filter((row) => requestedIds.has(row.localId));
}

/** Verifies the stored copies, and returns the ids of the assets that are unchanged on the phone. */
async function compareAssets(
  services: Services,
  request: FreeSpaceRequest,
  { signal, onProgress, verifiedSinceMs }: FreeSpaceOptions & { verifiedSinceMs: number },
): Promise<string[]> {
  const { context, jobs } = services;
  const progress: FreeSpaceProgress = { checkedCount: 0, downloadedBytes: 0 };
  const downloadOptions: StoredCopyOptions = {
    signal,
    verifiedSinceMs,
    async beforeRequest() {
      if (await jobs.needsCellularConfirmation())
        throw new AppError('wifi_required', 'Downloads on cellular data are not confirmed');
    },
    onProgress(_itemId, byteCount) {
      progress.downloadedBytes += byteCount;
      onProgress?.({ ...progress });
    },
  };
  const matchingIds: string[] = [];
  for (const rows of chunk(await listEligibleRows(services, request), ASSETS_PER_BATCH)) {
    await verifyStoredCopies(context, rows, downloadOptions);
    for (const row of rows) {
      if (await hasSameBytes(context, row, signal)) matchingIds.push(row.localId);
      throwIfAborted(signal);
      progress.checkedCount += 1;
      onProgress?.({ ...progress });
    }
  }
  return matchingIds;
}

async function deleteStoredAssets(
  services: Services,
  request: FreeSpaceRequest,
  options: FreeSpaceOptions,
): Promise<FreeSpaceResult> {
  const { context, jobs } = services;
  const { signal } = options;
  const verifiedSinceMs = context.platform.clock.getTimeMs() - MAX_VERIFICATION_AGE_MS;
  const matchingIds = await compareAssets(services, request, { ...options, verifiedSinceMs });

  const deletedRows: LocalItem[] = [];
  let keptCount = request.localIds.length - matchingIds.length;
  let isDeclined = false;
  for (const localIds of chunk(matchingIds, MAX_ASSETS_PER_PROMPT)) {
    // During the comparison or an earlier prompt, an asset may have been edited here or deleted on another device.
    const eligibleRows = await listEligibleRows(services, { ...request, localIds });
    const rows = await filterSafelyStored(context, eligibleRows, { signal, verifiedSinceMs });
    throwIfAborted(signal);
    keptCount += localIds.length - rows.length;
    isDeclined =
      rows.length > 0 && !(await context.platform.mediaLibrary.deleteAssets(rows.map((row) => row.localId)));
    if (isDeclined) break;
    deletedRows.push(...rows);
  }
  await jobs.scan(MEDIA_CATEGORIES);
  return {
    deletedCount: deletedRows.length,
    freedBytes: sumBy(deletedRows, (row) => row.sizeBytes ?? 0),
    keptCount,
    isDeclined,
  };
}

/**
 * Deletes, through the system's prompt, the requested assets that are provably stored. Needs the server, and
 * rejects with `wifi_required` before a download on cellular data that the user has not confirmed.
 */
export async function freeUpSpace(
  services: Services,
  request: FreeSpaceRequest,
  options: FreeSpaceOptions,
): Promise<FreeSpaceResult> {
  const { platform, changes } = services.context;
  setKeepAwake(platform, 'freeSpace', true);
  try {
    return await deleteStoredAssets(services, request, options);
  } finally {
    setKeepAwake(platform, 'freeSpace', false);
    changes.notify('localItems');
  }
}

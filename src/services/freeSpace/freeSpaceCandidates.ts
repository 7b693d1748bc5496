import { millisecondsInDay } from 'date-fns/constants';
import { chunk, sumBy } from 'es-toolkit';

import { countUnverifiedMedia, listVerifiedMedia } from '@/database/localItems/freeSpaceQueries';
import type { LocalItem } from '@/database/localItems/scanQueries';
import { throwIfAborted } from '@/lib/errors/appError';
import { toMediaKind } from '@/lib/jobs/categories';
import type { FreeSpaceAsset, FreeSpaceCandidates } from '@/lib/jobs/freeSpaceTypes';
import { raceTimeout } from '@/lib/time/timeouts';
import type { Clock } from '@/platform/clock';
import type { MediaAssetDetails } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import { NATIVE_CALL_TIMEOUT_MS } from '@/services/backup/readAsset';

/** On iOS each call loads a screen-sized image. */
const CONCURRENT_CALL_COUNT = 8;

export function getCutoffMs(clock: Clock, minAgeDays: number): number {
  return clock.getTimeMs() - minAgeDays * millisecondsInDay;
}

export function isStoredInPart(row: LocalItem, details: MediaAssetDetails): boolean {
  return details.hasUnreadableParts || (details.isLivePhoto && row.pairedContentHash === null);
}

function toAsset({ category, localId, name, sizeBytes, durationMs }: LocalItem): FreeSpaceAsset {
  return { localId, kind: toMediaKind(category), fileName: name, sizeBytes: sizeBytes ?? 0, durationMs };
}

/** Reads no content: `freeUpSpace` compares the bytes. */
export async function listFreeSpaceCandidates(
  { database, platform }: AccountContext,
  minAgeDays: number,
  signal: AbortSignal,
): Promise<FreeSpaceCandidates> {
  const cutoffMs = getCutoffMs(platform.clock, minAgeDays);
  const timeout = { clock: platform.clock, signal, timeoutMs: NATIVE_CALL_TIMEOUT_MS };
  const assets: FreeSpaceAsset[] = [];
  let partialCount = 0;
  for (const rows of chunk(await listVerifiedMedia(database, cutoffMs), CONCURRENT_CALL_COUNT)) {
    const results = await Promise.allSettled(
      rows.map((row) => raceTimeout(platform.mediaLibrary.getAssetDetails(row.localId), timeout)),
    );
    throwIfAborted(signal);
    for (const [index, row] of rows.entries()) {
      const result = results[index];
      // An iCloud-only original takes no space on the phone, and an asset without details cannot be judged.
      if (result?.status !== 'fulfilled' || result.value.isInCloud) continue;
      if (isStoredInPart(row, result.value)) partialCount += 1;
      else assets.push(toAsset(row));
    }
  }
  const unverifiedCount = await countUnverifiedMedia(database, cutoffMs);
  return { assets, totalBytes: sumBy(assets, (asset) => asset.sizeBytes), unverifiedCount, partialCount };
}

import { chunk } from 'es-toolkit';

import { listUnmeasuredMedia, recordSizes } from '@/database/localItems/scanQueries';
import { raceTimeout } from '@/lib/time/timeouts';
import { throwIfAborted } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';

import { NATIVE_CALL_TIMEOUT_MS } from './readAsset';

const ASSETS_PER_WRITE = 200;

/** Asks the library for the size of each photo and video that is not backed up. A listing has no sizes. */
export async function measureSizes(
  { database, platform }: AccountContext,
  signal: AbortSignal,
): Promise<void> {
  const timeout = { clock: platform.clock, signal, timeoutMs: NATIVE_CALL_TIMEOUT_MS };
  for (const rows of chunk(await listUnmeasuredMedia(database), ASSETS_PER_WRITE)) {
    // An asset that cannot be measured keeps an unknown size. Its backup reports the cause.
    const results = await Promise.allSettled(
      rows.map(async (row) => {
        const { sizeBytes } = await raceTimeout(platform.mediaLibrary.getAssetDetails(row.localId), timeout);
        return { ...row, sizeBytes };
      }),
    );
    throwIfAborted(signal);
    const sizes = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    // A platform that reports no size for a whole batch reports none at all.
    if (sizes.length > 0 && sizes.every(({ sizeBytes }) => sizeBytes === null)) return;
    await recordSizes(database, sizes);
  }
}

import { sql } from 'drizzle-orm';

import { isInList, replaceRows } from '@/database/bulkQueries';
import { cachedRenditions } from '@/database/schema/transfers';
import type { RenditionVariant } from '@/lib/api/generated';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';
import { getLocalCacheUri } from '@/services/settings/localCache';

export const MAX_CACHE_BYTES = 500_000_000;
/** Eviction goes this far below the limit, so that it does not run for every write. */
const EVICTED_BYTES = MAX_CACHE_BYTES / 10;

interface RenditionKey {
  blobId: string;
  variant: RenditionVariant;
}

function getFileName({ blobId, variant }: RenditionKey): string {
  return `${blobId}.${variant}`;
}

function getUri({ platform }: AccountContext, fileName: string): string {
  return `${getLocalCacheUri(platform.fileSystem)}renditions/${fileName}`;
}

/** Returns the cached ciphertext of each key, or null for a miss. The caller verifies it by decrypting. */
export async function readRenditions(
  context: AccountContext,
  keys: RenditionKey[],
): Promise<(Uint8Array | null)[]> {
  const { fileSystem, clock } = context.platform;
  const fileNames = keys.map(getFileName);
  await context.database
    .update(cachedRenditions)
    .set({ usedAtMs: clock.getTimeMs() })
    .where(isInList(cachedRenditions.fileName, fileNames));
  return Promise.all(
    fileNames.map(async (fileName) => {
      const uri = getUri(context, fileName);
      const sizeBytes = await fileSystem.getSize(uri);
      return sizeBytes === null ? null : fileSystem.readRange(uri, 0, sizeBytes);
    }),
  );
}

async function evictLeastRecentlyUsed(context: AccountContext): Promise<void> {
  const { database, platform } = context;
  const total = await database
    .select({ bytes: sql<number>`total(${cachedRenditions.sizeBytes})` })
    .from(cachedRenditions)
    .get();
  const excessBytes = (total?.bytes ?? 0) - MAX_CACHE_BYTES;
  if (excessBytes <= 0) return;
  const rows = await database.values<[string]>(sql`
    select fileName from (
      select fileName, total(sizeBytes) over (order by usedAtMs, fileName) - sizeBytes as olderBytes
      from ${cachedRenditions}
    ) where olderBytes < ${excessBytes + EVICTED_BYTES}`);
  const fileNames = rows.map(([fileName]) => fileName);
  const yieldIfDue = createTimeSlicer(platform.clock);
  for (const fileName of fileNames) {
    await yieldIfDue();
    await platform.fileSystem.remove(getUri(context, fileName));
  }
  await database.delete(cachedRenditions).where(isInList(cachedRenditions.fileName, fileNames));
}

export async function storeRenditions(
  context: AccountContext,
  renditions: (RenditionKey & { ciphertext: Uint8Array })[],
): Promise<void> {
  if (renditions.length === 0) return;
  const { fileSystem, clock } = context.platform;
  // Rows come first, so that a kill leaves no file that eviction would miss.
  const usedAtMs = clock.getTimeMs();
  const rows = renditions.map((rendition) => ({
    fileName: getFileName(rendition),
    sizeBytes: rendition.ciphertext.length,
    usedAtMs,
  }));
  await replaceRows(context.database, cachedRenditions, rows);
  for (const rendition of renditions) {
    const uri = getUri(context, getFileName(rendition));
    await fileSystem.remove(uri);
    await fileSystem.append(uri, rendition.ciphertext);
  }
  await evictLeastRecentlyUsed(context);
}

import { sql } from 'drizzle-orm';

import { FACE_MODEL_VERSION } from '@/lib/faces/embedding';

import type { QueryExecutor } from '../database';
import { unreadablePhotos } from '../schema/faces';
import type { Item } from '../schema/items';

export type PendingPhoto = Pick<Item, 'blobId' | 'contentHash' | 'wrappedKey'>;

export interface ScanProgress {
  totalCount: number;
  pendingCount: number;
}

const IS_SCANNABLE = sql`isTile = 1 and kind = 'photo' and hasPreview`;
const IS_PENDING = sql`
  not exists (
    select 1 from faceScans indexed by faceScans_version
    where faceScans.contentHash = items.contentHash and modelVersion >= ${FACE_MODEL_VERSION}
  ) and items.contentHash not in ${unreadablePhotos}`;

/** Newest first. */
export async function listPendingPhotos(executor: QueryExecutor, limit: number): Promise<PendingPhoto[]> {
  // Counting is faster than the search by date, which can then stop at the last pending photo.
  const pendingCount = sql`select count(*) from (
    select 1 from items indexed by items_content where ${IS_SCANNABLE} and ${IS_PENDING} limit ${limit})`;
  const rows = await executor.values<[string, string, string]>(sql`
    select blobId, contentHash, wrappedKey from items indexed by items_tiles
    where ${IS_SCANNABLE} and ${IS_PENDING}
    order by monthIndex desc, wallClockTimeMs desc, id desc limit (${pendingCount})`);
  return rows.map(([blobId, contentHash, wrappedKey]) => ({ blobId, contentHash, wrappedKey }));
}

export async function getScanProgress(executor: QueryExecutor): Promise<ScanProgress> {
  const [row] = await executor.values<[number, number]>(sql`
    select count(*), count(*) filter (where ${IS_PENDING})
    from items indexed by items_content where ${IS_SCANNABLE}`);
  const [totalCount = 0, pendingCount = 0] = row ?? [];
  return { totalCount, pendingCount };
}

export async function markPhotoUnreadable(executor: QueryExecutor, contentHash: string): Promise<void> {
  await executor.insert(unreadablePhotos).values({ contentHash }).onConflictDoNothing();
}

export function countUnreadablePhotos(executor: QueryExecutor): Promise<number> {
  return executor.$count(unreadablePhotos);
}

export async function clearUnreadablePhotos(executor: QueryExecutor): Promise<void> {
  await executor.delete(unreadablePhotos);
}

import { and, count, desc, sql } from 'drizzle-orm';

import { FACE_MODEL_VERSION } from '@/lib/faces/embedding';

import type { QueryExecutor } from '../database';
import { faceScans, unreadablePhotos } from '../schema/faces';
import { items, type Item } from '../schema/items';

export type PendingPhoto = Pick<Item, 'blobId' | 'contentHash' | 'wrappedKey'>;

export interface ScanProgress {
  totalCount: number;
  pendingCount: number;
}

const IS_SCANNABLE = sql`isTile = 1 and kind = 'photo' and hasPreview`;
const IS_PENDING = sql`
  not exists (
    select 1 from ${faceScans}
    where faceScans.contentHash = items.contentHash and modelVersion >= ${FACE_MODEL_VERSION}
  ) and items.contentHash not in ${unreadablePhotos}`;

/** Newest first. */
export function listPendingPhotos(executor: QueryExecutor, limit: number): Promise<PendingPhoto[]> {
  return executor
    .select({ blobId: items.blobId, contentHash: items.contentHash, wrappedKey: items.wrappedKey })
    .from(items)
    .where(and(IS_SCANNABLE, IS_PENDING))
    .orderBy(desc(items.monthIndex), desc(items.wallClockTimeMs), desc(items.id))
    .limit(limit);
}

export async function getScanProgress(executor: QueryExecutor): Promise<ScanProgress> {
  const [progress] = await executor
    .select({ totalCount: count(), pendingCount: sql<number>`count() filter (where ${IS_PENDING})` })
    .from(items)
    .where(IS_SCANNABLE);
  return progress!;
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

import { and, eq, inArray, lt, not, type SQL } from 'drizzle-orm';

import { MEDIA_CATEGORIES } from '@/lib/jobs/categories';

import type { QueryExecutor } from '../database';
import { localItems } from '../schema/jobs';
import { IS_BACKED_UP, IS_VERIFIED } from './localItemStatus';
import type { LocalItem } from './scanQueries';

function isMediaBefore(cutoffMs: number): SQL | undefined {
  return and(
    inArray(localItems.category, MEDIA_CATEGORIES),
    eq(localItems.isPresent, true),
    lt(localItems.dateMs, cutoffMs),
  );
}

/** Returns the photos and videos dated before `cutoffMs` whose stored copy passed a full check, oldest first. */
export function listVerifiedMedia(executor: QueryExecutor, cutoffMs: number): Promise<LocalItem[]> {
  return executor
    .select()
    .from(localItems)
    .where(and(isMediaBefore(cutoffMs), IS_VERIFIED))
    .orderBy(localItems.dateMs);
}

export async function countUnverifiedMedia(executor: QueryExecutor, cutoffMs: number): Promise<number> {
  return executor.$count(localItems, and(isMediaBefore(cutoffMs), IS_BACKED_UP, not(IS_VERIFIED)));
}

import { and, eq, exists, gt, isNull, lte, notExists, sql, type SQLWrapper } from 'drizzle-orm';

import { MAX_AUTOMATIC_TRANSFER_BYTES } from '@/lib/sync/syncLimits';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { type StoredContent, storedContents, syncNodes } from '../schema/files';
import { type Item, items } from '../schema/items';
import { isLiveRow } from './syncNodes';

const hasStoredContent = eq(syncNodes.sha256, storedContents.sha256);
const isSyncedContent = sql`${syncNodes.base} ->> '$.content.sha256' is ${syncNodes.sha256}
  and not coalesce(${syncNodes.base} ->> '$.isDamaged', 0)`;

export function findStoredContent(
  executor: QueryExecutor,
  sha256: string,
): Promise<StoredContent | undefined> {
  return executor.select().from(storedContents).where(eq(storedContents.sha256, sha256)).get();
}

export async function getStoredContentIds(executor: QueryExecutor): Promise<Set<string>> {
  const rows = await executor.select({ id: storedContents.id }).from(storedContents);
  return new Set(rows.map(({ id }) => id));
}

export async function saveStoredContent(executor: QueryExecutor, content: StoredContent): Promise<void> {
  await executor
    .insert(storedContents)
    .values(content)
    .onConflictDoUpdate({ target: storedContents.sha256, set: content });
}

export async function removeStoredContent(executor: QueryExecutor, id: string): Promise<void> {
  await executor.delete(storedContents).where(eq(storedContents.id, id));
}

export function removeUnreferencedContents(executor: QueryExecutor): Promise<StoredContent[]> {
  const references = executor.select({ id: syncNodes.id }).from(syncNodes).where(hasStoredContent);
  return executor.delete(storedContents).where(notExists(references)).returning();
}

function selectUnsyncedReferences(executor: QueryExecutor): SQLWrapper {
  return executor
    .select({ id: syncNodes.id })
    .from(syncNodes)
    .where(and(hasStoredContent, sql`not (${isSyncedContent})`));
}

/** Returns the contents above the automatic download limit that the server now has too. */
export function getCacheableContents(executor: QueryExecutor): Promise<StoredContent[]> {
  const isLarge = gt(storedContents.sizeBytes, MAX_AUTOMATIC_TRANSFER_BYTES);
  return executor
    .select()
    .from(storedContents)
    .where(and(isLarge, eq(storedContents.isCached, false), notExists(selectUnsyncedReferences(executor))));
}

/** Returns the cached contents that the server has since lost or found damaged. */
export function getUnsyncedCachedContents(executor: QueryExecutor): Promise<StoredContent[]> {
  return executor
    .select()
    .from(storedContents)
    .where(and(eq(storedContents.isCached, true), exists(selectUnsyncedReferences(executor))));
}

/** Returns the live files that should be on this device and are not, smallest first. */
export function getMissingFiles(executor: QueryExecutor): Promise<{ id: string; sizeBytes: number }[]> {
  return executor
    .select({ id: syncNodes.id, sizeBytes: syncNodes.sizeBytes })
    .from(syncNodes)
    .leftJoin(storedContents, hasStoredContent)
    .where(
      and(
        isLiveRow,
        isNull(storedContents.id),
        eq(syncNodes.kind, 'file'),
        lte(syncNodes.sizeBytes, MAX_AUTOMATIC_TRANSFER_BYTES),
        isSyncedContent,
      ),
    )
    .orderBy(syncNodes.sizeBytes);
}

export function getRemoteFiles(executor: QueryExecutor, ids: readonly string[]): Promise<Item[]> {
  return executor.select().from(items).where(isInList(items.id, ids));
}

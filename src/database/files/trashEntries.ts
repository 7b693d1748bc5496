import { and, desc, eq, gt, inArray, isNotNull, isNull, not, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { NodeKind } from '@/lib/files/fileNames';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { syncNodes } from '../schema/files';
import { type Item, items } from '../schema/items';

export type TrashCategory = 'files' | 'media';

export interface TrashEntry {
  id: string;
  kind: NodeKind | 'photo' | 'video';
  name: string;
  sizeBytes: number;
  deletedAtMs: number;
  /** For the thumbnail of a photo or video. */
  item: Item | null;
}

interface Page {
  offset: number;
  limit: number;
}

const isMedia = inArray(items.kind, ['photo', 'video']);

/** Returns the most recently deleted entries first. */
export function listTrashEntries(
  executor: QueryExecutor,
  category: TrashCategory,
  page: Page,
): Promise<TrashEntry[]> {
  return category === 'files' ? listDeletedNodes(executor, page) : listDeletedMedia(executor, page);
}

/** Leaves out what was deleted together with its folder, and folders that are already purged. */
async function listDeletedNodes(executor: QueryExecutor, page: Page): Promise<TrashEntry[]> {
  const parents = alias(syncNodes, 'parents');
  const deletedParent = executor
    .select({ id: parents.id })
    .from(parents)
    .where(and(eq(parents.id, syncNodes.parentId), eq(parents.deletionId, syncNodes.deletionId)));
  const { id, kind, local, sizeBytes, deletedAtMs } = syncNodes;
  const rows = await executor
    .select({ id, kind, local, sizeBytes, deletedAtMs })
    .from(syncNodes)
    .where(and(gt(deletedAtMs, 0), notExists(deletedParent)))
    .orderBy(desc(deletedAtMs), syncNodes.sortKey, id)
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(({ local: { name }, ...row }) => ({
    ...row,
    name,
    deletedAtMs: row.deletedAtMs ?? 0,
    item: null,
  }));
}

/** Returns one entry for each content that has left the gallery. */
async function listDeletedMedia(executor: QueryExecutor, page: Page): Promise<TrashEntry[]> {
  const tiles = alias(items, 'tiles');
  const liveTile = executor
    .select({ id: tiles.id })
    .from(tiles)
    .where(and(eq(tiles.contentHash, items.contentHash), eq(tiles.isTile, true)));
  const rows = await executor
    .select()
    .from(items)
    .where(and(isMedia, isNotNull(items.deletedAtMs), eq(items.isLivePhotoVideo, false), notExists(liveTile)))
    .groupBy(items.contentHash)
    .orderBy(desc(items.deletedAtMs), desc(items.wallClockTimeMs), items.contentHash)
    .limit(page.limit)
    .offset(page.offset);
  return rows.map((item) => ({
    id: item.id,
    kind: item.kind === 'video' ? 'video' : 'photo',
    name: item.name,
    sizeBytes: item.sizeBytes,
    deletedAtMs: item.deletedAtMs ?? 0,
    item,
  }));
}

export interface MediaReference {
  id: string;
  kind: string;
  contentHash: string;
  deletedAtMs: number | null;
  pairedItemId: string | null;
}

/** Returns every photo and video item that has the content of one of `itemIds`. */
export function getMediaReferences(
  executor: QueryExecutor,
  itemIds: readonly string[],
): Promise<MediaReference[]> {
  const { id, kind, contentHash, deletedAtMs, pairedItemId } = items;
  const hashes = executor.select({ contentHash }).from(items).where(isInList(id, itemIds));
  return executor
    .select({ id, kind, contentHash, deletedAtMs, pairedItemId })
    .from(items)
    .where(and(inArray(contentHash, hashes), isMedia));
}

/** Returns the ids of those `videoIds` that a live photo outside `photoIds` is paired with. */
export async function getSharedPairIds(
  executor: QueryExecutor,
  videoIds: readonly string[],
  photoIds: readonly string[],
): Promise<Set<string | null>> {
  if (videoIds.length === 0) return new Set();
  const rows = await executor
    .select({ pairedItemId: items.pairedItemId })
    .from(items)
    .where(
      and(
        eq(items.kind, 'photo'),
        isNull(items.deletedAtMs),
        isInList(items.pairedItemId, videoIds),
        not(isInList(items.id, photoIds)),
      ),
    );
  return new Set(rows.map((row) => row.pairedItemId));
}

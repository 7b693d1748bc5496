import { sql } from 'drizzle-orm';

import { isInList, replaceRows } from '../bulkQueries';
import type { Database, QueryExecutor } from '../database';
import {
  faceClusters,
  folders,
  items,
  rejectedRows,
  tombstones,
  type Folder,
  type Item,
} from '../schema/items';
import { feedCursor, feedGeneration, feedRevision, isFeedComplete } from './feedProperties';

export interface MirrorRows {
  items: Item[];
  folders: Folder[];
  faceClusters: (typeof faceClusters.$inferSelect)[];
  tombstones: (typeof tombstones.$inferSelect)[];
  rejectedRows: (typeof rejectedRows.$inferSelect)[];
}

export interface FeedPosition {
  cursor: string;
  revision: number;
  hasMore: boolean;
}

/** Returns the stored version of each item, folder and face cluster among `ids`. */
export async function getStoredVersions(
  executor: QueryExecutor,
  ids: string[],
): Promise<Map<string, number>> {
  const versions = new Map<string, number>();
  for (const table of [items, folders, faceClusters]) {
    const rows = await executor
      .select({ id: table.id, version: table.version })
      .from(table)
      .where(isInList(table.id, ids));
    for (const row of rows) versions.set(row.id, row.version);
  }
  return versions;
}

/**
 * Picks the tile of each content: the item with the earliest date, because a restored copy can carry
 * the date of its restore. Content that is a Live Photo's video on any device gets no tile.
 */
async function updateTiles(executor: QueryExecutor, contentHashes: string[]): Promise<void> {
  await executor.run(sql`
    update items set isTile = not isLivePhotoVideo and id is (
      select id from items as other indexed by items_content
      where other.contentHash = items.contentHash and kind in ('photo', 'video') and deletedAtMs is null
      order by isLivePhotoVideo desc, wallClockTimeMs, id limit 1
    ) where ${isInList(items.contentHash, contentHashes)}`);
}

/** Stores rows together with the position after them, so that a kill skips none. */
export async function writeMirrorRows(
  database: Database,
  rows: MirrorRows,
  position: FeedPosition,
): Promise<void> {
  const purgedIds = rows.tombstones.map((row) => row.id);
  const acceptedIds = [...rows.items, ...rows.folders, ...rows.faceClusters, ...rows.tombstones].map(
    (row) => row.id,
  );
  const mediaHashes = [...rows.items, ...rows.tombstones].flatMap(({ kind, contentHash }) =>
    contentHash && (kind === 'photo' || kind === 'video') ? [contentHash] : [],
  );
  await database.transaction(async (transaction) => {
    await replaceRows(transaction, items, rows.items);
    await replaceRows(transaction, folders, rows.folders);
    await replaceRows(transaction, faceClusters, rows.faceClusters);
    await replaceRows(transaction, tombstones, rows.tombstones);
    await replaceRows(transaction, rejectedRows, rows.rejectedRows);
    await transaction.delete(rejectedRows).where(isInList(rejectedRows.id, acceptedIds));
    await transaction.delete(items).where(isInList(items.id, purgedIds));
    await transaction.delete(folders).where(isInList(folders.id, purgedIds));
    await updateTiles(transaction, mediaHashes);
    await feedCursor.set(transaction, position.cursor);
    await feedRevision.set(transaction, position.revision);
    await isFeedComplete.set(transaction, !position.hasMore);
  });
}

/** Empties the mirror and starts its next generation. */
export async function resetMirror(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const table of [items, folders, faceClusters, tombstones, rejectedRows])
      await transaction.delete(table);
    await feedCursor.remove(transaction);
    await feedRevision.remove(transaction);
    await isFeedComplete.set(transaction, false);
    await feedGeneration.set(transaction, ((await feedGeneration.get(transaction)) ?? 0) + 1);
  });
}

import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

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

/** The rows of a statement are serialized without yielding. */
const ITEMS_PER_STATEMENT = 500;

export interface MirrorRows {
  items: Item[];
  folders: Folder[];
  faceClusters: (typeof faceClusters.$inferSelect)[];
  tombstones: (typeof tombstones.$inferSelect)[];
  rejectedRows: (typeof rejectedRows.$inferSelect)[];
}

export type VersionedTable = typeof items | typeof folders | typeof faceClusters;

interface FeedPosition {
  cursor: string;
  revision: number;
  hasMore: boolean;
}

export interface RowVersion {
  id: string;
  version: number;
  /** Only an item has one. */
  contentHash?: string;
}

/** Returns the stored version of each of `rows` that `table` has. That of a tombstone is above every other. */
export async function getStoredVersions(
  executor: QueryExecutor,
  table: VersionedTable,
  rows: { id: string }[],
): Promise<Map<string, RowVersion>> {
  if (rows.length === 0) return new Map();
  const ids = rows.map((row) => row.id);
  const storedRows: RowVersion[] = await executor
    .select({
      id: table.id,
      version: table.version,
      ...(table === items && { contentHash: items.contentHash }),
    })
    .from(table)
    .where(isInList(table.id, ids));
  const purgedRows = await executor
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(isInList(tombstones.id, ids));
  const versions = [...storedRows, ...purgedRows.map(({ id }) => ({ id, version: Infinity }))];
  return new Map(versions.map((row) => [row.id, row]));
}

/**
 * The tile of a content is the item with the earliest date, because a restored copy can carry the date of its
 * restore. Content that is a Live Photo's video on any device gets no tile.
 */
const IS_TILE = sql`(not isLivePhotoVideo and id is (
  select id from items as other indexed by items_content
  where other.contentHash = items.contentHash and kind in ('photo', 'video') and deletedAtMs is null
  order by isLivePhotoVideo desc, wallClockTimeMs, id limit 1))`;

/** Writes only the rows whose `isTile` is wrong, which few are in a first read of the feed. */
async function updateTiles(executor: QueryExecutor, contentHashes: string[]): Promise<void> {
  await executor.run(sql`
    update items set isTile = not isTile
    where ${isInList(items.contentHash, contentHashes)} and isTile <> ${IS_TILE}`);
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
    for (const slice of chunk(rows.items, ITEMS_PER_STATEMENT)) await replaceRows(transaction, items, slice);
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

import { and, asc, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import { TILES_PER_PAGE, type MonthSummary, type TileScope } from '@/lib/gallery/tileScope';

import type { QueryExecutor } from '../database';
import { showsPerson } from '../faces/personQueries';
import { items, type Item } from '../schema/items';

const SORT_COLUMNS = [items.monthIndex, items.wallClockTimeMs, items.id];

// SQLite uses a partial index only where a query repeats the index's condition literally.
const IS_TILE = sql`isTile = 1`;
const IS_DEVICE_TILE = sql`kind in ('photo', 'video') and deletedAtMs is null and isLivePhotoVideo = 0`;

function matchScope(scope: TileScope): SQL {
  switch (scope.type) {
    case 'all':
      return IS_TILE;
    case 'device':
      return sql`deviceId = ${scope.deviceId} and ${IS_DEVICE_TILE}`;
    case 'person':
      return sql`${IS_TILE} and ${showsPerson(scope.personId)}`;
  }
}

/** Newest first. */
export function listMonths(executor: QueryExecutor, scope: TileScope): Promise<MonthSummary[]> {
  return executor
    .select({ monthIndex: items.monthIndex, tileCount: count() })
    .from(items)
    .where(matchScope(scope))
    .groupBy(items.monthIndex)
    .orderBy(desc(items.monthIndex));
}

export function listTilePage(
  executor: QueryExecutor,
  scope: TileScope,
  monthIndex: number,
  pageIndex: number,
): Promise<Item[]> {
  return executor
    .select()
    .from(items)
    .where(and(matchScope(scope), eq(items.monthIndex, monthIndex)))
    .orderBy(...SORT_COLUMNS.map(desc))
    .limit(TILES_PER_PAGE)
    .offset(pageIndex * TILES_PER_PAGE);
}

export function listMonthTiles(
  executor: QueryExecutor,
  scope: TileScope,
  monthIndex: number,
): Promise<Pick<Item, 'id' | 'kind' | 'monthIndex'>[]> {
  return executor
    .select({ id: items.id, kind: items.kind, monthIndex: items.monthIndex })
    .from(items)
    .where(and(matchScope(scope), eq(items.monthIndex, monthIndex)));
}

/** Returns up to `radius` tiles on each side of `anchor`, and the anchor if it is still a tile, newest first. */
export async function listTilesAround(
  executor: QueryExecutor,
  scope: TileScope,
  anchor: Item,
  radius: number,
): Promise<Item[]> {
  const sortKey = sql`(${sql.join(SORT_COLUMNS, sql`, `)})`;
  const anchorKey = sql`(${anchor.monthIndex}, ${anchor.wallClockTimeMs}, ${anchor.id})`;
  const newerTiles = await executor
    .select()
    .from(items)
    .where(and(matchScope(scope), sql`${sortKey} > ${anchorKey}`))
    .orderBy(...SORT_COLUMNS.map(asc))
    .limit(radius);
  const olderTiles = await executor
    .select()
    .from(items)
    .where(and(matchScope(scope), sql`${sortKey} <= ${anchorKey}`))
    .orderBy(...SORT_COLUMNS.map(desc))
    .limit(radius + 1);
  return [...newerTiles.reverse(), ...olderTiles];
}

export async function listDeviceIdsWithTiles(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor.selectDistinct({ deviceId: items.deviceId }).from(items).where(IS_DEVICE_TILE);
  return rows.map(({ deviceId }) => deviceId);
}

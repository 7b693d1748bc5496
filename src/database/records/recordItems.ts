import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { RecordKind, RecordSummary } from '@/lib/records/recordSummary';

import type { QueryExecutor } from '../database';
import { readItems } from '../items/itemQueries';
import { items, type Item } from '../schema/items';
import { records } from '../schema/records';

function isLiveRecord(kind: RecordKind): SQL | undefined {
  return and(eq(items.kind, kind), isNull(items.deletedAtMs));
}

/** Keeps one item for each content among those that match `condition`. */
function isFirstOfContent(condition: SQL | undefined): SQL {
  return sql`rowid in (select min(rowid) from ${items} where ${condition} group by contentHash)`;
}

/** The most recently written come first. */
export async function listDeviceItems(
  executor: QueryExecutor,
  kind: RecordKind,
  deviceId: string,
): Promise<Item[]> {
  const deviceItems = await readItems(executor, and(isLiveRecord(kind), eq(items.deviceId, deviceId)));
  return deviceItems.sort((first, second) => second.revision - first.revision);
}

export function listHoldingDevices(
  executor: QueryExecutor,
  kind: RecordKind,
): Promise<Pick<Item, 'contentHash' | 'deviceId'>[]> {
  return executor
    .select({ contentHash: items.contentHash, deviceId: items.deviceId })
    .from(items)
    .where(isLiveRecord(kind));
}

/** One item for each content. */
export async function listDistinctItems(executor: QueryExecutor, kind: RecordKind): Promise<Item[]> {
  return sortBy(await readItems(executor, isFirstOfContent(isLiveRecord(kind))), ['searchText']);
}

/** One item for each content that the index does not hold yet. */
export function listUnindexedItems(executor: QueryExecutor, kind: RecordKind): Promise<Item[]> {
  const isUnindexed = sql`${items.contentHash} not in (select contentHash from ${records})`;
  return readItems(executor, isFirstOfContent(and(isLiveRecord(kind), isUnindexed)));
}

export interface RecordListRow {
  itemId: string;
  contentHash: string;
  name: string;
  sortKey: string;
  /** The start of an event, with dates and floating times read as UTC. */
  timeMs: number;
  /** Null until the content has been downloaded. */
  summary: RecordSummary | null;
}

/** Lists each content once, by name. A row must contain each of `searchWords`. */
export function listRecordRows(
  executor: QueryExecutor,
  kind: RecordKind,
  searchWords: string[],
): Promise<RecordListRow[]> {
  const matches = searchWords.map((word) =>
    or(sql`instr(${items.searchText}, ${word}) > 0`, sql`instr(${records.searchText}, ${word}) > 0`),
  );
  return executor
    .select({
      itemId: items.id,
      contentHash: items.contentHash,
      name: items.name,
      sortKey: items.searchText,
      timeMs: items.wallClockTimeMs,
      summary: records.summary,
    })
    .from(items)
    .leftJoin(records, eq(records.contentHash, items.contentHash))
    .where(and(isLiveRecord(kind), ...matches))
    .groupBy(items.contentHash)
    .orderBy(items.searchText);
}

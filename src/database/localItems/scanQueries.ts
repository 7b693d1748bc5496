import { and, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import { MEDIA_CATEGORIES, type Category } from '@/lib/jobs/categories';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { localItems } from '../schema/jobs';
import { NEEDS_BACKUP } from './localItemStatus';

export type LocalItem = typeof localItems.$inferSelect;

export type ScannedRow = Pick<
  typeof localItems.$inferInsert,
  (typeof SCANNED_COLUMNS)[number] | 'localId' | 'sizeBytes'
>;

const SCANNED_COLUMNS = [
  'fingerprint',
  'name',
  'detail',
  'searchText',
  'dateMs',
  'modifiedAtMs',
  'width',
  'height',
  'durationMs',
] as const;

/** A change of fingerprint voids what was learned by reading the content. */
const CONTENT_COLUMNS = ['contentHash', 'pairedContentHash', 'errorCode', 'sizeBytes'];

/** Returns the fingerprint of each row that the last scan listed, by local id. */
export async function getPresentFingerprints(
  executor: QueryExecutor,
  category: Category,
): Promise<Map<string, string>> {
  // One JSON value crosses the native boundary several times faster than a row per item.
  const [row] = await executor.values<[string]>(sql`
    select json_group_array(json_array(localId, fingerprint)) from ${localItems}
    where category = ${category} and isPresent = 1`);
  return new Map(JSON.parse(row?.[0] ?? '[]') as [string, string][]);
}

export async function upsertScannedRows(
  executor: QueryExecutor,
  category: Category,
  rows: ScannedRow[],
): Promise<void> {
  const values = SCANNED_COLUMNS.map((column) => `value ->> '${column}'`);
  const updates = [
    ...SCANNED_COLUMNS.map((column) => `${column} = excluded.${column}`),
    ...CONTENT_COLUMNS.map(
      (column) => `${column} = iif(fingerprint = excluded.fingerprint, ${column}, excluded.${column})`,
    ),
    'isSkipped = isSkipped and fingerprint = excluded.fingerprint',
  ];
  await executor.run(sql`
    insert into ${localItems} (category, localId, sizeBytes, ${sql.raw(SCANNED_COLUMNS.join(', '))})
    select ${category}, value ->> 'localId', value ->> 'sizeBytes', ${sql.raw(values.join(', '))}
    from json_each(${JSON.stringify(rows)}) where true
    on conflict do update set isPresent = true, ${sql.raw(updates.join(', '))}`);
}

export async function updateLocalItems(
  executor: QueryExecutor,
  category: Category,
  localIds: string[],
  changes: Partial<LocalItem>,
): Promise<void> {
  if (localIds.length === 0) return;
  await executor
    .update(localItems)
    .set(changes)
    .where(and(sql`+${localItems.category} = ${category}`, isInList(localItems.localId, localIds)));
}

/** Materialized, because SQLite would otherwise parse the whole list once for each row of the table. */
function withChanges(rows: Pick<LocalItem, 'category' | 'localId'>[]): SQL {
  return sql`with changes as materialized (
    select value ->> 'localId' as changedId, value ->> 'category' as changedCategory, value
    from json_each(${JSON.stringify(rows)}))`;
}

const FROM_CHANGES = sql`from changes where localId = changedId and +category = changedCategory`;

export type LocalItemUpdate = Pick<LocalItem, 'localId' | 'fingerprint'> &
  Partial<Pick<LocalItem, 'contentHash' | 'pairedContentHash' | 'itemId' | 'sizeBytes' | 'errorCode'>>;

/** Stores what reading each item showed, unless a scan has found another fingerprint in the meantime. */
export async function recordReadResults(
  executor: QueryExecutor,
  category: Category,
  updates: LocalItemUpdate[],
): Promise<void> {
  await executor.run(sql`
    ${withChanges(updates.map((update) => ({ ...update, category })))}
    update ${localItems} set
      pairedContentHash = iif(value ->> 'contentHash' is null, pairedContentHash, value ->> 'pairedContentHash'),
      contentHash = coalesce(value ->> 'contentHash', contentHash),
      itemId = coalesce(value ->> 'itemId', itemId),
      sizeBytes = coalesce(value ->> 'sizeBytes', sizeBytes),
      errorCode = value ->> 'errorCode',
      isSkipped = isSkipped and value ->> 'itemId' is null
    ${FROM_CHANGES} and fingerprint = value ->> 'fingerprint'`);
}

export function listUnmeasuredMedia(
  executor: QueryExecutor,
): Promise<Pick<LocalItem, 'category' | 'localId'>[]> {
  return executor
    .select({ category: localItems.category, localId: localItems.localId })
    .from(localItems)
    .where(
      and(
        inArray(localItems.category, MEDIA_CATEGORIES),
        eq(localItems.isPresent, true),
        isNull(localItems.sizeBytes),
        NEEDS_BACKUP,
      ),
    )
    .orderBy(desc(localItems.dateMs));
}

export async function recordSizes(
  executor: QueryExecutor,
  sizes: Pick<LocalItem, 'category' | 'localId' | 'sizeBytes'>[],
): Promise<void> {
  await executor.run(sql`
    ${withChanges(sizes)} update ${localItems} set sizeBytes = value ->> 'sizeBytes' ${FROM_CHANGES}`);
}

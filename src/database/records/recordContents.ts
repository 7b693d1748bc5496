import { and, eq, not, notInArray } from 'drizzle-orm';

import type { RecordKind } from '@/lib/records/recordSummary';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { items } from '../schema/items';
import { records, restoredRecords, type RestoredRecord } from '../schema/records';

export async function getRecordJsonByHash(
  executor: QueryExecutor,
  contentHashes: string[],
): Promise<Map<string, string>> {
  const rows = await executor
    .select({ contentHash: records.contentHash, json: records.json })
    .from(records)
    .where(isInList(records.contentHash, contentHashes));
  return new Map(rows.map(({ contentHash, json }) => [contentHash, json]));
}

export async function listRecordHashes(executor: QueryExecutor, kind: RecordKind): Promise<Set<string>> {
  const rows = await executor
    .select({ contentHash: records.contentHash })
    .from(records)
    .where(eq(records.kind, kind));
  return new Set(rows.map(({ contentHash }) => contentHash));
}

/** Removes the content that neither the account, a restored record nor `scannedHashes` refers to. */
export async function removeUnusedRecords(
  executor: QueryExecutor,
  kind: RecordKind,
  scannedHashes: string[],
): Promise<void> {
  await executor
    .delete(records)
    .where(
      and(
        eq(records.kind, kind),
        not(isInList(records.contentHash, scannedHashes)),
        notInArray(
          records.contentHash,
          executor.select({ hash: items.contentHash }).from(items).where(eq(items.kind, kind)),
        ),
        notInArray(
          records.contentHash,
          executor.select({ hash: restoredRecords.originalHash }).from(restoredRecords),
        ),
      ),
    );
}

export async function getRestoredRecordsById(
  executor: QueryExecutor,
  kind: RecordKind,
): Promise<Map<string, RestoredRecord>> {
  const rows = await executor.select().from(restoredRecords).where(eq(restoredRecords.kind, kind));
  return new Map(rows.map((row) => [row.localId, row]));
}

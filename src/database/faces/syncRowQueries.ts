import { eq, gt, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../database';
import { defineProperty } from '../properties';
import { faceSyncRows } from '../schema/faces';
import { faceClusters } from '../schema/items';

export type FaceSyncRow = typeof faceSyncRows.$inferSelect;

/** The `feedGeneration` that each `syncedVersion` belongs to. */
export const faceSyncGeneration = defineProperty<number>('faceSyncGeneration');

export async function markRowsChanged(executor: QueryExecutor, ids: string[]): Promise<void> {
  await executor.run(sql`
    insert into ${faceSyncRows} (id, pendingChangeCount)
    select distinct value, 1 from json_each(${JSON.stringify(ids)}) where true
    on conflict do update set pendingChangeCount = pendingChangeCount + 1`);
}

export async function markAllRowsUnsynced(executor: QueryExecutor): Promise<void> {
  await executor
    .update(faceSyncRows)
    .set({ syncedVersion: 0, pendingChangeCount: sql`pendingChangeCount + 1` });
}

/** Records that the local tables include `version`, and that the server has `pushedChangeCount` more changes. */
export async function markRowSynced(
  executor: QueryExecutor,
  id: string,
  version: number,
  pushedChangeCount = 0,
): Promise<void> {
  await executor
    .insert(faceSyncRows)
    .values({ id, syncedVersion: version })
    .onConflictDoUpdate({
      target: faceSyncRows.id,
      set: {
        syncedVersion: sql`max(syncedVersion, ${version})`,
        pendingChangeCount: sql`pendingChangeCount - ${pushedChangeCount}`,
      },
    });
}

export function listChangedRows(executor: QueryExecutor): Promise<FaceSyncRow[]> {
  return executor.select().from(faceSyncRows).where(gt(faceSyncRows.pendingChangeCount, 0));
}

export async function listIdsToImport(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor
    .select({ id: faceClusters.id })
    .from(faceClusters)
    .leftJoin(faceSyncRows, eq(faceSyncRows.id, faceClusters.id))
    .where(gt(faceClusters.version, sql`coalesce(${faceSyncRows.syncedVersion}, 0)`))
    .orderBy(faceClusters.revision);
  return rows.map(({ id }) => id);
}

export function findMirroredRow(
  executor: QueryExecutor,
  id: string,
): Promise<typeof faceClusters.$inferSelect | undefined> {
  return executor.select().from(faceClusters).where(eq(faceClusters.id, id)).get();
}

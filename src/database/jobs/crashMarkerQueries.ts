import { and, eq, inArray } from 'drizzle-orm';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { crashMarkers, jobItems } from '../schema/jobs';

type CrashMarker = typeof crashMarkers.$inferSelect;

export function listCrashMarkers(executor: QueryExecutor): Promise<CrashMarker[]> {
  return executor.select().from(crashMarkers);
}

export async function setCrashMarker(executor: QueryExecutor, marker: CrashMarker): Promise<void> {
  await executor
    .insert(crashMarkers)
    .values(marker)
    .onConflictDoUpdate({ target: [crashMarkers.itemKey, crashMarkers.stage], set: marker });
}

export async function removeCrashMarker(
  executor: QueryExecutor,
  itemKey: string,
  stage: string,
): Promise<void> {
  await executor
    .delete(crashMarkers)
    .where(and(eq(crashMarkers.itemKey, itemKey), eq(crashMarkers.stage, stage)));
}

export async function removeCrashMarkersOfKeys(executor: QueryExecutor, itemKeys: string[]): Promise<void> {
  await executor.delete(crashMarkers).where(isInList(crashMarkers.itemKey, itemKeys));
}

export async function removeCrashMarkersOfJob(executor: QueryExecutor, jobId: string): Promise<void> {
  const itemKeys = executor
    .select({ itemKey: jobItems.itemKey })
    .from(jobItems)
    .where(eq(jobItems.jobId, jobId));
  await executor.delete(crashMarkers).where(inArray(crashMarkers.itemKey, itemKeys));
}

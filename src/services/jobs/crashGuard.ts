import { Semaphore } from 'async-mutex';

import type { Database } from '@/database/database';
import { listCrashMarkers, removeCrashMarker, setCrashMarker } from '@/database/jobs/crashMarkerQueries';
import { AppError } from '@/lib/errors/appError';

const MAX_CRASH_COUNT = 2;
const MAX_CONCURRENT_CALLS = 8;

export type CrashStage = 'read' | 'render' | 'save';

/** Runs a native call that could kill the process. Rejects with `crashed_repeatedly` once it has done so twice. */
export type CrashGuard = <Result>(
  itemKey: string,
  stage: CrashStage,
  call: () => Promise<Result>,
) => Promise<Result>;

export async function createCrashGuard(database: Database): Promise<CrashGuard> {
  const markers = await listCrashMarkers(database);
  const semaphore = new Semaphore(MAX_CONCURRENT_CALLS);

  return async (itemKey, stage, call) => {
    const crashCount =
      markers.find((marker) => marker.itemKey === itemKey && marker.stage === stage)?.attemptCount ?? 0;
    if (crashCount >= MAX_CRASH_COUNT) {
      throw new AppError('crashed_repeatedly', `The process died ${crashCount} times in stage=${stage}`);
    }
    // A suspect runs alone, so that a second crash blames no item that merely ran beside it.
    const weight = crashCount > 0 ? MAX_CONCURRENT_CALLS : 1;
    return semaphore.runExclusive(async () => {
      await database.writeWithoutSync((executor) =>
        setCrashMarker(executor, { itemKey, stage, attemptCount: crashCount + 1 }),
      );
      try {
        return await call();
      } finally {
        await database.writeWithoutSync((executor) => removeCrashMarker(executor, itemKey, stage));
      }
    }, weight);
  };
}

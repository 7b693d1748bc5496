import { hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import { createSerialTask } from '@/lib/time/serialTask';
import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';
import type { FeedReader } from '@/services/feed/feedReader';
import { createRetryTimer } from '@/services/sync/retryTimer';
import { isInterruption, isTransientError } from '@/services/transfer/transferOptions';

import { importFaceRows } from './importFaceRows';
import { pushFaceRows } from './pushFaceRows';

const MAX_ATTEMPT_COUNT = 3;

/** Exchanges scans, names and corrections with the account's other devices. They are small, so any network will do. */
export interface FaceSync {
  syncAll(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createFaceSync(context: AccountContext, { feed }: { feed: FeedReader }): FaceSync {
  const { changes, platform, signal } = context;
  const retryTimer = createRetryTimer(platform.clock, scheduleSync);
  let unsubscribers: Unsubscribe[] = [];

  const syncTask = createSerialTask(async () => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      throwIfAborted(signal);
      try {
        if (await importFaceRows(context)) await pushFaceRows(context);
        return;
      } catch (error) {
        if (!hasErrorCode(error, 'version_conflict') || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        await feed.pull();
      }
    }
  });

  function scheduleSync(): void {
    syncTask.run().catch((error: unknown) => {
      if (signal.aborted) return;
      if (isTransientError(error) || hasErrorCode(error, 'version_conflict')) retryTimer.schedule();
      else if (!isInterruption(error)) platform.reportError(error);
    });
  }

  return {
    syncAll: syncTask.run,
    start() {
      unsubscribers = [
        changes.subscribe((topic) => (topic === 'people' || topic === 'items') && scheduleSync()),
        feed.state.subscribe(({ hasLoaded }, previous) => hasLoaded && !previous.hasLoaded && scheduleSync()),
        platform.network.addChangeListener((connectionType) => connectionType !== 'none' && scheduleSync()),
      ];
      scheduleSync();
    },
    async stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      retryTimer.cancel();
      await syncTask.waitUntilIdle();
    },
  };
}

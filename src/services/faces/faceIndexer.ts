import { once } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { clearUnreadablePhotos } from '@/database/faces/pendingPhotoQueries';
import { AppError, getErrorCode, hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { createSerialTask } from '@/lib/time/serialTask';
import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';
import type { ChangeTopic } from '@/services/account/changeNotifier';
import type { FeedReader } from '@/services/feed/feedReader';
import type { JobRunner } from '@/services/jobs/jobRunner';
import { createRetryTimer } from '@/services/sync/retryTimer';
import { isInterruption, isTransientError } from '@/services/transfer/transferOptions';

import { createClusterer } from './clusterer';
import { indexPhotos } from './indexPhotos';

const TRIGGER_TOPICS: ChangeTopic[] = ['items', 'jobs', 'people'];

export interface FaceIndexerState {
  isWaitingForJob: boolean;
  /** Why the last run failed. */
  errorCode: ErrorCode | null;
}

/** Finds and clusters faces while no job runs, and the phone is charging or the user waits for the result. */
export interface FaceIndexer {
  state: StoreApi<FaceIndexerState>;
  /** Resolves when every photo is scanned, or when the conditions no longer hold. */
  indexAll(): Promise<void>;
  /** Allows indexing in the foreground without a charger, until the returned function is called. */
  allowOnBattery(): Unsubscribe;
  start(): void;
  stop(): Promise<void>;
}

export function createFaceIndexer(
  context: AccountContext,
  { feed, jobs }: { feed: FeedReader; jobs: JobRunner },
): FaceIndexer {
  const { changes, database, platform, settings, signal } = context;
  const state = createStore<FaceIndexerState>(() => ({ isWaitingForJob: false, errorCode: null }));
  const clusterer = createClusterer(context);
  const retryTimer = createRetryTimer(platform.clock, scheduleIndexing);
  const retryUnreadablePhotos = once(() => clearUnreadablePhotos(database));
  let batteryAllowanceCount = 0;
  let unsubscribers: Unsubscribe[] = [];

  async function checkConditions(): Promise<void> {
    throwIfAborted(signal);
    const isWaitingForJob = jobs.state.getState().currentJob?.state === 'running';
    if (isWaitingForJob !== state.getState().isWaitingForJob) state.setState({ isWaitingForJob });
    const isBatteryAllowed = batteryAllowanceCount > 0 && platform.appLifecycle.getState() === 'active';
    if (isWaitingForJob || !(isBatteryAllowed || (await platform.power.isCharging()))) {
      throw new AppError(
        'aborted',
        `Indexing waits for a job or a charger: isWaitingForJob=${isWaitingForJob}`,
      );
    }
  }

  const indexingTask = createSerialTask(async () => {
    try {
      await checkConditions();
      await retryUnreadablePhotos();
      state.setState({ errorCode: null });
      await indexPhotos({ context, clusterer, checkConditions });
    } catch (error) {
      if (hasErrorCode(error, 'aborted')) return;
      state.setState({ errorCode: getErrorCode(error) });
      throw error;
    }
  });

  function scheduleIndexing(): void {
    indexingTask.run().catch((error: unknown) => {
      if (signal.aborted) return;
      if (isTransientError(error)) retryTimer.schedule();
      else if (!isInterruption(error)) platform.reportError(error);
    });
  }

  return {
    state,
    indexAll: indexingTask.run,
    allowOnBattery() {
      batteryAllowanceCount += 1;
      scheduleIndexing();
      return () => void (batteryAllowanceCount -= 1);
    },
    start() {
      unsubscribers = [
        changes.subscribe((topic) => TRIGGER_TOPICS.includes(topic) && scheduleIndexing()),
        feed.state.subscribe(
          ({ hasLoaded }, previous) => hasLoaded && !previous.hasLoaded && scheduleIndexing(),
        ),
        settings.subscribe(scheduleIndexing),
        platform.appLifecycle.addChangeListener(scheduleIndexing),
        platform.network.addChangeListener(scheduleIndexing),
        platform.power.addChargingListener(scheduleIndexing),
      ];
      scheduleIndexing();
    },
    async stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      retryTimer.cancel();
      await indexingTask.waitUntilIdle();
    },
  };
}

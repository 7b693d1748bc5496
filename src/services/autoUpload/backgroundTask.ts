import { raceAbort } from '@/lib/time/timeouts';
import type { AccountServices } from '@/services/account/accountServices';
import type { AppServices } from '@/services/appServices';
import { isInterruption } from '@/services/transfer/transferOptions';

/** Neither system warns before it ends the task. Android allows ten minutes, and iOS a few. */
const DEADLINES_MS = { android: 9 * 60_000, ios: 4 * 60_000 };

function listSteps(services: AccountServices): (() => Promise<void>)[] {
  const { feed, autoUpload, jobs, fileSync, faceIndexer, faceSync } = services;
  return [
    feed.pull,
    autoUpload.checkLibrary,
    jobs.retryWaitingJobs,
    fileSync.syncAll,
    jobs.waitUntilIdle,
    faceIndexer.indexAll,
    faceSync.syncAll,
  ];
}

/**
 * The body of the periodic task: reads the feed, queues new media, runs jobs, syncs files and indexes faces.
 * Every finished part and item is already saved, so the deadline loses only the requests in flight.
 */
export async function runBackgroundTask(app: AppServices): Promise<void> {
  const { platform, session } = app;
  const deadline = new AbortController();
  const cancelTimer = platform.clock.startTimer(DEADLINES_MS[platform.deviceInfo.operatingSystem], () =>
    deadline.abort(),
  );

  async function runStep(step: () => Promise<void>): Promise<void> {
    try {
      if (!deadline.signal.aborted) await raceAbort(step(), deadline.signal);
    } catch (error) {
      if (!isInterruption(error)) platform.reportError(error);
    }
  }

  await runStep(app.launch);
  await runStep(session.checkDevice);
  const state = session.state.getState();
  // Any other status includes a locked secure store, in which case a later run does the work.
  if (state.status === 'signedIn') {
    for (const step of listSteps(state.services)) await runStep(step);
    if (platform.appLifecycle.getState() === 'background') {
      await state.services.jobs.suspend();
      await state.services.jobs.waitUntilIdle();
    }
  }
  cancelTimer();
}

import type { StoreApi } from 'zustand/vanilla';

import { isManualJob } from '@/lib/jobs/jobPolicy';
import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';
import { setKeepAwake } from '@/services/deviceResources/keepAwake';

import type { JobsState } from './jobStore';

/** An operator can raise the quota, which no feed entry announces. */
const QUOTA_CHECK_INTERVAL_MS = 60_000;

interface JobActions {
  retryWaitingJobs(): Promise<void>;
  retryNow(): Promise<void>;
  resumeIfQuotaFreed(): Promise<void>;
}

function isManualJobRunning({ currentJob }: JobsState): boolean {
  return currentJob?.state === 'running' && isManualJob(currentJob.type);
}

/** Reacts to everything that lets a job start or forces it to stop, until the session ends. */
export function watchJobConditions(
  context: AccountContext,
  state: StoreApi<JobsState>,
  actions: JobActions,
): void {
  const { platform, settings, changes, signal } = context;
  let cancelQuotaTimer: Unsubscribe;

  function runAction(action: () => Promise<void>): void {
    action().catch((error: unknown) => signal.aborted || platform.reportError(error));
  }

  function startQuotaTimer(): void {
    cancelQuotaTimer = platform.clock.startTimer(QUOTA_CHECK_INTERVAL_MS, () => {
      runAction(actions.resumeIfQuotaFreed);
      startQuotaTimer();
    });
  }

  const subscriptions = [
    platform.network.addChangeListener(() => runAction(actions.retryNow)),
    platform.appLifecycle.addChangeListener(
      (appState) => appState === 'active' && runAction(actions.retryWaitingJobs),
    ),
    settings.subscribe(
      (current, previous) => current.network !== previous.network && runAction(actions.retryNow),
    ),
    changes.subscribe((topic) => topic === 'items' && runAction(actions.resumeIfQuotaFreed)),
    state.subscribe((current, previous) => {
      const isAwake = isManualJobRunning(current);
      if (isAwake !== isManualJobRunning(previous)) setKeepAwake(platform, 'job', isAwake);
    }),
  ];
  signal.addEventListener('abort', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    cancelQuotaTimer();
    setKeepAwake(platform, 'job', false);
  });
  startQuotaTimer();
  runAction(actions.retryWaitingJobs);
}

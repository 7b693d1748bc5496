import { memoize, once } from 'es-toolkit';

import type { Unsubscribe } from '@/platform/clock';
import type { Platform } from '@/platform/platform';

import { launchSession } from './auth/launchSession';
import { createSessionLifecycle } from './auth/sessionLifecycle';
import { createSessionService, type SessionService } from './auth/sessionService';
import type { SessionState } from './auth/sessionState';
import { startAutoLock } from './lock/autoLock';
import { createLockService, type LockService } from './lock/lockService';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createIncomingLinks, type IncomingLinks } from './sharing/incomingLinks';

/** The services that exist with or without an account. None of them needs React. */
export interface AppServices {
  platform: Platform;
  settings: SettingsStore;
  session: SessionService;
  lock: LockService;
  incomingLinks: IncomingLinks;
  /** Restores the session, without a request. Runs again only after it ended in `unavailable`. Never rejects. */
  launch(): Promise<void>;
  /** Launches, and begins the automatic work of the foreground app. Later calls do nothing. */
  start(): void;
  /** Stops all work and closes the index. The device stays linked. */
  close(): Promise<void>;
}

export function createAppServices(platform: Platform): AppServices {
  const settings = createSettingsStore(platform.preferences, platform.deviceInfo.defaultServerUrl);
  const lock = createLockService(platform);
  const lifecycle = createSessionLifecycle(platform, settings, lock);
  const session = createSessionService(lifecycle);
  const incomingLinks = createIncomingLinks(platform, session.state, lock.state);
  const subscriptions: Unsubscribe[] = [];

  function launch(): Promise<void> {
    // Inside the mutex, `loading` can only be the initial state.
    return lifecycle.mutex.runExclusive(async () => {
      const { status } = session.state.getState();
      if (status !== 'loading' && status !== 'unavailable') return;
      await lifecycle.runStoreTransition(() => launchSession(lifecycle));
    });
  }

  function startAccountServices(state: SessionState): void {
    if (state.status === 'signedIn') state.services.start();
  }

  function launchAndCheckDevice(): void {
    launch().then(session.checkDevice).catch(platform.reportError);
  }

  function start(): void {
    startAccountServices(session.state.getState());
    subscriptions.push(
      session.state.subscribe(startAccountServices),
      startAutoLock(platform, lock.state),
      incomingLinks.start(),
      platform.appLifecycle.addChangeListener((appState) => {
        if (appState === 'active') launchAndCheckDevice();
      }),
      platform.network.addChangeListener((connectionType) => {
        if (connectionType !== 'none') launchAndCheckDevice();
      }),
    );
    launchAndCheckDevice();
  }

  async function close(): Promise<void> {
    for (const unsubscribe of subscriptions) unsubscribe();
    lock.stop();
    await lifecycle.mutex.runExclusive(lifecycle.disconnect);
  }

  return { platform, settings, session, lock, incomingLinks, launch, start: once(start), close };
}

/** The app and the background task can run in one process, and must then share one index and one queue. */
export const getAppServices: (platform: Platform) => AppServices = memoize(createAppServices);

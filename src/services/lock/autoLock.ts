import type { StoreApi } from 'zustand/vanilla';

import { hasLockDelayElapsed, type ClockReading } from '@/lib/lock/lockPolicy';
import type { AppState } from '@/platform/appLifecycle';
import type { Clock, Unsubscribe } from '@/platform/clock';
import type { Platform } from '@/platform/platform';

import type { LockState } from './lockService';

function readClock(clock: Clock): ClockReading {
  return { wallTimeMs: clock.getTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}

/** While a passcode is on, locks after time in the background and hides the app switcher's picture. */
export function startAutoLock(platform: Platform, state: StoreApi<LockState>): Unsubscribe {
  const { appLifecycle, clock, screenProtection } = platform;
  let backgroundStart: ClockReading | null = null;

  function handleAppState(appState: AppState): void {
    if (appState === 'background') backgroundStart ??= readClock(clock);
    if (appState !== 'active') return state.setState({ isAppActive: false });
    const hasTimedOut = backgroundStart !== null && hasLockDelayElapsed(backgroundStart, readClock(clock));
    backgroundStart = null;
    // One update, so that no frame is both uncovered and unlocked.
    state.setState(({ isEnabled, isLocked }) => ({
      isAppActive: true,
      isLocked: isLocked || (isEnabled && hasTimedOut),
    }));
  }

  function updateAppSwitcherCover(): void {
    screenProtection.setAppSwitcherCovered(state.getState().isEnabled).catch(platform.reportError);
  }

  handleAppState(appLifecycle.getState());
  updateAppSwitcherCover();
  const removeLifecycleListener = appLifecycle.addChangeListener(handleAppState);
  const removeStateListener = state.subscribe((current, previous) => {
    if (current.isEnabled !== previous.isEnabled) updateAppSwitcherCover();
  });
  return () => {
    removeLifecycleListener();
    removeStateListener();
  };
}

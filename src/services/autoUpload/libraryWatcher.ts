import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';

/** One photo causes several events. The delay is not extended by later ones, so a burst cannot starve it. */
const CHANGE_DELAY_MS = 3_000;
/** Android reports no edits, and a scan of a large library takes a while, so this runs rarely. */
const PERIODIC_CHECK_MS = 15 * 60_000;

/** Calls `checkLibrary` now, on each return to the app and after library changes, until the session ends. */
export function watchLibrary({ platform, signal }: AccountContext, checkLibrary: () => Promise<void>): void {
  const { appLifecycle, clock, mediaLibrary } = platform;
  let timer: { dueMs: number; cancel: Unsubscribe } | null = null;
  let isChecking = false;
  let isCheckRequested = false;

  function requestCheck(delayMs: number): void {
    if (signal.aborted) return;
    isCheckRequested ||= isChecking;
    const dueMs = clock.getMonotonicTimeMs() + delayMs;
    if (isChecking || (timer && timer.dueMs <= dueMs)) return;
    timer?.cancel();
    timer = { dueMs, cancel: clock.startTimer(delayMs, runCheck) };
  }

  function runCheck(): void {
    timer = null;
    isChecking = true;
    isCheckRequested = false;
    checkLibrary()
      .finally(() => {
        isChecking = false;
        requestCheck(isCheckRequested ? CHANGE_DELAY_MS : PERIODIC_CHECK_MS);
      })
      .catch((error: unknown) => signal.aborted || platform.reportError(error));
  }

  const subscriptions = [
    mediaLibrary.addChangeListener(() => requestCheck(CHANGE_DELAY_MS)),
    appLifecycle.addChangeListener((state) => state === 'active' && requestCheck(0)),
  ];
  signal.addEventListener('abort', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    timer?.cancel();
  });
  runCheck();
}

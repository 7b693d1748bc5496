import type { Clock, Unsubscribe } from '@/platform/clock';

const FIRST_DELAY_MS = 5_000;
const MAX_DELAY_MS = 5 * 60_000;

export interface RetryTimer {
  /** Starts the timer unless it is running. */
  schedule(): void;
  cancel(): void;
}

/** The delay doubles while retries keep failing, and starts over after a quiet period. */
export function createRetryTimer(clock: Clock, onRetry: () => void): RetryTimer {
  let cancelTimer: Unsubscribe | null = null;
  let delayMs = FIRST_DELAY_MS;
  let lastRetryMs = -Infinity;
  return {
    schedule() {
      if (cancelTimer) return;
      const isConsecutive = clock.getMonotonicTimeMs() - lastRetryMs < MAX_DELAY_MS;
      delayMs = isConsecutive ? Math.min(delayMs * 2, MAX_DELAY_MS) : FIRST_DELAY_MS;
      cancelTimer = clock.startTimer(delayMs, () => {
        cancelTimer = null;
        lastRetryMs = clock.getMonotonicTimeMs();
        onRetry();
      });
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = null;
    },
  };
}

import { getBackoffDelayMs, type BackoffPolicy } from '@/lib/time/backoff';
import type { Clock, Unsubscribe } from '@/platform/clock';

const RETRY_BACKOFF: BackoffPolicy = { firstDelayMs: 5_000, maxDelayMs: 5 * 60_000 };

interface RetryTimer {
  /** Starts the timer unless it is running. */
  schedule(): void;
  cancel(): void;
}

/** The delay doubles while retries keep failing, and resets after `maxDelayMs` without a retry. */
export function createRetryTimer(clock: Clock, onRetry: () => void): RetryTimer {
  let cancelTimer: Unsubscribe | null = null;
  let failureCount = 0;
  let lastRetryMs = -Infinity;
  return {
    schedule() {
      if (cancelTimer) return;
      const isConsecutive = clock.getMonotonicTimeMs() - lastRetryMs < RETRY_BACKOFF.maxDelayMs;
      failureCount = isConsecutive ? failureCount + 1 : 1;
      cancelTimer = clock.startTimer(getBackoffDelayMs(RETRY_BACKOFF, failureCount), () => {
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

import { AppError } from '@/lib/errors/appError';
import type { Clock } from '@/platform/clock';

/** Resolves after `delayMs`. Rejects with `aborted` as soon as `signal` aborts. */
export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(delayMs, () => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    });
    function handleAbort(): void {
      cancelTimer();
      reject(new AppError('aborted', `The wait of ${delayMs} ms was aborted`));
    }
    if (signal.aborted) handleAbort();
    else signal.addEventListener('abort', handleAbort, { once: true });
  });
}

const TIME_SLICE_MS = 8;

/** Returns a function for the steps of a long loop, which yields once the loop has used half a frame. */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicTimeMs();
  return async () => {
    if (clock.getMonotonicTimeMs() - sliceStartMs < TIME_SLICE_MS) return;
    await clock.yieldToEventLoop();
    sliceStartMs = clock.getMonotonicTimeMs();
  };
}

import { AppError } from '@/lib/errors/appError';
import type { Clock } from '@/platform/clock';

/** Settles like `promise`, or rejects with `aborted` as soon as `signal` aborts. */
export function raceAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AppError('aborted', 'The operation was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

/** For native calls that cannot be cancelled. Rejects with `source_timeout` after `timeoutMs`. */
export async function raceTimeout<Result>(
  promise: Promise<Result>,
  { clock, signal, timeoutMs }: { clock: Clock; signal: AbortSignal; timeoutMs: number },
): Promise<Result> {
  let cancelTimer: (() => void) | undefined;
  const timeout = new Promise<never>((_, reject) => {
    cancelTimer = clock.startTimer(timeoutMs, () =>
      reject(new AppError('source_timeout', `The call did not settle within timeoutMs=${timeoutMs}`)),
    );
  });
  try {
    return await raceAbort(Promise.race([promise, timeout]), signal);
  } finally {
    cancelTimer?.();
  }
}

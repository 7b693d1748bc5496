import { AppError } from '@/lib/errors/appError';

/** Settles like the promise of `operation`, or rejects with `aborted` as soon as one of `signals` aborts. */
export function rejectOnAbort<Result>(
  signals: AbortSignal[],
  operation: () => Promise<Result>,
): Promise<Result> {
  let handleAbort: () => void;
  return new Promise<Result>((resolve, reject) => {
    handleAbort = () => reject(new AppError('aborted', 'The request was aborted'));
    if (signals.some((signal) => signal.aborted)) return handleAbort();
    for (const signal of signals) signal.addEventListener('abort', handleAbort);
    operation().then(resolve, reject);
  }).finally(() => {
    for (const signal of signals) signal.removeEventListener('abort', handleAbort);
  });
}

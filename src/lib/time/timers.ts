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

/** A quarter of a frame, because several loops can run one after another before the next frame. */
const TIME_SLICE_MS = 4;

/** Awaited at each step of a long loop. */
export type TimeSlicer = () => Promise<void>;

/** Returns a function for the steps of a long loop, which yields once the loop has used its time slice. */
export function createTimeSlicer(clock: Pick<Clock, 'getMonotonicTimeMs' | 'yieldToEventLoop'>): TimeSlicer {
  let sliceStartMs = clock.getMonotonicTimeMs();
  return async () => {
    if (clock.getMonotonicTimeMs() - sliceStartMs < TIME_SLICE_MS) return;
    await clock.yieldToEventLoop();
    sliceStartMs = clock.getMonotonicTimeMs();
  };
}

/** Like `Array.from`, for a long or lazy sequence. */
export async function mapInSlices<Input, Output>(
  inputs: Iterable<Input>,
  yieldIfDue: TimeSlicer,
  mapInput: (input: Input) => Output,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const input of inputs) {
    await yieldIfDue();
    outputs.push(mapInput(input));
  }
  return outputs;
}

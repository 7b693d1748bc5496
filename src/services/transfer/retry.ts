import { throwIfAborted, toAppError } from '@/lib/errors/appError';
import { waitForDelay } from '@/lib/time/timers';
import type { Clock } from '@/platform/clock';
import type { Network } from '@/platform/network';

import { isTransientError, type TransferOptions } from './transferOptions';

const RETRY_DELAYS_MS = [2_000, 4_000, 8_000];

/** Runs `sendRequest`, and again after each transient error while a retry remains and the phone is online. */
export async function runWithRetry<Result>(
  { platform }: { platform: { clock: Clock; network: Pick<Network, 'getConnectionType'> } },
  options: TransferOptions,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    throwIfAborted(options.signal);
    await options.beforeRequest?.();
    try {
      return await sendRequest();
    } catch (error) {
      const delayMs = options.retry === false ? undefined : RETRY_DELAYS_MS[attemptIndex];
      if (delayMs === undefined || !isTransientError(error)) throw error;
      if ((await platform.network.getConnectionType()) === 'none') throw error;
      const retryAfterMs = toAppError(error).retryAfterMs ?? 0;
      await waitForDelay(platform.clock, Math.max(delayMs, retryAfterMs), options.signal);
    }
  }
}

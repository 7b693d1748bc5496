import { pollPush, registerPush } from '@/lib/api/generated';
import { hasErrorCode, toAppError } from '@/lib/errors/appError';
import { getBackoffDelayMs, type BackoffPolicy } from '@/lib/time/backoff';
import { waitForDelay } from '@/lib/time/timers';
import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';
import { isInterruption } from '@/services/transfer/transferOptions';

const RETRY_BACKOFF: BackoffPolicy = { firstDelayMs: 2_000, maxDelayMs: 60_000 };
/** A running backup changes the account many times a second, and each message causes a feed request. */
const MIN_MESSAGE_INTERVAL_MS = 750;

/** Tells a device that the account has changed. A message has no content: the handler reads the feed. */
export interface PushService {
  /** Starts delivery to this device, which lasts until the session ends. */
  register(deviceId: string): void;
  onMessage(handler: () => void): Unsubscribe;
}

/** Long-polls the app's own server while the app is in the foreground and online. */
export function createLongPollPushService({ api: client, platform, signal }: AccountContext): PushService {
  const { appLifecycle, clock, network } = platform;
  const handlers = new Set<() => void>();
  let pushToken: string | null = null;
  let knownRevision: number | null = null;
  let polling: AbortController | null = null;

  async function pollOnce(pollSignal: AbortSignal): Promise<void> {
    pushToken ??= (await registerPush({ client, signal: pollSignal })).pushToken;
    const { revision } = await pollPush({ client, body: { pushToken, knownRevision }, signal: pollSignal });
    if (revision === knownRevision) return;
    knownRevision = revision;
    for (const handler of handlers) handler();
  }

  async function pollUntilAborted(pollSignal: AbortSignal): Promise<void> {
    if (appLifecycle.getState() === 'background' || (await network.getConnectionType()) === 'none') return;
    for (let failureCount = 0; !pollSignal.aborted;) {
      const startMs = clock.getMonotonicTimeMs();
      let delayMs: number;
      try {
        await pollOnce(pollSignal);
        failureCount = 0;
        delayMs = startMs + MIN_MESSAGE_INTERVAL_MS - clock.getMonotonicTimeMs();
      } catch (error) {
        if (hasErrorCode(error, 'invalid_push_token')) pushToken = null;
        else if (!isInterruption(error)) platform.reportError(error);
        // The next answer then counts as a message, which repeats a feed read that may have failed too.
        knownRevision = null;
        failureCount += 1;
        delayMs = getBackoffDelayMs(RETRY_BACKOFF, failureCount, toAppError(error).retryAfterMs);
      }
      if (delayMs > 0) await waitForDelay(clock, delayMs, pollSignal);
    }
  }

  function restartPolling(): void {
    polling?.abort();
    polling = new AbortController();
    pollUntilAborted(polling.signal).catch(
      (error: unknown) => hasErrorCode(error, 'aborted') || platform.reportError(error),
    );
  }

  return {
    // The access token names the device, so the server needs no id.
    register() {
      const subscriptions = [
        appLifecycle.addChangeListener(restartPolling),
        network.addChangeListener(restartPolling),
      ];
      signal.addEventListener('abort', () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        polling?.abort();
      });
      restartPolling();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

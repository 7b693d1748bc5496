import type { AccountContext } from '@/services/account/accountContext';
import type { FeedReader } from '@/services/feed/feedReader';
import { isInterruption } from '@/services/transfer/transferOptions';

import type { PushService } from './pushService';

/** Reads the feed now, on each push message and, in case push is unavailable, on each return to the app or the network. */
export function followFeed(
  context: AccountContext,
  { feed, push }: { feed: FeedReader; push: PushService },
): void {
  const { platform, signal } = context;

  function pullFeed(): void {
    // The feed reader's state shows an interruption to the screens.
    feed.pull().catch((error: unknown) => isInterruption(error) || platform.reportError(error));
  }

  const subscriptions = [
    push.onMessage(pullFeed),
    platform.appLifecycle.addChangeListener((state) => state === 'active' && pullFeed()),
    platform.network.addChangeListener((connectionType) => connectionType !== 'none' && pullFeed()),
  ];
  signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));
  push.register(context.deviceId);
  pullFeed();
}

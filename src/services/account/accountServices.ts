import { createFeedReader, type FeedReader } from '@/services/feed/feedReader';
import { createRenditionLoader, type RenditionLoader } from '@/services/renditions/renditionLoader';

import type { AccountContext } from './accountContext';

/** The long-lived services of the linked account. */
export interface AccountServices {
  context: AccountContext;
  feed: FeedReader;
  renditions: RenditionLoader;
  /** Begins the listeners and the work that needs no user action. */
  start(): void;
  /** Waits until no service uses the index. `context.signal` must have aborted. */
  stop(): Promise<void>;
}

export function createAccountServices(context: AccountContext): AccountServices {
  const feed = createFeedReader(context);
  const renditions = createRenditionLoader(context);
  return {
    context,
    feed,
    renditions,
    start() {},
    async stop() {
      await Promise.all([feed, renditions].map((service) => service.stop()));
    },
  };
}

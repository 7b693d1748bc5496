import { QueryClient, type Query } from '@tanstack/react-query';

import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';
import type { ChangeTopic } from '@/services/account/changeNotifier';

declare module '@tanstack/react-query' {
  interface Register {
    /** `topics` invalidate the query too, besides the one that its key starts with. */
    queryMeta: { topics?: ChangeTopic[] };
  }
}

const MIN_REFETCH_INTERVAL_MS = 200;

export function createQueryClient(): QueryClient {
  // Queries read the local index, so they run offline. Services do their own retries.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function dependsOnAny(query: Query, topics: Set<unknown>): boolean {
  return topics.has(query.queryKey[0]) || (query.meta?.topics ?? []).some((topic) => topics.has(topic));
}

/**
 * Refetches the queries of each changed topic. The first change refetches at once, and the changes
 * that follow it are batched, so that a running job cannot keep the index busy with refetches.
 */
export function invalidateOnChanges(
  queryClient: QueryClient,
  { changes, platform }: AccountContext,
): Unsubscribe {
  let pendingTopics = new Set<unknown>();
  let cancelTimer: Unsubscribe | null = null;

  function flushTopics(): void {
    cancelTimer = null;
    if (pendingTopics.size === 0) return;
    const topics = pendingTopics;
    pendingTopics = new Set();
    cancelTimer = platform.clock.startTimer(MIN_REFETCH_INTERVAL_MS, flushTopics);
    const predicate = (query: Query): boolean => dependsOnAny(query, topics);
    // Invalidation alone does not restart a first fetch, which may have read the earlier state.
    queryClient
      .cancelQueries({ predicate: (query) => predicate(query) && query.state.data === undefined })
      .then(() => queryClient.invalidateQueries({ predicate }))
      .catch(platform.reportError);
  }

  const unsubscribe = changes.subscribe((topic) => {
    pendingTopics.add(topic);
    if (!cancelTimer) flushTopics();
  });
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

import { QueryClient, type Query } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';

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
const MAX_REFETCH_INTERVAL_MS = 5_000;
/** After a slow refetch the index gets this many times as long for other work. */
const IDLE_TIME_FACTOR = 3;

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
  const { clock } = platform;
  let pendingTopics = new Set<unknown>();
  let cancelTimer: Unsubscribe | null = null;

  function scheduleFlush(delayMs: number): Unsubscribe {
    cancelTimer?.();
    cancelTimer = clock.startTimer(delayMs, () => {
      cancelTimer = null;
      if (pendingTopics.size > 0) flushTopics().catch(platform.reportError);
    });
    return cancelTimer;
  }

  async function flushTopics(): Promise<void> {
    const topics = pendingTopics;
    pendingTopics = new Set();
    const startMs = clock.getMonotonicTimeMs();
    // A refetch that hangs must not hold back later changes.
    const cancelFallbackTimer = scheduleFlush(MAX_REFETCH_INTERVAL_MS);
    const predicate = (query: Query): boolean => dependsOnAny(query, topics);
    // Invalidation alone does not restart a first fetch, which may have read the earlier state.
    await queryClient.cancelQueries({
      predicate: (query) => predicate(query) && query.state.data === undefined,
    });
    await queryClient.invalidateQueries({ predicate });
    if (cancelTimer !== cancelFallbackTimer) return;
    const idleMs = IDLE_TIME_FACTOR * (clock.getMonotonicTimeMs() - startMs);
    scheduleFlush(clamp(idleMs, MIN_REFETCH_INTERVAL_MS, MAX_REFETCH_INTERVAL_MS));
  }

  const unsubscribe = changes.subscribe((topic) => {
    pendingTopics.add(topic);
    if (!cancelTimer) flushTopics().catch(platform.reportError);
  });
  return () => {
    unsubscribe();
    cancelTimer?.();
    cancelTimer = null;
  };
}

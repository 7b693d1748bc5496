import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findItem } from '@/database/items/itemQueries';
import type { Item } from '@/database/schema/items';
import type { FeedState } from '@/services/feed/feedReader';

import { useAccountServices } from './services';

export function useItem(itemId: string): UseQueryResult<Item | null> {
  const { database } = useAccountServices().context;
  return useQuery({ queryKey: ['items', 'byId', itemId], queryFn: () => findItem(database, itemId) });
}

export function useFeedState(): FeedState {
  return useStore(useAccountServices().feed.state);
}

export function usePullFeed(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAccountServices().feed.pull });
}

import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getCachedUsage, refreshUsage, type AccountUsage } from '@/services/devices/accountUsage';
import { clearLocalCache, getLocalCacheBytes } from '@/services/settings/localCache';

import { useAccountServices, useAppServices } from './services';

const LOCAL_CACHE_KEY = ['localCache'];
/** Usage changes during a backup, and through other devices. */
const USAGE_REFRESH_INTERVAL_MS = 30_000;

export interface StorageUsage extends Pick<AccountUsage, 'quotaBytes' | 'usedBytes'> {
  bytesByCategory: Record<'photos' | 'videos' | 'files' | 'other', number>;
}

function groupByCategory(usage: AccountUsage | null): StorageUsage | null {
  if (usage === null) return null;
  const { quotaBytes, usedBytes, usedBytesByKind } = usage;
  const { photo, video, file, contact, calendarEvent } = usedBytesByKind;
  const bytesByCategory = { photos: photo, videos: video, files: file, other: contact + calendarEvent };
  return { quotaBytes, usedBytes, bytesByCategory };
}

/** The request that updates `useStorageUsage`. */
export function useStorageUsageRequest(): UseQueryResult<AccountUsage> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['server', 'usage'],
    queryFn: () => refreshUsage(context),
    refetchInterval: USAGE_REFRESH_INTERVAL_MS,
  });
}

/** The last known figures, or null before the server's first answer. Mounting also asks the server. */
export function useStorageUsage(): UseQueryResult<StorageUsage | null> {
  const { database } = useAccountServices().context;
  useStorageUsageRequest();
  return useQuery({
    queryKey: ['account', 'usage'],
    queryFn: () => getCachedUsage(database),
    select: groupByCategory,
  });
}

export function useLocalCacheBytes(): UseQueryResult<number> {
  const { fileSystem } = useAppServices().platform;
  return useQuery({ queryKey: LOCAL_CACHE_KEY, queryFn: () => getLocalCacheBytes(fileSystem) });
}

export function useClearLocalCache(): UseMutationResult<void, Error, void> {
  const { platform } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => clearLocalCache(platform),
    onSettled: () => queryClient.invalidateQueries({ queryKey: LOCAL_CACHE_KEY }),
  });
}

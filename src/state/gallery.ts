import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listDeviceIdsWithTiles,
  listMonths,
  listMonthTiles,
  listTilePage,
  listTilesAround,
} from '@/database/gallery/tileQueries';
import type { Item } from '@/database/schema/items';
import type { Device } from '@/lib/api/generated';
import type { MonthSummary, TileScope } from '@/lib/gallery/tileScope';
import type { Job } from '@/lib/jobs/jobTypes';
import { refreshDevices } from '@/services/devices/deviceList';
import { waitForSave } from '@/services/gallery/waitForSave';

import { useDevices } from './devices';
import { useAccountServices } from './services';

/** Pages that scrolled out of view are dropped soon, which bounds memory in a large library. */
const UNUSED_PAGE_LIFETIME_MS = 5_000;
const NEIGHBOR_RADIUS = 12;

function getScopeMeta(scope: TileScope): QueryMeta {
  return { topics: scope.type === 'person' ? ['people'] : [] };
}

export function useMonths(scope: TileScope): UseQueryResult<MonthSummary[]> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['items', 'months', scope],
    queryFn: () => listMonths(database, scope),
    meta: getScopeMeta(scope),
  });
}

export function useTilePage(scope: TileScope, monthIndex: number, pageIndex: number): UseQueryResult<Item[]> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['items', 'tilePage', scope, monthIndex, pageIndex],
    queryFn: () => listTilePage(database, scope, monthIndex, pageIndex),
    meta: getScopeMeta(scope),
    staleTime: Infinity,
    gcTime: UNUSED_PAGE_LIFETIME_MS,
  });
}

/** While the tiles around a new anchor load, the data is that of the previous anchor. */
export function useTilesAround(scope: TileScope, anchor: Item): UseQueryResult<Item[]> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['items', 'tilesAround', scope, anchor.id],
    queryFn: () => listTilesAround(database, scope, anchor, NEIGHBOR_RADIUS),
    meta: getScopeMeta(scope),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useListMonthTiles(
  scope: TileScope,
): UseMutationResult<Pick<Item, 'id' | 'kind' | 'monthIndex'>[], Error, number> {
  const { database } = useAccountServices().context;
  return useMutation({ mutationFn: (monthIndex: number) => listMonthTiles(database, scope, monthIndex) });
}

/** The devices, unlinked ones too, that have backed up a photo or video. */
export function useGalleryDevices(): Device[] {
  const { context } = useAccountServices();
  const devices = useDevices().data ?? [];
  const { data: deviceIds = [] } = useQuery({
    queryKey: ['items', 'galleryDeviceIds'],
    queryFn: () => listDeviceIdsWithTiles(context.database),
  });
  // A device that was linked after the list was cached has no name yet.
  const unknownIds = deviceIds.filter((deviceId) => !devices.some(({ id }) => id === deviceId));
  useQuery({
    queryKey: ['server', 'devices', unknownIds],
    queryFn: () => refreshDevices(context),
    enabled: unknownIds.length > 0,
  });
  return devices.filter(({ id }) => deviceIds.includes(id));
}

export function useWaitForSave(): (jobId: string) => Promise<Job> {
  const { context, jobs } = useAccountServices();
  return (jobId) => waitForSave(context, jobs, jobId);
}

import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { countRejectedItems } from '@/database/items/rejectedRowQueries';
import type { RestoreSource, RestoreSpaceCheck } from '@/lib/jobs/restoreTypes';
import type { Selection } from '@/lib/jobs/selection';
import {
  checkRestoreSpace,
  dismissRestoreOffer,
  getRestoreOffer,
  listRestoreSources,
} from '@/services/restore/restoreSources';

import { getIdentityKey } from './identityKey';
import { useAccountServices } from './services';

/** The first source is the best default. */
export function useRestoreSources(): UseQueryResult<RestoreSource[]> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['items', 'restoreSources'],
    meta: { topics: ['devices'] },
    queryFn: () => listRestoreSources(context),
  });
}

export function useRejectedItemCount(): UseQueryResult<number> {
  const { database } = useAccountServices().context;
  return useQuery({ queryKey: ['items', 'rejectedCount'], queryFn: () => countRejectedItems(database) });
}

export function useRestoreSpaceCheck(
  sourceDeviceId: string | null,
  selection: Selection,
): UseQueryResult<RestoreSpaceCheck> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['items', 'restoreSpace', sourceDeviceId, getIdentityKey(selection)],
    meta: { topics: ['localItems'] },
    queryFn: () => checkRestoreSpace(context, sourceDeviceId, selection),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useRestoreOffer(): UseQueryResult<RestoreSource | null> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['jobs', 'restoreOffer'],
    meta: { topics: ['items', 'localItems', 'devices'] },
    queryFn: () => getRestoreOffer(context),
  });
}

export function useDismissRestoreOffer(): UseMutationResult<void, Error, void> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: () => dismissRestoreOffer(context) });
}

import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { ShareOptions } from '@/lib/sharing/shareOptions';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { createShareLink } from '@/services/sharing/createShareLink';
import {
  getCachedShareLinks,
  type ListedShareLink,
  refreshShareLinks,
  revokeShareLink,
  type ShareLink,
} from '@/services/sharing/shareLinks';
import { resolveShareTarget, type ShareSelection } from '@/services/sharing/shareSelection';

import { useAccountServices, useAppServices } from './services';

/** What a link to `target` would hold now. */
export function useShareSelection(target: ShareTarget): UseQueryResult<ShareSelection> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['files', 'shareSelection', target],
    queryFn: () => resolveShareTarget(database, target),
    gcTime: 0,
  });
}

export function useCreateShareLink(target: ShareTarget): UseMutationResult<ShareLink, Error, ShareOptions> {
  const { context, feed } = useAccountServices();
  return useMutation({ mutationFn: (options) => createShareLink(context, feed, target, options) });
}

/** The request that updates `useShareLinks`. Its key names no topic, so that its own write does not repeat it. */
export function useShareLinksRequest(): UseQueryResult<null> {
  const { context } = useAccountServices();
  return useQuery({
    queryKey: ['server', 'shares'],
    queryFn: () => refreshShareLinks(context).then(() => null),
  });
}

/** The last known list, or null while there is none. */
export function useShareLinks(): UseQueryResult<ListedShareLink[] | null> {
  const { context } = useAccountServices();
  return useQuery({ queryKey: ['shares'], queryFn: () => getCachedShareLinks(context) });
}

export function useRevokeShareLink(): UseMutationResult<void, Error, string> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: (shareId) => revokeShareLink(context, shareId) });
}

export function useShareUrl(): UseMutationResult<void, Error, string> {
  const { systemUi } = useAppServices().platform;
  return useMutation({ mutationFn: (url) => systemUi.shareUrl(url) });
}

export function useCopyUrl(): UseMutationResult<void, Error, string> {
  const { systemUi } = useAppServices().platform;
  return useMutation({ mutationFn: (url) => systemUi.copyText(url) });
}

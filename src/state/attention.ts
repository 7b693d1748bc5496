import { useMutation, type UseInfiniteQueryResult, type UseMutationResult } from '@tanstack/react-query';

import { listAttentionItems } from '@/database/localItems/overviewQueries';
import type { AttentionItem } from '@/lib/jobs/backupStatus';
import { resolveAttention, type AttentionResolution } from '@/services/backup/attention';

import { usePagedQuery } from './pagedQuery';
import { useAccountServices } from './services';

export function useAttentionItems(): UseInfiniteQueryResult<AttentionItem[]> {
  const { database } = useAccountServices().context;
  return usePagedQuery({
    queryKey: ['localItems', 'attention'],
    topics: ['items'],
    listRows: (page) => listAttentionItems(database, page),
  });
}

export function useResolveAttention(): UseMutationResult<void, Error, AttentionResolution> {
  const { context, jobs } = useAccountServices();
  return useMutation({ mutationFn: (resolution) => resolveAttention(context, jobs, resolution) });
}

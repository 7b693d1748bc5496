import { type UseInfiniteQueryResult, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listTrashEntries, type TrashCategory, type TrashEntry } from '@/database/files/trashEntries';
import { undeleteNodes } from '@/services/files/treeOperations';
import { deleteMedia, undeleteMedia } from '@/services/trash/mediaTrash';
import { purgeTrash } from '@/services/trash/purgeTrash';

import { usePagedQuery } from './pagedQuery';
import { useAccountServices } from './services';

const ALL_ROWS = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

export function useTrashEntries(category: TrashCategory): UseInfiniteQueryResult<TrashEntry[]> {
  const { database } = useAccountServices().context;
  return usePagedQuery({
    queryKey: ['files', 'trash', category],
    topics: category === 'media' ? ['items'] : [],
    listRows: (page) => listTrashEntries(database, category, page),
  });
}

/** Also covers the entries that the list has not loaded yet. */
export function useListTrashIds(): UseMutationResult<string[], Error, TrashCategory> {
  const { database } = useAccountServices().context;
  return useMutation({
    mutationFn: async (category) =>
      (await listTrashEntries(database, category, ALL_ROWS)).map(({ id }) => id),
  });
}

/** Takes the item ids of gallery tiles. Needs the network. */
export function useDeleteMedia(): UseMutationResult<void, Error, string[]> {
  const { context, feed } = useAccountServices();
  return useMutation({ mutationFn: (itemIds) => deleteMedia(context, feed, itemIds) });
}

export function useUndeleteMedia(): UseMutationResult<void, Error, string[]> {
  const { context, feed } = useAccountServices();
  return useMutation({ mutationFn: (itemIds) => undeleteMedia(context, feed, itemIds) });
}

export function useUndeleteNodes(): UseMutationResult<void, Error, string[]> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: (ids) => undeleteNodes(context, ids) });
}

export function usePurgeTrash(): UseMutationResult<void, Error, { ids: string[]; password: string }> {
  const { context, fileSync } = useAccountServices();
  return useMutation({ mutationFn: ({ ids, password }) => purgeTrash(context, fileSync, ids, password) });
}

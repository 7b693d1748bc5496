import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fileSortOrder, getBreadcrumbs, listEntries, listEntryIds } from '@/database/files/fileEntries';
import { findNode } from '@/database/files/syncNodes';
import type { Breadcrumb, EntryQuery, FileEntry, SortOrder } from '@/lib/files/fileEntry';
import type { NodeState } from '@/lib/sync/syncNode';
import { type Conflict, getConflict } from '@/services/files/conflicts';
import { editTree } from '@/services/files/editTree';

import { usePagedQuery } from './pagedQuery';
import { useAccountServices } from './services';

export function useFileEntries(query: EntryQuery): UseInfiniteQueryResult<FileEntry[]> {
  const { database } = useAccountServices().context;
  return usePagedQuery({
    queryKey: ['files', 'entries', query],
    topics: [],
    listRows: (page) => listEntries(database, query, page),
  });
}

/** Also covers the entries that the list has not loaded yet. */
export function useListEntryIds(): UseMutationResult<string[], Error, EntryQuery> {
  const { database } = useAccountServices().context;
  return useMutation({ mutationFn: (query) => listEntryIds(database, query) });
}

/** The data is null when the folder has been deleted. */
export function useBreadcrumbs(folderId: string | null): UseQueryResult<Breadcrumb[] | null> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['files', 'breadcrumbs', folderId],
    queryFn: () => getBreadcrumbs(database, folderId),
    gcTime: 0,
    placeholderData: (previous) => previous ?? undefined,
  });
}

export function useNodeState(id: string): UseQueryResult<NodeState | null> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['files', 'node', id],
    queryFn: async () => (await findNode(database, id))?.local ?? null,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useConflict(copyId: string): UseQueryResult<Conflict> {
  const { database } = useAccountServices().context;
  return useQuery({
    queryKey: ['files', 'conflict', copyId],
    queryFn: () => getConflict(database, copyId),
    gcTime: 0,
  });
}

export function useSortOrder(): SortOrder {
  const { database } = useAccountServices().context;
  const { data } = useQuery({
    queryKey: ['files', 'sortOrder'],
    queryFn: async () => (await fileSortOrder.get(database)) ?? null,
  });
  return data ?? 'name';
}

export function useSetSortOrder(): UseMutationResult<void, Error, SortOrder> {
  const { context } = useAccountServices();
  return useMutation({
    mutationFn: (sortOrder) => editTree(context, (transaction) => fileSortOrder.set(transaction, sortOrder)),
  });
}

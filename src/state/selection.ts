import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listMatchingIds,
  listSelectionRows,
  type SelectionList,
} from '@/database/localItems/selectionQueries';
import { CATEGORIES, type Category } from '@/lib/jobs/categories';
import type { Selection, SelectionScope } from '@/lib/jobs/selection';
import type { SelectionRow, SelectionSummary } from '@/lib/jobs/selectionTypes';
import { getCategorySearchTerms } from '@/lib/search/categorySearch';
import type { Platform } from '@/platform/platform';
import { measureSizes } from '@/services/backup/measureSizes';
import type { ScanResult } from '@/services/jobs/scanLibrary';
import { getDefaultSummary, getSelectionSummary } from '@/services/jobs/selectionSummary';

import { getIdentityKey } from './identityKey';
import { usePagedQuery } from './pagedQuery';
import { useAccountServices } from './services';

export type { SelectionScope };

const MAX_SEARCH_TERM_COUNT = 20;

interface SelectionSearch {
  scope: SelectionScope;
  category: Category;
  searchText: string;
}

function toSelectionList(
  { deviceInfo }: Platform,
  { scope, category, searchText }: SelectionSearch,
): SelectionList {
  const searchTerms = getCategorySearchTerms(category, searchText, deviceInfo.getRegionCode());
  return { scope, category, searchTerms: searchTerms.slice(0, MAX_SEARCH_TERM_COUNT) };
}

export function useSelectionRows(
  scope: SelectionScope,
  category: Category,
  searchText: string,
): UseInfiniteQueryResult<SelectionRow[]> {
  const { database, platform } = useAccountServices().context;
  const list = toSelectionList(platform, { scope, category, searchText });
  return usePagedQuery({
    queryKey: ['localItems', 'selectionRows', list],
    topics: ['items'],
    listRows: (page) => listSelectionRows(database, list, page),
  });
}

export function useSelectionSummary(
  scope: SelectionScope,
  selection: Selection,
): UseQueryResult<SelectionSummary> {
  const { database } = useAccountServices().context;
  // Two queries, so that a tap on a checkbox reads only the rows that differ from the default.
  const defaults = useQuery({
    queryKey: ['localItems', 'defaultSelection', scope],
    meta: { topics: ['items'] },
    queryFn: () => getDefaultSummary(database, scope),
  });
  const summary = useQuery({
    queryKey: ['selectionSummary', scope, getIdentityKey(selection), defaults.dataUpdatedAt],
    queryFn: defaults.data ? () => getSelectionSummary(database, scope, selection, defaults.data) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return defaults.isError ? defaults : summary;
}

/** Returns the id of every row that matches, including those of pages that are not loaded. */
export function useMatchingIds(): UseMutationResult<string[], Error, SelectionSearch> {
  const { database, platform } = useAccountServices().context;
  return useMutation({
    mutationFn: (search) => listMatchingIds(database, toSelectionList(platform, search)),
  });
}

/** Scans the permitted categories on mount. Sizes arrive later, as a change to the rows. */
export function useLibraryScan(): UseQueryResult<ScanResult> {
  const { context, jobs } = useAccountServices();
  const scan = useQuery({ queryKey: ['libraryScan'], queryFn: () => jobs.scan(CATEGORIES), gcTime: 0 });
  useQuery({
    queryKey: ['libraryScan', 'sizes'],
    enabled: scan.isSuccess,
    gcTime: 0,
    async queryFn({ signal }) {
      await measureSizes(context, signal);
      context.changes.notify('localItems');
      return null;
    },
  });
  return scan;
}

export function useLocalAssetUri(localId: string): UseQueryResult<string> {
  const { mediaLibrary } = useAccountServices().context.platform;
  return useQuery({
    queryKey: ['localAssetUri', localId],
    queryFn: () => mediaLibrary.getDisplayUri(localId),
    staleTime: Infinity,
    gcTime: 10_000,
  });
}

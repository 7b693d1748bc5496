import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/database/jobs/jobSummaryQueries';
import type { ChangeTopic } from '@/services/account/changeNotifier';

const PAGE_SIZE = 500;

interface PagedQueryOptions<Row> {
  queryKey: QueryKey;
  topics: ChangeTopic[];
  listRows(page: Page): Promise<Row[]>;
}

function flattenPages<Row>(data: InfiniteData<Row[], number>): Row[] {
  return data.pages.flat();
}

/** An infinite query on the index whose `data` is the rows of all loaded pages. */
export function usePagedQuery<Row>({
  queryKey,
  topics,
  listRows,
}: PagedQueryOptions<Row>): UseInfiniteQueryResult<Row[]> {
  return useInfiniteQuery({
    queryKey,
    meta: { topics },
    queryFn: ({ pageParam }) => listRows({ offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage: Row[], _pages, offset) =>
      lastPage.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    // A cached list would load every page again when its screen reopens.
    gcTime: 0,
  });
}

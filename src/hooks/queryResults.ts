import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import type { Page } from '@/db/rows';

const PAGE_SIZE = 20;

/** `data` is undefined until the first load finishes. */
export type QueryResult<Data> = { data: Data | undefined; isError: boolean; refetch: () => void };

export type PagedQueryResult<Element> = QueryResult<Element[]> & {
  /** True while `data` is still the result of the previous query key. */
  isPlaceholderData: boolean;
  loadNextPage: () => void;
};

export type PagedQuery<Element> = UseInfiniteQueryOptions<Element[], Error, Element[], QueryKey, number>;

function flattenPages<Element>({ pages }: InfiniteData<Element[]>): Element[] {
  return pages.flat();
}

export function createPagedQuery<Element>(
  queryKey: QueryKey,
  loadPage: (page: Page) => Promise<Element[]>,
): PagedQuery<Element> {
  return {
    queryKey,
    queryFn: ({ pageParam: offset }) => loadPage({ limit: PAGE_SIZE, offset }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) => (lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    select: flattenPages,
    placeholderData: keepPreviousData,
  };
}

export function usePagedQuery<Element>(query: PagedQuery<Element>): PagedQueryResult<Element> {
  const { data, isError, isPlaceholderData, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(query);

  function loadNextPage(): void {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, isPlaceholderData, refetch, loadNextPage };
}

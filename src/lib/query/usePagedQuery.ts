import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/lib/api/types';

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  meta: QueryMeta;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
}

export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>) => page.next_cursor,
    select: flattenPages<Item>,
    // The list stays on screen while a new filter loads.
    placeholderData: keepPreviousData,
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap(page => page.items);
}

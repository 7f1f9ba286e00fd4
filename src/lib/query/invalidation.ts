import type { Query, QueryClient } from '@tanstack/react-query';

import type { Schema } from '@/lib/api/types';

export type Topic = Schema<'Topic'>;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The socket messages that make the query stale. */
      topics: Topic[];
      /** Keeps the result out of the offline cache, for searches and large data. */
      isTransient?: boolean;
    };
    mutationMeta: {
      /** The caller shows the error itself, so no toast does. */
      handlesError?: boolean;
    };
  }
}

export function invalidateTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  return invalidateMatches(
    queryClient,
    query => query.meta?.topics.some(topic => topics.includes(topic)) ?? false
  );
}

/** Invalidates every query that has a topic. One without, such as a photo, never changes. */
export function invalidateAllQueries(queryClient: QueryClient): Promise<void> {
  return invalidateMatches(queryClient, query => query.meta?.topics.length !== 0);
}

/** A refetch cancels the request for a next page, and a list asks for that page only once. */
async function invalidateMatches(
  queryClient: QueryClient,
  isMatch: (query: Query) => boolean
): Promise<void> {
  const pagingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: query => isMatch(query) && isFetchingNextPage(query) });
  await Promise.all([
    queryClient.invalidateQueries({
      predicate: query => isMatch(query) && !isFetchingNextPage(query),
    }),
    ...pagingQueries.map(async ({ promise, queryKey }) => {
      await promise?.catch(() => undefined);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  ]);
}

function isFetchingNextPage({ state }: Query): boolean {
  return state.fetchStatus === 'fetching' && state.fetchMeta?.fetchMore !== undefined;
}

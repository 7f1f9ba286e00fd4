import type { QueryClient } from '@tanstack/react-query';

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
  return queryClient.invalidateQueries({
    predicate: query => query.meta?.topics.some(topic => topics.includes(topic)) ?? false,
  });
}

/** Invalidates every query that has a topic. One without, such as a photo, never changes. */
export function invalidateAllQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: query => query.meta?.topics.length !== 0 });
}

import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { searchRecords } from '@/home/api/search.api';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';

export function useSearch(search: string): UseQueryResult<Schema<'SearchResults'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['search', search],
    queryFn: search ? () => searchRecords(api, search) : skipToken,
    placeholderData: keepPreviousData,
    meta: {
      topics: ['asset.updated', 'client.updated', 'quote.updated', 'event.updated'],
      isTransient: true,
    },
  });
}

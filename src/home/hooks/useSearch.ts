import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/common/QueryContent';
import { searchRecords } from '@/home/api/search.api';
import { isUnreachable } from '@/lib/api/ApiError';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';
import { useAssetSearch } from '@/sync/hooks/useAssetIndex';
import { useConnectionStatus } from '@/sync/hooks/useSyncEngine';

const OFFLINE_MATCH_LIMIT = 20;
const NO_MATCHES = { items: [], has_more: false };

export interface SearchQuery extends QueryState<Schema<'SearchResults'>> {
  isOffline: boolean;
}

/** Searches every kind of record, or only the device's assets while the server cannot be reached. */
export function useSearch(search: string): SearchQuery {
  const api = useApi();
  const { isOnline, phase } = useConnectionStatus();
  const { data, error, refetch } = useQuery({
    queryKey: ['search', search],
    queryFn: search ? () => searchRecords(api, search) : skipToken,
    placeholderData: keepPreviousData,
    meta: {
      topics: ['asset.updated', 'client.updated', 'quote.updated', 'event.updated'],
      isTransient: true,
    },
  });
  const isOffline = phase === 'ready' && (!isOnline || isUnreachable(error));
  const assets = useAssetSearch({
    text: search,
    limit: OFFLINE_MATCH_LIMIT,
    isEnabled: isOffline && search !== '',
  });
  if (!isOffline) {
    return { data, error, refetch, isOffline };
  }
  const offlineResults = assets && {
    assets: { items: assets, has_more: assets.length === OFFLINE_MATCH_LIMIT },
    clients: NO_MATCHES,
    quotes: NO_MATCHES,
    events: NO_MATCHES,
  };
  return { data: offlineResults, error: null, refetch, isOffline };
}

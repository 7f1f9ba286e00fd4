import { useState } from 'react';
import { firstValueFrom } from 'rxjs';

import type { ListQuery } from '@/components/list/QueryList';
import { isUnreachable } from '@/lib/api/ApiError';
import type { QueryOf } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/query/usePagedQuery';
import { useApi } from '@/lib/workspace';
import { type AssetSearch, searchAssets } from '@/sync/engine/searchAssets';
import type { SyncEngine } from '@/sync/engine/syncEngine';
import { useAssetSearch } from '@/sync/hooks/useAssetIndex';
import { useConnectionStatus, useSyncEngine } from '@/sync/hooks/useSyncEngine';
import { listAssets } from '@/warehouse/api/assets.api';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';

export type AssetFilter = Omit<QueryOf<'/assets'>, 'cursor' | 'limit'>;
export type AssetList = ListQuery<AssetSummary> & { isPlaceholderData?: boolean };

const OFFLINE_PAGE_SIZE = 100;

/** Lists assets from the server, or from the device's index while the server cannot be reached. */
export function useAssetList(filter: AssetFilter): AssetList {
  const api = useApi();
  const engine = useSyncEngine();
  const { isOnline, phase } = useConnectionStatus();
  const [offlineLimit, setOfflineLimit] = useState(OFFLINE_PAGE_SIZE);
  const query = usePagedQuery({
    queryKey: ['assets', filter],
    fetchPage: cursor => listAssets(api, { ...filter, cursor }),
    // The index is the offline copy.
    meta: { topics: ['asset.updated', 'folder.updated', 'event.updated'], isTransient: true },
  });
  const isOffline = !isOnline || isUnreachable(query.error);
  const usesIndex = isOffline && phase === 'ready';
  const matches = useAssetSearch({
    ...createIndexSearch(engine, filter, offlineLimit),
    filterKey: JSON.stringify(filter),
    isEnabled: usesIndex,
  });
  if (isOffline && phase === 'loading') {
    // The stored index is still being read, so the failed request is not yet an error.
    return { data: undefined, error: null, refetch: query.refetch };
  }
  if (!usesIndex) {
    return query;
  }
  return {
    data: matches,
    error: null,
    refetch: () => Promise.all([engine.synchronize(), query.refetch()]),
    hasNextPage: matches?.length === offlineLimit,
    fetchNextPage: () => setOfflineLimit(offlineLimit + OFFLINE_PAGE_SIZE),
  };
}

/** Resolves to the ids of the first `limit` matches of `filter` in the device's index. */
export async function listMatchingAssetIds(
  engine: SyncEngine,
  filter: AssetFilter,
  limit: number
): Promise<string[]> {
  await firstValueFrom(engine.waitUntilReady());
  const matches = await searchAssets(engine.assets, createIndexSearch(engine, filter, limit));
  return matches.map(asset => asset.id);
}

function createIndexSearch(
  { catalog }: SyncEngine,
  { search, status, model_id, folder_id }: AssetFilter,
  limit: number
): AssetSearch {
  return {
    text: search ?? '',
    limit,
    filter: asset =>
      (!status || asset.status === status) &&
      (!model_id || asset.model_id === model_id) &&
      (!folder_id || catalog.getFolderPath(asset.folder_id).some(({ id }) => id === folder_id)),
  };
}

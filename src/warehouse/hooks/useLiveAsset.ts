import type { QueryState } from '@/components/common/QueryContent';
import { useIndexedAsset } from '@/sync/hooks/useAssetIndex';
import { type AssetSummary, chooseLatest } from '@/warehouse/helpers/assetSummary';

import { useAsset } from './useAssets';

/** One asset from the server or the device's index, whichever is more recent. */
export function useLiveAsset(id: string): QueryState<AssetSummary> {
  const { data, error, refetch } = useAsset(id);
  const indexed = useIndexedAsset(id);
  return { data: data ? chooseLatest(data, indexed) : indexed, error, refetch };
}

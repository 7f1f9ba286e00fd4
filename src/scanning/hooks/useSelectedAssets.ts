import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/components/common/QueryContent';
import { UserFacingError } from '@/i18n/getErrorMessage';
import type { IndexedAsset } from '@/sync/engine/model';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import { useConnectionStatus, useSyncEngine } from '@/sync/hooks/useSyncEngine';

/**
 * Returns the assets `ids` from the device's index, which works offline. When one is absent, as
 * just after it was registered, this waits for a catch-up and then omits those still absent.
 */
export function useSelectedAssets(ids: string[]): QueryState<IndexedAsset[]> {
  const { t } = useTranslation('hardware');
  const engine = useSyncEngine();
  const index = useAssetIndex();
  const { phase, isOnline, downloadError } = useConnectionStatus();
  const [isCatchingUp, setIsCatchingUp] = useState(true);

  useEffect(() => {
    if (isCatchingUp && phase !== 'loading') {
      void engine.synchronize().finally(() => setIsCatchingUp(false));
    }
  }, [engine, isCatchingUp, phase]);

  const uniqueIds = [...new Set(ids)];
  const assets = uniqueIds.flatMap(id => index.getAsset(id) ?? []);
  const isSettled = !isCatchingUp && (phase === 'ready' || !isOnline || downloadError !== null);
  const isUsable = phase === 'ready' && (isSettled || assets.length === uniqueIds.length);
  const data = isUsable && assets.length > 0 ? assets : undefined;
  return {
    data,
    error:
      isSettled && !data
        ? (downloadError ?? new UserFacingError(t('selection.unavailable')))
        : null,
    refetch: () => setIsCatchingUp(true),
  };
}

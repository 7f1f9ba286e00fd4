import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import type { MoveTarget } from '@/sync/engine/syncEngine';
import { useMoveAssets } from '@/sync/hooks/useAssetIndex';

type Move = (assetIds: string[], target: MoveTarget, eventName?: string) => void;

/** Returns a function that queues a move and confirms it to the user. */
export function useMoveWithToast(): Move {
  const { t } = useTranslation('assets');
  const moveAssets = useMoveAssets();
  return (assetIds, target, eventName) => {
    moveAssets(assetIds, target);
    const { status } = target;
    const count = assetIds.length;
    showToast(
      status === 'event'
        ? t('move.done', { count, target: eventName })
        : t(`move.results.${status}`, { count })
    );
  };
}

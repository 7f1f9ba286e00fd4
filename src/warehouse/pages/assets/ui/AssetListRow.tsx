import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSelectionOverrides } from '@/components/list/phoneSelection';
import { SwipeRow } from '@/components/list/SwipeRow';
import type { Selection } from '@/components/list/useSelection';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { AssetRow } from '@/warehouse/components/AssetRow';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';

import { useCanSelect } from './useAssetSelection';

interface AssetListRowProps {
  asset: AssetSummary;
  selection: Selection;
  onMove: () => void;
}

/** A phone's row: a tap opens it, a long press selects it and a swipe shows its shortcuts. */
export function AssetListRow({ asset, selection, onMove }: AssetListRowProps): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canSelect = useCanSelect();
  const canMove = usePermission('scan') && !selection.isActive;
  const canPrint = usePermission('manage_assets') && !selection.isActive;
  const { id } = asset;
  return (
    <SwipeRow
      recordId={id}
      onPress={() => navigation.navigate('Asset', { id })}
      actions={[
        canMove && {
          icon: 'swap-horizontal-outline',
          label: t('actions.move'),
          tone: 'info',
          onPress: onMove,
        },
        canPrint && {
          icon: 'print-outline',
          label: t('actions.label'),
          tone: 'accent',
          onPress: () => navigation.navigate('Labels', { assetIds: [id] }),
        },
      ]}>
      {handlePress => (
        <AssetRow
          asset={asset}
          onPress={handlePress}
          {...(canSelect && getSelectionOverrides(selection, id))}
        />
      )}
    </SwipeRow>
  );
}

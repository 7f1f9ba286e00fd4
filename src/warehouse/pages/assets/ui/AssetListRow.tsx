import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { SwipeRow } from '@/components/list/SwipeRow';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { AssetRow } from '@/warehouse/components/AssetRow';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';

import { useCanSelect } from './SelectionBar';
import type { Selection } from './useSelection';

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
  const isSelected = selection.ids.has(id);
  const toggle = (): void => selection.toggle(id);
  const selectionMark = (
    <View
      role="img"
      aria-label={t(isSelected ? 'selection.selected' : 'selection.notSelected')}
      className="h-10 w-10 items-center justify-center">
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'accent-text' : 'muted'}
      />
    </View>
  );
  return (
    <SwipeRow
      recordId={id}
      onPress={selection.isActive ? toggle : () => navigation.navigate('Asset', { id })}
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
          leading={selection.isActive ? selectionMark : undefined}
          onPress={handlePress}
          onLongPress={canSelect ? toggle : undefined}
        />
      )}
    </SwipeRow>
  );
}

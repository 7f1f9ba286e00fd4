import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import type { Column, TableLayout } from '@/components/list/Table';
import { useAppNavigation } from '@/navigation/routes';
import { useConnectionStatus } from '@/sync/hooks/useSyncEngine';
import { useIsWideDesk } from '@/theme/useIsWideDesk';
import { AssetStatusPill } from '@/warehouse/components/AssetStatusPill';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { formatDmxAddress, getDmxPatch } from '@/warehouse/helpers/dmx';
import type { AssetFilter } from '@/warehouse/hooks/useAssetList';
import { useAssetView } from '@/warehouse/hooks/useAssetView';

import { useCanSelect } from './SelectionBar';
import type { Selection } from './useSelection';

export type AssetOrder = Required<Pick<AssetFilter, 'sort' | 'descending'>>;

export function useAssetTable(
  order: AssetOrder,
  onOrderChange: (order: AssetOrder) => void,
  selection: Selection
): TableLayout<AssetSummary> {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canSelect = useCanSelect();
  const isWide = useIsWideDesk();
  const { isOnline } = useConnectionStatus();

  function createSort(field: AssetOrder['sort']): Column<AssetSummary>['sort'] {
    const isCurrent = order.sort === field;
    const direction = order.descending ? 'descending' : 'ascending';
    const onPress = (): void =>
      onOrderChange({ sort: field, descending: isCurrent && !order.descending });
    // The device's index is searched in code order only.
    return isOnline ? { direction: isCurrent ? direction : null, onPress } : undefined;
  }

  function renderCheckbox({ id, code }: AssetSummary): ReactElement {
    const isSelected = selection.ids.has(id);
    return (
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('selection.toggle', { code })}
        onPress={() => selection.toggle(id)}
        className="h-11 w-11 items-end justify-center">
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'primary' : 'muted'}
        />
      </Pressable>
    );
  }

  const detailColumns = [
    { title: t('fields.where'), weight: 2.8, render: renderLocation },
    { title: t('fields.dmx'), weight: 1.1, render: renderDmxAddress },
    { title: t('fields.tags'), weight: 2.2, render: renderTags },
  ];
  return {
    columns: [
      {
        title: t('fields.code'),
        weight: 2.2,
        sort: createSort('code'),
        render: asset => asset.code,
      },
      {
        title: t('fields.name'),
        weight: 3.2,
        sort: createSort('name'),
        render: asset => asset.name,
      },
      { title: t('fields.status'), weight: 2.3, sort: createSort('status'), render: renderStatus },
      ...(isWide ? detailColumns : []),
    ],
    onPressRow: ({ id }) => navigation.navigate('Asset', { id }),
    renderRowControl: canSelect ? renderCheckbox : undefined,
  };
}

const renderStatus = (asset: AssetSummary): ReactElement => <StatusCell asset={asset} />;
const renderLocation = (asset: AssetSummary): ReactElement => <LocationCell asset={asset} />;
const renderTags = (asset: AssetSummary): ReactElement => <TagsCell asset={asset} />;

function renderDmxAddress(asset: AssetSummary): string {
  const patch = getDmxPatch(asset);
  return patch ? formatDmxAddress(patch) : '';
}

function StatusCell({ asset }: { asset: AssetSummary }): ReactElement {
  return <AssetStatusPill status={useAssetView(asset).asset.status} />;
}

function LocationCell({ asset }: { asset: AssetSummary }): ReactElement {
  return (
    <Text color="muted" numberOfLines={1}>
      {useAssetView(asset).location}
    </Text>
  );
}

function TagsCell({ asset }: { asset: AssetSummary }): ReactElement {
  const { t } = useTranslation('assets');
  return (
    <View className="flex-row flex-wrap gap-1">
      {asset.rfid_epc ? <Pill label={t('history.sources.rfid')} /> : null}
      {asset.nfc_uid ? <Pill label={t('history.sources.nfc')} /> : null}
    </View>
  );
}

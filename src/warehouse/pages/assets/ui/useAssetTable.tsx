import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import type { TableLayout } from '@/components/list/Table';
import type { ListSort } from '@/components/list/useListSort';
import type { Selection } from '@/components/list/useSelection';
import { useAppNavigation } from '@/navigation/routes';
import { AssetStatusPill } from '@/warehouse/components/AssetStatusPill';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { formatDmxAddress, getDmxPatch } from '@/warehouse/helpers/dmx';
import type { AssetFilter } from '@/warehouse/hooks/useAssetList';
import { useAssetView } from '@/warehouse/hooks/useAssetView';

import { AssetBulkActions } from './AssetBulkActions';
import { useCanSelect } from './useAssetSelection';

export function useAssetTable(
  { getColumnSort }: ListSort<NonNullable<AssetFilter['sort']>>,
  selection: Selection
): TableLayout<AssetSummary> {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canSelect = useCanSelect();
  const bar = <AssetBulkActions selection={selection} />;
  return {
    columns: [
      {
        title: t('fields.code'),
        weight: 2.2,
        sort: getColumnSort('code'),
        render: asset => asset.code,
      },
      {
        title: t('fields.name'),
        weight: 3.2,
        sort: getColumnSort('name'),
        render: asset => asset.name,
      },
      {
        title: t('fields.status'),
        weight: 2.3,
        minWidth: 100,
        sort: getColumnSort('status'),
        render: renderStatus,
      },
      { title: t('fields.where'), weight: 2.8, isOptional: true, render: renderLocation },
      { title: t('fields.dmx'), weight: 1.1, isOptional: true, render: renderDmxAddress },
      { title: t('fields.tags'), weight: 2.2, isOptional: true, render: renderTags },
    ],
    onPressRow: ({ id }) => navigation.navigate('Asset', { id }),
    selection: canSelect ? { ...selection, getName: asset => asset.code, bar } : undefined,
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

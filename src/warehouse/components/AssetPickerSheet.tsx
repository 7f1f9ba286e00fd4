import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/States';
import { PickerSheet } from '@/components/list/PickerSheet';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { type AssetFilter, useAssetList } from '@/warehouse/hooks/useAssetList';

import { AssetRow } from './AssetRow';

interface AssetPickerSheetProps {
  title?: string;
  filter?: Omit<AssetFilter, 'search'>;
  /** Leaves closing to the caller, for a choice that can still fail. */
  staysOpen?: boolean;
  onSelect: (asset: AssetSummary) => void;
  onClose: () => void;
}

/** Picks an asset, with or without a connection. */
export function AssetPickerSheet({
  title,
  filter,
  staysOpen,
  onSelect,
  onClose,
}: AssetPickerSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const [search, setSearch] = useState('');
  const query = useAssetList({ ...filter, search: useDebouncedValue(search) });

  function selectAsset(asset: AssetSummary): void {
    if (!staysOpen) {
      onClose();
    }
    onSelect(asset);
  }

  return (
    <PickerSheet
      title={title ?? t('choose')}
      search={search}
      onSearchChange={setSearch}
      query={query}
      renderRow={asset => <AssetRow asset={asset} onPress={() => selectAsset(asset)} />}
      empty={<EmptyState icon="cube-outline" title={t('noItems')} message={t('empty.message')} />}
      onClose={onClose}
    />
  );
}

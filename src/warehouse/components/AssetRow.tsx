import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '@/components/common/Row';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { formatDmxAddress, getDmxPatch } from '@/warehouse/helpers/dmx';
import { useAssetView } from '@/warehouse/hooks/useAssetView';

import { AssetStatusPill } from './AssetStatusPill';

export function AssetTile({
  asset,
  size,
}: {
  asset: Pick<AssetSummary, 'photo_url' | 'is_case'>;
  size?: number;
}): ReactElement {
  return (
    <PhotoTile
      photoUrl={asset.photo_url}
      icon={asset.is_case ? 'briefcase-outline' : 'cube-outline'}
      size={size}
    />
  );
}

interface AssetRowProps extends Pick<
  RowProps,
  'leading' | 'trailing' | 'action' | 'onPress' | 'onLongPress'
> {
  /** From the API or from the device's index. */
  asset: AssetSummary;
  /** Replaces what follows the code on the second line. */
  detail?: string;
}

/** By default it starts with the asset's photo and ends with its status. */
export function AssetRow({
  asset: source,
  detail,
  leading,
  trailing,
  ...rowProps
}: AssetRowProps): ReactElement {
  const { t } = useTranslation('assets');
  const { asset, contentCount, location } = useAssetView(source);
  const patch = getDmxPatch(asset);

  function describeAsset(): string {
    if (contentCount > 0) {
      return t('row.contents', { count: contentCount });
    }
    return patch && asset.status === 'warehouse'
      ? t('row.dmx', { address: formatDmxAddress(patch) })
      : location;
  }

  return (
    <Row
      {...rowProps}
      title={asset.name}
      subtitle={joinDetails(asset.code, detail ?? describeAsset())}
      leading={leading ?? <AssetTile asset={asset} />}
      trailing={trailing === undefined ? <AssetStatusPill status={asset.status} /> : trailing}
    />
  );
}

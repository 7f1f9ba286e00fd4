import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chips';
import type { RouteParams } from '@/navigation/routes';
import { ASSET_STATUSES } from '@/warehouse/helpers/assetSummary';
import { useModel } from '@/warehouse/hooks/useModels';

export type AssetsParams = NonNullable<RouteParams['Assets']>;

interface AssetFilterChipsProps {
  params: AssetsParams;
  onChange: (changes: AssetsParams) => void;
}

export function AssetFilterChips({ params, onChange }: AssetFilterChipsProps): ReactElement {
  const { t } = useTranslation('assets');
  const model = useModel(params.modelId).data;
  return (
    <>
      {params.modelId !== undefined && (
        <Chip
          isSelected
          icon="close"
          label={model?.name ?? t('fields.model')}
          onPress={() => onChange({ modelId: undefined })}
        />
      )}
      {[undefined, ...ASSET_STATUSES].map(status => (
        <Chip
          key={status ?? 'all'}
          label={t(status ? `statuses.${status}` : 'all')}
          isSelected={status === params.status}
          onPress={() => onChange({ status })}
        />
      ))}
    </>
  );
}

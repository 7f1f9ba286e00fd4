import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chips';
import { ChoiceChips } from '@/components/list/ChoiceChips';
import type { RouteParams } from '@/navigation/routes';
import { ASSET_STATUSES } from '@/warehouse/helpers/assetSummary';
import { useModel } from '@/warehouse/hooks/useModels';

type AssetsParams = NonNullable<RouteParams['Assets']>;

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
      <ChoiceChips
        allLabel={t('all')}
        values={ASSET_STATUSES}
        value={params.status}
        getLabel={status => t(`statuses.${status}`)}
        onChange={status => onChange({ status })}
      />
    </>
  );
}

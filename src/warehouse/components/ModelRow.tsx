import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { RowOverrides } from '@/components/list/phoneSelection';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

type Model = Schema<'Model'>;

function ModelTile({ model, size }: { model: Model; size?: number }): ReactElement {
  const icon = model.bulk_quantity === null ? 'cube-outline' : 'layers-outline';
  return <PhotoTile photoUrl={model.photo_url} icon={icon} size={size} />;
}

interface ModelRowProps extends RowOverrides {
  model: Model;
  trailing?: ReactNode;
}

export function ModelRow({ model, trailing, ...overrides }: ModelRowProps): ReactElement {
  const { t } = useTranslation('assets');
  const { formatMoney } = useFormatter();
  return (
    <Row
      title={model.name}
      subtitle={joinDetails(
        t('models.owned', { count: model.counts.total }),
        model.bulk_quantity !== null && t('models.bulk'),
        Number(model.day_rate) > 0 && t('models.perDay', { amount: formatMoney(model.day_rate) })
      )}
      leading={<ModelTile model={model} />}
      trailing={model.active ? trailing : <Pill label={t('models.inactive')} />}
      {...overrides}
    />
  );
}

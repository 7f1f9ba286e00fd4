import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { IndexedAsset } from '@/sync/engine/model';
import { useIndexedAsset } from '@/sync/hooks/useAssetIndex';

export function LastKnownLocation({ asset }: { asset: IndexedAsset }): ReactElement | null {
  const { t } = useTranslation('hardware');
  const { formatDateTime } = useFormatter();
  const parentCase = useIndexedAsset(asset.parent_case_id);
  const shelf = parentCase?.shelf_location || asset.shelf_location;
  const [title, ...details] = [
    parentCase && t('find.packedIn', { name: joinDetails(parentCase.name, parentCase.code) }),
    shelf,
    asset.status_observed_at &&
      t('find.lastSeen', { time: formatDateTime(asset.status_observed_at) }),
  ].filter(Boolean);
  if (!title) {
    return null;
  }
  return (
    <Card>
      <Row
        title={title}
        subtitle={joinDetails(...details)}
        leading={
          <Icon
            name={parentCase ? 'briefcase-outline' : 'location-outline'}
            size={24}
            color="accent-text"
          />
        }
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Tile } from '@/components/common/Tile';
import { CardList } from '@/components/list/CardList';
import { joinDetails } from '@/helpers/text';
import type { Schema } from '@/lib/api/types';

function PickRejectionRow({ rejection }: { rejection: Schema<'PickRejection'> }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Row
      title={
        joinDetails(rejection.asset_code, rejection.asset_name) || t('rejections.unknownAsset')
      }
      subtitle={t(`rejections.reasons.${rejection.reason}`, { event: rejection.event_name })}
      leading={<Tile icon="close-circle-outline" tone="danger" />}
    />
  );
}

interface PickRejectionSheetProps {
  addition: Schema<'PickAddition'>;
  onClose: () => void;
}

/** Explains why each rejected asset of `addition` is not on the pick list. */
export function PickRejectionSheet({ addition, onClose }: PickRejectionSheetProps): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const addedCount = addition.added_asset_ids.length;
  return (
    <Sheet
      hasList
      title={t('rejections.title', { count: addition.rejected.length })}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} className="flex-1" />}>
      <CardList
        items={addition.rejected}
        getKey={rejection => rejection.asset_id}
        header={
          addedCount > 0 && (
            <Notice tone="success" message={t('pickList.added', { count: addedCount })} />
          )
        }
        renderRow={rejection => <PickRejectionRow rejection={rejection} />}
      />
    </Sheet>
  );
}

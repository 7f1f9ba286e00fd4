import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { PhotoTile } from '@/components/photos/Photo';
import { getQuoteDifference } from '@/events/helpers/quoteDifference';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

const COUNT_FIELDS = [
  'to_dispatch_count',
  'maintenance_count',
  'at_other_event_count',
  'out_count',
  'returned_count',
  'lost_count',
] as const;

interface PickModelRowProps {
  model: Schema<'PickListModel'>;
  /** Compares the picked count with the quote. */
  isQuoted: boolean;
  onPress?: () => void;
}

export function PickModelRow({ model, isQuoted, onPress }: PickModelRowProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatNumber } = useFormatter();
  const difference = isQuoted ? getQuoteDifference(model) : 0;
  const counts = COUNT_FIELDS.map(
    field => model[field] > 0 && t(`pickList.counts.${field}`, { count: model[field] })
  );
  const tagIcon = model.case_count > 0 ? 'briefcase-outline' : 'cube-outline';
  return (
    <Row
      title={model.name}
      subtitle={
        joinDetails(model.is_bulk && t('pickList.bulk'), ...counts) ||
        (model.picked_count === 0 ? t('pickList.nothingYet') : '')
      }
      leading={
        <PhotoTile
          photoUrl={model.photo_url}
          icon={model.is_bulk ? 'layers-outline' : tagIcon}
          tone={model.maintenance_count + model.at_other_event_count > 0 ? 'warning' : 'accent'}
        />
      }
      trailing={
        <View className="items-end gap-1">
          <Text variant="row">
            {formatNumber(model.picked_count)}
            {isQuoted && model.quoted_count !== null && (
              <Text
                variant="detail"
                color="muted">{` ${t('pickList.ofQuoted', { count: model.quoted_count })}`}</Text>
            )}
          </Text>
          {difference < 0 && (
            <Pill tone="danger" label={t('pickList.short', { count: -difference })} />
          )}
          {difference > 0 && (
            <Pill tone="warning" label={t('pickList.extra', { count: difference })} />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

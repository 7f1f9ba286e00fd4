import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

/** The pick list's weight against the capacity of the assigned vehicles. */
export function VehicleLoad({
  title,
  crew,
}: {
  title: string;
  crew: Schema<'EventCrew'>;
}): ReactElement {
  const { t } = useTranslation('events');
  const { formatNumber } = useFormatter();
  const { formatWeight } = useEventFormatter();
  const { load_kg: loadKg, capacity_kg: capacityKg, is_over_capacity: isOverCapacity } = crew;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="row" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Text variant="detail" color={isOverCapacity ? 'danger' : 'muted'}>
          {formatNumber(loadKg, 0)} / {formatWeight(capacityKg)}
        </Text>
      </View>
      <ProgressBar
        label={t('crew.load')}
        value={loadKg}
        max={capacityKg}
        height={6}
        color={isOverCapacity ? 'danger' : 'accent'}
      />
      {isOverCapacity && (
        <Text variant="label" color="danger">
          {t('crew.overCapacity', { weight: formatWeight(loadKg - capacityKg) })}
        </Text>
      )}
    </View>
  );
}

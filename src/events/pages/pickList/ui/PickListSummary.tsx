import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { announceFill } from '@/events/helpers/announcements';
import { listMissingQuantities, sumQuoteDifferences } from '@/events/helpers/quoteDifference';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { usePickModels } from '@/events/hooks/usePickList';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

interface PickListSummaryProps {
  eventId: string;
  pickList: Schema<'PickList'>;
  isQuoted: boolean;
  canEdit: boolean;
}

export function PickListSummary({
  eventId,
  pickList,
  isQuoted,
  canEdit,
}: PickListSummaryProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatNumber } = useFormatter();
  const { formatPower, formatWeight } = useEventFormatter();
  const pickModels = usePickModels(eventId);
  const { models, unweighed_count: unweighedCount, weight_kg: weightKg, watts } = pickList;
  const { shortCount } = sumQuoteDifferences(models);
  const figures = [
    {
      label: t('pickList.totals.items'),
      value: formatNumber(models.reduce((sum, model) => sum + model.picked_count, 0)),
    },
    { label: t('pickList.totals.cases'), value: formatNumber(pickList.case_count) },
    { label: t('pickList.totals.weight'), value: weightKg > 0 ? formatWeight(weightKg) : '–' },
    { label: t('pickList.totals.power'), value: watts > 0 ? formatPower(watts) : '–' },
  ];
  const addMissing = {
    label: t('pickList.addMissing'),
    onPress: () => pickModels.mutate(listMissingQuantities(models), { onSuccess: announceFill }),
  };
  return (
    <>
      <Card className="gap-2 p-3.5">
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          {figures.map(({ label, value }) => (
            <View key={label} className="grow">
              <Text variant="section">{value}</Text>
              <Text variant="detail" color="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
        {weightKg > 0 && unweighedCount > 0 && (
          <Text variant="caption" color="muted">
            {t('pickList.unweighed', { count: unweighedCount })}
          </Text>
        )}
      </Card>
      {isQuoted && shortCount > 0 && (
        <Notice
          tone="warning"
          message={t('pickList.quoteShort', { count: shortCount })}
          action={canEdit && !pickModels.isPending ? addMissing : undefined}
        />
      )}
    </>
  );
}

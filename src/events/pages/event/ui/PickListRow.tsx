import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { sumQuoteDifferences } from '@/events/helpers/quoteDifference';
import { isEventOpen } from '@/events/helpers/schedule';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { joinDetails } from '@/helpers/text';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

interface PickListRowProps {
  event: Schema<'Event'>;
  pickList: Schema<'PickList'> | undefined;
}

export function PickListRow({ event, pickList }: PickListRowProps): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { formatWeight } = useEventFormatter();
  const { case_count: caseCount = 0, weight_kg: weightKg = 0, models = [] } = pickList ?? {};

  function renderStatus(): ReactElement | undefined {
    const isQuoted = event.quote_id !== null && isEventOpen(event);
    const { shortCount, extraCount } = sumQuoteDifferences(isQuoted ? models : []);
    if (shortCount > 0) {
      return <Pill tone="danger" label={t('pickList.short', { count: shortCount })} />;
    }
    if (event.out_count > 0) {
      return (
        <Pill tone="info" label={t('pickList.counts.out_count', { count: event.out_count })} />
      );
    }
    return extraCount > 0 ? (
      <Pill tone="warning" label={t('pickList.extra', { count: extraCount })} />
    ) : undefined;
  }

  return (
    <Row
      title={t('pickList.title')}
      subtitle={joinDetails(
        event.picked_count > 0
          ? t('items', { count: event.picked_count })
          : t('pickList.nothingYet'),
        caseCount > 0 && t('cases', { count: caseCount }),
        weightKg > 0 && formatWeight(weightKg)
      )}
      leading={<Tile icon="list-outline" />}
      trailing={renderStatus()}
      onPress={() => navigation.navigate('PickList', { eventId: event.id })}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Tile } from '@/components/common/Tile';
import { groupBy } from '@/helpers/groupBy';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

const MAX_CODES_PER_EVENT = 4;

/** Lists the assets that kept a change of dates from being saved, by the event that holds them. */
export function ClashSection({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  if (!hasErrorCode(error, 'pick_list_clash')) {
    return null;
  }
  const { clashes } = error.problem?.details as Schema<'PickListClashDetails'>;
  return (
    <Section title={t('form.clashes')}>
      <RowGroup>
        {[...groupBy(clashes, clash => clash.event_id)].map(([eventId, eventClashes]) => {
          const allCodes = eventClashes.map(clash => clash.asset_code);
          const codes = allCodes.slice(0, MAX_CODES_PER_EVENT).join(', ');
          const hiddenCount = allCodes.length - MAX_CODES_PER_EVENT;
          return (
            <Row
              key={eventId}
              title={eventClashes[0]?.event_name ?? ''}
              subtitle={
                hiddenCount > 0 ? t('form.moreCodes', { codes, count: hiddenCount }) : codes
              }
              leading={<Tile icon="warning-outline" tone="warning" />}
              trailing={<Pill tone="warning" label={t('items', { count: allCodes.length })} />}
              onPress={() => navigation.push('PickList', { eventId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';

import { useCheckList } from '../hooks/useCheckList';
import { CheckRow } from './CheckRow';

/** An event's dispatches and returns, the latest first. It renders nothing until there is one. */
export function EventChecksSection({ eventId }: { eventId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: checks, hasNextPage, fetchNextPage } = useCheckList({ event_id: eventId });
  if (!checks?.length) {
    return null;
  }
  return (
    <Section
      title={t('destinations.Checks')}
      action={hasNextPage && { label: t('actions.showMore'), onPress: fetchNextPage }}>
      <RowGroup>
        {checks.map(check => (
          <CheckRow key={check.id} check={check} isSubjectHidden />
        ))}
      </RowGroup>
    </Section>
  );
}

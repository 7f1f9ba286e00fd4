import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDestination } from '@/components/layout/useOpenDestination';
import { isEventOpen } from '@/events/helpers/schedule';
import { useAgenda } from '@/events/hooks/useEvents';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

import { EventsSection } from './EventsSection';

/** The overdue returns, and the open events of the company's today. */
export const TodayEventsSection = memo(function (): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const { getToday, toDate } = useFormatter();
  const openDestination = useOpenDestination();
  const agenda = useAgenda();
  const hasStarted = (event: Schema<'Event'>): boolean => toDate(event.start_at) <= getToday();
  const query = {
    ...agenda,
    data: agenda.data?.filter(event => hasStarted(event) && isEventOpen(event)),
    hasNextPage: agenda.hasNextPage && agenda.data?.every(hasStarted),
  };
  return (
    <EventsSection
      isToday
      title={t('common:dates.today')}
      action={{ label: t('allEvents'), onPress: () => openDestination('Events') }}
      query={query}
      emptyMessage={t('empty.today')}
    />
  );
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDestination } from '@/components/layout/useOpenDestination';
import { getDaysFilter } from '@/events/helpers/schedule';
import { useOverdueAndEvents } from '@/events/hooks/useEvents';
import { getToday } from '@/helpers/zonedTime';
import { useWorkspace } from '@/lib/workspace';

import { EventsSection } from './EventsSection';

/** The overdue returns, and the open events of the company's today. */
export function TodayEventsSection(): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const timeZone = useWorkspace().company.time_zone;
  const openDestination = useOpenDestination();
  const query = useOverdueAndEvents({
    ...getDaysFilter(getToday(timeZone), 1, timeZone),
    open: true,
  });
  return (
    <EventsSection
      isToday
      title={t('common:dates.today')}
      action={{ label: t('allEvents'), onPress: () => openDestination('Events') }}
      query={query}
      emptyMessage={t('empty.today')}
    />
  );
}

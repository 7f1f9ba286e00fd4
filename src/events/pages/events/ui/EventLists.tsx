import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { type ListQuery, QueryList } from '@/components/list/QueryList';
import type { Column } from '@/components/list/Table';
import { EventRow } from '@/events/components/EventRow';
import { EventStatusPill } from '@/events/components/EventStatusPill';
import { getDayStart } from '@/events/helpers/schedule';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { type EventFilter, useAgenda, useEvents } from '@/events/hooks/useEvents';
import { addDays, getToday } from '@/helpers/zonedTime';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useWorkspace } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useIsWideDesk } from '@/theme/useIsWideDesk';

type Event = Schema<'Event'>;

export interface EventViewProps {
  header: ReactNode;
  empty: ReactNode;
}

/** The overdue returns, then the events from today on, by day. */
export function AgendaList(props: EventViewProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatDate, formatRelativeDate, toDate } = useFormatter();
  const today = getToday(useWorkspace().company.time_zone);
  const query = useAgenda();
  const hasStarted = (event: Event): boolean => toDate(event.start_at) <= today;

  function getGroupTitle(event: Event): string {
    if (event.is_overdue) {
      return t('overdueReturns');
    }
    const date = hasStarted(event) ? today : toDate(event.start_at);
    return date <= addDays(today, 1)
      ? formatRelativeDate(date)
      : `${formatDate(date, { weekday: 'short' })}, ${formatDate(date)}`;
  }

  return <EventList {...props} query={query} getGroupTitle={getGroupTitle} isToday={hasStarted} />;
}

export function PastList(props: EventViewProps): ReactElement {
  const timeZone = useWorkspace().company.time_zone;
  return (
    <FilteredList {...props} filter={{ ended_by: getDayStart(getToday(timeZone), timeZone) }} />
  );
}

/** The events of `filter` by month, the latest first. */
export function FilteredList({
  filter,
  ...props
}: EventViewProps & { filter: EventFilter }): ReactElement {
  const { formatDate, toDate } = useFormatter();
  const [descending, setDescending] = useState(true);
  return (
    <EventList
      {...props}
      query={useEvents({ ...filter, descending })}
      getGroupTitle={event =>
        formatDate(toDate(event.start_at), { month: 'long', year: 'numeric' })
      }
      dateSort={{
        direction: descending ? 'descending' : 'ascending',
        onPress: () => setDescending(!descending),
      }}
    />
  );
}

interface EventListProps extends EventViewProps {
  query: ListQuery<Event>;
  getGroupTitle: (event: Event) => string;
  isToday?: (event: Event) => boolean;
  dateSort?: Column<Event>['sort'];
}

function EventList({
  getGroupTitle,
  isToday,
  dateSort,
  ...listProps
}: EventListProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatNumber } = useFormatter();
  const { formatDates } = useEventFormatter();
  const navigation = useAppNavigation();
  const isWide = useIsWideDesk();
  const openEvent = ({ id }: Event): void => navigation.navigate('Event', { id });
  const venueColumn: Column<Event> = {
    title: t('fields.venue'),
    weight: 2.4,
    render: event => event.venue,
  };
  const columns: Column<Event>[] = [
    { title: t('title'), weight: 3, render: event => event.name },
    { title: t('fields.dates'), weight: 2.2, render: formatDates, sort: dateSort },
    { title: t('fields.client'), weight: 2.4, render: event => event.client_name },
    ...(isWide ? [venueColumn] : []),
    { title: t('fields.status'), weight: 1.7, render: event => <EventStatusPill event={event} /> },
    {
      title: t('fields.picked'),
      weight: 1,
      isNumeric: true,
      render: event => formatNumber(event.picked_count),
    },
    {
      title: t('fields.out'),
      weight: 0.8,
      isNumeric: true,
      render: event => formatNumber(event.out_count),
    },
  ];
  return (
    <QueryList
      {...listProps}
      getGroup={getGroupTitle}
      renderGroupHeader={event => <Section title={getGroupTitle(event)} />}
      renderRow={event => (
        <EventRow event={event} isToday={isToday?.(event)} onPress={() => openEvent(event)} />
      )}
      table={{ columns, onPressRow: openEvent }}
    />
  );
}

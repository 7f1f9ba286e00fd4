import { useTranslation } from 'react-i18next';

import type { Column } from '@/components/list/Table';
import type { ListSort } from '@/components/list/useListSort';
import { EventStatusPill } from '@/events/components/EventStatusPill';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import type { EventSortField } from '@/events/hooks/useEvents';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

type Event = Schema<'Event'>;

export function useEventColumns({ getColumnSort }: ListSort<EventSortField>): Column<Event>[] {
  const { t } = useTranslation('events');
  const { formatNumber } = useFormatter();
  const { formatDates } = useEventFormatter();
  return [
    { title: t('title'), weight: 3, sort: getColumnSort('name'), render: event => event.name },
    {
      title: t('fields.dates'),
      weight: 2.1,
      minWidth: 120,
      sort: getColumnSort('start_at'),
      render: formatDates,
    },
    {
      title: t('fields.client'),
      weight: 2.9,
      isOptional: true,
      sort: getColumnSort('client'),
      render: event => event.client_name,
    },
    {
      title: t('fields.venue'),
      weight: 2.4,
      isOptional: true,
      sort: getColumnSort('venue'),
      render: event => event.venue,
    },
    {
      title: t('fields.status'),
      weight: 1.7,
      minWidth: 92,
      sort: getColumnSort('status'),
      render: event => <EventStatusPill event={event} />,
    },
    {
      title: t('fields.picked'),
      weight: 1,
      minWidth: 64,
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
}

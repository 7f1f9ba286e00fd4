import type { ReactElement } from 'react';

import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import type { RowOverrides } from '@/components/list/phoneSelection';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { joinDetails } from '@/helpers/text';
import type { Schema } from '@/lib/api/types';

import { EventStatusPill } from './EventStatusPill';

interface EventRowProps extends RowOverrides {
  event: Schema<'Event'>;
  /** Shows today's hours in place of the dates. */
  isToday?: boolean;
}

export function EventRow({ event, isToday, ...overrides }: EventRowProps): ReactElement {
  const { formatDates, formatOverdue, formatToday } = useEventFormatter();
  const schedule = isToday ? formatToday(event) : formatDates(event);
  return (
    <Row
      title={event.name}
      subtitle={
        event.is_overdue
          ? formatOverdue(event)
          : joinDetails(schedule, event.venue || event.client_name)
      }
      leading={
        event.is_overdue ? (
          <Tile icon="alert-circle-outline" tone="danger" />
        ) : (
          <Tile icon="calendar-outline" />
        )
      }
      trailing={<EventStatusPill event={event} />}
      {...overrides}
    />
  );
}

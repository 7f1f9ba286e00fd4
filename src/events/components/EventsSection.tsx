import type { ReactElement } from 'react';

import type { LabeledAction } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Tile } from '@/components/common/Tile';
import { PagedRows } from '@/components/list/PagedRows';
import type { ListQuery } from '@/components/list/QueryList';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

import { EventRow } from './EventRow';

interface EventsSectionProps {
  title: string;
  action: LabeledAction | false;
  query: ListQuery<Schema<'Event'>>;
  emptyMessage: string;
  isToday?: boolean;
}

/** A short list of events inside another area's page. */
export function EventsSection({
  title,
  action,
  query,
  emptyMessage,
  isToday,
}: EventsSectionProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title={title} action={action}>
      <PagedRows
        query={query}
        renderRow={event => (
          <EventRow
            event={event}
            isToday={isToday}
            onPress={() => navigation.navigate('Event', { id: event.id })}
          />
        )}
        empty={
          <Row
            title={emptyMessage}
            titleColor="muted"
            leading={<Tile icon="calendar-outline" tone="neutral" />}
          />
        }
      />
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import type { LabeledAction } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Tile } from '@/components/common/Tile';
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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={title} action={action}>
      <QueryContent isCompact query={query}>
        {events => (
          <RowGroup>
            {events.length === 0 && (
              <Row
                title={emptyMessage}
                titleColor="muted"
                leading={<Tile icon="calendar-outline" tone="neutral" />}
              />
            )}
            {events.map(event => (
              <EventRow
                key={event.id}
                event={event}
                isToday={isToday}
                onPress={() => navigation.navigate('Event', { id: event.id })}
              />
            ))}
            {query.hasNextPage && (
              <Button
                variant="link"
                size="small"
                label={t('actions.showMore')}
                isBusy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage?.()}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

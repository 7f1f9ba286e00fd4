import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventChecksSection } from '@/checks/components/EventChecksSection';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { getExistingData, QueryContent } from '@/components/common/QueryContent';
import { Row, ValueRow } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Tile } from '@/components/common/Tile';
import { ScrollPage } from '@/components/layout/Page';
import { isEventOpen } from '@/events/helpers/schedule';
import { useShareDeliveryNote } from '@/events/hooks/useDeliveryNote';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { useEvent } from '@/events/hooks/useEvents';
import { usePickList } from '@/events/hooks/usePickList';
import { EventFinanceSection } from '@/finance/components/EventFinanceSection';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { invalidateAllQueries } from '@/lib/query/invalidation';
import { usePermission } from '@/lib/workspace';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { formatQuoteTitle } from '@/sales/quotes/quoteText';

import { CrewSection } from './ui/CrewSection';
import { PickListRow } from './ui/PickListRow';
import { StatusSteps } from './ui/StatusSteps';
import { useEndingActions } from './ui/useEndingActions';
import { useEventFooter } from './ui/useEventFooter';

export function EventPage({ route, navigation }: ScreenProps<'Event'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('events');
  const { formatDates } = useEventFormatter();
  const queryClient = useQueryClient();
  const query = useEvent(id);
  const event = getExistingData(query);
  const canEdit = usePermission('edit_sales');
  const shareDeliveryNote = useShareDeliveryNote();
  const endingActions = useEndingActions(id, event);
  const footer = useEventFooter(event, endingActions.close);
  return (
    <ScrollPage
      title={event?.name ?? t('title')}
      subtitle={event && joinDetails(formatDates(event), event.venue)}
      headerContent={event && event.status !== 'cancelled' && <StatusSteps status={event.status} />}
      menu={
        event && [
          canEdit &&
            isEventOpen(event) && {
              icon: 'create-outline',
              label: t('edit'),
              onPress: () => navigation.navigate('EventForm', { id }),
            },
          event.picked_count + event.out_count > 0 && {
            icon: 'document-text-outline',
            label: t('deliveryNote.title'),
            onPress: () => shareDeliveryNote(event),
          },
          endingActions.close,
          endingActions.cancel,
          endingActions.delete,
        ]
      }
      footer={footer}
      onRefresh={() => invalidateAllQueries(queryClient)}>
      <QueryContent query={query}>
        {loadedEvent => <EventDetails event={loadedEvent} />}
      </QueryContent>
    </ScrollPage>
  );
}

function EventDetails({ event }: { event: Schema<'Event'> }): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { formatOverdue, formatPower } = useEventFormatter();
  const pickList = usePickList(event.id).data;
  const { quote_id: quoteId, quote_number: quoteNumber } = event;
  return (
    <>
      {event.is_overdue && <Notice tone="danger" message={formatOverdue(event)} />}
      {event.status === 'cancelled' && <Notice tone="warning" message={t('detail.cancelled')} />}
      <RowGroup>
        <PickListRow event={event} pickList={pickList} />
        {quoteId !== null && quoteNumber !== null && (
          <Row
            title={formatQuoteTitle(quoteNumber)}
            leading={<Tile icon="document-text-outline" />}
            onPress={() => navigation.navigate('Quote', { id: quoteId })}
          />
        )}
        <Row
          title={event.client_name}
          subtitle={t('fields.client')}
          leading={<Tile icon="business-outline" />}
          onPress={() => navigation.navigate('Client', { id: event.client_id })}
        />
      </RowGroup>
      <EventChecksSection eventId={event.id} />
      <CrewSection event={event} />
      <EventFinanceSection event={event} />
      <Section title={t('detail.details')}>
        <RowGroup>
          <ValueRow label={t('title')}>{event.name}</ValueRow>
          <ValueRow label={t('fields.start')}>{formatDateTime(event.start_at)}</ValueRow>
          <ValueRow label={t('fields.end')}>{formatDateTime(event.end_at)}</ValueRow>
          {event.venue !== '' && <ValueRow label={t('fields.venue')}>{event.venue}</ValueRow>}
          {pickList && pickList.watts > 0 && (
            <ValueRow label={t('detail.power')}>{formatPower(pickList.watts)}</ValueRow>
          )}
          {event.notes !== '' && <ValueRow label={t('fields.notes')}>{event.notes}</ValueRow>}
        </RowGroup>
      </Section>
    </>
  );
}

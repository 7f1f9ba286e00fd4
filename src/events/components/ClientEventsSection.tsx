import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvents } from '@/events/hooks/useEvents';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

import { EventsSection } from './EventsSection';

const PAGE_SIZE = 10;

export function ClientEventsSection({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useAppNavigation();
  const canEdit = usePermission('edit_sales');
  return (
    <EventsSection
      title={t('common:destinations.Events')}
      action={
        canEdit && {
          label: t('addEvent'),
          onPress: () => navigation.navigate('EventForm', { clientId }),
        }
      }
      query={useEvents({ client_id: clientId, descending: true, limit: PAGE_SIZE })}
      emptyMessage={t('empty.client')}
    />
  );
}

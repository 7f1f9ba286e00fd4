import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState } from '@/components/common/States';
import { ListPage } from '@/components/list/ListPage';
import { useListFilter } from '@/components/list/useListFilter';
import { useRouteParams } from '@/components/list/useRouteParams';
import { useEventBulkActions } from '@/events/hooks/useEventBulkActions';
import { useEvents } from '@/events/hooks/useEvents';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { EVENT_FILTERS, EventFilterChips } from './ui/EventFilterChips';
import { useEventView } from './ui/useEventView';

const VIEW_PARAMS = { view: z.enum(['agenda', 'week', 'past']) };

export function EventsPage({ navigation }: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const canEdit = usePermission('edit_sales');
  const [{ view = 'agenda' }, changeParams] = useRouteParams(VIEW_PARAMS);
  const listFilter = useListFilter(EVENT_FILTERS);
  const { filter, debouncedSearch, isFiltered } = listFilter;
  // A search or a filter covers every date, so it replaces the views.
  const viewName = isFiltered ? 'matches' : view;
  const eventView = useEventView(viewName, {
    search: debouncedSearch,
    overdue: filter.overdue && true,
    status: filter.status,
    client_id: filter.clientId,
  });
  const bulk = { actions: useEventBulkActions(), getName: ({ name }: { name: string }) => name };
  const hasNoEvents = useEvents({ limit: 1 }).data?.length === 0;
  const openForm = (): void => navigation.navigate('EventForm');

  const tabs = (
    <SegmentedControl
      segments={VIEW_PARAMS.view.options.map(value => ({ value, label: t(`views.${value}`) }))}
      value={viewName}
      onChange={name => {
        listFilter.clearFilters();
        changeParams({ view: name === 'matches' ? undefined : name });
      }}
    />
  );
  const emptyState = hasNoEvents ? (
    <EmptyState icon="calendar-outline" title={t('empty.title')} message={t('empty.message')}>
      {canEdit && <Button label={t('empty.create')} onPress={openForm} />}
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t(`empty.${view}.title`)}
      message={t(`empty.${view}.message`)}
    />
  );
  return (
    <ListPage
      {...eventView}
      title={t('common:destinations.Events')}
      actions={[canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openForm }]}
      listFilter={listFilter}
      searchPlaceholder={t('searchPlaceholder')}
      tabs={!hasNoEvents && tabs}
      chips={viewName !== 'week' && <EventFilterChips {...listFilter} />}
      onOpen={({ id }) => navigation.navigate('Event', { id })}
      bulk={viewName === 'week' ? undefined : bulk}
      hasNoRecords={hasNoEvents}
      empty={emptyState}
    />
  );
}

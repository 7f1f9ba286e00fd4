import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { useListFilter } from '@/components/list/useListFilter';
import { type EventFilter, useEvents } from '@/events/hooks/useEvents';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { EventFilterChips } from './ui/EventFilterChips';
import { AgendaList, FilteredList, PastList } from './ui/EventLists';
import { WeekList } from './ui/WeekList';

const VIEWS = { agenda: AgendaList, week: WeekList, past: PastList };
const VIEW_NAMES = ['agenda', 'week', 'past'] as const;

export function EventsPage({ navigation }: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const canEdit = usePermission('edit_sales');
  const [view, setView] = useState<keyof typeof VIEWS>('agenda');
  const { search, setSearch, filter, setFilter, parameters, isFiltered, clearFilters } =
    useListFilter<EventFilter>();
  const hasNoEvents = useEvents({ limit: 1 }).data?.length === 0;
  const openForm = (): void => navigation.navigate('EventForm');

  function renderList(): ReactElement {
    if (hasNoEvents) {
      return (
        <ScrollView>
          <View className="px-4 pt-3">
            <EmptyState
              icon="calendar-outline"
              title={t('empty.title')}
              message={t('empty.message')}>
              {canEdit && <Button label={t('empty.create')} onPress={openForm} />}
            </EmptyState>
          </View>
        </ScrollView>
      );
    }
    const chips = <EventFilterChips filter={filter} onChange={setFilter} />;
    // A search or a filter covers every date, so it replaces the views.
    if (isFiltered) {
      return (
        <FilteredList
          filter={parameters}
          header={chips}
          empty={<NoMatchState search={search} onClear={clearFilters} />}
        />
      );
    }
    const ViewList = VIEWS[view];
    const segments = VIEW_NAMES.map(value => ({ value, label: t(`views.${value}`) }));
    return (
      <ViewList
        header={
          <>
            <SegmentedControl segments={segments} value={view} onChange={setView} />
            {view !== 'week' && chips}
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(`empty.${view}.title`)}
            message={t(`empty.${view}.message`)}
          />
        }
      />
    );
  }

  return (
    <Page
      title={t('common:destinations.Events')}
      actions={[canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openForm }]}
      headerContent={
        !hasNoEvents && (
          <SearchField value={search} onChange={setSearch} placeholder={t('searchPlaceholder')} />
        )
      }>
      {renderList()}
    </Page>
  );
}

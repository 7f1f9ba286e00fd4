import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import type { ListLayout } from '@/components/list/ListPage';
import { useListSort } from '@/components/list/useListSort';
import type { RecordQuery } from '@/components/list/useRecordSelection';
import { EventRow } from '@/events/components/EventRow';
import { DAYS_PER_WEEK, getDaysFilter, getDayStart, getWeekStart } from '@/events/helpers/schedule';
import { type EventFilter, useAgenda, useEvents } from '@/events/hooks/useEvents';
import { capitalizeFirstLetter } from '@/helpers/text';
import { addDays, getToday } from '@/helpers/zonedTime';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useWorkspace } from '@/lib/workspace';

import { useEventColumns } from './useEventColumns';
import { WeekHeader, WeekRow } from './WeekTimeline';

type Event = Schema<'Event'>;
type ViewName = 'agenda' | 'week' | 'past' | 'matches';

interface EventView extends ListLayout<Event> {
  query: RecordQuery<Event>;
}

/** Returns the events and the layout of one view. `filter` applies to the view `matches`. */
export function useEventView(viewName: ViewName, filter: EventFilter): EventView {
  const timeZone = useWorkspace().company.time_zone;
  const { toDate } = useFormatter();
  const today = getToday(timeZone);
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const isAgenda = viewName === 'agenda';
  const sort = useListSort(['start_at', 'name', 'client', 'venue', 'status'], {
    isDescendingByDefault: !isAgenda,
  });
  const columns = useEventColumns(sort);
  const getGroupTitle = useGroupTitle(isAgenda ? 'day' : 'month');
  const filters = {
    agenda: {},
    week: getDaysFilter(weekStart, DAYS_PER_WEEK, timeZone),
    past: { ended_by: getDayStart(today, timeZone), ...sort.order },
    matches: { ...filter, ...sort.order },
  };
  const agendaQuery = useAgenda(isAgenda ? sort.order : undefined);
  const query = useEvents(filters[viewName], { isEnabled: !isAgenda });

  if (viewName === 'week') {
    return {
      // The previous week's events would be drawn against the new week's days.
      query: query.isPlaceholderData ? { ...query, data: undefined } : query,
      listHeader: <WeekHeader weekStart={weekStart} onChange={setWeekStart} />,
      renderRow: event => <WeekRow event={event} weekStart={weekStart} />,
    };
  }
  return {
    query: isAgenda ? agendaQuery : query,
    columns,
    ...(sort.order.sort === 'start_at' && {
      getGroup: getGroupTitle,
      renderGroupHeader: event => <Section title={getGroupTitle(event)} />,
    }),
    renderRow: (event, overrides) => (
      <EventRow
        event={event}
        isToday={isAgenda && toDate(event.start_at) <= today}
        {...overrides}
      />
    ),
  };
}

/** By day, overdue events have their own group, and one that has started belongs to today. */
function useGroupTitle(period: 'day' | 'month'): (event: Event) => string {
  const { t } = useTranslation('events');
  const formatter = useFormatter();
  const { formatDate, formatRelativeDate, toDate } = formatter;
  const today = formatter.getToday();
  return event => {
    const startDate = toDate(event.start_at);
    if (period === 'month') {
      return capitalizeFirstLetter(formatDate(startDate, { month: 'long', year: 'numeric' }));
    }
    if (event.is_overdue) {
      return t('overdueReturns');
    }
    const date = startDate < today ? today : startDate;
    return date <= addDays(today, 1)
      ? formatRelativeDate(date)
      : capitalizeFirstLetter(`${formatDate(date, { weekday: 'short' })}, ${formatDate(date)}`);
  };
}

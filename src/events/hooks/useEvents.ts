import {
  type InfiniteData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ListOrder } from '@/components/list/useListSort';
import {
  createEvent,
  endEvent,
  type EventEnding,
  getEvent,
  listEvents,
  updateEvent,
} from '@/events/api/events.api';
import { getDayStart } from '@/events/helpers/schedule';
import { getToday } from '@/helpers/zonedTime';
import type { Page, QueryOf, Schema } from '@/lib/api/types';
import type { Topic } from '@/lib/query/invalidation';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi, useWorkspace } from '@/lib/workspace';

type Event = Schema<'Event'>;
export type EventFilter = QueryOf<'/events'>;
export type EventSortField = NonNullable<EventFilter['sort']>;
export type { EventEnding };

/** An event's counts follow its pick list, its assets and its checks. */
export const EVENT_TOPICS: Topic[] = [
  'event.updated',
  'pick_list.updated',
  'asset.updated',
  'check.finished',
  'client.updated',
];

export function useEvents(
  filter: EventFilter,
  { isEnabled = true }: { isEnabled?: boolean } = {}
): PagedQuery<Event> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['events', filter],
    fetchPage: cursor => listEvents(api, { ...filter, cursor }),
    meta: { topics: EVENT_TOPICS, isTransient: Boolean(filter.search) },
    enabled: isEnabled,
  });
}

/** The overdue events, then those that end today or later. Each part is sorted by `order`. */
export function useAgenda(
  order: ListOrder<EventSortField> = { sort: 'start_at', descending: false }
): PagedQuery<Event> {
  const api = useApi();
  const timeZone = useWorkspace().company.time_zone;
  const getTodayStart = (): string => getDayStart(getToday(timeZone), timeZone);
  const overdueQuery = useEvents({ overdue: true, ...order });
  const query = usePagedQuery({
    // The key has no date, so that a device that is offline overnight still finds its copy.
    queryKey: ['events', 'agenda', order],
    fetchPage: cursor => listEvents(api, { from: getTodayStart(), ...order, cursor }),
    meta: { topics: EVENT_TOPICS },
  });
  if (query.data === undefined) {
    return query;
  }
  const todayStart = Date.parse(getTodayStart());
  const overdueEvents = overdueQuery.data ?? [];
  const overdueIds = new Set(overdueEvents.map(event => event.id));
  const currentEvents = query.data.filter(
    event => !overdueIds.has(event.id) && Date.parse(event.end_at) > todayStart
  );
  return {
    ...query,
    data: [...overdueEvents, ...currentEvents],
    refetch: async () => (await Promise.all([query.refetch(), overdueQuery.refetch()]))[0],
  };
}

export function useEvent(id: string | undefined): UseQueryResult<Event> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['event', id],
    queryFn: id ? () => getEvent(api, id) : skipToken,
    // A listed event opens at once, and offline too, where its checks can still start.
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Event>>>({ queryKey: ['events'] })
        .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
        .find(event => event.id === id),
    initialDataUpdatedAt: 0,
    meta: { topics: EVENT_TOPICS },
  });
}

/** Returns the `save` of a form. It creates an event when `id` is absent. */
export function useSaveEvent(id?: string): Save<Schema<'EventInput'>, Event> {
  const api = useApi();
  return useSave((body: Schema<'EventInput'>, expectedRevision) =>
    id ? updateEvent(api, id, expectedRevision, body) : createEvent(api, body)
  );
}

export function useEndEvent(id: string): UseMutationResult<void, Error, EventEnding> {
  const api = useApi();
  return useMutation({ mutationFn: ending => endEvent(api, id, ending) });
}

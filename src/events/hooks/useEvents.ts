import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createEvent,
  endEvent,
  type EventEnding,
  getEvent,
  listEvents,
  updateEvent,
} from '@/events/api/events.api';
import type { QueryOf, Schema } from '@/lib/api/types';
import type { Topic } from '@/lib/query/invalidation';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

type Event = Schema<'Event'>;
export type EventFilter = QueryOf<'/events'>;
export type { EventEnding };

/** An event's counts follow its pick list, its assets and its checks. */
export const EVENT_TOPICS: Topic[] = [
  'event.updated',
  'pick_list.updated',
  'asset.updated',
  'check.finished',
  'client.updated',
];

export function useEvents(filter: EventFilter): PagedQuery<Event> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['events', filter],
    fetchPage: cursor => listEvents(api, { ...filter, cursor }),
    meta: { topics: EVENT_TOPICS, isTransient: Boolean(filter.search) },
  });
}

/** Like `useEvents`, with the overdue events before those of `filter`. */
export function useOverdueAndEvents(filter: EventFilter): PagedQuery<Event> {
  const overdueEvents = useEvents({ overdue: true }).data ?? [];
  const query = useEvents(filter);
  if (query.data === undefined) {
    return query;
  }
  const overdueIds = new Set(overdueEvents.map(event => event.id));
  return {
    ...query,
    data: [...overdueEvents, ...query.data.filter(event => !overdueIds.has(event.id))],
  };
}

export function useEvent(id: string | undefined): UseQueryResult<Event> {
  const api = useApi();
  return useQuery({
    queryKey: ['event', id],
    queryFn: id ? () => getEvent(api, id) : skipToken,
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

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type Event = Schema<'Event'>;

export function listEvents(api: ApiClient, query: QueryOf<'/events'>): Promise<Page<Event>> {
  return api.get('/events', { query });
}

export function getEvent(api: ApiClient, id: string): Promise<Event> {
  return api.get('/events/{id}', { path: { id } });
}

export function createEvent(api: ApiClient, body: Schema<'EventInput'>): Promise<Event> {
  return api.create('/events', { body });
}

export function updateEvent(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'EventInput'>
): Promise<Event> {
  return api.put('/events/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export type EventEnding = 'close' | 'cancel' | 'delete';

export async function endEvent(api: ApiClient, id: string, ending: EventEnding): Promise<void> {
  await (ending === 'delete'
    ? api.delete('/events/{id}', { path: { id } })
    : api.post(`/events/{id}/${ending}`, { path: { id } }));
}

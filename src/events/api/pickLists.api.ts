import type { ApiClient } from '@/lib/api/ApiClient';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type PickItem = Schema<'PickItem'>;

export function getPickList(api: ApiClient, id: string): Promise<Schema<'PickList'>> {
  return api.get('/events/{id}/pick-list', { path: { id } });
}

export function listPickItems(
  api: ApiClient,
  id: string,
  query: QueryOf<'/events/{id}/pick-items'>
): Promise<Page<PickItem>> {
  return api.get('/events/{id}/pick-items', { path: { id }, query });
}

export async function listAllPickItems(api: ApiClient, id: string): Promise<PickItem[]> {
  const items: PickItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPickItems(api, id, { cursor, limit: LIMITS.PageSize.max });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

export function addPickItems(
  api: ApiClient,
  id: string,
  assetIds: string[]
): Promise<Schema<'PickAddition'>> {
  return api.post('/events/{id}/pick-items', { path: { id }, body: { asset_ids: assetIds } });
}

export function pickModels(
  api: ApiClient,
  id: string,
  models: Schema<'PickModelInput'>[]
): Promise<Schema<'PickFill'>> {
  return api.create('/events/{id}/pick-models', { path: { id }, body: { models } });
}

export function removePickItems(
  api: ApiClient,
  id: string,
  body: Schema<'PickRemovalInput'>
): Promise<Schema<'PickRemoval'>> {
  return api.post('/events/{id}/pick-items/remove', { path: { id }, body });
}

/** Returns how many units of each model the other events leave for `event`, by model id. */
export async function getAvailableCounts(
  api: ApiClient,
  { id, start_at, end_at }: Schema<'Event'>
): Promise<Map<string, number>> {
  const { items } = await api.get('/availability', {
    query: { start_at, end_at, exclude_event_id: id },
  });
  return new Map(items.map(model => [model.model_id, model.available_count]));
}

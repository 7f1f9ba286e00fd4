import type { ApiClient } from '@/lib/api/ApiClient';
import type { QueryOf, Schema } from '@/lib/api/types';

export async function listAvailability(
  api: ApiClient,
  query: QueryOf<'/availability/dates'>
): Promise<Schema<'ModelAvailability'>[]> {
  return (await api.get('/availability/dates', { query })).items;
}

export function getDailyAvailability(
  api: ApiClient,
  modelId: string,
  query: QueryOf<'/models/{id}/availability'>
): Promise<Schema<'DailyAvailability'>> {
  return api.get('/models/{id}/availability', { path: { id: modelId }, query });
}

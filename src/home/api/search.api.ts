import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

export function searchRecords(api: ApiClient, search: string): Promise<Schema<'SearchResults'>> {
  return api.get('/search', { query: { search } });
}

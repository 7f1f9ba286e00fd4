import type { ApiClient } from '@/lib/api/ApiClient';
import type { QueryOf, Schema } from '@/lib/api/types';

export function getRevenueReport(
  api: ApiClient,
  query: QueryOf<'/reports/revenue'>
): Promise<Schema<'RevenueReport'>> {
  return api.get('/reports/revenue', { query });
}

export function getUtilisationReport(
  api: ApiClient,
  query: QueryOf<'/reports/utilisation'>
): Promise<Schema<'UtilisationReport'>> {
  return api.get('/reports/utilisation', { query });
}

export function getLossReport(
  api: ApiClient,
  query: QueryOf<'/reports/losses'>
): Promise<Schema<'LossReport'>> {
  return api.get('/reports/losses', { query });
}

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

export function listChecks(
  api: ApiClient,
  query: QueryOf<'/checks'>
): Promise<Page<Schema<'Check'>>> {
  return api.get('/checks', { query });
}

export function getCheckReport(api: ApiClient, id: string): Promise<Schema<'CheckReport'>> {
  return api.get('/checks/{id}/report', { path: { id } });
}

export function listReportItems(
  api: ApiClient,
  id: string,
  query: QueryOf<'/checks/{id}/report/items'>
): Promise<Page<Schema<'CheckReportItem'>>> {
  return api.get('/checks/{id}/report/items', { path: { id }, query });
}

export function markMissingAsLost(
  api: ApiClient,
  id: string,
  body: Schema<'LossInput'>
): Promise<Schema<'LossResult'>> {
  return api.create('/checks/{id}/losses', { path: { id }, body });
}

export async function listUncountedScans(
  api: ApiClient,
  id: string
): Promise<Schema<'UncountedScan'>[]> {
  return (await api.get('/checks/{id}/resolutions', { path: { id } })).items;
}

export function resolveScans(
  api: ApiClient,
  id: string,
  items: Schema<'ResolutionInput'>[]
): Promise<Schema<'ResolutionResult'>> {
  return api.create('/checks/{id}/resolutions', { path: { id }, body: { items } });
}

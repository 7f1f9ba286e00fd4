import type { ApiClient } from '@/lib/api/ApiClient';
import type { QueryOf, RouteParameters, RouteResponse, Schema } from '@/lib/api/types';

export type ImportKind = 'assets' | 'clients';
export type ImportOptions = NonNullable<RouteParameters<'post', '/imports/assets'>['query']>;
export type ImportPreview = RouteResponse<'post', `/imports/${ImportKind}/preview`>;
export type ExportDataset = RouteParameters<'get', '/exports/{dataset}'>['path']['dataset'];
export type ExportOptions = QueryOf<'/exports/{dataset}'>;

export function previewImport(
  api: ApiClient,
  kind: ImportKind,
  file: Blob,
  query: ImportOptions,
  signal: AbortSignal
): Promise<ImportPreview> {
  return api.upload(`/imports/${kind}/preview`, { body: file, query, signal });
}

export function importFile(
  api: ApiClient,
  kind: ImportKind,
  file: Blob,
  query: ImportOptions
): Promise<Schema<'ImportResult'>> {
  return api.upload(`/imports/${kind}`, { body: file, query });
}

export function getImportProgress(api: ApiClient, id: string): Promise<Schema<'ImportProgress'>> {
  return api.get('/imports/{id}', { path: { id } });
}

export function downloadExport(
  api: ApiClient,
  dataset: ExportDataset,
  query: ExportOptions
): Promise<{ bytes: Uint8Array; mimeType: string }> {
  return api.download('/exports/{dataset}', { path: { dataset }, query });
}

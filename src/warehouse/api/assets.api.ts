import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type Asset = Schema<'Asset'>;

export function listAssets(api: ApiClient, query: QueryOf<'/assets'>): Promise<Page<Asset>> {
  return api.get('/assets', { query });
}

export function countAssets(api: ApiClient): Promise<Schema<'AssetCounts'>> {
  return api.get('/assets/counts', {});
}

export function getAsset(api: ApiClient, id: string): Promise<Asset> {
  return api.get('/assets/{id}', { path: { id } });
}

export function listAssetHistory(
  api: ApiClient,
  id: string,
  query: QueryOf<'/assets/{id}/history'>
): Promise<Page<Schema<'AssetHistoryEntry'>>> {
  return api.get('/assets/{id}/history', { path: { id }, query });
}

export function createAsset(api: ApiClient, body: Schema<'AssetInput'>): Promise<Asset> {
  return api.create('/assets', { body });
}

export function updateAsset(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'AssetInput'>
): Promise<Asset> {
  return api.put('/assets/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export async function deleteAsset(api: ApiClient, id: string): Promise<void> {
  await api.delete('/assets/{id}', { path: { id } });
}

export async function moveAssetsToFolder(
  api: ApiClient,
  body: Schema<'FolderMoveInput'>
): Promise<void> {
  await api.post('/assets/folder-moves', { body });
}

export function previewBatch(
  api: ApiClient,
  body: Schema<'AssetBatchSequence'>
): Promise<Schema<'AssetBatchPreview'>> {
  return api.post('/assets/batch/preview', { body });
}

export async function createBatch(
  api: ApiClient,
  body: Schema<'AssetBatchInput'>
): Promise<Asset[]> {
  return (await api.create('/assets/batch', { body })).items;
}

export async function packAssets(
  api: ApiClient,
  caseId: string,
  assetIds: string[]
): Promise<void> {
  await api.post('/assets/{id}/pack', { path: { id: caseId }, body: { asset_ids: assetIds } });
}

export async function unpackAssets(
  api: ApiClient,
  caseId: string,
  assetIds: string[]
): Promise<void> {
  await api.post('/assets/{id}/unpack', { path: { id: caseId }, body: { asset_ids: assetIds } });
}

import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type PhotoValue, resolvePhotoUrl } from '@/components/photos/photoValue';
import type { Schema } from '@/lib/api/types';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';
import {
  countAssets,
  createAsset,
  createBatch,
  deleteAsset,
  getAsset,
  listAssetHistory,
  moveAssetsToFolder,
  packAssets,
  previewBatch,
  unpackAssets,
  updateAsset,
} from '@/warehouse/api/assets.api';

type Asset = Schema<'Asset'>;
export type AssetDraft = Omit<Schema<'AssetInput'>, 'photo_url'> & { photo: PhotoValue };

const HISTORY_PAGE_SIZE = 20;

export function useAssetCounts(): UseQueryResult<Schema<'AssetCounts'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['assetCounts'],
    queryFn: () => countAssets(api),
    meta: { topics: ['asset.updated'] },
  });
}

export function useAsset(id: string | undefined): UseQueryResult<Asset> {
  const api = useApi();
  return useQuery({
    queryKey: ['asset', id],
    queryFn: id ? () => getAsset(api, id) : skipToken,
    meta: { topics: ['asset.updated', 'event.updated'] },
  });
}

export function useAssetHistory(id: string): PagedQuery<Schema<'AssetHistoryEntry'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['assetHistory', id],
    fetchPage: cursor => listAssetHistory(api, id, { cursor, limit: HISTORY_PAGE_SIZE }),
    meta: { topics: ['asset.updated'] },
  });
}

/** Returns the `save` of a form. It creates an asset when `id` is absent. */
export function useSaveAsset(id?: string): Save<AssetDraft, Asset> {
  const api = useApi();
  return useSave(async ({ photo, ...fields }: AssetDraft, expectedRevision) => {
    const body = { ...fields, photo_url: await resolvePhotoUrl(api, photo) };
    return id ? updateAsset(api, id, expectedRevision, body) : createAsset(api, body);
  });
}

export function useDeleteAsset(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deleteAsset(api, id) });
}

export function useMoveToFolder(): UseMutationResult<void, Error, Schema<'FolderMoveInput'>> {
  const api = useApi();
  return useMutation({ mutationFn: body => moveAssetsToFolder(api, body) });
}

export function usePackAssets(caseId: string): UseMutationResult<void, Error, string[]> {
  const api = useApi();
  return useMutation({ mutationFn: assetIds => packAssets(api, caseId, assetIds) });
}

export function useUnpackAssets(caseId: string): UseMutationResult<void, Error, string[]> {
  const api = useApi();
  return useMutation({ mutationFn: assetIds => unpackAssets(api, caseId, assetIds) });
}

export function useBatchPreview(
  sequence: Schema<'AssetBatchSequence'> | undefined
): UseQueryResult<Schema<'AssetBatchPreview'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['batchPreview', sequence],
    queryFn: sequence ? () => previewBatch(api, sequence) : skipToken,
    placeholderData: keepPreviousData,
    meta: { topics: ['asset.updated'], isTransient: true },
  });
}

export function useSaveBatch(): Save<Schema<'AssetBatchInput'>, Asset[]> {
  const api = useApi();
  return useSave((body: Schema<'AssetBatchInput'>) => createBatch(api, body));
}

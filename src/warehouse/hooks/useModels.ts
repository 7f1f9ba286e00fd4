import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type PhotoValue, resolvePhotoUrl } from '@/components/photos/photoValue';
import type { QueryOf, Schema } from '@/lib/api/types';
import type { Topic } from '@/lib/query/invalidation';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';
import {
  createModel,
  deleteModel,
  getModel,
  listModels,
  updateModel,
} from '@/warehouse/api/models.api';

type Model = Schema<'Model'>;
export type ModelFilter = QueryOf<'/models'>;
export type ModelDraft = Omit<Schema<'ModelInput'>, 'photo_url'> & { photo: PhotoValue };

/** A model's counts follow its assets and, for bulk stock, the pick lists. */
const MODEL_TOPICS: Topic[] = ['model.updated', 'asset.updated', 'pick_list.updated'];

export function useModels(filter: ModelFilter): PagedQuery<Model> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['models', filter],
    fetchPage: cursor => listModels(api, { ...filter, cursor }),
    meta: { topics: MODEL_TOPICS, isTransient: Boolean(filter.search) },
  });
}

export function useModel(id: string | undefined): UseQueryResult<Model> {
  const api = useApi();
  return useQuery({
    queryKey: ['model', id],
    queryFn: id ? () => getModel(api, id) : skipToken,
    meta: { topics: MODEL_TOPICS },
  });
}

/** Returns the `save` of a form. It creates a model when `id` is absent. */
export function useSaveModel(id?: string): Save<ModelDraft, Model> {
  const api = useApi();
  return useSave(async ({ photo, ...fields }: ModelDraft, expectedRevision) => {
    const body = { ...fields, photo_url: await resolvePhotoUrl(api, photo) };
    return id ? updateModel(api, id, expectedRevision, body) : createModel(api, body);
  });
}

export function useDeleteModel(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deleteModel(api, id) });
}

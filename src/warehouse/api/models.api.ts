import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type Model = Schema<'Model'>;

export function listModels(api: ApiClient, query: QueryOf<'/models'>): Promise<Page<Model>> {
  return api.get('/models', { query });
}

export function getModel(api: ApiClient, id: string): Promise<Model> {
  return api.get('/models/{id}', { path: { id } });
}

export function createModel(api: ApiClient, body: Schema<'ModelInput'>): Promise<Model> {
  return api.create('/models', { body });
}

export function updateModel(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'ModelInput'>
): Promise<Model> {
  return api.put('/models/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export async function deleteModel(api: ApiClient, id: string): Promise<void> {
  await api.delete('/models/{id}', { path: { id } });
}

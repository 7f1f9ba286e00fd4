import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

type Folder = Schema<'Folder'>;

export async function listFolders(api: ApiClient): Promise<Folder[]> {
  return (await api.get('/folders', {})).items;
}

export function createFolder(api: ApiClient, body: Schema<'FolderInput'>): Promise<Folder> {
  return api.create('/folders', { body });
}

export function updateFolder(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'FolderInput'>
): Promise<Folder> {
  return api.put('/folders/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export async function deleteFolder(api: ApiClient, id: string): Promise<void> {
  await api.delete('/folders/{id}', { path: { id } });
}

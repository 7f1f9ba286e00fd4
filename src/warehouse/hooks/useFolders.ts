import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';
import { createFolder, deleteFolder, listFolders, updateFolder } from '@/warehouse/api/folders.api';
import { flattenFolderTree, type Folder, type FolderNode } from '@/warehouse/helpers/folderTree';

function createFoldersQuery(api: ApiClient): UseQueryOptions<Folder[], Error, FolderNode[]> {
  return {
    queryKey: ['folders'],
    queryFn: () => listFolders(api),
    select: flattenFolderTree,
    meta: { topics: ['folder.updated', 'asset.updated'] },
  };
}

/** Every folder, in tree order. */
export function useFolders(): UseQueryResult<FolderNode[]> {
  return useQuery(createFoldersQuery(useApi()));
}

export function usePrefetchFolders(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    void queryClient.prefetchQuery(createFoldersQuery(api));
  }, [api, queryClient]);
}

export function useFolder(id: string | null | undefined): FolderNode | undefined {
  return useFolders().data?.find(folder => folder.id === id);
}

/** Returns the `save` of a form. It creates a folder when `id` is absent. */
export function useSaveFolder(id?: string): Save<Schema<'FolderInput'>, Folder> {
  const api = useApi();
  return useSave((body: Schema<'FolderInput'>, expectedRevision) =>
    id ? updateFolder(api, id, expectedRevision, body) : createFolder(api, body)
  );
}

export function useDeleteFolder(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deleteFolder(api, id) });
}

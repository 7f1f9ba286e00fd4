import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import {
  getImportProgress,
  importFile,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  previewImport,
} from '@/company/api/transfer.api';
import type { Schema } from '@/lib/api/types';
import { useAdapters } from '@/lib/ports/adapters';
import type { PickedFile } from '@/lib/ports/document.port';
import { useApi } from '@/lib/workspace';

export type { ImportKind, ImportOptions, ImportPreview };

const PROGRESS_INTERVAL_MS = 500;

export interface Upload extends PickedFile {
  /** Differs each time a file is picked, because the file may have been edited in between. */
  id: string;
  kind: ImportKind;
}

export function usePickUpload(
  onPicked: (upload: Upload) => void
): UseMutationResult<void, Error, ImportKind> {
  const { documents } = useAdapters();
  return useMutation({
    mutationFn: async kind => {
      const file = await documents.pickSpreadsheet();
      if (file) {
        onPicked({ ...file, kind, id: createUuid() });
      }
    },
  });
}

/** Each request uploads the file, so only a change of `options` repeats it. */
export function useImportPreview(
  upload: Upload,
  options: ImportOptions
): UseQueryResult<ImportPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['importPreview', upload.id, options],
    queryFn: ({ signal }) => previewImport(api, upload.kind, upload.content, options, signal),
    staleTime: Infinity,
    gcTime: 0,
    meta: { topics: [], isTransient: true },
  });
}

export interface ImportRun {
  start: () => void;
  isRunning: boolean;
  /** Absent while the server receives and checks the file. */
  progress: Schema<'ImportProgress'> | undefined;
  totals: Schema<'ImportTotals'> | undefined;
  error: Error | null;
}

export function useImportRun(upload: Upload, options: ImportOptions): ImportRun {
  const api = useApi();
  const mutation = useMutation({
    mutationFn: (importId: string) =>
      importFile(api, upload.kind, upload.content, { ...options, import_id: importId }),
    meta: { handlesError: true },
  });
  const runningId = mutation.isPending ? mutation.variables : undefined;
  const progressQuery = useQuery({
    queryKey: ['importProgress', runningId],
    queryFn: runningId ? () => getImportProgress(api, runningId) : skipToken,
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
    meta: { topics: [], isTransient: true },
  });
  return {
    start: () => mutation.mutate(createUuid()),
    isRunning: mutation.isPending,
    progress: progressQuery.data,
    totals: mutation.data?.totals,
    error: mutation.error,
  };
}

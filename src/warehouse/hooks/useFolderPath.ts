import type { Schema } from '@/lib/api/types';
import { useRenderOnChange } from '@/sync/hooks/useRenderOnChange';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

/** The folder and its ancestors from the top level down, read from the device's offline copy. */
export function useFolderPath(folderId: string | null | undefined): Schema<'SyncFolder'>[] {
  const { catalog } = useSyncEngine();
  useRenderOnChange(catalog.changed$);
  return catalog.getFolderPath(folderId);
}

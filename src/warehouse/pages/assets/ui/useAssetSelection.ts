import { type Selection, useSelection } from '@/components/list/useSelection';
import { usePermission } from '@/lib/workspace';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';
import { type AssetFilter, listMatchingAssetIds } from '@/warehouse/hooks/useAssetList';

/** The most assets that one request adds to a pick list. */
const MAX_SELECTED_ASSETS = 2000;

/** The selection outlasts a change of `filter`, so that gear can be collected from several folders. */
export function useAssetSelection(filter: AssetFilter): Selection {
  const engine = useSyncEngine();
  return useSelection({
    maxCount: MAX_SELECTED_ASSETS,
    listIds: limit => listMatchingAssetIds(engine, filter, limit),
  });
}

/** Returns whether the user has any bulk action. */
export function useCanSelect(): boolean {
  const canMove = usePermission('scan');
  return usePermission('edit_pick_lists') || canMove;
}

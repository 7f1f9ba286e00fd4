import { buildStoredPickList, type StoredPickList } from '@/events/helpers/storedPickList';
import { isUnreachable } from '@/lib/api/ApiError';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import { useRenderOnChange } from '@/sync/hooks/useRenderOnChange';
import { useConnectionStatus, useSyncEngine } from '@/sync/hooks/useSyncEngine';

/**
 * Returns the device's copy of a current event's pick list while the server is unreachable. It
 * replaces a cached response, which can be older than the list that an offline check expects.
 */
export function useStoredPickList(
  eventId: string,
  queryError: Error | null
): StoredPickList | undefined {
  const { catalog } = useSyncEngine();
  const index = useAssetIndex();
  const { isOnline, phase } = useConnectionStatus();
  useRenderOnChange(catalog.changed$);
  const stored = catalog.getPickList(eventId);
  const isOffline = !isOnline || isUnreachable(queryError);
  return stored && isOffline && phase === 'ready'
    ? buildStoredPickList(eventId, stored, index)
    : undefined;
}

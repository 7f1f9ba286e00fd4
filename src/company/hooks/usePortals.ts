import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  attachPortal,
  createPortal,
  deletePortal,
  detachPortal,
  listPortals,
  renamePortal,
  replacePortalCredential,
  revokePortalCredential,
} from '@/company/api/portals.api';
import type { Schema } from '@/lib/api/types';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

export type Portal = Schema<'Portal'>;
export type PortalCredential = Schema<'PortalCredential'>;

/** A portal's posts send no socket message, so its last contact is polled. */
const REFRESH_INTERVAL_MS = 10_000;

export function usePortals(): UseQueryResult<Portal[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['portals'],
    queryFn: () => listPortals(api),
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { topics: ['portal.updated', 'check.updated'] },
  });
}

/** Renames the portal `id`. Without `id`, it registers one and resolves to its credential. */
export function useSavePortal(id?: string): Save<Schema<'PortalInput'>, PortalCredential | null> {
  const api = useApi();
  return useSave(async (input: Schema<'PortalInput'>, expectedRevision) => {
    if (id === undefined) {
      return createPortal(api, input);
    }
    await renamePortal(api, id, expectedRevision, input);
    return null;
  });
}

export function useDeletePortal(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deletePortal(api, id) });
}

export function useReplaceCredential(): UseMutationResult<PortalCredential, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => replacePortalCredential(api, id) });
}

export function useRevokeCredential(): UseMutationResult<Portal, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => revokePortalCredential(api, id) });
}

interface Attachment {
  id: string;
  /** `null` detaches the portal. */
  checkId: string | null;
}

export function useAttachPortal(): UseMutationResult<Portal, Error, Attachment> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, checkId }) =>
      checkId === null ? detachPortal(api, id) : attachPortal(api, id, checkId),
  });
}

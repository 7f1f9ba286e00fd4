import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

type Portal = Schema<'Portal'>;
type PortalCredential = Schema<'PortalCredential'>;

export async function listPortals(api: ApiClient): Promise<Portal[]> {
  return (await api.get('/portals', {})).items;
}

export function createPortal(
  api: ApiClient,
  body: Schema<'PortalInput'>
): Promise<PortalCredential> {
  return api.post('/portals', { body });
}

export function renamePortal(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'PortalInput'>
): Promise<Portal> {
  const query = { expected_revision: expectedRevision };
  return api.put('/portals/{id}', { path: { id }, query, body });
}

export async function deletePortal(api: ApiClient, id: string): Promise<void> {
  await api.delete('/portals/{id}', { path: { id } });
}

export function replacePortalCredential(api: ApiClient, id: string): Promise<PortalCredential> {
  return api.post('/portals/{id}/credential', { path: { id } });
}

export function revokePortalCredential(api: ApiClient, id: string): Promise<Portal> {
  return api.delete('/portals/{id}/credential', { path: { id } });
}

export function attachPortal(api: ApiClient, id: string, checkId: string): Promise<Portal> {
  return api.post('/portals/{id}/attach', { path: { id }, body: { check_id: checkId } });
}

export function detachPortal(api: ApiClient, id: string): Promise<Portal> {
  return api.post('/portals/{id}/detach', { path: { id } });
}

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

type Member = Schema<'CompanyMember'>;
type IssuedInvite = Schema<'IssuedInvite'>;

export async function listMembers(api: ApiClient): Promise<Member[]> {
  return (await api.get('/members', {})).items;
}

export function updateMember(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'CompanyMemberInput'>
): Promise<Member> {
  return api.put('/members/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export async function listInvites(api: ApiClient, companyId: string): Promise<Schema<'Invite'>[]> {
  return (await api.get('/companies/{id}/invites', { path: { id: companyId } })).items;
}

export function createInvite(
  api: ApiClient,
  companyId: string,
  body: Schema<'InviteInput'>
): Promise<IssuedInvite> {
  return api.post('/companies/{id}/invites', { path: { id: companyId }, body });
}

export function resendInvite(
  api: ApiClient,
  companyId: string,
  inviteId: string
): Promise<IssuedInvite> {
  const path = { id: companyId, invite_id: inviteId };
  return api.post('/companies/{id}/invites/{invite_id}/resend', { path });
}

export async function revokeInvite(
  api: ApiClient,
  companyId: string,
  inviteId: string
): Promise<void> {
  const path = { id: companyId, invite_id: inviteId };
  await api.delete('/companies/{id}/invites/{invite_id}', { path });
}

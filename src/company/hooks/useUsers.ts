import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createInvite,
  listInvites,
  listMembers,
  resendInvite,
  revokeInvite,
  updateMember,
} from '@/company/api/users.api';
import type { Schema } from '@/lib/api/types';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi, useWorkspace } from '@/lib/workspace';

export type Member = Schema<'CompanyMember'>;
export type Invite = Schema<'Invite'>;
export type IssuedInvite = Schema<'IssuedInvite'>;

export interface Users {
  members: Member[];
  invites: Invite[];
}

export function useUsers(): UseQueryResult<Users> {
  const { api, company } = useWorkspace();
  return useQuery({
    queryKey: ['users'],
    async queryFn() {
      const [members, invites] = await Promise.all([
        listMembers(api),
        listInvites(api, company.id),
      ]);
      return { members, invites };
    },
    meta: { topics: ['member.updated'] },
  });
}

export function useSaveMember(id: string): Save<Schema<'CompanyMemberInput'>, Member> {
  const api = useApi();
  return useSave((input: Schema<'CompanyMemberInput'>, expectedRevision) =>
    updateMember(api, id, expectedRevision, input)
  );
}

export function useCreateInvite(): Save<Schema<'InviteInput'>, IssuedInvite> {
  const { api, company } = useWorkspace();
  return useSave((input: Schema<'InviteInput'>) => createInvite(api, company.id, input));
}

export function useResendInvite(): UseMutationResult<IssuedInvite, Error, string> {
  const { api, company } = useWorkspace();
  return useMutation({ mutationFn: id => resendInvite(api, company.id, id) });
}

export function useRevokeInvite(): UseMutationResult<void, Error, string> {
  const { api, company } = useWorkspace();
  return useMutation({ mutationFn: id => revokeInvite(api, company.id, id) });
}

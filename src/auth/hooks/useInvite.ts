import { useRef } from 'react';

import { signIn, signUp } from '@/auth/api/auth.api';
import { acceptInvite, previewInvite } from '@/auth/api/codes.api';
import type { Schema } from '@/lib/api/types';

import { useSession } from './useSession';

export type OpenInvite = Schema<'InvitePreview'> & { code: string };

export function usePreviewInvite(): (input: { code: string }) => Promise<OpenInvite> {
  const { createPublicApi } = useSession();
  return async ({ code }) => ({ ...(await previewInvite(createPublicApi(), code)), code });
}

/** Accepts `invite` for the signed-in user, and opens its company. */
export function useAcceptInvite(invite: OpenInvite): () => Promise<void> {
  const { account, refreshCompanies, selectCompany } = useSession();
  const companyId = useRef<string | null>(null);
  return async () => {
    if (account !== null) {
      // A code works once, so a retry resumes after it.
      companyId.current ??= (await acceptInvite(account.api, invite.code)).id;
      await refreshCompanies();
      await selectCompany(companyId.current);
    }
  };
}

/** Signs in or signs up with the invited address, accepts `invite`, and opens its company. */
export function useAcceptInviteWithPassword(
  invite: OpenInvite
): (input: { name?: string; password: string }) => Promise<void> {
  const { createPublicApi, startLogin, usesCookie } = useSession();
  // A retry resumes after the steps that succeeded.
  const login = useRef<Schema<'Login'> | null>(null);
  const companyId = useRef<string | null>(null);
  return async input => {
    const authenticate = invite.has_account ? signIn : signUp;
    const body = { ...input, email: invite.email, use_cookie: usesCookie };
    login.current ??= await authenticate(createPublicApi(), body);
    await startLogin(
      login.current,
      async api => (companyId.current ??= (await acceptInvite(api, invite.code)).id)
    );
  };
}

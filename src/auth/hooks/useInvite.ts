import { useEffect, useRef, useState } from 'react';

import { signIn, signUp } from '@/auth/api/auth.api';
import { acceptInvite, previewInvite } from '@/auth/api/codes.api';
import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

import { useSession } from './useSession';

export type OpenInvite = Schema<'InvitePreview'> & { code: string };

/** Outlives the screen, because opening the joined company replaces the navigator. */
let joinedCompanyId: string | null = null;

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
      companyId.current ??= await joinCompany(account.api, invite);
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
      async api => (companyId.current ??= await joinCompany(api, invite))
    );
  };
}

/**
 * Returns whether the screen is open only because the joined company's navigator started at the
 * invite link, which is still the current URL.
 */
export function useIsInviteAccepted(): boolean {
  const { companyId } = useSession();
  const [isAccepted] = useState(companyId !== null && companyId === joinedCompanyId);
  useEffect(() => {
    joinedCompanyId = null;
  }, []);
  return isAccepted;
}

async function joinCompany(api: ApiClient, { code }: OpenInvite): Promise<string> {
  joinedCompanyId = (await acceptInvite(api, code)).id;
  return joinedCompanyId;
}

import { useRef } from 'react';

import { createCompany, signIn, signUp } from '@/auth/api/auth.api';
import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

import { useSession } from './useSession';

export function useSignIn(): (input: Schema<'SignInInput'>) => Promise<void> {
  const session = useSession();
  return async input => {
    const body = { ...input, use_cookie: session.usesCookie };
    await session.startLogin(await signIn(session.createPublicApi(), body));
  };
}

/** Creates a user and their first company. */
export function useSignUp(): (
  user: Schema<'SignUpInput'>,
  company: Schema<'CompanyInput'>
) => Promise<void> {
  const session = useSession();
  // A retry after the user was created must not sign up again, and must use the same client so
  // that it repeats the company's idempotency key.
  const attempt = useRef<{ login: Schema<'Login'>; api?: ApiClient } | null>(null);
  return async (user, company) => {
    if (attempt.current?.login.user.email !== user.email.toLowerCase()) {
      const body = { ...user, use_cookie: session.usesCookie };
      attempt.current = { login: await signUp(session.createPublicApi(), body) };
    }
    const current = attempt.current;
    await session.startLogin(current.login, async api => {
      current.api ??= api;
      return (await createCompany(current.api, company)).id;
    });
  };
}

export function useCreateCompany(): (input: Schema<'CompanyInput'>) => Promise<void> {
  const { account, refreshCompanies, selectCompany } = useSession();
  return async input => {
    if (account !== null) {
      const company = await createCompany(account.api, input);
      await refreshCompanies();
      await selectCompany(company.id);
    }
  };
}

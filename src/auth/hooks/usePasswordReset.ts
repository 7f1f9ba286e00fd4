import { requestPasswordReset, resetPassword } from '@/auth/api/codes.api';
import type { Schema } from '@/lib/api/types';

import { useSession } from './useSession';

export function useRequestPasswordReset(): (email: string) => Promise<void> {
  const { createPublicApi } = useSession();
  return email => requestPasswordReset(createPublicApi(), email);
}

/** Sets the password and signs the user in. */
export function useResetPassword(): (input: Schema<'ResetPasswordInput'>) => Promise<void> {
  const { createPublicApi, startLogin, usesCookie } = useSession();
  return async input =>
    startLogin(await resetPassword(createPublicApi(), { ...input, use_cookie: usesCookie }));
}

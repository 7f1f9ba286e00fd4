import { useSession } from '@/auth/hooks/useSession';
import { changePassword, deleteAccount, updateAccount } from '@/company/api/account.api';
import type { Schema } from '@/lib/api/types';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

export function useSaveAccount(): Save<Schema<'AccountInput'>, void> {
  const api = useApi();
  const { setUser } = useSession();
  return useSave(async (input: Schema<'AccountInput'>) => setUser(await updateAccount(api, input)));
}

export function useChangePassword(): Save<Schema<'ChangePasswordInput'>, void> {
  const api = useApi();
  return input => changePassword(api, input);
}

export function useDeleteAccount(): Save<Schema<'DeleteAccountInput'>, void> {
  const api = useApi();
  const { signOut } = useSession();
  return async input => {
    await deleteAccount(api, input);
    await signOut();
  };
}

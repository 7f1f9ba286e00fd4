import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

export function updateAccount(
  api: ApiClient,
  body: Schema<'AccountInput'>
): Promise<Schema<'User'>> {
  return api.put('/account', { body });
}

export function changePassword(api: ApiClient, body: Schema<'ChangePasswordInput'>): Promise<void> {
  return api.post('/account/password', { body });
}

export function deleteAccount(api: ApiClient, body: Schema<'DeleteAccountInput'>): Promise<void> {
  return api.post('/account/delete', { body });
}

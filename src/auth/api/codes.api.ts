// The routes that take a code from a mail, or send one.

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

export function previewInvite(api: ApiClient, code: string): Promise<Schema<'InvitePreview'>> {
  return api.post('/invites/preview', { body: { code } });
}

export function acceptInvite(api: ApiClient, code: string): Promise<Schema<'Company'>> {
  return api.post('/invites/accept', { body: { code } });
}

export function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  return api.post('/auth/forgot-password', { body: { email } });
}

export function resetPassword(
  api: ApiClient,
  body: Schema<'ResetPasswordInput'>
): Promise<Schema<'Login'>> {
  return api.post('/auth/reset-password', { body });
}

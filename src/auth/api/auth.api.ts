import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

export function signUp(api: ApiClient, body: Schema<'SignUpInput'>): Promise<Schema<'Login'>> {
  return api.post('/auth/signup', { body });
}

export function signIn(api: ApiClient, body: Schema<'SignInInput'>): Promise<Schema<'Login'>> {
  return api.post('/auth/login', { body });
}

/** A `null` token makes the server read its cookie. */
export function refreshAccessToken(
  api: ApiClient,
  refreshToken: string | null
): Promise<Schema<'AccessToken'>> {
  return api.post('/auth/refresh', { body: { refresh_token: refreshToken } });
}

export function signOut(api: ApiClient, refreshToken: string | null): Promise<void> {
  return api.post('/auth/logout', { body: { refresh_token: refreshToken } });
}

export async function listCompanies(api: ApiClient): Promise<Schema<'Company'>[]> {
  return (await api.get('/companies', {})).items;
}

export function createCompany(
  api: ApiClient,
  body: Schema<'CompanyInput'>
): Promise<Schema<'Company'>> {
  return api.create('/companies', { body });
}

export function getAccount(api: ApiClient): Promise<Schema<'User'>> {
  return api.get('/account', {});
}

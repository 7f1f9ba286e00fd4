import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

export function getCompanySettings(api: ApiClient): Promise<Schema<'CompanySettings'>> {
  return api.get('/company/settings', {});
}

export function updateCompanySettings(
  api: ApiClient,
  expectedRevision: number,
  body: Schema<'CompanySettingsInput'>
): Promise<Schema<'CompanySettings'>> {
  return api.put('/company/settings', { query: { expected_revision: expectedRevision }, body });
}

import { AccessTokenSource } from '@/lib/api/AccessTokenSource';
import { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

export const DEMO_PASSWORD = 'gearcall-demo';

const DEMO_USER_NAMES: Record<Schema<'Role'>, string> = {
  admin: 'Company Admin',
  commercial: 'Sales Desk',
  warehouse: 'Warehouse Operator',
  field: 'Field Operator',
  finance: 'Finance Desk',
};

export const DEMO_ROLES = Object.keys(DEMO_USER_NAMES) as Schema<'Role'>[];

export function getDemoEmail(role: Schema<'Role'>): string {
  return `${role}@example.com`;
}

/** Returns a client that is signed in as the new user, without a company. */
export async function signUpDemoUser(serverUrl: string, role: Schema<'Role'>): Promise<ApiClient> {
  const body = { name: DEMO_USER_NAMES[role], email: getDemoEmail(role), password: DEMO_PASSWORD };
  const { access_token } = await new ApiClient({ serverUrl }).post('/auth/signup', { body });
  return new ApiClient({
    serverUrl,
    tokens: new AccessTokenSource(null, async () => access_token),
  });
}

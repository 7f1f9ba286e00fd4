import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { AccessTokenSource } from '../../src/lib/api/AccessTokenSource';
import { ApiClient } from '../../src/lib/api/ApiClient';
import type { Schema } from '../../src/lib/api/types';
import { DATABASE_URL, SERVER_URL } from './environment';

export const PASSWORD = 'correct horse battery';

export interface TestUser {
  user: Schema<'User'>;
  company: Schema<'Company'>;
  /** Acts as this user in this company. */
  api: ApiClient;
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the admin of a new, empty company. */
export async function createCompany(
  settings: Partial<Schema<'CompanyInput'>> = {},
  serverUrl = SERVER_URL
): Promise<TestUser> {
  const { user, api } = await signUp('Company admin', serverUrl);
  const body = { name: 'Northlight Rental', time_zone: 'UTC', currency: 'USD', ...settings };
  const company = await api.post('/companies', { body });
  return { user, company, api: new ApiClient({ ...api.options, companyId: company.id }) };
}

export async function addMember(
  admin: TestUser,
  role: Schema<'Role'>,
  name = `${role} user`
): Promise<TestUser> {
  const { user, api } = await signUp(name);
  await queryDatabase('INSERT INTO memberships (company_id, user_id, role) VALUES ($1, $2, $3)', [
    admin.company.id,
    user.id,
    role,
  ]);
  const [company] = (await api.get('/companies', {})).items;
  return { user, company, api: new ApiClient({ ...api.options, companyId: company.id }) };
}

/** Runs SQL as the database's owner, which sees every company. */
export async function queryDatabase(
  sql: string,
  values: unknown[] = [],
  databaseUrl = DATABASE_URL
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function signUp(name: string, serverUrl = SERVER_URL) {
  const publicApi = new ApiClient({ serverUrl });
  const body = { name, email: createEmail(), password: PASSWORD };
  const { user, access_token, refresh_token } = await publicApi.post('/auth/signup', { body });
  const tokens = new AccessTokenSource(
    access_token,
    async () => (await publicApi.post('/auth/refresh', { body: { refresh_token } })).access_token
  );
  return { user, api: new ApiClient({ serverUrl, tokens }) };
}

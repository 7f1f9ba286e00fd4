import { randomUUID } from 'node:crypto';

import { ApiClient } from '@/lib/api/ApiClient';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { Schema } from '@/lib/api/types';

import { createJobs } from './jobs';
import { DEMO_ROLES, getDemoEmail, signUpDemoUser } from './logins';
import { type AssetsByCode, createStock, getAssetId } from './stock';

const COMPANY = { name: 'Northlight Rental', time_zone: 'Europe/Lisbon', currency: 'EUR' };

const COMPANY_DETAILS = {
  legal_name: 'Northlight Rental Lda.',
  tax_id: 'PT500000099',
  address: 'Dock Road 12\n1950-000 Lisbon',
  phone: '+351 210 000 099',
  email: 'office@example.com',
  default_tax_percent: '23',
  quote_terms: 'Valid for 14 days. Half is due on approval and the rest before delivery.',
};

const STAFF = [
  { name: 'Lighting crew', role: 'Lighting technician', phone: '+351 910 000 001' },
  { name: 'Sound crew', role: 'System engineer', phone: '+351 910 000 002' },
  { name: 'Rigging crew', role: 'Rigger', phone: '+351 910 000 003' },
];

const VEHICLES = [
  { plate: '42-KT-18', model: 'Box truck', capacity_kg: 5000 },
  { plate: '77-VN-03', model: 'Panel van', capacity_kg: 1200 },
];

const OUT_OF_SERVICE: { code: string; status: Schema<'AssetStatus'>; note?: string }[] = [
  { code: 'WS-0035', status: 'maintenance', note: 'Fan noise' },
  { code: 'BM-0022', status: 'maintenance', note: 'Pan belt worn' },
  { code: 'PAR-0058', status: 'lost' },
];

/** Creates the demo company through the API, unless its admin exists. */
export async function loadDemoCompany(serverUrl: string): Promise<void> {
  let accountApi: ApiClient;
  try {
    accountApi = await signUpDemoUser(serverUrl, 'admin');
  } catch (error) {
    if (hasErrorCode(error, 'email_taken')) {
      return;
    }
    throw error;
  }
  const { id: companyId } = await accountApi.post('/companies', { body: COMPANY });
  const admin = new ApiClient({ ...accountApi.options, companyId });
  const { revision } = await admin.get('/company/settings', {});
  await admin.put('/company/settings', {
    query: { expected_revision: revision },
    body: { ...COMPANY, ...COMPANY_DETAILS },
  });

  const members = new Map<Schema<'Role'>, ApiClient>();
  for (const role of DEMO_ROLES.filter(name => name !== 'admin')) {
    members.set(role, await addMember(admin, companyId, role));
  }
  const assets = await createStock(admin);
  const eventIds = await createJobs(
    { admin, warehouse: members.get('warehouse') ?? admin },
    COMPANY.time_zone
  );
  await takeOutOfService(admin, assets);
  await assignCrew(admin, [...eventIds.values()].slice(-3));
}

async function addMember(
  admin: ApiClient,
  companyId: string,
  role: Schema<'Role'>
): Promise<ApiClient> {
  const body = { email: getDemoEmail(role), role };
  const { code } = await admin.post('/companies/{id}/invites', { path: { id: companyId }, body });
  const api = await signUpDemoUser(admin.options.serverUrl, role);
  await api.post('/invites/accept', { body: { code } });
  return new ApiClient({ ...api.options, companyId });
}

async function takeOutOfService(api: ApiClient, assets: AssetsByCode): Promise<void> {
  const at = new Date().toISOString();
  const moves = OUT_OF_SERVICE.map(({ code, ...move }) => ({
    ...move,
    id: randomUUID(),
    asset_id: getAssetId(assets, code),
    at,
  }));
  await api.post('/assets/moves', { body: { moves } });
}

/** Spreads the staff and vehicles over `eventIds`. */
async function assignCrew(api: ApiClient, eventIds: string[]): Promise<void> {
  for (const [index, body] of STAFF.entries()) {
    const { id: staff_id } = await api.post('/staff', { body });
    for (const id of eventIds.slice(index === 0 ? 0 : 1)) {
      await api.put('/events/{id}/staff/{staff_id}', { path: { id, staff_id } });
    }
  }
  for (const [index, body] of [...VEHICLES].reverse().entries()) {
    const { id: vehicle_id } = await api.post('/vehicles', { body });
    for (const id of eventIds.slice(index, index + 1)) {
      await api.put('/events/{id}/vehicles/{vehicle_id}', { path: { id, vehicle_id } });
    }
  }
}

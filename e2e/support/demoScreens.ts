// Every screen of the demo company, for the accessibility test and the screenshots.

import { loadDemoCompany } from '../../dev/demo/loadDemoCompany';
import { DEMO_PASSWORD, getDemoEmail } from '../../dev/demo/logins';
import { queryDatabase } from './accounts';
import { SERVER_URL } from './environment';

export const DEMO_ADMIN = { user: { email: getDemoEmail('admin') }, password: DEMO_PASSWORD };

export const SIGNED_OUT_PATHS = {
  'sign-in': '',
  'sign-up': 'sign-up',
  'forgot-password': 'forgot-password',
  'reset-password': 'reset-password',
  'accept-invite': 'invite',
};

/** The screens that exist in a company without data. */
export const STATIC_PATHS = {
  home: '',
  more: 'more',
  search: 'search',
  sync: 'pending',
  assets: 'assets',
  'asset-new': 'assets/edit',
  'batch-register': 'assets/batch',
  models: 'models',
  'model-new': 'models/edit',
  scan: 'scan',
  reader: 'reader',
  printer: 'printer',
  checks: 'checks',
  inventory: 'inventory',
  events: 'events',
  'event-new': 'events/edit',
  staff: 'staff',
  fleet: 'fleet',
  clients: 'clients',
  'client-new': 'clients/edit',
  quotes: 'quotes',
  'quote-new': 'quote',
  finance: 'finance',
  'finance-entry': 'finance/entry',
  reports: 'reports',
  users: 'users',
  company: 'company',
  account: 'account',
  portals: 'portals',
  import: 'import/assets',
  export: 'export',
};

const RECORD_ID_QUERIES = {
  asset: "SELECT id FROM assets WHERE code = 'MH-0007'",
  case: "SELECT id FROM assets WHERE code = 'CASE-0001'",
  model: "SELECT id FROM models WHERE name = 'Spot 700 Profile'",
  client: "SELECT id FROM clients WHERE name = 'Meridian Congress Centre'",
  quote: "SELECT id FROM quotes WHERE status = 'sent'",
  event: "SELECT id FROM events WHERE name = 'Harbour Jazz Festival'",
  financeEntry: "SELECT id FROM finance_entries WHERE description = 'Freelance crew'",
  openCheck: "SELECT id FROM checks WHERE status = 'open'",
  shortReturn: 'SELECT id FROM checks WHERE final_checked_count < final_expected_count',
};

type RecordIds = Record<keyof typeof RECORD_ID_QUERIES, string>;

const RECORD_PATHS: Record<string, (ids: RecordIds) => string> = {
  asset: ids => `assets/${ids.asset}`,
  'asset-edit': ids => `assets/edit?id=${ids.asset}`,
  case: ids => `assets/${ids.case}`,
  'pack-case': ids => `assets/${ids.case}/pack`,
  model: ids => `models/${ids.model}`,
  labels: ids => `labels/${ids.asset},${ids.case}`,
  'write-tags': ids => `write-tags/${ids.asset},${ids.case}`,
  'find-item': ids => `find/${ids.asset}`,
  check: ids => `checks/${ids.openCheck}`,
  'check-report': ids => `checks/${ids.shortReturn}/report`,
  event: ids => `events/${ids.event}`,
  'event-crew': ids => `events/${ids.event}/crew`,
  'pick-list': ids => `events/${ids.event}/pick-list`,
  'pick-list-scan': ids => `events/${ids.event}/pick-list/scan`,
  client: ids => `clients/${ids.client}`,
  'client-edit': ids => `clients/edit?id=${ids.client}`,
  quote: ids => `quote/${ids.quote}`,
  'finance-entry-edit': ids => `finance/entry?id=${ids.financeEntry}`,
};

export function loadDemo() {
  return loadDemoCompany(SERVER_URL);
}

/** Returns the path of every screen of the loaded demo company, by name. */
export async function listDemoPaths(): Promise<Record<string, string>> {
  const ids = {} as RecordIds;
  for (const [name, sql] of Object.entries(RECORD_ID_QUERIES)) {
    const [row] = await queryDatabase(
      `${sql} AND company_id = (
         SELECT company_id FROM memberships JOIN users ON users.id = user_id WHERE email = $1)`,
      [DEMO_ADMIN.user.email]
    );
    ids[name] = row.id;
  }
  const recordPaths = Object.entries(RECORD_PATHS).map(([name, getPath]) => [name, getPath(ids)]);
  return { ...STATIC_PATHS, ...Object.fromEntries(recordPaths) };
}

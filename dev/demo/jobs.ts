import { randomUUID } from 'node:crypto';

import { addDays, getToday, toInstant } from '@/helpers/zonedTime';
import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

const STAGES = ['draft', 'sent', 'approved', 'loading', 'out', 'partlyBack', 'closed'] as const;

interface DemoJob {
  name: string;
  client: string;
  city: string;
  venue: string;
  /** Days from today. */
  startOffset: number;
  dayCount: number;
  stage: (typeof STAGES)[number];
  quantities: Record<string, number>;
}

// In order of date, so that each job finds the gear that the earlier ones left free.
// prettier-ignore
const JOBS: DemoJob[] = [
  { name: 'Autumn Trade Fair', client: 'Meridian Congress Centre', city: 'Porto', venue: 'Hall A', startOffset: -95, dayCount: 4, stage: 'closed', quantities: { 'LED panel 3.9 mm': 48, 'Truss 290 · 3 m': 12, 'LED par 18×12': 24 } },
  { name: 'Riverside Open Air', client: 'Riverside Productions', city: 'Coimbra', venue: 'Riverside Park', startOffset: -62, dayCount: 3, stage: 'closed', quantities: { 'Line array 2×10"': 24, 'Subwoofer 2×18"': 12, 'Spot 700 Profile': 16, 'Beam 380': 12 } },
  { name: 'Product Launch', client: 'Beacon Brand Agency', city: 'Lisbon', venue: 'Warehouse 9', startOffset: -30, dayCount: 2, stage: 'closed', quantities: { 'LED panel 3.9 mm': 60, 'Wash 19×40 RGBW': 12, 'Wireless mic handheld': 4 } },
  { name: 'Winter Gala', client: 'Grand Atlantic Hotel', city: 'Cascais', venue: 'Ballroom', startOffset: -5, dayCount: 2, stage: 'partlyBack', quantities: { 'LED par 18×12': 20, 'Wireless mic handheld': 6 } },
  { name: 'Medical Congress', client: 'Meridian Congress Centre', city: 'Porto', venue: 'Expo Hall B', startOffset: -1, dayCount: 3, stage: 'out', quantities: { 'LED panel 3.9 mm': 36, 'Wireless mic handheld': 8, 'Hazer 1500': 3, 'Line array 2×10"': 8 } },
  { name: 'Harbour Jazz Festival', client: 'Harbour Arts Trust', city: 'Lisbon', venue: 'Pier 4 Main Stage', startOffset: 0, dayCount: 3, stage: 'loading', quantities: { 'Spot 700 Profile': 24, 'Wash 19×40 RGBW': 12, 'Truss 290 · 3 m': 16, 'Hazer 1500': 2, 'DMX cable 10 m': 40 } },
  { name: 'Film Awards Night', client: 'Beacon Brand Agency', city: 'Lisbon', venue: 'City Theatre', startOffset: 6, dayCount: 2, stage: 'approved', quantities: { 'Beam 380': 6, 'Wireless mic handheld': 4 } },
  { name: 'Club Showcase', client: 'Riverside Productions', city: 'Coimbra', venue: 'The Depot', startOffset: 1, dayCount: 2, stage: 'sent', quantities: { 'Beam 380': 12, 'Subwoofer 2×18"': 4, 'Hazer 1500': 3 } },
  { name: 'Spring Wedding', client: 'Grand Atlantic Hotel', city: 'Cascais', venue: 'Garden terrace', startOffset: 40, dayCount: 1, stage: 'draft', quantities: { 'LED par 18×12': 30, 'Line array 2×10"': 4 } },
];

const LOADED_SHARE = 0.75;
const MISSING_ITEM_COUNT = 2;
const CREW_RATE = 900;

export interface DemoApis {
  admin: ApiClient;
  warehouse: ApiClient;
}

/** Takes each job through the API from its quote to its stage, and returns the events by name. */
export async function createJobs(apis: DemoApis, timeZone: string): Promise<Map<string, string>> {
  const clientIds = new Map<string, string>();
  const eventIds = new Map<string, string>();
  for (const job of JOBS) {
    const clientId =
      clientIds.get(job.client) ?? (await createClient(apis.admin, job, clientIds.size));
    clientIds.set(job.client, clientId);
    const startDate = addDays(getToday(timeZone), job.startOffset);
    const quoteId = await createQuote(apis.admin, job, clientId, startDate);
    if (hasReached(job, 'approved')) {
      const event = await apis.admin.post('/quotes/{id}/approve', { path: { id: quoteId } });
      eventIds.set(job.name, event.id);
      await runChecks(apis.warehouse, job, event.id, dayOffset =>
        toInstant({ date: addDays(startDate, dayOffset), time: '00:00' }, timeZone)
      );
      await billEvent(apis.admin, job, { quoteId, eventId: event.id, startDate });
    }
  }
  return eventIds;
}

function hasReached(job: DemoJob, stage: DemoJob['stage']): boolean {
  return STAGES.indexOf(job.stage) >= STAGES.indexOf(stage);
}

async function createClient(api: ApiClient, job: DemoJob, index: number): Promise<string> {
  const body: Schema<'ClientInput'> = {
    kind: 'company',
    name: job.client,
    city: job.city,
    tax_id: `PT50000000${index}`,
    phone: `+351 210 000 00${index}`,
    email: `${job.client.split(' ')[0]?.toLowerCase()}@example.com`,
  };
  return (await api.post('/clients', { body })).id;
}

async function createQuote(
  api: ApiClient,
  job: DemoJob,
  clientId: string,
  startDate: string
): Promise<string> {
  const days = job.dayCount;
  const equipmentLines = Object.entries(job.quantities).map(([model, qty]) => ({
    model,
    qty,
    days,
  }));
  const body = {
    client_id: clientId,
    name: job.name,
    venue: job.venue,
    start_date: startDate,
    end_date: addDays(startDate, days - 1),
    discount_percent: '10',
    tax_percent: '23',
    lines: [
      ...equipmentLines,
      { description: 'Crew and transport', qty: 1, days, unit_price: String(CREW_RATE) },
    ],
  };
  const { id } = await api.post('/quotes', { body });
  if (hasReached(job, 'sent')) {
    await api.post('/quotes/{id}/status', { path: { id }, body: { status: 'sent' } });
  }
  return id;
}

async function runChecks(
  api: ApiClient,
  job: DemoJob,
  eventId: string,
  getInstant: (dayOffset: number) => string
): Promise<void> {
  if (hasReached(job, 'loading')) {
    const checkId = await scanAssets(
      api,
      { kind: 'dispatch', event_id: eventId },
      getInstant(0),
      count => (job.stage === 'loading' ? Math.round(count * LOADED_SHARE) : count)
    );
    if (hasReached(job, 'out')) {
      await api.post('/checks/{id}/finish', { path: { id: checkId } });
    }
  }
  if (hasReached(job, 'partlyBack')) {
    const checkId = await scanAssets(
      api,
      { kind: 'return', event_id: eventId },
      getInstant(job.dayCount),
      count => (job.stage === 'partlyBack' ? count - MISSING_ITEM_COUNT : count)
    );
    await api.post('/checks/{id}/finish', { path: { id: checkId } });
  }
}

/** Starts a check and scans as many of its expected assets as `getScanCount` returns. */
async function scanAssets(
  api: ApiClient,
  body: Schema<'CheckStartInput'>,
  at: string,
  getScanCount: (expectedCount: number) => number
): Promise<string> {
  const { id, missing_asset_ids: assetIds } = await api.post('/checks', { body });
  const scans = [...assetIds]
    .sort((first, second) => first.slice(-4).localeCompare(second.slice(-4)))
    .slice(0, getScanCount(assetIds.length))
    .map(assetId => ({
      id: randomUUID(),
      asset_id: assetId,
      tag_value: assetId,
      source: 'qr' as const,
      at,
    }));
  await api.post('/checks/{id}/scans', { path: { id }, body: { device_id: 'demo', scans } });
  await api.post('/checks/{id}/presence', {
    path: { id },
    body: { device_id: 'demo', is_leaving: true },
  });
  return id;
}

async function billEvent(
  api: ApiClient,
  job: DemoJob,
  { quoteId, eventId, startDate }: { quoteId: string; eventId: string; startDate: string }
): Promise<void> {
  const paid = job.stage === 'closed';
  const receivable = await api.post('/quotes/{id}/receivable', { path: { id: quoteId } });
  const body = {
    kind: 'payable' as const,
    description: 'Freelance crew',
    amount: String(job.dayCount * CREW_RATE),
    due_date: addDays(startDate, job.dayCount + 14),
    event_id: eventId,
    paid,
  };
  await api.post('/finance/entries', { body });
  if (paid) {
    await api.post('/finance/entries/{id}/payment', {
      path: { id: receivable.id },
      body: { paid },
    });
    await api.post('/events/{id}/close', { path: { id: eventId } });
  }
}

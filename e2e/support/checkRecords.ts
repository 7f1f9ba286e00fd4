// Runs checks through the API.

import { randomUUID } from 'node:crypto';

import type { Schema } from '../../src/lib/api/types';
import type { TestUser } from './accounts';

type Item = { code: string };

/** Sends each item's `code` as a read, from a device that then leaves the check. */
export async function sendScans(
  { api }: TestUser,
  checkId: string,
  items: Item[],
  source: Schema<'ScanSource'> = 'qr'
) {
  const at = new Date().toISOString();
  const scans = items.map(({ code }) => ({ id: randomUUID(), tag_value: code, source, at }));
  const path = { id: checkId };
  await api.post('/checks/{id}/scans', { path, body: { device_id: 'other', scans } });
  await api.post('/checks/{id}/presence', { path, body: { device_id: 'other', is_leaving: true } });
}

/** Starts a check, scans `items` and finishes it. */
export async function runCheck(user: TestUser, body: Schema<'CheckStartInput'>, items: Item[]) {
  const { id } = await user.api.post('/checks', { body });
  await sendScans(user, id, items);
  return user.api.post('/checks/{id}/finish', { path: { id } });
}

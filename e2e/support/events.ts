import { randomUUID } from 'node:crypto';

import type { Schema } from '../../src/lib/api/types';
import type { TestUser } from './accounts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the dates of an event, in days from now. */
export function getWindow(startDay: number, endDay: number) {
  const toInstant = (day: number) => new Date(Date.now() + day * DAY_MS).toISOString();
  return { start_at: toInstant(startDay), end_at: toInstant(endDay) };
}

export function moveAssets(
  { api }: TestUser,
  assets: { id: string }[],
  status: Schema<'AssetStatus'>,
  eventId?: string
) {
  const at = new Date().toISOString();
  const moves = assets.map(asset => ({
    id: randomUUID(),
    asset_id: asset.id,
    status,
    event_id: eventId,
    at,
  }));
  return api.post('/assets/moves', { body: { moves } });
}

// Reads and changes assets through the API.

import { randomUUID } from 'node:crypto';

import type { Schema } from '../../src/lib/api/types';
import type { TestUser } from './accounts';

export function getAsset({ api }: TestUser, { id }: { id: string }) {
  return api.get('/assets/{id}', { path: { id } });
}

export function setAssetEpc({ api }: TestUser, { id }: { id: string }, epc: string) {
  return api.put('/assets/{id}/rfid-tag', { path: { id }, body: { rfid_epc: epc } });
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

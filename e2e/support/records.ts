// Creates the records that tests of several areas need, through the API.

import type { Schema } from '../../src/lib/api/types';
import type { TestUser } from './accounts';

const HOUR_MS = 60 * 60 * 1000;

export function createClient({ api }: TestUser, name = 'Harbour Arts Trust') {
  return api.post('/clients', { body: { kind: 'company', name } });
}

/** The codes are `codePrefix` followed by `0001`, `0002` and so on. */
export async function createAssets(
  { api }: TestUser,
  quantity: number,
  { model = 'Spot 700 Profile', codePrefix = 'MH-', folderId = undefined } = {}
) {
  const body = { model, quantity, code_prefix: codePrefix, folder_id: folderId };
  return (await api.post('/assets/batch', { body })).items;
}

/** Creates an event with `assets` on its pick list. By default it starts in an hour and lasts two days. */
export async function createEvent(
  user: TestUser,
  assets: { id: string }[] = [],
  fields: Partial<Schema<'EventInput'>> = {}
) {
  const body = {
    client_id: fields.client_id ?? (await createClient(user)).id,
    name: 'Harbour Jazz Festival',
    venue: 'Pier 4 Main Stage',
    start_at: new Date(Date.now() + HOUR_MS).toISOString(),
    end_at: new Date(Date.now() + 49 * HOUR_MS).toISOString(),
    ...fields,
  };
  const event = await user.api.post('/events', { body });
  if (assets.length > 0) {
    const asset_ids = assets.map(asset => asset.id);
    await user.api.post('/events/{id}/pick-items', { path: { id: event.id }, body: { asset_ids } });
  }
  return event;
}

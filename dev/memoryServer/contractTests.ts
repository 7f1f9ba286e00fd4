// Jest runs these against the in-memory server, and Playwright against the real one.

import { deepEqual, equal } from 'node:assert/strict';

import { v7 as createUuid } from 'uuid';

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

export interface Dispatch {
  eventId: string;
  /** Of the picked assets, whose codes are `MH-0001`, `MH-0002` and so on. */
  assetIds: string[];
}

/** Creates an event with `quantity` picked assets, and the asset `WS-0001` that is not picked. */
export async function prepareDispatch(api: ApiClient, quantity: number): Promise<Dispatch> {
  const { items } = await api.post('/assets/batch', {
    body: { model: 'Spot 700 Profile', quantity, code_prefix: 'MH-' },
  });
  await api.post('/assets/batch', { body: { model: 'Wash 19', quantity: 1, code_prefix: 'WS-' } });
  const client = await api.post('/clients', {
    body: { kind: 'company', name: 'Harbour Arts Trust' },
  });
  const window = { start_at: '2031-05-01T08:00:00Z', end_at: '2031-05-02T08:00:00Z' };
  const event = await api.post('/events', {
    body: { ...window, client_id: client.id, name: 'Harbour Jazz Festival' },
  });
  const assetIds = items.map(asset => asset.id);
  await api.post('/events/{id}/pick-items', {
    path: { id: event.id },
    body: { asset_ids: assetIds },
  });
  return { eventId: event.id, assetIds };
}

async function startDispatch(api: ApiClient): Promise<Dispatch & { id: string }> {
  const dispatch = await prepareDispatch(api, 2);
  const { id } = await api.post('/checks', {
    body: { kind: 'dispatch', event_id: dispatch.eventId },
  });
  return { ...dispatch, id };
}

async function scanCode(
  api: ApiClient,
  checkId: string,
  code: string,
  id = createUuid()
): Promise<Omit<Schema<'OperationResult'>, 'id'>[]> {
  const scan = { id, tag_value: code, source: 'qr', at: new Date().toISOString() } as const;
  const { results } = await api.post('/checks/{id}/scans', {
    path: { id: checkId },
    body: { device_id: 'contract', scans: [scan] },
  });
  return results.map(({ outcome, duplicate }) => ({ outcome, duplicate }));
}

export const contractTests: Record<string, (api: ApiClient) => Promise<void>> = {
  async 'a second scan of an asset is a duplicate'(api) {
    const { id } = await startDispatch(api);
    await scanCode(api, id, 'MH-0001');

    deepEqual(await scanCode(api, id, 'MH-0001'), [{ outcome: 'counted', duplicate: true }]);
  },

  async 'a retried scan gets its first answer'(api) {
    const { id } = await startDispatch(api);
    const scanId = createUuid();
    await scanCode(api, id, 'MH-0001', scanId);

    deepEqual(await scanCode(api, id, 'MH-0001', scanId), [
      { outcome: 'counted', duplicate: false },
    ]);
  },

  async 'a scan of an asset that is not picked is not counted'(api) {
    const { id } = await startDispatch(api);

    deepEqual(await scanCode(api, id, 'WS-0001'), [{ outcome: 'not_on_list', duplicate: false }]);
  },

  async 'a second start joins the open check under either id'(api) {
    const { id, eventId } = await startDispatch(api);
    const aliasId = createUuid();

    await api.post('/checks', { body: { id: aliasId, kind: 'dispatch', event_id: eventId } });

    equal((await api.get('/checks/{id}/changes', { path: { id: aliasId } })).check.id, id);
  },

  async 'finishing a dispatch puts only the scanned asset in the change feed'(api) {
    const { id, assetIds } = await startDispatch(api);
    const { revision } = await api.get('/assets/changes', {});
    await scanCode(api, id, 'MH-0001');

    await api.post('/checks/{id}/finish', { path: { id } });

    const { items } = await api.get('/assets/changes', { query: { since_revision: revision } });
    deepEqual(
      items.map(asset => [asset.id, asset.status]),
      [[assetIds[0], 'event']]
    );
  },

  async 'a move that is older than the latest one is superseded'(api) {
    const [assetId = ''] = (await prepareDispatch(api, 1)).assetIds;
    const moves: Schema<'MoveInput'>[] = [
      { id: createUuid(), asset_id: assetId, status: 'maintenance', at: '2026-01-02T00:00:00Z' },
      { id: createUuid(), asset_id: assetId, status: 'lost', at: '2026-01-01T00:00:00Z' },
    ];

    const { results } = await api.post('/assets/moves', { body: { moves } });

    deepEqual(
      results.map(result => result.outcome),
      ['applied', 'superseded']
    );
  },
};

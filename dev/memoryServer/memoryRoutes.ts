import { v7 as createUuid } from 'uuid';

import type { Schema } from '@/lib/api/types';

import type { MemoryCheck, MemoryCompany } from './MemoryCompany';

export interface MemoryRequest<Body = never> {
  /** The `{id}` of the path. */
  id: string;
  query: Record<string, string | number | undefined>;
  body: Body;
}

/** A handler returns `undefined` for 404. */
export type MemoryRoutes = Record<string, (request: MemoryRequest) => unknown>;

export function createMemoryRoutes(company: MemoryCompany): MemoryRoutes {
  const { assets, events, checks } = company;

  function withCheck<Body>(
    handle: (check: MemoryCheck, body: Body) => unknown
  ): (request: MemoryRequest<Body>) => unknown {
    return ({ id, body }) => {
      const check = checks.get(id);
      return check && handle(check, body);
    };
  }

  return {
    'GET /assets': ({ query }) => ({
      items: [...assets.values()].filter(
        asset => query.folder_id === undefined || asset.folder_id === query.folder_id
      ),
      next_cursor: null,
    }),
    'POST /assets/batch': ({ body }) =>
      company.write('asset.updated', [], () => ({ items: company.createAssets(body) })),
    'POST /assets/moves': ({ body }: MemoryRequest<Schema<'MoveBatchInput'>>) =>
      company.write('asset.updated', [], () =>
        company.applyOnce(body.moves, move => company.moveAsset(move))
      ),
    'GET /assets/changes': ({ query }): Schema<'AssetChangePage'> => ({
      items: [...assets.values()].filter(
        asset => asset.revision > Number(query.since_revision ?? -1)
      ),
      next_cursor: null,
      revision: company.revision,
      sync_epoch: company.epoch,
    }),

    'GET /models': () => ({ items: company.bulkModels, next_cursor: null }),

    'POST /clients': () => ({ id: createUuid() }),
    'POST /events': ({ body }: MemoryRequest<Schema<'EventInput'>>) =>
      company.write('event.updated', [], () => {
        const id = createUuid();
        events.set(id, { ...body, assetIds: [] });
        return { ...body, id };
      }),
    'POST /events/{id}/pick-items': ({ id, body }: MemoryRequest<Schema<'PickItemsInput'>>) =>
      company.write('pick_list.updated', [id], () => {
        events.get(id)?.assetIds.push(...body.asset_ids);
        return { added_asset_ids: body.asset_ids, rejected: [] };
      }),

    'GET /sync/state': (): Schema<'SyncState'> => ({
      revision: company.revision,
      sync_epoch: company.epoch,
      server_time: new Date().toISOString(),
      folders: [],
      events: [...events].map(([id, { name, start_at, end_at, venue = '', assetIds }]) => {
        return {
          id,
          name,
          venue,
          start_at,
          end_at,
          status: 'planned',
          pick_list_hash: assetIds.join(),
        };
      }),
      open_check_ids: company.listOpenChecks().map(check => check.header.id),
    }),
    'GET /sync/pick-lists/{id}': ({ id }): Schema<'SyncPickList'> => ({
      reserved_asset_ids: events.get(id)?.assetIds ?? [],
      bulk_models: [],
    }),

    'POST /checks': ({ body }) =>
      company.write('check.updated', [], () => company.describeCheck(company.startCheck(body))),
    'GET /checks/{id}': withCheck(check => company.describeCheck(check)),
    // Always complete, which a device accepts in place of a difference.
    'GET /checks/{id}/changes': withCheck((check): Schema<'CheckChanges'> => {
      const expectedIds = company.listExpectedIds(check);
      return {
        check: check.header,
        expected_asset_ids: expectedIds,
        removed_asset_ids: [...assets.keys()].filter(id => !expectedIds.includes(id)),
        scans: [...check.scans.values()],
        damage_reports: [],
        bulk_lines: [],
        participants: [],
        next_cursor: null,
        revision: company.revision,
      };
    }),
    'POST /checks/{id}/scans': withCheck((check, body: Schema<'ScanBatchInput'>) =>
      company.write('scan.added', [check.header.id], () =>
        company.applyOnce(body.scans, scan => company.recordScan(check, scan, body.device_id))
      )
    ),
    'POST /checks/{id}/undos': withCheck((check, body: Schema<'UndoBatchInput'>) =>
      company.write('scan.added', [check.header.id], () =>
        company.applyOnce(body.undos, undo => company.undoScan(check, undo))
      )
    ),
    'POST /checks/{id}/presence': withCheck(() => ({ items: [], next_cursor: null })),
    'POST /checks/{id}/finish': withCheck(check => {
      company.write('check.finished', [check.header.id], () => company.finishCheck(check));
      return company.describeCheck(check);
    }),
  };
}

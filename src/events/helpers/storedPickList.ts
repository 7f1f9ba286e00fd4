// Builds the API's views of a pick list from what the sync engine stores for offline checks. That
// copy has no quote, no weights, and no asset whose reservation has ended.

import { groupBy } from '@/helpers/groupBy';
import type { Schema } from '@/lib/api/types';
import type { AssetIndex } from '@/sync/engine/assetIndex';
import type { IndexedAsset } from '@/sync/engine/model';

type PickItem = Schema<'PickItem'>;
type PickItemState = Schema<'PickItemState'>;
type PickListModel = Schema<'PickListModel'>;
type AssetSource = Pick<AssetIndex, 'getAsset' | 'listAssetsAtEvent'>;

export interface StoredPickList {
  pickList: Schema<'PickList'>;
  /** By code. */
  items: PickItem[];
}

const STATES_BY_STATUS: Record<Schema<'AssetStatus'>, PickItemState> = {
  warehouse: 'to_dispatch',
  event: 'at_other_event',
  maintenance: 'maintenance',
  lost: 'lost',
};

const EMPTY_COUNTS = {
  quoted_count: null,
  maintenance_count: 0,
  at_other_event_count: 0,
  returned_count: 0,
  lost_count: 0,
  case_count: 0,
  unit_weight_kg: null,
  unit_watts: null,
};

export function buildStoredPickList(
  eventId: string,
  { reserved_asset_ids, bulk_models }: Schema<'SyncPickList'>,
  index: AssetSource
): StoredPickList {
  const reservedIds = new Set(reserved_asset_ids);
  const assets = [
    ...reserved_asset_ids.flatMap(id => index.getAsset(id) ?? []),
    ...index.listAssetsAtEvent(eventId).filter(asset => !reservedIds.has(asset.id)),
  ].sort((first, second) => (first.code < second.code ? -1 : 1));

  function createItem(asset: IndexedAsset): PickItem {
    return {
      asset_id: asset.id,
      code: asset.code,
      name: asset.name,
      model_id: asset.model_id,
      is_case: asset.is_case,
      is_listed: reservedIds.has(asset.id),
      case_code: index.getAsset(asset.parent_case_id ?? '')?.code ?? null,
      shelf_location: asset.shelf_location ?? '',
      state: asset.current_event_id === eventId ? 'out' : STATES_BY_STATUS[asset.status],
    };
  }

  const items = assets.map(createItem);
  const itemsByModelId = groupBy(items, item => item.model_id);
  const sampleAssets = new Map(assets.map(asset => [asset.model_id, asset]));
  const models = [
    ...[...sampleAssets].map(([id, asset]) =>
      createTaggedLine(asset, itemsByModelId.get(id) ?? [])
    ),
    ...bulk_models.map(createBulkLine).filter(model => model.picked_count > 0),
  ].sort((first, second) => first.name.localeCompare(second.name));
  const caseCount = models.reduce((sum, model) => sum + model.case_count, 0);
  return {
    items,
    pickList: { models, case_count: caseCount, unweighed_count: 0, weight_kg: 0, watts: 0 },
  };
}

function createTaggedLine(
  { model_id, model, photo_url }: IndexedAsset,
  items: PickItem[]
): PickListModel {
  const countItems = (...states: PickItemState[]): number =>
    items.filter(item => states.includes(item.state)).length;
  const listedItems = items.filter(item => item.is_listed);
  return {
    ...EMPTY_COUNTS,
    model_id,
    name: model,
    photo_url: photo_url ?? null,
    is_bulk: false,
    picked_count: listedItems.length,
    case_count: listedItems.filter(item => item.is_case).length,
    to_dispatch_count: countItems('to_dispatch', 'maintenance', 'at_other_event'),
    maintenance_count: countItems('maintenance'),
    at_other_event_count: countItems('at_other_event'),
    out_count: countItems('out'),
    lost_count: countItems('lost'),
  };
}

function createBulkLine(model: Schema<'SyncBulkModel'>): PickListModel {
  return {
    ...EMPTY_COUNTS,
    ...model,
    photo_url: null,
    is_bulk: true,
    picked_count: model.to_dispatch_count + model.out_count,
  };
}

import type { Schema } from '@/lib/api/types';

import type { AssetIndex } from '../assetIndex';
import type { Catalog } from '../catalog';
import type { IndexedAsset } from '../model';
import type { StartOperation } from '../operations';

export type CheckHeader = Omit<Schema<'CheckHeader'>, 'started_by' | 'finished_at'>;

/** What the device predicts for a check that it has started, until the server's version arrives. */
export interface ProvisionalCheck {
  header: CheckHeader;
  bulkLines: Schema<'CheckBulkLine'>[];
  /** Includes every expected asset. */
  candidateIds: Iterable<string>;
  isExpected(asset: IndexedAsset): boolean;
}

export function predictCheck(
  start: StartOperation,
  assets: AssetIndex,
  catalog: Catalog
): ProvisionalCheck {
  const { kind, event_id: eventId = null, folder_id: folderId = null } = start;
  const header: CheckHeader = {
    id: start.check_id,
    kind,
    status: 'open',
    event_id: eventId,
    event_name: catalog.getEvent(eventId)?.name ?? null,
    folder_id: folderId,
    folder_name: catalog.getFolderPath(folderId).pop()?.name ?? null,
    started_at: start.at,
  };
  if (eventId === null) {
    // Bulk stock is in no folder.
    const bulkStock = folderId === null ? catalog.bulkStock : [];
    return {
      header,
      bulkLines: createBulkLines(bulkStock, model => model.warehouse_count),
      candidateIds: assets.records.keys(),
      isExpected: asset =>
        asset.status === 'warehouse' &&
        (folderId === null ||
          catalog.getFolderPath(asset.folder_id).some(({ id }) => id === folderId)),
    };
  }

  const pickList = catalog.getPickList(eventId);
  const bulkLines = createBulkLines(pickList?.bulk_models ?? [], model =>
    kind === 'dispatch' ? model.to_dispatch_count : model.out_count
  );
  if (kind === 'return') {
    return {
      header,
      bulkLines,
      candidateIds: assets.listAssetsAtEvent(eventId).map(asset => asset.id),
      isExpected: asset => asset.current_event_id === eventId,
    };
  }
  const reservedIds = new Set(pickList?.reserved_asset_ids);
  return {
    header,
    bulkLines,
    candidateIds: reservedIds,
    isExpected: asset => reservedIds.has(asset.id) && asset.current_event_id !== eventId,
  };
}

function createBulkLines<Model extends { model_id: string; name: string }>(
  models: Model[],
  getExpectedQuantity: (model: Model) => number
): Schema<'CheckBulkLine'>[] {
  return models
    .map(model => ({
      model_id: model.model_id,
      model: model.name,
      photo_url: null,
      expected_quantity: getExpectedQuantity(model),
      counted_quantity: 0,
      lost_quantity: 0,
    }))
    .filter(line => line.expected_quantity > 0);
}

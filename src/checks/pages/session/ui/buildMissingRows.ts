import type { Schema } from '@/lib/api/types';
import type { AssetIndex } from '@/sync/engine/assetIndex';
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { IndexedAsset } from '@/sync/engine/model';
import { compareCodes } from '@/sync/engine/searchAssets';

/** It has no counts, so a scan changes the rows only when it completes a model or a listed unit. */
export interface MissingModel {
  id: string;
  name: string;
  folderId: IndexedAsset['folder_id'];
  photoUrl: IndexedAsset['photo_url'];
  isExpanded: boolean;
}

export type MissingRow =
  | { type: 'model'; key: string; model: MissingModel }
  | { type: 'asset'; key: string; asset: IndexedAsset }
  | { type: 'bulk'; key: string; line: Schema<'CheckBulkLine'> };

/** Lists the models with missing units by name, the units of one of them, and the bulk lines. */
export function buildMissingRows(
  check: CheckState,
  assets: AssetIndex,
  expandedModelId: string | null
): MissingRow[] {
  const groups = [...check.tally.models.values()]
    .flatMap(({ assetIds, missingIds }) => {
      // One of the model's assets supplies its name, folder and photo.
      const sample = assets.getAsset(assetIds.values().next().value ?? '');
      return sample && missingIds.size > 0
        ? [{ missingIds, sample, sortKey: sample.model.toLowerCase() }]
        : [];
    })
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));

  const taggedRows = groups.flatMap(({ missingIds, sample }): MissingRow[] => {
    const { model_id: id, model: name, folder_id: folderId, photo_url: photoUrl } = sample;
    const isExpanded = id === expandedModelId;
    const units = isExpanded
      ? [...missingIds].flatMap(unitId => assets.getAsset(unitId) ?? [])
      : [];
    return [
      { type: 'model', key: id, model: { id, name, folderId, photoUrl, isExpanded } },
      ...units.sort(compareCodes).map(asset => ({ type: 'asset', key: asset.id, asset }) as const),
    ];
  });
  const bulkRows = check
    .listBulkLines()
    .map(line => ({ type: 'bulk', key: line.model_id, line }) as const);
  return [...taggedRows, ...bulkRows];
}

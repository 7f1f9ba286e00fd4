import type { Schema } from '@/lib/api/types';
import type { AssetIndex } from '@/sync/engine/assetIndex';
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { ModelTally } from '@/sync/engine/checks/checkTally';
import type { IndexedAsset } from '@/sync/engine/model';
import { compareCodes } from '@/sync/engine/searchAssets';

/** `sample` is one of the model's missing assets, which supplies its name, folder and photo. */
export type MissingRow =
  | { type: 'model'; key: string; model: ModelTally; sample: IndexedAsset; isExpanded: boolean }
  | { type: 'asset'; key: string; asset: IndexedAsset }
  | { type: 'bulk'; key: string; line: Schema<'CheckBulkLine'> };

/** Lists the models with missing units by name, and the bulk lines. Only expanded units are sorted. */
export function buildMissingRows(
  check: CheckState,
  assets: AssetIndex,
  isExpanded: (modelId: string) => boolean
): MissingRow[] {
  const groups = [...check.tally.models.values()]
    .flatMap(model => {
      const sample = assets.getAsset(model.missingIds.values().next().value ?? '');
      return sample ? [{ model, sample, sortKey: sample.model.toLowerCase() }] : [];
    })
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));

  const taggedRows = groups.flatMap(({ model, sample }): MissingRow[] => {
    const row = {
      type: 'model',
      key: model.modelId,
      model,
      sample,
      isExpanded: isExpanded(model.modelId),
    } as const;
    const units = row.isExpanded
      ? [...model.missingIds].flatMap(id => assets.getAsset(id) ?? [])
      : [];
    return [
      row,
      ...units.sort(compareCodes).map(asset => ({ type: 'asset', key: asset.id, asset }) as const),
    ];
  });
  const bulkRows = check
    .listBulkLines()
    .map(line => ({ type: 'bulk', key: line.model_id, line }) as const);
  return [...taggedRows, ...bulkRows];
}

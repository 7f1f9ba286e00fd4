import type { Outcome, ScanSource } from '../model';
import { isCounted } from './classifyScan';

/** What a check holds for one asset or unknown tag. */
export interface CheckEntry {
  key: string;
  assetId: string | null;
  tagValue: string;
  outcome: Outcome;
  source: ScanSource;
  at: string;
  /** `null` for a scan that this device has not sent yet. */
  userId: string | null;
  viaCaseId: string | null;
}

export interface ModelTally {
  modelId: string;
  expectedCount: number;
  missingIds: Set<string>;
}

/** The lists and counts of a check. Updating one item takes constant time. */
export class CheckTally {
  readonly counted = new Map<string, CheckEntry>();
  /** The scans under "Not on list". */
  readonly uncounted = new Map<string, CheckEntry>();
  readonly models = new Map<string, ModelTally>();
  private readonly modelsByAssetId = new Map<string, ModelTally>();

  /** Includes every counted asset, so it is never below the counted total. */
  get expectedCount(): number {
    return this.modelsByAssetId.size;
  }

  /** Iterates over the keys of the expected and the scanned items. */
  *iterateKeys(): Generator<string> {
    yield* this.modelsByAssetId.keys();
    yield* this.uncounted.keys();
  }

  update(
    key: string,
    item: { entry: CheckEntry | null; isExpected: boolean; modelId: string }
  ): void {
    const { entry, isExpected, modelId } = item;
    const isItemCounted = isCounted(entry?.outcome);
    const isListed = entry !== null && entry.outcome !== 'undone' && entry.outcome !== 'resolved';
    setOrDelete(this.counted, key, isItemCounted ? entry : null);
    setOrDelete(this.uncounted, key, isListed && !isItemCounted ? entry : null);

    const previousModel = this.modelsByAssetId.get(key);
    if (previousModel) {
      previousModel.expectedCount -= 1;
      previousModel.missingIds.delete(key);
    }
    const model = isExpected || isItemCounted ? this.getModel(modelId) : null;
    setOrDelete(this.modelsByAssetId, key, model);
    if (model) {
      model.expectedCount += 1;
      if (!isItemCounted) {
        model.missingIds.add(key);
      }
    }
  }

  private getModel(modelId: string): ModelTally {
    const model = this.models.get(modelId) ?? { modelId, expectedCount: 0, missingIds: new Set() };
    this.models.set(modelId, model);
    return model;
  }
}

function setOrDelete<Value>(map: Map<string, Value>, key: string, value: Value | null): void {
  if (value === null) {
    map.delete(key);
  } else {
    map.set(key, value);
  }
}

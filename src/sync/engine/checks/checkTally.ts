import type { Outcome, ScanSource } from '../model';
import { isCounted } from './classifyScan';

const UNKNOWN_MODEL_ID = '';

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
  /** The expected and the counted assets. */
  assetIds: Set<string>;
  missingIds: Set<string>;
}

/** The lists and counts of a check. Updating one item takes constant time. */
export class CheckTally {
  readonly counted = new Map<string, CheckEntry>();
  /** The scans under "Not on list". */
  readonly uncounted = new Map<string, CheckEntry>();
  readonly models = new Map<string, ModelTally>();
  private readonly modelsByAssetId = new Map<string, ModelTally>();
  /** A key for each time that an item became counted. A `Map` cannot be read from its end. */
  private readonly countLog: string[] = [];

  /** Includes every counted asset, so it is never below the counted total. */
  get expectedCount(): number {
    return this.modelsByAssetId.size;
  }

  /** The number of expected and scanned items. */
  get size(): number {
    return this.modelsByAssetId.size + this.uncounted.size;
  }

  /** Whether the check lists an asset that the index does not have, so `models` lacks it. */
  get hasUnindexedItems(): boolean {
    return (this.models.get(UNKNOWN_MODEL_ID)?.assetIds.size ?? 0) > 0;
  }

  has(key: string): boolean {
    return this.modelsByAssetId.has(key) || this.uncounted.has(key);
  }

  /** Returns the last `limit` counted items, the latest first, without visiting the others. */
  listLatestCounted(limit: number): CheckEntry[] {
    const entries = new Set<CheckEntry>();
    for (let index = this.countLog.length - 1; index >= 0 && entries.size < limit; index -= 1) {
      const entry = this.counted.get(this.countLog[index] ?? '');
      if (entry) {
        entries.add(entry);
      }
    }
    return [...entries];
  }

  /** Iterates over the keys of the expected and the scanned items. */
  *iterateKeys(): Generator<string> {
    yield* this.modelsByAssetId.keys();
    yield* this.uncounted.keys();
  }

  update(
    key: string,
    item: { entry: CheckEntry | null; isExpected: boolean; modelId: string | null }
  ): void {
    const { entry, isExpected, modelId } = item;
    const isItemCounted = isCounted(entry?.outcome);
    const isListed = entry !== null && entry.outcome !== 'undone' && entry.outcome !== 'resolved';
    if (isItemCounted && !this.counted.has(key)) {
      this.countLog.push(key);
    }
    setOrDelete(this.counted, key, isItemCounted ? entry : null);
    setOrDelete(this.uncounted, key, isListed && !isItemCounted ? entry : null);

    const previousModel = this.modelsByAssetId.get(key);
    const model = isExpected || isItemCounted ? this.getModel(modelId ?? UNKNOWN_MODEL_ID) : null;
    if (previousModel && previousModel !== model) {
      previousModel.assetIds.delete(key);
      previousModel.missingIds.delete(key);
    }
    setOrDelete(this.modelsByAssetId, key, model);
    model?.assetIds.add(key);
    if (isItemCounted) {
      model?.missingIds.delete(key);
    } else {
      model?.missingIds.add(key);
    }
  }

  private getModel(modelId: string): ModelTally {
    const model = this.models.get(modelId) ?? { assetIds: new Set(), missingIds: new Set() };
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

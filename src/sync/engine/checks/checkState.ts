import { Subject } from 'rxjs';

import type { Schema } from '@/lib/api/types';

import type { AssetIndex } from '../assetIndex';
import type { Catalog } from '../catalog';
import type { Outcome } from '../model';
import type { OperationQueue } from '../operationQueue';
import type { CheckOperation, ScanOperation, UndoOperation } from '../operations';
import type { SegmentLog } from '../segmentLog';
import { forEachSlice } from '../timeSlicing';
import { CheckReplica, type CheckRow, getItemKey } from './checkReplica';
import { type CheckEntry, CheckTally } from './checkTally';
import { type Classification, classifyScan } from './classifyScan';
import { type CheckHeader, predictCheck, type ProvisionalCheck } from './provisionalCheck';

export interface CheckSources {
  assets: AssetIndex;
  catalog: Catalog;
  queue: OperationQueue;
}

type ItemOperation = ScanOperation | UndoOperation;

/** One check as this device sees it: the server's state with the queued operations over it. */
export class CheckState {
  readonly tally = new CheckTally();
  readonly replica: CheckReplica;
  readonly changed$ = new Subject<void>();
  participants: Schema<'CheckParticipant'>[] = [];
  /** The server has no such check. */
  isNotFound = false;
  /** The server's description of the check has been read from the storage, whole. */
  isRestored = false;

  private provisional: ProvisionalCheck | null = null;
  private readonly itemOperations = new Map<string, ItemOperation[]>();
  private readonly otherOperations = new Map<string, CheckOperation>();

  constructor(
    readonly id: string,
    log: SegmentLog<CheckRow>,
    private readonly sources: CheckSources
  ) {
    this.replica = new CheckReplica(log, key => this.refreshItem(key));
  }

  /** `null` until the device has loaded or started the check. */
  get header(): CheckHeader | null {
    return this.replica.summary?.value.check ?? this.provisional?.header ?? null;
  }

  get hasOperations(): boolean {
    return this.itemOperations.size > 0 || this.otherOperations.size > 0;
  }

  /** Returns whether a start or a bulk count awaits the server's answer. */
  hasPending(type: 'start' | 'bulk_count'): boolean {
    return [...this.otherOperations.values()].some(
      operation => operation.type === type && this.sources.queue.isPending(operation.id)
    );
  }

  listBulkLines(): Schema<'CheckBulkLine'>[] {
    const { summary } = this.replica;
    const lines = summary?.value.bulk_lines ?? this.provisional?.bulkLines ?? [];
    const linesByModel = new Map(lines.map(line => [line.model_id, { ...line }]));
    for (const operation of this.otherOperations.values()) {
      const line = operation.type === 'bulk_count' && linesByModel.get(operation.model_id);
      if (line && !this.sources.queue.isIncluded(operation.id, summary?.revision ?? -1)) {
        line.counted_quantity = Math.max(0, line.counted_quantity + operation.delta);
      }
    }
    return [...linesByModel.values()];
  }

  /** The totals of tagged assets and bulk stock. A bulk surplus does not hide a missing item. */
  getProgress(): { checkedCount: number; expectedCount: number } {
    let checkedCount = this.tally.counted.size;
    let { expectedCount } = this.tally;
    for (const line of this.listBulkLines()) {
      checkedCount += Math.min(line.counted_quantity, line.expected_quantity);
      expectedCount += line.expected_quantity;
    }
    return { checkedCount, expectedCount };
  }

  isDamaged(assetId: string): boolean {
    return (
      this.replica.getRow('damage', assetId) !== undefined ||
      [...this.otherOperations.values()].some(
        operation => operation.type === 'damage' && operation.asset_id === assetId
      )
    );
  }

  /** Returns what a read of the item would mean now. */
  classify(key: string): Classification {
    return this.classifyAfter(key, this.getEntry(key)?.outcome ?? null);
  }

  /** Returns the queued read that a new read of the item makes redundant. */
  findRedundantRead(key: string): ScanOperation | null {
    const latest = this.itemOperations.get(key)?.slice(-1)[0];
    return latest?.type === 'scan' && this.sources.queue.isPending(latest.id) ? latest : null;
  }

  addOperation(operation: CheckOperation): void {
    if (operation.type === 'scan' || operation.type === 'undo') {
      const key = getItemKey(operation);
      this.itemOperations.set(key, [...(this.itemOperations.get(key) ?? []), operation]);
      this.refreshItem(key);
    } else {
      this.otherOperations.set(operation.id, operation);
      if (operation.type === 'start') {
        void this.refreshPrediction();
      }
    }
    this.changed$.next();
  }

  removeOperation(operation: CheckOperation): void {
    if (operation.type === 'scan' || operation.type === 'undo') {
      const key = getItemKey(operation);
      const remaining = this.itemOperations.get(key)?.filter(({ id }) => id !== operation.id) ?? [];
      if (remaining.length === 0) {
        this.itemOperations.delete(key);
      } else {
        this.itemOperations.set(key, remaining);
      }
      this.refreshItem(key);
    } else {
      this.otherOperations.delete(operation.id);
    }
    this.changed$.next();
  }

  async load(): Promise<void> {
    await this.replica.load();
    await this.followReplica();
    this.isRestored = this.replica.summary !== undefined;
  }

  async applyPage(page: Schema<'CheckChanges'>): Promise<void> {
    this.participants = page.participants;
    await this.replica.applyPage(page);
    await this.followReplica();
  }

  async clear(): Promise<void> {
    await this.replica.clear();
    await this.refreshItems(this.tally.iterateKeys());
  }

  /** Predicts the expected set of a check that the server has not described yet. */
  async refreshPrediction(): Promise<void> {
    const start = [...this.otherOperations.values()].find(operation => operation.type === 'start');
    if (start !== undefined && this.replica.summary === undefined) {
      this.provisional = predictCheck(start, this.sources.assets, this.sources.catalog);
      await Promise.all([
        this.refreshItems(this.tally.iterateKeys()),
        this.refreshItems(this.provisional.candidateIds),
      ]);
    }
  }

  /** Follows a change to the assets `ids`, or to any asset when it is `null`. */
  async refreshAssets(ids: string[] | null): Promise<void> {
    // Only a prediction can come to expect an asset because the asset changed.
    const affectedIds = ids?.filter(
      id => this.provisional !== null || this.tally.has(id) || this.itemOperations.has(id)
    );
    if (affectedIds?.length !== 0) {
      await this.refreshItems(affectedIds ?? this.tally.iterateKeys());
    }
  }

  /** Ends the prediction once the replica is usable, and replays the queue over the replica. */
  private async followReplica(): Promise<void> {
    if (this.provisional !== null && this.replica.summary !== undefined) {
      this.provisional = null;
      await this.refreshItems(this.tally.iterateKeys());
    }
    await this.refreshItems(this.itemOperations.keys());
  }

  private async refreshItems(keys: Iterable<string>): Promise<void> {
    await forEachSlice(keys, key => this.refreshItem(key));
    this.changed$.next();
  }

  private refreshItem(key: string): void {
    this.tally.update(key, {
      entry: this.getEntry(key),
      isExpected: this.isExpected(key),
      modelId: this.sources.assets.getAsset(key)?.model_id ?? null,
    });
  }

  private isExpected(assetId: string): boolean {
    if (this.provisional === null) {
      return this.replica.getRow('expected', assetId)?.value ?? false;
    }
    const asset = this.sources.assets.getAsset(assetId);
    return asset !== undefined && this.provisional.isExpected(asset);
  }

  /** Replays the item's queued operations over the server's scan. */
  private getEntry(key: string): CheckEntry | null {
    const stored = this.replica.getRow('scan', key)?.value;
    let entry = stored ? createEntry(stored, stored.outcome, stored.user_id) : null;
    for (const operation of this.itemOperations.get(key) ?? []) {
      if (this.sources.queue.isIncluded(operation.id, this.replica.revision)) {
        continue;
      }
      if (operation.type === 'undo') {
        entry = null;
      } else if (this.canClassify(operation)) {
        const { outcome, duplicate } = this.classifyAfter(key, entry?.outcome ?? null);
        entry = duplicate ? entry : createEntry(operation, outcome, null);
      }
    }
    return entry;
  }

  /** A scan of an asset that is still loading would be classified as an unknown tag. */
  private canClassify({ asset_id: assetId }: ScanOperation): boolean {
    return !assetId || this.sources.assets.records.has(assetId);
  }

  private classifyAfter(key: string, previousOutcome: Outcome | null): Classification {
    const { header } = this;
    const asset = this.sources.assets.getAsset(key);
    return classifyScan({
      check_kind: header?.kind ?? 'dispatch',
      check_status: header?.status ?? 'open',
      previous_outcome: previousOutcome,
      asset: asset
        ? {
            status: asset.status,
            is_at_check_event:
              Boolean(header?.event_id) && asset.current_event_id === header?.event_id,
            is_expected: this.isExpected(key),
          }
        : null,
    });
  }
}

function createEntry(
  scan: Omit<Schema<'ScanInput'>, 'id'>,
  outcome: Outcome,
  userId: string | null
): CheckEntry {
  return {
    key: getItemKey(scan),
    assetId: scan.asset_id ?? null,
    tagValue: scan.tag_value,
    source: scan.source,
    at: scan.at,
    viaCaseId: scan.via_case_id ?? null,
    outcome,
    userId,
  };
}

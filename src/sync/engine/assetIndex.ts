import { Subject } from 'rxjs';

import { AssetTable } from './assetTable';
import type { IndexedAsset } from './model';
import type { OperationQueue } from './operationQueue';
import type { MoveOperation } from './operations';

/** The company's assets as this device sees them: the server's copy with queued moves over it. */
export class AssetIndex {
  private table = new AssetTable();
  private movedAssets = new Map<string, IndexedAsset>();
  private hasQueuedMoves = false;

  /** Emits the ids of the assets that changed, or `null` when any may have. */
  readonly changed$ = new Subject<string[] | null>();

  constructor(private readonly queue: OperationQueue) {
    queue.added$.subscribe(operation => {
      if (operation.type === 'move') {
        this.changed$.next(this.overlayMove(operation));
      }
    });
    queue.removed$.subscribe(operations => {
      if (operations.some(operation => operation.type === 'move')) {
        this.changed$.next(this.rebuildOverlay());
      }
    });
  }

  /** The server's version of every asset, deleted ones included. */
  get records(): ReadonlyMap<string, IndexedAsset> {
    return this.table.records;
  }

  getAsset(id: string): IndexedAsset | undefined {
    return this.movedAssets.get(id) ?? this.table.get(id);
  }

  /** Accepts a label link, a code, an EPC or an NFC UID. */
  resolveTag(tagValue: string): IndexedAsset | undefined {
    const asset = this.table.resolveTag(tagValue);
    return asset && this.getAsset(asset.id);
  }

  /** Returns whether a queued move may include the asset through a case that it is packed in. */
  mayMoveWithCase(asset: IndexedAsset): boolean {
    return this.hasQueuedMoves && Boolean(asset.parent_case_id);
  }

  /** Returns what is packed in the case, at every depth and in any status. */
  listCaseContents(caseId: string): IndexedAsset[] {
    // A set, because a catch-up in progress can briefly show two cases inside each other.
    const ids = new Set([caseId]);
    for (const id of ids) {
      for (const contentId of this.table.getIdsInCase(id)) {
        ids.add(contentId);
      }
    }
    ids.delete(caseId);
    return [...ids].flatMap(id => this.getAsset(id) ?? []);
  }

  listAssetsAtEvent(eventId: string): IndexedAsset[] {
    return [...new Set([...this.table.getIdsAtEvent(eventId), ...this.movedAssets.keys()])]
      .flatMap(id => this.getAsset(id) ?? [])
      .filter(asset => asset.current_event_id === eventId);
  }

  *iterateAssets(): Generator<IndexedAsset> {
    for (const asset of this.table.records.values()) {
      if (!asset.is_deleted) {
        yield this.movedAssets.get(asset.id) ?? asset;
      }
    }
  }

  applyChanges(changes: IndexedAsset[]): void {
    const changedIds: string[] = [];
    for (const change of changes) {
      if (this.table.put(change)) {
        changedIds.push(change.id);
      }
    }
    this.changed$.next(changedIds.concat(this.rebuildOverlay()));
  }

  clear(): void {
    this.table = new AssetTable();
    this.movedAssets = new Map();
    this.changed$.next(null);
  }

  /** Returns the ids of the assets that were or are overlaid. */
  private rebuildOverlay(): string[] {
    const previousIds = [...this.movedAssets.keys()];
    this.movedAssets = new Map();
    this.hasQueuedMoves = false;
    for (const operation of this.queue.iterateActive()) {
      if (operation.type === 'move') {
        this.overlayMove(operation);
      }
    }
    return [...previousIds, ...this.movedAssets.keys()];
  }

  /** Predicts the server's decision. Returns the ids of the assets that move. */
  private overlayMove(move: MoveOperation): string[] {
    this.hasQueuedMoves = true;
    const target = this.getAsset(move.asset_id);
    if (target === undefined) {
      return [];
    }
    const contents = target.is_case ? this.listCaseContents(target.id).filter(isUsable) : [];
    const movedAssets = [target, ...contents].filter(
      asset =>
        !asset.status_observed_at || Date.parse(asset.status_observed_at) <= Date.parse(move.at)
    );
    for (const asset of movedAssets) {
      this.movedAssets.set(asset.id, {
        ...asset,
        status: move.status,
        current_event_id: move.event_id,
        status_note: move.note,
        status_observed_at: move.at,
      });
    }
    return movedAssets.map(asset => asset.id);
  }
}

export function isUsable(asset: IndexedAsset): boolean {
  return asset.status === 'warehouse' || asset.status === 'event';
}

import { Subject } from 'rxjs';
import { v7 as createUuid } from 'uuid';

import type { Schema } from '@/lib/api/types';
import { type Classification, classifyScan, isCounted } from '@/sync/engine/checks/classifyScan';
import type { IndexedAsset, Outcome } from '@/sync/engine/model';

export interface MemoryCheck {
  header: Schema<'CheckHeader'>;
  /** Set by finishing. */
  frozenIds: string[] | null;
  scans: Map<string, Schema<'CheckScan'>>;
}

const MEMORY_USER_ID = 'user-1';

/** One company's records. It has no permissions, cases, bulk counts or history. */
export class MemoryCompany {
  revision = 0;
  epoch = createUuid();
  readonly assets = new Map<string, IndexedAsset>();
  readonly events = new Map<string, Schema<'EventInput'> & { assetIds: string[] }>();
  readonly bulkModels: Pick<Schema<'Model'>, 'id' | 'name' | 'counts'>[] = [];
  /** By id and by alias. */
  readonly checks = new Map<string, MemoryCheck>();
  readonly changes$ = new Subject<Schema<'Change'>>();
  private readonly classifications = new Map<string, Classification>();

  /** Runs `change` under a new revision, and then tells the sockets. */
  write<Result>(topic: Schema<'Topic'>, ids: string[], change: () => Result): Result {
    this.revision += 1;
    const result = change();
    this.changes$.next({ type: topic, ids, revision: this.revision });
    return result;
  }

  /** Applies each operation once, and repeats its classification for a retry. */
  applyOnce<Input extends { id: string }>(
    operations: Input[],
    apply: (operation: Input) => Classification | Outcome
  ): Schema<'OperationResults'> {
    const results = operations.map(operation => {
      const result = this.classifications.get(operation.id) ?? apply(operation);
      const classification =
        typeof result === 'string' ? { outcome: result, duplicate: false } : result;
      this.classifications.set(operation.id, classification);
      return { id: operation.id, ...classification };
    });
    return { results, revision: this.revision };
  }

  createAssets(input: Schema<'AssetBatchInput'>): IndexedAsset[] {
    return Array.from({ length: input.quantity }, (_, index) => {
      const asset: IndexedAsset = {
        id: createUuid(),
        revision: this.revision,
        is_deleted: false,
        is_case: false,
        name: input.model,
        model: input.model,
        model_id: input.model,
        code: input.code_prefix + String(index + 1).padStart(4, '0'),
        folder_id: input.folder_id,
        status: 'warehouse',
      };
      this.assets.set(asset.id, asset);
      return asset;
    });
  }

  moveAsset({ asset_id, status, event_id, at }: Omit<Schema<'MoveInput'>, 'id'>): Outcome {
    const asset = this.assets.get(asset_id);
    const observedAt = new Date(Math.min(Date.parse(at), Date.now())).toISOString();
    if (asset === undefined) {
      return 'asset_not_found';
    }
    if ((asset.status_observed_at ?? '') > observedAt) {
      return 'superseded';
    }
    const location = { status, current_event_id: event_id, status_observed_at: observedAt };
    this.assets.set(asset_id, { ...asset, ...location, revision: this.revision });
    return 'applied';
  }

  startCheck({ id, kind, event_id = null }: Schema<'CheckStartInput'>): MemoryCheck {
    const requestedId = id ?? createUuid();
    const header: Schema<'CheckHeader'> = {
      id: requestedId,
      kind,
      status: 'open',
      event_id,
      event_name: this.events.get(event_id ?? '')?.name ?? null,
      folder_id: null,
      folder_name: null,
      started_by: MEMORY_USER_ID,
      started_at: new Date().toISOString(),
      finished_at: null,
    };
    const check = this.checks.get(requestedId) ??
      this.listOpenChecks().find(
        other => other.header.kind === kind && other.header.event_id === event_id
      ) ?? { header, frozenIds: null, scans: new Map() };
    this.checks.set(requestedId, check);
    return check;
  }

  listOpenChecks(): MemoryCheck[] {
    return [...new Set(this.checks.values())].filter(check => check.header.status === 'open');
  }

  listExpectedIds({ header: { kind, event_id }, frozenIds }: MemoryCheck): string[] {
    const pickedIds = this.events.get(event_id ?? '')?.assetIds ?? [];
    const isExpected = ({ id, status, current_event_id }: IndexedAsset): boolean =>
      ({
        dispatch: pickedIds.includes(id) && current_event_id !== event_id,
        return: current_event_id === event_id,
        inventory: status === 'warehouse',
      })[kind];
    return frozenIds ?? [...this.assets.values()].filter(isExpected).map(asset => asset.id);
  }

  recordScan(check: MemoryCheck, scan: Schema<'ScanInput'>, deviceId: string): Classification {
    const asset = [...this.assets.values()].find(
      ({ id, code }) => id === scan.asset_id || code === scan.tag_value
    );
    const itemId = asset?.id ?? scan.tag_value;
    const classification = classifyScan({
      check_kind: check.header.kind,
      check_status: check.header.status,
      previous_outcome: check.scans.get(itemId)?.outcome ?? null,
      asset: asset
        ? {
            status: asset.status,
            is_at_check_event: asset.current_event_id === check.header.event_id,
            is_expected: this.listExpectedIds(check).includes(asset.id),
          }
        : null,
    });
    if (!classification.duplicate) {
      check.scans.set(itemId, {
        ...scan,
        item_id: itemId,
        asset_id: asset?.id ?? null,
        outcome: classification.outcome,
        resolution: null,
        user_id: MEMORY_USER_ID,
        device_id: deviceId,
        via_case_id: scan.via_case_id ?? null,
        revision: this.revision,
      });
    }
    return classification;
  }

  undoScan(check: MemoryCheck, undo: Schema<'UndoInput'>): Outcome {
    const scan = check.scans.get(undo.asset_id ?? undo.tag_value ?? '');
    if (scan) {
      check.scans.set(scan.item_id, { ...scan, outcome: 'undone', revision: this.revision });
    }
    return 'applied';
  }

  finishCheck(check: MemoryCheck): void {
    const { kind, event_id } = check.header;
    check.frozenIds = this.listExpectedIds(check);
    check.header = { ...check.header, status: 'finished', finished_at: new Date().toISOString() };
    const location =
      kind === 'dispatch'
        ? ({ status: 'event', event_id } as const)
        : ({ status: 'warehouse' } as const);
    for (const { item_id, outcome, at } of check.scans.values()) {
      if (isCounted(outcome)) {
        this.moveAsset({ ...location, asset_id: item_id, at });
      }
    }
  }

  describeCheck(check: MemoryCheck): Schema<'CheckDetail'> {
    const expectedIds = this.listExpectedIds(check);
    const missingIds = expectedIds.filter(id => !isCounted(check.scans.get(id)?.outcome));
    return {
      ...check.header,
      expected_count: expectedIds.length,
      checked_count: expectedIds.length - missingIds.length,
      missing_asset_ids: missingIds,
      missing_bulk_quantity: 0,
      participants: [],
      bulk_lines: [],
      revision: this.revision,
    };
  }
}

import { v7 as createUuid } from 'uuid';

import type { ApiClient } from '@/lib/api/ApiClient';
import { ApiError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

import type { Scan } from '../model';
import type { CheckTarget, DamageOperation, Unstamped } from '../operations';
import type { SyncEngine } from '../syncEngine';
import { getItemKey } from './checkReplica';
import type { CheckEntry } from './checkTally';
import type { Classification } from './classifyScan';

/** A check cannot end while this device has operations to send. */
export class PendingOperationsError extends Error {
  constructor(readonly pendingCount: number) {
    super(`Cannot finish the check with pendingCount ${pendingCount}`);
    this.name = 'PendingOperationsError';
  }
}

/** What an operator does in a check. Only finishing and cancelling need the server. */
export class CheckActions {
  constructor(
    private readonly engine: SyncEngine,
    private readonly api: ApiClient
  ) {}

  /** Returns the id of the open check for `target`, which is started when the device knows none. */
  startCheck(target: CheckTarget): string {
    const openCheck = this.engine.checks.findOpen(target);
    if (openCheck) {
      return openCheck.id;
    }
    const checkId = createUuid();
    this.engine.enqueue({ ...target, type: 'start', check_id: checkId });
    return checkId;
  }

  /** Takes constant time. A duplicate is queued too, because the time of the latest read counts. */
  recordScan(
    checkId: string,
    { source, tagValue, asset }: Scan,
    viaCaseId?: string
  ): Classification {
    const check = this.engine.checks.open(checkId);
    const item = { asset_id: asset?.id, tag_value: tagValue.slice(0, LIMITS.TagValue.max) };
    const key = getItemKey(item);
    const classification = check.classify(key);
    const redundantRead = classification.duplicate ? check.findRedundantRead(key) : null;
    if (redundantRead) {
      this.engine.enqueue(redundantRead);
      this.engine.queue.remove([redundantRead.id]);
    } else {
      this.engine.enqueue({
        ...item,
        type: 'scan',
        check_id: checkId,
        source,
        via_case_id: viaCaseId,
      });
    }
    return classification;
  }

  undoScan(checkId: string, { assetId, tagValue }: Pick<CheckEntry, 'assetId' | 'tagValue'>): void {
    this.engine.enqueue({
      type: 'undo',
      check_id: checkId,
      asset_id: assetId,
      tag_value: tagValue.slice(0, LIMITS.TagValue.max),
    });
  }

  addBulkCount(checkId: string, modelId: string, delta: number): void {
    this.engine.enqueue({ type: 'bulk_count', check_id: checkId, model_id: modelId, delta });
  }

  reportDamage(
    checkId: string,
    report: Omit<Unstamped<DamageOperation>, 'type' | 'check_id'>
  ): void {
    this.engine.enqueue({ ...report, type: 'damage', check_id: checkId });
  }

  /** Rejects with `PendingOperationsError` when the queue cannot be emptied first. */
  async finishCheck(id: string): Promise<Schema<'CheckDetail'>> {
    await this.sendQueue();
    const detail = await this.api.post('/checks/{id}/finish', { path: { id } });
    await this.engine.synchronize();
    return detail;
  }

  async cancelCheck(id: string): Promise<void> {
    await this.sendQueue();
    await this.api.post('/checks/{id}/cancel', { path: { id } });
    await this.engine.synchronize();
  }

  /** Resolves when the queue is empty and the device has caught up. */
  async sendQueue(): Promise<void> {
    await this.engine.synchronize();
    const { isOnline, pendingCount } = this.engine.getStatus();
    if (!isOnline) {
      throw new ApiError(null, null);
    }
    if (pendingCount > 0) {
      throw new PendingOperationsError(pendingCount);
    }
  }
}

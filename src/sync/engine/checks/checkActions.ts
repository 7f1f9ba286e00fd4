import { v7 as createUuid } from 'uuid';

import type { ApiClient } from '@/lib/api/ApiClient';
import { ApiError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

import type { Scan } from '../model';
import type { CheckOperation, CheckTarget, DamageOperation, Unstamped } from '../operations';
import type { SyncEngine } from '../syncEngine';
import { getItemKey } from './checkReplica';
import type { CheckState } from './checkState';
import type { CheckEntry } from './checkTally';
import type { Classification } from './classifyScan';

const PRESENCE_INTERVAL_MS = 10_000;

/** A check cannot end while this device has operations to send. */
export class PendingOperationsError extends Error {
  constructor(readonly pendingCount: number) {
    super(`Cannot finish the check with pendingCount ${pendingCount}`);
    this.name = 'PendingOperationsError';
  }
}

/** What an operator does in a check. Only finishing and cancelling need the server. */
export class CheckActions {
  /** One element for each screen that shows a check. */
  private readonly watchedIds: string[] = [];
  /** The checks in which the server may still list this device as a participant. */
  private readonly joinedIds = new Set<string>();

  constructor(
    private readonly engine: SyncEngine,
    private readonly api: ApiClient,
    private readonly getDeviceId: () => Promise<string>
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

  /** Keeps the check loaded until the returned function is called. A participant is announced. */
  watchCheck(id: string, isParticipant: boolean): () => void {
    const refresh = (): void => {
      this.engine.checks.open(id);
      this.engine.refreshCheck(id);
      if (isParticipant) {
        void this.reportPresence(id, false);
      }
    };
    this.watchedIds.push(id);
    refresh();
    const timer = setInterval(refresh, PRESENCE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      this.watchedIds.splice(this.watchedIds.indexOf(id), 1);
      this.engine.refreshCheck(id);
    };
  }

  /** The server lists a device as a participant when it receives its operations. */
  handleAnswer({ type, check_id: id }: CheckOperation): void {
    this.joinedIds.add(id);
    if (type === 'start' && this.watchedIds.includes(id)) {
      void this.reportPresence(id, false);
    }
  }

  /** Leaves the checks that no screen shows and that have nothing queued, and drops the ended ones. */
  async releaseIdleChecks(): Promise<void> {
    const { checks } = this.engine;
    for (const check of checks.list()) {
      if (check.hasOperations || this.watchedIds.some(id => checks.find(id) === check)) {
        continue;
      }
      const joinedIds = [...this.joinedIds].filter(id => checks.find(id) === check);
      if (check.isNotFound || (check.header !== null && check.header.status !== 'open')) {
        joinedIds.forEach(id => this.joinedIds.delete(id));
        await checks.remove(check);
      } else if (joinedIds.length > 0 && (await this.reportPresence(check.id, true))) {
        joinedIds.forEach(id => this.joinedIds.delete(id));
      }
    }
  }

  /** Returns the other devices that may hold scans that the server does not have. */
  async listUnsyncedParticipants(check: CheckState): Promise<Schema<'CheckParticipant'>[]> {
    const deviceId = await this.getDeviceId();
    return check.participants.filter(
      ({ device_id, state, pending_count }) =>
        device_id !== deviceId && (state === 'disconnected' || pending_count > 0)
    );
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

  /** Resolves to whether the server answered. A missed report shows the device as disconnected. */
  private async reportPresence(id: string, isLeaving: boolean): Promise<boolean> {
    const { isOnline, pendingCount } = this.engine.getStatus();
    const check = this.engine.checks.open(id);
    if (!isOnline || check.hasPending('start')) {
      return false;
    }
    this.joinedIds.add(id);
    const body = {
      device_id: await this.getDeviceId(),
      pending_count: isLeaving ? 0 : pendingCount,
      is_leaving: isLeaving,
    };
    try {
      const { items } = await this.api.post('/checks/{id}/presence', { path: { id }, body });
      check.participants = items;
      check.changed$.next();
      return true;
    } catch (error) {
      return error instanceof ApiError && error.isRefusal;
    }
  }
}

import type { ApiClient } from '@/lib/api/ApiClient';
import { isRefusal } from '@/lib/api/ApiError';
import type { Schema } from '@/lib/api/types';

import type { CheckOperation } from '../operations';
import type { SyncEngine } from '../syncEngine';
import type { CheckState } from './checkState';

const PRESENCE_INTERVAL_MS = 10_000;

/** Tracks the checks that this device shows or works in, and tells the server. */
export class CheckPresence {
  /** One element for each screen that shows a check. */
  private readonly watchedIds: string[] = [];
  /** The checks in which the server may still list this device as a participant. */
  private readonly joinedIds = new Set<string>();

  constructor(
    private readonly engine: SyncEngine,
    private readonly api: ApiClient,
    private readonly getDeviceId: () => Promise<string>
  ) {}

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
      return isRefusal(error);
    }
  }
}

import { Subject } from 'rxjs';

import type { Operation, QueueRecord, Rejection } from './operations';
import type { QueueStorage } from './queueStorage';
import { forEachSlice } from './timeSlicing';

/**
 * The operations of one user in one company, in the order that they were made.
 *
 * An operation is pending until the server answers. It is then either rejected, or acknowledged
 * until the device's stored copy includes its effect.
 */
export class OperationQueue {
  /** Pending and acknowledged operations, which screens lay over the server's state. */
  private readonly active = new Map<string, QueueRecord>();
  private readonly pending = new Map<string, QueueRecord>();
  private readonly acknowledgedRevisions = new Map<string, number>();
  private readonly rejected = new Map<string, QueueRecord>();
  private lastSequence = 0;

  readonly added$ = new Subject<Operation>();
  /** Operations that are no longer overlaid. */
  readonly removed$ = new Subject<Operation[]>();
  readonly changed$ = new Subject<void>();

  constructor(private readonly storage: QueueStorage) {
    storage.isFailing$.subscribe(() => this.changed$.next());
  }

  get pendingCount(): number {
    return this.pending.size;
  }

  get rejectedCount(): number {
    return this.rejected.size;
  }

  /** The storage refused a write, so some operations exist only in memory. */
  get isStorageFailing(): boolean {
    return this.storage.isFailing$.value;
  }

  /** Adds the stored operations that are not in memory, including those of another window. */
  async load(): Promise<void> {
    const records = await this.storage.loadNewRecords();
    records.sort((a, b) => a.sequence - b.sequence);
    await forEachSlice(records, record => this.addRecord(record));
  }

  append(operation: Operation): void {
    const record = { sequence: this.lastSequence + 1, operation };
    this.storage.insert(record);
    this.addRecord(record);
  }

  *iteratePending(): Generator<Operation> {
    for (const { operation } of this.pending.values()) {
      yield operation;
    }
  }

  *iterateActive(): Generator<Operation> {
    for (const { operation } of this.active.values()) {
      yield operation;
    }
  }

  listRejected(): QueueRecord[] {
    return [...this.rejected.values()];
  }

  isPending(id: string): boolean {
    return this.pending.has(id);
  }

  /** Returns whether the server's state at `revision` already includes the operation. */
  isIncluded(id: string, revision: number): boolean {
    return (this.acknowledgedRevisions.get(id) ?? Infinity) <= revision;
  }

  /** The stored record does not change: after a restart it is sent again, with the same result. */
  acknowledge(ids: string[], revision: number): void {
    for (const id of ids) {
      if (this.pending.delete(id)) {
        this.acknowledgedRevisions.set(id, revision);
      }
    }
    this.changed$.next();
  }

  reject(rejections: [id: string, rejection: Rejection][]): void {
    const records = rejections.flatMap(([id, rejection]) => {
      const record = this.pending.get(id);
      return record ? [{ ...record, rejection }] : [];
    });
    this.removeFromMemory(records.map(record => record.operation.id));
    for (const record of records) {
      this.storage.replace(record);
      this.addRecord(record);
    }
  }

  /** Queues a rejected operation again, with its original id and time. */
  retry(id: string): void {
    const record = this.rejected.get(id);
    if (record) {
      const pendingRecord = { sequence: this.lastSequence + 1, operation: record.operation };
      this.rejected.delete(id);
      this.storage.replace(pendingRecord);
      this.addRecord(pendingRecord);
    }
  }

  /** Removes the acknowledged operations for which `isStored` holds. */
  retire(isStored: (operation: Operation, revision: number) => boolean): void {
    const ids = [...this.acknowledgedRevisions].flatMap(([id, revision]) => {
      const record = this.active.get(id);
      return record && isStored(record.operation, revision) ? [id] : [];
    });
    this.remove(ids);
  }

  /** After a restore of the database, earlier acknowledgements no longer hold. */
  resetAcknowledgements(): void {
    this.acknowledgedRevisions.clear();
    this.pending.clear();
    this.active.forEach((record, id) => this.pending.set(id, record));
    this.changed$.next();
  }

  remove(ids: string[]): void {
    ids.forEach(id => this.storage.remove(id));
    this.removeFromMemory(ids);
  }

  /** Resolves when every change is stored, or a write has failed. */
  flush(): Promise<void> {
    return this.storage.flush();
  }

  private removeFromMemory(ids: string[]): void {
    const operations = ids.flatMap(id => this.active.get(id)?.operation ?? []);
    for (const id of ids) {
      this.active.delete(id);
      this.pending.delete(id);
      this.acknowledgedRevisions.delete(id);
      this.rejected.delete(id);
    }
    if (ids.length > 0) {
      this.removed$.next(operations);
      this.changed$.next();
    }
  }

  private addRecord(record: QueueRecord): void {
    const { operation, sequence, rejection } = record;
    this.lastSequence = Math.max(this.lastSequence, sequence);
    if (rejection) {
      this.rejected.set(operation.id, record);
    } else {
      this.active.set(operation.id, record);
      this.pending.set(operation.id, record);
      this.added$.next(operation);
    }
    this.changed$.next();
  }
}

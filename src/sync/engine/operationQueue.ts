import { Subject } from 'rxjs';

import type { Operation } from './operations';
import type { RecordStore } from './recordStore';
import { RetryingTask } from './retryingTask';
import { forEachSlice } from './timeSlicing';

const STORAGE_BATCH_SIZE = 500;

export interface Rejection {
  /** An outcome or an error code of the API. */
  code: string;
  /** The server's wording, when it refused the whole request. */
  message: string | null;
}

export interface QueueRecord {
  sequence: number;
  operation: Operation;
  rejection?: Rejection;
}

/**
 * The operations of one user in one company, in the order that they were made.
 *
 * An operation is pending until the server answers. It is then either rejected, or acknowledged
 * until the device's stored copy includes its effect. Each has its own storage record, so an append
 * costs the same at any length, and windows that share the storage never overwrite each other.
 */
export class OperationQueue {
  /** Pending and acknowledged operations, which screens lay over the server's state. */
  private readonly active = new Map<string, QueueRecord>();
  private readonly pending = new Map<string, QueueRecord>();
  private readonly acknowledgedRevisions = new Map<string, number>();
  private readonly rejected = new Map<string, QueueRecord>();
  /** `null` marks a record to remove. */
  private readonly unsavedRecords = new Map<string, QueueRecord | null>();
  private readonly saveTask: RetryingTask;
  private lastSequence = 0;
  private hasSaveFailed = false;

  readonly added$ = new Subject<Operation>();
  /** Operations that are no longer overlaid. */
  readonly removed$ = new Subject<Operation[]>();
  readonly changed$ = new Subject<void>();

  constructor(private readonly store: RecordStore<QueueRecord>) {
    this.saveTask = new RetryingTask(
      () => this.saveRecords(),
      () => this.setSaveFailed(true)
    );
    this.saveTask.resume();
  }

  get pendingCount(): number {
    return this.pending.size;
  }

  get rejectedCount(): number {
    return this.rejected.size;
  }

  /** The storage refused a write, so some operations exist only in memory. */
  get isStorageFailing(): boolean {
    return this.hasSaveFailed;
  }

  /** Adds the stored operations that are not in memory, including those of another window. */
  async load(): Promise<void> {
    await this.saveTask.waitUntilIdle();
    const knownIds = new Set([
      ...this.active.keys(),
      ...this.rejected.keys(),
      ...this.unsavedRecords.keys(),
    ]);
    const ids = (await this.store.listIds()).filter(
      id => !knownIds.has(id) && !this.active.has(id)
    );
    const records: QueueRecord[] = [];
    for (let start = 0; start < ids.length; start += STORAGE_BATCH_SIZE) {
      records.push(...(await this.store.readMany(ids.slice(start, start + STORAGE_BATCH_SIZE))));
    }
    records.sort((a, b) => a.sequence - b.sequence);
    await forEachSlice(records, record => this.addRecord(record));
  }

  append(operation: Operation): void {
    const record = { sequence: this.lastSequence + 1, operation };
    this.save(operation.id, record);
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
    this.remove(records.map(record => record.operation.id));
    for (const record of records) {
      this.save(record.operation.id, record);
      this.addRecord(record);
    }
  }

  /** Queues a rejected operation again, with its original id and time. */
  retry(id: string): void {
    const record = this.rejected.get(id);
    if (record) {
      this.rejected.delete(id);
      this.append(record.operation);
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
    const operations = ids.flatMap(id => this.active.get(id)?.operation ?? []);
    for (const id of ids) {
      this.active.delete(id);
      this.pending.delete(id);
      this.acknowledgedRevisions.delete(id);
      this.rejected.delete(id);
      this.save(id, null);
    }
    if (ids.length > 0) {
      this.removed$.next(operations);
      this.changed$.next();
    }
  }

  /** Resolves when every change is stored, or a write has failed. */
  flush(): Promise<void> {
    return this.saveTask.waitUntilIdle();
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

  private save(id: string, record: QueueRecord | null): void {
    this.unsavedRecords.set(id, record);
    this.saveTask.request();
  }

  /** Writes precede removals, so a crash never loses both an operation and its replacement. */
  private async saveRecords(): Promise<void> {
    const changes = [...this.unsavedRecords];
    const writes = changes.filter((change): change is [string, QueueRecord] => change[1] !== null);
    for (let start = 0; start < writes.length; start += STORAGE_BATCH_SIZE) {
      await this.store.writeMany(writes.slice(start, start + STORAGE_BATCH_SIZE));
    }
    await this.store.removeMany(changes.flatMap(([id, record]) => (record === null ? [id] : [])));
    for (const [id, record] of changes) {
      if (this.unsavedRecords.get(id) === record) {
        this.unsavedRecords.delete(id);
      }
    }
    this.setSaveFailed(false);
  }

  private setSaveFailed(hasSaveFailed: boolean): void {
    if (this.hasSaveFailed !== hasSaveFailed) {
      this.hasSaveFailed = hasSaveFailed;
      this.changed$.next();
    }
  }
}

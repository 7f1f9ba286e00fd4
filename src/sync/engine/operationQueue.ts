import { Subject } from 'rxjs';

import type { Operation } from './operations';
import type { RecordStore } from './recordStore';
import { RecordWriter } from './recordWriter';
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
  private readonly writer: RecordWriter<QueueRecord>;
  private lastSequence = 0;

  readonly added$ = new Subject<Operation>();
  /** Operations that are no longer overlaid. */
  readonly removed$ = new Subject<Operation[]>();
  readonly changed$ = new Subject<void>();

  constructor(private readonly store: RecordStore<QueueRecord>) {
    this.writer = new RecordWriter(store);
    this.writer.isFailing$.subscribe(() => this.changed$.next());
  }

  get pendingCount(): number {
    return this.pending.size;
  }

  get rejectedCount(): number {
    return this.rejected.size;
  }

  /** The storage refused a write, so some operations exist only in memory. */
  get isStorageFailing(): boolean {
    return this.writer.isFailing$.value;
  }

  /** Adds the stored operations that are not in memory, including those of another window. */
  async load(): Promise<void> {
    await this.writer.flush();
    const knownIds = new Set([
      ...this.active.keys(),
      ...this.rejected.keys(),
      ...this.writer.listUnwrittenIds(),
    ]);
    const ids = (await this.store.listIds()).filter(id => !knownIds.has(id));
    const records: QueueRecord[] = [];
    for (let start = 0; start < ids.length; start += STORAGE_BATCH_SIZE) {
      records.push(...(await this.store.readMany(ids.slice(start, start + STORAGE_BATCH_SIZE))));
    }
    records.sort((a, b) => a.sequence - b.sequence);
    await forEachSlice(records, record => {
      if (!this.active.has(record.operation.id)) {
        this.addRecord(record);
      }
    });
  }

  append(operation: Operation): void {
    const record = { sequence: this.lastSequence + 1, operation };
    this.writer.insert(operation.id, record);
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
      this.writer.update(record.operation.id, record);
      this.addRecord(record);
    }
  }

  /** Queues a rejected operation again, with its original id and time. */
  retry(id: string): void {
    const record = this.rejected.get(id);
    if (record) {
      const pendingRecord = { sequence: this.lastSequence + 1, operation: record.operation };
      this.rejected.delete(id);
      this.writer.update(id, pendingRecord);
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
    const operations = ids.flatMap(id => this.active.get(id)?.operation ?? []);
    for (const id of ids) {
      this.active.delete(id);
      this.pending.delete(id);
      this.acknowledgedRevisions.delete(id);
      this.rejected.delete(id);
      this.writer.update(id, null);
    }
    if (ids.length > 0) {
      this.removed$.next(operations);
      this.changed$.next();
    }
  }

  /** Resolves when every change is stored, or a write has failed. */
  flush(): Promise<void> {
    return this.writer.flush();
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

import { BehaviorSubject } from 'rxjs';

import type { RecordStore } from './recordStore';
import { RetryingTask } from './retryingTask';

const BATCH_SIZE = 500;

/** Writes to a store in the background, and retries until the storage accepts each change. */
export class RecordWriter<Value> {
  /** `null` marks a record to remove. */
  private readonly changes = new Map<string, Value | null>();
  private readonly changeTask = new RetryingTask(
    () => this.writeChanges(),
    () => this.isFailing$.next(true)
  );
  private insertBatch: [id: string, value: Value][] | null = null;
  private inserts: Promise<unknown> = Promise.resolve();

  /** The storage refused a write, so some records exist only in memory. */
  readonly isFailing$ = new BehaviorSubject(false);

  constructor(private readonly store: RecordStore<Value>) {
    this.changeTask.resume();
  }

  /** Reaches the storage within this task and waits for no earlier write, as the app may close. */
  insert(id: string, value: Value): void {
    if (this.insertBatch === null || this.insertBatch.length === BATCH_SIZE) {
      const batch: [string, Value][] = [];
      this.insertBatch = batch;
      const write = Promise.resolve().then(() => this.writeInserts(batch));
      this.inserts = this.inserts.then(() => write);
    }
    this.insertBatch.push([id, value]);
  }

  /** Replaces a record, or removes it when `value` is `null`. */
  update(id: string, value: Value | null): void {
    this.changes.set(id, value);
    this.changeTask.request();
  }

  listUnwrittenIds(): Iterable<string> {
    return this.changes.keys();
  }

  /** Resolves when every change is stored, or a write has failed. */
  async flush(): Promise<void> {
    await this.inserts;
    await this.changeTask.waitUntilIdle();
  }

  private async writeInserts(batch: [string, Value][]): Promise<void> {
    this.insertBatch = null;
    try {
      await this.store.writeMany(batch);
    } catch {
      batch
        .filter(([id]) => !this.changes.has(id))
        .forEach(([id, value]) => this.update(id, value));
    }
  }

  /** Removals come last, so a crash never loses both a record and its replacement. */
  private async writeChanges(): Promise<void> {
    const removals = [...this.changes].filter(([, value]) => value === null);
    await this.inserts;
    const writes = [...this.changes].filter(
      (change): change is [string, Value] => change[1] !== null
    );
    for (let start = 0; start < writes.length; start += BATCH_SIZE) {
      await this.store.writeMany(writes.slice(start, start + BATCH_SIZE));
    }
    await this.store.removeMany(removals.map(([id]) => id));
    for (const [id, value] of [...writes, ...removals]) {
      if (this.changes.get(id) === value) {
        this.changes.delete(id);
      }
    }
    if (this.isFailing$.value) {
      this.isFailing$.next(false);
    }
  }
}

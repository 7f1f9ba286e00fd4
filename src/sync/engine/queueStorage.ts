import { BehaviorSubject } from 'rxjs';

import type { QueueRecord } from './operations';
import type { RecordFormat, RecordStore } from './recordStore';
import { RetryingTask } from './retryingTask';

/** Bounds the cost of a rewrite, and keeps a batch of long notes below Android's limit for a value. */
const MAX_BATCH_SIZE = 100;
const BATCHES_PER_READ = 20;

/** `id` is that of the operation that started the batch. */
interface StoredBatch {
  id: string;
  records: QueueRecord[];
}

interface Batch {
  id: string;
  /** By operation id. */
  records: Map<string, QueueRecord>;
}

const BATCH_FORMAT: RecordFormat<StoredBatch> = {
  version: 2,
  // Version 1 stored each record on its own, under its operation's id.
  upgrade: (record: QueueRecord) => ({ id: record.operation.id, records: [record] }),
};

/**
 * Stores the queue in the background, and retries until the storage accepts each change.
 *
 * The records of one task share a batch, so a reader's packet costs one write. A stored batch never
 * gains a record, so a window that rewrites it cannot drop one that another window added.
 */
export class QueueStorage {
  private readonly store: RecordStore<StoredBatch>;
  private readonly knownBatchIds = new Set<string>();
  private readonly batchesByOperationId = new Map<string, Batch>();
  private readonly changedBatches = new Set<Batch>();
  private readonly unwrittenBatches = new Map<string, StoredBatch>();
  private readonly rewriteTask = new RetryingTask(
    () => this.rewriteBatches(),
    () => this.isFailing$.next(true)
  );
  private openBatch: Batch | null = null;
  private inserts: Promise<unknown> = Promise.resolve();

  /** The storage refused a write, so some records exist only in memory. */
  readonly isFailing$ = new BehaviorSubject(false);

  constructor(parentStore: RecordStore<never>) {
    this.store = parentStore.openChild('queue', BATCH_FORMAT);
    this.rewriteTask.resume();
  }

  /** Resolves to the stored records that this instance has neither inserted nor loaded before. */
  async loadNewRecords(): Promise<QueueRecord[]> {
    const ids = (await this.store.listIds()).filter(id => !this.knownBatchIds.has(id));
    const storedBatches: StoredBatch[] = [];
    for (let start = 0; start < ids.length; start += BATCHES_PER_READ) {
      storedBatches.push(
        ...(await this.store.readMany(ids.slice(start, start + BATCHES_PER_READ)))
      );
    }
    // A concurrent load may have taken some meanwhile.
    const newBatches = storedBatches.filter(({ id }) => !this.knownBatchIds.has(id));
    for (const { id, records } of newBatches) {
      const batch = this.createBatch(id);
      records.forEach(record => this.addToBatch(batch, record));
    }
    return newBatches.flatMap(batch => batch.records);
  }

  /** Reaches the storage within this task and waits for no earlier write, as the app may close. */
  insert(record: QueueRecord): void {
    if (this.openBatch === null || this.openBatch.records.size === MAX_BATCH_SIZE) {
      const batch = this.createBatch(record.operation.id);
      this.openBatch = batch;
      const write = Promise.resolve().then(() => this.writeNewBatch(batch));
      this.inserts = this.inserts.then(() => write);
    }
    this.addToBatch(this.openBatch, record);
  }

  replace(record: QueueRecord): void {
    this.changeBatch(record.operation.id)?.records.set(record.operation.id, record);
  }

  remove(operationId: string): void {
    this.changeBatch(operationId)?.records.delete(operationId);
    this.batchesByOperationId.delete(operationId);
  }

  /** Resolves when every change is stored, or a write has failed. */
  async flush(): Promise<void> {
    await this.inserts;
    await this.rewriteTask.waitUntilIdle();
  }

  private createBatch(id: string): Batch {
    this.knownBatchIds.add(id);
    return { id, records: new Map() };
  }

  private addToBatch(batch: Batch, record: QueueRecord): void {
    batch.records.set(record.operation.id, record);
    this.batchesByOperationId.set(record.operation.id, batch);
  }

  /** Returns the operation's batch, and schedules its rewrite. */
  private changeBatch(operationId: string): Batch | undefined {
    const batch = this.batchesByOperationId.get(operationId);
    if (batch) {
      this.changedBatches.add(batch);
      this.rewriteTask.request();
    }
    return batch;
  }

  private async writeNewBatch(batch: Batch): Promise<void> {
    this.openBatch = null;
    const storedBatch = toStoredBatch(batch);
    try {
      await this.store.write(batch.id, storedBatch);
    } catch {
      this.unwrittenBatches.set(batch.id, storedBatch);
      this.rewriteTask.request();
    }
  }

  /** Follows the earlier inserts, so a crash never loses both a record and its replacement. */
  private async rewriteBatches(): Promise<void> {
    const changes = [...this.changedBatches].map(toStoredBatch);
    this.changedBatches.clear();
    await this.inserts;
    changes.forEach(batch => this.unwrittenBatches.set(batch.id, batch));

    const batches = [...this.unwrittenBatches.values()];
    const keptBatches = batches.filter(batch => batch.records.length > 0);
    const emptyIds = batches.filter(batch => batch.records.length === 0).map(batch => batch.id);
    await this.store.writeMany(keptBatches.map(batch => [batch.id, batch]));
    await this.store.removeMany(emptyIds);
    batches.forEach(batch => this.unwrittenBatches.delete(batch.id));
    emptyIds.forEach(id => this.knownBatchIds.delete(id));
    if (this.isFailing$.value) {
      this.isFailing$.next(false);
    }
  }
}

function toStoredBatch({ id, records }: Batch): StoredBatch {
  return { id, records: [...records.values()] };
}

import { Subject } from 'rxjs';
import { v7 as createUuid } from 'uuid';

import { type ApiError, isRefusal } from '@/lib/api/ApiError';
import type { RecordStore } from '@/sync/engine/recordStore';
import { RetryingTask } from '@/sync/engine/retryingTask';

import type { TagAssignment } from './model';

/** These refusals say nothing about the assignment, so it is sent again later. */
const TRANSIENT_STATUSES = [401, 429];

export interface OutboxEntry extends TagAssignment {
  /** Sorts in order of creation. */
  id: string;
  rejection?: { code: string; message: string };
  /** The asset's revision after the save. Such an entry is no longer in storage. */
  savedRevision?: number;
}

type SaveAssignment = (entry: OutboxEntry) => Promise<{ revision: number }>;

export function isPending(entry: OutboxEntry): boolean {
  return entry.rejection === undefined && entry.savedRevision === undefined;
}

function isFinalRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && !TRANSIENT_STATUSES.includes(error.status ?? 0);
}

/** Keeps each confirmed write on the device until the server has it, since a chip cannot be unwritten. */
export class TagOutbox {
  readonly changed$ = new Subject<void>();
  readonly rejected$ = new Subject<OutboxEntry>();
  // Whatever made the upload fail, the entry stays pending and the task retries.
  readonly uploadTask = new RetryingTask(
    () => this.uploadEntries(),
    () => undefined
  );
  private entriesById = new Map<string, OutboxEntry>();
  private isLoaded = false;

  constructor(
    private readonly store: RecordStore<OutboxEntry>,
    private readonly save: SaveAssignment
  ) {
    this.uploadTask.request();
  }

  /** Oldest first. */
  listEntries(): OutboxEntry[] {
    return [...this.entriesById.values()];
  }

  listPending(): OutboxEntry[] {
    return this.listEntries().filter(isPending);
  }

  /** Rejects when the storage fails. The entry is then uploaded from memory. */
  async add(assignment: TagAssignment): Promise<void> {
    const supersededIds = this.listEntries()
      .filter(
        ({ assetId, method, rejection }) =>
          rejection && assetId === assignment.assetId && method === assignment.method
      )
      .map(entry => entry.id);
    const entry = { ...assignment, id: createUuid() };
    this.putEntry(entry);
    await this.store.write(entry.id, entry).finally(() => this.uploadTask.request());
    await this.discard(supersededIds);
  }

  discard(ids: string[]): Promise<void> {
    ids.forEach(id => this.entriesById.delete(id));
    this.changed$.next();
    return this.store.removeMany(ids);
  }

  private putEntry(entry: OutboxEntry): void {
    this.entriesById.set(entry.id, entry);
    this.changed$.next();
  }

  private async loadEntries(): Promise<void> {
    const stored = (await this.store.readAll()).sort((a, b) => (a.id < b.id ? -1 : 1));
    this.entriesById = new Map([...stored, ...this.listEntries()].map(entry => [entry.id, entry]));
    this.changed$.next();
  }

  private async uploadEntries(): Promise<void> {
    if (!this.isLoaded) {
      await this.loadEntries();
      this.isLoaded = true;
    }
    for (const entry of this.listPending()) {
      await this.uploadEntry(entry);
    }
  }

  private async uploadEntry(entry: OutboxEntry): Promise<void> {
    try {
      const { revision } = await this.save(entry);
      this.putEntry({ ...entry, savedRevision: revision });
      await this.store.removeMany([entry.id]);
    } catch (error) {
      if (!isFinalRefusal(error)) {
        throw error;
      }
      const rejected = {
        ...entry,
        rejection: { code: error.problem?.code ?? '', message: error.message },
      };
      this.putEntry(rejected);
      this.rejected$.next(rejected);
      await this.store.write(entry.id, rejected);
    }
  }
}

import { Subject } from 'rxjs';

import type { Schema } from '@/lib/api/types';

import type { RecordStore } from './recordStore';

const STATE_ID = 'state';
const BULK_STOCK_ID = 'warehouse';

export type CurrentEvent = Schema<'SyncEvent'>;
type SyncState = Schema<'SyncState'>;

/** How many units of a model that is counted by quantity are in the warehouse. */
export interface BulkStock {
  model_id: string;
  name: string;
  warehouse_count: number;
}

interface StoredPickList {
  eventId: string;
  hash: string;
  pickList: Schema<'SyncPickList'>;
}

/** What starting a check offline needs: the folders, bulk stock, current events and pick lists. */
export class Catalog {
  private state: SyncState | null = null;
  private folders = new Map<string, Schema<'SyncFolder'>>();
  private readonly pickLists = new Map<string, StoredPickList>();
  private readonly pickListStore: RecordStore<StoredPickList>;
  private readonly bulkStockStore: RecordStore<BulkStock[]>;

  bulkStock: BulkStock[] = [];
  readonly changed$ = new Subject<void>();

  constructor(private readonly store: RecordStore<SyncState>) {
    this.pickListStore = store.openChild('pick-lists');
    this.bulkStockStore = store.openChild('bulk-stock');
  }

  get epoch(): string | null {
    return this.state?.sync_epoch ?? null;
  }

  get events(): CurrentEvent[] {
    return this.state?.events ?? [];
  }

  async load(): Promise<void> {
    for (const stored of await this.pickListStore.readAll()) {
      this.pickLists.set(stored.eventId, stored);
    }
    this.bulkStock = (await this.bulkStockStore.read(BULK_STOCK_ID)) ?? [];
    this.setState(await this.store.read(STATE_ID));
  }

  getEvent(id: string | null | undefined): CurrentEvent | undefined {
    return this.events.find(event => event.id === id);
  }

  getPickList(eventId: string): Schema<'SyncPickList'> | undefined {
    return this.pickLists.get(eventId)?.pickList;
  }

  /** Returns the folder and its ancestors, from the top. */
  getFolderPath(folderId: string | null | undefined): Schema<'SyncFolder'>[] {
    const folder = folderId ? this.folders.get(folderId) : undefined;
    return folder ? [...this.getFolderPath(folder.parent_id), folder] : [];
  }

  listEventsWithStalePickList(): CurrentEvent[] {
    return this.events.filter(event => this.pickLists.get(event.id)?.hash !== event.pick_list_hash);
  }

  async saveState(state: SyncState): Promise<void> {
    await this.store.write(STATE_ID, state);
    const pastEventIds = [...this.pickLists.keys()].filter(
      id => !state.events.some(event => event.id === id)
    );
    pastEventIds.forEach(id => this.pickLists.delete(id));
    this.setState(state);
    await this.pickListStore.removeMany(pastEventIds);
  }

  async savePickList(event: CurrentEvent, pickList: Schema<'SyncPickList'>): Promise<void> {
    const stored = { eventId: event.id, hash: event.pick_list_hash, pickList };
    await this.pickListStore.write(event.id, stored);
    this.pickLists.set(event.id, stored);
    this.changed$.next();
  }

  async saveBulkStock(bulkStock: BulkStock[]): Promise<void> {
    await this.bulkStockStore.write(BULK_STOCK_ID, bulkStock);
    this.bulkStock = bulkStock;
    this.changed$.next();
  }

  private setState(state: SyncState | null): void {
    this.state = state;
    this.folders = new Map(state?.folders.map(folder => [folder.id, folder]));
    this.changed$.next();
  }
}

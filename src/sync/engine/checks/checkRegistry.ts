import { Subject } from 'rxjs';

import type { CheckTarget } from '../operations';
import type { RecordStore } from '../recordStore';
import { SegmentLog } from '../segmentLog';
import { type CheckSources, CheckState } from './checkState';

/** A check that this device started, and the check of another device that it turned out to be. */
interface CheckAlias {
  id: string;
  checkId: string;
}

/** The open checks, and any other check that is on screen or has queued operations. */
export class CheckRegistry {
  private readonly states = new Map<string, CheckState>();
  private readonly aliases = new Map<string, string>();
  private readonly aliasStore: RecordStore<CheckAlias>;
  private readonly logStore: RecordStore<never>;

  readonly changed$ = new Subject<void>();

  constructor(
    store: RecordStore<never>,
    private readonly sources: CheckSources
  ) {
    this.aliasStore = store.openChild('aliases');
    this.logStore = store.openChild('logs');
    const { queue, assets, catalog } = sources;
    queue.added$.subscribe(operation => {
      if (operation.type !== 'move') {
        this.open(operation.check_id).addOperation(operation);
      }
    });
    queue.removed$.subscribe(operations => {
      for (const operation of operations) {
        if (operation.type !== 'move') {
          this.find(operation.check_id)?.removeOperation(operation);
        }
      }
    });
    assets.changed$.subscribe(ids => this.states.forEach(state => state.refreshAssets(ids)));
    catalog.changed$.subscribe(() => this.states.forEach(state => state.refreshPrediction()));
  }

  /** Precedes the loading of the queue, whose operations can name a check by an alias. */
  async loadAliases(): Promise<void> {
    for (const { id, checkId } of await this.aliasStore.readAll()) {
      this.aliases.set(id, checkId);
    }
  }

  /** Loads the smallest first, so that a large inventory does not delay a dispatch. */
  async loadReplicas(): Promise<void> {
    const segmentCounts = new Map<string, number>();
    for (const segmentId of await this.logStore.listIds()) {
      const id = segmentId.replace(/\/.*/, '');
      segmentCounts.set(id, (segmentCounts.get(id) ?? 0) + 1);
    }
    for (const [id] of [...segmentCounts].sort((a, b) => a[1] - b[1])) {
      await this.open(id).load();
    }
  }

  list(): CheckState[] {
    return [...this.states.values()];
  }

  listOpen(): CheckState[] {
    return this.list().filter(state => state.header?.status === 'open' && !state.isNotFound);
  }

  /** Lists the items of as many open checks as fit within `maxCount`, the smallest checks first. */
  listOpenItemKeys(maxCount: number): string[] {
    const tallies = this.listOpen().map(state => state.tally);
    let keys: string[] = [];
    for (const tally of tallies.sort((a, b) => a.size - b.size)) {
      if (keys.length + tally.size <= maxCount) {
        keys = [...keys, ...tally.iterateKeys()];
      }
    }
    return keys;
  }

  find(id: string): CheckState | undefined {
    return this.states.get(this.aliases.get(id) ?? id);
  }

  findOpen({ kind, event_id = null, folder_id = null }: CheckTarget): CheckState | undefined {
    return this.listOpen().find(
      ({ header }) =>
        header?.kind === kind && header.event_id === event_id && header.folder_id === folder_id
    );
  }

  /** Returns the check's state, which is empty when the device has not loaded it. */
  open(id: string): CheckState {
    return this.find(id) ?? this.create(this.aliases.get(id) ?? id);
  }

  /** Moves the operations of `state` to `survivor`, which takes over its id. */
  async merge(state: CheckState, survivor: CheckState): Promise<void> {
    await this.aliasStore.write(state.id, { id: state.id, checkId: survivor.id });
    this.aliases.set(state.id, survivor.id);
    this.states.delete(state.id);
    for (const operation of this.sources.queue.iterateActive()) {
      if (operation.type !== 'move' && operation.check_id === state.id) {
        survivor.addOperation(operation);
      }
    }
    this.changed$.next();
  }

  async remove(state: CheckState): Promise<void> {
    const aliasIds = [...this.aliases].flatMap(([id, checkId]) =>
      checkId === state.id ? [id] : []
    );
    aliasIds.forEach(id => this.aliases.delete(id));
    this.states.delete(state.id);
    this.changed$.next();
    await state.replica.clear();
    await this.aliasStore.removeMany(aliasIds);
  }

  private create(id: string): CheckState {
    const state = new CheckState(id, new SegmentLog(this.logStore.openChild(id)), this.sources);
    state.changed$.subscribe(() => this.changed$.next());
    this.states.set(id, state);
    return state;
  }
}

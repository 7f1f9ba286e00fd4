import { BehaviorSubject } from 'rxjs';

import type { ApiClient } from '@/lib/api/ApiClient';
import { ApiError, hasErrorCode } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import type { QueryOf, Schema } from '@/lib/api/types';

import { listBulkStock } from '../api/bulkStock.api';
import type { AssetReplica } from './assetReplica';
import type { Catalog } from './catalog';
import type { CheckRegistry } from './checks/checkRegistry';
import type { CheckState } from './checks/checkState';
import type { OperationQueue } from './operationQueue';
import type { RecordStore } from './recordStore';
import type { ServerClock } from './serverClock';

const COMPLETION_ID = 'is-complete';
/** Every start waits for the pinned assets, so a larger check waits for the whole index instead. */
const MAX_PINNED_COUNT = 20_000;

const CATALOG_TOPICS = new Set<Schema<'Topic'>>([
  'check.finished',
  'check.updated',
  'event.updated',
  'folder.updated',
  'model.updated',
  'pick_list.updated',
]);

interface DownloaderDependencies {
  api: ApiClient;
  clock: ServerClock;
  queue: OperationQueue;
  catalog: Catalog;
  assets: AssetReplica;
  checks: CheckRegistry;
  store: RecordStore<boolean>;
}

/** Brings the stale parts of the device's copy up to date. */
export class Downloader {
  private isCatalogStale = true;
  private areAssetsStale = true;
  private areAllChecksStale = true;
  /** The revision that each stale check has to reach, by its id. */
  private readonly staleCheckRevisions = new Map<string, number>();

  /** Whether the device has held every asset and open check at some time. */
  readonly isComplete$ = new BehaviorSubject(false);
  /** The request that failed the last download, or `null`. */
  readonly error$ = new BehaviorSubject<ApiError | null>(null);
  /** How many assets the first download has to fetch. */
  totalAssetCount: number | null = null;

  constructor(private readonly dependencies: DownloaderDependencies) {}

  async load(): Promise<void> {
    this.isComplete$.next((await this.dependencies.store.read(COMPLETION_ID)) ?? false);
  }

  invalidateAll(): void {
    this.isCatalogStale = true;
    this.invalidateAssets();
  }

  /** What a check expects follows from assets, so the checks become stale too. */
  invalidateAssets(): void {
    this.areAssetsStale = true;
    this.areAllChecksStale = true;
  }

  /** A scan is announced by both its answer and the socket, and `revision` saves the second fetch. */
  invalidateCheck(id: string, revision: number = Infinity): void {
    this.staleCheckRevisions.set(id, Math.max(revision, this.staleCheckRevisions.get(id) ?? 0));
  }

  invalidateTopic({ type, ids, revision }: Schema<'Change'>): void {
    if (type === 'scan.added') {
      ids.forEach(id => this.invalidateCheck(id, revision));
    } else if (type === 'asset.updated') {
      this.invalidateAssets();
    } else if (CATALOG_TOPICS.has(type)) {
      this.invalidateAll();
    }
  }

  async downloadChanges(signal: AbortSignal): Promise<void> {
    const { assets, checks } = this.dependencies;
    try {
      if (this.isCatalogStale) {
        this.isCatalogStale = false;
        await this.downloadCatalog(signal);
      }
      const { areAssetsStale } = this;
      if (areAssetsStale) {
        this.areAssetsStale = false;
        await this.downloadAssets(signal);
      }
      await this.downloadStaleChecks(signal);
      if (areAssetsStale) {
        await assets.pinAssets(checks.listOpenItemKeys(MAX_PINNED_COUNT));
      }
      await this.downloadPickLists(signal);
      await this.setComplete(true);
      this.error$.next(null);
    } catch (error) {
      this.invalidateAll();
      this.error$.next(error instanceof ApiError ? error : null);
      throw error;
    }
  }

  private async downloadCatalog(signal: AbortSignal): Promise<void> {
    const { api, clock, catalog, assets, checks, queue } = this.dependencies;
    const state = await api.get('/sync/state', { signal });
    await clock.synchronize(state.server_time);
    if (state.sync_epoch !== catalog.epoch) {
      // The database was restored from a backup, so stored revisions no longer mean the same.
      await this.setComplete(false);
      await assets.clear();
      await Promise.all(checks.list().map(check => check.clear()));
      queue.resetAcknowledgements();
      this.invalidateAssets();
    }
    await catalog.saveState(state);
    state.open_check_ids.forEach(id => checks.open(id));
    await catalog.saveBulkStock(await listBulkStock(api, signal));
  }

  private async downloadAssets(signal: AbortSignal): Promise<void> {
    const { api, assets, catalog, queue } = this.dependencies;
    const fetchPage = (query: QueryOf<'/assets/changes'>): Promise<Schema<'AssetChangePage'>> =>
      api.get('/assets/changes', { query: { ...query, limit: LIMITS.PageSize.max }, signal });
    let request: Promise<Schema<'AssetChangePage'>> | null = fetchPage(assets.getNextQuery());
    while (request !== null) {
      const page: Schema<'AssetChangePage'> = await request;
      if (page.sync_epoch !== catalog.epoch) {
        await this.downloadCatalog(signal);
        return this.downloadAssets(signal);
      }
      if (page.next_cursor !== null && !this.isComplete$.value && this.totalAssetCount === null) {
        this.totalAssetCount = (await api.get('/assets/counts', { signal })).total;
      }
      // The next page downloads while this one is stored. The next iteration throws its error.
      request = page.next_cursor === null ? null : fetchPage({ cursor: page.next_cursor });
      request?.catch(() => undefined);
      await assets.applyPage(page);
    }
    queue.retire((operation, revision) => operation.type === 'move' && revision <= assets.revision);
  }

  private async downloadStaleChecks(signal: AbortSignal): Promise<void> {
    const { checks, queue } = this.dependencies;
    const staleChecks = this.areAllChecksStale
      ? checks.list()
      : [...this.staleCheckRevisions].flatMap(([id, revision]) => {
          const check = checks.find(id);
          return check && check.replica.revision < revision ? [check] : [];
        });
    this.areAllChecksStale = false;
    this.staleCheckRevisions.clear();
    for (const check of new Set(staleChecks)) {
      await this.downloadCheck(check, signal);
    }
    queue.retire((operation, revision) => {
      const check = operation.type === 'move' ? undefined : checks.find(operation.check_id);
      return check !== undefined && (check.isNotFound || revision <= check.replica.revision);
    });
  }

  /** The answer to a pending operation makes its check stale again, so skipping loses nothing. */
  private async downloadCheck(check: CheckState, signal: AbortSignal): Promise<void> {
    const { checks } = this.dependencies;
    const afterRevision = check.replica.revision;
    let cursor: string | undefined;
    do {
      const page = check.hasPending('start')
        ? null
        : await this.fetchCheckPage(check, { after_revision: afterRevision, cursor }, signal);
      // The page may or may not include an unanswered bulk count, which would then count twice.
      if (page === null || check.hasPending('bulk_count')) {
        return;
      }
      if (page.check.id !== check.id) {
        const survivor = checks.open(page.check.id);
        await this.downloadCheck(survivor, signal);
        return checks.merge(check, survivor);
      }
      await check.applyPage(page);
      cursor = page.next_cursor ?? undefined;
    } while (cursor !== undefined);
  }

  private async fetchCheckPage(
    check: CheckState,
    query: { after_revision: number; cursor?: string },
    signal: AbortSignal
  ): Promise<Schema<'CheckChanges'> | null> {
    const path = { id: check.id };
    const page = await this.dependencies.api
      .get('/checks/{id}/changes', { path, query, signal })
      .catch(error => (hasErrorCode(error, 'not_found') ? null : Promise.reject(error)));
    check.isNotFound = page === null;
    check.changed$.next();
    return page;
  }

  private async downloadPickLists(signal: AbortSignal): Promise<void> {
    const { api, catalog } = this.dependencies;
    for (const event of catalog.listEventsWithStalePickList()) {
      const path = { event_id: event.id };
      await catalog.savePickList(
        event,
        await api.get('/sync/pick-lists/{event_id}', { path, signal })
      );
    }
  }

  private async setComplete(isComplete: boolean): Promise<void> {
    if (this.isComplete$.value !== isComplete) {
      await this.dependencies.store.write(COMPLETION_ID, isComplete);
      this.isComplete$.next(isComplete);
    }
  }
}

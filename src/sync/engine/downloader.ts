import { BehaviorSubject } from 'rxjs';

import type { ApiClient } from '@/lib/api/ApiClient';
import { hasErrorCode } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

import type { AssetReplica } from './assetReplica';
import type { Catalog } from './catalog';
import type { CheckRegistry } from './checks/checkRegistry';
import type { CheckState } from './checks/checkState';
import type { OperationQueue } from './operationQueue';
import type { RecordStore } from './recordStore';
import type { ServerClock } from './serverClock';

const COMPLETION_ID = 'is-complete';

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
  private readonly staleCheckIds = new Set<string>();

  /** Whether the device has held every asset and open check at some time. */
  readonly isComplete$ = new BehaviorSubject(false);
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

  invalidateCheck(id: string): void {
    this.staleCheckIds.add(id);
  }

  invalidateTopic({ type, ids }: Schema<'Change'>): void {
    if (type === 'scan.added') {
      ids.forEach(id => this.invalidateCheck(id));
    } else if (type === 'asset.updated') {
      this.invalidateAssets();
    } else if (CATALOG_TOPICS.has(type)) {
      this.invalidateAll();
    }
  }

  async downloadChanges(signal: AbortSignal): Promise<void> {
    try {
      if (this.isCatalogStale) {
        this.isCatalogStale = false;
        await this.downloadCatalog(signal);
      }
      if (this.areAssetsStale) {
        this.areAssetsStale = false;
        await this.downloadAssets(signal);
      }
      await this.downloadStaleChecks(signal);
      await this.downloadPickLists(signal);
      await this.setComplete(true);
    } catch (error) {
      this.invalidateAll();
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
  }

  private async downloadAssets(signal: AbortSignal): Promise<void> {
    const { api, assets, catalog, queue } = this.dependencies;
    let page: Schema<'AssetChangePage'>;
    do {
      const query = { ...assets.getNextQuery(), limit: LIMITS.PageSize.max };
      page = await api.get('/assets/changes', { query, signal });
      if (page.sync_epoch !== catalog.epoch) {
        await this.downloadCatalog(signal);
        return this.downloadAssets(signal);
      }
      if (page.next_cursor !== null && !this.isComplete$.value && this.totalAssetCount === null) {
        this.totalAssetCount = (await api.get('/assets/counts', { signal })).total;
      }
      await assets.applyPage(page);
    } while (page.next_cursor !== null);
    queue.retire((operation, revision) => operation.type === 'move' && revision <= assets.revision);
  }

  private async downloadStaleChecks(signal: AbortSignal): Promise<void> {
    const { checks, queue } = this.dependencies;
    const staleChecks = this.areAllChecksStale
      ? checks.list()
      : [...this.staleCheckIds].flatMap(id => checks.find(id) ?? []);
    this.areAllChecksStale = false;
    this.staleCheckIds.clear();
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

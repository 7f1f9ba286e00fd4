import {
  BehaviorSubject,
  EMPTY,
  filter,
  first,
  merge,
  type Observable,
  Subject,
  Subscription,
  switchMap,
} from 'rxjs';
import { v7 as createUuid } from 'uuid';

import type { ApiClient } from '@/lib/api/ApiClient';
import { ApiError, isUnreachable } from '@/lib/api/ApiError';
import type { Schema } from '@/lib/api/types';
import type { ConnectivityPort } from '@/lib/ports/connectivity.port';
import type { SocketPort } from '@/lib/ports/socket.port';
import type { StoragePort } from '@/lib/ports/storage.port';
import { CACHE_KEY_PREFIX, DURABLE_KEY_PREFIX } from '@/lib/workspace';

import { AssetIndex } from './assetIndex';
import { AssetReplica } from './assetReplica';
import { Catalog } from './catalog';
import { CheckActions } from './checks/checkActions';
import { CheckPresence } from './checks/checkPresence';
import { CheckRegistry } from './checks/checkRegistry';
import { Downloader } from './downloader';
import { observeSocket, type SocketEvent } from './liveSocket';
import { OperationQueue } from './operationQueue';
import type { MoveOperation, Operation, Unstamped } from './operations';
import { PinnedAssets } from './pinnedAssets';
import { QueueStorage } from './queueStorage';
import { RecordStore } from './recordStore';
import { RetryingTask } from './retryingTask';
import { SegmentLog } from './segmentLog';
import { ServerClock } from './serverClock';
import { type Answer, Uploader } from './uploader';

/** A reader that never pauses would otherwise fill the thread with requests of a few scans each. */
const MIN_UPLOAD_INTERVAL_MS = 200;
const MIN_DOWNLOAD_INTERVAL_MS = 100;

export interface SyncDependencies {
  userId: string;
  companyId: string;
  api: ApiClient;
  storage: StoragePort;
  connectivity: ConnectivityPort;
  openSocket: SocketPort;
  /** Returns the device's time in milliseconds, which may be wrong. */
  getDeviceTime(): number;
  getDeviceId(): Promise<string>;
}

export interface SyncStatus {
  isOnline: boolean;
  pendingCount: number;
  rejectedCount: number;
  /** The storage refused a write, so some work exists only in memory. */
  isStorageFailing: boolean;
  /** `loading` reads the storage, and `downloading` is the first sync. */
  phase: 'loading' | 'downloading' | 'ready';
  /** Why the last download failed, until one succeeds. */
  downloadError: ApiError | null;
  loadedAssetCount: number;
  totalAssetCount: number | null;
}

export type MoveTarget = Omit<Unstamped<MoveOperation>, 'type' | 'asset_id'>;

/**
 * One user's offline copy of one company, and the queue of their changes. Reads and commands are
 * synchronous; the network catches up behind them.
 */
export class SyncEngine {
  readonly queue: OperationQueue;
  readonly assets: AssetIndex;
  readonly catalog: Catalog;
  readonly checks: CheckRegistry;
  readonly checkActions: CheckActions;
  readonly checkPresence: CheckPresence;
  readonly uploader: Uploader;
  /** Emits when `getStatus` may return something new. */
  readonly statusChanged$: Observable<unknown>;
  /** Emits the topic of each change on the server, or `null` when anything may have changed. */
  readonly serverChanged$ = new Subject<Schema<'Topic'> | null>();

  private readonly clock: ServerClock;
  private readonly pinnedAssets: PinnedAssets;
  private readonly assetReplica: AssetReplica;
  private readonly downloader: Downloader;
  private readonly uploadTask: RetryingTask;
  private readonly downloadTask: RetryingTask;
  private readonly isOnline$ = new BehaviorSubject(true);
  private readonly isLoaded$ = new BehaviorSubject(false);
  private loading: Promise<void> | null = null;
  private session = Subscription.EMPTY;
  private downloadAbort = new AbortController();
  private hasCacheFailed = false;
  /** The revision up to which no socket message was missed, or `null` while disconnected. */
  private socketRevision: number | null = null;

  constructor(private readonly dependencies: SyncDependencies) {
    const { userId, companyId, api, storage, getDeviceTime, getDeviceId } = dependencies;
    const scope = `${userId}:${companyId}:sync/`;
    const durable = new RecordStore<never>(storage, DURABLE_KEY_PREFIX + scope);
    const cache = new RecordStore<never>(storage, CACHE_KEY_PREFIX + scope);

    const queue = new OperationQueue(new QueueStorage(durable));
    const assets = new AssetIndex(queue);
    const catalog = new Catalog(cache.openChild('catalog'));
    const checks = new CheckRegistry(cache.openChild('checks'), { assets, catalog, queue });
    this.queue = queue;
    this.assets = assets;
    this.catalog = catalog;
    this.checks = checks;
    this.clock = new ServerClock(getDeviceTime, durable.openChild('clock'));
    this.pinnedAssets = new PinnedAssets(new SegmentLog(cache.openChild('pinned-assets')));
    this.assetReplica = new AssetReplica(
      assets,
      new SegmentLog(cache.openChild('assets')),
      this.pinnedAssets
    );
    this.uploader = new Uploader(api, getDeviceId, queue);
    this.downloader = new Downloader({
      api,
      queue,
      catalog,
      checks,
      clock: this.clock,
      assets: this.assetReplica,
      store: cache.openChild('download'),
    });
    this.checkActions = new CheckActions(this, api);
    this.checkPresence = new CheckPresence(this, api, getDeviceId);

    const reportError = (error: unknown): void => this.reportError(error);
    this.uploadTask = new RetryingTask(
      () => this.uploadBatch(),
      reportError,
      MIN_UPLOAD_INTERVAL_MS
    );
    this.downloadTask = new RetryingTask(
      () => this.downloadChanges(),
      reportError,
      MIN_DOWNLOAD_INTERVAL_MS
    );
    queue.changed$
      .pipe(filter(() => queue.pendingCount > 0))
      .subscribe(() => this.uploadTask.request());
    this.uploader.answered$.subscribe(answer => this.handleAnswer(answer));
    this.uploader.rejected$.subscribe(() => this.serverChanged$.next(null));
    this.statusChanged$ = merge(
      queue.changed$,
      assets.changed$,
      this.isOnline$,
      this.isLoaded$,
      this.downloader.isComplete$,
      this.downloader.error$
    );
  }

  /** Resolves when the stored data is in memory. Synchronisation then runs until `stop`. */
  async start(): Promise<void> {
    const session = new Subscription(() => this.pauseTasks());
    this.session = session;
    await (this.loading ??= this.load());
    if (!session.closed) {
      const socketEvents$ = this.dependencies.connectivity.isConnected$.pipe(
        switchMap(isConnected => this.handleConnectivity(isConnected))
      );
      session.add(socketEvents$.subscribe(event => this.handleSocketEvent(event)));
    }
  }

  /** Resolves when the requests in flight have ended and the queue is stored. */
  async stop(): Promise<void> {
    this.session.unsubscribe();
    await this.waitUntilIdle();
  }

  getStatus(): SyncStatus {
    const loadedPhase = this.downloader.isComplete$.value ? 'ready' : 'downloading';
    return {
      isOnline: this.isOnline$.value,
      pendingCount: this.queue.pendingCount,
      rejectedCount: this.queue.rejectedCount,
      isStorageFailing: this.queue.isStorageFailing || this.hasCacheFailed,
      phase: this.isLoaded$.value ? loadedPhase : 'loading',
      downloadError: this.downloader.error$.value,
      loadedAssetCount: this.assets.records.size,
      totalAssetCount: this.downloader.totalAssetCount,
    };
  }

  /** Whether an unknown tag can no longer be one that is still loading. */
  isReady(): boolean {
    return (
      this.isLoaded$.value &&
      (this.downloader.isComplete$.value || !this.isOnline$.value || this.hasCacheFailed)
    );
  }

  /** Emits once, as soon as `isReady` holds. */
  waitUntilReady(): Observable<unknown> {
    return merge(this.isLoaded$, this.downloader.isComplete$, this.isOnline$).pipe(
      first(() => this.isReady())
    );
  }

  /** Whether the check can classify the tag before `isReady`, with the result it would have then. */
  canScanWhileLoading(checkId: string, tagValue: string): boolean {
    const asset = this.assets.resolveTag(tagValue);
    return (
      this.checks.find(checkId)?.isRestored === true &&
      asset !== undefined &&
      this.pinnedAssets.has(asset.id) &&
      !this.assets.mayMoveWithCase(asset)
    );
  }

  /** Sends and fetches now. Resolves when both are done or have failed; see `getStatus`. */
  async synchronize(): Promise<void> {
    await this.loading;
    this.catchUp();
    this.uploadTask.retryNow();
    this.downloadTask.retryNow();
    await this.waitUntilIdle();
  }

  /** Fetches the check's changes, unless the device's copy has reached `revision`. */
  refreshCheck(id: string, revision?: number): void {
    this.downloader.invalidateCheck(id, revision);
    this.downloadTask.request();
  }

  /** Queues a move of each asset. A case takes its contents. */
  moveAssets(assetIds: string[], target: MoveTarget): void {
    assetIds.forEach(id => this.enqueue({ ...target, type: 'move', asset_id: id }));
  }

  enqueue(operation: Unstamped<Operation>): void {
    this.queue.append({ ...operation, id: createUuid(), at: this.clock.getTimestamp() });
  }

  private async load(): Promise<void> {
    try {
      await Promise.all([this.clock.load(), this.catalog.load(), this.checks.loadAliases()]);
      await this.queue.load();
      await this.assetReplica.loadPinned();
      await this.checks.loadReplicas();
      await this.assetReplica.load();
      await this.downloader.load();
    } catch (error) {
      // The catch-up replaces the copy, and the first heartbeat loads the queue again.
      this.reportError(error);
    }
    this.isLoaded$.next(true);
  }

  private async waitUntilIdle(): Promise<void> {
    await this.uploadTask.waitUntilIdle();
    await this.downloadTask.waitUntilIdle();
    await this.queue.flush();
  }

  private pauseTasks(): void {
    this.uploadTask.pause();
    this.downloadTask.pause();
    this.downloadAbort.abort();
    this.socketRevision = null;
  }

  private handleConnectivity(isConnected: boolean): Observable<SocketEvent> {
    if (!isConnected) {
      this.pauseTasks();
      this.isOnline$.next(false);
      return EMPTY;
    }
    this.downloadAbort = new AbortController();
    this.catchUp();
    this.uploadTask.resume();
    this.downloadTask.resume();
    const { api, companyId, openSocket } = this.dependencies;
    const url = `${api.options.serverUrl.replace(/^http/, 'ws')}/ws?company=${companyId}`;
    return observeSocket({ openSocket: () => openSocket(url), tokens: api.options.tokens });
  }

  private handleSocketEvent(event: SocketEvent): void {
    switch (event.type) {
      case 'heartbeat':
        this.handleHeartbeat(event);
        break;
      case 'access_lost':
        this.serverChanged$.next(null);
        break;
      case 'disconnected':
        // The requests tell whether the device is offline, and replace a socket that a proxy blocks.
        this.socketRevision = null;
        this.catchUp();
        break;
      default:
        if (this.socketRevision !== null && event.revision === this.socketRevision + 1) {
          this.socketRevision = event.revision;
        }
        this.downloader.invalidateTopic(event);
        this.downloadTask.request();
        this.serverChanged$.next(event.type);
    }
  }

  private handleHeartbeat({ revision, sync_epoch, server_time }: Schema<'StatusMessage'>): void {
    this.clock.synchronize(server_time).catch(error => this.reportError(error));
    if (revision !== this.socketRevision || sync_epoch !== this.catalog.epoch) {
      this.catchUp();
      this.uploadTask.retryNow();
      this.downloadTask.retryNow();
      this.serverChanged$.next(null);
    }
    if (this.socketRevision === null) {
      this.queue.load().catch(error => this.reportError(error));
    }
    this.socketRevision = revision;
  }

  private catchUp(): void {
    this.downloader.invalidateAll();
    this.downloadTask.request();
  }

  private handleAnswer({ operation, revision }: Answer): void {
    if (operation.type === 'move') {
      this.downloader.invalidateAssets();
      this.downloadTask.request();
    } else {
      this.checkPresence.handleAnswer(operation);
      this.refreshCheck(operation.check_id, revision);
    }
  }

  private async uploadBatch(): Promise<void> {
    if (await this.uploader.sendNextBatch()) {
      this.setOnline();
    }
  }

  private async downloadChanges(): Promise<void> {
    await this.downloader.downloadChanges(this.downloadAbort.signal);
    await this.checkPresence.releaseIdleChecks();
    this.hasCacheFailed = false;
    this.setOnline();
  }

  private setOnline(): void {
    if (!this.isOnline$.value && !this.downloadAbort.signal.aborted) {
      this.isOnline$.next(true);
      this.serverChanged$.next(null);
    }
  }

  private reportError(error: unknown): void {
    this.hasCacheFailed ||= !(error instanceof ApiError);
    this.isOnline$.next(this.isOnline$.value && !isUnreachable(error));
    if (isUnreachable(error)) {
      // Only a request can prove that the server is back.
      this.catchUp();
    }
  }
}

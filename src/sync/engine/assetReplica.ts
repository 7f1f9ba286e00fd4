import type { QueryOf, Schema } from '@/lib/api/types';

import type { AssetIndex } from './assetIndex';
import type { IndexedAsset } from './model';
import type { PinnedAssets } from './pinnedAssets';
import { NO_REVISION, type SegmentLog } from './segmentLog';
import { yieldToEventLoop } from './timeSlicing';

/** Indexing a whole page in one task would delay a scan on a slow phone. */
const ASSETS_PER_TASK = 250;

/** Keeps the asset index, and its stored copy, up to date with the server's change feed. */
export class AssetReplica {
  /** The index holds every change up to this revision, and so does the storage. */
  revision = NO_REVISION;
  /** The next page of a catch-up in progress. */
  private cursor: string | null = null;

  constructor(
    private readonly index: AssetIndex,
    private readonly log: SegmentLog<IndexedAsset>,
    private readonly pinned: PinnedAssets
  ) {}

  /** Precedes `load`, which takes time in proportion to the company. */
  async loadPinned(): Promise<void> {
    await this.indexAssets(await this.pinned.load());
  }

  async load(): Promise<void> {
    this.revision = await this.log.load(rows => this.index.applyChanges(rows));
  }

  getNextQuery(): QueryOf<'/assets/changes'> {
    return this.cursor === null ? { since_revision: this.revision } : { cursor: this.cursor };
  }

  async applyPage({ items, next_cursor, revision }: Schema<'AssetChangePage'>): Promise<void> {
    // The next page can continue the revision of this page's last row.
    const lastRevision = items[items.length - 1]?.revision ?? revision;
    const toRevision = Math.max(this.revision, next_cursor === null ? revision : lastRevision - 1);
    await this.indexAssets(items);
    await this.pinned.applyChanges(items);
    await this.log.append({ fromRevision: this.revision, toRevision, rows: items });
    this.revision = toRevision;
    this.cursor = next_cursor;
    if (next_cursor === null) {
      await this.log.compact(this.index.records, toRevision);
    }
  }

  /** Makes the assets `ids` the first to load at the next start. */
  pinAssets(ids: string[]): Promise<void> {
    return this.pinned.pin(ids.flatMap(id => this.index.records.get(id) ?? []));
  }

  async clear(): Promise<void> {
    await this.pinned.clear();
    await this.log.clear();
    this.revision = NO_REVISION;
    this.cursor = null;
    this.index.clear();
  }

  private async indexAssets(assets: IndexedAsset[]): Promise<void> {
    for (let start = 0; start < assets.length; start += ASSETS_PER_TASK) {
      if (start > 0) {
        await yieldToEventLoop();
      }
      this.index.applyChanges(assets.slice(start, start + ASSETS_PER_TASK));
    }
  }
}

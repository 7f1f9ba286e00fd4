import type { IndexedAsset } from './model';
import { NO_REVISION, type SegmentLog } from './segmentLog';

/**
 * A second stored copy of a few assets, which loads long before the whole company does. It is
 * written before the main copy, so it never holds an older version than that one.
 */
export class PinnedAssets {
  private readonly assets = new Map<string, IndexedAsset>();

  constructor(private readonly log: SegmentLog<IndexedAsset>) {}

  has(id: string): boolean {
    return this.assets.has(id);
  }

  async load(): Promise<IndexedAsset[]> {
    await this.log.load(rows =>
      rows.filter(row => this.isNewer(row)).forEach(row => this.put(row))
    );
    return [...this.assets.values()];
  }

  /** Stores the changes that concern a pinned asset. */
  async applyChanges(changes: IndexedAsset[]): Promise<void> {
    await this.save(changes.filter(change => this.has(change.id)));
  }

  /** Pins `assets`. Those pinned earlier stay until they are the majority. */
  async pin(assets: IndexedAsset[]): Promise<void> {
    if (this.assets.size > 2 * assets.length) {
      await this.clear();
    }
    await this.save(assets);
  }

  async clear(): Promise<void> {
    await this.log.clear();
    this.assets.clear();
  }

  private async save(assets: IndexedAsset[]): Promise<void> {
    const rows = assets.filter(asset => this.isNewer(asset));
    if (rows.length > 0) {
      // The copy is never complete up to a revision, so its segments cover none.
      await this.log.append({ fromRevision: NO_REVISION, toRevision: NO_REVISION, rows });
      rows.forEach(row => this.put(row));
      await this.log.compact(this.assets, NO_REVISION);
    }
  }

  private isNewer({ id, revision }: IndexedAsset): boolean {
    return revision > (this.assets.get(id)?.revision ?? NO_REVISION);
  }

  private put(asset: IndexedAsset): void {
    this.assets.set(asset.id, asset);
  }
}

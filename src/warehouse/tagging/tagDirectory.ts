import type { AssetIndex } from '@/sync/engine/assetIndex';
import type { IndexedAsset } from '@/sync/engine/model';

import type { Tag, TagMethod } from './model';
import type { OutboxEntry } from './tagOutbox';

export type AssetSource = Pick<AssetIndex, 'getAsset' | 'iterateAssets'>;

function getStoredTag(asset: IndexedAsset, method: TagMethod): Tag | null {
  const value = method === 'rfid' ? asset.rfid_epc : asset.nfc_uid;
  return value ? { value, tid: method === 'rfid' ? (asset.rfid_tid ?? null) : null } : null;
}

/** Blank tags can share an EPC, so the TID decides whenever both tags have one. */
export function isSameChip(first: Tag, second: Tag): boolean {
  return first.tid !== null && second.tid !== null
    ? first.tid === second.tid
    : first.value === second.value;
}

/** Which asset has which tag of one method: the index, with the writes that it lacks over it. */
export class TagDirectory {
  private readonly unindexedTags = new Map<string, Tag | null>();

  constructor(
    private readonly assets: AssetSource,
    entries: OutboxEntry[],
    private readonly method: TagMethod
  ) {
    for (const entry of entries) {
      const indexedRevision = assets.getAsset(entry.assetId)?.revision ?? 0;
      const isIndexed = indexedRevision >= (entry.savedRevision ?? Infinity);
      if (entry.method === method && entry.rejection === undefined && !isIndexed) {
        this.unindexedTags.set(entry.assetId, entry.tag);
      }
    }
  }

  getTag(asset: IndexedAsset): Tag | null {
    const tag = this.unindexedTags.get(asset.id);
    return tag === undefined ? getStoredTag(asset, this.method) : tag;
  }

  /** Returns an asset other than `assetId` whose tag satisfies `matches`. */
  findHolder(assetId: string, matches: (tag: Tag) => boolean): IndexedAsset | undefined {
    for (const asset of this.assets.iterateAssets()) {
      const tag = this.getTag(asset);
      if (tag !== null && asset.id !== assetId && matches(tag)) {
        return asset;
      }
    }
    return undefined;
  }
}

import type { IndexedAsset } from './model';
import { normalizeCode, normalizeHexTag, parseLabelLink } from './tags';

/** Assets by a value that one asset holds at a time. */
class UniqueKey {
  private readonly assets = new Map<string, IndexedAsset>();

  get(key: string): IndexedAsset | undefined {
    return this.assets.get(key);
  }

  /** A value can pass from one asset to another, and the two changes arrive in either order. */
  add(key: string | null | undefined, asset: IndexedAsset): void {
    if (key && (this.assets.get(key)?.revision ?? -1) <= asset.revision) {
      this.assets.set(key, asset);
    }
  }

  remove(key: string | null | undefined, asset: IndexedAsset): void {
    if (key && this.assets.get(key) === asset) {
      this.assets.delete(key);
    }
  }
}

/** Asset ids by a value that many assets share. */
class GroupKey {
  private readonly groups = new Map<string, Set<string>>();

  get(key: string): Iterable<string> {
    return this.groups.get(key) ?? [];
  }

  add(key: string | null | undefined, { id }: IndexedAsset): void {
    if (key) {
      this.groups.set(key, (this.groups.get(key) ?? new Set<string>()).add(id));
    }
  }

  remove(key: string | null | undefined, { id }: IndexedAsset): void {
    if (key) {
      this.groups.get(key)?.delete(id);
    }
  }
}

/** The server's assets in memory. Every lookup takes constant time. */
export class AssetTable {
  /** Includes deleted assets, so that an older stored version cannot bring one back. */
  readonly records = new Map<string, IndexedAsset>();
  private readonly byCode = new UniqueKey();
  private readonly byEpc = new UniqueKey();
  private readonly byNfcUid = new UniqueKey();
  private readonly byCase = new GroupKey();
  private readonly byEvent = new GroupKey();

  get(id: string): IndexedAsset | undefined {
    const asset = this.records.get(id);
    return asset?.is_deleted ? undefined : asset;
  }

  /** Tries a label link, a code, an EPC and an NFC UID, in the same order as the server. */
  resolveTag(tagValue: string): IndexedAsset | undefined {
    const linkedId = parseLabelLink(tagValue);
    const hexTag = normalizeHexTag(tagValue);
    return (
      (linkedId === null ? undefined : this.get(linkedId)) ??
      this.byCode.get(normalizeCode(tagValue)) ??
      this.byEpc.get(hexTag) ??
      this.byNfcUid.get(hexTag)
    );
  }

  getIdsInCase(caseId: string): Iterable<string> {
    return this.byCase.get(caseId);
  }

  getIdsAtEvent(eventId: string): Iterable<string> {
    return this.byEvent.get(eventId);
  }

  /** Keeps the version with the higher revision. Returns whether that is `asset`. */
  put(asset: IndexedAsset): boolean {
    const previous = this.records.get(asset.id);
    if (previous !== undefined) {
      if (previous.revision >= asset.revision) {
        return false;
      }
      this.updateKeys('remove', previous);
    }
    this.records.set(asset.id, asset);
    if (!asset.is_deleted) {
      this.updateKeys('add', asset);
    }
    return true;
  }

  private updateKeys(action: 'add' | 'remove', asset: IndexedAsset): void {
    this.byCode[action](normalizeCode(asset.code), asset);
    this.byEpc[action](asset.rfid_epc, asset);
    this.byNfcUid[action](asset.nfc_uid, asset);
    this.byCase[action](asset.parent_case_id, asset);
    this.byEvent[action](asset.current_event_id, asset);
  }
}

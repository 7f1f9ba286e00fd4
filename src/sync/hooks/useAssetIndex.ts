import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { AssetIndex } from '../engine/assetIndex';
import type { IndexedAsset } from '../engine/model';
import { type AssetSearch, searchAssets } from '../engine/searchAssets';
import type { MoveTarget } from '../engine/syncEngine';
import { useRenderOnChange } from './useRenderOnChange';
import { useSyncEngine } from './useSyncEngine';

/** Returns the index, and renders the component when any asset changes. */
export function useAssetIndex(): AssetIndex {
  const { assets } = useSyncEngine();
  useRenderOnChange(assets.changed$);
  return assets;
}

/** The asset with this device's queued moves applied. */
export function useIndexedAsset(id: string | null | undefined): IndexedAsset | undefined {
  return useAssetIndex().getAsset(id ?? '');
}

/** What is packed in the case, at every depth. */
export function useCaseContents(caseId: string): IndexedAsset[] {
  return useAssetIndex().listCaseContents(caseId);
}

/** Returns a function that finds the asset of a label link, code, EPC or NFC UID. */
export function useResolveTag(): (tagValue: string) => IndexedAsset | undefined {
  const { assets } = useSyncEngine();
  return useCallback(tagValue => assets.resolveTag(tagValue), [assets]);
}

/** Returns a function that queues a move. The index shows it at once, with or without a signal. */
export function useMoveAssets(): (assetIds: string[], target: MoveTarget) => void {
  const engine = useSyncEngine();
  return useCallback((assetIds, target) => engine.moveAssets(assetIds, target), [engine]);
}

interface AssetSearchOptions extends AssetSearch {
  /** The search runs again when this changes, so it names everything that `filter` depends on. */
  filterKey?: string;
  isEnabled?: boolean;
}

/** Searches the device's index. Returns `undefined` until the first result. */
export function useAssetSearch(options: AssetSearchOptions): IndexedAsset[] | undefined {
  const { text, limit, filterKey, isEnabled = true } = options;
  const { assets } = useSyncEngine();
  const [matches, setMatches] = useState<IndexedAsset[]>();
  const version = useRenderOnChange(assets.changed$);
  const search = useEffectEvent((signal: AbortSignal) => searchAssets(assets, options, signal));

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const abort = new AbortController();
    void search(abort.signal).then(result => abort.signal.aborted || setMatches(result));
    return () => abort.abort();
  }, [text, limit, filterKey, isEnabled, version]);
  return matches;
}

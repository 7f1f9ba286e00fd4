import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import { useDiscardGuard } from '@/components/form/discardGuard';
import type { Tone } from '@/lib/ports/feedback.port';
import { useScanList } from '@/scanning/hooks/useScanList';
import type { IndexedAsset, Scan } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';
import { findPackRefusal, keepOutermost, type PackMode } from '@/warehouse/helpers/packing';

import { usePackAssets, useUnpackAssets } from './useAssets';

export interface Packing {
  mode: PackMode;
  setMode: (mode: PackMode) => void;
  /** Scanned in this mode and not saved yet. */
  pendingAssets: IndexedAsset[];
  /** Why the last scan was not added. */
  refusalMessage: string | undefined;
  isSaving: boolean;
  addScan: (scan: Scan) => Tone | null;
  removeAsset: (assetId: string) => void;
  clear: () => void;
  save: () => void;
}

/** Collects the assets to pack into, or unpack from, the case `caseId`. */
export function usePacking(caseId: string): Packing {
  const { t } = useTranslation('assets');
  const { assets: index } = useSyncEngine();
  const [mode, setMode] = useState<PackMode>('pack');
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const lists = { pack: useScanList(), unpack: useScanList() };
  const mutations = { pack: usePackAssets(caseId), unpack: useUnpackAssets(caseId) };
  const { scans, add, remove, removeAsset } = lists[mode];
  const pendingAssets = scans.flatMap(scan => scan.asset ?? []);
  useDiscardGuard(lists.pack.scans.length + lists.unpack.scans.length > 0);

  function addScan(scan: Scan): Tone | null {
    const { asset, source } = scan;
    const refusal = asset && findPackRefusal(index, mode, caseId, asset.id);
    if (asset && !refusal) {
      setRefusalMessage(undefined);
      return add(scan);
    }
    // A reader cannot help reading the case itself and the gear around it.
    if (source === 'rfid') {
      return null;
    }
    setRefusalMessage(
      refusal ? t(`cases.refusals.${refusal}`, { code: asset?.code }) : t('scan.noMatch')
    );
    return refusal === 'alreadyInside' ? 'duplicate' : 'rejected';
  }

  function save(): void {
    const assetIds = pendingAssets.map(asset => asset.id);
    mutations[mode].mutate(keepOutermost(index, assetIds), {
      onSuccess: () => {
        remove(scans);
        setRefusalMessage(undefined);
        showToast(t(mode === 'pack' ? 'cases.packed' : 'cases.unpacked', { count: scans.length }));
      },
    });
  }

  return {
    mode,
    setMode(nextMode) {
      setMode(nextMode);
      setRefusalMessage(undefined);
    },
    pendingAssets,
    refusalMessage,
    isSaving: mutations[mode].isPending,
    addScan,
    removeAsset,
    clear: () => remove(scans),
    save,
  };
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { askConfirmation, showToast } from '@/components/common/overlay.store';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';
import type { IndexedAsset } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';
import { setNfcTag, setRfidTag } from '@/warehouse/api/assets.api';

import { listUncountedScans, resolveScans } from '../api/checks.api';

export type UncountedScan = Schema<'UncountedScan'>;
export type Resolution = Schema<'ScanResolution'>;

interface ResolutionRequest {
  scans: UncountedScan[];
  resolution: Resolution;
  /** For `assign`. */
  asset?: IndexedAsset;
}

export interface ScanResolver {
  /** What the server offers for each uncounted scan. Absent until it has answered. */
  scans: UncountedScan[] | undefined;
  refresh(): unknown;
  /** `assign` first asks for an asset, by setting `assigningScan`. */
  resolve(scans: UncountedScan[], resolution: Resolution): void;
  isResolving(scan: UncountedScan): boolean;
  assigningScan: UncountedScan | null;
  assign(asset: IndexedAsset): void;
  cancelAssignment(): void;
}

export function useScanResolver(checkId: string, isEnabled = true): ScanResolver {
  const api = useApi();
  const engine = useSyncEngine();
  const { t } = useTranslation('checkReports');
  const [assigningScan, setAssigningScan] = useState<UncountedScan | null>(null);
  const query = useQuery({
    queryKey: ['uncountedScans', checkId],
    queryFn: () => listUncountedScans(api, checkId),
    enabled: isEnabled,
    meta: { topics: ['scan.added', 'asset.updated', 'pick_list.updated'], isTransient: true },
  });

  async function linkTag({ source, tag_value }: UncountedScan, assetId: string): Promise<void> {
    // A label link is an address, not a chip's id, so it cannot be stored as a tag.
    if (source === 'rfid') {
      await setRfidTag(api, assetId, { rfid_epc: tag_value });
    } else if (source === 'nfc' && !tag_value.includes('/')) {
      await setNfcTag(api, assetId, { nfc_uid: tag_value });
    }
  }

  const mutation = useMutation({
    async mutationFn({ scans, resolution, asset }: ResolutionRequest) {
      if (asset && scans[0]) {
        await linkTag(scans[0], asset.id);
      }
      const items = scans.map(({ item_id }) => ({ item_id, resolution, asset_id: asset?.id }));
      const result = await resolveScans(api, checkId, items);
      await engine.synchronize();
      return result;
    },
    onSuccess({ resolved_item_ids }, { resolution }) {
      setAssigningScan(null);
      showToast(t(`resolutions.${resolution}.done`, { count: resolved_item_ids.length }));
    },
    onError: () => query.refetch(),
  });

  async function assign(asset: IndexedAsset): Promise<void> {
    if (assigningScan === null || mutation.isPending) {
      return;
    }
    const { source } = assigningScan;
    const hasTag = (source === 'rfid' && asset.rfid_epc) || (source === 'nfc' && asset.nfc_uid);
    const isConfirmed =
      !hasTag ||
      (await askConfirmation({
        title: t('assign.replaceTitle', { code: asset.code }),
        message: t('assign.replaceMessage'),
        confirmLabel: t('assign.replace'),
      }));
    if (isConfirmed) {
      mutation.mutate({ scans: [assigningScan], resolution: 'assign', asset });
    }
  }

  const resolvingIds = new Set(
    mutation.isPending ? mutation.variables.scans.map(scan => scan.item_id) : []
  );
  return {
    scans: query.data,
    refresh: query.refetch,
    resolve(scans, resolution) {
      if (resolution === 'assign') {
        setAssigningScan(scans[0] ?? null);
      } else {
        mutation.mutate({ scans, resolution });
      }
    },
    isResolving: scan => resolvingIds.has(scan.item_id),
    assigningScan,
    assign,
    cancelAssignment: () => setAssigningScan(null),
  };
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { listUncountedScans, resolveScans } from '../api/checks.api';

export type UncountedScan = Schema<'UncountedScan'>;
export type Resolution = Schema<'ScanResolution'>;

interface ResolutionRequest {
  scans: UncountedScan[];
  resolution: Resolution;
  /** For `assign`. */
  assetId?: string;
}

export interface ScanResolver {
  /** What the server offers for each uncounted scan. Absent until it has answered. */
  scans: UncountedScan[] | undefined;
  refresh(): unknown;
  /** `assign` first asks for an asset, by setting `assigningScan`. */
  resolve(scans: UncountedScan[], resolution: Resolution): void;
  isResolving(scan: UncountedScan): boolean;
  assigningScan: UncountedScan | null;
  /** Counts the unknown tag `scan` as a read of the asset. */
  assign(scan: UncountedScan, assetId: string): void;
  closeAssignment(): void;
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

  const mutation = useMutation({
    async mutationFn({ scans, resolution, assetId }: ResolutionRequest) {
      const items = scans.map(({ item_id }) => ({ item_id, resolution, asset_id: assetId }));
      const result = await resolveScans(api, checkId, items);
      await engine.synchronize();
      return result;
    },
    onSuccess({ resolved_item_ids }, { resolution }) {
      showToast(t(`resolutions.${resolution}.done`, { count: resolved_item_ids.length }));
    },
    onError: () => query.refetch(),
  });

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
    assign: (scan, assetId) => mutation.mutate({ scans: [scan], resolution: 'assign', assetId }),
    closeAssignment: () => setAssigningScan(null),
  };
}

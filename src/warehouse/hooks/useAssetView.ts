import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';
import type { CurrentEvent } from '@/sync/engine/catalog';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import { useCurrentEvents } from '@/sync/hooks/useChecks';
import { type AssetSummary, chooseLatest } from '@/warehouse/helpers/assetSummary';

export interface AssetView {
  /** With this device's queued moves applied. */
  asset: AssetSummary;
  event: CurrentEvent | undefined;
  parentCase: AssetSummary | undefined;
  /** At every depth. */
  contentCount: number;
  /** The event, case or shelf that the asset is at, or why it is unavailable. */
  location: string;
}

/** Completes an asset with what the device knows about it. */
export function useAssetView(source: AssetSummary): AssetView {
  const { t } = useTranslation('assets');
  const { formatDate, toDate } = useFormatter();
  const index = useAssetIndex();
  const asset = chooseLatest(source, index.getAsset(source.id));
  const event = useCurrentEvents().find(({ id }) => id === asset.current_event_id);
  const parentCase = asset.parent_case_id ? index.getAsset(asset.parent_case_id) : undefined;

  function describeLocation(): string | null | undefined {
    const { status_note: note, status_observed_at: observedAt, shelf_location: shelf } = asset;
    switch (asset.status) {
      case 'warehouse':
        return parentCase?.name ?? shelf;
      case 'event':
        return event?.name ?? asset.current_event_name;
      case 'maintenance':
        return note;
      case 'lost':
        return note || (observedAt && t('row.lostSince', { date: formatDate(toDate(observedAt)) }));
    }
  }

  const contentCount = asset.is_case ? index.listCaseContents(asset.id).length : 0;
  return { asset, event, parentCase, contentCount, location: describeLocation() ?? '' };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { Photo } from '@/components/photos/Photo';
import { useFormatter } from '@/i18n/useFormatter';
import { usePermission, useWorkspace } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { usePalette } from '@/theme/PaletteScope';
import { useIsCompact } from '@/theme/useIsCompact';
import { AssetTile } from '@/warehouse/components/AssetRow';
import { AssetStatusPill } from '@/warehouse/components/AssetStatusPill';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { getAssetLink } from '@/warehouse/helpers/labelContent';
import { useAssetView } from '@/warehouse/hooks/useAssetView';
import { useMoveWithToast } from '@/warehouse/hooks/useMoveWithToast';

const QR_SIZE = 64;

/** The asset's photo, where it is now, and its QR code. */
export function AssetOverview({ asset }: { asset: AssetSummary }): ReactElement {
  const { t } = useTranslation('assets');
  const { formatDateTime, formatRelativeDate, toDate } = useFormatter();
  const navigation = useAppNavigation();
  const hasTile = !useIsCompact() && !asset.photo_url;
  const { ink, paper } = usePalette();
  const { company } = useWorkspace();
  const { event, location } = useAssetView(asset);
  const { current_event_id: eventId, status_observed_at: observedAt } = asset;
  // Without a note, the location of a lost asset is the date that `timeText` gives.
  const headline = asset.status === 'lost' ? asset.status_note : location;
  const observedKey = asset.status === 'warehouse' ? 'detail.lastSeen' : 'detail.since';
  const timeText = event
    ? t('detail.dueBack', { time: formatDateTime(event.end_at) })
    : observedAt && t(observedKey, { time: formatRelativeDate(toDate(observedAt)) });
  return (
    <>
      {asset.photo_url ? <Photo photoUrl={asset.photo_url} label={asset.name} /> : null}
      <Card className="flex-row items-center gap-3 p-3.5">
        {hasTile && <AssetTile asset={asset} size={QR_SIZE} />}
        <Pressable
          role={eventId ? 'link' : undefined}
          disabled={!eventId}
          onPress={() => eventId && navigation.navigate('Event', { id: eventId })}
          className="flex-1 gap-1 active:opacity-70">
          <AssetStatusPill status={asset.status} />
          {headline ? (
            <Text variant="row" numberOfLines={3}>
              {headline}
            </Text>
          ) : null}
          {timeText ? (
            <Text variant="detail" color="muted">
              {timeText}
            </Text>
          ) : null}
        </Pressable>
        <View
          accessible
          role="img"
          aria-label={t('detail.qrLabel', { code: asset.code })}
          className="rounded bg-paper p-1.5">
          <QRCode
            value={getAssetLink(company, asset.id)}
            size={QR_SIZE}
            ecl="L"
            color={ink}
            backgroundColor={paper}
          />
        </View>
      </Card>
      <UnavailableNotice asset={asset} />
    </>
  );
}

function UnavailableNotice({
  asset: { id, status },
}: {
  asset: AssetSummary;
}): ReactElement | null {
  const { t } = useTranslation('assets');
  const canMove = usePermission('scan');
  const moveAssets = useMoveWithToast();
  if (status !== 'lost' && status !== 'maintenance') {
    return null;
  }
  const isLost = status === 'lost';
  const action = {
    label: t(isLost ? 'actions.found' : 'actions.repaired'),
    onPress: () => moveAssets([id], { status: 'warehouse' }),
  };
  return (
    <Notice
      tone={isLost ? 'danger' : 'warning'}
      message={t(isLost ? 'detail.isLost' : 'detail.isInMaintenance')}
      action={canMove ? action : undefined}
    />
  );
}

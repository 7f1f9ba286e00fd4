import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/overlay.store';
import { useDiscardGuard } from '@/components/form/discardGuard';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { PickRejectionSheet } from '@/events/components/PickRejectionSheet';
import { announceAddition } from '@/events/helpers/announcements';
import { useEvent } from '@/events/hooks/useEvents';
import { useAddPickItems } from '@/events/hooks/usePickList';
import { joinDetails } from '@/helpers/text';
import type { Tone } from '@/lib/ports/feedback.port';
import type { ScreenProps } from '@/navigation/routes';
import { ScanListFooter } from '@/scanning/components/ScanListFooter';
import { ScanPanel } from '@/scanning/components/ScanPanel';
import { useScanList } from '@/scanning/hooks/useScanList';
import { useScanner } from '@/scanning/hooks/useScanner';
import type { Scan } from '@/sync/engine/model';
import { AssetRow } from '@/warehouse/components/AssetRow';

/** Scans are reviewed before they are added, because a reader also picks up nearby gear. */
export function PickListScanPage({ route, navigation }: ScreenProps<'PickListScan'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const event = useEvent(eventId).data;
  const addItems = useAddPickItems();
  const list = useScanList();
  const assets = list.scans.flatMap(scan => scan.asset ?? []);
  const addition = addItems.data;
  const scanner = useScanner({
    onScan: handleScan,
    initialSource: 'camera',
    isEnabled: !addItems.isPending && addition === undefined,
  });

  useDiscardGuard(assets.length > 0 && addition === undefined);
  useEffect(() => {
    if (addition?.rejected.length === 0) {
      announceAddition(addition);
      navigation.goBack();
    }
  }, [addition, navigation]);

  function handleScan(scan: Scan): Tone | null {
    const { asset, source } = scan;
    if (asset === undefined) {
      // A reader also reads other companies' tags, which need no warning.
      return source === 'rfid' ? null : rejectScan(t('scan.unknownTag'));
    }
    if (asset.status === 'maintenance' || asset.status === 'lost') {
      return rejectScan(joinDetails(asset.code, t(`rejections.reasons.${asset.status}`)));
    }
    return list.add(scan);
  }

  const confirmation = assets.length > 0 && {
    label: t('scan.add', { count: assets.length }),
    isBusy: addItems.isPending,
    onPress: () => addItems.mutate({ eventId, assetIds: assets.map(asset => asset.id) }),
  };

  return (
    <Page
      isClosable
      isNarrow
      title={t('scan.title')}
      subtitle={event?.name}
      footer={<ScanListFooter scanner={scanner} confirmation={confirmation} />}>
      <ScanPanel scanner={scanner} />
      <CardList
        items={assets}
        getKey={asset => asset.id}
        renderRow={asset => (
          <AssetRow
            asset={asset}
            trailing={null}
            action={
              <IconButton
                variant="plain"
                icon="close"
                label={t('pickList.removeUnit', { code: asset.code })}
                onPress={() => list.removeAsset(asset.id)}
              />
            }
          />
        )}
        placeholder={<Notice tone="neutral" icon="scan-outline" message={t('scan.hint')} />}
      />
      {addition && addition.rejected.length > 0 && (
        <PickRejectionSheet addition={addition} onClose={navigation.goBack} />
      )}
    </Page>
  );
}

function rejectScan(message: string): Tone {
  showToast(message, 'warning');
  return 'rejected';
}

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { showToast } from '@/components/common/overlay.store';
import { Row } from '@/components/common/Row';
import { EmptyState } from '@/components/common/States';
import { useDiscardGuard } from '@/components/form/discardGuard';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { PhotoTile } from '@/components/photos/Photo';
import { PickRejectionSheet } from '@/events/components/PickRejectionSheet';
import { announceAddition } from '@/events/helpers/announcements';
import { useEvent } from '@/events/hooks/useEvents';
import { useAddPickItems } from '@/events/hooks/usePickList';
import { joinDetails } from '@/helpers/text';
import type { Tone } from '@/lib/ports/feedback.port';
import type { ScreenProps } from '@/navigation/routes';
import { ScanPanel } from '@/scanning/components/ScanPanel';
import { ScanSourceBar } from '@/scanning/components/ScanSourceBar';
import { useScanner } from '@/scanning/hooks/useScanner';
import type { IndexedAsset, Scan } from '@/sync/engine/model';

/** Scans are reviewed before they are added, because a reader also picks up nearby gear. */
export function PickListScanPage({ route, navigation }: ScreenProps<'PickListScan'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const event = useEvent(eventId).data;
  const addItems = useAddPickItems();
  const [assets, setAssets] = useState<IndexedAsset[]>([]);
  // Reads arrive faster than renders, so duplicates are detected outside the state.
  const scannedIds = useRef(new Set<string>());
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

  function handleScan({ asset, source }: Scan): Tone | null {
    if (asset === undefined) {
      // A reader hears other companies' tags all day.
      return source === 'rfid' ? null : rejectScan(t('scan.unknownTag'));
    }
    if (asset.status === 'maintenance' || asset.status === 'lost') {
      return rejectScan(joinDetails(asset.code, t(`rejections.reasons.${asset.status}`)));
    }
    if (scannedIds.current.has(asset.id)) {
      return 'duplicate';
    }
    scannedIds.current.add(asset.id);
    setAssets(current => [asset, ...current]);
    return 'counted';
  }

  function removeAsset(id: string): void {
    scannedIds.current.delete(id);
    setAssets(current => current.filter(asset => asset.id !== id));
  }

  return (
    <Page
      isClosable
      isNarrow
      title={t('scan.title')}
      subtitle={event?.name}
      footer={
        <View className="flex-1 gap-2">
          <View className="flex-row">
            <ScanSourceBar scanner={scanner} />
          </View>
          {assets.length > 0 && (
            <Button
              variant="accent"
              label={t('scan.add', { count: assets.length })}
              isBusy={addItems.isPending}
              onPress={() => addItems.mutate({ eventId, assetIds: assets.map(asset => asset.id) })}
            />
          )}
        </View>
      }>
      <ScanPanel scanner={scanner} />
      <CardList
        items={assets}
        getKey={asset => asset.id}
        renderRow={({ id, name, code, is_case: isCase, photo_url: photoUrl }) => (
          <Row
            title={name}
            subtitle={joinDetails(code, isCase && t('scan.withContents'))}
            leading={
              <PhotoTile photoUrl={photoUrl} icon={isCase ? 'briefcase-outline' : 'cube-outline'} />
            }
            action={
              <IconButton
                variant="plain"
                icon="close"
                label={t('pickList.removeUnit', { code })}
                onPress={() => removeAsset(id)}
              />
            }
          />
        )}
        placeholder={
          <EmptyState
            icon="scan-outline"
            title={t('scan.emptyTitle')}
            message={t('scan.emptyMessage')}
          />
        }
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

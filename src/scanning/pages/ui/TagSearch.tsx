import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/overlay.store';
import { ScrollPage } from '@/components/layout/Page';
import { joinDetails } from '@/helpers/text';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import type { IndexedAsset } from '@/sync/engine/model';
import { useMoveAssets } from '@/sync/hooks/useAssetIndex';
import { PALETTES } from '@/theme/palette';
import { PaletteScope } from '@/theme/PaletteScope';

import { ReaderNotice } from '../../components/ReaderNotice';
import { useProximity } from '../../hooks/useProximity';
import { useReaderConfig, useReaderState, useReaderSupervisor } from '../../hooks/useReader';
import { LastKnownLocation } from './LastKnownLocation';
import { PowerPresets } from './PowerPresets';
import { SignalGauge } from './SignalGauge';

export function TagSearch({ asset, epc }: { asset: IndexedAsset; epc: string }): ReactElement {
  const { t } = useTranslation('hardware');
  const navigation = useAppNavigation();
  const supervisor = useReaderSupervisor();
  const reader = useReaderState();
  const config = useReaderConfig();
  const moveAssets = useMoveAssets();
  const canMarkFound = usePermission('scan') && asset.status === 'lost';
  const [isAudible, setIsAudible] = useState(config.beep);
  const signal = useProximity(epc, isAudible);
  const isReading = reader.status === 'connected' && reader.isReading;

  // The search starts at full range, and narrowing it must not weaken the next check.
  useFocusEffect(
    useCallback(() => {
      void supervisor.setPower(null);
      return () => {
        void supervisor.setPower(config.powerDbm);
      };
    }, [supervisor, config.powerDbm])
  );

  function finishSearch(): void {
    if (canMarkFound) {
      moveAssets([asset.id], { status: 'warehouse' });
      showToast(t('find.markedFound', { code: asset.code }));
    }
    navigation.goBack();
  }

  return (
    <ScrollPage
      title={t('find.title')}
      subtitle={joinDetails(asset.name, asset.code)}
      actions={[
        {
          icon: isAudible ? 'volume-high-outline' : 'volume-mute-outline',
          label: t(isAudible ? 'find.mute' : 'find.unmute'),
          onPress: () => setIsAudible(!isAudible),
        },
      ]}
      footer={
        <>
          <Button
            className="flex-1"
            variant="header"
            icon={isReading ? 'pause' : 'play'}
            label={t(isReading ? 'find.pause' : 'find.search')}
            isDisabled={reader.status !== 'connected'}
            onPress={() => supervisor.setReadingRequested(!isReading)}
          />
          <Button
            className="flex-1"
            label={t(canMarkFound ? 'find.markFound' : 'find.found')}
            onPress={finishSearch}
          />
        </>
      }>
      <ReaderNotice />
      <SignalGauge signal={signal} isReading={isReading} />
      <LastKnownLocation asset={asset} />
      {reader.status === 'connected' && (
        <PaletteScope palette={PALETTES.light}>
          <PowerPresets
            isOnHeader
            reader={reader}
            onChange={powerDbm => supervisor.setPower(powerDbm)}
          />
        </PaletteScope>
      )}
    </ScrollPage>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceSheet } from '@/components/bluetooth/DeviceSheet';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { showErrorToast } from '@/components/common/showErrorToast';
import { EmptyState } from '@/components/common/States';
import { SwitchRow } from '@/components/form/SwitchField';
import { ScrollPage } from '@/components/layout/Page';
import { useAdapters } from '@/lib/ports/adapters';

import { useReader } from '../hooks/useReader';
import { ReaderCard } from './ui/ReaderCard';
import { ReaderTuning } from './ui/ReaderTuning';

export function ReaderSettingsPage(): ReactElement {
  const { t } = useTranslation(['hardware', 'common']);
  const { reader } = useAdapters();
  const { supervisor, state, config, setPower, setBeep, forgetReader } = useReader(store => store);
  const [isPairing, setIsPairing] = useState(false);
  const hasReader = state.status !== 'disconnected';
  const hasFailed = state.status === 'failed';

  return (
    <ScrollPage
      title={t('reader.settingsTitle')}
      menu={[
        hasReader && {
          icon: 'trash-outline',
          label: t('reader.forget'),
          isDestructive: true,
          onPress: () => forgetReader().catch(showErrorToast),
        },
      ]}
      footer={
        <>
          <Button
            className="flex-1"
            variant={hasReader ? 'outline' : 'primary'}
            label={t(hasReader ? 'reader.pairAnother' : 'reader.pair')}
            onPress={() => setIsPairing(true)}
          />
          {hasFailed && (
            <Button
              className="flex-1"
              label={t('common:actions.retry')}
              onPress={() => supervisor.retry()}
            />
          )}
        </>
      }>
      {hasReader ? (
        <ReaderCard />
      ) : (
        <EmptyState
          icon="radio-outline"
          title={t('reader.empty.title')}
          message={t('reader.empty.message')}
        />
      )}
      {state.status === 'connected' && (
        <ReaderTuning
          reader={state}
          onPowerChange={powerDbm => setPower(powerDbm).catch(showErrorToast)}
        />
      )}
      <Section title={t('reader.sound')}>
        <RowGroup>
          <SwitchRow
            label={t('reader.beep')}
            hint={t('reader.beepHint')}
            value={config.beep}
            onChange={beep => setBeep(beep).catch(showErrorToast)}
          />
        </RowGroup>
      </Section>
      {state.status !== 'connected' && <Notice tone="neutral" message={t('reader.keyboardMode')} />}
      {isPairing && (
        <DeviceSheet
          title={t('reader.pair')}
          hint={t('reader.pairHint')}
          icon="radio-outline"
          requestAccess={reader.requestAccess}
          discoverDevices={reader.discoverReaders}
          onSelect={device => supervisor.connect(device.id)}
          onClose={() => setIsPairing(false)}
        />
      )}
    </ScrollPage>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BluetoothAccessNotice,
  isAccessProblem,
} from '@/components/bluetooth/BluetoothAccessNotice';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { ValueRow } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { useFormatter } from '@/i18n/useFormatter';
import type { ReaderState } from '@/lib/rfid/readerState';
import type { Tone } from '@/theme/tones';

import { describeReaderState } from '../../helpers/describeReaderState';
import { useReaderConfig, useReaderState } from '../../hooks/useReader';

const LOW_BATTERY_PERCENT = 20;

const STATUS_TONES: Record<ReaderState['status'], Tone> = {
  disconnected: 'neutral',
  connecting: 'info',
  connected: 'success',
  reconnecting: 'warning',
  failed: 'danger',
};

export function ReaderCard(): ReactElement {
  const { t } = useTranslation('hardware');
  const { formatDateTime } = useFormatter();
  const state = useReaderState();
  const config = useReaderConfig();
  const isPaired = state.status !== 'disconnected' && state.deviceId === config.deviceId;
  const batteryPercent = state.status === 'connected' ? state.batteryPercent : null;
  return (
    <>
      <RowGroup>
        <View className="flex-row items-center gap-3.5 p-3.5">
          <Tile icon="radio-outline" tone={STATUS_TONES[state.status]} size={56} />
          <View role="status" className="flex-1 gap-1.5">
            <Text variant="section">{(isPaired && config.model) || t('reader.title')}</Text>
            <Pill tone={STATUS_TONES[state.status]} label={describeReaderState(state)} />
          </View>
        </View>
        {batteryPercent !== null && (
          <ValueRow label={t('reader.battery')}>{`${batteryPercent}%`}</ValueRow>
        )}
        {isPaired && state.status !== 'connected' && config.lastConnectedAt !== null && (
          <ValueRow label={t('reader.lastConnected')}>
            {formatDateTime(config.lastConnectedAt)}
          </ValueRow>
        )}
      </RowGroup>
      {batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT && (
        <Notice tone="warning" icon="battery-dead-outline" message={t('reader.lowBattery')} />
      )}
      {state.status === 'failed' &&
        (isAccessProblem(state.reason) ? (
          <BluetoothAccessNotice problem={state.reason} />
        ) : (
          <Notice tone="danger" message={t(`reader.failures.${state.reason}`)} />
        ))}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { ReaderState } from '@/lib/rfid/readerState';
import { useAppNavigation } from '@/navigation/routes';
import type { ColorName } from '@/theme/palette';
import { useIsCompact } from '@/theme/useIsCompact';

import { describeReaderState } from '../helpers/describeReaderState';
import { useReaderState, useReaderSupervisor } from '../hooks/useReader';

const APPEARANCES: Record<ReaderState['status'], { icon: IconName; color: ColorName }> = {
  disconnected: { icon: 'bluetooth-outline', color: 'muted' },
  connecting: { icon: 'sync-outline', color: 'muted' },
  connected: { icon: 'bluetooth', color: 'success' },
  reconnecting: { icon: 'sync-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
};

/** Opens Reader settings, which explains a failure, and offers Retry after one. */
export function ReaderStatusLine(): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const supervisor = useReaderSupervisor();
  const navigation = useAppNavigation();
  const state = useReaderState();
  const hasPower = !useIsCompact();
  const { icon, color } = APPEARANCES[state.status];
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ReaderSettings')}
        className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-70">
        <Icon name={icon} size={16} color={color} />
        <Text
          variant="label"
          color={state.status === 'connected' ? 'foreground' : color}
          className="flex-1">
          {describeReaderState(state)}
        </Text>
        {state.status === 'connected' && hasPower && (
          <Text variant="detail" color="muted">
            {t('reader.power', { powerDbm: state.powerDbm })}
          </Text>
        )}
        {state.status === 'connected' && state.batteryPercent !== null && (
          <View className="flex-row items-center gap-1">
            <Icon name="battery-half-outline" size={16} color="muted" />
            <Text variant="detail" color="muted">
              {t('reader.battery', { percent: state.batteryPercent })}
            </Text>
          </View>
        )}
      </Pressable>
      {state.status === 'failed' && (
        <Button
          variant="link"
          size="small"
          label={t('common:actions.retry')}
          onPress={() => supervisor.retry()}
        />
      )}
    </View>
  );
}

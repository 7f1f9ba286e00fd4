import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { distinct, map, throttleTime } from 'rxjs';

import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import type { ConnectedReaderState } from '@/lib/rfid/readerState';

import { useReaderSupervisor } from '../../hooks/useReader';
import { PowerPresets } from './PowerPresets';

const COUNT_DISPLAY_INTERVAL_MS = 200;

interface ReaderTuningProps {
  reader: ConnectedReaderState;
  onPowerChange: (powerDbm: number | null) => void;
}

/** Sets the power, and counts the tags that it reaches. */
export function ReaderTuning({ reader, onPowerChange }: ReaderTuningProps): ReactElement {
  const { t } = useTranslation('hardware');
  const supervisor = useReaderSupervisor();
  const { powerDbm, powerRange, isReading } = reader;
  const tagCount = useTagCount(powerDbm);
  return (
    <Section title={t('power.title')}>
      <Card className="gap-3 p-3.5">
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="remove"
            label={t('power.decrease')}
            isDisabled={powerDbm <= powerRange.minDbm}
            onPress={() => onPowerChange(powerDbm - 1)}
          />
          <Text variant="figure">{t('power.value', { powerDbm })}</Text>
          <IconButton
            icon="add"
            label={t('power.increase')}
            isDisabled={powerDbm >= powerRange.maxDbm}
            onPress={() => onPowerChange(powerDbm + 1)}
          />
        </View>
        <PowerPresets reader={reader} onChange={onPowerChange} />
        <Text variant="detail" color="muted">
          {t('power.hint')}
        </Text>
      </Card>
      <Card>
        <Row
          title={t('test.title')}
          subtitle={
            tagCount > 0 || isReading ? t('test.tagCount', { count: tagCount }) : t('test.hint')
          }
          leading={<Tile icon="pulse-outline" />}
          action={
            <Button
              variant="outline"
              size="small"
              label={t(isReading ? 'test.stop' : 'test.start')}
              onPress={() => supervisor.setReadingRequested(!isReading)}
            />
          }
        />
      </Card>
    </Section>
  );
}

/** Counts the different tags read since `powerDbm` last changed. */
function useTagCount(powerDbm: number): number {
  const supervisor = useReaderSupervisor();
  const isFocused = useIsFocused();
  const [tagCount, setTagCount] = useState(0);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    setTagCount(0);
    const subscription = supervisor
      .observeReads()
      .pipe(
        distinct(read => read.epc),
        map((_, index) => index + 1),
        throttleTime(COUNT_DISPLAY_INTERVAL_MS, undefined, { leading: true, trailing: true })
      )
      .subscribe(setTagCount);
    return () => {
      supervisor.setReadingRequested(false);
      subscription.unsubscribe();
    };
  }, [isFocused, powerDbm, supervisor]);
  return tagCount;
}

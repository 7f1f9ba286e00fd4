import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { usePalette } from '@/theme/PaletteScope';

import type { TagSignal } from '../../hooks/useProximity';
import { useReaderState } from '../../hooks/useReader';

const SIZE = 280;
/** On a short phone the gauge shrinks, so that the power presets stay on screen. */
const MAX_HEIGHT_FRACTION = 0.34;
const CENTER = SIZE / 2;
const ARC_RADIUS = 128;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;

const TREND_ICONS = { closer: 'trending-up', steady: 'remove', farther: 'trending-down' } as const;

function getArcPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${CENTER + ARC_RADIUS * Math.cos(radians)} ${CENTER + ARC_RADIUS * Math.sin(radians)}`;
}

function Arc({ level, color }: { level: number; color: string }): ReactElement {
  const degrees = (SWEEP_DEGREES * level) / 100;
  const flags = `0 ${degrees > 180 ? 1 : 0} 1`;
  const path = `M${getArcPoint(START_DEGREES)} A${ARC_RADIUS} ${ARC_RADIUS} ${flags} ${getArcPoint(START_DEGREES + degrees)}`;
  return <Path d={path} fill="none" stroke={color} strokeWidth={20} strokeLinecap="round" />;
}

function getDistance(level: number): 'none' | 'far' | 'near' | 'veryClose' {
  if (level === 0) {
    return 'none';
  }
  if (level < 40) {
    return 'far';
  }
  return level < 75 ? 'near' : 'veryClose';
}

export function SignalGauge({
  signal,
  isReading,
}: {
  signal: TagSignal;
  isReading: boolean;
}): ReactElement {
  const { t } = useTranslation('hardware');
  const palette = usePalette();
  const { level, trend, rssiDbm } = signal;
  const size = Math.min(SIZE, useWindowDimensions().height * MAX_HEIGHT_FRACTION);
  const hasSignal = isReading && level > 0;
  const pausedHint = useReaderState().status === 'connected' ? 'pausedHint' : 'connectHint';
  const idleHint = t(`find.${isReading ? 'sweep' : pausedHint}`);
  return (
    <View className="grow items-center justify-center gap-1">
      <View
        accessible
        role="progressbar"
        aria-label={t('find.signal')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={level}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle cx={CENTER} cy={CENTER} r={96} fill={palette.accent} fillOpacity={0.1} />
          <Circle cx={CENTER} cy={CENTER} r={70} fill={palette.accent} fillOpacity={0.12} />
          <Arc level={100} color={palette.border} />
          {level > 0 && <Arc level={level} color={palette.accent} />}
        </Svg>
        <View className="absolute inset-0 items-center justify-center">
          <Text variant="display">{level}</Text>
          {rssiDbm !== null && (
            <Text variant="detail" color="on-header-muted">
              {t('power.value', { powerDbm: Math.round(rssiDbm) })}
            </Text>
          )}
        </View>
      </View>
      <Text aria-live="polite" variant="figure" className="text-center">
        {isReading ? t(`find.distances.${getDistance(level)}`) : t('find.paused')}
      </Text>
      <View className="min-h-11 flex-row items-start gap-1.5">
        {hasSignal && <Icon name={TREND_ICONS[trend]} color="accent-text" />}
        <Text color="on-header-muted" className="shrink text-center">
          {hasSignal ? t(`find.trends.${trend}`) : idleHint}
        </Text>
      </View>
    </View>
  );
}

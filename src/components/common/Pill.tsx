import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/theme/tones';

import { Text } from './Text';

export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { color, tintClassName } = TONES[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={clsx('shrink rounded-full px-2.5 py-1', tintClassName)}>
        <Text variant="pill" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

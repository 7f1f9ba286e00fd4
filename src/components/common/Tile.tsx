import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './Icon';

export interface TileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function Tile({ icon, tone = 'accent', size = 40 }: TileProps): ReactElement {
  const { color, tintClassName } = TONES[tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-[10px]', tintClassName)}
      style={{ width: size, height: size }}>
      <Icon name={icon} size={Math.min(size / 2, 32)} color={color} />
    </View>
  );
}

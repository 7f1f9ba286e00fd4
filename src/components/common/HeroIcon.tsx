import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

const STYLES = {
  accent: { circleClassName: 'bg-accent/15', color: 'accent-text' },
  neutral: { circleClassName: 'bg-muted/10', color: 'muted' },
  danger: { circleClassName: 'bg-danger/10', color: 'danger' },
} as const;

export type HeroTone = keyof typeof STYLES;

/** A large icon in two tinted circles, above a centred title. */
export function HeroIcon({
  name,
  tone = 'accent',
}: {
  name: IconName;
  tone?: HeroTone;
}): ReactElement {
  const { circleClassName, color } = STYLES[tone];
  return (
    <View className={clsx('rounded-full p-5', circleClassName)}>
      <View className={clsx('rounded-full p-5', circleClassName)}>
        <Icon name={name} size={44} color={color} />
      </View>
    </View>
  );
}

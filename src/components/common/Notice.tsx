import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

export function Notice({ message, tone, icon = ICONS[tone], action }: NoticeProps): ReactElement {
  const { color, tintClassName } = TONES[tone];
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      className={clsx(
        'min-h-11 flex-row flex-wrap content-center items-center gap-x-2.5 rounded-xl px-3.5',
        tintClassName
      )}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} className="grow basis-[50%] py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="ml-auto min-h-11 min-w-11 max-w-full items-end justify-center active:opacity-70">
          <Text variant="row" color={color}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

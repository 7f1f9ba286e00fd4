import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/palette';

import { Icon } from './Icon';
import { Text } from './Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Usually a `Tile`. */
  leading?: ReactNode;
  /** A pill or a value. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own, which stands outside the row's pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, titleColor, leading, trailing, action, onPress, onLongPress } = props;
  const className = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-3.5 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="row" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress && !action ? (
        <Icon name="chevron-forward" color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          onLongPress={onLongPress}
          className={clsx(className, 'hover:bg-track/50 active:bg-track')}>
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {action ? <View className="pr-3.5">{action}</View> : null}
    </View>
  );
}

interface ValueRowProps {
  label: string;
  /** A string is shown as selectable text. */
  children: ReactNode;
}

/** One field of a record: its label on the left and its value on the right. */
export function ValueRow({ label, children }: ValueRowProps): ReactElement {
  return (
    <View className="min-h-[46px] flex-row items-center justify-between gap-4 px-3.5">
      <Text color="muted" className="max-w-[55%] py-2.5">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text selectable className="flex-1 py-2.5 text-right">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

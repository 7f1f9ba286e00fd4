import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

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
  /** Makes a pressable row a checkbox, whose mark replaces `leading`. */
  isChecked?: boolean;
  /** Tells a screen reader whether the rows that this one opens are shown. */
  isExpanded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** `trailing` and `action` wrap below the text when they would leave it too little width. */
export function Row(props: RowProps): ReactElement {
  const {
    title,
    subtitle,
    titleColor,
    leading,
    trailing,
    action,
    isChecked,
    onPress,
    onLongPress,
  } = props;
  const isSingleColumn = useIsSingleColumn();
  const className = clsx(
    'min-h-[52px] flex-row items-center gap-3 px-3.5 py-3',
    isSingleColumn ? 'grow basis-[75%]' : 'flex-1'
  );
  const hasChevron = onPress && !action && trailing === undefined && isChecked === undefined;
  const lineCount = isSingleColumn ? 3 : 2;
  const content = (
    <>
      {isChecked === undefined ? leading : <CheckMark isChecked={isChecked} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className={clsx('grow gap-0.5', isSingleColumn ? 'basis-[70%]' : 'basis-[45%]')}>
          <Text variant="row" color={titleColor} numberOfLines={lineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="muted" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {hasChevron ? <Icon name="chevron-forward" color="muted" /> : trailing}
      </View>
    </>
  );
  return (
    <View className={clsx('flex-row items-center', isSingleColumn && 'flex-wrap justify-end')}>
      {onPress ? (
        <Pressable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          aria-expanded={props.isExpanded}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          className={clsx(className, 'hover:bg-track/50 active:bg-track')}>
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {action ? <View className={clsx('pr-3.5', isSingleColumn && 'py-2')}>{action}</View> : null}
    </View>
  );
}

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center">
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'accent-text' : 'muted'}
      />
    </View>
  );
}

interface ValueRowProps {
  label: string;
  /** A string is shown as selectable text, or as a link when the row has `onPress`. */
  children: ReactNode;
  onPress?: () => void;
}

/** One field of a record. Its value is on the right, or below the label when it is too long. */
export function ValueRow({ label, children, onPress }: ValueRowProps): ReactElement {
  const className =
    'min-h-[46px] flex-row flex-wrap content-center items-center justify-between gap-x-4 px-3.5 py-2.5';
  const content = (
    <>
      <Text color="muted" className="max-w-full">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text
          selectable={!onPress}
          variant={onPress ? 'row' : 'body'}
          color={onPress ? 'accent-text' : 'foreground'}
          className="max-w-full">
          {children}
        </Text>
      ) : (
        children
      )}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(className, 'hover:bg-track/50 active:bg-track')}>
      {content}
    </Pressable>
  ) : (
    <View className={className}>{content}</View>
  );
}

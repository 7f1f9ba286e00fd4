import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteScope';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  outline: { className: 'border border-border bg-card', color: 'foreground' },
  danger: { className: 'bg-danger', color: 'card' },
  header: { className: 'bg-on-header/10', color: 'on-header' },
  link: { className: '', color: 'accent-text' },
  plain: { className: '', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is for bottom bars and forms. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Replaces `label` for a screen reader, where the same label appears in many rows. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'large', icon, isBusy, isDisabled } = props;
  const { className, color } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl py-1 active:opacity-70',
        size === 'large' ? 'min-h-[52px]' : 'min-h-11',
        variant === 'link' ? 'min-w-11' : 'px-3.5',
        isDisabled && 'opacity-40',
        className,
        props.className
      )}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={size === 'large' ? 'button' : 'row'}
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** A square button whose `label` is only its accessible name. */
export function IconButton(
  props: Omit<ButtonProps, 'accessibilityLabel' | 'isBusy'> & { icon: IconName }
): ReactElement {
  const { label, onPress, variant = 'outline', size = 'small', icon, isDisabled } = props;
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center rounded-xl active:opacity-70',
        size === 'large' ? 'h-[52px] w-[52px]' : 'h-11 w-11',
        isDisabled && 'opacity-40',
        className,
        props.className
      )}>
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}

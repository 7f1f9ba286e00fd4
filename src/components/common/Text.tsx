import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteScope';

const VARIANT_CLASS_NAMES = {
  display: 'font-bold text-[48px] leading-[56px] tracking-tight',
  figure: 'font-bold text-[26px] leading-[32px]',
  title: 'font-bold text-[20px] leading-[26px]',
  section: 'font-bold text-[17px] leading-[22px]',
  button: 'font-semibold text-[16px] leading-[20px]',
  row: 'font-semibold text-[15px] leading-[20px]',
  body: 'font-regular text-[15px] leading-[22px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  detail: 'font-regular text-[13px] leading-[18px]',
  pill: 'font-semibold text-[12px] leading-[16px]',
  caption: 'font-regular text-[12px] leading-[16px]',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      className={clsx(VARIANT_CLASS_NAMES[variant], className)}
      style={[{ color: palette[color] }, style]}
    />
  );
}

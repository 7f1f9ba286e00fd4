import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteScope';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
  height?: number;
  isOnHeader?: boolean;
}

export function ProgressBar({
  label,
  value,
  max,
  color = 'accent',
  height = 8,
  isOnHeader,
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(value / max, 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className={clsx('overflow-hidden rounded-full', isOnHeader ? 'bg-on-header/15' : 'bg-track')}
      style={{ height }}>
      <View
        className="h-full"
        style={{ width: `${percent}%`, backgroundColor: usePalette()[color] }}
      />
    </View>
  );
}

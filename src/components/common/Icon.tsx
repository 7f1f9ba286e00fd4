import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteScope';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row that contains it carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

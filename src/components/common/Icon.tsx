import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
  return (
    <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} style={styles.icon} />
  );
}

// In a browser the icon is a span, which long text beside it would otherwise shrink.
const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

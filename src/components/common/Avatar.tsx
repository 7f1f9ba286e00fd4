import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/helpers/text';
import { usePalette } from '@/theme/PaletteScope';

import { Text } from './Text';

const BACKGROUNDS = ['avatar-1', 'avatar-2', 'avatar-3', 'avatar-4'] as const;

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const nameHash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = usePalette()[BACKGROUNDS[nameHash % BACKGROUNDS.length] ?? 'avatar-1'];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}>
      <Text
        variant="label"
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
        color="paper"
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

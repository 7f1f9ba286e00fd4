import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteScope';

export function Legend({
  series,
}: {
  series: { label: string; color: ColorName }[];
}): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {series.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="size-2.5 rounded-full" style={{ backgroundColor: palette[color] }} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

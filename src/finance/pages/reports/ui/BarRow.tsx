import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteScope';

interface BarRowProps {
  title: string;
  value: string;
  /** States in words what the bar shows. */
  detail: string;
  /** Stacked from the left. */
  segments: { value: number; color: ColorName }[];
  /** The value at which the bar is full. */
  max: number;
  onPress: () => void;
}

/** One row of a horizontal bar chart. */
export function BarRow({
  title,
  value,
  detail,
  segments,
  max,
  onPress,
}: BarRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="gap-1.5 px-3.5 py-3 hover:bg-track/50 active:bg-track">
      <View className="flex-row gap-3">
        <Text variant="row" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <Text variant="row">{value}</Text>
      </View>
      <View aria-hidden className="h-2.5 flex-row overflow-hidden rounded-full bg-track">
        {segments.map(segment => (
          <View
            key={segment.color}
            style={{
              width: `${(segment.value / max) * 100}%`,
              backgroundColor: palette[segment.color],
            }}
          />
        ))}
      </View>
      <Text variant="detail" color="muted">
        {detail}
      </Text>
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteScope';

const BAR_HEIGHT = 10;

interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** The report's headline figure, above the figures that explain it. */
export function FigureCard({ figures }: { figures: [Figure, ...Figure[]] }): ReactElement {
  const [headline, ...details] = figures;
  return (
    <Card className="gap-3 p-3.5">
      <View accessible>
        <Text variant="detail" color="muted">
          {headline.label}
        </Text>
        <Text variant="figure" color={headline.color}>
          {headline.value}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2 border-t border-border pt-3">
        {details.map(({ label, value, color }) => (
          <View key={label} accessible className="grow">
            <Text variant="section" color={color}>
              {value}
            </Text>
            <Text variant="detail" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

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
  const toPercent = (amount: number): string => `${(amount / max) * 100}%`;
  const sumBefore = (index: number): number =>
    segments.slice(0, index).reduce((sum, segment) => sum + segment.value, 0);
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
      <View aria-hidden className="overflow-hidden rounded-full bg-track">
        <Svg width="100%" height={BAR_HEIGHT}>
          {segments.map((segment, index) => (
            <Rect
              key={segment.color}
              x={toPercent(sumBefore(index))}
              width={toPercent(segment.value)}
              height={BAR_HEIGHT}
              fill={palette[segment.color]}
            />
          ))}
        </Svg>
      </View>
      <Text variant="detail" color="muted">
        {detail}
      </Text>
    </Pressable>
  );
}

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" className="px-1">
      {children}
    </Text>
  );
}

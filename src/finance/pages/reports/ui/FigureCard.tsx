import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/theme/palette';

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

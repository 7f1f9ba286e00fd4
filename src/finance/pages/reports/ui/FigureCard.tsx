import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/theme/palette';
import { useIsDesk } from '@/theme/useIsDesk';

interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** The report's headline figure, above the figures that explain it. */
export function FigureCard({ figures }: { figures: [Figure, ...Figure[]] }): ReactElement {
  const [headline, ...details] = figures;
  const isDesk = useIsDesk();
  return (
    <Card className={clsx('gap-3 p-3.5', isDesk && 'flex-row items-center')}>
      <View accessible className={clsx(isDesk && 'w-1/3')}>
        <Text variant="figure" color={headline.color}>
          {headline.value}
        </Text>
        <Text variant="detail" color="muted">
          {headline.label}
        </Text>
      </View>
      <View
        className={clsx(
          'flex-row flex-wrap gap-x-4 gap-y-2 border-border',
          isDesk ? 'flex-1 border-l pl-6' : 'border-t pt-3'
        )}>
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

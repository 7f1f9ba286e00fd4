import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useFormatter } from '@/i18n/useFormatter';
import type { ColorName } from '@/theme/palette';

interface MoneyFigureProps {
  label: string;
  amount: string;
  color?: ColorName;
  /** A third line, in the danger colour. */
  warning?: string | false;
}

export function MoneyFigure({ label, amount, color, warning }: MoneyFigureProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <View accessible className="grow gap-0.5">
      <Text variant="section" color={color}>
        {formatMoney(amount)}
      </Text>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      {warning ? (
        <Text variant="pill" color="danger">
          {warning}
        </Text>
      ) : null}
    </View>
  );
}

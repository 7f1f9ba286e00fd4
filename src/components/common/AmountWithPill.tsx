import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/i18n/useFormatter';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

import { Text } from './Text';

/** The trailing part of a row that has both a sum of money and a status. */
export function AmountWithPill({
  amount,
  pill,
}: {
  amount: string;
  pill: ReactNode;
}): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <View
      className={
        useIsSingleColumn() ? 'flex-row flex-wrap items-center gap-x-3' : 'items-end gap-1'
      }>
      <Text variant="row">{formatMoney(amount)}</Text>
      {pill}
    </View>
  );
}

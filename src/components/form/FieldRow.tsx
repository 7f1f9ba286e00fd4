import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

interface FieldRowProps {
  /** Each field's share of the width. The default is equal shares. */
  weights?: number[];
  children: ReactNode;
}

/** Fields side by side, or one below the other when the text is large. */
export function FieldRow({ weights, children }: FieldRowProps): ReactElement {
  const isRow = !useIsSingleColumn();
  return (
    <View className={clsx('gap-3', isRow && 'flex-row')}>
      {Children.map(
        children,
        (field, index) =>
          field && <View style={isRow && { flex: weights?.[index] ?? 1 }}>{field}</View>
      )}
    </View>
  );
}

import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

/** Fields of equal width side by side, or one below the other when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isRow = !useIsSingleColumn();
  return (
    <View className={clsx('gap-3', isRow && 'flex-row')}>
      {Children.map(
        children,
        field => field && <View className={clsx(isRow && 'flex-1')}>{field}</View>
      )}
    </View>
  );
}

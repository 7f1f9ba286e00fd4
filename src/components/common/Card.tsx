import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: CardProps): ReactElement {
  return (
    <View className={clsx('overflow-hidden rounded-xl border border-border bg-card', className)}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children, className }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={className}>
      {rows.map((row, index) => (
        <View key={row.key} className={clsx(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

export interface Column<Item> {
  title: string;
  /** The column's share of the row's width. */
  weight: number;
  /** A string is shown as one line of text. */
  render: (item: Item) => ReactNode;
  isNumeric?: boolean;
  /** Makes the title a button. `direction` is set on the column that the list is sorted by. */
  sort?: { direction: 'ascending' | 'descending' | null; onPress: () => void };
}

/** How a list is shown at desk width. */
export interface TableLayout<Item> {
  columns: Column<Item>[];
  onPressRow: (item: Item) => void;
  /** A 44-point control before each row, such as a checkbox. */
  renderRowControl?: (item: Item) => ReactNode;
}

export function TableHeader<Item>({ table }: { table: TableLayout<Item> }): ReactElement {
  return (
    <View className="flex-row">
      {table.renderRowControl && <View className="w-11" />}
      <View className="min-h-11 flex-1 flex-row items-center gap-4 px-4">
        {table.columns.map(column => (
          <Cell key={column.title} column={column}>
            <ColumnTitle column={column} />
          </Cell>
        ))}
      </View>
    </View>
  );
}

export function TableRow<Item>({
  table,
  item,
}: {
  table: TableLayout<Item>;
  item: Item;
}): ReactElement {
  return (
    <View className="flex-row items-center">
      {table.renderRowControl?.(item)}
      <Pressable
        role="button"
        onPress={() => table.onPressRow(item)}
        className="min-h-[52px] flex-1 flex-row items-center gap-4 px-4 hover:bg-track/50 active:bg-track">
        {table.columns.map((column, index) => {
          const content = column.render(item);
          return (
            <Cell key={column.title} column={column}>
              {typeof content === 'string' ? (
                <Text variant={index === 0 ? 'row' : 'body'} numberOfLines={1}>
                  {content}
                </Text>
              ) : (
                content
              )}
            </Cell>
          );
        })}
      </Pressable>
    </View>
  );
}

function Cell<Item>({
  column,
  children,
}: {
  column: Column<Item>;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={column.isNumeric ? 'items-end' : 'items-stretch'}
      style={{ flex: column.weight }}>
      {children}
    </View>
  );
}

function ColumnTitle<Item>({ column: { title, sort } }: { column: Column<Item> }): ReactElement {
  const label = (
    <Text variant="pill" color={sort?.direction ? 'foreground' : 'muted'} numberOfLines={1}>
      {title}
    </Text>
  );
  if (!sort) {
    return label;
  }
  return (
    <Pressable
      role="button"
      onPress={sort.onPress}
      className="min-h-11 flex-row items-center gap-1">
      {label}
      {sort.direction && (
        <Icon name={sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'} size={12} />
      )}
    </Pressable>
  );
}

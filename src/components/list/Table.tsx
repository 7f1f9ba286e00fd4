import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsWideDesk } from '@/theme/useIsWideDesk';

import { CardList, type CardListProps } from './CardList';
import { TableHeader, TableRow } from './TableRows';
import type { Selection } from './useSelection';

export interface ColumnSort {
  /** `null` unless the list is sorted by this column. */
  direction: 'ascending' | 'descending' | null;
  onPress: () => void;
}

export interface Column<Item> {
  title: string;
  /** The column's share of the row's width. */
  weight: number;
  /** In points, for an amount, a date or a pill that must not be cut off. */
  minWidth?: number;
  /** Shown only at a wide desk. */
  isOptional?: boolean;
  /** A string is shown as one line of text. */
  render: (item: Item) => ReactNode;
  isNumeric?: boolean;
  /** Makes the title a button. */
  sort?: ColumnSort;
}

export interface TableSelection<Item> extends Selection {
  /** Names a row's checkbox. */
  getName: (item: Item) => string;
  /** Shown above the column titles while a row is selected. */
  bar: ReactNode;
}

/** How a list is shown at desk width. */
export interface TableLayout<Item> {
  columns: Column<Item>[];
  onPressRow?: (item: Item) => void;
  selection?: TableSelection<Item>;
}

interface TableProps<Item> extends Omit<CardListProps<Item>, 'renderRow'> {
  table: TableLayout<Item>;
}

/** The column titles stay above the scrolling rows, so they keep the focus when the order changes. */
export function Table<Item extends { id: string }>({
  table: fullTable,
  ...listProps
}: TableProps<Item>): ReactElement {
  const isWide = useIsWideDesk();
  const columns = fullTable.columns.filter(column => isWide || !column.isOptional);
  const table = { ...fullTable, columns };
  // A browser's scrollbar makes the rows narrower than the table.
  const [listWidth, setListWidth] = useState<number>();
  const hasRows = listProps.items.length > 0;
  const bar = table.selection && table.selection.ids.size > 0 && table.selection.bar;
  const orderKey = table.columns.map(column => column.sort?.direction).join();
  return (
    <View className="flex-1">
      {(hasRows || bar) && (
        <View className="px-4 pt-3" style={{ maxWidth: listWidth }}>
          <View
            className={clsx(
              'overflow-hidden border border-border bg-card',
              hasRows ? 'rounded-t-xl' : 'rounded-xl'
            )}>
            {bar}
            {hasRows && <TableHeader table={table} items={listProps.items} />}
          </View>
        </View>
      )}
      <CardList
        {...listProps}
        scrollResetKey={orderKey}
        isAttachedAbove={hasRows}
        onContentWidthChange={setListWidth}
        renderRow={item => <TableRow table={table} item={item} />}
      />
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

import type { Column, TableLayout } from './Table';

const CELLS_CLASS_NAME = 'flex-1 flex-row items-center gap-4 px-4';
const SORT_ICONS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;

interface TableHeaderProps<Item> {
  table: TableLayout<Item>;
  items: Item[];
}

export function TableHeader<Item extends { id: string }>({
  table: { columns, selection },
  items,
}: TableHeaderProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isAllSelected = items.every(item => selection?.ids.has(item.id));
  return (
    <View className="flex-row">
      {selection && (
        <Checkbox
          label={t('selection.all')}
          state={isAllSelected || (selection.ids.size > 0 && 'mixed')}
          onPress={isAllSelected ? selection.end : selection.selectAll}
        />
      )}
      <View className={clsx(CELLS_CLASS_NAME, 'min-h-11', selection && 'pl-1')}>
        {columns.map(column => (
          <Cell key={column.title} column={column}>
            <ColumnTitle column={column} />
          </Cell>
        ))}
      </View>
    </View>
  );
}

interface TableRowProps<Item> {
  table: TableLayout<Item>;
  item: Item;
}

export function TableRow<Item extends { id: string }>({
  table: { columns, selection, onPressRow },
  item,
}: TableRowProps<Item>): ReactElement {
  const { t } = useTranslation();
  const className = clsx(CELLS_CLASS_NAME, 'min-h-[52px]', selection && 'pl-1');
  const cells = columns.map((column, index) => {
    const content = column.render(item);
    return (
      <Cell key={column.title} column={column}>
        {typeof content === 'string' ? (
          <Text variant={index === 0 ? 'row' : 'body'} numberOfLines={1} className="max-w-full">
            {content}
          </Text>
        ) : (
          content
        )}
      </Cell>
    );
  });
  return (
    <View className={clsx('flex-row items-center', onPressRow && 'hover:bg-track/50')}>
      {selection && (
        <Checkbox
          label={t('selection.toggle', { name: selection.getName(item) })}
          state={selection.ids.has(item.id)}
          onPress={() => selection.toggle(item.id)}
        />
      )}
      {onPressRow ? (
        <Pressable
          role="button"
          onPress={() => onPressRow(item)}
          className={clsx(className, 'active:opacity-70')}>
          {cells}
        </Pressable>
      ) : (
        <View className={className}>{cells}</View>
      )}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  state: boolean | 'mixed';
  onPress: () => void;
}

function Checkbox({ label, state, onPress }: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={state}
      aria-label={label}
      onPress={() => onPress()}
      className="ml-1 h-11 w-11 items-center justify-center active:opacity-70">
      <View
        className={clsx(
          'h-[18px] w-[18px] items-center justify-center rounded border',
          state ? 'border-primary bg-primary' : 'border-muted'
        )}>
        {state && (
          <Icon name={state === 'mixed' ? 'remove' : 'checkmark'} size={14} color="on-primary" />
        )}
      </View>
    </Pressable>
  );
}

interface CellProps<Item> {
  column: Column<Item>;
  children: ReactNode;
}

function Cell<Item>({ column, children }: CellProps<Item>): ReactElement {
  return (
    <View
      className={column.isNumeric ? 'items-end' : 'items-stretch'}
      style={{ flex: column.weight, minWidth: column.minWidth }}>
      {children}
    </View>
  );
}

function ColumnTitle<Item>({ column: { title, sort } }: { column: Column<Item> }): ReactElement {
  const { t } = useTranslation();
  const label = (
    <Text
      variant="pill"
      color={sort?.direction ? 'foreground' : 'muted'}
      numberOfLines={1}
      className="max-w-full shrink">
      {title}
    </Text>
  );
  if (!sort) {
    return label;
  }
  const { direction, onPress } = sort;
  return (
    <Pressable
      role="button"
      aria-label={t(`sort.${direction ?? 'unsorted'}`, { title })}
      onPress={() => onPress()}
      className="min-h-11 max-w-full flex-row items-center gap-1 active:opacity-70">
      {label}
      <Icon
        name={direction ? SORT_ICONS[direction] : 'chevron-expand'}
        size={12}
        color={direction ? 'foreground' : 'muted'}
      />
    </Pressable>
  );
}

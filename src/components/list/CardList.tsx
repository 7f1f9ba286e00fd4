import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/components/common/useRefreshControl';

export interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Items with the same group share a card. Without it, all do. */
  getGroup?: (item: Item) => string;
  /** Rendered above the card that starts with `firstItem`. */
  renderGroupHeader?: (firstItem: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown instead of the rows when `items` is empty. */
  placeholder?: ReactNode;
  /** How far beyond the screen rows are mounted, in points. */
  drawDistance?: number;
  /** The first row continues a card that is drawn above the list. */
  isAttachedAbove?: boolean;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
  onContentWidthChange?: (width: number) => void;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

const KEEP_SCROLL_OFFSET = { disabled: true };

/** A virtualised list whose rows look like a `RowGroup`, inside the page margin. */
export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  const { items, getKey, renderRow, getGroup, renderGroupHeader, header, footer, placeholder } =
    props;
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.scrollResetKey]);

  function isGroupEdge(item: Item, neighbor: Item | undefined): boolean {
    return neighbor === undefined || getGroup?.(neighbor) !== getGroup?.(item);
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = isGroupEdge(item, items[index - 1]);
    const isLast = isGroupEdge(item, items[index + 1]);
    return (
      <View className={clsx(isLast && 'pb-3')}>
        {isFirst && renderGroupHeader?.(item)}
        <View
          className={clsx(
            'overflow-hidden border-x border-border bg-card',
            !isFirst && 'border-t',
            isFirst && !props.isAttachedAbove && 'rounded-t-xl border-t',
            isLast && 'rounded-b-xl border-b'
          )}>
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      ListEmptyComponent={<View>{placeholder}</View>}
      refreshControl={useRefreshControl(props.onRefresh)}
      onEndReached={props.onEndReached}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      drawDistance={props.drawDistance}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={props.onContentWidthChange}
      contentContainerStyle={props.isAttachedAbove ? styles.attachedContent : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the raised Scan button.
  content: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 32 },
  attachedContent: { paddingHorizontal: 16, paddingBottom: 4 },
});

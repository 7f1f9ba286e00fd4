import type { ReactElement, ReactNode } from 'react';

import { QueryContent, type QueryState } from '@/components/common/QueryContent';
import { Skeleton } from '@/components/common/States';
import { useIsDesk } from '@/theme/useIsDesk';

import { CardList, type CardListProps } from './CardList';
import { Table, type TableLayout } from './Table';

/** The result of `usePagedQuery`, or of a `useQuery` whose data is an array. */
export interface ListQuery<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> extends Pick<
  CardListProps<Item>,
  'renderRow' | 'getGroup' | 'renderGroupHeader' | 'header'
> {
  query: ListQuery<Item>;
  /** An `EmptyState`, or a `NoMatchState` while a search or filter applies. */
  empty: ReactNode;
  /** Replaces the rows and the header at a desk. */
  table?: TableLayout<Item>;
}

/** A list of records with its loading, error and empty states, paging and pull to refresh. */
export function QueryList<Item extends { id: string }>({
  query,
  empty,
  table,
  ...cardProps
}: QueryListProps<Item>): ReactElement {
  const isDesk = useIsDesk();
  const listProps = {
    items: query.data ?? [],
    getKey: (item: Item) => item.id,
    placeholder: <QueryContent query={query}>{() => empty}</QueryContent>,
    footer: query.isFetchingNextPage && <Skeleton rowCount={2} />,
    onRefresh: query.refetch,
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage?.();
      }
    },
  };
  return isDesk && table ? (
    <Table {...listProps} table={table} />
  ) : (
    <CardList {...listProps} {...cardProps} />
  );
}

import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';

import type { ListQuery } from './QueryList';

interface PagedRowsProps<Item> {
  query: ListQuery<Item>;
  renderRow: (item: Item) => ReactNode;
  /** The first row. */
  header?: ReactNode;
  /** The row that stands for an empty list. */
  empty?: ReactNode;
}

/** A short list in one section of a scrolling page. A button loads its next page. */
export function PagedRows<Item extends { id: string }>({
  query,
  renderRow,
  header,
  empty,
}: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={query} isCompact>
      {items => (
        <RowGroup>
          {header}
          {items.length === 0 && empty}
          {items.map(item => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
          {query.hasNextPage && (
            <Button
              variant="link"
              size="small"
              label={t('actions.showMore')}
              isBusy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage?.()}
            />
          )}
        </RowGroup>
      )}
    </QueryContent>
  );
}

import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ChipRow } from '@/components/common/Chips';
import { SearchField } from '@/components/common/SearchField';
import { NoMatchState } from '@/components/common/States';
import { Page, type PageProps } from '@/components/layout/Page';
import { useHardwareBack } from '@/navigation/useHardwareBack';
import { useIsDesk } from '@/theme/useIsDesk';

import type { BulkAction } from './bulkAction';
import type { CardListProps } from './CardList';
import { DeskToolbar } from './DeskToolbar';
import { getSelectionOverrides, type RowOverrides, useSelectionHeader } from './phoneSelection';
import { QueryList } from './QueryList';
import type { Column } from './Table';
import { useBulkActions } from './useBulkActions';
import { isEmptyResult, type ListSearch } from './useListFilter';
import { type RecordQuery, useRecordSelection } from './useRecordSelection';

export interface ListLayout<Item> extends Pick<
  CardListProps<Item>,
  'getGroup' | 'renderGroupHeader'
> {
  renderRow: (item: Item, overrides: RowOverrides) => ReactNode;
  /** Without them, a desk shows the phone's rows too. */
  columns?: Column<Item>[];
  /** Between the filters and the rows of a list that is not a table. */
  listHeader?: ReactNode;
}

interface ListPageProps<Item>
  extends ListLayout<Item>, Pick<PageProps, 'title' | 'subtitle' | 'actions' | 'menu' | 'footer'> {
  query: RecordQuery<Item>;
  onOpen?: (item: Item) => void;
  listFilter: ListSearch;
  /** Without it, the page has no search field. */
  searchPlaceholder?: string;
  /** Above the filters, such as totals. */
  summary?: ReactNode;
  tabs?: ReactNode;
  chips?: ReactNode;
  /** Shown for an empty list while no search or filter applies. */
  empty: ReactNode;
  /** Hides the summary, search and chips. By default it holds whenever `empty` shows. */
  hasNoRecords?: boolean;
  /** Rows can be selected if there is an action. `getName` names a row to the user. */
  bulk?: { actions: BulkAction<Item>[]; getName: (item: Item) => string };
  /** The page's sheets. */
  children?: ReactNode;
}

const NO_BULK_ACTIONS = { actions: [], getName: () => '' };

/** A page of records with its search, filters and bulk actions: rows on a phone, a table at a desk. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>): ReactElement {
  const { query, listFilter, columns, onOpen, tabs, menu = [], bulk = NO_BULK_ACTIONS } = props;
  const { search, setSearch, debouncedSearch, isFiltered, clearFilters } = listFilter;
  const isDesk = useIsDesk();
  const selection = useRecordSelection(query, JSON.stringify([useRoute().params, debouncedSearch]));
  const { bar, sheet } = useBulkActions(bulk.actions, selection, bulk.getName);
  const { activeHeader, startAction } = useSelectionHeader(selection);
  useHardwareBack(selection.isActive, selection.end);

  const canSelect = bulk.actions.length > 0;
  const hasControls = !(props.hasNoRecords ?? (!isFiltered && isEmptyResult(query)));
  // On a phone, the summary would push the matches beneath the keyboard.
  const summary = hasControls && (isDesk || !search) && props.summary;
  const chips = hasControls && props.chips;
  const searchField = hasControls && props.searchPlaceholder !== undefined && (
    <SearchField value={search} onChange={setSearch} placeholder={props.searchPlaceholder} />
  );
  const phoneHeader = (summary || tabs || chips || props.listHeader) && (
    <>
      {summary}
      {tabs}
      {chips && <ChipRow>{chips}</ChipRow>}
      {props.listHeader}
    </>
  );

  function renderRow(item: Item): ReactNode {
    return props.renderRow(item, {
      onPress: onOpen && (() => onOpen(item)),
      ...(canSelect && getSelectionOverrides(selection, item.id)),
    });
  }

  return (
    <Page
      title={props.title}
      subtitle={props.subtitle}
      actions={props.actions}
      menu={[canSelect && hasControls && startAction, ...menu]}
      {...activeHeader}
      headerContent={!isDesk && searchField}
      footer={activeHeader ? bar : props.footer}>
      {isDesk && summary && <View className="px-4 pt-3">{summary}</View>}
      {isDesk && <DeskToolbar tabs={tabs} searchField={searchField} chips={chips} />}
      <QueryList
        query={query}
        header={isDesk ? props.listHeader : phoneHeader}
        renderRow={renderRow}
        getGroup={props.getGroup}
        renderGroupHeader={props.renderGroupHeader}
        table={
          columns && {
            columns,
            onPressRow: onOpen,
            selection: canSelect ? { ...selection, getName: bulk.getName, bar } : undefined,
          }
        }
        empty={isFiltered ? <NoMatchState search={search} onClear={clearFilters} /> : props.empty}
      />
      {sheet}
      {props.children}
    </Page>
  );
}

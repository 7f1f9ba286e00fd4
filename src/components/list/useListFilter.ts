import { useState } from 'react';

import { useDebouncedValue } from '@/helpers/useDebouncedValue';

interface ListFilter<Filter> {
  /** The text of the search field. */
  search: string;
  setSearch: (search: string) => void;
  filter: Partial<Filter>;
  setFilter: (filter: Partial<Filter>) => void;
  /** `filter` and the debounced search, for the list's query. */
  parameters: Partial<Filter> & { search: string };
  isFiltered: boolean;
  clearFilters: () => void;
}

/** The search and filter state of a list page. An `undefined` property filters nothing. */
export function useListFilter<Filter extends object>(
  initialFilter: Partial<Filter> = {}
): ListFilter<Filter> {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const debouncedSearch = useDebouncedValue(search);
  const hasFilter = Object.values(filter).some(value => value !== undefined);
  return {
    search,
    setSearch,
    filter,
    setFilter,
    parameters: { ...filter, search: debouncedSearch },
    isFiltered: hasFilter || Boolean(search || debouncedSearch),
    clearFilters() {
      setSearch('');
      setFilter({});
    },
  };
}

/** The placeholder data of a query belongs to its previous filter, so it does not count. */
export function isEmptyResult(query: { data?: unknown[]; isPlaceholderData: boolean }): boolean {
  return query.data?.length === 0 && !query.isPlaceholderData;
}

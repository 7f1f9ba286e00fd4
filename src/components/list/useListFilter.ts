import { useState } from 'react';

import { useDebouncedValue } from '@/helpers/useDebouncedValue';

import { type ParamSchemas, type ParsedParams, useRouteParams } from './useRouteParams';

export interface ListSearch {
  /** The text of the search field. */
  search: string;
  setSearch: (search: string) => void;
  /** The search for the list's query. */
  debouncedSearch: string;
  isFiltered: boolean;
  clearFilters: () => void;
}

export interface ListFilter<Schemas extends ParamSchemas> extends ListSearch {
  /** An `undefined` property filters nothing. */
  filter: ParsedParams<Schemas>;
  changeFilter: (changes: ParsedParams<Schemas>) => void;
}

/** The search of a list page, and its filters, which are URL parameters. */
export function useListFilter<Schemas extends ParamSchemas>(schemas: Schemas): ListFilter<Schemas> {
  const [search, setSearch] = useState('');
  const [filter, changeFilter] = useRouteParams(schemas);
  const debouncedSearch = useDebouncedValue(search);
  return {
    search,
    setSearch,
    debouncedSearch,
    filter,
    changeFilter,
    isFiltered: Boolean(search || debouncedSearch) || Object.values(filter).some(Boolean),
    clearFilters() {
      setSearch('');
      const entries = Object.keys(schemas).map(name => [name, undefined]);
      changeFilter(Object.fromEntries(entries));
    },
  };
}

/** The placeholder data of a query belongs to its previous filter, so it does not count. */
export function isEmptyResult(query: { data?: unknown[]; isPlaceholderData?: boolean }): boolean {
  return query.data?.length === 0 && !query.isPlaceholderData;
}

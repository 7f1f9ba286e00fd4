import type { ListQuery } from './QueryList';
import { type Selection, useSelection } from './useSelection';

/** A bulk action sends one request for each record. */
const MAX_SELECTED_RECORDS = 500;

export interface RecordQuery<Item> extends ListQuery<Item> {
  isPlaceholderData?: boolean;
  fetchNextPage?: (options?: { throwOnError: boolean }) => Promise<RecordQuery<Item>>;
}

export interface RecordSelection<Item> extends Selection {
  records: Item[];
}

/** A selection among the rows of `query`. A record that leaves the list leaves the selection. */
export function useRecordSelection<Item extends { id: string }>(
  query: RecordQuery<Item>,
  scopeKey: string
): RecordSelection<Item> {
  const selection = useSelection({
    maxCount: MAX_SELECTED_RECORDS,
    listIds: limit => loadIds(query, limit),
    scopeKey,
  });
  const records = query.data?.filter(record => selection.ids.has(record.id)) ?? [];
  return { ...selection, ids: new Set(records.map(record => record.id)), records };
}

async function loadIds<Item extends { id: string }>(
  query: RecordQuery<Item>,
  limit: number
): Promise<string[]> {
  const ids = new Set(query.data?.map(record => record.id));
  let result = query;
  while (result.hasNextPage && result.fetchNextPage && ids.size < limit) {
    result = await result.fetchNextPage({ throwOnError: true });
    result.data?.forEach(record => ids.add(record.id));
  }
  return [...ids];
}

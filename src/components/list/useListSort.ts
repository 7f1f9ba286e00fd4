import { z } from 'zod';

import { useConnectionStatus } from '@/sync/hooks/useSyncEngine';

import type { ColumnSort } from './Table';
import { useRouteParams } from './useRouteParams';

const PARAM_SCHEMAS = { sort: z.string() };

/** The `sort` and `descending` parameters of a list request. */
export interface ListOrder<Field extends string> {
  sort: Field;
  descending: boolean;
}

export interface ListSort<Field extends string> {
  order: ListOrder<Field>;
  /** Returns `undefined` while offline, when the device has no copy in another order. */
  getColumnSort: (field: Field) => ColumnSort | undefined;
}

/**
 * The order of a table, kept in the URL as `sort=name` or, descending, `sort=-name`. The default is
 * the first of `fields`.
 */
export function useListSort<const Field extends string>(
  fields: readonly [Field, ...Field[]],
  { isDescendingByDefault = false }: { isDescendingByDefault?: boolean } = {}
): ListSort<Field> {
  const [{ sort }, changeParams] = useRouteParams(PARAM_SCHEMAS);
  const { isOnline } = useConnectionStatus();
  const chosenField = fields.find(field => sort === field || sort === `-${field}`);
  const order = chosenField
    ? { sort: chosenField, descending: sort !== chosenField }
    : { sort: fields[0], descending: isDescendingByDefault };

  function getColumnSort(field: Field): ColumnSort {
    const currentDirection = order.descending ? 'descending' : 'ascending';
    const direction = field === order.sort ? currentDirection : null;
    return {
      direction,
      onPress: () => changeParams({ sort: direction === 'ascending' ? `-${field}` : field }),
    };
  }

  return { order, getColumnSort: isOnline ? getColumnSort : () => undefined };
}

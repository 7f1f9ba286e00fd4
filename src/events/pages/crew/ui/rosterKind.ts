import type { ComponentType, ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import type { BulkAction } from '@/components/list/bulkAction';
import type { Column, ColumnSort } from '@/components/list/Table';
import type { ListOrder } from '@/components/list/useListSort';
import type { Assignee } from '@/events/hooks/useCrew';
import type { PagedQuery } from '@/lib/query/usePagedQuery';

export interface RosterRecord {
  id: string;
  active: boolean;
}

export interface RosterFormProps<Item> {
  /** Absent for a new record. */
  record?: Item;
  onSaved?: (record: Item) => void;
  onClose: () => void;
}

/** What differs between staff and vehicles, which share their list, picker and event section. */
export interface RosterKind<Item extends RosterRecord, SortField extends string> {
  name: Assignee['kind'];
  icon: IconName;
  useList: (
    filter: { search: string; active?: boolean } & Partial<ListOrder<SortField | 'status'>>
  ) => PagedQuery<Item>;
  describe: (record: Item) => {
    title: string;
    subtitle: string;
    leading: ReactNode;
    action?: ReactNode;
  };
  /** The first is the default. */
  sortFields: [SortField, ...SortField[]];
  getColumns: (getColumnSort: (field: SortField) => ColumnSort | undefined) => Column<Item>[];
  useBulkActions: () => BulkAction<Item>[];
  FormSheet: ComponentType<RosterFormProps<Item>>;
}

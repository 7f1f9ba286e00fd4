import type { ComponentType, ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import type { Column } from '@/components/list/Table';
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
export interface RosterKind<Item extends RosterRecord> {
  name: Assignee['kind'];
  icon: IconName;
  useList: (filter: { search: string; active?: boolean }) => PagedQuery<Item>;
  describe: (record: Item) => {
    title: string;
    subtitle: string;
    leading: ReactNode;
    action?: ReactNode;
  };
  columns: Column<Item>[];
  FormSheet: ComponentType<RosterFormProps<Item>>;
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { EmptyState } from '@/components/common/States';
import { ListPage } from '@/components/list/ListPage';
import { useListFilter } from '@/components/list/useListFilter';
import { useListSort } from '@/components/list/useListSort';
import { usePermission } from '@/lib/workspace';

import type { RosterKind, RosterRecord } from './rosterKind';

export function RosterPage<Item extends RosterRecord, SortField extends string>({
  title,
  kind,
}: {
  title: string;
  kind: RosterKind<Item, SortField>;
}): ReactElement {
  const { t } = useTranslation('events');
  const { useList, useBulkActions, FormSheet } = kind;
  const canEdit = usePermission('edit_sales');
  const listFilter = useListFilter({});
  const { order, getColumnSort } = useListSort<SortField | 'status'>([
    ...kind.sortFields,
    'status',
  ]);
  const [form, setForm] = useState<{ record?: Item } | null>(null);
  const query = useList({ search: listFilter.debouncedSearch, ...order });
  const openNewForm = (): void => setForm({});
  const renderStatus = ({ active }: Item): ReactElement => (
    <Pill
      tone={active ? 'success' : 'neutral'}
      label={t(active ? 'crew.active' : 'crew.inactive')}
    />
  );

  return (
    <ListPage
      title={title}
      actions={[
        canEdit && {
          icon: 'add',
          label: t(`${kind.name}.new`),
          isPrimary: true,
          onPress: openNewForm,
        },
      ]}
      query={query}
      listFilter={listFilter}
      searchPlaceholder={t(`${kind.name}.searchPlaceholder`)}
      columns={[
        ...kind.getColumns(getColumnSort),
        {
          title: t('fields.status'),
          weight: 1.3,
          sort: getColumnSort('status'),
          render: renderStatus,
        },
      ]}
      renderRow={(record, overrides) => (
        <Row
          {...kind.describe(record)}
          trailing={record.active ? undefined : renderStatus(record)}
          {...overrides}
        />
      )}
      onOpen={canEdit ? record => setForm({ record }) : undefined}
      bulk={{ actions: useBulkActions(), getName: record => kind.describe(record).title }}
      empty={
        <EmptyState
          icon={kind.icon}
          title={t(`${kind.name}.emptyTitle`)}
          message={t(`${kind.name}.emptyMessage`)}>
          {canEdit && <Button label={t(`${kind.name}.create`)} onPress={openNewForm} />}
        </EmptyState>
      }>
      {form && (
        <FormSheet
          // The list's copy is the latest revision, which the form needs after an edit conflict.
          record={query.data?.find(record => record.id === form.record?.id) ?? form.record}
          onClose={() => setForm(null)}
        />
      )}
    </ListPage>
  );
}

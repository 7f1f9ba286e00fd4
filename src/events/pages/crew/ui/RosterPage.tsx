import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import { isEmptyResult, useListFilter } from '@/components/list/useListFilter';
import { usePermission } from '@/lib/workspace';

import type { RosterKind, RosterRecord } from './rosterKind';

export function RosterPage<Item extends RosterRecord>({
  title,
  kind,
}: {
  title: string;
  kind: RosterKind<Item>;
}): ReactElement {
  const { t } = useTranslation('events');
  const { useList, FormSheet } = kind;
  const canEdit = usePermission('edit_sales');
  const { search, setSearch, parameters, isFiltered, clearFilters } = useListFilter();
  const [form, setForm] = useState<{ record?: Item } | null>(null);
  const query = useList(parameters);
  const hasNoRecords = !isFiltered && isEmptyResult(query);
  const openNewForm = (): void => setForm({});
  const renderStatus = ({ active }: Item): ReactElement => (
    <Pill
      tone={active ? 'success' : 'neutral'}
      label={t(active ? 'crew.active' : 'crew.inactive')}
    />
  );

  return (
    <Page
      title={title}
      actions={[
        canEdit && {
          icon: 'add',
          label: t(`${kind.name}.new`),
          isPrimary: true,
          onPress: openNewForm,
        },
      ]}
      headerContent={
        !hasNoRecords && (
          <SearchField
            value={search}
            onChange={setSearch}
            placeholder={t(`${kind.name}.searchPlaceholder`)}
          />
        )
      }>
      <QueryList
        query={query}
        renderRow={record => (
          <Row
            {...kind.describe(record)}
            trailing={record.active ? undefined : renderStatus(record)}
            onPress={canEdit ? () => setForm({ record }) : undefined}
          />
        )}
        table={
          canEdit
            ? {
                columns: [
                  ...kind.columns,
                  { title: t('fields.status'), weight: 1, render: renderStatus },
                ],
                onPressRow: record => setForm({ record }),
              }
            : undefined
        }
        empty={
          hasNoRecords ? (
            <EmptyState
              icon={kind.icon}
              title={t(`${kind.name}.emptyTitle`)}
              message={t(`${kind.name}.emptyMessage`)}>
              {canEdit && <Button label={t(`${kind.name}.create`)} onPress={openNewForm} />}
            </EmptyState>
          ) : (
            <NoMatchState search={search} onClear={clearFilters} />
          )
        }
      />
      {form && (
        <FormSheet
          // The list's copy is the latest revision, which the form needs after an edit conflict.
          record={query.data?.find(record => record.id === form.record?.id) ?? form.record}
          onClose={() => setForm(null)}
        />
      )}
    </Page>
  );
}

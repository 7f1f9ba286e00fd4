import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useExportAction } from '@/company/hooks/useExportAction';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/States';
import { ChoiceChips } from '@/components/list/ChoiceChips';
import { ListPage } from '@/components/list/ListPage';
import { useListFilter } from '@/components/list/useListFilter';
import { useListSort } from '@/components/list/useListSort';
import { EntryRow } from '@/finance/components/EntryRow';
import { ENTRY_KINDS, type EntryState, getEntryTitle } from '@/finance/entries';
import { useEntryBulkActions } from '@/finance/hooks/useEntryBulkActions';
import { type EntryFilter, useEntries, useFinanceSummary } from '@/finance/hooks/useFinance';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { FinanceOverview } from './ui/FinanceOverview';
import { useEntryColumns } from './ui/useEntryColumns';

const STATES = ['open', 'overdue', 'paid'] as const;
const FILTERS = { state: z.enum([...STATES, 'all']), kind: z.enum(ENTRY_KINDS) };
const STATE_FILTERS: Record<EntryState | 'all', EntryFilter> = {
  all: {},
  open: { paid: false },
  overdue: { overdue: true },
  paid: { paid: true },
};

export function FinancePage({ navigation }: ScreenProps<'Finance'>): ReactElement {
  const { t } = useTranslation('finance');
  const canEdit = usePermission('edit_finance');
  const { exportAction, exportSheet } = useExportAction('finance');
  const listFilter = useListFilter(FILTERS);
  const { filter, changeFilter, debouncedSearch } = listFilter;
  const { state = 'open', kind } = filter;
  const sort = useListSort(['due_date', 'description', 'event', 'kind', 'status', 'amount']);
  const query = useEntries({
    search: debouncedSearch,
    kind,
    ...STATE_FILTERS[state],
    ...sort.order,
  });
  const summary = useFinanceSummary();
  const hasNoEntries = useEntries({ limit: 1 }).data?.length === 0;
  const openNewEntry = (): void => navigation.push('FinanceEntry');

  function showAll(): void {
    listFilter.setSearch('');
    changeFilter({ state: 'all', kind: undefined });
  }

  const chips = (
    <>
      <ChoiceChips
        values={STATES}
        value={state === 'all' ? undefined : state}
        getLabel={value => t(`state.${value}`)}
        onChange={value => changeFilter({ state: value ?? 'all' })}
      />
      <ChoiceChips
        values={ENTRY_KINDS}
        value={kind}
        getLabel={value => t(`kind.${value}`)}
        onChange={value => changeFilter({ kind: value })}
      />
    </>
  );
  const emptyState = (
    <EmptyState icon="wallet-outline" title={t('empty.title')} message={t('empty.message')}>
      {canEdit && <Button label={t('empty.action')} onPress={openNewEntry} />}
    </EmptyState>
  );
  return (
    <ListPage
      title={t('title')}
      actions={[
        canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openNewEntry },
      ]}
      menu={[exportAction]}
      query={{ ...query, refetch: () => Promise.all([query.refetch(), summary.refetch()]) }}
      // The default state is a filter too.
      listFilter={{ ...listFilter, isFiltered: !hasNoEntries, clearFilters: showAll }}
      searchPlaceholder={t('search')}
      summary={summary.data && <FinanceOverview summary={summary.data} />}
      chips={chips}
      columns={useEntryColumns(sort)}
      renderRow={(entry, overrides) => <EntryRow entry={entry} showsEvent {...overrides} />}
      onOpen={({ id }) => navigation.push('FinanceEntry', { id })}
      bulk={{ actions: useEntryBulkActions(), getName: getEntryTitle }}
      empty={emptyState}>
      {exportSheet}
    </ListPage>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAction } from '@/company/hooks/useExportAction';
import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chips';
import { SearchField } from '@/components/common/SearchField';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import { useListFilter } from '@/components/list/useListFilter';
import { EntryRow } from '@/finance/components/EntryRow';
import { ENTRY_KINDS, type EntryState } from '@/finance/entries';
import { type EntryFilter, useEntries, useFinanceSummary } from '@/finance/hooks/useFinance';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { FinanceOverview } from './ui/FinanceOverview';
import { useEntryTable } from './ui/useEntryTable';

const STATES = ['open', 'overdue', 'paid'] as const;
const STATE_FILTERS: Record<EntryState, EntryFilter> = {
  open: { paid: false },
  overdue: { overdue: true },
  paid: { paid: true },
};

export function FinancePage({ navigation }: ScreenProps<'Finance'>): ReactElement {
  const { t } = useTranslation('finance');
  const canEdit = usePermission('edit_finance');
  const table = useEntryTable();
  const { exportAction, exportSheet } = useExportAction('finance');
  const { search, setSearch, filter, setFilter, parameters, clearFilters } = useListFilter<{
    state: EntryState;
    kind: Schema<'FinanceEntryKind'>;
  }>({ state: 'open' });
  const { state, kind } = filter;
  const query = useEntries({ ...(state && STATE_FILTERS[state]), kind, search: parameters.search });
  const summary = useFinanceSummary();
  const hasNoEntries = useEntries({ limit: 1 }).data?.length === 0;
  const openNewEntry = (): void => navigation.push('FinanceEntry');

  const header = (
    <>
      {summary.data && <FinanceOverview summary={summary.data} />}
      <ChipRow>
        {STATES.map(value => (
          <Chip
            key={value}
            label={t(`state.${value}`)}
            isSelected={value === state}
            onPress={() => setFilter({ kind, state: value === state ? undefined : value })}
          />
        ))}
        {ENTRY_KINDS.map(value => (
          <Chip
            key={value}
            label={t(`kind.${value}`)}
            isSelected={value === kind}
            onPress={() => setFilter({ state, kind: value === kind ? undefined : value })}
          />
        ))}
      </ChipRow>
    </>
  );
  const emptyState = (
    <EmptyState icon="wallet-outline" title={t('empty.title')} message={t('empty.message')}>
      {canEdit && <Button label={t('empty.action')} onPress={openNewEntry} />}
    </EmptyState>
  );
  return (
    <Page
      title={t('title')}
      actions={[
        canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openNewEntry },
      ]}
      menu={[exportAction]}
      headerContent={
        !hasNoEntries && (
          <SearchField value={search} onChange={setSearch} placeholder={t('search')} />
        )
      }>
      <QueryList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), summary.refetch()]) }}
        header={!hasNoEntries && header}
        renderRow={entry => <EntryRow entry={entry} showsEvent />}
        table={table}
        empty={hasNoEntries ? emptyState : <NoMatchState search={search} onClear={clearFilters} />}
      />
      {exportSheet}
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAction } from '@/company/hooks/useExportAction';
import type { MenuAction } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { SearchField } from '@/components/common/SearchField';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import type { Column } from '@/components/list/Table';
import { isEmptyResult, useListFilter } from '@/components/list/useListFilter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { ClientRow } from '@/sales/components/ClientRow';
import { type ClientFilter, useClients } from '@/sales/hooks/useClients';

import { ClientFilterChips } from './ui/ClientFilterChips';

type Client = Schema<'Client'>;

export function ClientsPage({ navigation }: ScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const canEdit = usePermission('edit_sales');
  const canImport = usePermission('administer');
  const columns = useColumns();
  const { exportAction, exportSheet } = useExportAction('clients');
  const { search, setSearch, filter, setFilter, parameters, isFiltered, clearFilters } =
    useListFilter<ClientFilter>();
  const query = useClients(parameters);
  const hasNoClients = !isFiltered && isEmptyResult(query);

  const openClient = ({ id }: Client): void => navigation.navigate('Client', { id });
  const openForm = (): void => navigation.navigate('ClientForm');

  const importAction: MenuAction | false = canImport && {
    icon: 'cloud-upload-outline',
    label: t('common:actions.importSpreadsheet'),
    onPress: () => navigation.navigate('Import', { kind: 'clients' }),
  };
  const emptyState = (
    <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')}>
      {canEdit && <Button label={t('empty.create')} onPress={openForm} />}
      {importAction && (
        <Button variant="link" label={importAction.label} onPress={importAction.onPress} />
      )}
    </EmptyState>
  );
  return (
    <Page
      title={t('common:destinations.Clients')}
      actions={[canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openForm }]}
      menu={[importAction, exportAction]}
      headerContent={
        !hasNoClients && (
          <SearchField value={search} onChange={setSearch} placeholder={t('searchPlaceholder')} />
        )
      }>
      <QueryList
        query={query}
        header={!hasNoClients && <ClientFilterChips filter={filter} onChange={setFilter} />}
        renderRow={client => <ClientRow client={client} onPress={() => openClient(client)} />}
        table={{ columns, onPressRow: openClient }}
        empty={hasNoClients ? emptyState : <NoMatchState search={search} onClear={clearFilters} />}
      />
      {exportSheet}
    </Page>
  );
}

function useColumns(): Column<Client>[] {
  const { t } = useTranslation('clients');
  return [
    { title: t('fields.name'), weight: 3, render: client => client.name },
    { title: t('fields.city'), weight: 2, render: client => client.city },
    { title: t('fields.email'), weight: 3, render: client => client.email ?? '' },
    { title: t('fields.phone'), weight: 2, render: client => client.phone },
    {
      title: t('fields.kind'),
      weight: 1.5,
      render: client =>
        client.active ? (
          <Pill tone="accent" label={t(`kinds.${client.kind}`)} />
        ) : (
          <Pill label={t('inactive')} />
        ),
    },
  ];
}

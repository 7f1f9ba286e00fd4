import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAction } from '@/company/hooks/useExportAction';
import type { MenuAction } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { EmptyState } from '@/components/common/States';
import { ListPage } from '@/components/list/ListPage';
import type { Column } from '@/components/list/Table';
import { useListFilter } from '@/components/list/useListFilter';
import { type ListSort, useListSort } from '@/components/list/useListSort';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { ClientRow } from '@/sales/components/ClientRow';
import { useClientBulkActions } from '@/sales/hooks/useClientBulkActions';
import { type ClientFilter, useClients } from '@/sales/hooks/useClients';

import { CLIENT_FILTERS, ClientFilterChips } from './ui/ClientFilterChips';

type Client = Schema<'Client'>;

export function ClientsPage({ navigation }: ScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const canEdit = usePermission('edit_sales');
  const canImport = usePermission('administer');
  const { exportAction, exportSheet } = useExportAction('clients');
  const listFilter = useListFilter(CLIENT_FILTERS);
  const sort = useListSort(['name', 'city', 'email', 'kind']);
  const { kind, city, status } = listFilter.filter;
  const query = useClients({
    search: listFilter.debouncedSearch,
    kind,
    city,
    active: status && status === 'active',
    ...sort.order,
  });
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
    <ListPage
      title={t('common:destinations.Clients')}
      actions={[canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openForm }]}
      menu={[importAction, exportAction]}
      query={query}
      listFilter={listFilter}
      searchPlaceholder={t('searchPlaceholder')}
      chips={<ClientFilterChips {...listFilter} />}
      columns={useColumns(sort)}
      renderRow={(client, overrides) => <ClientRow client={client} {...overrides} />}
      onOpen={({ id }) => navigation.navigate('Client', { id })}
      bulk={{ actions: useClientBulkActions(), getName: client => client.name }}
      empty={emptyState}>
      {exportSheet}
    </ListPage>
  );
}

function useColumns({
  getColumnSort,
}: ListSort<NonNullable<ClientFilter['sort']>>): Column<Client>[] {
  const { t } = useTranslation('clients');
  return [
    {
      title: t('fields.name'),
      weight: 3,
      sort: getColumnSort('name'),
      render: client => client.name,
    },
    {
      title: t('fields.city'),
      weight: 2,
      sort: getColumnSort('city'),
      render: client => client.city,
    },
    {
      title: t('fields.email'),
      weight: 3,
      isOptional: true,
      sort: getColumnSort('email'),
      render: client => client.email ?? '',
    },
    { title: t('fields.phone'), weight: 2, minWidth: 140, render: client => client.phone },
    {
      title: t('fields.kind'),
      weight: 1.5,
      minWidth: 104,
      sort: getColumnSort('kind'),
      render: client =>
        client.active ? (
          <Pill tone="accent" label={t(`kinds.${client.kind}`)} />
        ) : (
          <Pill label={t('inactive')} />
        ),
    },
  ];
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState } from '@/components/common/States';
import { ChoiceChips } from '@/components/list/ChoiceChips';
import { ListPage } from '@/components/list/ListPage';
import type { Column } from '@/components/list/Table';
import { useListFilter } from '@/components/list/useListFilter';
import { type ListSort, useListSort } from '@/components/list/useListSort';
import { useRouteParams } from '@/components/list/useRouteParams';
import { useFormatter } from '@/i18n/useFormatter';
import type { QueryOf, Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenChecks } from '@/sync/hooks/useChecks';
import { useSyncStatus } from '@/sync/hooks/useSyncEngine';

import { CheckResultPill, CheckRow } from '../../components/CheckRow';
import { OpenChecksSection } from '../../components/OpenChecksSection';
import { getCheckSubject } from '../../helpers/checkAppearance';
import { listOperatorNames } from '../../helpers/report';
import { useCheckList } from '../../hooks/useCheckList';
import { useNavigateToCheck } from '../../hooks/useNavigateToCheck';

const TAB_PARAMS = { tab: z.enum(['open', 'past']) };
const FILTERS = { kind: z.enum(['dispatch', 'return', 'inventory']) };

export function ChecksPage({ navigation }: ScreenProps<'Checks'>): ReactElement {
  const { t } = useTranslation(['checkReports', 'checks', 'common']);
  const canRunInventory = usePermission('manage_assets');
  const [{ tab = 'open' }, changeParams] = useRouteParams(TAB_PARAMS);
  const listFilter = useListFilter(FILTERS);
  const { filter, changeFilter, isFiltered } = listFilter;
  const sort = useListSort(['started_at', 'subject', 'kind'], { isDescendingByDefault: true });
  const query = useCheckList({ is_open: tab === 'open', kind: filter.kind, ...sort.order });
  // The device keeps every open check, including those that it started without a connection.
  const hasStoredChecks = useOpenChecks().length > 0;
  const showsStoredChecks = !useSyncStatus().isOnline && tab === 'open' && hasStoredChecks;
  const startInventory = (): void => navigation.navigate('StartInventory');

  const emptyState = (
    <EmptyState
      icon="clipboard-outline"
      title={t(`list.empty.${tab}`)}
      message={t('list.empty.message')}>
      {canRunInventory && <Button label={t('list.empty.inventory')} onPress={startInventory} />}
      <Button
        variant="link"
        label={t('list.empty.events')}
        onPress={() => navigation.navigate('Events')}
      />
    </EmptyState>
  );
  return (
    <ListPage
      title={t('common:destinations.Checks')}
      actions={[
        canRunInventory && {
          icon: 'add',
          label: t('inventory.title'),
          isPrimary: true,
          onPress: startInventory,
        },
      ]}
      // The stored checks take the place of the server's list and of its filter.
      query={showsStoredChecks ? { ...query, data: [], isPlaceholderData: false } : query}
      listFilter={{ ...listFilter, isFiltered: isFiltered && !showsStoredChecks }}
      empty={showsStoredChecks ? <OpenChecksSection /> : emptyState}
      tabs={
        <SegmentedControl
          value={tab}
          onChange={value => changeParams({ tab: value })}
          segments={TAB_PARAMS.tab.options.map(value => ({ value, label: t(`list.${value}`) }))}
        />
      }
      chips={
        <ChoiceChips
          allLabel={t('list.all')}
          values={FILTERS.kind.options}
          value={filter.kind}
          getLabel={kind => t(`checks:kinds.${kind}`)}
          onChange={kind => changeFilter({ kind })}
        />
      }
      columns={useColumns(sort)}
      renderRow={check => <CheckRow check={check} />}
      onOpen={useNavigateToCheck()}
    />
  );
}

function useColumns({
  getColumnSort,
}: ListSort<NonNullable<QueryOf<'/checks'>['sort']>>): Column<Schema<'Check'>>[] {
  const { t } = useTranslation(['checkReports', 'checks']);
  const { formatDateTime } = useFormatter();
  return [
    {
      title: t('list.subject'),
      weight: 3,
      sort: getColumnSort('subject'),
      render: check => getCheckSubject(check),
    },
    {
      title: t('list.kind'),
      weight: 1.5,
      sort: getColumnSort('kind'),
      render: check => t(`checks:kinds.${check.kind}`),
    },
    {
      title: t('document.started'),
      weight: 2,
      sort: getColumnSort('started_at'),
      render: check => formatDateTime(check.started_at),
    },
    {
      title: t('list.operators'),
      weight: 3,
      isOptional: true,
      render: check => listOperatorNames(check).join(', '),
    },
    {
      title: t('document.result'),
      weight: 1.5,
      minWidth: 104,
      render: check => <CheckResultPill check={check} />,
    },
  ];
}

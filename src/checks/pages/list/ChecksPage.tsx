import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { OpenChecksSection } from '@/checks/components/OpenChecksSection';
import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chips';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import type { Column } from '@/components/list/Table';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenChecks } from '@/sync/hooks/useChecks';
import { useSyncStatus } from '@/sync/hooks/useSyncEngine';

import { CheckResultPill, CheckRow, useOpenCheck } from '../../components/CheckRow';
import { getCheckSubject, listOperatorNames } from '../../helpers/report';
import { useCheckList } from '../../hooks/useCheckList';

const KINDS = ['dispatch', 'return', 'inventory'] as const;

export function ChecksPage({ navigation }: ScreenProps<'Checks'>): ReactElement {
  const { t } = useTranslation(['checkReports', 'checks', 'common']);
  const canRunInventory = usePermission('manage_assets');
  const [tab, setTab] = useState<'open' | 'past'>('open');
  const [kind, setKind] = useState<Schema<'CheckKind'>>();
  const query = useCheckList({ is_open: tab === 'open', kind });
  const table = { columns: useColumns(), onPressRow: useOpenCheck() };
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
    <Page
      title={t('common:destinations.Checks')}
      actions={[
        canRunInventory && {
          icon: 'add',
          label: t('inventory.title'),
          isPrimary: true,
          onPress: startInventory,
        },
      ]}
      headerContent={
        <SegmentedControl
          isOnHeader
          value={tab}
          onChange={setTab}
          segments={[
            { value: 'open', label: t('list.open') },
            { value: 'past', label: t('list.past') },
          ]}
        />
      }>
      {showsStoredChecks ? (
        <ScrollView>
          <View className="px-4 py-3">
            <OpenChecksSection />
          </View>
        </ScrollView>
      ) : (
        <QueryList
          query={query}
          header={
            (kind !== undefined || query.data?.length !== 0) && (
              <ChipRow>
                {[undefined, ...KINDS].map(option => (
                  <Chip
                    key={option ?? 'all'}
                    label={t(option ? `checks:kinds.${option}` : 'list.all')}
                    isSelected={option === kind}
                    onPress={() => setKind(option)}
                  />
                ))}
              </ChipRow>
            )
          }
          renderRow={check => <CheckRow check={check} />}
          table={table}
          empty={kind ? <NoMatchState search="" onClear={() => setKind(undefined)} /> : emptyState}
        />
      )}
    </Page>
  );
}

function useColumns(): Column<Schema<'Check'>>[] {
  const { t } = useTranslation(['checkReports', 'checks']);
  const { formatDateTime } = useFormatter();
  return [
    { title: t('list.subject'), weight: 3, render: check => getCheckSubject(check, t) },
    { title: t('list.kind'), weight: 1.5, render: check => t(`checks:kinds.${check.kind}`) },
    { title: t('document.started'), weight: 2, render: check => formatDateTime(check.started_at) },
    { title: t('list.operators'), weight: 3, render: check => listOperatorNames(check).join(', ') },
    {
      title: t('document.result'),
      weight: 1.5,
      render: check => <CheckResultPill check={check} />,
    },
  ];
}

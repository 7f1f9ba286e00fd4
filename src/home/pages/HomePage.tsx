import { useQueryClient } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenChecksSection } from '@/checks/components/OpenChecksSection';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollPage } from '@/components/layout/Page';
import { TodayEventsSection } from '@/events/components/TodayEventsSection';
import { UnpaidTotalsSection } from '@/finance/components/UnpaidTotalsSection';
import { capitalizeFirstLetter } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { invalidateAllQueries } from '@/lib/query/invalidation';
import { usePermission, useWorkspace } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { SentQuotesSection } from '@/sales/components/SentQuotesSection';
import { useIsCompact } from '@/theme/useIsCompact';
import { useIsDesk } from '@/theme/useIsDesk';
import { useIsWideDesk } from '@/theme/useIsWideDesk';
import { useAssetCounts } from '@/warehouse/hooks/useAssets';

import { FirstSteps } from './ui/FirstSteps';
import { StatusCounts, StatusCountsSkeleton } from './ui/StatusCounts';

export function HomePage({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { company } = useWorkspace();
  const { formatDate, getToday } = useFormatter();
  const queryClient = useQueryClient();
  const isDesk = useIsDesk();
  const isCompact = useIsCompact();
  const canEditSales = usePermission('edit_sales');
  const canReadFinance = usePermission('read_finance');
  const countsQuery = useAssetCounts();
  const hasTwoColumns = useIsWideDesk() && (canEditSales || canReadFinance);
  const columnClassName = clsx('gap-3', hasTwoColumns && 'flex-1');
  return (
    <ScrollPage
      isNarrow={false}
      title={company.name}
      subtitle={capitalizeFirstLetter(
        formatDate(getToday(), { weekday: 'long', day: 'numeric', month: 'long' })
      )}
      actions={[
        // The sidebar has its own search, and More also leads to the account.
        !isDesk && {
          icon: 'search-outline',
          label: t('common:actions.search'),
          onPress: () => navigation.navigate('Search'),
        },
        !isCompact && {
          icon: 'person-circle-outline',
          label: t('more.account'),
          onPress: () => navigation.navigate('Account'),
        },
      ]}
      onRefresh={() => invalidateAllQueries(queryClient)}>
      <QueryContent isCompact query={countsQuery} skeleton={<StatusCountsSkeleton />}>
        {counts => <StatusCounts counts={counts} />}
      </QueryContent>
      {countsQuery.data?.total === 0 && <FirstSteps />}
      <View className={clsx(hasTwoColumns ? 'flex-row gap-6' : 'gap-3')}>
        <View className={columnClassName}>
          <OpenChecksSection />
          <TodayEventsSection />
        </View>
        <View className={columnClassName}>
          {canEditSales && <SentQuotesSection />}
          {canReadFinance && <UnpaidTotalsSection />}
        </View>
      </View>
    </ScrollPage>
  );
}

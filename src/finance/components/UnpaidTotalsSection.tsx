import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/common/Section';
import { ENTRY_KINDS } from '@/finance/entries';
import { useFinanceSummary } from '@/finance/hooks/useFinance';
import { useAppNavigation } from '@/navigation/routes';
import { useIsWideDesk } from '@/theme/useIsWideDesk';

import { UnpaidTotalCards } from './UnpaidTotalCards';

/** Home's summary of unpaid entries. Without any, it shows only at a wide desk, to fill its column. */
export function UnpaidTotalsSection(): ReactElement | null {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const summary = useFinanceSummary().data;
  const isWideDesk = useIsWideDesk();
  const hasUnpaid = ENTRY_KINDS.some(kind => Number(summary?.[kind].unpaid) > 0);
  if (!summary || !(hasUnpaid || isWideDesk)) {
    return null;
  }
  return (
    <Section
      title={t('overview.title')}
      action={{ label: t('overview.open'), onPress: () => navigation.navigate('Finance') }}>
      <View className="flex-row flex-wrap gap-3">
        <UnpaidTotalCards summary={summary} />
      </View>
    </Section>
  );
}

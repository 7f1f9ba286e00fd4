import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { MarginFigures } from '@/finance/components/MarginFigures';
import { MoneyFigure } from '@/finance/components/MoneyFigure';
import { ENTRY_KINDS } from '@/finance/entries';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

export function FinanceOverview({ summary }: { summary: Schema<'FinanceSummary'> }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  return (
    <View className="flex-row flex-wrap gap-3 pt-1">
      {ENTRY_KINDS.map(kind => {
        const { unpaid, overdue } = summary[kind];
        return (
          <Card key={kind} className="min-w-[136px] flex-1 p-3.5">
            <MoneyFigure
              label={t(`overview.${kind}`)}
              amount={unpaid}
              warning={
                Number(overdue) > 0 && t('overview.overdue', { amount: formatMoney(overdue) })
              }
            />
          </Card>
        );
      })}
      <Card className="min-w-[280px] flex-[2.5]">
        <MarginFigures summary={summary} />
      </Card>
    </View>
  );
}

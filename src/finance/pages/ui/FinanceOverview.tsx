import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { MarginFigures } from '@/finance/components/MarginFigures';
import { UnpaidTotalCards } from '@/finance/components/UnpaidTotalCards';
import type { Schema } from '@/lib/api/types';

export function FinanceOverview({ summary }: { summary: Schema<'FinanceSummary'> }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3 pt-1">
      <UnpaidTotalCards summary={summary} />
      <Card className="min-w-[280px] flex-[2.5]">
        <MarginFigures summary={summary} />
      </Card>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ENTRY_KINDS } from '@/finance/entries';
import type { Schema } from '@/lib/api/types';

import { MoneyFigure } from './MoneyFigure';

export function MarginFigures({ summary }: { summary: Schema<'FinanceSummary'> }): ReactElement {
  const { t } = useTranslation('finance');
  return (
    <View className="flex-row flex-wrap gap-3 p-3.5">
      {ENTRY_KINDS.map(kind => (
        <MoneyFigure key={kind} label={t(`kind.${kind}`)} amount={summary[kind].total} />
      ))}
      <MoneyFigure
        label={t('margin')}
        amount={summary.margin}
        color={Number(summary.margin) < 0 ? 'danger' : 'success'}
      />
    </View>
  );
}

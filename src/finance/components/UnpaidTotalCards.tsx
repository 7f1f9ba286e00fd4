import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ENTRY_KINDS } from '@/finance/entries';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

import { MoneyFigure } from './MoneyFigure';

/** One card for each kind of entry. Place it in a wrapping row. */
export function UnpaidTotalCards({ summary }: { summary: Schema<'FinanceSummary'> }): ReactNode {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const isSingleColumn = useIsSingleColumn();
  return ENTRY_KINDS.map(kind => {
    const { unpaid, overdue } = summary[kind];
    return (
      <Card
        key={kind}
        className={clsx('p-3.5', isSingleColumn ? 'w-full' : 'min-w-[136px] flex-1')}>
        <MoneyFigure
          label={t(`overview.${kind}`)}
          amount={unpaid}
          warning={Number(overdue) > 0 && t('overview.overdue', { amount: formatMoney(overdue) })}
        />
      </Card>
    );
  });
}

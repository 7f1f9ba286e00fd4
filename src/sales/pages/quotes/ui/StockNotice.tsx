import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/i18n/useFormatter';
import type { LineStock } from '@/sales/quotes/quoteLines';
import { describeShortage } from '@/sales/quotes/quoteText';

interface StockNoticeProps {
  model: string;
  stock: LineStock;
  onSubHire?: (shortCount: number) => void;
}

export function StockNotice({ model, stock, onSubHire }: StockNoticeProps): ReactElement {
  const { t } = useTranslation('quotes');
  const formatter = useFormatter();
  const { shortCount, freeCount, usableCount } = stock;
  if (shortCount === 0) {
    return (
      <Notice tone="success" message={t('stock.freeOnDates', { count: freeCount, usableCount })} />
    );
  }
  return (
    <Notice
      tone="warning"
      message={describeShortage(model, stock, formatter)}
      action={
        onSubHire && { label: t('line.subHireShortage'), onPress: () => onSubHire(shortCount) }
      }
    />
  );
}

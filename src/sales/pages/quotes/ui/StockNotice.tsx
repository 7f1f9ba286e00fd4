import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/i18n/useFormatter';
import type { LineStock } from '@/sales/quotes/quoteLines';
import { describeShortage } from '@/sales/quotes/quoteText';

export function StockNotice({ stock }: { stock: LineStock }): ReactElement {
  const { t } = useTranslation('quotes');
  const formatter = useFormatter();
  const { shortCount, freeCount, usableCount } = stock;
  return shortCount === 0 ? (
    <Notice tone="success" message={t('stock.freeOnDates', { count: freeCount, usableCount })} />
  ) : (
    <Notice tone="warning" message={describeShortage(stock, formatter)} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountWithPill } from '@/components/common/AmountWithPill';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { useWorkspace } from '@/lib/workspace';
import { type DraftLine, getLineTitle, type LineStock } from '@/sales/quotes/quoteLines';
import { calculateLineTotal } from '@/sales/quotes/quoteTotals';

import { StockNotice } from './StockNotice';

interface LineRowProps {
  line: DraftLine;
  /** Absent for a service, and while availability is unknown. */
  stock?: LineStock;
  onPress: () => void;
}

export function LineRow({ line, stock, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatMoney, formatNumber } = useFormatter();
  const total = calculateLineTotal(line, useWorkspace().company.minor_unit_digits);
  const price = [
    formatNumber(line.qty),
    t('dayCount', { count: line.days }),
    formatMoney(line.unit_price),
  ].join(' × ');
  const subHire =
    line.sub_hired_qty > 0 &&
    joinDetails(t('line.subHired', { count: line.sub_hired_qty }), line.supplier);
  // A shortage that no event causes is explained by the pill alone.
  const hasCompetingEvents = stock && stock.shortCount > 0 && stock.bookings.length > 0;
  return (
    <>
      <Row
        title={getLineTitle(line)}
        subtitle={subHire ? `${price}\n${subHire}` : price}
        trailing={<AmountWithPill amount={total} pill={stock && <StockPill stock={stock} />} />}
        onPress={onPress}
      />
      {hasCompetingEvents && (
        <View className="px-3.5 pb-3">
          <StockNotice stock={stock} />
        </View>
      )}
    </>
  );
}

export function StockPill({ stock }: { stock: LineStock }): ReactElement {
  const { t } = useTranslation('quotes');
  return stock.shortCount > 0 ? (
    <Pill tone="danger" label={t('stock.short', { count: stock.shortCount })} />
  ) : (
    <Pill
      tone={stock.freeCount > 0 ? 'success' : 'neutral'}
      label={t('stock.free', { count: stock.freeCount })}
    />
  );
}

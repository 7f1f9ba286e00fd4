// Wording that the editor, the lists and the PDF share.

import { PERCENT_FRACTION_DIGITS } from '@/components/form/fieldSchemas';
import type { Formatter } from '@/i18n/createFormatter';
import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';
import type { LabeledValue } from '@/lib/documents/documentBlocks';

import type { LineStock } from './quoteLines';
import type { QuoteTotals } from './quoteTotals';

const MAX_NAMED_BOOKING_COUNT = 5;

export type QuoteAmounts = QuoteTotals & Pick<Schema<'Quote'>, 'discount_percent' | 'tax_percent'>;

export function formatQuoteNumber(number: number): string {
  return String(number).padStart(4, '0');
}

export function formatQuoteTitle(number: number): string {
  return i18n.t('quotes:numberedTitle', { number: formatQuoteNumber(number) });
}

/** Returns the rows that add up to the total, and then the total. Rows of zero are omitted. */
export function listAmountRows(amounts: QuoteAmounts, formatter: Formatter): LabeledValue[] {
  const formatPercent = (percent: string): string =>
    formatter.formatNumber(percent, PERCENT_FRACTION_DIGITS);
  const buildRow = (label: string, amount: string, sign = ''): LabeledValue[] =>
    Number(amount) === 0 ? [] : [{ label, value: sign + formatter.formatMoney(amount) }];
  return [
    ...buildRow(i18n.t('quotes:equipment'), amounts.equipment_total),
    ...buildRow(
      i18n.t('quotes:discountRow', { percent: formatPercent(amounts.discount_percent) }),
      amounts.discount_amount,
      '−'
    ),
    ...buildRow(i18n.t('quotes:services'), amounts.service_total),
    ...buildRow(
      i18n.t('quotes:taxRow', { percent: formatPercent(amounts.tax_percent) }),
      amounts.tax_amount
    ),
    { label: i18n.t('quotes:total'), value: formatter.formatMoney(amounts.total) },
  ];
}

/** Says how many units are missing, and which events have them. */
export function describeShortage(stock: LineStock, formatter: Formatter): string {
  const bookings = stock.bookings
    .slice(0, MAX_NAMED_BOOKING_COUNT)
    .map(({ quantity, event_name: event, end_at }) =>
      end_at === null
        ? i18n.t('quotes:stock.overdue', { count: quantity, event })
        : i18n.t('quotes:stock.booked', {
            count: quantity,
            event,
            end: formatBookingEnd(end_at, formatter),
          })
    );
  const summary = i18n.t('quotes:stock.shortage', {
    count: stock.shortCount,
    usableCount: stock.usableCount,
  });
  const otherCount = stock.bookings.length - bookings.length;
  const others =
    otherCount > 0 ? [i18n.t('quotes:stock.otherBookings', { count: otherCount })] : [];
  return [summary, ...bookings, ...others].join('\n');
}

/** An end at midnight is named by the day that it closes. */
export function formatBookingEnd(
  endAt: string,
  { toDate, formatDate, formatDateTime }: Formatter
): string {
  const lastDate = toDate(new Date(Date.parse(endAt) - 1).toISOString());
  return lastDate === toDate(endAt) ? formatDateTime(endAt) : formatDate(lastDate);
}

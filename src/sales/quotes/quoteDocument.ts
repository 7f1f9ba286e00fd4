import type { Formatter } from '@/i18n/createFormatter';
import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';
import { buildClientParty, type DocumentContent } from '@/lib/documents/businessDocument';
import {
  type DocumentColumn,
  renderTable,
  renderTextBlock,
  renderTotals,
} from '@/lib/documents/documentBlocks';

import { getLineTitle, isServiceLine } from './quoteLines';
import { formatQuoteTitle, listAmountRows } from './quoteText';

/** The client's copy of `quote`. It leaves out sub-hire and availability. */
export function buildQuoteDocument(
  quote: Schema<'Quote'>,
  terms: string,
  formatter: Formatter
): DocumentContent {
  const formatLongDate = (date: string): string =>
    formatter.formatDate(date, { dateStyle: 'long' });
  const dates = [...new Set([quote.start_date, quote.end_date])].map(formatLongDate).join(' – ');
  return {
    title: formatQuoteTitle(quote.number),
    facts: [
      {
        label: i18n.t('quotes:document.issued'),
        value: formatLongDate(formatter.toDate(quote.created_at)),
      },
    ],
    parties: [
      buildClientParty(quote.client),
      {
        label: i18n.t('quotes:document.job'),
        name: quote.name || dates,
        lines: [quote.name && dates, quote.venue],
      },
    ],
    body: [
      renderTable(
        buildColumns(i18n.t('quotes:equipment'), formatter),
        quote.lines.filter(line => !isServiceLine(line))
      ),
      renderTable(
        buildColumns(i18n.t('quotes:services'), formatter),
        quote.lines.filter(isServiceLine)
      ),
      renderTotals(listAmountRows(quote, formatter)),
      renderTextBlock(i18n.t('quotes:document.notes'), quote.notes),
      renderTextBlock(i18n.t('quotes:document.terms'), terms),
    ],
  };
}

function buildColumns(
  title: string,
  { formatMoney, formatNumber }: Formatter
): DocumentColumn<Schema<'QuoteLine'>>[] {
  return [
    { title, render: getLineTitle },
    {
      title: i18n.t('quotes:document.quantity'),
      widthMm: 16,
      isNumeric: true,
      render: line => formatNumber(line.qty),
    },
    {
      title: i18n.t('quotes:line.days'),
      widthMm: 16,
      isNumeric: true,
      render: line => formatNumber(line.days),
    },
    {
      title: i18n.t('quotes:line.unitPrice'),
      widthMm: 32,
      isNumeric: true,
      render: line => formatMoney(line.unit_price),
    },
    {
      title: i18n.t('quotes:document.amount'),
      widthMm: 32,
      isNumeric: true,
      render: line => formatMoney(line.total),
    },
  ];
}

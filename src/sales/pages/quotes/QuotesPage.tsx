import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useExportAction } from '@/company/hooks/useExportAction';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/States';
import { ChoiceChips } from '@/components/list/ChoiceChips';
import { ListPage } from '@/components/list/ListPage';
import type { Column } from '@/components/list/Table';
import { useListFilter } from '@/components/list/useListFilter';
import { type ListSort, useListSort } from '@/components/list/useListSort';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { QueryOf, Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { QuoteRow, QuoteStatusPill } from '@/sales/components/QuoteRow';
import { useQuoteBulkActions } from '@/sales/hooks/useQuoteBulkActions';
import { useQuotes } from '@/sales/hooks/useQuotes';
import { formatQuoteNumber, formatQuoteTitle } from '@/sales/quotes/quoteText';

const FILTERS = { status: z.enum(['draft', 'sent', 'approved', 'lost']) };

export function QuotesPage({ navigation }: ScreenProps<'Quotes'>): ReactElement {
  const { t } = useTranslation('quotes');
  const canEdit = usePermission('edit_sales');
  const { exportAction, exportSheet } = useExportAction('quotes');
  const listFilter = useListFilter(FILTERS);
  const { filter, changeFilter, debouncedSearch } = listFilter;
  const sort = useListSort(['number', 'client', 'name', 'start_date', 'status', 'total'], {
    isDescendingByDefault: true,
  });
  const query = useQuotes({ search: debouncedSearch, status: filter.status, ...sort.order });
  const openNewQuote = (): void => navigation.push('Quote');

  const chips = (
    <ChoiceChips
      allLabel={t('all')}
      values={FILTERS.status.options}
      value={filter.status}
      getLabel={status => t(`status.${status}`)}
      onChange={status => changeFilter({ status })}
    />
  );
  const emptyState = (
    <EmptyState icon="document-text-outline" title={t('empty.title')} message={t('empty.message')}>
      {canEdit && <Button label={t('empty.action')} onPress={openNewQuote} />}
    </EmptyState>
  );
  return (
    <ListPage
      title={t('title')}
      actions={[
        canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openNewQuote },
      ]}
      menu={[exportAction]}
      query={query}
      listFilter={listFilter}
      searchPlaceholder={t('search')}
      chips={chips}
      columns={useColumns(sort)}
      renderRow={(quote, overrides) => <QuoteRow quote={quote} showsClient {...overrides} />}
      onOpen={({ id }) => navigation.push('Quote', { id })}
      bulk={{
        actions: useQuoteBulkActions(),
        getName: quote => joinDetails(formatQuoteTitle(quote.number), quote.client_name),
      }}
      empty={emptyState}>
      {exportSheet}
    </ListPage>
  );
}

function useColumns({
  getColumnSort,
}: ListSort<NonNullable<QueryOf<'/quotes'>['sort']>>): Column<Schema<'QuoteSummary'>>[] {
  const { t } = useTranslation('quotes');
  const { formatDateRange, formatMoney } = useFormatter();
  return [
    {
      title: t('columns.number'),
      weight: 1.3,
      minWidth: 72,
      sort: getColumnSort('number'),
      render: quote => formatQuoteNumber(quote.number),
    },
    {
      title: t('client'),
      weight: 3.4,
      sort: getColumnSort('client'),
      render: quote => quote.client_name,
    },
    {
      title: t('columns.job'),
      weight: 4,
      isOptional: true,
      sort: getColumnSort('name'),
      render: quote => joinDetails(quote.name, quote.venue),
    },
    {
      title: t('columns.dates'),
      weight: 2.4,
      isOptional: true,
      sort: getColumnSort('start_date'),
      render: quote => formatDateRange(quote.start_date, quote.end_date),
    },
    {
      title: t('columns.status'),
      weight: 1.7,
      minWidth: 92,
      sort: getColumnSort('status'),
      render: quote => <QuoteStatusPill status={quote.status} />,
    },
    {
      title: t('total'),
      weight: 1.9,
      minWidth: 104,
      sort: getColumnSort('total'),
      isNumeric: true,
      render: quote => formatMoney(quote.total),
    },
  ];
}

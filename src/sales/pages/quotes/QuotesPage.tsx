import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAction } from '@/company/hooks/useExportAction';
import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chips';
import { SearchField } from '@/components/common/SearchField';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import type { Column } from '@/components/list/Table';
import { isEmptyResult, useListFilter } from '@/components/list/useListFilter';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { QuoteRow, QuoteStatusPill } from '@/sales/components/QuoteRow';
import { useQuotes } from '@/sales/hooks/useQuotes';
import { formatQuoteNumber } from '@/sales/quotes/quoteText';

const STATUS_FILTERS = [undefined, 'draft', 'sent', 'approved', 'lost'] as const;

export function QuotesPage({ navigation }: ScreenProps<'Quotes'>): ReactElement {
  const { t } = useTranslation('quotes');
  const canEdit = usePermission('edit_sales');
  const columns = useColumns();
  const { exportAction, exportSheet } = useExportAction('quotes');
  const { search, setSearch, filter, setFilter, parameters, isFiltered, clearFilters } =
    useListFilter<{ status: Schema<'QuoteStatus'> }>();
  const query = useQuotes(parameters);
  const hasNoQuotes = !isFiltered && isEmptyResult(query);
  const openNewQuote = (): void => navigation.push('Quote');

  const chips = (
    <ChipRow>
      {STATUS_FILTERS.map(status => (
        <Chip
          key={status ?? 'all'}
          label={status ? t(`status.${status}`) : t('all')}
          isSelected={status === filter.status}
          onPress={() => setFilter({ status })}
        />
      ))}
    </ChipRow>
  );
  const emptyState = (
    <EmptyState icon="document-text-outline" title={t('empty.title')} message={t('empty.message')}>
      {canEdit && <Button label={t('empty.action')} onPress={openNewQuote} />}
    </EmptyState>
  );
  return (
    <Page
      title={t('title')}
      actions={[
        canEdit && { icon: 'add', label: t('new'), isPrimary: true, onPress: openNewQuote },
      ]}
      menu={[exportAction]}
      headerContent={
        !hasNoQuotes && (
          <SearchField value={search} onChange={setSearch} placeholder={t('search')} />
        )
      }>
      <QueryList
        query={query}
        header={!hasNoQuotes && chips}
        renderRow={quote => <QuoteRow quote={quote} showsClient />}
        table={{ columns, onPressRow: ({ id }) => navigation.push('Quote', { id }) }}
        empty={hasNoQuotes ? emptyState : <NoMatchState search={search} onClear={clearFilters} />}
      />
      {exportSheet}
    </Page>
  );
}

function useColumns(): Column<Schema<'QuoteSummary'>>[] {
  const { t } = useTranslation('quotes');
  const { formatDateRange, formatMoney } = useFormatter();
  return [
    { title: t('columns.number'), weight: 1, render: quote => formatQuoteNumber(quote.number) },
    { title: t('client'), weight: 3.4, render: quote => quote.client_name },
    { title: t('columns.job'), weight: 4.4, render: quote => joinDetails(quote.name, quote.venue) },
    {
      title: t('columns.dates'),
      weight: 2.4,
      render: quote => formatDateRange(quote.start_date, quote.end_date),
    },
    {
      title: t('columns.status'),
      weight: 1.5,
      render: quote => <QuoteStatusPill status={quote.status} />,
    },
    { title: t('total'), weight: 1.8, isNumeric: true, render: quote => formatMoney(quote.total) },
  ];
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chips';
import { SearchField } from '@/components/common/SearchField';
import { EmptyState, NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import type { Column } from '@/components/list/Table';
import { joinDetails } from '@/helpers/text';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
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
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Schema<'QuoteStatus'>>();
  const debouncedSearch = useDebouncedValue(search);
  const query = useQuotes({ status, search: debouncedSearch });
  const isFiltered = Boolean(search || debouncedSearch || status);
  const hasNoQuotes = !isFiltered && query.data?.length === 0 && !query.isPlaceholderData;
  const openNewQuote = (): void => navigation.push('Quote');

  function clearFilters(): void {
    setSearch('');
    setStatus(undefined);
  }

  const chips = (
    <ChipRow>
      {STATUS_FILTERS.map(filter => (
        <Chip
          key={filter ?? 'all'}
          label={filter ? t(`status.${filter}`) : t('all')}
          isSelected={filter === status}
          onPress={() => setStatus(filter)}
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
      headerContent={
        !hasNoQuotes && (
          <SearchField value={search} onChange={setSearch} placeholder={t('search')} />
        )
      }>
      <QueryList
        query={query}
        header={!hasNoQuotes && chips}
        renderRow={quote => <QuoteRow quote={quote} />}
        table={{ columns, onPressRow: ({ id }) => navigation.push('Quote', { id }) }}
        empty={hasNoQuotes ? emptyState : <NoMatchState search={search} onClear={clearFilters} />}
      />
    </Page>
  );
}

function useColumns(): Column<Schema<'QuoteSummary'>>[] {
  const { t } = useTranslation('quotes');
  const { formatDateRange, formatMoney } = useFormatter();
  return [
    { title: t('columns.number'), weight: 1, render: quote => formatQuoteNumber(quote.number) },
    { title: t('client'), weight: 3, render: quote => quote.client_name },
    { title: t('columns.job'), weight: 3.5, render: quote => joinDetails(quote.name, quote.venue) },
    {
      title: t('columns.dates'),
      weight: 3.2,
      render: quote => formatDateRange(quote.start_date, quote.end_date),
    },
    {
      title: t('columns.status'),
      weight: 1.5,
      render: quote => <QuoteStatusPill status={quote.status} />,
    },
    { title: t('total'), weight: 2, isNumeric: true, render: quote => formatMoney(quote.total) },
  ];
}

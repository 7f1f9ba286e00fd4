import { useTranslation } from 'react-i18next';

import type { BulkAction } from '@/components/list/bulkAction';
import { useBulkDelete } from '@/components/list/useRecordActions';
import type { Schema } from '@/lib/api/types';
import { useApi, usePermission } from '@/lib/workspace';
import { deleteQuote, setQuoteStatus } from '@/sales/api/quotes.api';
import { STATUS_ACTIONS } from '@/sales/quotes/statusActions';

type Quote = Schema<'QuoteSummary'>;

export function useQuoteBulkActions(): BulkAction<Quote>[] {
  const { t } = useTranslation('quotes');
  const api = useApi();
  const statusActions = STATUS_ACTIONS.map(({ status, icon }): BulkAction<Quote> => ({
    icon,
    label: t(`actions.${status}`),
    appliesTo: quote => quote.status !== status,
    apply: quote => setQuoteStatus(api, quote.id, status),
    getDoneMessage: count => t('bulk.statusChanged', { count }),
  }));
  return [
    ...(usePermission('edit_sales') ? statusActions : []),
    ...useBulkDelete<Quote>({
      label: t('bulk.deleteDrafts'),
      appliesTo: quote => quote.status === 'draft',
      getConfirmation: count => ({
        title: t('bulk.deleteTitle', { count }),
        message: t('bulk.deleteMessage'),
      }),
      apply: quote => deleteQuote(api, quote.id),
    }),
  ];
}

import { useTranslation } from 'react-i18next';

import type { BulkAction } from '@/components/list/bulkAction';
import { useBulkDelete } from '@/components/list/useRecordActions';
import { deleteEntry, setEntryPaid } from '@/finance/api/finance.api';
import type { Schema } from '@/lib/api/types';
import { useApi, usePermission } from '@/lib/workspace';

type Entry = Schema<'FinanceEntry'>;

export function useEntryBulkActions(): BulkAction<Entry>[] {
  const { t } = useTranslation('finance');
  const api = useApi();
  const paymentActions: BulkAction<Entry>[] = [
    {
      icon: 'checkmark-circle-outline',
      label: t('bulk.markPaid'),
      appliesTo: entry => !entry.paid,
      apply: entry => setEntryPaid(api, entry.id, true),
      getDoneMessage: count => t('bulk.markedPaid', { count }),
    },
    {
      icon: 'arrow-undo-outline',
      label: t('bulk.markUnpaid'),
      appliesTo: entry => entry.paid,
      getConfirmation: count => ({
        title: t('bulk.markUnpaidTitle', { count }),
        message: t('bulk.markUnpaidMessage'),
      }),
      apply: entry => setEntryPaid(api, entry.id, false),
      getDoneMessage: count => t('bulk.markedUnpaid', { count }),
    },
  ];
  return [
    ...(usePermission('edit_finance') ? paymentActions : []),
    ...useBulkDelete<Entry>({
      getConfirmation: count => ({
        title: t('bulk.deleteTitle', { count }),
        message: t('bulk.deleteMessage'),
      }),
      apply: entry => deleteEntry(api, entry.id),
    }),
  ];
}

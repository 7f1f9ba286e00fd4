import { useTranslation } from 'react-i18next';

import type { TableLayout } from '@/components/list/Table';
import { EntryStatePill, PaidCheckbox } from '@/finance/components/EntryRow';
import { getEntryTitle, getSignedAmount } from '@/finance/entries';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

export function useEntryTable(): TableLayout<Schema<'FinanceEntry'>> {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const canEdit = usePermission('edit_finance');
  return {
    columns: [
      { title: t('fields.description'), weight: 3, render: getEntryTitle },
      { title: t('fields.event'), weight: 3, render: entry => entry.event_name ?? '' },
      { title: t('fields.kind'), weight: 1.5, render: entry => t(`kind.${entry.kind}`) },
      { title: t('fields.dueDate'), weight: 2, render: entry => formatDate(entry.due_date) },
      { title: t('fields.status'), weight: 1.5, render: entry => <EntryStatePill entry={entry} /> },
      {
        title: t('fields.amount'),
        weight: 2,
        isNumeric: true,
        render: entry => formatMoney(getSignedAmount(entry)),
      },
    ],
    onPressRow: ({ id }) => navigation.push('FinanceEntry', { id }),
    renderRowControl: canEdit ? entry => <PaidCheckbox entry={entry} /> : undefined,
  };
}

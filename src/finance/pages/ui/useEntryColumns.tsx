import { useTranslation } from 'react-i18next';

import type { Column } from '@/components/list/Table';
import type { ListSort } from '@/components/list/useListSort';
import { EntryStatePill } from '@/finance/components/EntryRow';
import { getEntryTitle, getSignedAmount } from '@/finance/entries';
import type { EntryFilter } from '@/finance/hooks/useFinance';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

export function useEntryColumns({
  getColumnSort,
}: ListSort<NonNullable<EntryFilter['sort']>>): Column<Schema<'FinanceEntry'>>[] {
  const { t } = useTranslation('finance');
  const { formatDate, formatMoney } = useFormatter();
  return [
    {
      title: t('fields.description'),
      weight: 3,
      sort: getColumnSort('description'),
      render: getEntryTitle,
    },
    {
      title: t('fields.event'),
      weight: 3,
      isOptional: true,
      sort: getColumnSort('event'),
      render: entry => entry.event_name ?? '',
    },
    {
      title: t('fields.kind'),
      weight: 1.7,
      isOptional: true,
      sort: getColumnSort('kind'),
      render: entry => t(`kind.${entry.kind}`),
    },
    {
      title: t('fields.dueDate'),
      weight: 2,
      minWidth: 100,
      sort: getColumnSort('due_date'),
      render: entry => formatDate(entry.due_date),
    },
    {
      title: t('fields.status'),
      weight: 1.7,
      minWidth: 92,
      sort: getColumnSort('status'),
      render: entry => <EntryStatePill entry={entry} />,
    },
    {
      title: t('fields.amount'),
      weight: 2,
      minWidth: 112,
      isNumeric: true,
      sort: getColumnSort('amount'),
      render: entry => formatMoney(getSignedAmount(entry)),
    },
  ];
}

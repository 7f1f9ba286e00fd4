import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ValueRow } from '@/components/common/Row';
import { ScrollPage } from '@/components/layout/Page';
import { EntryStatePill } from '@/finance/components/EntryRow';
import { getEntryTitle } from '@/finance/entries';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

/** An entry for a role that may read it but not edit it. */
export function EntryDetails({ entry }: { entry: Schema<'FinanceEntry'> }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate, formatMoney } = useFormatter();
  return (
    <ScrollPage title={t('entry')}>
      <RowGroup>
        <ValueRow label={t('fields.description')}>{getEntryTitle(entry)}</ValueRow>
        <ValueRow label={t('fields.kind')}>{t(`kind.${entry.kind}`)}</ValueRow>
        <ValueRow label={t('fields.amount')}>{formatMoney(entry.amount)}</ValueRow>
        <ValueRow label={t('fields.dueDate')}>{formatDate(entry.due_date)}</ValueRow>
        <ValueRow label={t('fields.event')}>{entry.event_name ?? t('fields.noEvent')}</ValueRow>
        <ValueRow label={t('fields.status')}>
          <EntryStatePill entry={entry} />
        </ValueRow>
      </RowGroup>
    </ScrollPage>
  );
}

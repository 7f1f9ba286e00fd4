import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/overlay.store';
import { Section } from '@/components/common/Section';
import { PagedRows } from '@/components/list/PagedRows';
import {
  useCreateQuoteReceivable,
  useEntries,
  useFinanceSummary,
} from '@/finance/hooks/useFinance';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

import { EntryRow } from './EntryRow';
import { MarginFigures } from './MarginFigures';

interface EventFinanceSectionProps {
  event: Pick<Schema<'Event'>, 'id' | 'quote_id'>;
}

/** Renders nothing for a role that may not read finance. */
export function EventFinanceSection(props: EventFinanceSectionProps): ReactElement | null {
  return usePermission('read_finance') ? <EventFinance {...props} /> : null;
}

function EventFinance({ event }: EventFinanceSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const canEdit = usePermission('edit_finance');
  const entries = useEntries({ event_id: event.id });
  const summary = useFinanceSummary(event.id).data;
  const unbilledAmount = summary?.unbilled_amount ?? '0';
  return (
    <Section
      title={t('title')}
      action={
        canEdit && {
          label: t('addEntry'),
          onPress: () => navigation.push('FinanceEntry', { eventId: event.id }),
        }
      }>
      <PagedRows
        query={entries}
        header={summary && <MarginFigures summary={summary} />}
        renderRow={entry => <EntryRow entry={entry} />}
      />
      {canEdit && event.quote_id !== null && Number(unbilledAmount) > 0 && (
        <BillQuoteButton quoteId={event.quote_id} amount={unbilledAmount} />
      )}
    </Section>
  );
}

function BillQuoteButton({ quoteId, amount }: { quoteId: string; amount: string }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const createReceivable = useCreateQuoteReceivable();
  return (
    <Button
      variant="outline"
      icon="document-text-outline"
      label={t('billQuote', { amount: formatMoney(amount) })}
      isBusy={createReceivable.isPending}
      onPress={() => createReceivable.mutate(quoteId, { onSuccess: () => showToast(t('billed')) })}
    />
  );
}

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/overlay.store';
import { useDiscardGuard } from '@/components/form/discardGuard';
import { FieldSet } from '@/components/form/FieldSet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { Page } from '@/components/layout/Page';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useAvailability } from '@/sales/hooks/useAvailability';
import { useSaveQuote } from '@/sales/hooks/useQuotes';
import { quoteSchema, type QuoteValues } from '@/sales/quotes/quoteForm';
import { countQuoteDays } from '@/sales/quotes/quoteLines';
import { formatQuoteTitle } from '@/sales/quotes/quoteText';

import { QuoteFooter } from './QuoteFooter';
import { QuoteLines } from './QuoteLines';
import { QuoteOverview } from './QuoteOverview';
import { QuotePricing } from './QuotePricing';
import { useQuoteActions } from './useQuoteActions';

interface QuoteEditorProps {
  /** Absent until a new quote is saved. */
  quote?: Schema<'Quote'>;
  initialValues: QuoteValues;
}

export function QuoteEditor({ quote, initialValues }: QuoteEditorProps): ReactElement {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const { formatDate, toDate } = useFormatter();
  const canEdit = usePermission('edit_sales');
  const form = useSaveForm({
    schema: quoteSchema,
    initialValues,
    revision: quote?.revision,
    save: useSaveQuote(quote?.id),
    onSaved: ({ id }) => {
      showToast(t('saved'));
      navigation.setParams({ id, clientId: undefined });
    },
  });
  useDiscardGuard(form.isDirty);
  const { control } = form;
  const job = useWatch({ control, name: 'job' });
  const availability = useAvailability({
    start_date: job.start_date,
    end_date: job.end_date,
    exclude_event_id: quote?.event_id ?? undefined,
  });
  const { headerActions, menu, footerButtons } = useQuoteActions(quote, form.isDirty);

  const header = (
    <>
      {!canEdit && <Notice tone="neutral" icon="lock-closed-outline" message={t('readOnly')} />}
      {quote?.status === 'approved' && form.isDirty && (
        <Notice tone="info" message={t('updatesEvent')} />
      )}
      <QuoteOverview control={control} savedClient={quote?.client} isReadOnly={!canEdit} />
    </>
  );
  const pricingAndNotes = (
    <>
      <QuotePricing control={control} isReadOnly={!canEdit} />
      <TextField
        control={control}
        name="notes"
        kind="multiline"
        label={t('notes')}
        readOnly={!canEdit}
      />
    </>
  );
  return (
    <Page
      isNarrow
      title={quote ? formatQuoteTitle(quote.number) : t('new')}
      subtitle={
        quote &&
        joinDetails(t(`status.${quote.status}`), formatDate(toDate(quote.status_changed_at)))
      }
      actions={headerActions}
      menu={menu}
      footer={
        <QuoteFooter
          form={form}
          needsSave={canEdit && (!quote || form.isDirty)}
          buttons={footerButtons}
        />
      }>
      <FieldSet form={form} className="flex-1">
        <QuoteLines
          control={control}
          dayCount={countQuoteDays(job)}
          availability={availability}
          isReadOnly={!canEdit}
          header={header}
          footer={pricingAndNotes}
        />
      </FieldSet>
    </Page>
  );
}

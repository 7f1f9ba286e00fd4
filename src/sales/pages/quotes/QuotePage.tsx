import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompanySettings } from '@/company/hooks/useCompanySettings';
import { RecordLoader } from '@/components/form/RecordLoader';
import { useFormatter } from '@/i18n/useFormatter';
import type { ScreenProps } from '@/navigation/routes';
import { useQuote } from '@/sales/hooks/useQuotes';
import { createQuoteValues, toQuoteValues } from '@/sales/quotes/quoteForm';

import { QuoteEditor } from './ui/QuoteEditor';

export function QuotePage({ route }: ScreenProps<'Quote'>): ReactElement {
  const { id, clientId = '' } = route.params ?? {};
  return id ? <SavedQuote key={id} id={id} /> : <NewQuote clientId={clientId} />;
}

function SavedQuote({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('quotes');
  return (
    <RecordLoader title={t('singularTitle')} query={useQuote(id)}>
      {quote => <QuoteEditor quote={quote} initialValues={toQuoteValues(quote)} />}
    </RecordLoader>
  );
}

function NewQuote({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('quotes');
  const { getToday } = useFormatter();
  return (
    <RecordLoader title={t('new')} query={useCompanySettings()}>
      {settings => (
        <QuoteEditor
          initialValues={createQuoteValues(clientId, getToday(), settings.default_tax_percent)}
        />
      )}
    </RecordLoader>
  );
}

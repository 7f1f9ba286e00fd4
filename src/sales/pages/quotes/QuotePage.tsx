import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompanySettings } from '@/company/hooks/useCompanySettings';
import { RecordLoader } from '@/components/form/RecordLoader';
import { ForbiddenPage } from '@/components/layout/requirePermission';
import { useFormatter } from '@/i18n/useFormatter';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { useQuote } from '@/sales/hooks/useQuotes';
import { createQuoteValues, toQuoteValues } from '@/sales/quotes/quoteForm';

import { QuoteEditor } from './ui/QuoteEditor';

export function QuotePage({ route }: ScreenProps<'Quote'>): ReactElement {
  const { id, clientId = '' } = route.params ?? {};
  const canEdit = usePermission('edit_sales');
  if (id) {
    return <SavedQuote key={id} id={id} />;
  }
  return canEdit ? <NewQuote clientId={clientId} /> : <ForbiddenPage />;
}

function SavedQuote({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('quotes');
  return (
    <RecordLoader isFormPage={false} title={t('singularTitle')} query={useQuote(id)}>
      {quote => <QuoteEditor quote={quote} initialValues={toQuoteValues(quote)} />}
    </RecordLoader>
  );
}

function NewQuote({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('quotes');
  const { getToday } = useFormatter();
  return (
    <RecordLoader isFormPage={false} title={t('new')} query={useCompanySettings()}>
      {settings => (
        <QuoteEditor
          initialValues={createQuoteValues(clientId, getToday(), settings.default_tax_percent)}
        />
      )}
    </RecordLoader>
  );
}

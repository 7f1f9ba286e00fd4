import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/form/RecordLoader';
import { ForbiddenPage } from '@/components/layout/requirePermission';
import { useEntry } from '@/finance/hooks/useFinance';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { EntryDetails } from './ui/EntryDetails';
import { EntryForm } from './ui/EntryForm';

export function FinanceEntryPage({ route }: ScreenProps<'FinanceEntry'>): ReactElement {
  const { t } = useTranslation('finance');
  const { id, eventId } = route.params ?? {};
  const canEdit = usePermission('edit_finance');
  const query = useEntry(id);
  if (id === undefined) {
    return canEdit ? <EntryForm eventId={eventId} /> : <ForbiddenPage />;
  }
  return (
    <RecordLoader title={t('entry')} query={query}>
      {entry => (canEdit ? <EntryForm entry={entry} /> : <EntryDetails entry={entry} />)}
    </RecordLoader>
  );
}

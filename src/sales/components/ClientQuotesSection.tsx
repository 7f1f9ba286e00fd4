import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Tile } from '@/components/common/Tile';
import { PagedRows } from '@/components/list/PagedRows';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useQuotes } from '@/sales/hooks/useQuotes';

import { QuoteRow } from './QuoteRow';

const PAGE_SIZE = 5;

export function ClientQuotesSection({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const canEdit = usePermission('edit_sales');
  const query = useQuotes({ client_id: clientId, limit: PAGE_SIZE });
  return (
    <Section
      title={t('title')}
      action={
        canEdit && { label: t('addQuote'), onPress: () => navigation.push('Quote', { clientId }) }
      }>
      <PagedRows
        query={query}
        renderRow={quote => <QuoteRow quote={quote} />}
        empty={
          <Row
            title={t('empty.forClient')}
            titleColor="muted"
            leading={<Tile icon="document-text-outline" tone="neutral" />}
          />
        }
      />
    </Section>
  );
}

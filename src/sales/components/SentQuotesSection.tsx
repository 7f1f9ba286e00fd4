import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { PagedRows } from '@/components/list/PagedRows';
import { useAppNavigation } from '@/navigation/routes';
import { useQuotes } from '@/sales/hooks/useQuotes';

import { QuoteRow } from './QuoteRow';

const PAGE_SIZE = 3;

/** Home's list of quotes to follow up. It renders nothing when there is none. */
export function SentQuotesSection(): ReactElement | null {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const query = useQuotes({ status: 'sent', limit: PAGE_SIZE });
  if (!query.data?.length) {
    return null;
  }
  return (
    <Section
      title={t('awaitingAnswer')}
      action={{ label: t('allQuotes'), onPress: () => navigation.navigate('Quotes') }}>
      <PagedRows query={query} renderRow={quote => <QuoteRow quote={quote} showsClient />} />
    </Section>
  );
}

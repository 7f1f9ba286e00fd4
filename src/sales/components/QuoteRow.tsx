import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountWithPill } from '@/components/common/AmountWithPill';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { RowOverrides } from '@/components/list/phoneSelection';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';
import { formatQuoteNumber } from '@/sales/quotes/quoteText';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Record<Schema<'QuoteStatus'>, Tone> = {
  draft: 'neutral',
  sent: 'info',
  approved: 'success',
  lost: 'danger',
};

export function QuoteStatusPill({ status }: { status: Schema<'QuoteStatus'> }): ReactElement {
  const { t } = useTranslation('quotes');
  return <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

interface QuoteRowProps extends RowOverrides {
  quote: Schema<'QuoteSummary'>;
  showsClient?: boolean;
}

export function QuoteRow({ quote, showsClient, ...overrides }: QuoteRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateRange } = useFormatter();
  const numberAndDates = joinDetails(
    formatQuoteNumber(quote.number),
    formatDateRange(quote.start_date, quote.end_date)
  );
  const clientOrVenue = showsClient && quote.name ? quote.client_name : quote.venue;
  return (
    <Row
      title={quote.name || quote.client_name}
      subtitle={clientOrVenue ? `${numberAndDates}\n${clientOrVenue}` : numberAndDates}
      trailing={
        <AmountWithPill amount={quote.total} pill={<QuoteStatusPill status={quote.status} />} />
      }
      onPress={() => navigation.push('Quote', { id: quote.id })}
      {...overrides}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ValueRow } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { useFormatter } from '@/i18n/useFormatter';
import type { QuoteControl } from '@/sales/quotes/quoteForm';
import { listAmountRows } from '@/sales/quotes/quoteText';

import { useQuoteAmounts } from './useQuoteAmounts';

export function QuotePricing({
  control,
  isReadOnly,
}: {
  control: QuoteControl;
  isReadOnly: boolean;
}): ReactElement {
  const { t } = useTranslation('quotes');
  const rows = listAmountRows(useQuoteAmounts(control), useFormatter());
  const fieldProps = {
    control,
    kind: 'decimal',
    suffix: '%',
    readOnly: isReadOnly,
  } as const;
  return (
    <Section title={t('pricing')}>
      <FieldRow>
        <TextField
          {...fieldProps}
          name="discount_percent"
          label={t('discount')}
          hint={t('discountHint')}
        />
        <TextField {...fieldProps} name="tax_percent" label={t('tax')} />
      </FieldRow>
      <RowGroup>
        {rows.map(({ label, value }) => (
          <ValueRow key={label} label={label}>
            {value}
          </ValueRow>
        ))}
      </RowGroup>
    </Section>
  );
}

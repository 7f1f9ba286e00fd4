import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { ValueRow } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/form/TextField';
import { useFormatter } from '@/i18n/useFormatter';
import { useWorkspace } from '@/lib/workspace';
import { calculateAmounts, type QuoteControl } from '@/sales/quotes/quoteForm';
import { listAmountRows, type QuoteAmounts } from '@/sales/quotes/quoteText';

export function useQuoteAmounts(control: QuoteControl): QuoteAmounts {
  const [lines, discount_percent, tax_percent] = useWatch({
    control,
    name: ['lines', 'discount_percent', 'tax_percent'],
  });
  return calculateAmounts(
    { lines, discount_percent, tax_percent },
    useWorkspace().company.minor_unit_digits
  );
}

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
    className: 'flex-1',
  } as const;
  return (
    <Section title={t('pricing')}>
      <View className="flex-row gap-3">
        <TextField {...fieldProps} name="discount_percent" label={t('discount')} />
        <TextField {...fieldProps} name="tax_percent" label={t('tax')} />
      </View>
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

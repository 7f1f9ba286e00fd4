import { useWatch } from 'react-hook-form';

import { useWorkspace } from '@/lib/workspace';
import { calculateAmounts, type QuoteControl } from '@/sales/quotes/quoteForm';
import type { QuoteAmounts } from '@/sales/quotes/quoteText';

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

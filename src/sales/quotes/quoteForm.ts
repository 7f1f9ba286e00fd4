// What the quote editor and its sheets hold, and how that becomes a request.

import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  choiceSchema,
  decimalSchema,
  integerSchema,
  optionalSchema,
  percentSchema,
  textSchema,
} from '@/components/form/fieldSchemas';
import { formatDecimalInput } from '@/helpers/decimalInput';
import { i18n } from '@/i18n/i18n';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

import { countQuoteDays, type DraftLine, getLineTitle, isServiceLine } from './quoteLines';
import type { QuoteAmounts } from './quoteText';
import { calculateQuoteTotals } from './quoteTotals';

export const jobSchema = z
  .object({
    name: textSchema(LIMITS.QuoteName),
    start_date: choiceSchema(),
    end_date: choiceSchema(),
    venue: textSchema(LIMITS.ShortText),
  })
  .refine(job => job.end_date >= job.start_date, {
    path: ['end_date'],
    error: () => i18n.t('quotes:job.endBeforeStart'),
  })
  .refine(job => countQuoteDays(job) <= LIMITS.QuoteDayCount.max, {
    path: ['end_date'],
    error: () => i18n.t('quotes:job.tooLong', { max: LIMITS.QuoteDayCount.max }),
  });

export type Job = z.output<typeof jobSchema>;

/** `job` and `lines` are edited in sheets, which validate them. */
export const quoteSchema = z
  .object({
    client_id: z.string().min(1, { error: () => i18n.t('quotes:clientRequired') }),
    job: z.custom<Job>(),
    lines: z.custom<DraftLine[]>(),
    discount_percent: percentSchema(),
    tax_percent: percentSchema(),
    notes: textSchema(LIMITS.LongText),
  })
  .transform(({ job, ...fields }): Schema<'QuoteInput'> => ({ ...fields, ...job }));

export type QuoteValues = z.input<typeof quoteSchema>;
export type QuoteControl = Control<QuoteValues, unknown, Schema<'QuoteInput'>>;

export function toQuoteValues(quote: Schema<'Quote'>): QuoteValues {
  const { name, start_date, end_date, venue } = quote;
  return {
    client_id: quote.client_id,
    job: { name, start_date, end_date, venue },
    lines: quote.lines,
    discount_percent: formatDecimalInput(quote.discount_percent, i18n.language),
    tax_percent: formatDecimalInput(quote.tax_percent, i18n.language),
    notes: quote.notes,
  };
}

export function createQuoteValues(
  clientId: string,
  today: string,
  taxPercent: string
): QuoteValues {
  return {
    client_id: clientId,
    job: { name: '', start_date: today, end_date: today, venue: '' },
    lines: [],
    discount_percent: '0',
    tax_percent: formatDecimalInput(taxPercent, i18n.language),
    notes: '',
  };
}

/** A percentage that is not valid yet counts as zero. */
export function calculateAmounts(
  values: Pick<QuoteValues, 'lines' | 'discount_percent' | 'tax_percent'>,
  minorUnitDigits: number
): QuoteAmounts {
  const percents = {
    discount_percent: percentSchema().catch('0').parse(values.discount_percent),
    tax_percent: percentSchema().catch('0').parse(values.tax_percent),
  };
  const lines = values.lines.map(line => ({ ...line, is_service: isServiceLine(line) }));
  return { ...percents, ...calculateQuoteTotals({ ...percents, lines }, minorUnitDigits) };
}

export type LineValues = Record<
  'title' | 'qty' | 'days' | 'unit_price' | 'sub_hired_qty' | 'supplier',
  string
>;

/** Outputs `line` with the edited fields. */
export function createLineSchema(
  line: DraftLine,
  minorUnitDigits: number
): z.ZodType<DraftLine, LineValues> {
  const isService = isServiceLine(line);
  return z
    .object({
      title: textSchema(isService ? { ...LIMITS.ShortText, min: 1 } : LIMITS.Name),
      qty: integerSchema(LIMITS.QuoteQuantity),
      days: integerSchema(LIMITS.QuoteDayCount),
      unit_price: decimalSchema(minorUnitDigits),
      sub_hired_qty: optionalSchema(integerSchema(LIMITS.SubHiredQuantity)).transform(
        quantity => quantity ?? 0
      ),
      supplier: textSchema(LIMITS.ShortText),
    })
    .refine(fields => fields.sub_hired_qty <= fields.qty, {
      path: ['sub_hired_qty'],
      error: () => i18n.t('quotes:line.subHireTooLarge'),
    })
    .transform(({ title, ...fields }) => ({
      ...line,
      ...fields,
      ...(isService ? { description: title } : { model: title }),
    }));
}

export function toLineValues(line: DraftLine): LineValues {
  return {
    title: getLineTitle(line),
    qty: String(line.qty),
    days: String(line.days),
    unit_price: formatDecimalInput(line.unit_price, i18n.language),
    sub_hired_qty: String(line.sub_hired_qty),
    supplier: line.supplier,
  };
}

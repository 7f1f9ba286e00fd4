// Schemas that turn what a field holds into what the API takes. Limits come from `LIMITS`, which
// is generated from the server's types.

import { z } from 'zod';

import { parseDecimalInput } from '@/helpers/decimalInput';
import { i18n } from '@/i18n/i18n';

interface Limits {
  min: number;
  max: number;
}

export const PERCENT_FRACTION_DIGITS = 4;

const REQUIRED = { error: () => i18n.t('validation.required') };

export function textSchema({ min, max }: Limits): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, REQUIRED)
    .max(max, { error: () => i18n.t('validation.tooLong', { max }) });
}

export function emailSchema(): z.ZodType<string, string> {
  const address = z.email({
    pattern: z.regexes.unicodeEmail,
    error: () => i18n.t('validation.email'),
  });
  return z.string().trim().min(1, REQUIRED).pipe(address);
}

export function passwordSchema({ min, max }: Limits): z.ZodString {
  const outOfRange = { error: () => i18n.t('validation.passwordLength', { min, max }) };
  return z.string().min(min, outOfRange).max(max, outOfRange);
}

export function integerSchema({ min, max }: Limits): z.ZodType<number, string> {
  const outOfRange = { error: () => i18n.t('validation.integer', { min, max }) };
  return z
    .string()
    .trim()
    .regex(/^\d+$/, outOfRange)
    .transform(Number)
    .pipe(z.number().min(min, outOfRange).max(max, outOfRange));
}

/** Outputs a decimal string. For money, `maxFractionDigits` is `company.minor_unit_digits`. */
export function decimalSchema(maxFractionDigits: number): z.ZodType<string, string> {
  const hasAllowedDigits = (value: string): boolean =>
    (value.split('.')[1] ?? '').replace(/0+$/, '').length <= maxFractionDigits;
  return z
    .string()
    .transform(text => parseDecimalInput(text, i18n.language))
    .pipe(
      z.string({ error: () => i18n.t('validation.number') }).refine(hasAllowedDigits, {
        error: () => i18n.t('validation.decimals', { count: maxFractionDigits }),
      })
    );
}

/** Outputs a decimal string from 0 to 100. A blank field is 0. */
export function percentSchema(): z.ZodType<string, string> {
  const percent = decimalSchema(PERCENT_FRACTION_DIGITS).refine(value => Number(value) <= 100, {
    error: () => i18n.t('validation.percent'),
  });
  return optionalSchema(percent).transform(value => value ?? '0');
}

/** For a picker or date field, which holds `''` until something is chosen. */
export function choiceSchema(): z.ZodString {
  return z.string().min(1, { error: () => i18n.t('validation.choose') });
}

/** Outputs `null` for a blank field, and otherwise applies `schema`. */
export function optionalSchema<Output>(
  schema: z.ZodType<Output, string>
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

import { z } from 'zod';

import {
  decimalSchema,
  integerSchema,
  optionalSchema,
  textSchema,
} from '@/components/form/fieldSchemas';
import { photoSchema, type PhotoValue } from '@/components/photos/photoValue';
import { formatDecimalInput } from '@/helpers/decimalInput';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import type { ModelDraft } from '@/warehouse/hooks/useModels';

const WEIGHT_FRACTION_DIGITS = 3;

interface ModelFormValues {
  name: string;
  day_rate: string;
  replacement_value: string;
  weight_kg: string;
  watts: string;
  photo: PhotoValue;
  isBulk: boolean;
  bulk_quantity: string;
  active: boolean;
}

export function createModelFormSchema(
  minorUnitDigits: number
): z.ZodType<ModelDraft, ModelFormValues> {
  const amountSchema = optionalSchema(decimalSchema(minorUnitDigits));
  return z
    .custom<ModelFormValues>()
    .transform(({ isBulk, ...values }) => ({
      ...values,
      bulk_quantity: isBulk ? values.bulk_quantity : null,
    }))
    .pipe(
      z.object({
        name: textSchema(LIMITS.Name),
        // The server keeps the stored rate when none is sent, so a cleared field is sent as 0.
        day_rate: amountSchema.transform(amount => amount ?? '0'),
        replacement_value: amountSchema,
        weight_kg: optionalSchema(decimalSchema(WEIGHT_FRACTION_DIGITS)),
        watts: optionalSchema(integerSchema(LIMITS.Watts)),
        photo: photoSchema,
        bulk_quantity: integerSchema(LIMITS.BulkQuantity).nullable(),
        active: z.boolean(),
      })
    );
}

export function toModelFormValues(
  model: Schema<'Model'> | undefined,
  locale: string
): ModelFormValues {
  return {
    name: model?.name ?? '',
    day_rate: formatDecimalInput(model?.day_rate, locale),
    replacement_value: formatDecimalInput(model?.replacement_value, locale),
    weight_kg: formatDecimalInput(model?.weight_kg, locale),
    watts: String(model?.watts ?? ''),
    photo: model?.photo_url ?? null,
    isBulk: typeof model?.bulk_quantity === 'number',
    bulk_quantity: String(model?.bulk_quantity ?? ''),
    active: model?.active ?? true,
  };
}

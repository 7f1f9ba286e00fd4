import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/form/Field';
import { textSchema } from '@/components/form/fieldSchemas';
import { TextField } from '@/components/form/TextField';
import type { ReturnKeyProps } from '@/components/form/useSaveForm';
import { LIMITS } from '@/lib/api/generated/limits';

export const codeSchema = textSchema({ ...LIMITS.ShortText, min: 1 });

/** Takes a one-time code from a mail. */
export function CodeField<Values extends FieldValues, Input>(
  props: FieldProps<Values, Input> & ReturnKeyProps & { placeholder: string }
): ReactElement {
  return <TextField kind="code" icon="key-outline" autoComplete="one-time-code" {...props} />;
}

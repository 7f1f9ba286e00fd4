import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { FieldProps } from '@/components/form/Field';
import { passwordSchema } from '@/components/form/fieldSchemas';
import { TextField } from '@/components/form/TextField';
import type { ReturnKeyProps } from '@/components/form/useSaveForm';
import { i18n } from '@/i18n/i18n';
import { LIMITS } from '@/lib/api/generated/limits';

type PasswordFieldProps<Values extends FieldValues, Input> = FieldProps<Values, Input> &
  ReturnKeyProps;

export const currentPasswordSchema = z
  .string()
  .min(1, { error: () => i18n.t('validation.required') });
export const newPasswordSchema = passwordSchema(LIMITS.NewPassword);

export function CurrentPasswordField<Values extends FieldValues, Input>(
  props: PasswordFieldProps<Values, Input>
): ReactElement {
  return (
    <TextField
      kind="password"
      icon="lock-closed-outline"
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Input>(
  props: PasswordFieldProps<Values, Input>
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      kind="password"
      icon="lock-closed-outline"
      hint={t('fields.passwordHint', { min: LIMITS.NewPassword.min })}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

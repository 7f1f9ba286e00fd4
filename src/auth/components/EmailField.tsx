import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import type { ReturnKeyProps } from '@/components/form/useSaveForm';

/** The user's own address, which the device can fill in. */
export function EmailField<Values extends FieldValues, Input>(
  props: Pick<FieldProps<Values, Input>, 'control' | 'name'> & ReturnKeyProps
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...props}
      kind="email"
      icon="mail-outline"
      label={t('fields.email')}
      autoComplete="email"
    />
  );
}

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';

import type { FieldProps } from './Field';
import { TextField } from './TextField';

/** A whole number that can be typed or stepped. The form holds it as text for `integerSchema`. */
export function StepperField<Values extends FieldValues, Input>({
  limits,
  ...fieldProps
}: FieldProps<Values, Input> & { limits: { min: number; max: number } }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });

  function step(delta: number): void {
    const next = (parseInt(field.value, 10) || 0) + delta;
    field.onChange(String(Math.min(Math.max(next, limits.min), limits.max)));
  }

  return (
    <TextField
      {...fieldProps}
      kind="integer"
      leading={
        <IconButton
          variant="plain"
          icon="remove"
          label={t('form.decrease')}
          onPress={() => step(-1)}
        />
      }
      trailing={
        <IconButton variant="plain" icon="add" label={t('form.increase')} onPress={() => step(1)} />
      }
    />
  );
}

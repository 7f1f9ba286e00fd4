import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { z } from 'zod';

import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Field, type FieldProps } from '@/components/form/Field';
import type { Schema } from '@/lib/api/types';

const ROLES = [
  'field',
  'warehouse',
  'commercial',
  'finance',
  'admin',
] as const satisfies Schema<'Role'>[];

export const roleSchema = z.enum(ROLES);

/** Lists every role with what it allows. */
export function RoleField<Values extends FieldValues, Input>({
  control,
  name,
  ...layout
}: FieldProps<Values, Input>): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...layout} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={layout.label}>
        <RowGroup>
          {ROLES.map(role => (
            <Pressable
              key={role}
              role="radio"
              aria-checked={role === field.value}
              onPress={() => field.onChange(role)}
              className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-track">
              <Icon
                name={role === field.value ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={role === field.value ? 'accent-text' : 'muted'}
              />
              <View className="flex-1 gap-0.5">
                <Text variant="row">{t(`common:roles.${role}`)}</Text>
                <Text variant="detail" color="muted">
                  {t(`roleDescriptions.${role}`)}
                </Text>
              </View>
            </Pressable>
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFormatter } from '@/i18n/useFormatter';
import { useAdapters } from '@/lib/ports/adapters';
import { useIsCompact } from '@/theme/useIsCompact';

import { Field, type FieldProps, getFrameClassName } from './Field';

/** Holds `YYYY-MM-DD`, or `HH:mm` when `mode` is `time`. */
export function DateField<Values extends FieldValues, Input>({
  control,
  name,
  mode = 'date',
  ...layout
}: FieldProps<Values, Input> & { mode?: 'date' | 'time' }): ReactElement {
  const { t } = useTranslation();
  const { Picker } = useAdapters().datePicker;
  const { formatDate, formatTimeOfDay } = useFormatter();
  const dateStyle = useIsCompact() ? 'short' : 'medium';
  const { field, fieldState } = useController({ control, name });

  function formatValue(value: string): string {
    return mode === 'date' ? formatDate(value, { dateStyle }) : formatTimeOfDay(value);
  }

  return (
    <Field {...layout} error={fieldState.error?.message}>
      <Picker
        mode={mode}
        value={field.value}
        onChange={field.onChange}
        accessibilityLabel={layout.label}>
        <View className={clsx(getFrameClassName({ hasError: fieldState.invalid }), 'gap-2 px-3')}>
          <Icon
            name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            size={18}
            color="muted"
          />
          <Text color={field.value ? 'foreground' : 'muted'} className="flex-1">
            {field.value ? formatValue(field.value) : t('form.choose')}
          </Text>
        </View>
      </Picker>
    </Field>
  );
}

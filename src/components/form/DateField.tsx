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

/** What fits in half a phone's width. `26 de out. de 2026` does not. */
const MAX_DATE_LENGTH = 12;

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
  const isCompact = useIsCompact();
  const { field, fieldState } = useController({ control, name });

  function formatValue(value: string): string {
    if (mode === 'time') {
      return formatTimeOfDay(value);
    }
    const mediumDate = formatDate(value, { dateStyle: 'medium' });
    const isTooLong = isCompact || mediumDate.length > MAX_DATE_LENGTH;
    return isTooLong ? formatDate(value, { dateStyle: 'short' }) : mediumDate;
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

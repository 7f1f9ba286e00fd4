import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import type { FieldProps } from '@/components/form/Field';
import { PickerField } from '@/components/form/SelectField';
import { EventPickerSheet } from '@/events/components/EventPickerSheet';
import { useEvent } from '@/events/hooks/useEvents';

/** Bills often arrive after an event is closed, so no status is left out. */
const ALL_EVENTS = {};

/** Holds an event's id, or `null`. */
export function EventField<Values extends FieldValues, Input>({
  control,
  name,
  label,
}: FieldProps<Values, Input>): ReactElement {
  const { t } = useTranslation('finance');
  const { field } = useController({ control, name });
  const event = useEvent(field.value ?? undefined).data;
  return (
    <View className="flex-row items-end gap-2">
      <PickerField
        label={label}
        valueLabel={field.value ? (event?.name ?? label) : undefined}
        placeholder={t('fields.noEvent')}
        className="flex-1"
        renderSheet={close => (
          <EventPickerSheet
            filter={ALL_EVENTS}
            onSelect={({ id }) => field.onChange(id)}
            onClose={close}
          />
        )}
      />
      {field.value ? (
        <IconButton
          icon="close"
          label={t('fields.clearEvent')}
          onPress={() => field.onChange(null)}
        />
      ) : null}
    </View>
  );
}

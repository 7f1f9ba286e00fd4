import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { type Option, OptionSheet } from '@/components/list/OptionSheet';

import { Field, type FieldProps, getFrameClassName } from './Field';

interface PickerFieldProps {
  label: string;
  /** The name of what is chosen. */
  valueLabel: string | undefined;
  placeholder?: string;
  hint?: string;
  error?: string;
  className?: string;
  renderSheet: (close: () => void) => ReactNode;
}

/** A field that opens a sheet to choose its value. */
export function PickerField({
  valueLabel,
  placeholder,
  renderSheet,
  ...layout
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueLabel || (placeholder ?? t('form.choose'));
  return (
    <Field {...layout}>
      <Pressable
        role="button"
        aria-label={`${layout.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        className={clsx(
          getFrameClassName({ hasError: Boolean(layout.error) }),
          'gap-2 px-3 active:opacity-70'
        )}>
        <Text color={valueLabel ? 'foreground' : 'muted'} numberOfLines={1} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </Field>
  );
}

export function SelectField<Values extends FieldValues, Input>({
  control,
  name,
  options,
  ...layout
}: FieldProps<Values, Input> & { options: Option<string>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      {...layout}
      valueLabel={options.find(option => option.value === field.value)?.label ?? field.value}
      error={fieldState.error?.message}
      renderSheet={close => (
        <OptionSheet
          title={layout.label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={close}
        />
      )}
    />
  );
}

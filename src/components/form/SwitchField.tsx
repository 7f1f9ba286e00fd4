import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/common/Text';

import { FieldMessage, type FieldProps } from './Field';

interface SwitchRowProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles, which a gloved hand hits more easily than the switch alone. */
export function SwitchRow({ label, hint, error, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-3 active:opacity-70">
      <View className="flex-1 gap-0.5">
        <Text variant="row">{label}</Text>
        <FieldMessage hint={hint} error={error} />
      </View>
      <View
        className={clsx(
          'w-12 rounded-full p-[3px]',
          value ? 'items-end bg-accent' : 'bg-input-border'
        )}>
        <View className="h-[22px] w-[22px] rounded-full bg-paper" />
      </View>
    </Pressable>
  );
}

/** Place it in a `Card`. */
export function SwitchField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Input>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

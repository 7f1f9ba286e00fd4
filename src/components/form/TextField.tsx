import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { usePalette } from '@/theme/PaletteScope';

import { Field, type FieldProps, getFrameClassName } from './Field';
import { FieldLockContext } from './FieldSet';

/** The keyboard and autofill settings for each kind of content. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true, textAlignVertical: 'top' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  password: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface InputProps extends Omit<TextInputProps, 'className'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** A unit or currency after the text. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box without a visible label, for use outside a form. */
export function Input(props: InputProps): ReactElement {
  const {
    label,
    kind = 'text',
    icon,
    suffix,
    leading,
    trailing,
    hasError,
    onBlur,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isLocked = useContext(FieldLockContext);
  return (
    <View className={getFrameClassName({ hasError, isFocused, isReadOnly: props.readOnly })}>
      {leading}
      {icon && (
        <View className="pl-3">
          <Icon name={icon} size={18} color={hasError ? 'danger' : 'muted'} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        secureTextEntry={kind === 'password' && !isRevealed}
        maxFontSizeMultiplier={2}
        {...KINDS[kind]}
        {...inputProps}
        readOnly={props.readOnly || isLocked}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-w-0 flex-1 font-regular text-[16px] text-foreground web:scroll-mb-24',
          kind === 'multiline' ? 'min-h-[88px] py-2.5' : 'min-h-11',
          leading ? 'text-center' : 'px-3'
        )}
      />
      {suffix ? (
        <Text color="muted" className="pr-3">
          {suffix}
        </Text>
      ) : null}
      {trailing}
      {kind === 'password' && (
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'form.hideText' : 'form.showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </View>
  );
}

export function TextField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> &
    Omit<InputProps, 'value' | 'onChangeText' | 'hasError' | 'ref'>
): ReactElement {
  const { control, name, hint, className, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={props.label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        {...inputProps}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}

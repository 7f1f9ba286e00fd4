import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { LIMITS } from '@/lib/api/generated/limits';
import { usePalette } from '@/theme/PaletteScope';

import { IconButton } from './Button';
import { Icon } from './Icon';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  onSubmit?: (value: string) => void;
  autoFocus?: boolean;
  /** Shown at the end while the field is empty. */
  action?: ReactNode;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  onSubmit,
  autoFocus,
  action,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-[46px] flex-row items-center gap-2 rounded-xl border bg-card pl-3',
        isFocused ? 'border-accent-text' : 'border-input-border'
      )}>
      <Icon name="search-outline" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
        placeholder={placeholder}
        placeholderTextColor={usePalette().muted}
        maxLength={LIMITS.ShortText.max}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 pr-2 font-regular text-[16px] text-foreground"
      />
      {value ? (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      ) : (
        action
      )}
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Follows the label; a chip that opens a sheet shows `chevron-down`. */
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactElement {
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70">
      <View
        className={clsx(
          'min-h-9 min-w-11 max-w-[280px] flex-row items-center justify-center gap-1 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card'
        )}>
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** Scrolls to the edges of a page with the standard margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0">
      <View className="flex-row gap-2 px-4">{children}</View>
    </ScrollView>
  );
}

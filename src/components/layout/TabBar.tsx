import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

import { DESTINATIONS, TABS } from './destinations';
import { useOpenDestination } from './useOpenDestination';

const SELECTED_ICONS: Record<(typeof TABS)[number], IconName> = {
  Assets: 'cube',
  Events: 'calendar',
  Scan: 'scan',
  Clients: 'people',
  More: 'grid',
};

export function TabBar(): ReactElement {
  const { t } = useTranslation();
  const currentName = useRoute().name;
  const openDestination = useOpenDestination();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 6);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom }}>
      {TABS.map(name => {
        const isSelected = name === currentName;
        const color = isSelected ? 'foreground' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => !isSelected && openDestination(name)}
            className="min-h-14 flex-1 items-center justify-end gap-1 pb-1 active:opacity-70">
            {name === 'Scan' ? (
              <View className="-mt-7 h-16 w-16 items-center justify-center rounded-full border-4 border-card bg-primary">
                <Icon name="scan-outline" size={26} color="on-primary" />
              </View>
            ) : (
              <Icon
                name={isSelected ? SELECTED_ICONS[name] : DESTINATIONS[name].icon}
                size={24}
                color={color}
              />
            )}
            <Text
              variant={isSelected ? 'pill' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {t(`destinations.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { joinDetails } from '@/helpers/text';
import { useWorkspace } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

import { canOpenDestination, type DestinationName, DESTINATIONS } from './destinations';
import { useOpenDestination } from './useOpenDestination';

export function Sidebar({ current }: { current: DestinationName }): ReactElement {
  const { t } = useTranslation();
  const { company, user } = useWorkspace();
  const openDestination = useOpenDestination();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const names = (Object.keys(DESTINATIONS) as DestinationName[]).filter(name =>
    canOpenDestination(name, company.permissions)
  );
  return (
    <View
      role="navigation"
      className="w-56 bg-header"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-4">
        <Logo size={34} />
        <Text variant="title" color="on-header">
          {t('appName')}
        </Text>
      </View>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Search', undefined, { pop: true })}
        className="mx-3 mb-2 min-h-11 flex-row items-center gap-3 rounded-[10px] border border-on-header/15 px-3 hover:bg-on-header/5 active:opacity-70">
        <Icon name="search-outline" color="on-header-muted" />
        <Text color="on-header-muted">{t('actions.search')}</Text>
      </Pressable>
      <ScrollView className="px-3">
        {names.map(name => (
          <Pressable
            key={name}
            role="link"
            aria-current={name === current ? 'page' : undefined}
            onPress={() => openDestination(name)}
            className={clsx(
              'min-h-11 flex-row items-center gap-3 rounded-[10px] px-3 active:opacity-70',
              name === current ? 'bg-on-header/15' : 'hover:bg-on-header/5'
            )}>
            <Icon
              name={DESTINATIONS[name].icon}
              color={name === current ? 'on-header-accent' : 'on-header-muted'}
            />
            <Text variant="row" color={name === current ? 'on-header' : 'on-header-muted'}>
              {t(`destinations.${name}`)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
        <Avatar name={user.name} size={36} />
        <View className="flex-1">
          <Text variant="label" color="on-header" numberOfLines={1}>
            {company.name}
          </Text>
          <Text variant="detail" color="on-header-muted" numberOfLines={1}>
            {joinDetails(t(`roles.${company.role}`), user.name)}
          </Text>
        </View>
      </View>
    </View>
  );
}

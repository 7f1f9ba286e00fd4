import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MenuAction } from '@/components/common/ActionSheet';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

export function AssetShortcuts({
  assetId,
  onMove,
}: {
  assetId: string;
  onMove: () => void;
}): ReactElement | null {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canScan = usePermission('scan');
  const canManage = usePermission('manage_assets');
  const assetIds = [assetId];
  const shortcuts: (MenuAction | false)[] = [
    canScan && {
      icon: 'locate-outline',
      label: t('actions.find'),
      onPress: () => navigation.navigate('FindItem', { assetId }),
    },
    canScan && { icon: 'swap-horizontal-outline', label: t('actions.moveTo'), onPress: onMove },
    canManage && {
      icon: 'print-outline',
      label: t('actions.label'),
      onPress: () => navigation.navigate('Labels', { assetIds }),
    },
    canManage && {
      icon: 'radio-outline',
      label: t('actions.writeTag'),
      onPress: () => navigation.navigate('WriteTags', { assetIds }),
    },
  ];
  if (!shortcuts.some(Boolean)) {
    return null;
  }
  return (
    <View className="flex-row gap-2">
      {shortcuts.map(shortcut => shortcut && <Shortcut key={shortcut.label} {...shortcut} />)}
    </View>
  );
}

function Shortcut({ icon, label, onPress }: MenuAction): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-16 flex-1 items-center gap-1 rounded-xl border border-border bg-card px-1 py-2.5  active:opacity-70">
      <Icon name={icon} size={22} />
      <Text variant="pill" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

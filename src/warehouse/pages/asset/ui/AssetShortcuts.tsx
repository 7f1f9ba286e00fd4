import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MenuAction } from '@/components/common/ActionSheet';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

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
    canScan && { icon: 'swap-horizontal-outline', label: t('actions.move'), onPress: onMove },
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
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(shortcut => shortcut && <Shortcut key={shortcut.label} {...shortcut} />)}
    </View>
  );
}

function Shortcut({ icon, label, onPress }: MenuAction): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(
        'min-h-16 items-center gap-1 rounded-xl border border-border bg-card px-1 py-2.5 active:opacity-70',
        isSingleColumn ? 'grow basis-[40%]' : 'flex-1'
      )}>
      <Icon name={icon} size={22} />
      <Text variant="pill" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, type MenuAction } from '@/components/common/ActionSheet';
import { Button, IconButton } from '@/components/common/Button';
import { showToast } from '@/components/common/overlay.store';
import { Text } from '@/components/common/Text';
import { AddToPickListSheet } from '@/events/components/AddToPickListSheet';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useIsDesk } from '@/theme/useIsDesk';
import { useIsWideDesk } from '@/theme/useIsWideDesk';
import { FolderPickerSheet } from '@/warehouse/components/FolderPickerSheet';
import { MoveSheet } from '@/warehouse/components/MoveSheet';
import type { Folder } from '@/warehouse/helpers/folderTree';
import { useMoveToFolder } from '@/warehouse/hooks/useAssets';

import type { Selection } from './useSelection';

/** More would wrap the strip in a language with longer labels. The rest are in its menu. */
const WIDE_BUTTON_COUNT = 3;

type SheetName = 'menu' | 'move' | 'folder' | 'pickList';

/** The bulk actions: a strip above the table at a desk, and the page's footer on a phone. */
export function SelectionBar({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const isDesk = useIsDesk();
  const [sheet, setSheet] = useState<SheetName>();
  const moveToFolder = useMoveToFolder();
  const assetIds = [...selection.ids];
  const count = assetIds.length;
  const actions = useBulkActions(assetIds, setSheet);
  const buttonCount = useIsWideDesk() ? WIDE_BUTTON_COUNT : 1;
  const buttonActions = actions.slice(0, buttonCount);
  const menuActions = actions.slice(buttonCount);
  const closeSheet = (): void => setSheet(undefined);

  function saveFolder(folder: Folder | null): void {
    const onSuccess = (): void => {
      showToast(t('move.done', { count, target: folder?.name ?? t('folders.none') }));
      selection.end();
    };
    moveToFolder.mutate({ asset_ids: assetIds, folder_id: folder?.id ?? null }, { onSuccess });
  }

  const buttonProps = { isDisabled: count === 0 || moveToFolder.isPending };
  const menuButton = menuActions.length > 0 && (
    <IconButton
      {...buttonProps}
      variant={isDesk ? 'plain' : 'outline'}
      size={isDesk ? 'small' : 'large'}
      icon="ellipsis-horizontal"
      label={t('common:actions.more')}
      onPress={() => setSheet('menu')}
    />
  );

  return (
    <>
      {' '}
      {isDesk ? (
        <View className="mx-4 mt-3 flex-row flex-wrap items-center gap-x-4 rounded-xl bg-accent-tint pl-4">
          <Text variant="row">{t('selection.count', { count })}</Text>
          <Button
            variant="link"
            size="small"
            label={t('selection.all')}
            onPress={selection.selectAll}
            className="mr-auto"
          />
          {buttonActions.map(({ label, onPress }) => (
            <Button
              {...buttonProps}
              key={label}
              variant="link"
              size="small"
              label={label}
              onPress={onPress}
            />
          ))}
          {menuButton}
          <IconButton
            variant="plain"
            icon="close"
            label={t('selection.end')}
            onPress={selection.end}
          />
        </View>
      ) : (
        <>
          {buttonActions.map(action => (
            <Button key={action.label} {...action} {...buttonProps} className="flex-1" />
          ))}
          {menuButton}
        </>
      )}
      {sheet === 'menu' && (
        <ActionSheet
          title={t('selection.count', { count })}
          actions={menuActions}
          onClose={closeSheet}
        />
      )}
      {sheet === 'move' && (
        <MoveSheet assetIds={assetIds} onMoved={selection.end} onClose={closeSheet} />
      )}
      {sheet === 'folder' && <FolderPickerSheet onSelect={saveFolder} onClose={closeSheet} />}
      {sheet === 'pickList' && (
        <AddToPickListSheet assetIds={assetIds} onAdded={selection.end} onClose={closeSheet} />
      )}
    </>
  );
}

/** Returns whether the user has any bulk action. */
export function useCanSelect(): boolean {
  const canMove = usePermission('scan');
  return usePermission('edit_pick_lists') || canMove;
}

function useBulkActions(assetIds: string[], openSheet: (name: SheetName) => void): MenuAction[] {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canMove = usePermission('scan');
  const canPick = usePermission('edit_pick_lists');
  const canManage = usePermission('manage_assets');
  const actions: (MenuAction | false)[] = [
    canMove && {
      icon: 'swap-horizontal-outline',
      label: t('actions.moveTo'),
      onPress: () => openSheet('move'),
    },
    canPick && {
      icon: 'list-outline',
      label: t('actions.addToPickList'),
      onPress: () => openSheet('pickList'),
    },
    canManage && {
      icon: 'print-outline',
      label: t('actions.printLabels'),
      onPress: () => navigation.navigate('Labels', { assetIds }),
    },
    canManage && {
      icon: 'radio-outline',
      label: t('actions.writeTags'),
      onPress: () => navigation.navigate('WriteTags', { assetIds }),
    },
    canManage && {
      icon: 'folder-outline',
      label: t('actions.moveToFolder'),
      onPress: () => openSheet('folder'),
    },
  ];
  return actions.filter(action => action !== false);
}

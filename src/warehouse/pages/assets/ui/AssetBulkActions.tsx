import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/common/ActionSheet';
import { showToast } from '@/components/common/overlay.store';
import { SelectionBar } from '@/components/list/SelectionBar';
import type { Selection } from '@/components/list/useSelection';
import { AddToPickListSheet } from '@/events/components/AddToPickListSheet';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { FolderPickerSheet } from '@/warehouse/components/FolderPickerSheet';
import { MoveSheet } from '@/warehouse/components/MoveSheet';
import type { Folder } from '@/warehouse/helpers/folderTree';
import { useMoveToFolder } from '@/warehouse/hooks/useAssets';

type SheetName = 'move' | 'folder' | 'pickList';

export function AssetBulkActions({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation('assets');
  const [sheet, setSheet] = useState<SheetName>();
  const moveToFolder = useMoveToFolder();
  const assetIds = [...selection.ids];
  const count = assetIds.length;
  const actions = useMenuActions(assetIds, setSheet);
  const closeSheet = (): void => setSheet(undefined);

  function saveFolder(folder: Folder | null): void {
    const onSuccess = (): void => {
      showToast(t('move.done', { count, target: folder?.name ?? t('folders.none') }));
      selection.end();
    };
    moveToFolder.mutate({ asset_ids: assetIds, folder_id: folder?.id ?? null }, { onSuccess });
  }

  return (
    <>
      <SelectionBar selection={selection} actions={actions} isDisabled={moveToFolder.isPending} />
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

function useMenuActions(assetIds: string[], openSheet: (name: SheetName) => void): MenuAction[] {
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

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAction } from '@/company/hooks/useExportAction';
import { ActionSheet, type MenuAction } from '@/components/common/ActionSheet';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import type { HeaderProps } from '@/components/layout/Header';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useIsDesk } from '@/theme/useIsDesk';
import { useIsWideDesk } from '@/theme/useIsWideDesk';
import type { Folder } from '@/warehouse/helpers/folderTree';
import { useDeleteFolder } from '@/warehouse/hooks/useFolders';

import { FolderFormSheet } from './FolderFormSheet';

interface AssetsHeaderOptions {
  folder: Folder | undefined;
  onOpenFolder: (folderId: string | undefined) => void;
  selectAction: MenuAction | false;
}

interface AssetsHeader extends Pick<HeaderProps, 'actions' | 'menu'> {
  /** The sheet that an action opened. */
  sheet: ReactNode;
  /** Absent when the user may not create a folder. */
  openNewFolder: (() => void) | undefined;
}

export function useAssetsHeader({
  folder,
  onOpenFolder,
  selectAction,
}: AssetsHeaderOptions): AssetsHeader {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const isWide = useIsWideDesk();
  const canManage = usePermission('manage_assets');
  const canAdminister = usePermission('administer');
  const [sheetName, setSheetName] = useState<'add' | 'newFolder' | 'editFolder'>();
  const deleteFolder = useDeleteAction(useDeleteFolder(), {
    record: folder,
    label: t('folders.delete'),
    message: t('folders.deleteMessage'),
    onDeleted: () => onOpenFolder(folder?.parent_id ?? undefined),
  });
  const { exportAction, exportSheet } = useExportAction('assets');
  const params = { folderId: folder?.id };
  const closeSheet = (): void => setSheetName(undefined);

  const newAsset: MenuAction = {
    icon: 'cube-outline',
    label: t('new'),
    description: t('add.assetHint'),
    onPress: () => navigation.navigate('AssetForm', params),
  };
  const newBatch: MenuAction = {
    icon: 'copy-outline',
    label: t('batch.title'),
    description: t('add.batchHint'),
    onPress: () => navigation.navigate('BatchRegister', params),
  };
  const newBulkStock: MenuAction = {
    icon: 'layers-outline',
    label: t('add.bulk'),
    description: t('add.bulkHint'),
    onPress: () => navigation.navigate('ModelForm', { tracking: 'bulk' }),
  };
  const newFolder: MenuAction = {
    icon: 'folder-outline',
    label: t('folders.new'),
    onPress: () => setSheetName('newFolder'),
  };
  const editFolder: MenuAction = {
    icon: 'create-outline',
    label: t('folders.edit'),
    onPress: () => setSheetName('editFolder'),
  };
  const models: MenuAction = {
    icon: 'albums-outline',
    label: t('models.title'),
    onPress: () => navigation.navigate('Models'),
  };
  const transfers: (MenuAction | false)[] = [
    canAdminister && {
      icon: 'cloud-upload-outline',
      label: t('actions.import'),
      onPress: () => navigation.navigate('Import', { kind: 'assets' }),
    },
    exportAction && { ...exportAction, label: t('actions.export') },
  ];
  const folderActions = [
    canAdminister && newFolder,
    canAdminister && folder !== undefined && editFolder,
    deleteFolder,
  ];

  const deskHeader: Pick<HeaderProps, 'actions' | 'menu'> = {
    actions: [
      ...(isWide ? transfers : []),
      canManage && newBatch,
      canManage && { ...newAsset, icon: 'add', isPrimary: true },
    ],
    menu: [models, canManage && newBulkStock, ...folderActions, ...(isWide ? [] : transfers)],
  };
  const phoneHeader: Pick<HeaderProps, 'actions' | 'menu'> = {
    actions: [
      canManage && {
        icon: 'add',
        label: t('actions.add'),
        isPrimary: true,
        onPress: () => setSheetName('add'),
      },
    ],
    menu: [selectAction, models, ...folderActions, ...transfers],
  };
  const sheets = {
    add: (
      <ActionSheet
        title={t('actions.add')}
        actions={[newAsset, newBatch, newBulkStock, canAdminister && newFolder]}
        onClose={closeSheet}
      />
    ),
    newFolder: <FolderFormSheet folder={{ parent_id: folder?.id }} onClose={closeSheet} />,
    editFolder: folder && <FolderFormSheet folder={folder} onClose={closeSheet} />,
  };
  return {
    ...(isDesk ? deskHeader : phoneHeader),
    sheet: sheetName ? sheets[sheetName] : exportSheet,
    openNewFolder: canAdminister ? newFolder.onPress : undefined,
  };
}

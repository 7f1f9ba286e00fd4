import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/components/common/Chips';
import { NoMatchState } from '@/components/common/States';
import type { HeaderProps } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import { joinDetails } from '@/helpers/text';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import type { ScreenProps } from '@/navigation/routes';
import { useHardwareBack } from '@/navigation/useHardwareBack';
import { useIsDesk } from '@/theme/useIsDesk';
import { MoveSheet } from '@/warehouse/components/MoveSheet';
import { type FolderNode, formatFolderPath } from '@/warehouse/helpers/folderTree';
import { useAssetList } from '@/warehouse/hooks/useAssetList';
import { useAssetCounts } from '@/warehouse/hooks/useAssets';
import { useFolder } from '@/warehouse/hooks/useFolders';

import { AssetFilterChips } from './ui/AssetFilterChips';
import { AssetListRow } from './ui/AssetListRow';
import { AssetSearchField } from './ui/AssetSearchField';
import { FolderBreadcrumb, FolderPanel, SubfolderRows } from './ui/FolderNavigation';
import { NoAssetsState } from './ui/NoAssetsState';
import { SelectionBar, useCanSelect } from './ui/SelectionBar';
import { useAssetsHeader } from './ui/useAssetsHeader';
import { type AssetOrder, useAssetTable } from './ui/useAssetTable';
import { useSelection } from './ui/useSelection';

export function AssetsPage({ route, navigation }: ScreenProps<'Assets'>): ReactElement {
  const params = route.params ?? {};
  const { folderId, modelId, status } = params;
  const { t } = useTranslation(['assets', 'common']);
  const isDesk = useIsDesk();
  const canSelect = useCanSelect();
  const folder = useFolder(folderId);
  const subtitle = useSubtitle(folder);
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<AssetOrder>({ sort: 'code', descending: false });
  const [movingAssetId, setMovingAssetId] = useState<string>();
  const debouncedSearch = useDebouncedValue(search);
  const filter = { folder_id: folderId, model_id: modelId, status, search: debouncedSearch };
  const list = useAssetList({ ...filter, ...order });
  const selection = useSelection(filter);
  const table = useAssetTable(order, setOrder, selection);
  // A link can name a folder that no longer exists, and only "Show all" leads out of it.
  const isFiltered = Boolean(
    search || debouncedSearch || status || modelId || (folderId && !folder)
  );
  const isEmpty = !isFiltered && list.data?.length === 0 && !list.isPlaceholderData;
  const hasNoAssets = isEmpty && folderId === undefined;

  const openFolder = (id: string | undefined): void => navigation.setParams({ folderId: id });
  const { sheet, openNewFolder, ...headerActions } = useAssetsHeader({
    folder,
    onOpenFolder: openFolder,
    onSelect: canSelect && !isEmpty ? selection.start : undefined,
  });

  useHardwareBack(selection.isActive || folderId !== undefined, () =>
    selection.isActive ? selection.end() : openFolder(folder?.parent_id ?? undefined)
  );

  function clearFilters(): void {
    setSearch('');
    navigation.setParams({ folderId: undefined, modelId: undefined, status: undefined });
  }

  const isSelectingOnPhone = selection.isActive && !isDesk;
  const header: HeaderProps = isSelectingOnPhone
    ? {
        title: t('selection.count', { count: selection.ids.size }),
        subtitle,
        actions: [
          {
            icon: 'checkmark-done-outline',
            label: t('selection.all'),
            onPress: selection.selectAll,
          },
          { icon: 'close', label: t('selection.end'), onPress: selection.end },
        ],
      }
    : { title: t('common:destinations.Assets'), subtitle, ...headerActions };
  const searchField = <AssetSearchField value={search} onChange={setSearch} />;
  const chips = <AssetFilterChips params={params} onChange={navigation.setParams} />;
  const phoneListHeader = (
    <>
      {!hasNoAssets && <ChipRow>{chips}</ChipRow>}
      <FolderBreadcrumb folder={folder} onOpen={openFolder} />
      {!isFiltered && <SubfolderRows folder={folder} onOpen={openFolder} />}
    </>
  );
  return (
    <Page
      {...header}
      headerContent={!isDesk && !hasNoAssets && searchField}
      footer={isSelectingOnPhone && <SelectionBar selection={selection} />}>
      <View className="flex-1 flex-row">
        {isDesk && <FolderPanel folder={folder} onOpen={openFolder} onCreate={openNewFolder} />}
        <View className="flex-1">
          {isDesk && !hasNoAssets && (
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-4 pt-3">
              <View className="min-w-[280px] flex-1">{searchField}</View>
              <View className="max-w-full flex-row flex-wrap gap-x-2">{chips}</View>
            </View>
          )}
          {isDesk && selection.ids.size > 0 && <SelectionBar selection={selection} />}
          <QueryList
            query={list}
            table={table}
            header={!isDesk && phoneListHeader}
            renderRow={asset => (
              <AssetListRow
                asset={asset}
                selection={selection}
                onMove={() => setMovingAssetId(asset.id)}
              />
            )}
            empty={
              isFiltered ? (
                <NoMatchState search={search} onClear={clearFilters} />
              ) : (
                <NoAssetsState folderId={folderId} />
              )
            }
          />
        </View>
      </View>
      {sheet}
      {movingAssetId !== undefined && (
        <MoveSheet assetIds={[movingAssetId]} onClose={() => setMovingAssetId(undefined)} />
      )}
    </Page>
  );
}

function useSubtitle(folder: FolderNode | undefined): string | undefined {
  const { t } = useTranslation('assets');
  const isDesk = useIsDesk();
  const totalCount = useAssetCounts().data?.total;
  const count = folder?.asset_count ?? totalCount;
  if (count === undefined) {
    return undefined;
  }
  return joinDetails(
    isDesk && folder && formatFolderPath(folder.path),
    count === 0 ? t('noItems') : t('itemCount', { count })
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/components/common/Chips';
import { NoMatchState } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { DeskToolbar } from '@/components/list/DeskToolbar';
import { useSelectionHeader } from '@/components/list/phoneSelection';
import { QueryList } from '@/components/list/QueryList';
import { isEmptyResult } from '@/components/list/useListFilter';
import { useListSort } from '@/components/list/useListSort';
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

import { AssetBulkActions } from './ui/AssetBulkActions';
import { AssetFilterChips } from './ui/AssetFilterChips';
import { AssetListRow } from './ui/AssetListRow';
import { AssetSearchField } from './ui/AssetSearchField';
import { FolderBreadcrumb, FolderPanel, SubfolderRows } from './ui/FolderNavigation';
import { NoAssetsState } from './ui/NoAssetsState';
import { useAssetSelection, useCanSelect } from './ui/useAssetSelection';
import { useAssetsHeader } from './ui/useAssetsHeader';
import { useAssetTable } from './ui/useAssetTable';

export function AssetsPage({ route, navigation }: ScreenProps<'Assets'>): ReactElement {
  const params = route.params ?? {};
  const { folderId, modelId, status } = params;
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const canSelect = useCanSelect();
  const folder = useFolder(folderId);
  const subtitle = useSubtitle(folder);
  const [search, setSearch] = useState('');
  const sort = useListSort(['code', 'name', 'status']);
  const [movingAssetId, setMovingAssetId] = useState<string>();
  const debouncedSearch = useDebouncedValue(search);
  const filter = { folder_id: folderId, model_id: modelId, status, search: debouncedSearch };
  const list = useAssetList({ ...filter, ...sort.order });
  const selection = useAssetSelection(filter);
  const { activeHeader, startAction } = useSelectionHeader(selection);
  const table = useAssetTable(sort, selection);
  // A link can name a folder that no longer exists, and only "Show all" leads out of it.
  const isFiltered = Boolean(
    search || debouncedSearch || status || modelId || (folderId && !folder)
  );
  const isEmpty = !isFiltered && isEmptyResult(list);
  const hasNoAssets = isEmpty && folderId === undefined;

  const openFolder = (id: string | undefined): void => navigation.setParams({ folderId: id });
  const { sheet, openNewFolder, ...headerActions } = useAssetsHeader({
    folder,
    onOpenFolder: openFolder,
    selectAction: canSelect && !isEmpty && startAction,
  });

  useHardwareBack(selection.isActive || folderId !== undefined, () =>
    selection.isActive ? selection.end() : openFolder(folder?.parent_id ?? undefined)
  );

  function clearFilters(): void {
    setSearch('');
    navigation.setParams({ folderId: undefined, modelId: undefined, status: undefined });
  }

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
      title={t('destinations.Assets')}
      subtitle={subtitle}
      {...headerActions}
      {...activeHeader}
      headerContent={!isDesk && !hasNoAssets && searchField}
      footer={activeHeader && <AssetBulkActions selection={selection} />}>
      <View className="flex-1 flex-row">
        {isDesk && <FolderPanel folder={folder} onOpen={openFolder} onCreate={openNewFolder} />}
        <View className="flex-1">
          {isDesk && !hasNoAssets && <DeskToolbar searchField={searchField} chips={chips} />}
          <QueryList
            query={list}
            table={table}
            header={phoneListHeader}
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

import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getExistingData, QueryContent } from '@/components/common/QueryContent';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import { ScrollPage } from '@/components/layout/Page';
import { AddToPickListSheet } from '@/events/components/AddToPickListSheet';
import { joinDetails } from '@/helpers/text';
import { invalidateTopics } from '@/lib/query/invalidation';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { useCaseContents } from '@/sync/hooks/useAssetIndex';
import { MoveSheet } from '@/warehouse/components/MoveSheet';
import { useDeleteAsset } from '@/warehouse/hooks/useAssets';
import { useFolderPath } from '@/warehouse/hooks/useFolderPath';
import { useLiveAsset } from '@/warehouse/hooks/useLiveAsset';

import { AssetFields } from './ui/AssetFields';
import { AssetOverview } from './ui/AssetOverview';
import { AssetShortcuts } from './ui/AssetShortcuts';
import { CaseContentsSection } from './ui/CaseContentsSection';
import { HistorySection } from './ui/HistorySection';

export function AssetPage({ route, navigation }: ScreenProps<'Asset'>): ReactElement {
  // A QR code can hold its link in upper case.
  const id = route.params.id.toLowerCase();
  const { t } = useTranslation(['assets', 'common']);
  const queryClient = useQueryClient();
  const query = useLiveAsset(id);
  const asset = getExistingData(query);
  const isAvailable = asset?.status === 'warehouse' || asset?.status === 'event';
  const folder = useFolderPath(asset?.folder_id).pop();
  const contentCount = useCaseContents(id).length;
  const canMove = usePermission('scan');
  const canPick = usePermission('edit_pick_lists');
  const canEdit = usePermission('manage_assets');
  const [sheet, setSheet] = useState<'move' | 'maintenance' | 'pickList'>();
  const closeSheet = (): void => setSheet(undefined);
  const deleteAction = useDeleteAction(useDeleteAsset(), {
    record: asset && { id, name: asset.code },
    message:
      contentCount > 0
        ? `${t('delete.message')} ${t('delete.unpacks', { count: contentCount })}`
        : t('delete.message'),
    onDeleted: navigation.goBack,
  });
  return (
    <ScrollPage
      title={asset?.name ?? t('asset')}
      subtitle={joinDetails(asset?.code, folder?.name)}
      actions={[
        canEdit &&
          asset !== undefined && {
            icon: 'create-outline',
            label: t('common:actions.edit'),
            onPress: () => navigation.navigate('AssetForm', { id }),
          },
      ]}
      menu={[
        canMove &&
          isAvailable && {
            icon: 'construct-outline',
            label: t('actions.sendToMaintenance'),
            onPress: () => setSheet('maintenance'),
          },
        canPick &&
          isAvailable && {
            icon: 'list-outline',
            label: t('actions.addToPickList'),
            onPress: () => setSheet('pickList'),
          },
        deleteAction,
      ]}
      onRefresh={() => invalidateTopics(queryClient, ['asset.updated'])}>
      <QueryContent query={query}>
        {data => (
          <>
            <AssetOverview asset={data} />
            <AssetShortcuts assetId={id} onMove={() => setSheet('move')} />
            <AssetFields asset={data} />
            {data.is_case && <CaseContentsSection caseId={id} />}
            <HistorySection assetId={id} />
          </>
        )}
      </QueryContent>
      {sheet === 'move' && <MoveSheet assetIds={[id]} onClose={closeSheet} />}
      {sheet === 'maintenance' && (
        <MoveSheet assetIds={[id]} initialStatus="maintenance" onClose={closeSheet} />
      )}
      {sheet === 'pickList' && <AddToPickListSheet assetIds={[id]} onClose={closeSheet} />}
    </ScrollPage>
  );
}

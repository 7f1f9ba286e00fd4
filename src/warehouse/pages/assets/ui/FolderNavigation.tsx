import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { FolderPickerSheet } from '@/warehouse/components/FolderPickerSheet';
import { FolderRow } from '@/warehouse/components/FolderRow';
import { type FolderNode, isInSubtree } from '@/warehouse/helpers/folderTree';
import { useAssetCounts } from '@/warehouse/hooks/useAssets';
import { useFolders } from '@/warehouse/hooks/useFolders';

/** More would push the assets off a phone's screen. */
const MAX_SUBFOLDER_ROWS = 6;

interface FolderNavigationProps {
  folder: FolderNode | undefined;
  /** Receives `undefined` for all folders. */
  onOpen: (folderId: string | undefined) => void;
}

export function FolderBreadcrumb({ folder, onOpen }: FolderNavigationProps): ReactElement | null {
  const { t } = useTranslation('assets');
  if (folder === undefined) {
    return null;
  }
  const ancestors = [{ id: undefined, name: t('folders.all') }, ...folder.path.slice(0, -1)];
  return (
    <View className="-my-3 flex-row flex-wrap items-center gap-x-1.5">
      {ancestors.map(({ id, name }) => (
        <Fragment key={id ?? 'all'}>
          <Pressable
            role="button"
            onPress={() => onOpen(id)}
            className="min-h-11 min-w-11 max-w-[70%] justify-center active:opacity-70">
            <Text variant="label" color="accent-text" numberOfLines={1}>
              {name}
            </Text>
          </Pressable>
          <Icon name="chevron-forward" size={14} color="muted" />
        </Fragment>
      ))}
      <Text variant="label" numberOfLines={1} className="shrink py-3">
        {folder.name}
      </Text>
    </View>
  );
}

/** The folders directly inside `folder`, for a phone. */
export function SubfolderRows({ folder, onOpen }: FolderNavigationProps): ReactElement | null {
  const { t } = useTranslation('assets');
  const [isPicking, setIsPicking] = useState(false);
  const folders = useFolders().data ?? [];
  const subfolders = folders.filter(({ parent_id }) => parent_id === (folder?.id ?? null));
  if (subfolders.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        {subfolders.slice(0, MAX_SUBFOLDER_ROWS).map(({ id, name, asset_count }) => (
          <FolderRow
            key={id}
            hasChevron
            name={name}
            assetCount={asset_count}
            onPress={() => onOpen(id)}
          />
        ))}
        {subfolders.length > MAX_SUBFOLDER_ROWS && (
          <Button
            variant="link"
            size="small"
            label={t('folders.showAll', { count: folders.length })}
            onPress={() => setIsPicking(true)}
          />
        )}
      </RowGroup>
      {isPicking && (
        <FolderPickerSheet
          rootLabel={t('folders.all')}
          selectedId={folder?.id ?? null}
          onSelect={selected => onOpen(selected?.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** The tree beside the table at a desk. It is expanded along the path to `folder`. */
export function FolderPanel({
  folder,
  onOpen,
  onCreate,
}: FolderNavigationProps & { onCreate?: () => void }): ReactElement {
  const { t } = useTranslation('assets');
  const totalCount = useAssetCounts().data?.total;
  const visibleFolders = useFolders().data?.filter(
    ({ parent_id }) => parent_id === null || (folder && isInSubtree(folder, parent_id))
  );
  return (
    <View className="w-[232px] py-3 pl-4">
      <Card className="shrink">
        <ScrollView>
          <FolderRow
            name={t('folders.all')}
            assetCount={totalCount}
            isSelected={!folder}
            onPress={() => onOpen(undefined)}
          />
          {visibleFolders?.map(({ id, name, asset_count, depth }) => (
            <FolderRow
              key={id}
              name={name}
              assetCount={asset_count}
              depth={depth}
              isSelected={id === folder?.id}
              onPress={() => onOpen(id)}
            />
          ))}
        </ScrollView>
        {onCreate && (
          <Button
            variant="link"
            size="small"
            icon="add"
            label={t('folders.new')}
            onPress={onCreate}
          />
        )}
      </Card>
    </View>
  );
}

// The list renders several times a second while a reader runs, so a row renders only when it changes.

import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { useAppNavigation } from '@/navigation/routes';
import type { Scanner } from '@/scanning/hooks/useScanner';
import type { IndexedAsset } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

interface ModelRowProps {
  modelId: string;
  name: string;
  folderId: IndexedAsset['folder_id'];
  photoUrl: IndexedAsset['photo_url'];
  checkedCount: number;
  expectedCount: number;
  isExpanded: boolean;
  onExpand: (modelId: string | null) => void;
}

/** A reader changes every row at once. React renders deferred changes in several short tasks. */
export function ModelRow(props: ModelRowProps): ReactElement {
  const deferredProps = useDeferredValue(props);
  const isRecycled = deferredProps.modelId !== props.modelId;
  return <ModelRowContent {...(isRecycled ? props : deferredProps)} />;
}

const ModelRowContent = memo(function (props: ModelRowProps): ReactElement {
  const { modelId, name, folderId, photoUrl, checkedCount, expectedCount, isExpanded } = props;
  const folderPath = useSyncEngine().catalog.getFolderPath(folderId);
  const { formatNumber } = useFormatter();
  return (
    <Row
      title={name}
      subtitle={folderPath.map(folder => folder.name).join(' / ')}
      leading={photoUrl ? <PhotoTile photoUrl={photoUrl} icon="cube-outline" /> : null}
      onPress={() => props.onExpand(isExpanded ? null : modelId)}
      trailing={
        <View className="flex-row items-center gap-3">
          <View className="min-w-[60px] gap-1">
            <Text variant="row" className="text-right">
              {formatNumber(checkedCount)}
              <Text color="muted">{` / ${formatNumber(expectedCount)}`}</Text>
            </Text>
            <ProgressBar label={name} value={checkedCount} max={expectedCount} height={4} />
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
      }
    />
  );
});

interface UnitRowProps {
  asset: IndexedAsset;
  /** `null` for a user who cannot check an item. */
  scanner: Scanner | null;
}

export const UnitRow = memo(function ({ asset, scanner }: UnitRowProps): ReactElement {
  const { t } = useTranslation('checks');
  const navigation = useAppNavigation();
  const parentCase = useSyncEngine().assets.getAsset(asset.parent_case_id ?? '');
  const whereabouts = joinDetails(
    asset.status === 'maintenance' && t('missing.inMaintenance'),
    asset.status === 'lost' && t('missing.lost'),
    parentCase ? t('missing.inCase', { code: parentCase.code }) : asset.shelf_location
  );
  return (
    <View className="min-h-12 flex-row items-center bg-background pl-1 pr-3.5">
      {scanner && (
        <IconButton
          variant="plain"
          icon="ellipse-outline"
          label={t('missing.checkByHand', { code: asset.code })}
          onPress={() => scanner.typedCodes$.next(asset.code)}
        />
      )}
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Asset', { id: asset.id })}
        className="min-h-11 flex-1 flex-row flex-wrap content-center items-baseline gap-x-3 px-1 active:opacity-70">
        <Text variant="row">{asset.code}</Text>
        <Text variant="detail" color="muted" className="shrink" numberOfLines={1}>
          {whereabouts}
        </Text>
      </Pressable>
      {asset.rfid_epc ? (
        <Button
          variant="link"
          size="small"
          icon="locate-outline"
          label={t('missing.find')}
          accessibilityLabel={t('missing.findItem', { code: asset.code })}
          onPress={() => navigation.navigate('FindItem', { assetId: asset.id })}
        />
      ) : null}
    </View>
  );
});

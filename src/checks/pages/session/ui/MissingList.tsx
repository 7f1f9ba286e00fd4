import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { CardList } from '@/components/list/CardList';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { useAppNavigation } from '@/navigation/routes';
import type { Scanner } from '@/scanning/hooks/useScanner';
import type { IndexedAsset } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { buildMissingRows, type MissingRow } from './buildMissingRows';
import { BulkRow } from './BulkRow';
import type { OpenCheckProps } from './OpenCheck';

export function MissingList(props: OpenCheckProps & { scanner: Scanner }): ReactElement {
  const { session, check, header, scanner } = props;
  const { t } = useTranslation('checks');
  const engine = useSyncEngine();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const emptyKey = check.tally.expectedCount > 0 ? 'complete' : header.kind;

  function renderRow(row: MissingRow): ReactElement {
    switch (row.type) {
      case 'model':
        return (
          <ModelRow row={row} onPress={() => setExpandedId(row.isExpanded ? null : row.key)} />
        );
      case 'asset': {
        const checkByHand = (): void => scanner.typedCodes$.next(row.asset.code);
        return <UnitRow asset={row.asset} onCheck={session.canOperate ? checkByHand : null} />;
      }
      case 'bulk':
        return <BulkRow checkId={check.id} line={row.line} isReadOnly={!session.canOperate} />;
    }
  }

  return (
    <CardList
      items={buildMissingRows(check, engine.assets, modelId => modelId === expandedId)}
      getKey={row => row.key}
      getGroup={row => (row.type === 'bulk' ? 'bulk' : 'tagged')}
      renderRow={renderRow}
      onRefresh={() => engine.synchronize()}
      placeholder={
        <EmptyState
          icon={emptyKey === 'complete' ? 'checkmark-done-outline' : 'cube-outline'}
          title={t(`missing.empty.${emptyKey}.title`)}
          message={t(`missing.empty.${emptyKey}.message`)}
        />
      }
    />
  );
}

interface ModelRowProps {
  row: Extract<MissingRow, { type: 'model' }>;
  onPress: () => void;
}

function ModelRow({ row: { model, sample, isExpanded }, onPress }: ModelRowProps): ReactElement {
  const { catalog } = useSyncEngine();
  const { formatNumber } = useFormatter();
  const checkedCount = model.expectedCount - model.missingIds.size;
  return (
    <Row
      title={sample.model}
      subtitle={catalog
        .getFolderPath(sample.folder_id)
        .map(folder => folder.name)
        .join(' / ')}
      leading={sample.photo_url && <PhotoTile photoUrl={sample.photo_url} icon="cube-outline" />}
      onPress={onPress}
      trailing={
        <View className="flex-row items-center gap-3">
          <View className="min-w-[60px] gap-1">
            <Text variant="row" className="text-right">
              {formatNumber(checkedCount)}
              <Text color="muted">{` / ${formatNumber(model.expectedCount)}`}</Text>
            </Text>
            <ProgressBar
              label={sample.model}
              value={checkedCount}
              max={model.expectedCount}
              height={4}
            />
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
      }
    />
  );
}

interface UnitRowProps {
  asset: IndexedAsset;
  onCheck: (() => void) | null;
}

function UnitRow({ asset, onCheck }: UnitRowProps): ReactElement {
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
      {onCheck && (
        <IconButton
          variant="plain"
          icon="ellipse-outline"
          label={t('missing.checkByHand', { code: asset.code })}
          onPress={onCheck}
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
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { ValueRow } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { formatChannelRange, getDmxPatch } from '@/warehouse/helpers/dmx';
import { formatFolderPath } from '@/warehouse/helpers/folderTree';
import { useAssetView } from '@/warehouse/hooks/useAssetView';
import { useFolderPath } from '@/warehouse/hooks/useFolderPath';

export function AssetFields({ asset }: { asset: AssetSummary }): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const { parentCase } = useAssetView(asset);
  const folderPath = formatFolderPath(useFolderPath(asset.folder_id));
  const patch = getDmxPatch(asset);
  const textFields = [
    { label: t('fields.folder'), value: folderPath },
    { label: t('fields.shelf_location'), value: asset.shelf_location },
    { label: t('fields.serial'), value: asset.serial },
    {
      label: t('fields.dmx'),
      value:
        patch && t('detail.dmx', { universe: patch.universe, channels: formatChannelRange(patch) }),
    },
  ];
  return (
    <RowGroup>
      {asset.name !== asset.model && <ValueRow label={t('fields.name')}>{asset.name}</ValueRow>}
      <LinkRow
        label={t('fields.model')}
        value={asset.model}
        onPress={() => navigation.push('Model', { id: asset.model_id })}
      />
      {parentCase && (
        <LinkRow
          label={t('fields.packedIn')}
          value={`${parentCase.name} · ${parentCase.code}`}
          onPress={() => navigation.push('Asset', { id: parentCase.id })}
        />
      )}
      {textFields.map(({ label, value }) =>
        value ? (
          <ValueRow key={label} label={label}>
            {value}
          </ValueRow>
        ) : null
      )}
      <TagRow method="rfid" value={asset.rfid_epc} assetId={asset.id} />
      {asset.rfid_tid ? <TagValueRow label={t('fields.rfid_tid')} value={asset.rfid_tid} /> : null}
      <TagRow method="nfc" value={asset.nfc_uid} assetId={asset.id} />
    </RowGroup>
  );
}

function LinkRow({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress: () => void;
}): ReactElement {
  return (
    <ValueRow label={label}>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        className="min-h-11 flex-1 justify-center py-2.5 active:opacity-70">
        <Text variant="row" color="accent-text" className="text-right">
          {value}
        </Text>
      </Pressable>
    </ValueRow>
  );
}

interface TagRowProps {
  method: 'rfid' | 'nfc';
  value: string | null | undefined;
  assetId: string;
}

function TagRow({ method, value, assetId }: TagRowProps): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canWrite = usePermission('manage_assets');
  const label = t(`history.sources.${method}`);
  if (!value && canWrite) {
    return (
      <LinkRow
        label={label}
        value={t('detail.writeTag')}
        onPress={() => navigation.navigate('WriteTags', { assetIds: [assetId], method })}
      />
    );
  }
  return <TagValueRow label={label} value={value} />;
}

function TagValueRow({
  label,
  value,
}: { label: string } & Pick<TagRowProps, 'value'>): ReactElement {
  const { t } = useTranslation('assets');
  return (
    <ValueRow label={label}>
      <Text
        selectable
        variant="detail"
        color={value ? 'foreground' : 'muted'}
        className="flex-1 py-2.5 text-right">
        {value ?? t('detail.noTag')}
      </Text>
    </ValueRow>
  );
}

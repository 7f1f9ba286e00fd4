import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ValueRow } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { joinDetails } from '@/helpers/text';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { formatChannelRange, getDmxPatch } from '@/warehouse/helpers/dmx';
import { formatFolderPath } from '@/warehouse/helpers/folderTree';
import { useAssetView } from '@/warehouse/hooks/useAssetView';
import { useFolderPath } from '@/warehouse/hooks/useFolderPath';
import type { TagMethod } from '@/warehouse/tagging/model';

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
      <ValueRow
        label={t('fields.model')}
        onPress={() => navigation.push('Model', { id: asset.model_id })}>
        {asset.model}
      </ValueRow>
      {parentCase && (
        <ValueRow
          label={t('fields.packedIn')}
          onPress={() => navigation.push('Asset', { id: parentCase.id })}>
          {joinDetails(parentCase.name, parentCase.code)}
        </ValueRow>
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

interface TagRowProps {
  method: TagMethod;
  value: string | null | undefined;
  assetId: string;
}

function TagRow({ method, value, assetId }: TagRowProps): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canWrite = usePermission('manage_assets');
  const label = t(`history.sources.${method}`);
  if (value) {
    return <TagValueRow label={label} value={value} />;
  }
  return canWrite ? (
    <ValueRow
      label={label}
      onPress={() => navigation.navigate('WriteTags', { assetIds: [assetId], method })}>
      {t('detail.writeTag')}
    </ValueRow>
  ) : (
    <ValueRow label={label}>
      <Text color="muted">{t('detail.noTag')}</Text>
    </ValueRow>
  );
}

/** Uses a smaller size, in which a 24-digit EPC fits beside its label. */
function TagValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <ValueRow label={label}>
      <Text selectable variant="detail" className="max-w-full">
        {value}
      </Text>
    </ValueRow>
  );
}

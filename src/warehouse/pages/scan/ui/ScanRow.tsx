import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { LabeledAction } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { SwipeRow } from '@/components/list/SwipeRow';
import { LIMITS } from '@/lib/api/generated/limits';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { getScanKey } from '@/scanning/hooks/useScanList';
import type { Scan } from '@/sync/engine/model';
import { parseLabelLink } from '@/sync/engine/tags';
import { AssetRow } from '@/warehouse/components/AssetRow';
import { abbreviateHexTag } from '@/warehouse/helpers/assetSummary';
import { type AssignableTag, toAssignableTag } from '@/warehouse/hooks/useAssignTag';
import { useMoveWithToast } from '@/warehouse/hooks/useMoveWithToast';

interface ScanRowProps {
  scan: Scan;
  onAssign: (tag: AssignableTag) => void;
  onRemove: () => void;
}

export function ScanRow({ scan, onAssign, onRemove }: ScanRowProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const navigation = useAppNavigation();
  const canMove = usePermission('scan');
  const moveAssets = useMoveWithToast();
  const { asset, source } = scan;
  const foundButton = asset?.status === 'lost' && canMove && (
    <Button
      variant="outline"
      size="small"
      label={t('actions.found')}
      accessibilityLabel={`${t('actions.found')}: ${asset.code}`}
      onPress={() => moveAssets([asset.id], { status: 'warehouse', source })}
    />
  );
  return (
    <SwipeRow
      recordId={getScanKey(scan)}
      onPress={asset && (() => navigation.navigate('Asset', { id: asset.id }))}
      actions={[
        { icon: 'close', label: t('common:actions.remove'), tone: 'danger', onPress: onRemove },
      ]}>
      {handlePress =>
        asset ? (
          <AssetRow
            asset={asset}
            action={foundButton}
            trailing={foundButton ? null : undefined}
            onPress={handlePress}
          />
        ) : (
          <UnknownTagRow scan={scan} onAssign={onAssign} />
        )
      }
    </SwipeRow>
  );
}

function UnknownTagRow({
  scan: { source, tagValue },
  onAssign,
}: Omit<ScanRowProps, 'onRemove'>): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canManage = usePermission('manage_assets');

  function describeTag(): { subtitle: string; action?: LabeledAction } {
    if (parseLabelLink(tagValue) !== null) {
      return { subtitle: t('scan.foreignLabel') };
    }
    const tag = toAssignableTag(source, tagValue);
    if (tag) {
      return {
        subtitle: `${t(`history.sources.${source}`)} ${abbreviateHexTag(tagValue)}`,
        action: {
          label: t('actions.assign'),
          onPress: () => onAssign(tag),
        },
      };
    }
    const register = {
      label: t('actions.register'),
      onPress: () => navigation.navigate('AssetForm', { code: tagValue }),
    };
    return {
      subtitle: tagValue,
      action: tagValue.length <= LIMITS.AssetCode.max ? register : undefined,
    };
  }

  const { subtitle, action } = describeTag();
  return (
    <Row
      title={t('scan.unknownTag')}
      subtitle={subtitle}
      leading={<Tile icon="help" tone="danger" />}
      action={canManage && action && <Button {...action} variant="outline" size="small" />}
    />
  );
}

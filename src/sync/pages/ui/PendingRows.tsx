import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';

import type { Operation, QueueRecord, Rejection } from '../../engine/operations';
import { describeOperation } from '../../helpers/describeOperation';
import { describeRejection } from '../../helpers/describeRejection';
import type { OutboxChange } from '../../hooks/useOutbox';
import { useSyncEngine } from '../../hooks/useSyncEngine';

export type QueueItem = Omit<QueueRecord, 'sequence'>;

const ICONS: Record<Operation['type'], IconName> = {
  move: 'swap-horizontal-outline',
  start: 'play-outline',
  scan: 'scan-outline',
  undo: 'arrow-undo-outline',
  bulk_count: 'layers-outline',
  damage: 'construct-outline',
};

export function OutboxRow({ assetId, description, icon }: OutboxChange): ReactElement {
  const { t } = useTranslation('sync');
  const asset = useSyncEngine().assets.getAsset(assetId);
  return (
    <Row
      title={asset ? joinDetails(asset.code, asset.name) : t('operations.deletedAsset')}
      subtitle={description}
      leading={<Tile icon={icon} tone="accent" />}
    />
  );
}

export function OperationRow({ operation, rejection }: QueueItem): ReactElement {
  const { t } = useTranslation('sync');
  const engine = useSyncEngine();
  const { formatDateTime } = useFormatter();
  const { subject, action } = describeOperation(operation, engine, t);
  return (
    <View>
      <Row
        title={subject}
        subtitle={joinDetails(action, formatDateTime(operation.at))}
        leading={<Tile icon={ICONS[operation.type]} tone={rejection ? 'danger' : 'accent'} />}
      />
      {rejection && <RejectionLine operationId={operation.id} rejection={rejection} />}
    </View>
  );
}

function RejectionLine(props: { operationId: string; rejection: Rejection }): ReactElement {
  const { operationId, rejection } = props;
  const { t } = useTranslation('sync');
  const { queue } = useSyncEngine();
  return (
    <View className="-mt-1 flex-row items-center gap-2 px-3.5 pb-3">
      <Text variant="label" color="danger" className="flex-1">
        {describeRejection(rejection)}
      </Text>
      {/* The server remembers the outcome of an operation, but not a refused request. */}
      {rejection.message !== null && (
        <IconButton
          icon="refresh-outline"
          label={t('page.retry')}
          onPress={() => queue.retry(operationId)}
        />
      )}
      <IconButton
        icon="close"
        label={t('page.dismiss')}
        onPress={() => queue.remove([operationId])}
      />
    </View>
  );
}

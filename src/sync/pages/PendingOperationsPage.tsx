import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';

import { describeRejection } from '../components/describeRejection';
import type { Operation, QueueRecord } from '../engine/operations';
import type { SyncEngine } from '../engine/syncEngine';
import { type OutboxChange, useOutbox } from '../hooks/useOutbox';
import { useSyncEngine, useSyncStatus } from '../hooks/useSyncEngine';

type QueueItem = Omit<QueueRecord, 'sequence'>;
type Item = QueueItem | OutboxChange;

const ICONS: Record<Operation['type'], IconName> = {
  move: 'swap-horizontal-outline',
  start: 'play-outline',
  scan: 'scan-outline',
  undo: 'arrow-undo-outline',
  bulk_count: 'layers-outline',
  damage: 'construct-outline',
};

export function PendingOperationsPage(): ReactElement {
  const { t } = useTranslation('sync');
  const engine = useSyncEngine();
  const outbox = useOutbox();
  const { isOnline } = useSyncStatus();
  const rejected = engine.queue.listRejected();
  const pending: Item[] = [
    ...[...engine.queue.iteratePending()].map(operation => ({ operation })),
    ...outbox.listPending(),
  ];
  const pendingCount = pending.length;

  function synchronize(): Promise<void> {
    outbox.retryNow();
    return engine.synchronize();
  }

  function renderGroupHeader(firstItem: Item): ReactElement {
    const dismissAll = (): void => engine.queue.remove(rejected.map(item => item.operation.id));
    return isRejected(firstItem) ? (
      <Section
        title={t('page.rejected')}
        action={{ label: t('page.dismissAll'), onPress: dismissAll }}
      />
    ) : (
      <Section title={t('page.pending')} summary={t('page.count', { total: pendingCount })} />
    );
  }

  return (
    <Page
      isNarrow
      title={t('page.title')}
      actions={[{ icon: 'sync-outline', label: t('page.syncNow'), onPress: synchronize }]}>
      <CardList
        items={[...rejected, ...pending]}
        getKey={item => ('operation' in item ? item.operation.id : item.id)}
        getGroup={item => (isRejected(item) ? 'rejected' : 'pending')}
        renderGroupHeader={renderGroupHeader}
        renderRow={item =>
          'operation' in item ? <OperationRow {...item} /> : <OutboxRow {...item} />
        }
        onRefresh={synchronize}
        header={!isOnline && pendingCount > 0 && <Notice tone="info" message={t('page.saved')} />}
        placeholder={
          <EmptyState
            icon="cloud-done-outline"
            title={t('page.emptyTitle')}
            message={t('page.emptyMessage')}
          />
        }
      />
    </Page>
  );
}

function isRejected(item: Item): boolean {
  return 'operation' in item && item.rejection !== undefined;
}

function OutboxRow({ assetId, description, icon }: OutboxChange): ReactElement {
  const { t } = useTranslation('sync');
  const asset = useSyncEngine().assets.getAsset(assetId);
  return (
    <Row
      title={asset ? joinDetails(asset.name, asset.code) : t('operations.deletedAsset')}
      subtitle={description}
      leading={<Tile icon={icon} tone="accent" />}
    />
  );
}

function OperationRow({ operation, rejection }: QueueItem): ReactElement {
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
        action={
          rejection && (
            <View className="flex-row gap-2">
              {/* The server remembers the outcome of an operation, but not a refused request. */}
              {rejection.message !== null && (
                <IconButton
                  icon="refresh-outline"
                  label={t('page.retry')}
                  onPress={() => engine.queue.retry(operation.id)}
                />
              )}
              <IconButton
                icon="close"
                label={t('page.dismiss')}
                onPress={() => engine.queue.remove([operation.id])}
              />
            </View>
          )
        }
      />
      {rejection && (
        <Text variant="label" color="danger" className="px-3.5 pb-3">
          {describeRejection(rejection)}
        </Text>
      )}
    </View>
  );
}

function describeOperation(
  operation: Operation,
  { assets, catalog, checks }: SyncEngine,
  t: TFunction<'sync'>
): { subject: string; action: string } {
  const asset = 'asset_id' in operation ? assets.getAsset(operation.asset_id ?? '') : undefined;
  const tagValue = 'tag_value' in operation ? operation.tag_value : t('operations.deletedAsset');
  const subject = asset ? joinDetails(asset.name, asset.code) : tagValue;
  if (operation.type === 'move') {
    const eventName = catalog.getEvent(operation.event_id)?.name;
    return { subject, action: joinDetails(t(`operations.move.${operation.status}`), eventName) };
  }
  const check = checks.find(operation.check_id);
  const checkName = check?.header?.event_name ?? check?.header?.folder_name;
  switch (operation.type) {
    case 'start':
      return {
        subject: t(`operations.start.${operation.kind}`),
        action: joinDetails(catalog.getEvent(operation.event_id)?.name ?? checkName),
      };
    case 'bulk_count': {
      const line = check?.listBulkLines().find(({ model_id }) => model_id === operation.model_id);
      const action = t('operations.bulkCount', { delta: operation.delta });
      return {
        subject: line?.model ?? t('operations.bulkStock'),
        action: joinDetails(action, checkName),
      };
    }
    default:
      return { subject, action: joinDetails(t(`operations.${operation.type}`), checkName) };
  }
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { useFormatter } from '@/i18n/useFormatter';

import { type OutboxChange, useOutbox } from '../hooks/useOutbox';
import { useSyncEngine, useSyncStatus } from '../hooks/useSyncEngine';
import { OperationRow, OutboxRow, type QueueItem } from './ui/PendingRows';

type Item = QueueItem | OutboxChange;

export function PendingOperationsPage(): ReactElement {
  const { t } = useTranslation('sync');
  const engine = useSyncEngine();
  const { formatNumber } = useFormatter();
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
      <Section title={t('page.pending')} summary={formatNumber(pendingCount)}>
        {!isOnline && (
          <Text variant="detail" color="muted" className="-mt-1.5 pb-2">
            {t('page.saved')}
          </Text>
        )}
      </Section>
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

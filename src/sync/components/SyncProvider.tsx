import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { auditTime, buffer, throttleTime } from 'rxjs';

import { showToast } from '@/components/common/overlay.store';
import { PageBannerContext } from '@/components/layout/Page';
import { i18n } from '@/i18n/i18n';
import { useAdapters } from '@/lib/ports/adapters';
import { invalidateAllQueries, invalidateTopics } from '@/lib/query/invalidation';
import { useWorkspace } from '@/lib/workspace';

import { SyncEngine } from '../engine/syncEngine';
import { describeRejection } from '../helpers/describeRejection';
import { SyncEngineContext } from '../hooks/useSyncEngine';
import { SyncBanner } from './SyncBanner';

/** Changes that arrive within this time cause one refetch. */
const INVALIDATION_DELAY_MS = 200;
/** Bounds the refetches during a stream of changes, such as another device's scans. */
const MIN_INVALIDATION_INTERVAL_MS = 1000;

const BANNER = <SyncBanner />;

/** Runs the workspace's engine, and refetches the queries that the server reports as changed. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { user, company, api } = useWorkspace();
  const { storage, connectivity, device, openSocket } = useAdapters();
  const queryClient = useQueryClient();
  const [engine] = useState(
    () =>
      new SyncEngine({
        userId: user.id,
        companyId: company.id,
        api,
        storage,
        connectivity,
        openSocket,
        getDeviceTime: Date.now,
        getDeviceId: () => device.getId(),
      })
  );

  useEffect(() => {
    const { serverChanged$, uploader } = engine;
    const refetchDue$ = serverChanged$.pipe(
      auditTime(INVALIDATION_DELAY_MS),
      throttleTime(MIN_INVALIDATION_INTERVAL_MS, undefined, { leading: true, trailing: true })
    );
    const subscription = serverChanged$
      .pipe(buffer(refetchDue$))
      .subscribe(topics =>
        topics.every(topic => topic !== null)
          ? invalidateTopics(queryClient, topics)
          : invalidateAllQueries(queryClient)
      );
    subscription.add(
      uploader.rejected$.subscribe(({ count, rejection }) =>
        showToast(
          i18n.t('sync:reverted', { count, reason: describeRejection(rejection) }),
          'danger'
        )
      )
    );
    // The system suspends the socket and the retry timers of an app in the background.
    const appStateListener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void engine.synchronize();
      }
    });
    void engine.start();
    return () => {
      appStateListener.remove();
      subscription.unsubscribe();
      void engine.stop();
    };
  }, [engine, queryClient]);

  return (
    <SyncEngineContext value={engine}>
      <PageBannerContext value={BANNER}>{children}</PageBannerContext>
    </SyncEngineContext>
  );
}

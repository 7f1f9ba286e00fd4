import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { useMembershipRefresh } from '@/auth/hooks/useMembershipRefresh';
import type { Account } from '@/auth/store/session.store';
import { showToast } from '@/components/common/overlay.store';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';
import { useAdapters } from '@/lib/ports/adapters';
import { createQueryClient } from '@/lib/query/createQueryClient';
import { CACHE_KEY_PREFIX, WorkspaceContext } from '@/lib/workspace';
import { SyncProvider } from '@/sync/components/SyncProvider';
import { TagOutboxProvider } from '@/warehouse/components/TagOutboxProvider';

import { Navigator } from './Navigator';
import { WORKSPACE_SCREENS } from './workspaceScreens';

interface WorkspaceRootProps {
  account: Account;
  company: Schema<'Company'>;
}

/** Provides one user's API client and cache for one company. Its parent keys it by both. */
export function WorkspaceRoot({
  account: { user, api: accountApi },
  company,
}: WorkspaceRootProps): ReactElement {
  const { storage } = useAdapters();
  const [api] = useState(() => new ApiClient({ ...accountApi.options, companyId: company.id }));
  const [{ queryClient, removeExpiredQueries }] = useState(() =>
    createQueryClient({
      storage,
      keyPrefix: `${CACHE_KEY_PREFIX}${user.id}:${company.id}:query`,
      onMutationError: error => showToast(getErrorMessage(error), 'danger'),
    })
  );
  useEffect(() => {
    void removeExpiredQueries();
    return () => queryClient.clear();
  }, [queryClient, removeExpiredQueries]);

  const workspace = useMemo(() => ({ user, company, api }), [user, company, api]);
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>
        <SyncProvider>
          <TagOutboxProvider>
            <WorkspaceNavigator />
          </TagOutboxProvider>
        </SyncProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

function WorkspaceNavigator(): ReactElement {
  useMembershipRefresh();
  return <Navigator hasSidebar screens={WORKSPACE_SCREENS} initialRouteName="Home" />;
}

import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { useMembershipRefresh } from '@/auth/hooks/useMembershipRefresh';
import type { Account } from '@/auth/store/session.store';
import { showErrorToast } from '@/components/common/showErrorToast';
import { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';
import { useAdapters } from '@/lib/ports/adapters';
import { createQueryClient } from '@/lib/query/createQueryClient';
import { CACHE_KEY_PREFIX } from '@/lib/workspace';

import { Navigator } from './Navigator';
import { WorkspaceProviders } from './WorkspaceProviders';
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
      onMutationError: showErrorToast,
    })
  );
  useEffect(() => {
    void removeExpiredQueries();
    return () => queryClient.clear();
  }, [queryClient, removeExpiredQueries]);

  const workspace = useMemo(() => ({ user, company, api }), [user, company, api]);
  return (
    <WorkspaceProviders workspace={workspace} queryClient={queryClient}>
      <WorkspaceNavigator />
    </WorkspaceProviders>
  );
}

function WorkspaceNavigator(): ReactElement {
  useMembershipRefresh();
  return <Navigator hasSidebar screens={WORKSPACE_SCREENS} initialRouteName="Home" />;
}

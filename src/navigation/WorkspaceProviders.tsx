import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { type Workspace, WorkspaceContext } from '@/lib/workspace';
import { SyncProvider } from '@/sync/components/SyncProvider';
import { WarehouseProvider } from '@/warehouse/components/WarehouseProvider';

interface WorkspaceProvidersProps {
  workspace: Workspace;
  queryClient: QueryClient;
  children: ReactNode;
}

export function WorkspaceProviders(props: WorkspaceProvidersProps): ReactElement {
  return (
    <WorkspaceContext value={props.workspace}>
      <QueryClientProvider client={props.queryClient}>
        <SyncProvider>
          <WarehouseProvider>{props.children}</WarehouseProvider>
        </SyncProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

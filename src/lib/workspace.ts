import { createContext, useContext } from 'react';

import type { ApiClient } from './api/ApiClient';
import type { Schema } from './api/types';

/** Storage keys with this prefix hold copies of server data, and are deleted at sign-out. */
export const CACHE_KEY_PREFIX = 'cache:';
/** Storage keys with this prefix hold work that may exist nowhere else. */
export const DURABLE_KEY_PREFIX = 'durable:';

export type Permission = Schema<'Permission'>;

/** One user working in one company. Everything below its provider remounts when either changes. */
export interface Workspace {
  user: Schema<'User'>;
  company: Schema<'Company'>;
  api: ApiClient;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (workspace === null) {
    throw new Error('useWorkspace requires a WorkspaceContext ancestor');
  }
  return workspace;
}

export function useApi(): ApiClient {
  return useWorkspace().api;
}

export function usePermission(permission: Permission): boolean {
  return useWorkspace().company.permissions.includes(permission);
}

import { createContext, useContext } from 'react';

import type { SyncEngine, SyncStatus } from '../engine/syncEngine';
import { useRenderOnChange } from './useRenderOnChange';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (engine === null) {
    throw new Error('useSyncEngine requires a SyncProvider ancestor');
  }
  return engine;
}

export function useSyncStatus(): SyncStatus {
  const engine = useSyncEngine();
  useRenderOnChange(engine.statusChanged$);
  return engine.getStatus();
}

/** Unlike `useSyncStatus`, it does not render the component when only a count changes. */
export function useConnectionStatus(): Pick<SyncStatus, 'isOnline' | 'phase' | 'downloadError'> {
  const engine = useSyncEngine();
  const { isOnline, phase, downloadError } = engine.getStatus();
  useRenderOnChange(engine.statusChanged$, {
    shouldRender() {
      const status = engine.getStatus();
      return (
        status.isOnline !== isOnline ||
        status.phase !== phase ||
        status.downloadError?.status !== downloadError?.status
      );
    },
  });
  return { isOnline, phase, downloadError };
}

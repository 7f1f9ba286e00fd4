import { useCallback } from 'react';

import type { CurrentEvent } from '../engine/catalog';
import type { CheckState } from '../engine/checks/checkState';
import type { CheckTarget } from '../engine/operations';
import { useRenderOnChange } from './useRenderOnChange';
import { useSyncEngine } from './useSyncEngine';

/** Returns a function that starts or joins a check, offline too, and returns its id. */
export function useStartCheck(): (target: CheckTarget) => string {
  const { checkActions } = useSyncEngine();
  return useCallback(target => checkActions.startCheck(target), [checkActions]);
}

/** Includes the checks that this device started offline. */
export function useOpenChecks(): CheckState[] {
  const { checks } = useSyncEngine();
  useRenderOnChange(checks.changed$);
  return checks.listOpen();
}

/** The open events that the device stores, by start. */
export function useCurrentEvents(): CurrentEvent[] {
  const { catalog } = useSyncEngine();
  useRenderOnChange(catalog.changed$);
  return catalog.events;
}

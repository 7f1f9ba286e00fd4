import { createContext, useContext } from 'react';
import { NEVER, type Observable } from 'rxjs';

import type { IconName } from '@/components/common/Icon';

import { useRenderOnChange } from './useRenderOnChange';

/** An unsent change to an asset that is not an operation of the engine's queue. */
export interface OutboxChange {
  id: string;
  assetId: string;
  /** In the user's language. */
  description: string;
  icon: IconName;
}

/** Lets an area that sends its own changes have them counted and listed as pending. */
export interface Outbox {
  changed$: Observable<void>;
  listPending(): OutboxChange[];
  retryNow(): void;
}

export const OutboxContext = createContext<Outbox>({
  changed$: NEVER,
  listPending: () => [],
  retryNow: () => undefined,
});

/** Returns the outbox, and renders the component when it changes. */
export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  useRenderOnChange(outbox.changed$);
  return outbox;
}

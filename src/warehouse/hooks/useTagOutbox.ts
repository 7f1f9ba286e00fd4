import { createContext, useContext } from 'react';

import { useRenderOnChange } from '@/sync/hooks/useRenderOnChange';
import type { TagOutbox } from '@/warehouse/tagging/tagOutbox';

export const TagOutboxContext = createContext<TagOutbox | null>(null);

/** Returns the outbox, and renders the component when an entry changes. */
export function useTagOutbox(): TagOutbox {
  const outbox = useContext(TagOutboxContext);
  if (outbox === null) {
    throw new Error('useTagOutbox requires a WarehouseProvider ancestor');
  }
  useRenderOnChange(outbox.changed$);
  return outbox;
}

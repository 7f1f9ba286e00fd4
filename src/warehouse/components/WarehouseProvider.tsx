import { type ReactElement, type ReactNode, useMemo } from 'react';

import { i18n } from '@/i18n/i18n';
import { type OutboxChange, OutboxContext } from '@/sync/hooks/useOutbox';
import { usePrefetchFolders } from '@/warehouse/hooks/useFolders';
import { TagOutboxContext } from '@/warehouse/hooks/useTagOutbox';
import { useTagUpload } from '@/warehouse/hooks/useTagUpload';
import type { OutboxEntry } from '@/warehouse/tagging/tagOutbox';

/**
 * Saves written tags to the server, also after the user has left the Write tags screen, and caches
 * the folders, so that a folder can be browsed or counted without a connection.
 */
export function WarehouseProvider({ children }: { children: ReactNode }): ReactElement {
  usePrefetchFolders();
  const tagOutbox = useTagUpload();
  const outbox = useMemo(
    () => ({
      changed$: tagOutbox.changed$,
      listPending: () => tagOutbox.listPending().map(describeEntry),
      retryNow: () => tagOutbox.uploadTask.retryNow(),
    }),
    [tagOutbox]
  );
  return (
    <TagOutboxContext value={tagOutbox}>
      <OutboxContext value={outbox}>{children}</OutboxContext>
    </TagOutboxContext>
  );
}

function describeEntry({ id, assetId, method, tag }: OutboxEntry): OutboxChange {
  const key = tag ? 'sync:operations.tagWritten' : 'sync:operations.tagRemoved';
  const description = i18n.t(key, { method: method.toUpperCase() });
  return { id, assetId, description, icon: 'pricetag-outline' };
}

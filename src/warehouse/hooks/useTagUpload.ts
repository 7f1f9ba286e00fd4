import { useEffect, useState } from 'react';

import { showToast } from '@/components/common/overlay.store';
import { i18n } from '@/i18n/i18n';
import { useAdapters } from '@/lib/ports/adapters';
import { useWorkspace } from '@/lib/workspace';
import { RecordStore } from '@/sync/engine/recordStore';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';
import { saveTagAssignment } from '@/warehouse/api/tags.api';
import { TagOutbox } from '@/warehouse/tagging/tagOutbox';

/** Creates the workspace's outbox, and uploads its entries while the component is mounted. */
export function useTagUpload(): TagOutbox {
  const { user, company, api } = useWorkspace();
  const { storage } = useAdapters();
  const engine = useSyncEngine();
  const [outbox] = useState(
    () =>
      new TagOutbox(new RecordStore(storage, `tag_writes/${user.id}/${company.id}/`), entry =>
        saveTagAssignment(api, entry, entry.id)
      )
  );

  useEffect(() => {
    // A message from the server means that it is reachable again.
    const subscription = engine.serverChanged$.subscribe(() => outbox.uploadTask.retryNow());
    subscription.add(
      outbox.rejected$.subscribe(({ assetId, rejection }) => {
        const code = engine.assets.getAsset(assetId)?.code ?? '';
        showToast(i18n.t('hardware:tags.rejected', { code, reason: rejection?.message }), 'danger');
      })
    );
    outbox.uploadTask.resume();
    return () => {
      subscription.unsubscribe();
      outbox.uploadTask.pause();
    };
  }, [engine, outbox]);
  return outbox;
}

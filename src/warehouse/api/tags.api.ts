import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

import type { TagAssignment } from '../tagging/model';

export function saveTagAssignment(
  api: ApiClient,
  assignment: TagAssignment
): Promise<Schema<'Asset'>> {
  const { assetId, method, tag, isTakeOver: take_over } = assignment;
  const path = { id: assetId };
  return method === 'rfid'
    ? api.put('/assets/{id}/rfid-tag', {
        path,
        body: { rfid_epc: tag?.value ?? null, rfid_tid: tag?.tid, take_over },
      })
    : api.put('/assets/{id}/nfc-tag', { path, body: { nfc_uid: tag?.value ?? null, take_over } });
}

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';
import type { TagAssignment } from '@/warehouse/tagging/model';

/** The server records one write for each `idempotencyKey`, however often it is sent. */
export function saveTagAssignment(
  api: ApiClient,
  assignment: TagAssignment,
  idempotencyKey: string
): Promise<Schema<'Asset'>> {
  const { assetId, method, tag, isTakeOver: take_over } = assignment;
  const request = { path: { id: assetId }, idempotencyKey };
  return method === 'rfid'
    ? api.put('/assets/{id}/rfid-tag', {
        ...request,
        body: { rfid_epc: tag?.value ?? null, rfid_tid: tag?.tid, take_over },
      })
    : api.put('/assets/{id}/nfc-tag', {
        ...request,
        body: { nfc_uid: tag?.value ?? null, take_over },
      });
}

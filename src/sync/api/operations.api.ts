import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

import type { Operation } from '../engine/operations';

/** Operations of one type, and of one check. */
export type OperationBatch = [Operation, ...Operation[]];

export async function sendOperations(
  api: ApiClient,
  deviceId: string,
  batch: OperationBatch
): Promise<Schema<'OperationResults'>> {
  const [first] = batch;
  if (first.type === 'move') {
    return api.post('/assets/moves', { body: { moves: selectType(batch, 'move') } });
  }
  const path = { id: first.check_id };
  switch (first.type) {
    case 'start': {
      const { kind, event_id, folder_id, at } = first;
      const body = { id: first.check_id, kind, event_id, folder_id, at };
      const { revision } = await api.post('/checks', { body });
      return { results: [{ id: first.id, outcome: 'applied', duplicate: false }], revision };
    }
    case 'scan': {
      const body = { device_id: deviceId, scans: selectType(batch, 'scan') };
      return api.post('/checks/{id}/scans', { path, body });
    }
    case 'undo': {
      const body = { device_id: deviceId, undos: selectType(batch, 'undo') };
      return api.post('/checks/{id}/undos', { path, body });
    }
    case 'bulk_count': {
      const body = { device_id: deviceId, counts: selectType(batch, 'bulk_count') };
      return api.post('/checks/{id}/bulk-counts', { path, body });
    }
    case 'damage': {
      const body = { device_id: deviceId, reports: selectType(batch, 'damage') };
      return api.post('/checks/{id}/damage-reports', { path, body });
    }
  }
}

function selectType<Type extends Operation['type']>(
  batch: Operation[],
  type: Type
): Extract<Operation, { type: Type }>[] {
  return batch.filter(
    (operation): operation is Extract<Operation, { type: Type }> => operation.type === type
  );
}

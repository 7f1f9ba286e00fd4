import type { ApiClient } from '@/lib/api/ApiClient';
import { LIMITS } from '@/lib/api/generated/limits';

import type { BulkStock } from '../engine/catalog';

export async function listBulkStock(api: ApiClient, signal: AbortSignal): Promise<BulkStock[]> {
  const bulkStock: BulkStock[] = [];
  let cursor: string | undefined;
  do {
    const query = { is_bulk: true, limit: LIMITS.PageSize.max, cursor };
    const page = await api.get('/models', { query, signal });
    for (const { id, name, counts } of page.items) {
      bulkStock.push({ model_id: id, name, warehouse_count: counts.warehouse });
    }
    cursor = page.next_cursor ?? undefined;
  } while (cursor !== undefined);
  return bulkStock;
}

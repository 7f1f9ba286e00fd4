import type { QueryOf, Schema } from '@/lib/api/types';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { useApi } from '@/lib/workspace';

import { listChecks } from '../api/checks.api';

export function useCheckList(filter: QueryOf<'/checks'>): PagedQuery<Schema<'Check'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['checks', filter],
    fetchPage: cursor => listChecks(api, { ...filter, cursor }),
    meta: { topics: ['check.updated', 'scan.added', 'pick_list.updated', 'event.updated'] },
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Topic } from '@/lib/query/invalidation';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { useApi } from '@/lib/workspace';

import { getCheckReport, listReportItems } from '../api/checks.api';
import type { CheckReport, ReportItem } from '../helpers/report';

const TOPICS: Topic[] = ['check.updated', 'scan.added', 'asset.updated'];
const PAGE_SIZE = 200;

export function useCheckReport(id: string): UseQueryResult<CheckReport> {
  const api = useApi();
  return useQuery({
    queryKey: ['checkReport', id],
    queryFn: () => getCheckReport(api, id),
    meta: { topics: TOPICS },
  });
}

/** Lists the checked items, or without `section` everything else in the report. */
export function useReportItems(id: string, section?: 'checked'): PagedQuery<ReportItem> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['checkReportItems', id, section],
    fetchPage: cursor => listReportItems(api, id, { section, cursor, limit: PAGE_SIZE }),
    meta: { topics: TOPICS },
  });
}

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Period } from '@/components/period/periods';
import { getLossReport, getRevenueReport, getUtilisationReport } from '@/finance/api/reports.api';
import type { QueryOf, Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';

export type UtilisationOrder = NonNullable<QueryOf<'/reports/utilisation'>['order']>;

export function useRevenueReport(period: Period): UseQueryResult<Schema<'RevenueReport'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['revenueReport', period],
    queryFn: () => getRevenueReport(api, period),
    meta: { topics: ['finance.updated', 'event.updated'] },
  });
}

export function useUtilisationReport(
  period: Period,
  order: UtilisationOrder
): UseQueryResult<Schema<'UtilisationReport'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['utilisationReport', period, order],
    queryFn: () => getUtilisationReport(api, { ...period, order }),
    // The control that changes `order` is part of the report, and must not vanish when pressed.
    placeholderData: keepPreviousData,
    meta: { topics: ['pick_list.updated', 'event.updated', 'model.updated'] },
  });
}

export function useLossReport(period: Period): UseQueryResult<Schema<'LossReport'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['lossReport', period],
    queryFn: () => getLossReport(api, period),
    meta: { topics: ['asset.updated', 'event.updated', 'model.updated'] },
  });
}

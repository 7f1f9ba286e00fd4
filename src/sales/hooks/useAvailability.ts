import {
  keepPreviousData,
  type QueryMeta,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { QueryOf, Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';
import { getDailyAvailability, listAvailability } from '@/sales/api/availability.api';
import type { AvailabilityByModel } from '@/sales/quotes/quoteLines';

/** A stored answer could promise stock that has been booked since, so none is kept offline. */
const META: QueryMeta = {
  topics: ['asset.updated', 'model.updated', 'event.updated', 'pick_list.updated'],
  isTransient: true,
};

/** Loads every model at once, so that a line's shortage needs no request while it is typed. */
export function useAvailability(
  query: QueryOf<'/availability/dates'>
): UseQueryResult<AvailabilityByModel> {
  const api = useApi();
  return useQuery({
    queryKey: ['availability', query],
    queryFn: () => listAvailability(api, query),
    select: indexByModel,
    meta: META,
  });
}

export function useDailyAvailability(
  modelId: string,
  query: QueryOf<'/models/{id}/availability'>
): UseQueryResult<Schema<'DailyAvailability'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['dailyAvailability', modelId, query],
    queryFn: () => getDailyAvailability(api, modelId, query),
    placeholderData: keepPreviousData,
    meta: META,
  });
}

function indexByModel(models: Schema<'ModelAvailability'>[]): AvailabilityByModel {
  return new Map(models.map(model => [model.model_id, model]));
}

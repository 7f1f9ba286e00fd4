import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  addPickItems,
  getAvailableCounts,
  getPickList,
  listPickItems,
  pickModels,
  removePickItems,
} from '@/events/api/pickLists.api';
import type { Schema } from '@/lib/api/types';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

import { EVENT_TOPICS } from './useEvents';

export function usePickList(eventId: string): UseQueryResult<Schema<'PickList'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['pickList', eventId],
    queryFn: () => getPickList(api, eventId),
    meta: { topics: [...EVENT_TOPICS, 'model.updated', 'quote.updated'] },
  });
}

/** Each item's `id` is its asset's. */
export function usePickItems(
  eventId: string,
  modelId: string
): PagedQuery<Schema<'PickItem'> & { id: string }> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['pickItems', eventId, modelId],
    fetchPage: async cursor => {
      const page = await listPickItems(api, eventId, { model_id: modelId, cursor });
      return { ...page, items: page.items.map(item => ({ ...item, id: item.asset_id })) };
    },
    meta: { topics: EVENT_TOPICS },
  });
}

export function useAvailableCounts(event: Schema<'Event'>): UseQueryResult<Map<string, number>> {
  const api = useApi();
  return useQuery({
    queryKey: ['eventAvailability', event.id, event.start_at, event.end_at],
    queryFn: () => getAvailableCounts(api, event),
    meta: { topics: [...EVENT_TOPICS, 'model.updated'], isTransient: true },
  });
}

/** `onAdded` runs for every request, also when several overlap. */
export function useAddPickItems(
  onAdded?: (addition: Schema<'PickAddition'>) => void
): UseMutationResult<Schema<'PickAddition'>, Error, { eventId: string; assetIds: string[] }> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ eventId, assetIds }) => addPickItems(api, eventId, assetIds),
    onSuccess: onAdded,
  });
}

export function usePickModels(
  eventId: string
): UseMutationResult<Schema<'PickFill'>, Error, Schema<'PickModelInput'>[]> {
  const api = useApi();
  return useMutation({ mutationFn: models => pickModels(api, eventId, models) });
}

/** Returns the `save` of the quantity form. */
export function useSavePickQuantity(
  eventId: string,
  modelId: string
): Save<{ quantity: number }, Schema<'PickFill'>> {
  const api = useApi();
  return useSave(({ quantity }: { quantity: number }) =>
    pickModels(api, eventId, [{ model_id: modelId, quantity }])
  );
}

/** `onRemoved` also runs when the removal has unmounted the caller. */
export function useRemovePickItems(
  eventId: string,
  onRemoved: (removal: Schema<'PickRemoval'>) => void
): UseMutationResult<Schema<'PickRemoval'>, Error, Schema<'PickRemovalInput'>> {
  const api = useApi();
  return useMutation({
    mutationFn: body => removePickItems(api, eventId, body),
    onSuccess: onRemoved,
  });
}

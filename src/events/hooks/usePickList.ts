import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ListQuery } from '@/components/list/QueryList';
import {
  addPickItems,
  getAvailableCounts,
  getPickList,
  listPickItems,
  pickModels,
  removePickItems,
} from '@/events/api/pickLists.api';
import type { Schema } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

import { EVENT_TOPICS } from './useEvents';
import { useStoredPickList } from './useStoredPickList';

type PickItemRecord = Schema<'PickItem'> & { id: string };

export function usePickList(eventId: string): UseQueryResult<Schema<'PickList'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['pickList', eventId],
    queryFn: () => getPickList(api, eventId),
    meta: { topics: [...EVENT_TOPICS, 'model.updated', 'quote.updated'] },
  });
}

/** The units of one model, from the server or the device's copy. An item's `id` is its asset's. */
export function usePickItems(eventId: string, modelId: string): ListQuery<PickItemRecord> {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: ['pickItems', eventId, modelId],
    fetchPage: async cursor => {
      const page = await listPickItems(api, eventId, { model_id: modelId, cursor });
      return { ...page, items: page.items.map(addId) };
    },
    meta: { topics: EVENT_TOPICS },
  });
  const stored = useStoredPickList(eventId, query.error);
  if (stored === undefined) {
    return query;
  }
  const data = stored.items.filter(item => item.model_id === modelId).map(addId);
  return { data, error: null, refetch: query.refetch };
}

function addId(item: Schema<'PickItem'>): PickItemRecord {
  return { ...item, id: item.asset_id };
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

import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type PhotoValue, resolvePhotoUrl } from '@/components/photos/photoValue';
import type { QueryOf, Schema } from '@/lib/api/types';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';
import {
  createClient,
  deleteClient,
  getClient,
  listClientCities,
  listClients,
  updateClient,
} from '@/sales/api/clients.api';

type Client = Schema<'Client'>;
export type ClientFilter = QueryOf<'/clients'>;
export type ClientDraft = Omit<Schema<'ClientInput'>, 'photo_url'> & { photo?: PhotoValue };

export function useClients(filter: ClientFilter): PagedQuery<Client> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['clients', filter],
    fetchPage: cursor => listClients(api, { ...filter, cursor }),
    meta: { topics: ['client.updated'], isTransient: Boolean(filter.search) },
  });
}

export function useClientCities(): UseQueryResult<Schema<'ClientCity'>[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['clientCities'],
    queryFn: () => listClientCities(api),
    meta: { topics: ['client.updated'] },
  });
}

export function useClient(id: string | undefined): UseQueryResult<Client> {
  const api = useApi();
  return useQuery({
    queryKey: ['client', id],
    queryFn: id ? () => getClient(api, id) : skipToken,
    meta: { topics: ['client.updated'] },
  });
}

/** Returns the `save` of a form. It creates a client when `id` is absent. */
export function useSaveClient(id?: string): Save<ClientDraft, Client> {
  const api = useApi();
  return useSave(async ({ photo = null, ...fields }: ClientDraft, expectedRevision) => {
    const body = { ...fields, photo_url: await resolvePhotoUrl(api, photo) };
    return id ? updateClient(api, id, expectedRevision, body) : createClient(api, body);
  });
}

export function useDeleteClient(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deleteClient(api, id) });
}

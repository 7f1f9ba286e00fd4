import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type Client = Schema<'Client'>;

export function listClients(api: ApiClient, query: QueryOf<'/clients'>): Promise<Page<Client>> {
  return api.get('/clients', { query });
}

export async function listClientCities(api: ApiClient): Promise<Schema<'ClientCity'>[]> {
  return (await api.get('/clients/cities', {})).items;
}

export function getClient(api: ApiClient, id: string): Promise<Client> {
  return api.get('/clients/{id}', { path: { id } });
}

export function createClient(api: ApiClient, body: Schema<'ClientInput'>): Promise<Client> {
  return api.create('/clients', { body });
}

export function updateClient(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'ClientInput'>
): Promise<Client> {
  return api.put('/clients/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export async function deleteClient(api: ApiClient, id: string): Promise<void> {
  await api.delete('/clients/{id}', { path: { id } });
}

import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type Entry = Schema<'FinanceEntry'>;

export function listEntries(
  api: ApiClient,
  query: QueryOf<'/finance/entries'>
): Promise<Page<Entry>> {
  return api.get('/finance/entries', { query });
}

export function getEntry(api: ApiClient, id: string): Promise<Entry> {
  return api.get('/finance/entries/{id}', { path: { id } });
}

export function getFinanceSummary(
  api: ApiClient,
  eventId?: string
): Promise<Schema<'FinanceSummary'>> {
  return api.get('/finance/summary', { query: { event_id: eventId } });
}

export function createEntry(api: ApiClient, body: Schema<'FinanceEntryInput'>): Promise<Entry> {
  return api.create('/finance/entries', { body });
}

export function createQuoteReceivable(api: ApiClient, quoteId: string): Promise<Entry> {
  return api.create('/quotes/{id}/receivable', { path: { id: quoteId } });
}

export function updateEntry(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'FinanceEntryInput'>
): Promise<Entry> {
  return api.put('/finance/entries/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export function setEntryPaid(api: ApiClient, id: string, paid: boolean): Promise<Entry> {
  return api.post('/finance/entries/{id}/payment', { path: { id }, body: { paid } });
}

export async function deleteEntry(api: ApiClient, id: string): Promise<void> {
  await api.delete('/finance/entries/{id}', { path: { id } });
}

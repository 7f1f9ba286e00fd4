import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type Quote = Schema<'Quote'>;

export function listQuotes(
  api: ApiClient,
  query: QueryOf<'/quotes'>
): Promise<Page<Schema<'QuoteSummary'>>> {
  return api.get('/quotes', { query });
}

export function getQuote(api: ApiClient, id: string): Promise<Quote> {
  return api.get('/quotes/{id}', { path: { id } });
}

export function createQuote(api: ApiClient, body: Schema<'QuoteInput'>): Promise<Quote> {
  return api.create('/quotes', { body });
}

export function updateQuote(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'QuoteInput'>
): Promise<Quote> {
  return api.put('/quotes/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export function setQuoteStatus(
  api: ApiClient,
  id: string,
  status: Schema<'UnapprovedQuoteStatus'>
): Promise<Quote> {
  return api.post('/quotes/{id}/status', { path: { id }, body: { status } });
}

export function approveQuote(api: ApiClient, id: string): Promise<Schema<'Event'>> {
  return api.post('/quotes/{id}/approve', { path: { id } });
}

export function duplicateQuote(api: ApiClient, id: string): Promise<Quote> {
  return api.create('/quotes/{id}/duplicate', { path: { id } });
}

export async function deleteQuote(api: ApiClient, id: string): Promise<void> {
  await api.delete('/quotes/{id}', { path: { id } });
}

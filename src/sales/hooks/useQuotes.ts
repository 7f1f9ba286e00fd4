import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { QueryOf, Schema } from '@/lib/api/types';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';
import {
  approveQuote,
  createQuote,
  deleteQuote,
  duplicateQuote,
  getQuote,
  listQuotes,
  setQuoteStatus,
  updateQuote,
} from '@/sales/api/quotes.api';

type Quote = Schema<'Quote'>;

export function useQuotes(filter: QueryOf<'/quotes'>): PagedQuery<Schema<'QuoteSummary'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['quotes', filter],
    fetchPage: cursor => listQuotes(api, { ...filter, cursor }),
    meta: { topics: ['quote.updated', 'client.updated'], isTransient: Boolean(filter.search) },
  });
}

export function useQuote(id: string | undefined): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery({
    queryKey: ['quote', id],
    queryFn: id ? () => getQuote(api, id) : skipToken,
    meta: { topics: ['quote.updated', 'client.updated', 'model.updated', 'event.updated'] },
  });
}

/** Returns the `save` of a form. It creates a quote when `id` is absent. */
export function useSaveQuote(id?: string): Save<Schema<'QuoteInput'>, Quote> {
  const api = useApi();
  const cacheQuote = useCacheQuote();
  return useSave(async (body: Schema<'QuoteInput'>, expectedRevision) =>
    cacheQuote(await (id ? updateQuote(api, id, expectedRevision, body) : createQuote(api, body)))
  );
}

export function useSetQuoteStatus(): UseMutationResult<
  Quote,
  Error,
  { id: string; status: Schema<'UnapprovedQuoteStatus'> }
> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, status }) => setQuoteStatus(api, id, status),
    onSuccess: useCacheQuote(),
  });
}

export function useApproveQuote(): UseMutationResult<Schema<'Event'>, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => approveQuote(api, id) });
}

export function useDuplicateQuote(): UseMutationResult<Quote, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => duplicateQuote(api, id) });
}

export function useDeleteQuote(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deleteQuote(api, id) });
}

/** The editor stays open after a write, and its next save needs the new revision at once. */
function useCacheQuote(): (quote: Quote) => Quote {
  const queryClient = useQueryClient();
  return quote => {
    queryClient.setQueryData(['quote', quote.id], quote);
    return quote;
  };
}

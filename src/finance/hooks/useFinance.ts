import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import {
  createEntry,
  createQuoteReceivable,
  deleteEntry,
  getEntry,
  getFinanceSummary,
  listEntries,
  setEntryPaid,
  updateEntry,
} from '@/finance/api/finance.api';
import type { QueryOf, Schema } from '@/lib/api/types';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

type Entry = Schema<'FinanceEntry'>;
export type EntryFilter = QueryOf<'/finance/entries'>;

export function useEntries(filter: EntryFilter): PagedQuery<Entry> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['financeEntries', filter],
    fetchPage: cursor => listEntries(api, { ...filter, cursor }),
    meta: { topics: ['finance.updated', 'event.updated'], isTransient: Boolean(filter.search) },
  });
}

export function useEntry(id: string | undefined): UseQueryResult<Entry> {
  const api = useApi();
  return useQuery({
    queryKey: ['financeEntry', id],
    queryFn: id ? () => getEntry(api, id) : skipToken,
    meta: { topics: ['finance.updated'] },
  });
}

/** Sums one event's entries, or without `eventId` the company's. */
export function useFinanceSummary(eventId?: string): UseQueryResult<Schema<'FinanceSummary'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['financeSummary', eventId],
    queryFn: () => getFinanceSummary(api, eventId),
    meta: { topics: ['finance.updated', 'quote.updated'] },
  });
}

/** Returns the `save` of a form. It creates an entry when `id` is absent. */
export function useSaveEntry(id?: string): Save<Schema<'FinanceEntryInput'>, Entry> {
  const api = useApi();
  return useSave((body: Schema<'FinanceEntryInput'>, expectedRevision) =>
    id ? updateEntry(api, id, expectedRevision, body) : createEntry(api, body)
  );
}

/** Offers Undo in a toast, because the paid entry can leave the list that it was in. */
export function useMarkEntryPaid(): UseMutationResult<Entry, Error, string> {
  const { t } = useTranslation('finance');
  const api = useApi();
  const markUnpaid = useMutation({ mutationFn: (id: string) => setEntryPaid(api, id, false) });
  return useMutation({
    mutationFn: id => setEntryPaid(api, id, true),
    onSuccess: ({ id }) =>
      showToast(t('markedPaid'), 'success', {
        label: t('undo'),
        onPress: () => markUnpaid.mutate(id),
      }),
  });
}

export function useCreateQuoteReceivable(): UseMutationResult<Entry, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: quoteId => createQuoteReceivable(api, quoteId) });
}

export function useDeleteEntry(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deleteEntry(api, id) });
}

import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { useFormatter } from '@/i18n/useFormatter';
import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';
import { useShareDocument } from '@/lib/documents/useShareDocument';
import type { Topic } from '@/lib/query/invalidation';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { useApi } from '@/lib/workspace';

import { getCheckReport, listReportItems, markMissingAsLost } from '../api/checks.api';
import type { CheckReport, ReportItem } from '../helpers/report';
import { buildReportDocument } from '../helpers/reportDocument';

const TOPICS: Topic[] = ['check.updated', 'scan.added', 'asset.updated'];
const PAGE_SIZE = 200;
const DOCUMENT_PAGE_SIZE = 1000;
const MAX_DOCUMENT_ROWS = 5000;

export function useCheckReport(id: string): UseQueryResult<CheckReport> {
  const api = useApi();
  return useQuery({
    queryKey: ['checkReport', id],
    queryFn: () => getCheckReport(api, id),
    meta: { topics: TOPICS },
  });
}

/** Lists the checked items, or without `section` everything else in the report. */
export function useReportItems(id: string, section?: 'checked'): PagedQuery<ReportItem> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['checkReportItems', id, section],
    fetchPage: cursor => listReportItems(api, id, { section, cursor, limit: PAGE_SIZE }),
    meta: { topics: TOPICS },
  });
}

export interface Loss {
  input: Schema<'LossInput'>;
  /** The number of assets and bulk units, for the confirmation. */
  count: number;
}

/** Asks first. */
export function useMarkAsLost(id: string): { markAsLost(loss: Loss): void; isPending: boolean } {
  const api = useApi();
  const { t } = useTranslation('checkReports');
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Loss['input']) => markMissingAsLost(api, id, input),
    onSuccess: result =>
      showToast(t('loss.done', { count: result.lost_asset_count + result.lost_bulk_quantity })),
  });

  async function markAsLost({ input, count }: Loss): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('loss.title', { count }),
      message: t(input.model_ids?.length ? 'loss.bulkMessage' : 'loss.message'),
      confirmLabel: t('loss.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(input);
    }
  }
  return { markAsLost, isPending };
}

export function useShareReport(): (report: CheckReport) => void {
  const api = useApi();
  const formatter = useFormatter();
  const { t } = useTranslation('checkReports');
  const shareDocument = useShareDocument();
  return report =>
    shareDocument(async () => {
      const { id, kind } = report.check;
      const [exceptions, checkedItems] = await Promise.all([
        listDocumentItems(api, id),
        // An inventory's checked items are the whole stock, which the asset export lists.
        kind === 'inventory' ? [] : listDocumentItems(api, id, 'checked'),
      ]);
      return buildReportDocument(report, [...exceptions, ...checkedItems], t, formatter);
    });
}

async function listDocumentItems(
  api: ApiClient,
  id: string,
  section?: 'checked'
): Promise<ReportItem[]> {
  const items: ReportItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await listReportItems(api, id, { section, cursor, limit: DOCUMENT_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor !== undefined && items.length < MAX_DOCUMENT_ROWS);
  return items;
}

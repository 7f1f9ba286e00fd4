import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';
import type { ApiClient } from '@/lib/api/ApiClient';
import { useShareDocument } from '@/lib/documents/useShareDocument';
import { useApi } from '@/lib/workspace';

import { listReportItems } from '../api/checks.api';
import type { CheckReport, ReportItem } from '../helpers/report';
import { buildReportDocument } from '../helpers/reportDocument';

const DOCUMENT_PAGE_SIZE = 1000;
const MAX_DOCUMENT_ROWS = 5000;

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

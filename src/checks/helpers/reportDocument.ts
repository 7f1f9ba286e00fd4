import type { TFunction } from 'i18next';

import { type Html, html } from '@/helpers/html';
import type { Formatter } from '@/i18n/createFormatter';
import type { DocumentContent } from '@/lib/documents/businessDocument';
import { renderTable } from '@/lib/documents/documentBlocks';

import { getCheckSubject } from './checkAppearance';
import {
  type CheckReport,
  describeReportItem,
  getBulkShortfall,
  getReportTotals,
  getSectionSize,
  getSectionTitle,
  isBulkLineSkipped,
  listOperatorNames,
  type ReportItem,
  type ReportSection,
} from './report';

const FULL_DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** `items` are in the order of their sections. A section that they cut short says so. */
export function buildReportDocument(
  report: CheckReport,
  items: ReportItem[],
  t: TFunction<'checkReports'>,
  formatter: Formatter
): DocumentContent {
  const { check } = report;
  const { formatNumber, formatDate, formatTime, toDate } = formatter;
  const { checkedCount, missingCount } = getReportTotals(report);
  const formatInstant = (instant: string): string =>
    `${formatDate(toDate(instant), FULL_DATE)}, ${formatTime(instant)}`;

  function renderSection(section: ReportSection): Html {
    const rows = items.filter(item => item.section === section);
    const total = getSectionSize(report, section);
    const table = renderTable<ReportItem>(
      [
        {
          title: `${getSectionTitle(section, check.kind, t)} (${formatNumber(total)})`,
          render: item => item.name ?? item.tag_value ?? '',
        },
        { title: t('document.code'), widthMm: 38, render: item => item.code ?? '' },
        {
          title: t('document.details'),
          widthMm: 64,
          render: item => describeReportItem(item, t, formatter),
        },
      ],
      rows
    );
    const omission = rows.length < total && t('document.omitted', { total: total - rows.length });
    return html`${table}${omission && html`<p class="muted">${omission}</p>`}`;
  }

  const numberColumn = { widthMm: 28, isNumeric: true };
  const bulkTable = renderTable(
    [
      { title: t('bulk.title'), render: line => line.model },
      {
        ...numberColumn,
        title: t('document.expected'),
        render: line => formatNumber(line.expected_quantity),
      },
      {
        ...numberColumn,
        title: t('sections.checked'),
        render: line => formatNumber(line.counted_quantity),
      },
      {
        ...numberColumn,
        title: t(`missingTitles.${check.kind}`),
        render: line => formatNumber(getBulkShortfall(check.kind, line)),
      },
    ],
    report.bulk_lines.filter(line => !isBulkLineSkipped(check.kind, line))
  );

  const sections = [...new Set(items.map(item => item.section))];
  return {
    title: t(`document.titles.${check.kind}`),
    facts: [
      { label: t('document.started'), value: formatInstant(check.started_at) },
      ...(check.finished_at
        ? [{ label: t('document.finished'), value: formatInstant(check.finished_at) }]
        : []),
    ],
    parties: [
      {
        label: t(check.kind === 'inventory' ? 'inventory.scope' : 'document.event'),
        name: getCheckSubject(check),
        lines: [listOperatorNames(check).join(', ')],
      },
      {
        label: t('document.result'),
        name: t(`summary.${check.kind}.${missingCount > 0 ? 'missing' : 'complete'}`, {
          count: missingCount,
        }),
        lines: [t('progress', { checked: checkedCount, expected: checkedCount + missingCount })],
      },
    ],
    body: [
      ...sections.filter(section => section !== 'checked').map(renderSection),
      bulkTable,
      ...sections.filter(section => section === 'checked').map(renderSection),
    ],
  };
}

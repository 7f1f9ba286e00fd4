import type { TFunction } from 'i18next';

import { joinDetails } from '@/helpers/text';
import type { Formatter } from '@/i18n/createFormatter';
import type { Schema } from '@/lib/api/types';

import { describeReason } from './scanReasons';

export type CheckReport = Schema<'CheckReport'>;
export type ReportItem = Schema<'CheckReportItem'>;
export type ReportSection = Schema<'CheckReportSection'>;
export type BulkLine = Schema<'CheckBulkLine'>;
type Check = Schema<'Check'>;
type Translate = TFunction<'checkReports'>;

export function getSectionSize({ sections }: CheckReport, section: ReportSection): number {
  return sections.find(size => size.section === section)?.item_count ?? 0;
}

/** An inventory that counted none of a bulk model skipped it; it did not find that none is left. */
export function isBulkLineSkipped(kind: Check['kind'], line: BulkLine): boolean {
  return kind === 'inventory' && line.counted_quantity === 0;
}

export function getBulkShortfall(kind: Check['kind'], line: BulkLine): number {
  const shortfall = Math.max(line.expected_quantity - line.counted_quantity, 0);
  return isBulkLineSkipped(kind, line) ? 0 : shortfall;
}

export function getLosableQuantity(kind: Check['kind'], line: BulkLine): number {
  return kind === 'dispatch' ? 0 : Math.max(getBulkShortfall(kind, line) - line.lost_quantity, 0);
}

/** Counts tagged assets and bulk units together. */
export function getReportTotals(report: CheckReport): {
  checkedCount: number;
  missingCount: number;
} {
  const { checked_count, expected_count, missing_bulk_quantity } = report.check;
  return {
    checkedCount: report.bulk_lines.reduce(
      (sum, line) => sum + Math.min(line.counted_quantity, line.expected_quantity),
      checked_count
    ),
    missingCount: expected_count - checked_count + missing_bulk_quantity,
  };
}

export function listOperatorNames({ participants }: Check): string[] {
  return [...new Set(participants.flatMap(({ name }) => name || []))];
}

export function getSectionTitle(section: ReportSection, kind: Check['kind'], t: Translate): string {
  return section === 'missing' ? t(`missingTitles.${kind}`) : t(`sections.${section}`);
}

/** Returns what the report says about an item, besides its name and code. */
export function describeReportItem(item: ReportItem, t: Translate, formatter: Formatter): string {
  switch (item.section) {
    case 'missing':
    case 'moved':
      return joinDetails(
        item.case_name ? t('item.inCase', { name: item.case_name }) : item.shelf_location,
        item.last_seen_at &&
          t('item.lastSeen', { date: formatter.formatDate(formatter.toDate(item.last_seen_at)) })
      );
    case 'damaged':
      return item.damage_note ?? '';
    case 'uncounted':
      return item.outcome ? describeReason(item.outcome, t) : '';
    default:
      return joinDetails(
        item.scanned_by_name,
        item.scanned_at && formatter.formatTime(item.scanned_at)
      );
  }
}

import type { Schema } from '@/lib/api/types';

import { type LiveRows, NO_REVISION, type SegmentLog } from '../segmentLog';
import { normalizeCode } from '../tags';
import { forEachSlice } from '../timeSlicing';

const SUMMARY_KEY = 'summary';

interface RowValues {
  summary: Pick<Schema<'CheckChanges'>, 'check' | 'bulk_lines'>;
  expected: boolean;
  scan: Schema<'CheckScan'>;
  damage: Schema<'CheckDamageReport'>;
}

/** `revision` is that of the page that delivered the row. */
export interface CheckRow<Type extends keyof RowValues = keyof RowValues> {
  type: Type;
  key: string;
  revision: number;
  value: RowValues[Type];
}

/** Identifies an asset, or an unknown tag, within a check. */
export function getItemKey(item: { asset_id?: string | null; tag_value: string }): string {
  return item.asset_id ?? `tag:${normalizeCode(item.tag_value)}`;
}

/** The server's state of one check, stored on the device. */
export class CheckReplica {
  /** The replica holds every change up to this revision, and so does the storage. */
  revision = NO_REVISION;
  private readonly rowsByType: Record<keyof RowValues, Map<string, CheckRow>> = {
    expected: new Map(),
    scan: new Map(),
    damage: new Map(),
    summary: new Map(),
  };

  constructor(
    private readonly log: SegmentLog<CheckRow>,
    private readonly onItemChange: (key: string) => void
  ) {}

  get summary(): CheckRow<'summary'> | undefined {
    return this.getRow('summary', SUMMARY_KEY);
  }

  getRow<Type extends keyof RowValues>(type: Type, key: string): CheckRow<Type> | undefined {
    return this.rowsByType[type].get(key) as CheckRow<Type> | undefined;
  }

  async load(): Promise<void> {
    const segments: CheckRow[][] = [];
    this.revision = await this.log.load(rows => segments.push(rows));
    // The Checked list shows scans in the order of their arrival.
    segments.sort((a, b) => (a[0]?.revision ?? 0) - (b[0]?.revision ?? 0));
    await forEachSlice(segments.flat(), row => this.put(row));
  }

  async applyPage(page: Schema<'CheckChanges'>): Promise<void> {
    const { check, bulk_lines, revision, next_cursor } = page;
    const createRow = <Type extends keyof RowValues>(
      type: Type,
      key: string,
      value: RowValues[Type]
    ): CheckRow => ({ type, key, revision, value });
    const rows = [
      ...page.expected_asset_ids.map(id => createRow('expected', id, true)),
      ...page.removed_asset_ids.map(id => createRow('expected', id, false)),
      ...page.scans.map(scan => createRow('scan', getItemKey(scan), scan)),
      ...page.damage_reports.map(report => createRow('damage', report.asset_id, report)),
      // The summary marks the replica as usable, so it waits for the whole expected set.
      ...(next_cursor === null ? [createRow('summary', SUMMARY_KEY, { check, bulk_lines })] : []),
    ];
    await forEachSlice(rows, row => this.put(row));
    const toRevision = next_cursor === null ? revision : this.revision;
    await this.log.append({ fromRevision: this.revision, toRevision, rows });
    this.revision = toRevision;
    await this.log.compact(this.getLiveRows(), toRevision);
  }

  clear(): Promise<void> {
    this.revision = NO_REVISION;
    Object.values(this.rowsByType).forEach(rows => rows.clear());
    return this.log.clear();
  }

  private getLiveRows(): LiveRows<CheckRow> {
    const maps = Object.values(this.rowsByType);
    return {
      size: maps.reduce((sum, rows) => sum + rows.size, 0),
      values: () => maps.flatMap(rows => [...rows.values()]),
    };
  }

  private put(row: CheckRow): void {
    if ((this.getRow(row.type, row.key)?.revision ?? NO_REVISION) <= row.revision) {
      this.rowsByType[row.type].set(row.key, row);
      if (row.type !== 'summary') {
        this.onItemChange(row.key);
      }
    }
  }
}

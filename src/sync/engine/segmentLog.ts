import { from, mergeMap } from 'rxjs';
import { v4 as createUuid } from 'uuid';

import type { RecordStore } from './recordStore';
import { yieldToEventLoop } from './timeSlicing';

/** The revision of a copy that holds nothing yet. */
export const NO_REVISION = -1;

/** About 200 kB of assets, far below Android's limit for one value. */
const SEGMENT_SIZE = 500;
/** Merging a change into the last segment writes that one again, so only small ones are merged. */
const MAX_MERGED_SIZE = 50;
/** The storage reads the next segments while this thread parses one. */
const CONCURRENT_READ_COUNT = 3;

/** The rows that changed after `fromRevision`. With earlier segments it covers `toRevision`. */
export interface Segment<Row> {
  fromRevision: number;
  toRevision: number;
  rows: Row[];
}

/** The current version of every row, such as a `Map`. */
export interface LiveRows<Row> {
  size: number;
  values(): Iterable<Row>;
}

/**
 * Stores a copy of a server table as a log of changes, so that saving a change costs the same for
 * any table size. A segment is never rewritten, and is removed only after its rows are stored in
 * another. Windows that share the storage can therefore each append and compact.
 */
export class SegmentLog<Row> {
  private segmentIds: string[] = [];
  private storedRowCount = 0;
  private lastSegment: Segment<Row> | null = null;

  constructor(private readonly store: RecordStore<Segment<Row>>) {}

  /** Reports rows in no particular order. Resolves to the revision that they are complete up to. */
  async load(onRows: (rows: Row[]) => void): Promise<number> {
    this.segmentIds = await this.store.listIds();
    const ranges: [fromRevision: number, toRevision: number][] = [];
    await from(this.segmentIds)
      .pipe(mergeMap(id => this.store.read(id), CONCURRENT_READ_COUNT))
      .forEach(segment => {
        if (segment !== null) {
          ranges.push([segment.fromRevision, segment.toRevision]);
          this.storedRowCount += segment.rows.length;
          onRows(segment.rows);
        }
      });
    // Another window compacted the log meanwhile, so some rows may be missing.
    if (ranges.length < this.segmentIds.length) {
      return NO_REVISION;
    }
    return ranges
      .sort((a, b) => a[0] - b[0])
      .reduce(
        (covered, [start, end]) => (start <= covered ? Math.max(covered, end) : covered),
        NO_REVISION
      );
  }

  async append({ fromRevision, toRevision, rows }: Segment<Row>): Promise<void> {
    let start = 0;
    for (; start + SEGMENT_SIZE < rows.length; start += SEGMENT_SIZE) {
      await yieldToEventLoop();
      const slice = rows.slice(start, start + SEGMENT_SIZE);
      await this.writeSegment({ fromRevision, toRevision: fromRevision, rows: slice });
    }
    await this.writeSegment({ fromRevision, toRevision, rows: rows.slice(start) });
  }

  /** Replaces the log with `rows` once most of it is obsolete. */
  async compact(rows: LiveRows<Row>, revision: number): Promise<void> {
    const maxSegmentCount = 50 + rows.size / MAX_MERGED_SIZE;
    if (
      this.storedRowCount <= 2 * rows.size + SEGMENT_SIZE &&
      this.segmentIds.length <= maxSegmentCount
    ) {
      return;
    }
    const obsoleteIds = [...this.segmentIds];
    const liveRows = [...rows.values()];
    this.lastSegment = null;
    await this.append({ fromRevision: NO_REVISION, toRevision: revision, rows: liveRows });
    this.segmentIds = this.segmentIds.slice(obsoleteIds.length);
    this.storedRowCount = liveRows.length;
    await this.store.removeMany(obsoleteIds);
  }

  async clear(): Promise<void> {
    await this.store.removeMany(await this.store.listIds());
    this.segmentIds = [];
    this.storedRowCount = 0;
    this.lastSegment = null;
  }

  /** Small consecutive changes share a segment, which keeps the number of keys low. */
  private async writeSegment(changes: Segment<Row>): Promise<void> {
    const last = this.lastSegment;
    const isMerged = last !== null && last.rows.length + changes.rows.length <= MAX_MERGED_SIZE;
    const segment = isMerged
      ? { ...changes, fromRevision: last.fromRevision, rows: [...last.rows, ...changes.rows] }
      : changes;
    const id = createUuid();
    await this.store.write(id, segment);
    const replacedIds = isMerged ? this.segmentIds.splice(-1) : [];
    this.segmentIds.push(id);
    this.storedRowCount += changes.rows.length;
    this.lastSegment = segment;
    await this.store.removeMany(replacedIds);
  }
}

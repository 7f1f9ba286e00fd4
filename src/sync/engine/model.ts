import type { Schema } from '@/lib/api/types';

export type IndexedAsset = Schema<'AssetChange'>;
export type AssetStatus = IndexedAsset['status'];
export type ScanSource = Schema<'ScanSource'>;
export type Outcome = Schema<'OperationOutcome'>;
export type CheckKind = Schema<'CheckKind'>;

/** One read of a tag. `asset` is absent when the tag is unknown. */
export interface Scan {
  source: ScanSource;
  tagValue: string;
  asset: IndexedAsset | undefined;
}

import type { IndexedAsset } from '@/sync/engine/model';

import type { TagMethod } from './model';
import type { TagDirectory } from './tagDirectory';
import { isPending, type OutboxEntry } from './tagOutbox';

export type StepStatus =
  | 'waiting'
  | 'skipped'
  /** The asset had a tag before this batch. */
  | 'tagged'
  | 'confirmed'
  /** Confirmed on the chip, and not on the server yet. */
  | 'pending'
  | 'rejected';

export interface BatchStep {
  asset: IndexedAsset;
  status: StepStatus;
}

interface BatchState {
  method: TagMethod;
  directory: TagDirectory;
  entries: OutboxEntry[];
  skippedIds: string[];
}

export function hasTag({ status }: BatchStep): boolean {
  return status === 'tagged' || status === 'confirmed' || status === 'pending';
}

/** Progress follows from the tags that the assets have, so a batch resumes on any device. */
export function listBatchSteps(assets: IndexedAsset[], state: BatchState): BatchStep[] {
  const { method, directory, entries, skippedIds } = state;
  const latestEntries = new Map(
    entries.filter(entry => entry.method === method).map(entry => [entry.assetId, entry])
  );

  function getStatus(asset: IndexedAsset, entry: OutboxEntry | undefined): StepStatus {
    if (entry?.rejection) {
      return 'rejected';
    }
    if (directory.getTag(asset) === null) {
      return skippedIds.includes(asset.id) ? 'skipped' : 'waiting';
    }
    if (entry === undefined) {
      return 'tagged';
    }
    return isPending(entry) ? 'pending' : 'confirmed';
  }

  return assets.map(asset => ({ asset, status: getStatus(asset, latestEntries.get(asset.id)) }));
}

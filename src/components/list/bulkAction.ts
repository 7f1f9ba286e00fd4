import type { MenuAction } from '@/components/common/ActionSheet';
import type { Confirmation } from '@/components/common/overlay.store';
import { isRefusal } from '@/lib/api/ApiError';

/** A change that the user can apply to all selected records, with one request for each. */
export interface BulkAction<Item> extends Pick<MenuAction, 'icon' | 'label' | 'isDestructive'> {
  /** The other selected records are skipped. Without it, none is. */
  appliesTo?: (record: Item) => boolean;
  /** For an action that is hard to undo. `count` excludes the skipped records. */
  getConfirmation?: (count: number) => Pick<Confirmation, 'title' | 'message' | 'cancelLabel'>;
  apply: (record: Item) => Promise<unknown>;
  getDoneMessage: (count: number) => string;
}

export interface BulkResult<Item> {
  doneCount: number;
  failures: { record: Item; error: unknown }[];
  /** The records that were not attempted, because `signal` was aborted. */
  stoppedRecords: Item[];
}

interface BulkOptions {
  signal: AbortSignal;
  onProgress: (attemptedCount: number) => void;
}

/**
 * Applies the change to one record at a time, since the server runs a company's writes in turn.
 * A refusal fails only its record. Any other error also fails the rest, without sending them.
 */
export async function applyToRecords<Item>(
  records: Item[],
  apply: BulkAction<Item>['apply'],
  { signal, onProgress }: BulkOptions
): Promise<BulkResult<Item>> {
  const result: BulkResult<Item> = { doneCount: 0, failures: [], stoppedRecords: [] };
  for (const [index, record] of records.entries()) {
    if (signal.aborted) {
      return { ...result, stoppedRecords: records.slice(index) };
    }
    try {
      await apply(record);
      result.doneCount += 1;
    } catch (error) {
      if (!isRefusal(error)) {
        result.failures.push(...records.slice(index).map(failed => ({ record: failed, error })));
        return result;
      }
      result.failures.push({ record, error });
    }
    onProgress(index + 1);
  }
  return result;
}

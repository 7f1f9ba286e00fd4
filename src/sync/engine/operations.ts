import type { Schema } from '@/lib/api/types';

import type { Outcome } from './model';

/**
 * Operations are stored on devices, and later releases must read them. Add optional fields and new
 * types only; any other change needs a new format version in `QueueStorage`.
 */
export type Operation = MoveOperation | CheckOperation;

export type CheckOperation =
  StartOperation | ScanOperation | UndoOperation | BulkCountOperation | DamageOperation;

interface Stamp {
  id: string;
  /** When it was queued, by the server's clock. */
  at: string;
}

type CheckStamp = Stamp & { check_id: string };

export type MoveOperation = Stamp & { type: 'move' } & Schema<'MoveInput'>;
export type StartOperation = CheckStamp & { type: 'start' } & CheckTarget;
export type ScanOperation = CheckStamp & { type: 'scan' } & Schema<'ScanInput'>;
export type UndoOperation = CheckStamp & { type: 'undo'; tag_value: string } & Schema<'UndoInput'>;
export type BulkCountOperation = CheckStamp & { type: 'bulk_count' } & Schema<'BulkCountInput'>;
export type DamageOperation = CheckStamp & { type: 'damage' } & Schema<'DamageInput'>;

/** An event for a dispatch or return, and an optional folder for an inventory. */
export type CheckTarget = Pick<Schema<'CheckStartInput'>, 'kind' | 'event_id' | 'folder_id'>;

export type Unstamped<O extends Operation> = O extends O ? Omit<O, keyof Stamp> : never;

export interface Rejection {
  /** An outcome or an error code of the API. */
  code: string;
  /** The server's wording, when it refused the whole request. */
  message: string | null;
}

export interface QueueRecord {
  sequence: number;
  operation: Operation;
  rejection?: Rejection;
}

export function getCheckId(operation: Operation): string | null {
  return operation.type === 'move' ? null : operation.check_id;
}

const REJECTED_OUTCOMES = new Set<Outcome>([
  'superseded',
  'check_cancelled',
  'check_finished',
  'event_closed',
  'event_not_found',
  'asset_not_found',
  'forbidden',
  'invalid',
]);

const ACCEPTED_OUTCOMES = new Set<Outcome>(['applied', 'late']);

/** A scan that is not counted is not rejected: the check keeps it under "Not on list". */
export function isRejection(operation: Operation, outcome: Outcome): boolean {
  return operation.type === 'scan'
    ? REJECTED_OUTCOMES.has(outcome)
    : !ACCEPTED_OUTCOMES.has(outcome);
}

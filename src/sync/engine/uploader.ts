import { Subject } from 'rxjs';

import type { ApiClient } from '@/lib/api/ApiClient';
import { isRefusal } from '@/lib/api/ApiError';

import { type OperationBatch, sendOperations } from '../api/operations.api';
import type { OperationQueue } from './operationQueue';
import { getCheckId, isRejection, type Operation, type Rejection } from './operations';

const MAX_BATCH_SIZE = 500;
/** A note has up to 4,000 characters, and a request up to 1 MiB. */
const MAX_BATCH_SIZE_WITH_NOTES = 50;
/** These refusals say nothing about the operations, which wait for a later login or attempt. */
const TEMPORARY_REFUSAL_STATUSES = new Set([401, 408, 429]);

export interface Answer {
  /** The first of the batch. */
  operation: Operation;
  /** The company's revision after the batch. Absent when the request was refused. */
  revision?: number;
}

/** Sends the queue in order, one request at a time. */
export class Uploader {
  readonly answered$ = new Subject<Answer>();
  /** Emits how many operations of a batch were rejected, and the first reason. */
  readonly rejected$ = new Subject<{ count: number; rejection: Rejection }>();

  constructor(
    private readonly api: ApiClient,
    private readonly getDeviceId: () => Promise<string>,
    private readonly queue: OperationQueue
  ) {}

  /** Resolves to whether there was a batch. Rejects when its outcome is unknown. */
  async sendNextBatch(): Promise<boolean> {
    const deviceId = await this.getDeviceId();
    const batch = takeBatch(this.queue.iteratePending());
    if (batch === null) {
      return false;
    }
    try {
      const { results, revision } = await sendOperations(this.api, deviceId, batch);
      const outcomes = new Map(results.map(result => [result.id, result.outcome]));
      this.reject(
        batch.flatMap(operation => {
          const code = outcomes.get(operation.id) ?? 'invalid';
          return isRejection(operation, code) ? [[operation.id, { code, message: null }]] : [];
        })
      );
      this.queue.acknowledge([...outcomes.keys()], revision);
      this.answered$.next({ operation: batch[0], revision });
    } catch (error) {
      if (!isRefusal(error) || TEMPORARY_REFUSAL_STATUSES.has(error.status ?? 0)) {
        throw error;
      }
      const rejection = { code: error.problem?.code ?? 'invalid', message: error.message };
      this.reject(batch.map(operation => [operation.id, rejection]));
      this.answered$.next({ operation: batch[0] });
    }
    return true;
  }

  private reject(rejections: [id: string, rejection: Rejection][]): void {
    const rejection = rejections[0]?.[1];
    if (rejection) {
      this.queue.reject(rejections);
      this.rejected$.next({ count: rejections.length, rejection });
    }
  }
}

/** Takes the leading operations that one request can carry. */
function takeBatch(operations: Iterable<Operation>): OperationBatch | null {
  let batch: OperationBatch | null = null;
  for (const operation of operations) {
    if (batch === null) {
      batch = [operation];
    } else if (canJoinBatch(batch, operation)) {
      batch.push(operation);
    } else {
      break;
    }
  }
  return batch;
}

function canJoinBatch(batch: OperationBatch, operation: Operation): boolean {
  const hasNote = 'note' in operation && Boolean(operation.note);
  return (
    batch.length < (hasNote ? MAX_BATCH_SIZE_WITH_NOTES : MAX_BATCH_SIZE) &&
    operation.type === batch[0].type &&
    operation.type !== 'start' &&
    getCheckId(operation) === getCheckId(batch[0])
  );
}

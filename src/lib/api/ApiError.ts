import type { Schema } from './types';

/** A request that the server rejected, or that has no known outcome. */
export class ApiError extends Error {
  /** `null` when no response arrived. */
  readonly status: number | null;
  /** `null` when the response did not come from the API, such as a proxy's error page. */
  readonly problem: Schema<'Problem'> | null;

  constructor(status: number | null, problem: Schema<'Problem'> | null) {
    super(problem?.message ?? `Request failed with status ${status ?? 'none'}`);
    this.name = 'ApiError';
    this.status = status;
    this.problem = problem;
  }

  /** The server refused the request, so it had no effect and a retry gets the same answer. */
  get isRefusal(): boolean {
    return this.problem !== null && this.status !== null && this.status < 500;
  }
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isRefusal;
}

/** Returns whether `error` means that the API was not reached. */
export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.problem === null;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.problem?.code === code;
}

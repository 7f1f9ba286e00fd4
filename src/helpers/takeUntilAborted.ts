import { EMPTY, fromEvent, type MonoTypeOperatorFunction, takeUntil } from 'rxjs';

/** Completes when `signal` aborts, and never subscribes to the source if it already has. */
export function takeUntilAborted<T>(signal: AbortSignal): MonoTypeOperatorFunction<T> {
  return source$ => (signal.aborted ? EMPTY : source$.pipe(takeUntil(fromEvent(signal, 'abort'))));
}
